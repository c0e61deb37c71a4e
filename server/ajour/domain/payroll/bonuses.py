"""The bonuses that count in average earnings (government decree 540 of 24.04.2025, paragraph 15)."""

from datetime import date
from fractions import Fraction

from ajour.domain.payroll.documents import CountedBonus
from ajour.domain.payroll.history import EmployeeHistory, Entry
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.rounding import round_to_kopeck
from ajour.domain.periods import get_period_end, get_period_start, is_year_period
from ajour.domain.production_calendar import is_working_day, list_days


def list_counted_bonuses(
    history: EmployeeHistory, base_start: date, base_end: date, *, vacation_year: int
) -> list[CountedBonus]:
    """List the bonuses for the base period from `base_start` through `base_end`, which may start before hiring."""
    entries = [entry for entry in history.entries if _is_counted(entry, base_start, base_end, vacation_year)]
    entries.sort(key=lambda entry: (entry.accrual_month, entry.paid_on))
    return [_build_counted_bonus(history, entry, base_start, base_end) for entry in entries]


def _is_counted(entry: Entry, base_start: date, base_end: date, vacation_year: int) -> bool:
    """An annual bonus counts only for the year before `vacation_year`, whatever its accrual month."""
    if entry.payment_type is not PaymentType.BONUS:
        return False
    if entry.bonus_period and is_year_period(entry.bonus_period):
        return int(entry.bonus_period) == vacation_year - 1
    return base_start <= entry.accrual_month <= base_end


def _build_counted_bonus(history: EmployeeHistory, entry: Entry, base_start: date, base_end: date) -> CountedBonus:
    """Prorate `entry` by working days, unless it was accrued for the time worked within the base period."""
    period = entry.bonus_period or f"{entry.accrual_month:%Y-%m}"
    start_date, end_date = max(get_period_start(period), history.hire_date), get_period_end(period)
    day_counts: tuple[int, int] | None = None
    counted_kopecks = entry.gross_kopecks
    if not (entry.is_for_time_worked and base_start <= start_date and end_date <= base_end):
        worked_day_count = history.count_worked_days(base_start, base_end)
        working_day_count = sum(map(is_working_day, list_days(base_start, base_end)))
        day_counts = (worked_day_count, working_day_count)
        counted_kopecks = round_to_kopeck(entry.gross_kopecks * Fraction(worked_day_count, working_day_count))
    return CountedBonus(
        start_date=start_date,
        end_date=end_date,
        gross_kopecks=entry.gross_kopecks,
        proration_day_counts=day_counts,
        counted_kopecks=counted_kopecks,
    )
