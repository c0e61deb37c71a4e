from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import get_company_resource
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.payroll.histories import load_history, lock_employee, lock_payroll, queue_payroll_update, save_entries
from ajour.db.employees import Employee, PayrollEntry
from ajour.db.users import User
from ajour.domain.errors import ConflictError, InvalidInputError, NotFoundError
from ajour.domain.months import get_month, list_year_months
from ajour.domain.payroll.gaps import MissingDataError, is_salary_missing
from ajour.domain.payroll.history import Entry
from ajour.domain.payroll.kinds import EntrySource
from ajour.domain.payroll.salary import calculate_missing_entries
from ajour.domain.payroll.stored_entries import (
    build_payment_key,
    find_replaced_entry,
    replace_stored_entry,
    validate_entered_entry,
)
from ajour.domain.roles import Permission
from ajour.file_formats.payroll.entry_workbook import EntryRow
from ajour.schemas.payroll.entries import PayrollEntryListQuery, PayrollEntryRequest


async def get_entry(session: AsyncSession, entry_id: UUID, user: User) -> PayrollEntry:
    entry, _ = await get_company_resource(session, PayrollEntry, entry_id, user, Permission.CONFIDENTIAL)
    return entry


async def list_entries(
    session: AsyncSession, employee: Employee, query: PayrollEntryListQuery
) -> RowPage[PayrollEntry]:
    statement = select(PayrollEntry).where(PayrollEntry.employee_id == employee.id)
    if query.year:
        statement = statement.where(PayrollEntry.accrual_month.in_(list_year_months(query.year)))
    sort_columns = (PayrollEntry.accrual_month, PayrollEntry.paid_on, PayrollEntry.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


def build_entered_entry(source: PayrollEntryRequest | EntryRow) -> Entry:
    return Entry(
        accrual_month=source.accrual_month,
        payment_type=source.payment_type,
        paid_on=source.paid_on,
        gross_kopecks=source.gross_kopecks,
        deduction_kopecks=source.deduction_kopecks or 0,
        tax_kopecks=source.tax_kopecks or 0,
        source=EntrySource.ENTERED,
        is_deduction_entered=source.deduction_kopecks is not None,
        is_tax_entered=source.tax_kopecks is not None,
    )


def build_requested_entry(request: PayrollEntryRequest) -> Entry:
    entry = build_entered_entry(request)
    return replace(entry, bonus_period=request.bonus_period, is_for_time_worked=request.is_for_time_worked)


async def create_entry(
    session: AsyncSession, employee: Employee, request: PayrollEntryRequest, *, entry_id: UUID
) -> PayrollEntry:
    """Add an entry. It replaces a calculated entry of the same payment, and never an entered one."""
    await lock_employee(session, employee)
    if stored_row := await session.get(PayrollEntry, entry_id):
        return stored_row
    history = await load_history(session, employee)
    entry = build_requested_entry(request)
    validate_entered_entry(history, entry)
    replaced_entry = find_replaced_entry(history, entry)
    if replaced_entry and replaced_entry.source is EntrySource.ENTERED:
        raise build_duplicate_error(replaced_entry)
    if replaced_entry:
        await session.delete(await session.get_one(PayrollEntry, replaced_entry.id))
    entry = replace(replace_stored_entry(history, replaced_entry, entry), id=entry_id)
    await save_entries(session, employee.company_id, {employee.id: [entry]})
    return await session.get_one(PayrollEntry, entry_id)


async def correct_entry(session: AsyncSession, row: PayrollEntry, request: PayrollEntryRequest) -> None:
    """Change `row` alone. The next calculated payment absorbs any difference in the year's tax."""
    await lock_payroll(session, row.company_id)
    history = await load_history(session, await session.get_one(Employee, row.employee_id))
    stored_entry = next((entry for entry in history.entries if entry.id == row.id), None)
    if stored_entry is None:
        raise NotFoundError("not_found", f"entry_id={row.id} was deleted")
    entry = build_requested_entry(request)
    validate_entered_entry(history, entry)
    for other in history.remove_entry(stored_entry).entries:
        if build_payment_key(other) == build_payment_key(entry):
            raise build_duplicate_error(other)
    await save_entries(session, row.company_id, {row.employee_id: [replace_stored_entry(history, stored_entry, entry)]})
    await session.refresh(row)


def build_duplicate_error(entry: Entry) -> ConflictError:
    return ConflictError("entry_exists", f"entry_id={entry.id} already records this payment")


async def delete_entry(session: AsyncSession, row: PayrollEntry) -> None:
    await lock_payroll(session, row.company_id)
    await session.delete(row)
    queue_payroll_update(session, row.company_id)


async def list_missing_months(session: AsyncSession, employee: Employee, year: int, today: date) -> list[date]:
    history = await load_history(session, employee)
    return [month for month in list_year_months(year) if month < get_month(today) and is_salary_missing(history, month)]


async def fill_from_salary(
    session: AsyncSession, employee: Employee, months: list[date], *, today: date, is_preview: bool
) -> list[Entry]:
    """Calculate the entries that `months` lack and, unless `is_preview`, store them."""
    if any(month > today for month in months):
        raise InvalidInputError("invalid_input", f"months includes a month after today={today}")
    await lock_employee(session, employee)
    try:
        entries = calculate_missing_entries(await load_history(session, employee), months)
    except MissingDataError as error:
        raise error.gaps[0].build_error(employee.full_name) from None
    if not is_preview:
        await save_entries(session, employee.company_id, {employee.id: entries})
    return entries
