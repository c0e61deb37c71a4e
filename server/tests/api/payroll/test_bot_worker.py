import asyncio
from datetime import date

import pytest
from sqlalchemy import text

from ajour.db.bot_jobs import BotJob
from ajour.db.employees import PayrollEntry
from ajour.db.media import Media
from ajour.gateways.media_store import DirectoryMediaStore
from ajour.jobs.bot_worker import MAX_ATTEMPT_COUNT, run_queued_bot_jobs
from tests.support.payroll import build_payments, queue_bot_job
from tests.support.server_process import run_server_process


@pytest.fixture
def queue_job(services, company, owner, salaried_id):
    async def queue_payments(payment_type="salary"):
        return await queue_bot_job(services, company, owner, build_payments(salaried_id, paymentType=payment_type))

    return queue_payments


async def test_killed_server_finishes_the_job_once_after_restart(services, database, database_url, tmp_path, queue_job):
    settings = {"DATABASE_URL": database_url, "SECRET_KEY": services.secret_key, "MEDIA_DIRECTORY": str(tmp_path)}
    job = await queue_job()
    async with services.engine.begin() as connection:
        # The job stops at this lock after it has written its entries and before it commits.
        await connection.execute(text("LOCK TABLE media IN SHARE MODE"))
        async with run_server_process(settings):
            await database.wait_for_row(
                "SELECT 1 FROM pg_locks WHERE relation = 'payroll_entries'::regclass AND mode = 'RowExclusiveLock'",
            )
    assert (await database.get_row(BotJob, job.id)).state == "running"

    async with run_server_process(settings):
        await database.wait_for_row("SELECT 1 FROM bot_jobs WHERE state = 'done'")

    finished_job = await database.get_row(BotJob, job.id)
    assert (finished_job.attempt_count, finished_job.number) == (2, 1)
    assert len(await database.list_rows(PayrollEntry, PayrollEntry.accrual_month == date(2027, 1, 1))) == 1
    assert len(await database.list_rows(Media)) == 1


async def test_concurrent_workers_run_each_job_once_and_in_order(services, database, queue_job):
    jobs = [await queue_job("advance"), await queue_job("salary")]
    await asyncio.gather(run_queued_bot_jobs(services), run_queued_bot_jobs(services))
    finished_jobs = [await database.get_row(BotJob, job.id) for job in jobs]
    assert [(job.state, job.attempt_count, job.number) for job in finished_jobs] == [("done", 1, 1), ("done", 1, 2)]


async def test_job_past_its_attempt_limit_fails(services, database, queue_job):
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
