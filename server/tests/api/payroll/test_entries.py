import pytest

from tests.support.payroll import ENTRY, read_json
from tests.support.responses import get_status_and_code


async def test_omitted_tax_is_calculated(payroll, employee_id):
    assert read_json(await payroll.post_entry(employee_id))["taxKopecks"] == 6_500_00


async def test_entered_tax_is_kept(payroll, employee_id):
    assert read_json(await payroll.post_entry(employee_id, taxKopecks=0))["taxKopecks"] == 0


async def test_entered_row_replaces_the_calculated_one(payroll, salaried_id):
    entry = read_json(await payroll.post_entry(salaried_id))
    entries = await payroll.list_entries(salaried_id)
    assert entry in entries
    assert len(entries) == 24


async def test_second_entered_salary_of_a_month_is_refused(payroll, employee_id):
    await payroll.post_entry(employee_id)
    assert get_status_and_code(await payroll.post_entry(employee_id, paidOn="2026-02-11")) == (409, "entry_exists")


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"accrualMonth": "2025-12"}, "date_before_hire"),
        ({"accrualMonth": "2026-13"}, "invalid_input"),
        ({"grossKopecks": -1}, "invalid_input"),
        ({"taxKopecks": 50_000_01}, "tax_exceeds_gross"),
        ({"paidOn": "2099-01-01"}, "year_unknown"),
    ],
)
async def test_invalid_entry_is_refused(payroll, employee_id, values, expected_code):
    assert get_status_and_code(await payroll.post_entry(employee_id, **values)) == (422, expected_code)


async def test_tax_of_a_non_resident_must_be_entered(payroll):
    employee_id = await payroll.create_employee(isTaxResident=False)
    assert get_status_and_code(await payroll.post_entry(employee_id)) == (422, "tax_required")


async def test_correction_changes_no_later_entry(payroll, salaried_id):
    *later_entries, first_entry = await payroll.list_entries(salaried_id)
    body = first_entry | {"grossKopecks": 3_000_000_00}
    corrected_entry = read_json(await payroll.http.put(f"/payroll-entries/{first_entry['id']}", json=body))
    assert corrected_entry["grossKopecks"] == 3_000_000_00
    assert await payroll.list_entries(salaried_id) == [*later_entries, corrected_entry]


async def test_correction_cannot_duplicate_another_entry(payroll, salaried_id):
    entry_id = (await payroll.list_entries(salaried_id))[0]["id"]
    assert get_status_and_code(await payroll.http.put(f"/payroll-entries/{entry_id}", json=ENTRY)) == (
        409,
        "entry_exists",
    )


async def test_deleted_entry_is_not_listed(payroll, employee_id):
    entry = read_json(await payroll.post_entry(employee_id))
    await payroll.http.delete(f"/payroll-entries/{entry['id']}")
    assert await payroll.list_entries(employee_id) == []


async def test_fill_preview_stores_nothing(payroll):
    employee_id = await payroll.create_employee(monthlySalaryKopecks=100_000_00)
    entries = read_json(await payroll.fill_months(employee_id, isPreview=True))["entries"]
    assert sum(entry["grossKopecks"] for entry in entries) == 1_200_000_00
    assert await payroll.list_entries(employee_id) == []


async def test_repeated_fill_adds_nothing(payroll, salaried_id):
    assert read_json(await payroll.fill_months(salaried_id))["entries"] == []


async def test_fill_needs_a_salary(payroll, employee_id):
    assert get_status_and_code(await payroll.fill_months(employee_id)) == (409, "payroll_gap_salary")


async def test_bonus_is_monthly_and_for_time_worked_by_default(payroll, employee_id):
    entry = read_json(await payroll.post_entry(employee_id, paymentType="bonus"))
    assert (entry["bonusPeriod"], entry["isForTimeWorked"]) == (None, True)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        pytest.param({"paymentType": "bonus", "bonusPeriod": "2025"}, "bonus_period_invalid", id="before hiring"),
        pytest.param({"paymentType": "bonus", "bonusPeriod": "2026-Q2"}, "bonus_period_invalid", id="after accrual"),
        pytest.param({"paymentType": "bonus", "bonusPeriod": "2026-Q5"}, "invalid_input", id="malformed"),
        pytest.param({"paymentType": "salary", "bonusPeriod": "2026"}, "invalid_input", id="not a bonus"),
    ],
)
async def test_invalid_bonus_period_is_refused(payroll, employee_id, values, expected_code):
    assert get_status_and_code(await payroll.post_entry(employee_id, **values)) == (422, expected_code)
