"""What a calculation lacks. A worked month without a salary entry is missing data, never zero."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from ajour.domain.errors import ConflictError, ErrorValues
from ajour.domain.payroll.history import EmployeeHistory
from ajour.domain.payroll.payment_type import PaymentType


class GapKind(StrEnum):
    SALARY = "salary"
    INCOME = "income"
    FUTURE_INCOME = "future_income"  # Months that have not begun.
    ABSENCE_DATES = "absence_dates"  # Vacation or sick pay is recorded, and its absence is not.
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
    missing_months = sorted({month for month in months if is_salary_missing(history, month)})
    gaps = [
        DataGap(GapKind.INCOME, tuple(month for month in missing_months if month <= today)),
        DataGap(GapKind.FUTURE_INCOME, tuple(month for month in missing_months if month > today)),
    ]
    return [gap for gap in gaps if gap.months]
