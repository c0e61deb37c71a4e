from datetime import date

import pytest

from ajour.domain.payroll.gaps import DataGap, GapKind, MissingDataError
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.pay_days import get_vacation_pay_deadline
from ajour.domain.payroll.rounding import round_to_kopeck
from ajour.domain.payroll.vacation_pay import calculate_counted_days, calculate_vacation_pay, get_work_year
from tests.domain.payroll.builders import TODAY, add_monthly_income, add_payment, build_absence, build_history

VACATION = build_absence("annual", "2027-01-18", "2027-01-31")
JULY = date(2026, 7, 1)


def build_paid_year(monthly_kopecks=100_000_00, **values):
    return add_monthly_income(build_history(**values), 2026, [monthly_kopecks] * 12)


def calculate_pay(history, vacation=VACATION):
    return calculate_vacation_pay(history, vacation, paid_on=None, today=TODAY)[1]


def list_gaps(history, vacation=VACATION):
    with pytest.raises(MissingDataError) as error:
        calculate_pay(history, vacation)
    return error.value.gaps


def test_full_year_matches_a_published_example():
    pay = calculate_pay(build_paid_year())
    assert (pay.average_daily_kopecks, pay.gross_kopecks, pay.tax_kopecks) == (3_412_97, 47_781_58, 6_212_00)


def test_partial_month_matches_a_published_example():
    counted_days = 11 * calculate_counted_days(30, 0) + calculate_counted_days(31, 15)
    assert round_to_kopeck(76_283_33 / counted_days) * 28 == 6_330_24


def test_earlier_vacation_excludes_its_days_and_its_pay():
    history = build_paid_year(absences=(build_absence("annual", "2026-07-01", "2026-07-15"),))
    pay = calculate_pay(add_payment(history, JULY, 50_000_00, PaymentType.VACATION_PAY))
    assert (pay.earnings_kopecks, pay.average_daily_kopecks) == (1_200_000_00, 3_556_37)


@pytest.mark.parametrize(("kind", "expected_count"), [("annual", 12), ("study", 14), ("unpaid", 14)])
def test_only_annual_leave_excludes_statutory_holidays(kind, expected_count):
    assert build_absence(kind, "2027-05-01", "2027-05-14").count_days() == expected_count


def test_average_is_raised_to_the_minimum_wage():
    pay = calculate_pay(build_paid_year(10_000_00))
    assert (pay.average_daily_kopecks, pay.is_minimum_wage_applied) == (987_54, True)


def test_fully_excluded_period_uses_the_year_before_it():
    history = build_history("2025-01-01", absences=(build_absence("unpaid", "2026-01-01", "2026-12-31"),))
    assert calculate_pay(add_monthly_income(history, 2025, [100_000_00] * 12)).average_daily_kopecks == 3_412_97


# klerk.ru/user/2569282/673111
def test_base_period_after_parental_leave_matches_a_published_example():
    history = build_history("2023-01-01", absences=(build_absence("unpaid", "2024-10-01", "2025-11-30"),))
    history = add_monthly_income(add_monthly_income(history, 2023, [50_000_00] * 12), 2024, [50_000_00] * 9)
    pay = calculate_pay(history, build_absence("annual", "2025-12-10", "2025-12-23"))
    assert (pay.months[0].month, pay.months[-1].month) == (date(2023, 10, 1), date(2024, 9, 1))


@pytest.mark.parametrize("leave_start_date", ["2024-01-01", "2024-01-22"])
def test_three_years_of_leave_use_the_twelve_months_before_the_leave(leave_start_date):
    leave = build_absence("unpaid", leave_start_date, "2027-01-17")
    history = build_history("2022-01-01", monthly_salary_kopecks=50_000_00, absences=(leave,))
    assert calculate_pay(add_monthly_income(history, 2023, [100_000_00] * 12)).average_daily_kopecks == 3_412_97


def test_vacation_in_the_month_of_hiring_uses_the_days_before_it():
    pay = calculate_pay(build_history("2027-01-11", monthly_salary_kopecks=60_000_00))
    assert (pay.earnings_kopecks, pay.average_daily_kopecks) == (20_000_00, 3_022_92)


def test_vacation_from_the_first_day_uses_the_salary():
    pay = calculate_pay(build_history("2027-01-18", monthly_salary_kopecks=58_600_00))
    assert pay.average_daily_kopecks == 2_000_00


def test_months_that_have_not_begun_are_a_separate_gap():
    assert list_gaps(build_paid_year(), build_absence("annual", "2027-03-01", "2027-03-14")) == [
        DataGap(GapKind.INCOME, (date(2027, 1, 1),)),
        DataGap(GapKind.FUTURE_INCOME, (date(2027, 2, 1),)),
    ]


def test_vacation_pay_without_its_dates_is_missing_data():
    history = add_payment(build_paid_year(), JULY, 50_000_00, PaymentType.VACATION_PAY)
    assert list_gaps(history) == [DataGap(GapKind.ABSENCE_DATES, (JULY,))]


@pytest.mark.parametrize(
    ("start_date", "expected_date"), [(date(2027, 1, 18), date(2027, 1, 14)), (date(2023, 11, 10), date(2023, 11, 3))]
)
def test_pay_is_due_on_a_working_day_at_least_four_days_earlier(start_date, expected_date):
    assert get_vacation_pay_deadline(start_date) == expected_date


def test_work_year_starts_on_the_anniversary_of_hiring():
    assert get_work_year(date(2024, 3, 15), date(2027, 3, 14)) == (date(2026, 3, 15), date(2027, 3, 14))


def test_vacation_at_short_notice_is_paid_today():
    vacation = build_absence("annual", "2027-01-12", "2027-01-18")
    entry, pay = calculate_vacation_pay(build_paid_year(), vacation, paid_on=None, today=TODAY)
    assert (entry.paid_on, pay.pay_by) == (TODAY, date(2026, 12, 30))
