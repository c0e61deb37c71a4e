"""Published figures, reproduced from entered payments. Each test names its source."""

import pytest

from tests.support.payroll import (
    MONTHS_OF_2026,
    build_certificate,
    build_payments,
    build_sick_leave,
    build_vacation,
    read_json,
)


async def post_salaries(payroll, employee_id, gross_kopecks, months=MONTHS_OF_2026):
    for month in months:
        values = {"accrualMonth": month, "paidOn": f"{month}-28", "grossKopecks": gross_kopecks}
        read_json(await payroll.post_entry(employee_id, **values))


async def read_document(payroll, request):
    return " ".join(await payroll.read_pages(await payroll.run_job(request)))


# The vacation calculator of github.com/mostiev/yurplatforma: 600,000 rubles a year and 14 days.
async def test_vacation_pay_with_a_bonus_and_a_holiday(payroll):
    employee_id = await payroll.create_employee(hireDate="2019-03-11")
    await post_salaries(payroll, employee_id, 45_000_00, ["2025-11", "2025-12", *MONTHS_OF_2026[:10]])
    read_json(await payroll.post_entry(employee_id, paymentType="bonus", grossKopecks=60_000_00))
    job = await payroll.run_job(build_vacation(employee_id, startDate="2026-11-02", endDate="2026-11-16"))
    assert job["netKopecks"] == 20_784_72


# The same calculator: 580,000 rubles a year and 10 sick days in March. Rounded counted days would give 1,695.16.
async def test_average_earnings_with_a_partial_month(payroll, employee_id):
    illness = {"kind": "sick", "startDate": "2026-03-10", "endDate": "2026-03-19"}
    read_json(await payroll.http.post(f"/employees/{employee_id}/absences", json=illness))
    await post_salaries(payroll, employee_id, 50_000_00, [month for month in MONTHS_OF_2026 if month != "2026-03"])
    await post_salaries(payroll, employee_id, 30_000_00, ["2026-03"])
    assert "1 695,17" in await read_document(payroll, build_vacation(employee_id))


# An accountants' forum, for 2015, which also had 247 working days: 45,000 / 247 * 179 days worked = 32,611.34.
async def test_prorated_annual_bonus(payroll, employee_id):
    leave = {"kind": "unpaid", "startDate": "2026-07-01", "endDate": "2026-10-02"}
    read_json(await payroll.http.post(f"/employees/{employee_id}/absences", json=leave))
    await post_salaries(payroll, employee_id, 50_000_00)
    bonus = {"paymentType": "bonus", "bonusPeriod": "2026", "isForTimeWorked": False, "grossKopecks": 45_000_00}
    read_json(await payroll.post_entry(employee_id, accrualMonth="2027-01", paidOn="2027-01-11", **bonus))
    assert "45 000,00 179 / 247 32 611,34" in await read_document(payroll, build_vacation(employee_id))


# fixprice-ras.ru/articles/kak-rasschitat-zarplatu-za-nepolnyy-mesyac: 40,909 rubles for 15 of 22 working days.
async def test_salary_in_the_month_of_hiring(payroll):
    employee_id = await payroll.create_employee(hireDate="2026-09-10", monthlySalaryKopecks=60_000_00)
    assert "40 909,09" in await read_document(payroll, build_payments(employee_id, period="2026-09"))


# finance.mail.ru/article/deputat-rasskazal-chto-izmenitsya-v-raschyote-bolnichnogo-v-2026-godu-68620728
async def test_minimum_benefit_across_two_months(payroll):
    employee_id = await payroll.create_employee(hireDate="2015-06-01")
    months = [f"{year}-{month_number:02d}" for year in (2024, 2025) for month_number in range(1, 13)]
    await post_salaries(payroll, employee_id, 23_000_00, months)
    preview = await payroll.preview_job(build_sick_leave(employee_id, startDate="2026-02-26", endDate="2026-03-02"))
    # In March, 24 minimum wages / 730 = 890.73 exceeds the month's floor of 873.97.
    assert (preview["amounts"]["grossKopecks"], preview["fundKopecks"]) == (3 * 967_61, 2 * 890_73)


# dzen.ru/a/Zo6aHb8ACxEjnTxX: the tax at each threshold of the scale.
@pytest.mark.parametrize(("income_rubles", "expected_rubles"), [(5_000_000, 702_000), (50_000_000, 9_402_000)])
async def test_cumulative_tax_on_the_certificate(payroll, income_rubles, expected_rubles):
    employee_id = await payroll.create_employee(hireDate="2026-03-01")
    await post_salaries(payroll, employee_id, income_rubles * 100 // 10, MONTHS_OF_2026[2:])
    job = await payroll.run_job(build_certificate(employee_id))
    assert job["netKopecks"] == (income_rubles - expected_rubles) * 100


# nalog-nalog.ru/forum/dlya-fizicheskih-lic/nalogovyj-vychet-na-detej: 6,000 rubles for each but the two adults.
async def test_deduction_for_nine_children(payroll):
    ages = (22, 20, 18, 16, 12, 9, 8, 5, 3)
    children = [{"birthDate": f"{2026 - age}-01-01", "isStudent": False, "isDisabled": False} for age in ages]
    employee_id = await payroll.create_employee(children=children)
    entry = read_json(await payroll.post_entry(employee_id, paidOn="2026-01-30"))
    assert entry["deductionKopecks"] == 7 * 6_000_00
