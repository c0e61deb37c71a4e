"""What a calculation lacks. A worked month without a salary entry is missing data, never zero."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from ajour.domain.errors import ConflictError, ErrorValues
from ajour.domain.months import add_months, get_month, get_month_end
from ajour.domain.payroll.history import ABSENCE_PAYMENT_TYPES, AbsencePeriod, EmployeeHistory, Entry
from ajour.domain.payroll.kinds import PaymentType


class GapKind(StrEnum):
    SALARY = "salary"
    INCOME = "income"
    FUTURE_INCOME = "future_income"  # Months that have not begun.
    ABSENCE_DATES = "absence_dates"  # Vacation or sick pay is recorded, and its absence is not.
    VACATION_PAY = "vacation_pay"  # The reverse: the absence is recorded, and its pay is not.
    SICK_PAY = "sick_pay"
    INSURED_SERVICE = "insured_service"
    PRIOR_EARNINGS = "prior_earnings"
    YEARLY_FIGURES = "yearly_figures"
    NON_RESIDENT = "non_resident"
    ADVANCE_OVERPAID = "advance_overpaid"


@dataclass(frozen=True)
class DataGap:
    kind: GapKind
    months: tuple[date, ...] = ()
    years: tuple[int, ...] = ()

    def build_error(self, employee_name: str) -> ConflictError:
        values: ErrorValues = {"employeeName": employee_name, "count": len(self.months)}
        return ConflictError(f"payroll_gap_{self.kind}", f"the calculation has a gap of kind={self.kind}", values)


class MissingDataError(Exception):
    def __init__(self, gaps: Sequence[DataGap]) -> None:
        super().__init__(gaps)
        self.gaps = gaps


def require_complete_data(gaps: Sequence[DataGap]) -> None:
    if gaps:
        raise MissingDataError(gaps)


def get_monthly_salary(history: EmployeeHistory) -> int:
    if history.monthly_salary_kopecks is None:
        raise MissingDataError([DataGap(GapKind.SALARY)])
    return history.monthly_salary_kopecks


def is_salary_missing(history: EmployeeHistory, month: date) -> bool:
    return history.find_entry(month, PaymentType.SALARY) is None and history.has_worked_in(month)


def find_income_gaps(history: EmployeeHistory, months: Iterable[date], today: date) -> list[DataGap]:
    """Return what keeps the income of `months` from being a complete base for a resident's tax or average."""
    if not history.is_tax_resident:
        return [DataGap(GapKind.NON_RESIDENT)]
    missing_months = {month for month in months if is_salary_missing(history, month)}
    future_months = {month for month in missing_months if month > today}
    return [
        *_build_gaps(GapKind.INCOME, missing_months - future_months),
        *_build_gaps(GapKind.FUTURE_INCOME, future_months),
    ]


def find_absence_date_gaps(history: EmployeeHistory, months: Iterable[date]) -> list[DataGap]:
    """Without the dates of a paid absence its days would count as worked, which lowers the average earnings."""
    gap_months = {
        month
        for month in months
        for entry in history.list_entries(month, PaymentType.VACATION_PAY, PaymentType.SICK_PAY)
        if not any(_may_pay_for(entry, absence) for absence in history.absences)
    }
    return _build_gaps(GapKind.ABSENCE_DATES, gap_months)


def find_absence_pay_gaps(
    history: EmployeeHistory, payment_type: PaymentType, start_date: date, end_date: date
) -> list[DataGap]:
    """Find the absences that began between the dates and lack their entry of `payment_type`."""
    gap_months = {
        get_month(absence.start_date)
        for absence in history.absences
        if ABSENCE_PAYMENT_TYPES.get(absence.kind) is payment_type
        and start_date <= absence.start_date <= end_date
        and not any(_may_pay_for(entry, absence) for entry in history.entries)
    }
    return _build_gaps(GapKind(payment_type), gap_months)


def _may_pay_for(entry: Entry, absence: AbsencePeriod) -> bool:
    if entry.absence_id or entry.payment_type is not ABSENCE_PAYMENT_TYPES.get(absence.kind):
        return entry.absence_id == absence.id
    # Accountants may accrue vacation pay in the month before the absence, and sick pay in the month after it.
    month = entry.accrual_month
    return absence.overlaps_range(add_months(month, -1), get_month_end(add_months(month, 1)))


def _build_gaps(kind: GapKind, months: set[date]) -> list[DataGap]:
    return [DataGap(kind, tuple(sorted(months)))] if months else []
