"""Finds the table of payroll entries among a workbook's sheets and title rows."""

from dataclasses import dataclass

from ajour.domain.errors import InvalidInputError
from ajour.file_formats.payroll.entry_columns import REQUIRED_COLUMNS, EntryColumn, find_column
from ajour.file_formats.payroll.workbook_cells import Cell, Row, Sheet

# The letter of each column that the table has.
Header = dict[EntryColumn, str]


@dataclass(frozen=True)
class TableRow:
    row_number: int
    header: Header
    cells: Row

    def get_cell(self, column: EntryColumn) -> Cell | None:
        return self.cells.get(self.header[column]) if column in self.header else None


def find_table_rows(sheets: dict[str, Sheet]) -> list[TableRow]:
    """Return the rows below the header of the only sheet that has any."""
    tables = {title: rows for title, sheet in sheets.items() if (rows := _list_rows_below_header(sheet))}
    if len(tables) > 1:
        titles = ", ".join(tables)
        raise InvalidInputError("workbook_several_sheets", f"sheets={titles} all have entries", {"sheets": titles})
    if sheets and not tables:
        _check_required_columns([row for sheet in sheets.values() for row in sheet.values()])
    return next(iter(tables.values()), [])


def _list_rows_below_header(sheet: Sheet) -> list[TableRow]:
    """A header may occur again, as on each page of a printed report; it then applies to the rows below it."""
    header = None
    rows = []
    for row_number, cells in sheet.items():
        if next_header := _parse_header(cells):
            header = next_header
        elif header:
            rows.append(TableRow(row_number, header, cells))
    return rows


def _parse_header(row: Row) -> Header | None:
    if _list_missing_columns(row):
        return None
    header: Header = {}
    for letter, cell in row.items():
        if column := find_column(cell.text):
            if column in header:
                message = f"column={column.name} is in both {header[column]} and {letter}"
                raise InvalidInputError("workbook_column_repeated", message, {"column": column.value})
            header[column] = letter
    return header


def _check_required_columns(rows: list[Row]) -> None:
    """Name the columns that are missing from the row closest to a header."""
    missing_columns = min((_list_missing_columns(row) for row in rows), key=len)
    if missing_columns:
        titles = ", ".join(missing_columns)
        raise InvalidInputError("workbook_columns_missing", f"the header lacks columns={titles}", {"columns": titles})


def _list_missing_columns(row: Row) -> list[EntryColumn]:
    columns = {find_column(cell.text) for cell in row.values()}
    return [column for column in REQUIRED_COLUMNS if column not in columns]
