"""Average earnings and vacation pay (Labour Code, article 139; government decree 540 of 24.04.2025)."""

from datetime import date
from fractions import Fraction

from ajour.domain.months import add_months, count_full_months, get_month, get_month_end, list_months
from ajour.domain.payroll.absences import build_absence_entry
from ajour.domain.payroll.bonuses import list_counted_bonuses
from ajour.domain.payroll.documents import CountedBonus, EarningsMonth, VacationPayCalculation
from ajour.domain.payroll.gaps import (
    find_absence_date_gaps,
    find_income_gaps,
    get_monthly_salary,
    require_complete_data,
)
from ajour.domain.payroll.history import MONTHLY_PAYMENT_TYPES, AbsencePeriod, EmployeeHistory, Entry
from ajour.domain.payroll.pay_days import get_vacation_pay_deadline
from ajour.domain.payroll.rounding import round_to_kopeck
from ajour.domain.payroll.salary import count_working_days, prorate_salary
from ajour.domain.payroll.stored_entries import find_absence_entry
from ajour.domain.payroll.yearly_figures import get_minimum_wage
from ajour.domain.production_calendar import ONE_DAY, list_days

AVERAGE_MONTH_DAYS = Fraction("29.3")
PERIOD_MONTH_COUNT = 12


def calculate_counted_days(calendar_day_count: int, excluded_day_count: int) -> Fraction:
    return AVERAGE_MONTH_DAYS * (calendar_day_count - excluded_day_count) / calendar_day_count


def get_work_year(hire_date: date, day: date) -> tuple[date, date]:
    """Return the first and the last day of the year of employment that contains `day`."""
    month_count = count_full_months(hire_date, day) // 12 * 12
    return add_months(hire_date, month_count), add_months(hire_date, month_count + 12) - ONE_DAY


def calculate_vacation_pay(
    history: EmployeeHistory, vacation: AbsencePeriod, *, paid_on: date | None, today: date
) -> tuple[Entry, VacationPayCalculation]:
    months = _list_earnings_months(history, vacation.start_date, today)
    bonuses = _list_bonuses(history, vacation.start_date)
    if months:
        salary_kopecks = sum(month.earnings_kopecks for month in months)
        earnings_kopecks = salary_kopecks + sum(bonus.counted_kopecks for bonus in bonuses)
        counted_days = sum((month.counted_days for month in months), Fraction())
    else:
        earnings_kopecks, counted_days = get_monthly_salary(history), AVERAGE_MONTH_DAYS
    actual_daily_kopecks = round_to_kopeck(earnings_kopecks / counted_days)
    minimum_daily_kopecks = round_to_kopeck(get_minimum_wage(vacation.start_date) / AVERAGE_MONTH_DAYS)
    daily_kopecks = max(actual_daily_kopecks, minimum_daily_kopecks)

    pay_by = max(get_vacation_pay_deadline(vacation.start_date), history.hire_date)
    # A vacation at short notice is paid today. One in the past is taken to have been paid on time.
    usual_pay_day = today if pay_by < today <= vacation.start_date else pay_by
    stored_entry = find_absence_entry(history, vacation)
    entry = build_absence_entry(
        history,
        vacation,
        gross_kopecks=daily_kopecks * vacation.count_days(),
        paid_day_count=vacation.count_days(),
        paid_on=paid_on or (stored_entry.paid_on if stored_entry else usual_pay_day),
    )
    return entry, VacationPayCalculation(
        months=tuple(months),
        bonuses=tuple(bonuses),
        earnings_kopecks=earnings_kopecks,
        counted_days=counted_days,
        average_daily_kopecks=daily_kopecks,
        is_minimum_wage_applied=minimum_daily_kopecks > actual_daily_kopecks,
        gross_kopecks=entry.gross_kopecks,
        tax_kopecks=entry.tax_kopecks,
        pay_by=pay_by,
    )


def _list_earnings_months(history: EmployeeHistory, start_date: date, today: date) -> list[EarningsMonth]:
    """Take the base period or, without one, the days worked in the vacation's own month."""
    start_month = get_month(start_date)
    months = _list_base_months(history, start_month)
    require_complete_data(find_income_gaps(history, months, today) + find_absence_date_gaps(history, months))
    if months:
        return [_build_month(history, get_month_end(month), _sum_salary(history, month)) for month in months]
    worked_day_count = history.count_worked_days(start_month, start_date - ONE_DAY)
    if worked_day_count == 0:
        return []
    earnings_kopecks = prorate_salary(get_monthly_salary(history), worked_day_count, count_working_days(start_month))
    return [_build_month(history, start_date - ONE_DAY, earnings_kopecks)]


def _list_bonuses(history: EmployeeHistory, start_date: date) -> list[CountedBonus]:
    months = _list_base_months(history, get_month(start_date))
    if not months:
        return []
    base_start, base_end = add_months(months[-1], 1 - PERIOD_MONTH_COUNT), get_month_end(months[-1])
    return list_counted_bonuses(history, base_start, base_end, vacation_year=start_date.year)


def _list_base_months(history: EmployeeHistory, start_month: date) -> list[date]:
    """List the 12 months before `start_month` or, if an absence covers them, the 12 before the absence began."""
    hire_month = get_month(history.hire_date)
    last_worked_month = next(filter(history.has_worked_in, reversed(list_months(hire_month, start_month))), None)
    if last_worked_month is None:
        return []
    if last_worked_month >= add_months(start_month, -PERIOD_MONTH_COUNT):
        end_month = start_month
    elif last_worked_month == hire_month or history.is_present(get_month_end(last_worked_month)):
        end_month = add_months(last_worked_month, 1)
    else:
        end_month = last_worked_month
    return list_months(max(add_months(end_month, -PERIOD_MONTH_COUNT), hire_month), end_month)


def _sum_salary(history: EmployeeHistory, month: date) -> int:
    return sum(entry.gross_kopecks for entry in history.list_entries(month, *MONTHLY_PAYMENT_TYPES))


def _build_month(history: EmployeeHistory, last_day: date, earnings_kopecks: int) -> EarningsMonth:
    month, calendar_day_count = get_month(last_day), get_month_end(last_day).day
    excluded_day_count = calendar_day_count - sum(map(history.is_present, list_days(month, last_day)))
    return EarningsMonth(
        month=month,
        earnings_kopecks=earnings_kopecks,
        excluded_day_count=excluded_day_count,
        counted_days=calculate_counted_days(calendar_day_count, excluded_day_count),
    )
