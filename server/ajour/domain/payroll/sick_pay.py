"""The benefit for an employee's own illness or injury (Federal Law 255-FZ of 29.12.2006)."""

from dataclasses import replace
from datetime import date
from fractions import Fraction

from ajour.domain.months import count_full_months, get_month, get_month_end, list_year_months
from ajour.domain.payroll.absences import build_absence_entry
from ajour.domain.payroll.documents import BenefitCalculation, BenefitPeriod, EarningsYear
from ajour.domain.payroll.gaps import DataGap, GapKind, find_absence_pay_gaps, find_income_gaps, require_complete_data
from ajour.domain.payroll.history import AbsencePeriod, EmployeeHistory, Entry
from ajour.domain.payroll.kinds import AbsenceKind, PaymentType
from ajour.domain.payroll.pay_days import get_next_pay_day, list_due_months
from ajour.domain.payroll.rounding import round_to_kopeck
from ajour.domain.payroll.stored_entries import find_absence_entry
from ajour.domain.payroll.yearly_figures import get_earnings_cap, get_minimum_wage
from ajour.domain.production_calendar import ONE_DAY, list_days

PERIOD_DAY_COUNT = 730
PERIOD_MONTH_COUNT = 24
EMPLOYER_DAY_COUNT = 3
# With less insured service than this, the benefit is at most the minimum wage.
MIN_SERVICE_MONTHS = 6
FULL_SERVICE_MONTHS = 8 * 12
# The least insured service in months: percent of average earnings.
SERVICE_PERCENTS = {FULL_SERVICE_MONTHS: 100, 5 * 12: 80, 0: 60}
# Article 9(1): of all leaves, only annual leave keeps the right to the benefit.
UNINSURED_ABSENCE_KINDS = (AbsenceKind.UNPAID, AbsenceKind.STUDY)


def calculate_sick_pay(
    history: EmployeeHistory, illness: AbsencePeriod, *, today: date
) -> tuple[Entry, BenefitCalculation]:
    """Return the entry for the employer's part, and the calculation of the whole benefit."""
    stored_entry = find_absence_entry(history, illness)
    paid_on = stored_entry.paid_on if stored_entry else get_next_pay_day(max(illness.end_date + ONE_DAY, today))
    year_numbers = (illness.start_date.year - 2, illness.start_date.year - 1)
    service_months = (history.prior_service_months or 0) + count_full_months(history.hire_date, illness.start_date)
    income_months = [month for year in year_numbers for month in list_year_months(year)]
    period_start, period_end = income_months[0], get_month_end(income_months[-1])
    require_complete_data(
        find_income_gaps(history, income_months + list_due_months(paid_on.year, min(paid_on, today)), today)
        + find_absence_pay_gaps(history, PaymentType.VACATION_PAY, period_start, period_end)
        + _find_prior_employment_gaps(history, year_numbers, service_months)
    )

    years = tuple(_build_year(history, year) for year in year_numbers)
    earnings_kopecks = sum(year.counted_kopecks for year in years)
    minimum_wage_kopecks = get_minimum_wage(illness.start_date)
    minimum_earnings_kopecks = PERIOD_MONTH_COUNT * minimum_wage_kopecks
    average_kopecks = round_to_kopeck(Fraction(max(earnings_kopecks, minimum_earnings_kopecks), PERIOD_DAY_COUNT))
    percent = next(percent for min_months, percent in SERVICE_PERCENTS.items() if service_months >= min_months)
    daily_kopecks = round_to_kopeck(Fraction(average_kopecks * percent, 100))
    periods = _build_periods(list_insured_days(history, illness), daily_kopecks, minimum_wage_kopecks)
    if service_months < MIN_SERVICE_MONTHS:
        periods = [_cap_at_minimum_wage(period) for period in periods]

    employer_periods = [period for period in periods if period.is_paid_by_employer]
    entry = build_absence_entry(
        history,
        illness,
        gross_kopecks=sum(period.amount_kopecks for period in employer_periods),
        paid_day_count=sum(period.day_count for period in employer_periods),
        paid_on=paid_on,
    )
    return entry, BenefitCalculation(
        years=years,
        minimum_wage_kopecks=minimum_wage_kopecks,
        is_minimum_wage_applied=minimum_earnings_kopecks > earnings_kopecks,
        average_daily_kopecks=average_kopecks,
        service_month_count=service_months,
        service_percent=percent,
        periods=tuple(periods),
        tax_kopecks=entry.tax_kopecks,
        pay_by=paid_on,
    )


def list_insured_days(history: EmployeeHistory, illness: AbsencePeriod) -> list[date]:
    leaves = [absence for absence in history.absences if absence.kind in UNINSURED_ABSENCE_KINDS]
    days = list_days(illness.start_date, illness.end_date)
    return [day for day in days if not any(leave.includes_day(day) for leave in leaves)]


def _find_prior_employment_gaps(history: EmployeeHistory, years: tuple[int, ...], service_months: int) -> list[DataGap]:
    if history.prior_service_months is None:
        return [DataGap(GapKind.INSURED_SERVICE)] if service_months < FULL_SERVICE_MONTHS else []
    missing_years = tuple(
        year for year in years if date(year, 1, 1) < history.hire_date and year not in history.prior_earnings_by_year
    )
    has_worked_before = history.prior_service_months > 0
    return [DataGap(GapKind.PRIOR_EARNINGS, years=missing_years)] if has_worked_before and missing_years else []


def _build_year(history: EmployeeHistory, year: int) -> EarningsYear:
    # Sick pay carries no insurance contributions, so it is not part of the earnings.
    # A payment in advance, such as December's pay for a January vacation, is accrued no later than its pay day.
    earnings_kopecks = history.prior_earnings_by_year.get(year, 0) + sum(
        entry.gross_kopecks
        for entry in history.entries
        if min(entry.accrual_month, entry.paid_on).year == year and entry.payment_type is not PaymentType.SICK_PAY
    )
    cap_kopecks = get_earnings_cap(year)
    return EarningsYear(
        year=year,
        earnings_kopecks=earnings_kopecks,
        cap_kopecks=cap_kopecks,
        counted_kopecks=min(earnings_kopecks, cap_kopecks),
    )


def _build_periods(days: list[date], daily_kopecks: int, minimum_wage_kopecks: int) -> list[BenefitPeriod]:
    periods: list[BenefitPeriod] = []
    for index, day in enumerate(days):
        is_consecutive = bool(periods) and periods[-1].end_date + ONE_DAY == day
        if is_consecutive and index != EMPLOYER_DAY_COUNT and day != get_month(day):
            periods[-1] = replace(periods[-1], end_date=day)
            continue
        floor_kopecks = round_to_kopeck(Fraction(minimum_wage_kopecks, get_month_end(day).day))
        periods.append(
            BenefitPeriod(
                start_date=day,
                end_date=day,
                is_paid_by_employer=index < EMPLOYER_DAY_COUNT,
                daily_floor_kopecks=floor_kopecks,
                daily_benefit_kopecks=max(daily_kopecks, floor_kopecks),
            )
        )
    return periods


def _cap_at_minimum_wage(period: BenefitPeriod) -> BenefitPeriod:
    """The ceiling uses the minimum wage in force during `period`; the floor keeps that of the first sick day."""
    ceiling_kopecks = Fraction(get_minimum_wage(period.start_date), get_month_end(period.start_date).day)
    return replace(period, daily_benefit_kopecks=min(period.daily_benefit_kopecks, round_to_kopeck(ceiling_kopecks)))
