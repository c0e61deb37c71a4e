from dataclasses import astuple
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook, load_workbook

from ajour.domain.errors import AppError
from ajour.domain.payroll.kinds import PaymentType
from ajour.file_formats.payroll.entry_template import render_entry_template
from ajour.file_formats.payroll.entry_workbook import RowError, read_entry_workbook
from ajour.file_formats.payroll.labels import PAYMENT_TYPE_LABELS
from ajour.file_formats.payroll.workbook_cells import MAX_EXPANDED_BYTES, MAX_ROW_COUNT

HEADER = ["Месяц начисления", "Вид выплаты", "Дата выплаты", "Начислено", "Вычет", "НДФЛ"]
ADVANCE = [date(2026, 3, 1), "Аванс", date(2026, 3, 20), 45000, 0, 5850]
SALARY = [date(2026, 3, 1), "Заработная плата", date(2026, 4, 3), 30000.5, None, None]
EXPECTED_ENTRIES = [
    (date(2026, 3, 1), PaymentType.ADVANCE, date(2026, 3, 20), 45_000_00, 0, 5_850_00),
    (date(2026, 3, 1), PaymentType.SALARY, date(2026, 4, 3), 30_000_50, None, None),
]
EQUIVALENT_TABLES = {
    "clean": [HEADER, ADVANCE, SALARY],
    "title": [["Выплаты за 2026 год"], ["Период", "2026"], HEADER, ADVANCE, SALARY],
    "empty rows": [[], HEADER, [], ADVANCE, [" ", ""], SALARY],
    "upper case": [[title.upper() for title in HEADER], [ADVANCE[0], "АВАНС", *ADVANCE[2:]], SALARY],
    "column order": [HEADER[::-1], ADVANCE[::-1], SALARY[::-1]],
    "extra column": [["Примечание", *HEADER], ["Всего 10 дней", *ADVANCE], [None, *SALARY]],
    "other titles": [
        ["Месяц (ММ.ГГГГ)", "Тип", "Дата", "Начислено,\nруб.", "Вычет на детей", "НДФЛ 13%"],
        ADVANCE,
        SALARY,
    ],
    "english": [["Accrual month", "Type", "Paid on", "Gross", "Deduction", "Tax"], ADVANCE, SALARY],
    "units row": [HEADER, [None, None, None, "руб.", "-", "руб."], ADVANCE, SALARY],
    "repeated header": [HEADER, ADVANCE, HEADER, SALARY],
    "totals row": [HEADER, ADVANCE, SALARY, ["Итого за март:", None, None, 75000.5, None, "=SUM(F2:F3)"]],
    "signature": [HEADER, ADVANCE, SALARY, ["Бухгалтер", None, None, "Орлова"]],
    "text values": [
        HEADER,
        ["Март 2026", " аванс ", "20.03.2026", "45 000 ₽", "—", "5850"],
        ["03.2026", "з/п", "3 апреля 2026 г.", "30 000,50"],
    ],
    "date serials": [HEADER, [46082, "Аванс", 46101, *ADVANCE[3:]], SALARY],
    "unrounded number": [HEADER, ADVANCE, [*SALARY[:3], 30000.495]],
}


def build_workbook(*sheets):
    workbook = Workbook()
    for sheet_number, rows in enumerate(sheets, start=1):
        worksheet = workbook.create_sheet(f"Лист{sheet_number}")
        for row in rows:
            worksheet.append(row)
    return workbook


def read_entries(path):
    result = read_entry_workbook(path)
    assert result.errors == ()
    return [astuple(row)[1:] for row in result.rows]


def read_file_error(path):
    with pytest.raises(AppError) as error_info:
        read_entry_workbook(path)
    return error_info.value.code, error_info.value.values


@pytest.fixture
def path(tmp_path):
    return tmp_path / "upload"


@pytest.mark.parametrize("rows", EQUIVALENT_TABLES.values(), ids=EQUIVALENT_TABLES)
def test_equivalent_tables_give_same_entries(path, rows):
    build_workbook(rows).save(path)
    assert read_entries(path) == EXPECTED_ENTRIES


def test_english_payment_types_are_recognized(path):
    names = ["Advance", "Salary", "Bonus", "Vacation pay", "sick_pay"]
    build_workbook([HEADER, *([ADVANCE[0], name, *ADVANCE[2:]] for name in names)]).save(path)
    assert [row.payment_type for row in read_entry_workbook(path).rows] == list(PaymentType)


