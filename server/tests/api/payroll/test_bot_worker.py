import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text

from ajour.core.access import get_company_access
from ajour.core.bot.execution import REQUEST_ADAPTER
from ajour.core.bot.jobs import submit_job
from ajour.db.bot_jobs import BotJob
from ajour.db.media import Media
from ajour.domain.roles import Permission
from ajour.gateways.media_store import DirectoryMediaStore
from ajour.jobs.bot_worker import MAX_ATTEMPT_COUNT, run_queued_bot_jobs
from dev.databases import SERVER_DIRECTORY
from tests.support.payroll import build_payments

SERVER_TIMEOUT_SECONDS = 90


@pytest.fixture
def queue_job(services, company, owner, salaried_id):
    """Queues a payments job without running it."""

    async def queue_payments(payment_type="salary"):
        request = REQUEST_ADAPTER.validate_python(build_payments(salaried_id, paymentType=payment_type))
        async with services.open_session() as session:
            access = await get_company_access(session, company.id, owner, Permission.CONFIDENTIAL)
            job = await submit_job(session, access, request, job_id=uuid4(), now=services.get_time())
            await session.commit()
        return job

    return queue_payments


@asynccontextmanager
async def run_server_process(database_url, media_directory):
    """Run the production entry in a process group of its own, and end it with SIGKILL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "test-only-secret-key-0123456789012345",
            "MEDIA_DIRECTORY": str(media_directory),
            # The server requires a code channel. This one points at the server itself and is never called.
            "SMS_GATEWAY_URL": f"http://127.0.0.1:{listener.getsockname()[1]}/sms",
        } | {name: value for name, value in os.environ.items() if name.startswith("PG")}
        arguments = ["-m", "uvicorn", "ajour.main:create_app", "--factory", "--fd", str(listener.fileno())]
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            *arguments,
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            await process.wait()


async def wait_for_row(services, query):
    async with asyncio.timeout(SERVER_TIMEOUT_SECONDS), services.engine.connect() as connection:
        while True:
            if await connection.scalar(text(query)):
                return
            await asyncio.sleep(0.05)


async def test_killed_server_finishes_the_job_once_after_restart(
    services, database, database_url, tmp_path, payroll, salaried_id, queue_job
):
    job = await queue_job()
    async with services.engine.begin() as connection:
        # The job stops at this lock after it has written its entries and before it commits.
        await connection.execute(text("LOCK TABLE media IN SHARE MODE"))
        async with run_server_process(database_url, tmp_path):
            await wait_for_row(
                services,
                "SELECT 1 FROM pg_locks WHERE relation = 'payroll_entries'::regclass AND mode = 'RowExclusiveLock'",
            )
    assert (await payroll.get_job(job.id))["state"] == "running"

    async with run_server_process(database_url, tmp_path):
        await wait_for_row(services, "SELECT 1 FROM bot_jobs WHERE state = 'done'")

    finished_job = await database.get_row(BotJob, job.id)
    assert (finished_job.attempt_count, finished_job.number) == (2, 1)
    assert len(await payroll.list_entries(salaried_id, year=2027)) == 1
    assert len(await database.list_rows(Media)) == 1


async def test_concurrent_workers_run_each_job_once_and_in_order(services, database, queue_job):
    jobs = [await queue_job("advance"), await queue_job("salary")]
    await asyncio.gather(run_queued_bot_jobs(services), run_queued_bot_jobs(services))
    finished_jobs = [await database.get_row(BotJob, job.id) for job in jobs]
    assert [(job.state, job.attempt_count, job.number) for job in finished_jobs] == [("done", 1, 1), ("done", 1, 2)]


async def test_job_that_keeps_ending_its_process_fails(services, database, queue_job):
    job = await database.update_row(await queue_job(), attempt_count=MAX_ATTEMPT_COUNT)
    await run_queued_bot_jobs(services)
    assert (await database.get_row(BotJob, job.id)).error == "bot_job_failed"


async def test_media_store_failure_fails_the_job_and_pays_nothing(
    services, monkeypatch, payroll, salaried_id, queue_job
):
    def raise_disk_full(*_arguments):
        raise OSError("no space left on device")

    monkeypatch.setattr(DirectoryMediaStore, "write_durably", raise_disk_full)
    job = await queue_job()
    await run_queued_bot_jobs(services)
    assert (await payroll.get_job(job.id))["error"] == "bot_job_failed"
    assert await payroll.list_entries(salaried_id, year=2027) == []
