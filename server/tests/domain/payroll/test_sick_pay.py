from datetime import date

import pytest

from ajour.domain.payroll.gaps import DataGap, GapKind, MissingDataError
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.sick_pay import calculate_sick_pay
from tests.domain.payroll.builders import TODAY, add_monthly_income, add_payment, build_absence, build_history


def calculate_benefit(start_date, end_date, earnings_rubles=(800_000, 1_000_000), service_months=72, **values):
    """Calculate for an employee who falls ill on the day of hiring, with the given record at earlier employers."""
    illness = build_absence("sick", start_date, end_date)
    earnings = {illness.start_date.year - 2 + index: rubles * 100 for index, rubles in enumerate(earnings_rubles)}
    history = build_history(start_date, prior_service_months=service_months, prior_earnings_by_year=earnings, **values)
    return calculate_sick_pay(history, illness, today=illness.end_date)


def test_benefit_matches_a_published_example():
    entry, benefit = calculate_benefit("2026-06-01", "2026-06-10")
    assert (benefit.average_daily_kopecks, benefit.periods[0].daily_benefit_kopecks) == (2_465_75, 1_972_60)
    assert (entry.gross_kopecks, sum(period.amount_kopecks for period in benefit.periods)) == (5_917_80, 19_726_00)


@pytest.mark.parametrize(
    ("year", "service_months", "expected_kopecks"),
    [(2022, 96, 2_572_60), (2026, 96, 6_827_40), (2026, 60, 5_461_92), (2026, 59, 4_096_44), (2027, 96, 7_860_27)],
)
def test_daily_maximum_follows_the_caps_and_the_service(year, service_months, expected_kopecks):
    entry, _ = calculate_benefit(f"{year}-06-01", f"{year}-06-01", (9_000_000, 9_000_000), service_months)
    assert entry.gross_kopecks == expected_kopecks


def test_daily_floor_follows_the_length_of_each_month():
    _, benefit = calculate_benefit("2027-01-30", "2027-02-03", (0, 0), service_months=12)
    periods = [(period.day_count, period.daily_benefit_kopecks) for period in benefit.periods]
    assert periods == [(2, 933_39), (1, 1_033_39), (2, 1_033_39)]


def test_service_under_six_months_pays_the_minimum_wage():
    entry, _ = calculate_benefit("2027-06-01", "2027-06-01", service_months=5)
    assert entry.gross_kopecks == 964_50


@pytest.mark.parametrize(("earnings_rubles", "expected_kopecks"), [((0, 0), 873_97), ((0, 2_000_000), 933_39)])
def test_new_minimum_wage_raises_the_short_service_ceiling_and_not_the_floor(earnings_rubles, expected_kopecks):
    _, benefit = calculate_benefit("2026-12-29", "2027-01-04", earnings_rubles, service_months=5)
    assert [period.daily_benefit_kopecks for period in benefit.periods] == [873_97, expected_kopecks]


def test_days_of_unpaid_leave_are_not_paid():
    leave = build_absence("unpaid", "2026-06-01", "2026-06-05")
    _, benefit = calculate_benefit("2026-06-01", "2026-06-10", absences=(leave,))
    assert [(period.start_date.day, period.is_paid_by_employer) for period in benefit.periods] == [
        (6, True),
        (9, False),
    ]


def test_employer_pays_on_the_next_pay_day():
    assert calculate_benefit("2026-06-01", "2026-06-10")[0].paid_on == date(2026, 6, 25)


# eg-online.ru/consultation/299161
def test_january_vacation_paid_in_december_is_earnings_of_december():
    history = add_monthly_income(build_history(prior_service_months=0), 2026, [100_000_00] * 12)
    history = add_payment(history, date(2027, 1, 1), 50_000_00, PaymentType.VACATION_PAY, paid_on=date(2026, 12, 30))
    _, benefit = calculate_sick_pay(history, build_absence("sick", "2027-02-01", "2027-02-05"), today=TODAY)
    assert benefit.years[-1].earnings_kopecks == 1_250_000_00


def test_earlier_sick_pay_is_not_part_of_the_earnings():
    history = add_monthly_income(build_history(prior_service_months=0), 2026, [100_000_00] * 12)
    history = add_payment(history, date(2026, 7, 1), 9_000_00, PaymentType.SICK_PAY)
    _, benefit = calculate_sick_pay(history, build_absence("sick", "2027-01-04", "2027-01-10"), today=TODAY)
    assert [year.earnings_kopecks for year in benefit.years] == [0, 1_200_000_00]


@pytest.mark.parametrize(
    ("service_months", "expected_gap"),
    [(None, DataGap(GapKind.INSURED_SERVICE)), (30, DataGap(GapKind.PRIOR_EARNINGS, years=(2024, 2025)))],
)
def test_unknown_earlier_employment_is_missing_data(service_months, expected_gap):
    with pytest.raises(MissingDataError) as error:
        calculate_benefit("2026-06-01", "2026-06-10", (), service_months)
    assert error.value.gaps == [expected_gap]
