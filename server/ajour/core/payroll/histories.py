"""Moves employees' histories between the database and the calculations."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import asdict, fields
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import get_company_audience, queue_event
from ajour.core.locks import lock_key
from ajour.db.employees import Absence, Employee, PayrollEntry
from ajour.domain.payroll.history import AbsencePeriod, Child, EmployeeHistory, Entry
from ajour.schemas.payroll.employees import ChildDetails, PriorEarnings

ENTRY_FIELD_NAMES = [field.name for field in fields(Entry)]


async def lock_payroll(session: AsyncSession, company_id: UUID) -> None:
    """Serialize the company's payroll writers. Take it before `lock_company`; it does not block chat writes."""
    await lock_key(session, f"payroll:{company_id}")


async def lock_employee(session: AsyncSession, employee: Employee) -> None:
    """Take the payroll lock and reload `employee`, whose dates or salary its previous holder may have changed."""
    await lock_payroll(session, employee.company_id)
    await session.refresh(employee)


def queue_payroll_update(session: AsyncSession, company_id: UUID) -> None:
    audience = get_company_audience(company_id, is_confidential=True)
    queue_event(session, "payroll:update", {"company_id": company_id}, audience=audience)


async def load_history(session: AsyncSession, employee: Employee) -> EmployeeHistory:
    return (await load_histories(session, [employee]))[employee.id]


async def load_histories(
    session: AsyncSession, employees: Sequence[Employee], *, start_date: date = date.min
) -> dict[UUID, EmployeeHistory]:
    """Load the histories of `employees`, without the entries that were both accrued and paid before `start_date`."""
    employee_ids = [employee.id for employee in employees]
    absences = defaultdict(list)
    for absence in await session.scalars(
        select(Absence).where(Absence.employee_id.in_(employee_ids), Absence.cancelled_at.is_(None))
    ):
        absences[absence.employee_id].append(absence.period)
    entries = defaultdict(list)
    for employee_id, *values in await session.execute(
        select(PayrollEntry.employee_id, *(getattr(PayrollEntry, name) for name in ENTRY_FIELD_NAMES)).where(
            PayrollEntry.employee_id.in_(employee_ids),
            or_(PayrollEntry.accrual_month >= start_date, PayrollEntry.paid_on >= start_date),
        )
    ):
        entries[employee_id].append(Entry(**dict(zip(ENTRY_FIELD_NAMES, values, strict=True))))
    return {employee.id: build_history(employee, absences[employee.id], entries[employee.id]) for employee in employees}


def build_history(employee: Employee, absences: Sequence[AbsencePeriod], entries: Sequence[Entry]) -> EmployeeHistory:
    prior_earnings = map(PriorEarnings.model_validate, employee.prior_earnings)
    return EmployeeHistory(
        hire_date=employee.hire_date,
        dismissal_date=employee.dismissal_date,
        monthly_salary_kopecks=employee.monthly_salary_kopecks,
        is_tax_resident=employee.is_tax_resident,
        is_single_parent=employee.is_single_parent,
        children=tuple(Child(**dict(ChildDetails.model_validate(child))) for child in employee.children),
        prior_service_months=employee.prior_service_months,
        prior_earnings_by_year={earnings.year: earnings.amount_kopecks for earnings in prior_earnings},
        absences=tuple(absences),
        entries=tuple(entries),
    )


async def save_entries(
    session: AsyncSession, company_id: UUID, entries_by_employee_id: Mapping[UUID, Sequence[Entry]]
) -> None:
    """Insert the entries that have no stored id and update the others."""
    rows = [
        asdict(entry) | {"id": entry.id or uuid4(), "company_id": company_id, "employee_id": employee_id}
        for employee_id, entries in entries_by_employee_id.items()
        for entry in entries
    ]
    if not rows:
        return
    statement = insert(PayrollEntry)
    new_values = {name: statement.excluded[name] for name in ENTRY_FIELD_NAMES}
    upsert = statement.on_conflict_do_update(index_elements=[PayrollEntry.id], set_=new_values)
    await session.execute(upsert.execution_options(render_nulls=True), rows)
    queue_payroll_update(session, company_id)
