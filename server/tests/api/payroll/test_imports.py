from datetime import date

import pytest

from tests.support.payroll import read_json
from tests.support.responses import get_status_and_code
from tests.support.sample_files import build_workbook

HEADER = ["Месяц начисления", "Вид выплаты", "Дата выплаты", "Начислено"]
ADVANCE = [date(2026, 1, 1), "Аванс", date(2026, 1, 23), 20000]
SALARY = [date(2026, 1, 1), "Зарплата", date(2026, 2, 10), 30500.5]
EXPECTED_ROWS = [("salary", "2026-02-10", 30_500_50, 3_965_00), ("advance", "2026-01-23", 20_000_00, 2_600_00)]


async def post_file(payroll, employee_id, content, **params):
    files = {"file": ("income.xlsx", content)}
    return await payroll.http.post(f"/employees/{employee_id}/payroll-imports", files=files, params=params)


async def list_rows(payroll, employee_id):
    entries = await payroll.list_entries(employee_id)
    return [(entry["paymentType"], entry["paidOn"], entry["grossKopecks"], entry["taxKopecks"]) for entry in entries]


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param([HEADER, ADVANCE, SALARY], id="clean"),
        pytest.param([HEADER, SALARY, ADVANCE], id="reverse order"),
        pytest.param([["Доходы за 2026 год"], HEADER, ADVANCE, SALARY], id="title"),
        pytest.param([[], HEADER, [], ADVANCE, [], SALARY], id="empty rows"),
        pytest.param([[title.upper() for title in HEADER], ADVANCE, [SALARY[0], "ЗАРПЛАТА", *SALARY[2:]]], id="case"),
        pytest.param([HEADER, ADVANCE, ["январь 2026", "Зарплата", "10.02.2026", "30 500,50"]], id="text"),
    ],
)
async def test_workbook_variants_give_the_same_entries(payroll, employee_id, rows):
    read_json(await post_file(payroll, employee_id, build_workbook(rows)))
    assert await list_rows(payroll, employee_id) == EXPECTED_ROWS


async def test_imported_bonus_keeps_the_fields_of_the_replaced_entry(payroll, employee_id):
    read_json(await payroll.post_entry(employee_id, paymentType="bonus", bonusPeriod="2026-Q1", isForTimeWorked=False))
    read_json(await post_file(payroll, employee_id, build_workbook([HEADER, [SALARY[0], "Премия", *SALARY[2:]]])))
    [entry] = await payroll.list_entries(employee_id)
    assert (entry["grossKopecks"], entry["bonusPeriod"], entry["isForTimeWorked"]) == (30_500_50, "2026-Q1", False)


async def test_preview_stores_nothing(payroll, employee_id):
    preview = read_json(await post_file(payroll, employee_id, build_workbook([HEADER, ADVANCE]), isPreview=True))
    assert [row["entry"]["taxKopecks"] for row in preview["rows"]] == [2_600_00]
    assert await list_rows(payroll, employee_id) == []


async def test_repeated_import_replaces_its_own_rows(payroll, employee_id):
    content = build_workbook([HEADER, ADVANCE, SALARY])
    await post_file(payroll, employee_id, content)
    result = read_json(await post_file(payroll, employee_id, content))
    assert [row["isReplacement"] for row in result["rows"]] == [True, True]
    assert await list_rows(payroll, employee_id) == EXPECTED_ROWS


async def test_preview_names_every_wrong_row(payroll, employee_id):
    rows = [HEADER, ADVANCE, [*SALARY[:3], "много"], ADVANCE, [date(2025, 1, 1), *SALARY[1:]]]
    errors = read_json(await post_file(payroll, employee_id, build_workbook(rows), isPreview=True))["errors"]
    codes = {error["rowNumber"]: error["code"] for error in errors}
    assert codes == {3: "amount_invalid", 4: "row_repeated", 5: "date_before_hire"}


async def test_one_wrong_row_stops_the_whole_import(payroll, employee_id):
    response = await post_file(payroll, employee_id, build_workbook([HEADER, ADVANCE, [*SALARY[:3], "много"]]))
    assert (response.status_code, response.json()["values"]) == (422, {"rowNumber": 3})
    assert await list_rows(payroll, employee_id) == []


async def test_other_file_type_is_refused(payroll, employee_id):
    assert get_status_and_code(await post_file(payroll, employee_id, b"month;amount")) == (422, "workbook_invalid")


async def test_template_has_the_columns_and_no_entries(payroll, employee_id):
    template = await payroll.http.get(f"{payroll.company_path}/payroll-import-template")
    assert get_status_and_code(await post_file(payroll, employee_id, template.content)) == (422, "workbook_empty")
