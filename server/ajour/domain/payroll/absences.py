"""The rules for the dates of an absence, and the entry that pays for one."""

from dataclasses import replace
from datetime import date

from ajour.domain.errors import ConflictError, ErrorValues, InvalidInputError
from ajour.domain.months import get_month
from ajour.domain.payroll.history import ABSENCE_PAYMENT_TYPES, AbsencePeriod, EmployeeHistory, Entry
from ajour.domain.payroll.kinds import AbsenceKind
from ajour.domain.payroll.stored_entries import find_absence_entry, replace_stored_entry

MAX_VACATION_REQUEST_DAYS = 28
MAX_SICK_LEAVE_DAYS = 366
# Covers maternity leave followed by parental leave.
MAX_ABSENCE_DAYS = 4 * 366


def validate_absence(history: EmployeeHistory, absence: AbsencePeriod, max_day_count: int) -> None:
    if absence.end_date < absence.start_date:
        raise InvalidInputError("absence_dates_reversed", f"end_date={absence.end_date} precedes start_date")
    if absence.calendar_day_count > max_day_count:
        values: ErrorValues = {"count": absence.calendar_day_count, "maxDayCount": max_day_count}
        message = f"the absence has {absence.calendar_day_count} days, expected at most {max_day_count}"
        raise InvalidInputError("absence_too_long", message, values)
    if absence.count_days() == 0:
        raise InvalidInputError("vacation_only_holidays", "every day of the vacation is a statutory holiday")
    if absence.start_date < history.hire_date:
        values = {"hireDate": history.hire_date.isoformat()}
        raise InvalidInputError("date_before_hire", f"start_date={absence.start_date} precedes the hire date", values)
    # An illness that began during the employment is paid to its end.
    last_employed_date = absence.start_date if absence.kind is AbsenceKind.SICK else absence.end_date
    if history.dismissal_date and last_employed_date > history.dismissal_date:
        values = {"dismissalDate": history.dismissal_date.isoformat()}
        raise InvalidInputError("date_after_dismissal", f"date={last_employed_date} follows the dismissal", values)
    for other in history.absences:
        is_illness_on_vacation = absence.kind is AbsenceKind.SICK and other.kind is not AbsenceKind.SICK
        if other.overlaps_range(absence.start_date, absence.end_date) and not is_illness_on_vacation:
            values = {"startDate": other.start_date.isoformat(), "endDate": other.end_date.isoformat()}
            raise ConflictError("absence_overlaps", f"the dates overlap absence_id={other.id}", values)


def find_final_entry(history: EmployeeHistory, absence: AbsencePeriod, today: date) -> Entry | None:
    entry = find_absence_entry(history, absence)
    return replace(entry, absence_id=absence.id) if entry and entry.is_final(today) else None


def build_absence_entry(
    history: EmployeeHistory, absence: AbsencePeriod, *, gross_kopecks: int, paid_day_count: int, paid_on: date
) -> Entry:
    entry = Entry(
        absence_id=absence.id,
        accrual_month=get_month(absence.start_date),
        payment_type=ABSENCE_PAYMENT_TYPES[absence.kind],
        paid_on=paid_on,
        gross_kopecks=gross_kopecks,
        paid_day_count=paid_day_count,
    )
    return replace_stored_entry(history, find_absence_entry(history, absence), entry)
