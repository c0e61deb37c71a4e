"""Reads the cells of an uploaded XLSX file as text, within limits on its size."""

import unicodedata
from collections.abc import Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import date
from itertools import islice
from pathlib import Path
from typing import Any, BinaryIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.datetime import from_excel

from ajour.domain.dates import format_date
from ajour.domain.errors import AppError, InvalidInputError, TooLargeError

MAX_EXPANDED_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 1000
MAX_ROW_COUNT_WITH_EMPTY_ROWS = 20_000
MAX_COLUMN_COUNT = 64
# Serial numbers of 2015 to 2042. The bounds exclude months typed without a separator, such as 042026 and 052026.
DATE_SERIALS = range(42_100, 52_000)


@dataclass(frozen=True)
class Cell:
    """`serial_date_text` is the date that a number stands for if it is a date that lost its format."""

    text: str
    serial_date_text: str | None = None
    is_number: bool = False
    is_uncalculated_formula: bool = False


# Non-empty cells by column letter, and non-empty rows by row number.
Row = dict[str, Cell]
Sheet = dict[int, Row]


def read_sheets(path: Path) -> dict[str, Sheet]:
    """Return the visible, non-empty sheets by title."""
    # openpyxl checks the extension of a path but not of a file object, and an upload has no extension.
    with path.open("rb") as file:
        try:
            _check_expanded_size(file)
            return _collect_sheets(file)
        except AppError:
            raise
        except Exception as error:  # openpyxl has no common exception type for malformed files.
            raise InvalidInputError("workbook_invalid", f"not an XLSX workbook: {type(error).__name__}") from error


def _check_expanded_size(file: BinaryIO) -> None:
    # zipfile never returns more than a member's declared file_size, so the sum bounds what is parsed.
    with ZipFile(file) as archive:
        expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_BYTES:
        raise TooLargeError("workbook_too_large", f"expanded_bytes={expanded_bytes} exceeds {MAX_EXPANDED_BYTES}")


def _collect_sheets(file: BinaryIO) -> dict[str, Sheet]:
    sheets: dict[str, Sheet] = {}
    # openpyxl loads either formulas or their saved results; telling an empty cell from a missing result needs both.
    row_pairs = zip(_iterate_rows(file, data_only=False), _iterate_rows(file, data_only=True), strict=True)
    row_count = 0
    for (title, row_number, sources), (_, _, results) in islice(row_pairs, MAX_ROW_COUNT_WITH_EMPTY_ROWS):
        row = {
            source.column_letter: cell
            for source, result in zip(sources, results, strict=True)
            if source.value is not None and (cell := _convert_cell(source, result)).text
        }
        if row:
            sheets.setdefault(title, {})[row_number] = row
            row_count += 1
        if row_count > MAX_ROW_COUNT:
            raise _build_row_limit_error()
    if next(row_pairs, None):
        raise _build_row_limit_error()
    return sheets


def _iterate_rows(file: BinaryIO, *, data_only: bool) -> Iterator[tuple[str, int, tuple[Any, ...]]]:
    with closing(load_workbook(file, read_only=True, data_only=data_only, keep_links=False)) as workbook:
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                worksheet.reset_dimensions()  # Some programs declare a smaller range than they write.
                for row_number, cells in enumerate(worksheet.iter_rows(max_col=MAX_COLUMN_COUNT), start=1):
                    yield worksheet.title, row_number, cells


def _convert_cell(source: Any, result: Any) -> Cell:
    if result.value is None:
        # A formula that returned an empty string has a string type; one that never ran has the default numeric type.
        return Cell(str(source.value), is_uncalculated_formula=True) if result.data_type == "n" else Cell("")
    if isinstance(result.value, date):
        return Cell(format_date(result.value))
    if result.data_type != "n":
        return Cell(unicodedata.normalize("NFC", str(result.value)).strip())
    if int(result.value) in DATE_SERIALS:
        workbook = result.parent.parent
        return Cell(str(result.value), format_date(from_excel(result.value, workbook.epoch)), is_number=True)
    return Cell(str(result.value), is_number=True)


def _build_row_limit_error() -> TooLargeError:
    return TooLargeError(
        "workbook_too_many_rows", f"the workbook has over {MAX_ROW_COUNT} rows", {"maxRowCount": MAX_ROW_COUNT}
    )
