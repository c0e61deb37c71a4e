from datetime import date
from uuid import uuid4

from ajour.domain.months import list_year_months
from ajour.domain.payroll.history import AbsencePeriod, EmployeeHistory, Entry
from ajour.domain.payroll.income_tax import withhold_tax
from ajour.domain.payroll.kinds import AbsenceKind, PaymentType

TODAY = date(2027, 1, 11)


def build_history(hire_date="2026-01-01", **values):
    return EmployeeHistory(hire_date=date.fromisoformat(hire_date), **values)


def build_absence(kind, start_date, end_date):
    return AbsencePeriod(uuid4(), AbsenceKind(kind), date.fromisoformat(start_date), date.fromisoformat(end_date))


def add_payment(history, month, gross_kopecks, payment_type=PaymentType.SALARY, **values):
    """Add an entry with its calculated tax. By default it is paid on the 28th of `month`."""
    defaults = {"accrual_month": month, "payment_type": payment_type, "paid_on": month.replace(day=28)}
    return history.add_entry(withhold_tax(history, Entry(**defaults | values, gross_kopecks=gross_kopecks)))


def add_monthly_income(history, year, amounts_kopecks):
    for month, gross_kopecks in zip(list_year_months(year), amounts_kopecks, strict=False):
        history = add_payment(history, month, gross_kopecks)
    return history


def sum_tax(history):
    return sum(entry.tax_kopecks for entry in history.entries)
