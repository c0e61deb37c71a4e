"""Applies the calendar's rules and the production calendar to one company."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cache

from ajour.domain.months import add_months
from ajour.domain.periods import get_period_end, get_period_start
from ajour.domain.production_calendar import UnknownYearError, move_back_to_working_day, move_forward_to_working_day
from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.rules import RULES, Obligation, Rule, TaxPayment, TaxStatus, is_conditional

EARLY_DECEMBER_PAYMENT_YEAR = 2027


@dataclass(frozen=True)
class StatusInterval:
    """The days on which a company has a status. The team is responsible for its deadlines from `first_due_date`."""

    first_due_date: date = date.min
    first_day: date = date.min
    last_day: date = date.max


TaxProfile = Mapping[TaxStatus, Sequence[StatusInterval]]


class DeadlineState(StrEnum):
    PLANNED = "planned"
    FILED = "filed"
    OVERDUE = "overdue"


@dataclass(frozen=True)
class Deadline:
    obligation: Obligation
    statuses: set[TaxStatus]
    period: str
    first_covered_day: date
    last_covered_day: date
    due_date: date
    is_conditional: bool
    # The year has no production calendar, so `due_date` is the nominal date and may move.
    is_provisional: bool

    def applies_to(self, profile: TaxProfile) -> bool:
        return all(any(map(self.applies_during, profile.get(status, []))) for status in self.statuses)

    def applies_during(self, interval: StatusInterval) -> bool:
        is_overlapping = interval.first_day <= self.last_covered_day and self.first_covered_day <= interval.last_day
        return is_overlapping and interval.first_due_date <= self.due_date

    def get_state(self, today: date, *, is_filed: bool) -> DeadlineState | None:
        """Return None for a past deadline that needs no attention."""
        if self.due_date >= today:
            return DeadlineState.FILED if is_filed else DeadlineState.PLANNED
        is_report_owed = isinstance(self.obligation, ReportForm) and not self.is_conditional
        return DeadlineState.OVERDUE if is_report_owed and not is_filed else None


def build_permanent_profile(statuses: Iterable[TaxStatus]) -> TaxProfile:
    return {status: [StatusInterval()] for status in statuses}


def list_deadlines(profile: TaxProfile, first_day: date, last_day: date) -> list[Deadline]:
    """List the deadlines of `profile` from `first_day` through `last_day`, the earliest first."""
    return [
        deadline
        for year in range(first_day.year, last_day.year + 1)
        for deadline in list_year_deadlines(frozenset(profile), year)
        if first_day <= deadline.due_date <= last_day and deadline.applies_to(profile)
    ]


@cache
def list_year_deadlines(statuses: frozenset[TaxStatus], year: int) -> tuple[Deadline, ...]:
    """List the deadlines that fall in `year` for a company with `statuses`."""
    deadlines = (
        build_deadline(rule, f"{period_year}{suffix}")
        for rule in RULES
        if rule.statuses <= statuses
        for period_year in (year - 1, year)
        for suffix in rule.period_suffixes
    )
    return tuple(sorted((item for item in deadlines if item.due_date.year == year), key=lambda item: item.due_date))


def build_deadline(rule: Rule, period: str) -> Deadline:
    period_end = get_period_end(period)
    nominal_date = add_months(period_end, rule.month_offset).replace(day=rule.day)
    try:
        due_date = shift_due_date(nominal_date, is_payment=isinstance(rule.obligation, TaxPayment))
    except UnknownYearError:
        due_date = None
    return Deadline(
        obligation=rule.obligation,
        statuses=rule.statuses,
        period=period,
        first_covered_day=get_first_covered_day(rule, period),
        last_covered_day=period_end,
        due_date=due_date or nominal_date,
        is_conditional=is_conditional(rule.obligation, period_end.year),
        is_provisional=due_date is None,
    )


def get_first_covered_day(rule: Rule, period: str) -> date:
    """A quarterly payroll report is cumulative from 1 January. A notice of contributions states the previous month."""
    if rule.obligation is ReportForm.PAYROLL_TAX_NOTICE and TaxStatus.CONTRIBUTOR in rule.statuses:
        return add_months(get_period_start(period), -1)
    return get_period_start(period.partition("-Q")[0])


def shift_due_date(nominal_date: date, *, is_payment: bool) -> date:
    """Move `nominal_date` to the next working day (Tax Code, article 6.1), or back at the end of a year.

    31 December stands for the last working day of the year. From 2027 a payment due on 28-31 December moves back too.
    """
    year = nominal_date.year
    first_backward_day = 28 if is_payment and year >= EARLY_DECEMBER_PAYMENT_YEAR else 31
    if nominal_date >= date(year, 12, first_backward_day):
        return move_back_to_working_day(nominal_date)
    return move_forward_to_working_day(nominal_date)
