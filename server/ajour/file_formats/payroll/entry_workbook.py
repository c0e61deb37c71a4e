"""Reads one employee's payroll entries from an XLSX workbook."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import TypeVar

from ajour.domain.errors import ErrorValues, InvalidInputError
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.typed_values import MAX_TEXT_LENGTH
from ajour.file_formats.payroll.entry_columns import (
    REQUIRED_COLUMNS,
    EntryColumn,
    is_total_label,
    parse_amount_cell,
    parse_date_cell,
    parse_month_cell,
    parse_payment_type_cell,
)
from ajour.file_formats.payroll.entry_table import TableRow, find_table_rows
from ajour.file_formats.payroll.workbook_cells import Cell, read_sheets

Value = TypeVar("Value")


@dataclass(frozen=True, kw_only=True)
class EntryRow:
    row_number: int
    accrual_month: date
    payment_type: PaymentType
    paid_on: date
    gross_kopecks: int
    deduction_kopecks: int | None
    tax_kopecks: int | None


@dataclass(frozen=True)
class RowError:
    """`values` has the cell's `column` letter and its text as `value`."""

    row_number: int
    code: str
    values: ErrorValues


@dataclass(frozen=True)
class EntryWorkbook:
    rows: tuple[EntryRow, ...]
    errors: tuple[RowError, ...]


def read_entry_workbook(path: Path) -> EntryWorkbook:
    """Return the valid rows and every error of the other rows. Raise AppError if the whole file is unusable."""
    entries: list[EntryRow] = []
    errors: list[RowError] = []
    for row in find_table_rows(read_sheets(path)):
        parser = _RowParser(row)
        entry = parser.parse_entry()
        if entry:
            entries.append(entry)
        elif not parser.is_total_or_note():
            errors += parser.errors
    if not entries and not errors:
        raise InvalidInputError("workbook_empty", "the workbook has no entries below its header")
    return EntryWorkbook(tuple(entries), tuple(errors))


class _RowParser:
    """Parses every cell of one row and collects the errors instead of stopping at the first."""

    def __init__(self, row: TableRow) -> None:
        self.errors: list[RowError] = []
        self._row = row
        self._valid_columns: set[EntryColumn] = set()

    def parse_entry(self) -> EntryRow | None:
        accrual_month = self._parse_cell(EntryColumn.ACCRUAL_MONTH, parse_month_cell)
        payment_type = self._parse_cell(EntryColumn.PAYMENT_TYPE, parse_payment_type_cell)
        paid_on = self._parse_cell(EntryColumn.PAID_ON, parse_date_cell)
        gross_kopecks = self._parse_cell(EntryColumn.GROSS, parse_amount_cell)
        deduction_kopecks = self._parse_cell(EntryColumn.DEDUCTION, parse_amount_cell)
        tax_kopecks = self._parse_cell(EntryColumn.TAX, parse_amount_cell)
        if gross_kopecks is not None and tax_kopecks is not None and tax_kopecks > gross_kopecks:
            self._add_error(EntryColumn.TAX, "tax_exceeds_gross")
        if self.errors or accrual_month is None or payment_type is None or paid_on is None or gross_kopecks is None:
            return None
        return EntryRow(
            row_number=self._row.row_number,
            accrual_month=accrual_month,
            payment_type=payment_type,
            paid_on=paid_on,
            gross_kopecks=gross_kopecks,
            deduction_kopecks=deduction_kopecks,
            tax_kopecks=tax_kopecks,
        )

    def is_total_or_note(self) -> bool:
        """Tell, after `parse_entry`, whether the row is a total or free text such as a signature line."""
        if self._valid_columns & {EntryColumn.PAID_ON, EntryColumn.PAYMENT_TYPE}:
            return False
        amount_text = self._get_text(EntryColumn.GROSS) + self._get_text(EntryColumn.TAX)
        has_amount = any(character.isdigit() for character in amount_text)
        return not has_amount or any(is_total_label(cell.text) for cell in self._row.cells.values())

    def _parse_cell(self, column: EntryColumn, parse_value: Callable[[Cell], Value]) -> Value | None:
        cell = self._row.get_cell(column)
        if cell is None:
            if column in REQUIRED_COLUMNS:
                self._add_error(column, "value_missing")
            return None
        if cell.is_uncalculated_formula:
            self._add_error(column, "formula_not_calculated")
            return None
        try:
            value = parse_value(cell)
        except InvalidInputError as error:
            self._add_error(column, error.code)
            return None
        self._valid_columns.add(column)
        return value

    def _add_error(self, column: EntryColumn, code: str) -> None:
        text = self._get_text(column)[:MAX_TEXT_LENGTH]
        self.errors.append(RowError(self._row.row_number, code, {"column": self._row.header[column], "value": text}))

    def _get_text(self, column: EntryColumn) -> str:
        cell = self._row.get_cell(column)
        return cell.text if cell else ""
