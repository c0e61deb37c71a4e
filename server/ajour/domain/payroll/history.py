"""Everything that the calculations know about one employee."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import date
from typing import Self
from uuid import UUID

from ajour.domain.months import get_month_end
from ajour.domain.payroll.kinds import AbsenceKind, EntrySource, PaymentType
from ajour.domain.production_calendar import is_statutory_holiday, is_working_day, list_days

# An employee has at most one entry of each of these types a month.
MONTHLY_PAYMENT_TYPES = (PaymentType.ADVANCE, PaymentType.SALARY)
ABSENCE_PAYMENT_TYPES = {
    AbsenceKind.ANNUAL: PaymentType.VACATION_PAY,
    AbsenceKind.STUDY: PaymentType.VACATION_PAY,
    AbsenceKind.SICK: PaymentType.SICK_PAY,
}
FIRST_CASH_BASIS_YEAR = 2023


@dataclass(frozen=True)
class Child:
    birth_date: date
    is_student: bool = False
    is_disabled: bool = False


@dataclass(frozen=True)
class AbsencePeriod:
    id: UUID
    kind: AbsenceKind
    start_date: date
    end_date: date

    @property
    def calendar_day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def overlaps_range(self, start_date: date, end_date: date) -> bool:
        return self.start_date <= end_date and start_date <= self.end_date

    def includes_day(self, day: date) -> bool:
        """A statutory holiday is not a day of annual leave (Labour Code, article 120)."""
        return self.overlaps_range(day, day) and not (self.kind is AbsenceKind.ANNUAL and is_statutory_holiday(day))

    def list_excluded_holidays(self) -> list[date]:
        return [day for day in list_days(self.start_date, self.end_date) if not self.includes_day(day)]

    def count_days(self) -> int:
        return self.calendar_day_count - len(self.list_excluded_holidays())


@dataclass(frozen=True, kw_only=True)
class Entry:
    """One payment. `id` is None until it is stored. A negative deduction reverses one that was granted earlier."""

    id: UUID | None = None
    absence_id: UUID | None = None
    accrual_month: date
    payment_type: PaymentType
    paid_on: date
    gross_kopecks: int
    deduction_kopecks: int = 0
    tax_kopecks: int = 0
    source: EntrySource = EntrySource.CALCULATED
    is_deduction_entered: bool = False
    is_tax_entered: bool = False
    monthly_salary_kopecks: int | None = None
    paid_day_count: int | None = None
    # The year, quarter or month that a bonus rewards, in the format of `ajour.domain.periods`. None: `accrual_month`.
    bonus_period: str | None = None
    # False for a bonus whose amount ignores the time worked.
    is_for_time_worked: bool = True

    @property
    def income_date(self) -> date:
        """The date that counts for tax. Before 2023, salary counted on the last day of the month that earned it."""
        if self.paid_on.year < FIRST_CASH_BASIS_YEAR and self.payment_type in MONTHLY_PAYMENT_TYPES:
            return get_month_end(self.accrual_month)
        return self.paid_on

    def is_final(self, today: date) -> bool:
        """Whether a person entered the entry or its pay day has passed. The bot never changes a final entry."""
        return self.source is EntrySource.ENTERED or self.paid_on < today


@dataclass(frozen=True, kw_only=True)
class EmployeeHistory:
    hire_date: date
    dismissal_date: date | None = None
    monthly_salary_kopecks: int | None = None
    is_tax_resident: bool = True
    is_single_parent: bool = False
    children: tuple[Child, ...] = ()
    prior_service_months: int | None = None
    prior_earnings_by_year: Mapping[int, int] = field(default_factory=dict)
    absences: tuple[AbsencePeriod, ...] = ()
    entries: tuple[Entry, ...] = ()

    def is_present(self, day: date) -> bool:
        """Whether `day` is within the employment and outside every absence."""
        is_employed = self.hire_date <= day <= (self.dismissal_date or date.max)
        return is_employed and not any(absence.includes_day(day) for absence in self.absences)

    def count_worked_days(self, start_date: date, end_date: date) -> int:
        return sum(self.is_present(day) and is_working_day(day) for day in list_days(start_date, end_date))

    def has_worked_in(self, month: date) -> bool:
        return self.count_worked_days(month, get_month_end(month)) > 0

    def list_entries(self, month: date, *payment_types: PaymentType) -> list[Entry]:
        return [entry for entry in self.entries if entry.accrual_month == month and entry.payment_type in payment_types]

    def find_entry(self, month: date, payment_type: PaymentType) -> Entry | None:
        return next(iter(self.list_entries(month, payment_type)), None)

    def add_entry(self, entry: Entry) -> Self:
        return replace(self, entries=(*self.entries, entry))

    def remove_entry(self, entry: Entry | None) -> Self:
        return replace(self, entries=tuple(other for other in self.entries if other is not entry))
