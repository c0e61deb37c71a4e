"""Finishes a job. Its entries, number, file and state are written in one transaction, so it takes effect once."""

from datetime import datetime
from io import BytesIO

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.bot.cards import publish_job_updates
from ajour.core.bot.drafting import calculate_draft, load_job_employees
from ajour.core.locks import lock_company
from ajour.core.media import add_media
from ajour.core.notifications.cards import notify_about_card
from ajour.core.payroll.histories import lock_payroll, save_entries
from ajour.core.services import Services
from ajour.db.bot_jobs import BotJob, QueuedBotJob
from ajour.db.companies import Company
from ajour.db.employees import Absence
from ajour.db.messages import Message
from ajour.domain.bank_payments import format_payer_name
from ajour.domain.companies import LegalForm
from ajour.domain.dates import get_local_date
from ajour.domain.documents import MediaVisibility
from ajour.domain.errors import AppError
from ajour.domain.notifications import NotificationKind
from ajour.domain.payroll.documents import Employer
from ajour.domain.payroll.gaps import DataGap
from ajour.domain.payroll.kinds import BotJobState
from ajour.file_formats.inspection import inspect_file
from ajour.file_formats.payroll.rendering import render_document
from ajour.gateways.worker_process import read_in_worker, run_in_worker
from ajour.schemas.payroll.bot_jobs import BotJobRequest

REQUEST_ADAPTER: TypeAdapter[BotJobRequest] = TypeAdapter(BotJobRequest)


async def complete_job(session: AsyncSession, services: Services, job: BotJob, *, now: datetime) -> None:
    await lock_payroll(session, job.company_id)
    company = await session.get_one(Company, job.company_id)
    today = get_local_date(now, company.time_zone)
    params = REQUEST_ADAPTER.validate_python({"type": job.type, "params": job.params}).params
    employees = await load_job_employees(session, company.id, params)
    absence = await session.get_one(Absence, job.absence_id) if job.absence_id else None
    draft = await calculate_draft(session, employees, params, absence, today)
    if draft.build_document is None:
        gap = draft.preview.gaps[0]
        raise DataGap(gap.kind, tuple(gap.months)).build_error(gap.employee_name)

    number = await select_number(session, job)
    document = draft.build_document(number=number, issued_on=today, employer=describe_employer(company))
    file_name, content = await run_in_worker(render_document, document)
    properties = await read_in_worker(inspect_file, BytesIO(content))
    await save_entries(session, company.id, draft.entries_by_employee_id)
    media = await add_media(
        session,
        services,
        BytesIO(content),
        properties,
        file_name=file_name,
        company_id=company.id,
        uploader_id=job.author_id,
    )
    media.visibility = MediaVisibility.CONFIDENTIAL

    await lock_company(session, company)
    job.state, job.number, job.result_media = BotJobState.DONE, number, media
    job.net_kopecks = draft.preview.amounts.net_kopecks if draft.preview.amounts else None
    await dequeue_job(session, job, now=now)
    message = (await session.scalars(select(Message).where(Message.bot_job_id == job.id))).one()
    await notify_about_card(session, NotificationKind.BOT_JOB, message, recipient_id=job.author_id)


async def fail_job(session: AsyncSession, job: BotJob, error: AppError, *, now: datetime) -> None:
    await lock_company(session, await session.get_one(Company, job.company_id))
    job.state, job.error, job.error_values = BotJobState.FAILED, error.code, error.values
    await dequeue_job(session, job, now=now)


async def dequeue_job(session: AsyncSession, job: BotJob, *, now: datetime) -> None:
    await session.execute(delete(QueuedBotJob).where(QueuedBotJob.job_id == job.id))
    await publish_job_updates(session, [job], now=now)


async def select_number(session: AsyncSession, job: BotJob) -> int:
    """Return the number that the job's absence already has, or else the company's next one for the job's type."""
    statement = select(func.max(BotJob.number)).where(BotJob.company_id == job.company_id, BotJob.type == job.type)
    if job.absence_id and (number := await session.scalar(statement.where(BotJob.absence_id == job.absence_id))):
        return number
    return (await session.scalar(statement) or 0) + 1


def describe_employer(company: Company) -> Employer:
    return Employer(
        name=format_payer_name(company.name, company.legal_form, company.director_name),
        inn=company.inn,
        is_sole_proprietor=company.legal_form is LegalForm.SOLE,
        kpp=company.kpp,
        oktmo=company.oktmo,
        signer_name=company.director_name,
    )
