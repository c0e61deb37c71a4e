from datetime import date

import pytest

from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.vacation_pay import calculate_vacation_pay
from tests.domain.payroll.builders import TODAY, add_monthly_income, add_payment, build_absence, build_history

# 10 of the 247 working days of either base period below.
UNPAID_LEAVE = build_absence("unpaid", "2026-07-06", "2026-07-17")
BONUS_KOPECKS = 247_000_00
PRORATED_KOPECKS = 237_000_00
JANUARY_VACATION = build_absence("annual", "2027-01-18", "2027-01-31")
DECEMBER_VACATION = build_absence("annual", "2026-12-07", "2026-12-20")


def calculate_pay(accrual_month, vacation=JANUARY_VACATION, hire_date="2025-01-01", absences=(UNPAID_LEAVE,), **values):
    history = build_history(hire_date, absences=absences)
    for year in (2025, 2026):
        history = add_monthly_income(history, year, [100_000_00] * 12)
    month = date.fromisoformat(f"{accrual_month}-01")
    history = add_payment(history, month, BONUS_KOPECKS, PaymentType.BONUS, **values)
    return calculate_vacation_pay(history, vacation, paid_on=None, today=TODAY)[1]


def list_counted_kopecks(accrual_month, **values):
    return [bonus.counted_kopecks for bonus in calculate_pay(accrual_month, **values).bonuses]


@pytest.mark.parametrize("bonus_period", [None, "2026-07", "2026-Q3", "2026"])
def test_bonus_for_time_worked_in_the_base_period_counts_in_full(bonus_period):
    assert list_counted_kopecks("2026-12", bonus_period=bonus_period) == [BONUS_KOPECKS]


@pytest.mark.parametrize("bonus_period", [None, "2026-Q3", "2026"])
def test_fixed_bonus_is_prorated(bonus_period):
    assert list_counted_kopecks("2026-12", bonus_period=bonus_period, is_for_time_worked=False) == [PRORATED_KOPECKS]


def test_fixed_bonus_counts_in_full_in_a_fully_worked_base_period():
    assert list_counted_kopecks("2026-12", absences=(), is_for_time_worked=False) == [BONUS_KOPECKS]


def test_bonus_for_time_worked_before_the_base_period_is_prorated():
    assert list_counted_kopecks("2026-01", bonus_period="2025-Q4") == [PRORATED_KOPECKS]


def test_annual_bonus_that_overlaps_the_base_period_is_prorated():
    assert list_counted_kopecks("2026-03", vacation=DECEMBER_VACATION, bonus_period="2025") == [PRORATED_KOPECKS]


def test_annual_bonus_accrued_after_the_base_period_counts():
    assert list_counted_kopecks("2027-01", bonus_period="2026") == [BONUS_KOPECKS]


def test_quarterly_bonus_accrued_after_the_base_period_is_excluded():
    assert list_counted_kopecks("2027-01", bonus_period="2026-Q4") == []


def test_annual_bonus_for_an_earlier_year_is_excluded():
    assert list_counted_kopecks("2026-03", bonus_period="2025") == []


def test_days_before_hiring_reduce_a_fixed_bonus():
    [bonus] = calculate_pay("2026-12", hire_date="2026-12-01", absences=(), is_for_time_worked=False).bonuses
    assert bonus.proration_day_counts == (22, 247)


def test_annual_bonus_for_time_worked_since_hiring_counts_in_full():
    values = {"vacation": DECEMBER_VACATION, "hire_date": "2025-12-10", "bonus_period": "2025"}
    assert list_counted_kopecks("2026-03", **values) == [BONUS_KOPECKS]


def test_earnings_include_only_the_counted_amount():
    assert calculate_pay("2026-12", is_for_time_worked=False).earnings_kopecks == 1_200_000_00 + PRORATED_KOPECKS
