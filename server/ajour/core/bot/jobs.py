"""What users do with bot jobs. `ajour.jobs.bot_worker` runs the queued ones."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.bot.cards import post_job_card, publish_job_updates
from ajour.core.bot.drafting import build_requested_absence, calculate_draft, load_job_employees
from ajour.core.locks import lock_company
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.payroll.histories import lock_payroll, queue_payroll_update
from ajour.db.bot_jobs import BotJob, QueuedBotJob
from ajour.db.employees import Absence
from ajour.db.users import User
from ajour.domain.dates import get_local_date
from ajour.domain.errors import ConflictError, NotFoundError
from ajour.domain.payroll.kinds import BotJobState
from ajour.domain.roles import Permission
from ajour.schemas.base import PageQuery
from ajour.schemas.payroll.bot_jobs import BotJobParams, BotJobRequest
from ajour.schemas.payroll.previews import BotJobPreview


async def get_job(session: AsyncSession, job_id: UUID, user: User) -> tuple[BotJob, CompanyAccess]:
    return await get_company_resource(session, BotJob, job_id, user, Permission.CONFIDENTIAL)


async def list_jobs(session: AsyncSession, company_id: UUID, query: PageQuery) -> RowPage[BotJob]:
    statement = select(BotJob).where(BotJob.company_id == company_id)
    return await fetch_page(session, statement, query, sort_columns=(BotJob.created_at, BotJob.id), is_descending=True)


async def preview_job(
    session: AsyncSession, access: CompanyAccess, params: BotJobParams, *, now: datetime
) -> BotJobPreview:
    access.require_active_company()
    employees = await load_job_employees(session, access.company.id, params)
    absence = await build_requested_absence(session, employees[0], params)
    today = get_local_date(now, access.company.time_zone)
    return (await calculate_draft(session, employees, params, absence, today)).preview


async def submit_job(
    session: AsyncSession, access: CompanyAccess, request: BotJobRequest, *, job_id: UUID, now: datetime
) -> BotJob:
    """Queue a job. Wrong parameters are refused here; missing payroll data fails the job, which can be retried."""
    company = access.company
    if stored_job := await session.get(BotJob, job_id):
        return stored_job
    access.require_active_company()
    await lock_payroll(session, company.id)
    employees = await load_job_employees(session, company.id, request.params)
    absence = await build_requested_absence(session, employees[0], request.params)
    await calculate_draft(session, employees, request.params, absence, get_local_date(now, company.time_zone))
    await lock_company(session, company)
    if absence:
        session.add(absence)
        await session.flush()
        queue_payroll_update(session, company.id)
    job = BotJob(
        id=job_id,
        type=request.type,
        params=request.params.model_dump(mode="json"),
        employee_name=employees[0].full_name if len(employees) == 1 else None,
        absence_id=absence.id if absence else None,
    )
    return await queue_new_job(session, access, job, now=now)


async def reissue_documents(
    session: AsyncSession, access: CompanyAccess, absence: Absence, *, job_id: UUID, now: datetime
) -> BotJob:
    """Queue the documents of `absence` again, from the current data and under the same number."""
    if stored_job := await session.get(BotJob, job_id):
        return stored_job
    await lock_company(session, access.company)
    await session.refresh(absence)
    if absence.cancelled_at:
        raise ConflictError("absence_cancelled", f"absence_id={absence.id} is cancelled")
    original = await session.scalar(select(BotJob).where(BotJob.absence_id == absence.id).limit(1))
    if original is None:
        raise NotFoundError("not_found", f"absence_id={absence.id} has no bot job")
    job = BotJob(
        id=job_id,
        type=original.type,
        params=original.params,
        employee_name=original.employee_name,
        absence_id=absence.id,
    )
    return await queue_new_job(session, access, job, now=now)


async def queue_new_job(session: AsyncSession, access: CompanyAccess, job: BotJob, *, now: datetime) -> BotJob:
    access.require_active_company()
    job.company_id, job.author_id, job.created_at = access.company.id, access.user.id, now
    session.add(job)
    await session.flush()
    session.add(QueuedBotJob(job_id=job.id, company_id=job.company_id))
    await post_job_card(session, access, job, now=now)
    return job


async def retry_job(session: AsyncSession, access: CompanyAccess, job: BotJob, *, now: datetime) -> None:
    """Queue a failed job again. A job in any other state is left as it is, so the call is idempotent."""
    await lock_company(session, access.company)
    access.require_active_company()
    await session.refresh(job)
    if job.state is BotJobState.FAILED:
        job.state, job.error, job.error_values, job.attempt_count = BotJobState.QUEUED, None, {}, 0
        session.add(QueuedBotJob(job_id=job.id, company_id=job.company_id))
        await publish_job_updates(session, [job], now=now)
