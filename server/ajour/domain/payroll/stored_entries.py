"""Matches a new entry with the stored entry of the same payment, so that nothing is paid twice."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta

from ajour.domain.errors import InvalidInputError
from ajour.domain.months import get_month
from ajour.domain.payroll.history import (
    ABSENCE_PAYMENT_TYPES,
    MONTHLY_PAYMENT_TYPES,
    AbsencePeriod,
    EmployeeHistory,
    Entry,
)
from ajour.domain.payroll.income_tax import withhold_tax
from ajour.domain.payroll.kinds import EntrySource, PaymentType
from ajour.domain.payroll.yearly_figures import get_tax_rules
from ajour.domain.periods import get_period_end, get_period_start

MAX_VACATION_PAY_LEAD_TIME = timedelta(days=14)


def build_payment_key(entry: Entry) -> tuple[object, ...]:
    """Build the value that two entries share if they describe the same payment."""
    paid_on = None if entry.payment_type in MONTHLY_PAYMENT_TYPES else entry.paid_on
    return entry.accrual_month, entry.payment_type, paid_on


def find_replaced_entry(history: EmployeeHistory, entry: Entry) -> Entry | None:
    """Find what the entered `entry` replaces: the same payment, or else a calculated one of its month and type."""
    candidates = history.list_entries(entry.accrual_month, entry.payment_type)
    same_payments = [other for other in candidates if build_payment_key(other) == build_payment_key(entry)]
    calculated_entries = [other for other in candidates if other.source is EntrySource.CALCULATED]
    return min(same_payments or calculated_entries, key=lambda other: abs(other.paid_on - entry.paid_on), default=None)


def find_absence_entry(history: EmployeeHistory, absence: AbsencePeriod) -> Entry | None:
    """Find the payment for `absence`: its own entry, or else one that was entered for its dates without an absence."""
    own_entries = [entry for entry in history.entries if entry.absence_id == absence.id]
    unlinked_entries = [entry for entry in history.entries if not entry.absence_id and _is_dated_for(entry, absence)]
    return min(own_entries or unlinked_entries, key=lambda entry: abs(entry.paid_on - absence.start_date), default=None)


def _is_dated_for(entry: Entry, absence: AbsencePeriod) -> bool:
    if entry.payment_type is not ABSENCE_PAYMENT_TYPES[absence.kind]:
        return False
    is_paid_ahead = absence.start_date - MAX_VACATION_PAY_LEAD_TIME <= entry.paid_on <= absence.start_date
    is_vacation_prepayment = entry.payment_type is PaymentType.VACATION_PAY and is_paid_ahead
    return is_vacation_prepayment or entry.accrual_month == get_month(absence.start_date)


def replace_stored_entry(history: EmployeeHistory, stored_entry: Entry | None, entry: Entry) -> Entry:
    """Return `entry` with its tax, and with the identity of `stored_entry` if there is one."""
    if stored_entry:
        absence_id = stored_entry.absence_id if stored_entry.payment_type is entry.payment_type else None
        entry = replace(entry, id=stored_entry.id, absence_id=entry.absence_id or absence_id)
    return withhold_tax(history.remove_entry(stored_entry), entry)


def validate_entered_entry(history: EmployeeHistory, entry: Entry) -> None:
    if entry.accrual_month < get_month(history.hire_date) or entry.paid_on < history.hire_date:
        message = f"accrual_month={entry.accrual_month} or paid_on={entry.paid_on} precedes the hire date"
        raise InvalidInputError("date_before_hire", message, {"hireDate": history.hire_date.isoformat()})
    if entry.tax_kopecks > entry.gross_kopecks:
        raise InvalidInputError("tax_exceeds_gross", "tax_kopecks exceeds gross_kopecks")
    if not history.is_tax_resident and not entry.is_tax_entered:
        raise InvalidInputError("tax_required", "tax_kopecks is required for a non-resident")
    _validate_bonus_fields(history, entry)
    get_tax_rules(entry.income_date.year)


def _validate_bonus_fields(history: EmployeeHistory, entry: Entry) -> None:
    period = entry.bonus_period
    if entry.payment_type is not PaymentType.BONUS and (period or not entry.is_for_time_worked):
        message = f"bonus_period and is_for_time_worked do not apply to payment_type={entry.payment_type}"
        raise InvalidInputError("invalid_input", message)
    if period and (get_period_end(period) < history.hire_date or get_period_start(period) > entry.accrual_month):
        message = f"bonus_period={period} ends before the hire date or starts after accrual_month={entry.accrual_month}"
        raise InvalidInputError("bonus_period_invalid", message)


def _copy_bonus_fields(stored_entry: Entry | None, entry: Entry) -> Entry:
    if stored_entry is None:
        return entry
    return replace(entry, bonus_period=stored_entry.bonus_period, is_for_time_worked=stored_entry.is_for_time_worked)


def merge_entered_entries(history: EmployeeHistory, entries: Sequence[Entry]) -> list[Entry]:
    """Complete imported `entries` in their order. One that replaces a stored entry takes its id and bonus fields."""
    stored_entries = []
    for entry in entries:
        stored_entries.append(find_replaced_entry(history, entry))
        history = history.remove_entry(stored_entries[-1])
    merged_entries = []
    for stored_entry, entry in zip(stored_entries, entries, strict=True):
        merged_entries.append(replace_stored_entry(history, stored_entry, _copy_bonus_fields(stored_entry, entry)))
        history = history.add_entry(merged_entries[-1])
    return merged_entries
