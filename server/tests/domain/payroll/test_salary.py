from dataclasses import replace
from datetime import date

import pytest

from ajour.domain.errors import ConflictError
from ajour.domain.payroll.gaps import DataGap, GapKind, MissingDataError
from ajour.domain.payroll.kinds import EntrySource, PaymentType
from ajour.domain.payroll.pay_days import get_usual_pay_day
from ajour.domain.payroll.salary import calculate_missing_entries, calculate_monthly_payment, prorate_salary
from tests.domain.payroll.builders import add_payment, build_absence, build_history

# July 2026 has 23 working days, 11 of them through the 15th.
JULY = date(2026, 7, 1)
HISTORY = build_history("2026-07-01", monthly_salary_kopecks=50_000_00)


def calculate_july(history, payment_type=PaymentType.SALARY, today=date(2026, 7, 20)):
    return calculate_monthly_payment(history, JULY, payment_type, paid_on=None, today=today)


def list_gaps(history):
    with pytest.raises(MissingDataError) as error:
        calculate_july(history)
    return error.value.gaps


def test_advance_does_not_round_the_daily_rate():
    assert calculate_july(HISTORY, PaymentType.ADVANCE).gross_kopecks == 23_913_04


def test_proration_matches_a_published_example_in_hours():
    assert prorate_salary(50_000_00, 50, 136) == 18_382_35


def test_salary_is_the_remainder_after_the_advance():
    history = HISTORY.add_entry(calculate_july(HISTORY, PaymentType.ADVANCE))
    assert calculate_july(history).gross_kopecks == 26_086_96


@pytest.mark.parametrize(
    "values",
    [
        {"hire_date": date(2026, 7, 8)},
        {"dismissal_date": date(2026, 7, 24)},
        {"absences": (build_absence("sick", "2026-07-06", "2026-07-12"),)},
    ],
)
def test_days_not_worked_are_not_paid(values):
    entry = calculate_july(replace(HISTORY, **values))
    assert (entry.paid_day_count, entry.gross_kopecks) == (18, 39_130_43)


def test_dismissed_employee_is_paid_on_the_last_day():
    assert calculate_july(replace(HISTORY, dismissal_date=date(2026, 7, 24))).paid_on == date(2026, 7, 24)


def test_month_without_a_worked_day_has_no_payment():
    assert calculate_july(build_history("2026-08-01")) is None


def test_pay_day_in_the_new_year_holidays_moves_to_december():
    assert get_usual_pay_day(date(2026, 12, 1), PaymentType.SALARY) == date(2026, 12, 30)


def test_advance_after_the_salary_is_refused():
    with pytest.raises(ConflictError, match="advance_after_salary"):
        calculate_july(add_payment(HISTORY, JULY, 50_000_00), PaymentType.ADVANCE)


def test_entered_salary_overrides_the_calculated_one():
    assert calculate_july(add_payment(HISTORY, JULY, 7_00, source=EntrySource.ENTERED)).gross_kopecks == 7_00


@pytest.mark.parametrize(("today", "expected_kopecks"), [(date(2026, 7, 28), 50_000_00), (date(2026, 7, 29), 7_00)])
def test_calculated_salary_follows_new_data_only_until_it_is_paid(today, expected_kopecks):
    assert calculate_july(add_payment(HISTORY, JULY, 7_00), today=today).gross_kopecks == expected_kopecks


def test_missing_salary_is_named():
    assert list_gaps(build_history("2026-07-01")) == [DataGap(GapKind.SALARY)]


def test_earlier_month_without_an_entry_is_missing_data():
    assert list_gaps(replace(HISTORY, hire_date=date(2026, 6, 1))) == [DataGap(GapKind.INCOME, (date(2026, 6, 1),))]


def test_advance_above_the_earned_salary_is_named():
    history = add_payment(HISTORY, JULY, 60_000_00, PaymentType.ADVANCE)
    assert list_gaps(history) == [DataGap(GapKind.ADVANCE_OVERPAID, (JULY,))]


def test_non_resident_is_not_calculated():
    assert list_gaps(replace(HISTORY, is_tax_resident=False)) == [DataGap(GapKind.NON_RESIDENT)]


def test_filling_skips_the_months_that_have_a_salary():
    entries = calculate_missing_entries(add_payment(HISTORY, JULY, 7_00), [JULY, date(2026, 8, 1)])
    assert [(entry.accrual_month.month, entry.payment_type) for entry in entries] == [(8, "advance"), (8, "salary")]
