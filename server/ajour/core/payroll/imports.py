"""Imports one employee's entries from a workbook: every row, or none."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.payroll.entries import build_entered_entry
from ajour.core.payroll.histories import load_history, lock_employee, save_entries
from ajour.db.employees import Employee
from ajour.domain.errors import InvalidInputError
from ajour.domain.payroll.history import EmployeeHistory
from ajour.domain.payroll.stored_entries import build_payment_key, merge_entered_entries, validate_entered_entry
from ajour.file_formats.payroll.entry_workbook import EntryRow, EntryWorkbook, RowError
from ajour.gateways.worker_process import run_in_worker
from ajour.schemas.payroll.entries import ImportRow, PayrollImportResponse


async def import_workbook(
    session: AsyncSession, employee: Employee, workbook: EntryWorkbook, *, is_preview: bool
) -> PayrollImportResponse:
    """A preview lists every error. An import raises on the first one."""
    await lock_employee(session, employee)
    history = await load_history(session, employee)
    errors = sorted([*workbook.errors, *list_row_errors(history, workbook.rows)], key=lambda error: error.row_number)
    if errors and is_preview:
        return PayrollImportResponse(rows=[], errors=errors)
    if errors:
        message = f"row_number={errors[0].row_number} has error={errors[0].code}"
        raise InvalidInputError("workbook_row_invalid", message, {"rowNumber": errors[0].row_number})

    rows = sorted(workbook.rows, key=lambda row: (row.paid_on, row.accrual_month, row.payment_type))
    entries = await run_in_worker(merge_entered_entries, history, [build_entered_entry(row) for row in rows])
    if not is_preview:
        await save_entries(session, employee.company_id, {employee.id: entries})
    import_rows = [
        ImportRow(row_number=row.row_number, entry=entry, is_replacement=entry.id is not None)
        for row, entry in zip(rows, entries, strict=True)
    ]
    return PayrollImportResponse(rows=import_rows, errors=[])


def list_row_errors(history: EmployeeHistory, rows: Sequence[EntryRow]) -> list[RowError]:
    errors = []
    row_numbers_by_key: dict[object, int] = {}
    for row in rows:
        entry = build_entered_entry(row)
        first_row_number = row_numbers_by_key.setdefault(build_payment_key(entry), row.row_number)
        if first_row_number != row.row_number:
            errors.append(RowError(row.row_number, "row_repeated", {"firstRowNumber": first_row_number}))
        try:
            validate_entered_entry(history, entry)
        except InvalidInputError as error:
            errors.append(RowError(row.row_number, error.code, error.values))
    return errors
