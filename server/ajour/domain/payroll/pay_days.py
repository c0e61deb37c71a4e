"""Pay days. One that falls on a day off moves back to a working day (Labour Code, article 136)."""

from datetime import date, timedelta

from ajour.domain.months import add_months, get_month, list_year_months
from ajour.domain.payroll.history import MONTHLY_PAYMENT_TYPES
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.production_calendar import move_back_to_working_day

ADVANCE_DAY = 25
SALARY_DAY = 10  # Of the next month.
LATEST_SALARY_DAY = 15
# Three whole days lie between the payment and the vacation.
VACATION_PAY_LEAD_TIME = timedelta(days=4)


def get_usual_pay_day(month: date, payment_type: PaymentType) -> date:
    if payment_type is PaymentType.ADVANCE:
        return move_back_to_working_day(month.replace(day=ADVANCE_DAY))
    return move_back_to_working_day(add_months(month, 1).replace(day=SALARY_DAY))


def get_next_pay_day(earliest_date: date) -> date:
    months = (add_months(get_month(earliest_date), offset) for offset in (-1, 0, 1))
    pay_days = (get_usual_pay_day(month, payment_type) for month in months for payment_type in MONTHLY_PAYMENT_TYPES)
    return next(pay_day for pay_day in pay_days if pay_day >= earliest_date)


def get_vacation_pay_deadline(start_date: date) -> date:
    return move_back_to_working_day(start_date - VACATION_PAY_LEAD_TIME)


def list_due_months(year: int, today: date) -> list[date]:
    """List the months of `year` whose salary must have been paid before `today`."""
    return [month for month in list_year_months(year) if add_months(month, 1).replace(day=LATEST_SALARY_DAY) < today]
