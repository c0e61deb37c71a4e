"""Writes the empty workbook that the payroll entry import reads."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.worksheet.datavalidation import DataValidation

from ajour.file_formats.payroll.entry_columns import EntryColumn
from ajour.file_formats.payroll.labels import PAYMENT_TYPE_LABELS
from ajour.file_formats.payroll.workbook_cells import MAX_ROW_COUNT

INSTRUCTIONS = (
    "Выплаты одному работнику, по одной в строке. Суммы в рублях, «Начислено» — до удержания НДФЛ.",
    "«Заработная плата» — остаток за месяц после аванса. «Вычет» и «НДФЛ» можно не заполнять.",
)
HEADER_ROW_NUMBER = len(INSTRUCTIONS) + 2
COLUMN_WIDTH = 22
AMOUNT_FORMAT = "#,##0.00"
NUMBER_FORMATS = {
    EntryColumn.ACCRUAL_MONTH: r"mm\.yyyy",
    EntryColumn.PAYMENT_TYPE: "@",
    EntryColumn.PAID_ON: r"dd\.mm\.yyyy",
    EntryColumn.GROSS: AMOUNT_FORMAT,
    EntryColumn.DEDUCTION: AMOUNT_FORMAT,
    EntryColumn.TAX: AMOUNT_FORMAT,
}


def render_entry_template() -> bytes:
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = "Выплаты"
    for instruction in INSTRUCTIONS:
        worksheet.append([instruction])
    for column_number, column in enumerate(EntryColumn, start=1):
        cell = worksheet.cell(HEADER_ROW_NUMBER, column_number, column.value)
        cell.font = Font(name="Calibri", size=11, bold=True)
        cell.fill = PatternFill("solid", fgColor="EEEEEE")
        dimension = worksheet.column_dimensions[cell.column_letter]
        dimension.width = COLUMN_WIDTH
        dimension.number_format = NUMBER_FORMATS[column]
        if column is EntryColumn.PAYMENT_TYPE:
            worksheet.add_data_validation(_build_payment_type_list(cell.column_letter))
    worksheet.freeze_panes = f"A{HEADER_ROW_NUMBER + 1}"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_payment_type_list(column_letter: str) -> DataValidation:
    options = ",".join(PAYMENT_TYPE_LABELS.values())
    validation = DataValidation(type="list", formula1=f'"{options}"', allow_blank=True)
    validation.add(f"{column_letter}{HEADER_ROW_NUMBER + 1}:{column_letter}{MAX_ROW_COUNT}")
    return validation
