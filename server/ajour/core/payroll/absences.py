from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.bot.cards import publish_job_updates
from ajour.core.locks import lock_company
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.payroll.histories import load_history, lock_employee, lock_payroll, queue_payroll_update
from ajour.db.bot_jobs import BotJob
from ajour.db.companies import Company
from ajour.db.employees import Absence, Employee, PayrollEntry
from ajour.db.users import User
from ajour.domain.dates import get_local_date
from ajour.domain.errors import ConflictError
from ajour.domain.payroll.absences import MAX_ABSENCE_DAYS, validate_absence
from ajour.domain.roles import Permission
from ajour.schemas.base import PageQuery
from ajour.schemas.payroll.employees import AbsenceCreate


async def get_absence(session: AsyncSession, absence_id: UUID, user: User) -> tuple[Absence, CompanyAccess]:
    return await get_company_resource(session, Absence, absence_id, user, Permission.CONFIDENTIAL)


async def list_absences(session: AsyncSession, employee: Employee, query: PageQuery) -> RowPage[Absence]:
    statement = select(Absence).where(Absence.employee_id == employee.id)
    sort_columns = (Absence.start_date, Absence.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


async def create_absence(
    session: AsyncSession, employee: Employee, request: AbsenceCreate, *, absence_id: UUID
) -> Absence:
    """Record an absence whose documents were made elsewhere."""
    await lock_employee(session, employee)
    if stored_absence := await session.get(Absence, absence_id):
        return stored_absence
    absence = Absence(id=absence_id, company_id=employee.company_id, employee_id=employee.id, **dict(request))
    validate_absence(await load_history(session, employee), absence.period, MAX_ABSENCE_DAYS)
    session.add(absence)
    queue_payroll_update(session, employee.company_id)
    return absence


async def cancel_absence(session: AsyncSession, company: Company, absence: Absence, *, now: datetime) -> None:
    """Cancel `absence` with its planned payment. A final payment must be deleted by a person first."""
    await lock_payroll(session, company.id)
    await lock_company(session, company)
    await session.refresh(absence)
    if absence.cancelled_at:
        return
    history = await load_history(session, await session.get_one(Employee, absence.employee_id))
    today = get_local_date(now, company.time_zone)
    if any(entry.absence_id == absence.id and entry.is_final(today) for entry in history.entries):
        raise ConflictError("absence_paid", f"absence_id={absence.id} has a final payroll entry")
    await session.execute(delete(PayrollEntry).where(PayrollEntry.absence_id == absence.id))
    absence.cancelled_at = now
    if jobs := (await session.scalars(select(BotJob).where(BotJob.absence_id == absence.id))).all():
        for job in jobs:
            job.is_absence_cancelled = True
        await publish_job_updates(session, jobs, now=now)
    queue_payroll_update(session, company.id)