def test_filled_template_is_read_with_every_payment_type(path):
    workbook = load_workbook(BytesIO(render_entry_template()))
    for label in PAYMENT_TYPE_LABELS.values():
        workbook.active.append([ADVANCE[0], label, *ADVANCE[2:]])
    workbook.save(path)
    assert [row.payment_type for row in read_entry_workbook(path).rows] == list(PaymentType)


@pytest.mark.parametrize(
    ("column", "value", "expected_code"),
    [
        ("A", "март", "month_invalid"),
        ("B", "Подарок", "payment_type_unknown"),
        ("C", "31.02.2026", "date_invalid"),
        ("C", "03/04/2026", "date_ambiguous"),
        ("D", "", "value_missing"),
        ("D", -100, "amount_invalid"),
        ("D", True, "amount_invalid"),
        ("D", "#DIV/0!", "amount_invalid"),
        ("D", "45.000", "amount_ambiguous"),
        ("F", "=D3*0.13", "formula_not_calculated"),
        ("F", 45001, "tax_exceeds_gross"),
    ],
)
def test_row_error_names_row_column_and_value(path, column, value, expected_code):
    workbook = build_workbook([["Выплаты"], HEADER, ADVANCE, SALARY])
    workbook["Лист1"][f"{column}3"] = value
    workbook.save(path)
    result = read_entry_workbook(path)
    assert result.errors == (RowError(3, expected_code, {"column": column, "value": str(value)}),)
    assert [row.row_number for row in result.rows] == [4]


def test_every_error_is_reported(path):
    build_workbook([HEADER, ["мрт", "авнс", "20.03", "45 тыс"], SALARY[:3]]).save(path)
    positions = [f"{error.values['column']}{error.row_number}" for error in read_entry_workbook(path).errors]
    assert positions == ["A2", "B2", "C2", "D2", "D3"]


def test_sheets_without_entries_are_ignored(path):
    build_workbook([["Инструкция"]], [HEADER], [HEADER, ADVANCE, SALARY]).save(path)
    assert read_entries(path) == EXPECTED_ENTRIES


def test_hidden_sheet_is_ignored(path):
    workbook = build_workbook([HEADER, ADVANCE], [HEADER, ADVANCE, SALARY])
    workbook["Лист1"].sheet_state = "hidden"
    workbook.save(path)
    assert read_entries(path) == EXPECTED_ENTRIES


def test_entries_on_several_sheets_are_rejected(path):
    build_workbook([HEADER, ADVANCE], [HEADER, SALARY]).save(path)
    assert read_file_error(path) == ("workbook_several_sheets", {"sheets": "Лист1, Лист2"})


def test_missing_columns_are_named(path):
    build_workbook([["Выплаты"], HEADER[:2], ADVANCE[:2]]).save(path)
    assert read_file_error(path) == ("workbook_columns_missing", {"columns": "Дата выплаты, Начислено"})


def test_repeated_column_is_rejected(path):
    build_workbook([[*HEADER, "Налог"], ADVANCE]).save(path)
    assert read_file_error(path) == ("workbook_column_repeated", {"column": "НДФЛ"})


def test_empty_template_is_rejected(path):
    path.write_bytes(render_entry_template())
    assert read_file_error(path) == ("workbook_empty", {})


@pytest.mark.parametrize(
    "content", [b"", b"month;type;date;gross", render_entry_template()[:2000]], ids=["empty", "csv", "truncated"]
)
def test_non_workbook_is_rejected(path, content):
    path.write_bytes(content)
    assert read_file_error(path) == ("workbook_invalid", {})


def test_other_zip_archive_is_rejected(path):
    with ZipFile(path, "w") as archive:
        archive.writestr("notes.txt", "text")
    assert read_file_error(path) == ("workbook_invalid", {})


def test_workbook_over_expanded_size_limit_is_rejected(path):
    build_workbook([HEADER, ADVANCE]).save(path)
    with ZipFile(path, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", b" " * MAX_EXPANDED_BYTES)
    assert read_file_error(path) == ("workbook_too_large", {})


def test_workbook_over_row_limit_is_rejected(path):
    build_workbook([HEADER, *[ADVANCE] * MAX_ROW_COUNT]).save(path)
    assert read_file_error(path) == ("workbook_too_many_rows", {"maxRowCount": MAX_ROW_COUNT})


def test_value_after_a_million_empty_rows_is_rejected(path):
    workbook = build_workbook([HEADER, ADVANCE])
    workbook["Лист1"]["D1000000"] = 100
    workbook.save(path)
    assert read_file_error(path) == ("workbook_too_many_rows", {"maxRowCount": MAX_ROW_COUNT})
