"""Recurring jobs. Every server process runs every job, so a job claims its rows in PostgreSQL before it acts."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ajour.core.services import Services
from ajour.jobs.bot_worker import run_queued_bot_jobs
from ajour.jobs.cleanup import delete_expired_rows
from ajour.jobs.integration_sync import sync_due_integrations
from ajour.jobs.media_cleanup import delete_unused_media
from ajour.jobs.order_expiry import expire_orders
from ajour.jobs.reminders import send_reminders

JOB_INTERVALS: dict[Callable[[Services], Awaitable[None]], timedelta] = {
    sync_due_integrations: timedelta(minutes=1),
    delete_expired_rows: timedelta(hours=1),
    delete_unused_media: timedelta(minutes=10),
    expire_orders: timedelta(minutes=1),
    send_reminders: timedelta(minutes=1),
    run_queued_bot_jobs: timedelta(seconds=5),
}


def build_scheduler(services: Services) -> AsyncIOScheduler:
    """Schedule each job for now, which catches up after downtime, and then at its interval."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job, "interval", [services], seconds=interval.total_seconds(), next_run_time=datetime.now(UTC)
        )
    return scheduler
