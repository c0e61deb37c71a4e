"""Loads what a job's parameters name, checks them and calculates the draft."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID, uuid4

import anyio.to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.bot.absence_drafts import draft_sick_leave, draft_vacation
from ajour.core.bot.draft import JobDraft
from ajour.core.bot.income_drafts import draft_certificate, draft_statement
from ajour.core.payroll.histories import load_histories, load_history
from ajour.db.employees import Absence, Employee
from ajour.domain.errors import ConflictError, NotFoundError
from ajour.domain.payroll.absences import MAX_SICK_LEAVE_DAYS, MAX_VACATION_REQUEST_DAYS, validate_absence
from ajour.domain.payroll.kinds import AbsenceKind
from ajour.domain.payroll.statement import get_history_start
from ajour.schemas.payroll.bot_jobs import (
    BotJobParams,
    CertificateParams,
    PaymentsParams,
    SickLeaveParams,
    VacationParams,
)


async def load_job_employees(session: AsyncSession, company_id: UUID, params: BotJobParams) -> list[Employee]:
    employee_ids = set(params.employee_ids) if isinstance(params, PaymentsParams) else {params.employee_id}
    statement = select(Employee).where(Employee.company_id == company_id, Employee.id.in_(employee_ids))
    employees = list(await session.scalars(statement.order_by(Employee.sort_name, Employee.id)))
    if len(employees) < len(employee_ids):
        raise NotFoundError("not_found", f"params names an employee outside company_id={company_id}")
    for employee in employees:
        if employee.archived and not isinstance(params, CertificateParams):
            message = f"employee_id={employee.id} is archived"
            raise ConflictError("employee_archived", message, {"employeeName": employee.full_name})
    return employees


async def build_requested_absence(session: AsyncSession, employee: Employee, params: BotJobParams) -> Absence | None:
    """Validate and build the absence that `params` asks for, if any. It is not added to `session`."""
    if not isinstance(params, VacationParams | SickLeaveParams):
        return None
    absence = Absence(
        id=uuid4(),
        company_id=employee.company_id,
        employee_id=employee.id,
        kind=params.vacation_type if isinstance(params, VacationParams) else AbsenceKind.SICK,
        start_date=params.start_date,
        end_date=params.end_date,
        has_documents=True,
    )
    if isinstance(params, SickLeaveParams):
        absence.certificate_number = params.certificate_number
        await require_unused_certificate(session, absence)
    max_day_count = MAX_SICK_LEAVE_DAYS if absence.kind is AbsenceKind.SICK else MAX_VACATION_REQUEST_DAYS
    validate_absence(await load_history(session, employee), absence.period, max_day_count)
    return absence


async def require_unused_certificate(session: AsyncSession, absence: Absence) -> None:
    statement = select(Absence.id).where(
        Absence.company_id == absence.company_id,
        Absence.certificate_number == absence.certificate_number,
        Absence.cancelled_at.is_(None),
    )
    if other_id := await session.scalar(statement):
        raise ConflictError("certificate_number_used", f"absence_id={other_id} has the same certificate_number")


async def calculate_draft(
    session: AsyncSession, employees: Sequence[Employee], params: BotJobParams, absence: Absence | None, today: date
) -> JobDraft:
    if isinstance(params, PaymentsParams):
        start_date = get_history_start(params.period, params.payment_type)
        histories = await load_histories(session, employees, start_date=start_date)
        return await anyio.to_thread.run_sync(draft_statement, employees, histories, params, today)
    [employee] = employees
    history = await load_history(session, employee)
    if isinstance(params, CertificateParams):
        return draft_certificate(employee, history, params.year, today)
    assert absence, "a vacation or sick-leave job has no absence"
    if absence.cancelled_at:
        raise ConflictError("absence_cancelled", f"absence_id={absence.id} is cancelled")
    history = replace(history, absences=tuple({*history.absences, absence.period}))
    draft_absence = draft_sick_leave if absence.kind is AbsenceKind.SICK else draft_vacation
    return draft_absence(employee, history, absence, today)
