"""One employee's payments in a payroll statement, and their payslips."""

from datetime import date

from ajour.domain.errors import InvalidInputError
from ajour.domain.months import add_months, get_month
from ajour.domain.payroll.absences import find_final_entry
from ajour.domain.payroll.documents import Accrual, EarlierPayment, EmployeeDetails, Payslip
from ajour.domain.payroll.history import ABSENCE_PAYMENT_TYPES, EmployeeHistory, Entry
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.salary import calculate_monthly_payment
from ajour.domain.payroll.stored_entries import find_absence_entry
from ajour.domain.payroll.vacation_pay import calculate_vacation_pay


def get_history_start(month: date, payment_type: PaymentType) -> date:
    """Return the earliest date of an entry that can affect the statement of `month`."""
    # After a long absence, average earnings come from the months before it.
    return date.min if payment_type is PaymentType.VACATION_PAY else date(month.year, 1, 1)


def validate_pay_day(month: date, payment_type: PaymentType, paid_on: date) -> None:
    earliest_date = add_months(month, -1) if payment_type is PaymentType.VACATION_PAY else month
    if paid_on < earliest_date:
        message = f"paid_on={paid_on} precedes {earliest_date}"
        raise InvalidInputError("pay_day_too_early", message, {"earliestDate": earliest_date.isoformat()})


def calculate_payments(
    history: EmployeeHistory, month: date, payment_type: PaymentType, *, paid_on: date | None, today: date
) -> list[Entry]:
    """Return the advance, the salary, or the pay of each vacation that starts in `month`."""
    if payment_type is not PaymentType.VACATION_PAY:
        entry = calculate_monthly_payment(history, month, payment_type, paid_on=paid_on, today=today)
        return [entry] if entry else []
    entries = []
    for vacation in sorted(history.absences, key=lambda absence: absence.start_date):
        if ABSENCE_PAYMENT_TYPES.get(vacation.kind) is payment_type and get_month(vacation.start_date) == month:
            entry = find_final_entry(history, vacation, today)
            if entry is None:
                entry, _ = calculate_vacation_pay(history, vacation, paid_on=paid_on, today=today)
            entries.append(entry)
            history = history.remove_entry(find_absence_entry(history, vacation)).add_entry(entry)
    return entries


def build_payslip(employee: EmployeeDetails, history: EmployeeHistory, entry: Entry) -> Payslip:
    """A salary payslip also pays the month's bonus of the same day, and shows the month's earlier payments."""
    other_types = [payment_type for payment_type in PaymentType if payment_type is not PaymentType.SALARY]
    is_salary = entry.payment_type is PaymentType.SALARY
    month_entries = history.list_entries(entry.accrual_month, *other_types) if is_salary else []
    paid_entries, earlier_entries = [entry], []
    for other in sorted(month_entries, key=lambda other: other.paid_on):
        if other.payment_type is PaymentType.BONUS and other.paid_on == entry.paid_on:
            paid_entries.append(other)
        elif other.payment_type is PaymentType.ADVANCE or other.paid_on <= entry.paid_on:
            earlier_entries.append(other)
    return Payslip(
        employee=employee,
        paid_on=entry.paid_on,
        accruals=tuple(
            Accrual(payment_type=paid.payment_type, gross_kopecks=paid.gross_kopecks) for paid in paid_entries
        ),
        tax_kopecks=sum(paid.tax_kopecks for paid in paid_entries),
        deduction_kopecks=sum(paid.deduction_kopecks for paid in paid_entries + earlier_entries),
        monthly_salary_kopecks=entry.monthly_salary_kopecks,
        paid_day_count=entry.paid_day_count,
        earlier_payments=tuple(map(_build_earlier_payment, earlier_entries)),
    )


def _build_earlier_payment(entry: Entry) -> EarlierPayment:
    return EarlierPayment(
        payment_type=entry.payment_type,
        paid_on=entry.paid_on,
        gross_kopecks=entry.gross_kopecks,
        tax_kopecks=entry.tax_kopecks,
    )
