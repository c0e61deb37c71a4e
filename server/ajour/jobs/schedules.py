"""Recurring jobs. Every server process runs every job, so a job claims its rows in PostgreSQL before it acts."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ajour.core.services import Services
from ajour.jobs.bot_worker import run_queued_bot_jobs
from ajour.jobs.cleanup import delete_expired_rows
from ajour.jobs.integration_sync import sync_due_integrations
from ajour.jobs.media_cleanup import delete_unused_media
from ajour.jobs.order_expiry import expire_orders
from ajour.jobs.reminders import send_reminders
from ajour.jobs.socket_revocation import disconnect_revoked_sockets

Job = Callable[[Services], Awaitable[None]]

SHUTDOWN_TIMEOUT_SECONDS = 10
JOB_INTERVALS: dict[Job, timedelta] = {
    sync_due_integrations: timedelta(minutes=1),
    delete_expired_rows: timedelta(hours=1),
    delete_unused_media: timedelta(minutes=10),
    expire_orders: timedelta(minutes=1),
    send_reminders: timedelta(minutes=1),
    run_queued_bot_jobs: timedelta(seconds=5),
    disconnect_revoked_sockets: timedelta(seconds=1),
}


@asynccontextmanager
async def run_scheduler(services: Services) -> AsyncIterator[None]:
    """Run each job now, which catches up after downtime, and then at its interval.

    On exit the running jobs get SHUTDOWN_TIMEOUT_SECONDS to finish, because APScheduler cancels them at once.
    """
    running_jobs: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.ensure_future(job(services))
        running_jobs.add(task)
        task.add_done_callback(running_jobs.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(run_job, "interval", [job], seconds=interval.total_seconds(), next_run_time=datetime.now(UTC))
    scheduler.start()
    yield
    scheduler.pause()
    if running_jobs:
        await asyncio.wait(running_jobs, timeout=SHUTDOWN_TIMEOUT_SECONDS)
    scheduler.shutdown()
