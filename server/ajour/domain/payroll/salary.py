"""The advance for days 1 to 15 and the salary, which is the rest of the month's pay."""

from collections.abc import Iterable
from datetime import date
from fractions import Fraction

from ajour.domain.errors import ConflictError
from ajour.domain.months import get_month_end, list_months
from ajour.domain.payroll.gaps import (
    DataGap,
    GapKind,
    MissingDataError,
    find_income_gaps,
    get_monthly_salary,
    is_salary_missing,
    require_complete_data,
)
from ajour.domain.payroll.history import MONTHLY_PAYMENT_TYPES, EmployeeHistory, Entry
from ajour.domain.payroll.income_tax import withhold_tax
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.pay_days import get_usual_pay_day
from ajour.domain.payroll.rounding import round_to_kopeck
from ajour.domain.payroll.stored_entries import replace_stored_entry
from ajour.domain.production_calendar import is_working_day, list_days

LAST_ADVANCE_DAY = 15


def prorate_salary(monthly_salary_kopecks: int, worked_time: int, standard_time: int) -> int:
    return round_to_kopeck(Fraction(monthly_salary_kopecks * worked_time, standard_time))


def count_working_days(month: date) -> int:
    return sum(map(is_working_day, list_days(month, get_month_end(month))))


def calculate_monthly_payment(
    history: EmployeeHistory, month: date, payment_type: PaymentType, *, paid_on: date | None, today: date
) -> Entry | None:
    """Return the advance or the salary of `month`, or None if no day of its period was worked."""
    stored_entry = history.find_entry(month, payment_type)
    is_month_closed = payment_type is PaymentType.ADVANCE and history.find_entry(month, PaymentType.SALARY)
    if stored_entry and (is_month_closed or stored_entry.is_final(today)):
        return stored_entry
    if not stored_entry and _count_paid_days(history, month, payment_type) == 0:
        return None
    if is_month_closed:
        raise ConflictError("advance_after_salary", f"month={month} already has a salary entry")
    entry = _build_entry(history, month, payment_type, paid_on or (stored_entry.paid_on if stored_entry else None))
    earlier_months = list_months(date(entry.income_date.year, 1, 1), month)
    require_complete_data(find_income_gaps(history, earlier_months, today))
    return replace_stored_entry(history, stored_entry, entry)


def calculate_missing_entries(history: EmployeeHistory, months: Iterable[date]) -> list[Entry]:
    """Return the advances and salaries that `months` lack, from the current salary and on the usual pay days."""
    entries = []
    for month in sorted({month for month in months if is_salary_missing(history, month)}):
        for payment_type in MONTHLY_PAYMENT_TYPES:
            if not history.find_entry(month, payment_type) and _count_paid_days(history, month, payment_type) > 0:
                entries.append(withhold_tax(history, _build_entry(history, month, payment_type, paid_on=None)))
                history = history.add_entry(entries[-1])
    return entries


def _count_paid_days(history: EmployeeHistory, month: date, payment_type: PaymentType) -> int:
    is_advance = payment_type is PaymentType.ADVANCE
    return history.count_worked_days(month, month.replace(day=LAST_ADVANCE_DAY) if is_advance else get_month_end(month))


def _build_entry(history: EmployeeHistory, month: date, payment_type: PaymentType, paid_on: date | None) -> Entry:
    if not history.is_tax_resident:
        raise MissingDataError([DataGap(GapKind.NON_RESIDENT)])
    monthly_salary_kopecks = get_monthly_salary(history)
    paid_day_count = _count_paid_days(history, month, payment_type)
    gross_kopecks = prorate_salary(monthly_salary_kopecks, paid_day_count, count_working_days(month))
    if payment_type is PaymentType.SALARY:
        gross_kopecks -= sum(advance.gross_kopecks for advance in history.list_entries(month, PaymentType.ADVANCE))
    if gross_kopecks < 0:
        raise MissingDataError([DataGap(GapKind.ADVANCE_OVERPAID, (month,))])
    return Entry(
        accrual_month=month,
        payment_type=payment_type,
        # Labour Code, article 140: everything owed is paid on the day of dismissal.
        paid_on=paid_on or min(get_usual_pay_day(month, payment_type), history.dismissal_date or date.max),
        gross_kopecks=gross_kopecks,
        monthly_salary_kopecks=monthly_salary_kopecks,
        paid_day_count=paid_day_count,
    )
