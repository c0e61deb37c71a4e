"""Drafts of the income certificate and of the payroll statement. Neither is produced from incomplete data."""

from collections.abc import Mapping, Sequence
from datetime import date
from functools import partial
from uuid import UUID

from ajour.core.bot.draft import JobDraft, build_amounts, describe_employee, describe_gaps
from ajour.db.employees import Employee
from ajour.domain.errors import ConflictError, InvalidInputError
from ajour.domain.payroll.certificate import calculate_rate_blocks, validate_certificate_year
from ajour.domain.payroll.documents import IncomeCertificate, PayrollStatement, Payslip
from ajour.domain.payroll.gaps import MissingDataError
from ajour.domain.payroll.history import EmployeeHistory
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.salary import count_working_days
from ajour.domain.payroll.statement import build_payslip, calculate_payments, validate_pay_day
from ajour.schemas.payroll.bot_jobs import PaymentsParams
from ajour.schemas.payroll.previews import BotJobPreview, PayrollGap, StatementLine


def draft_certificate(employee: Employee, history: EmployeeHistory, year: int, today: date) -> JobDraft:
    validate_certificate_year(employee.hire_date, year, today)
    try:
        blocks = calculate_rate_blocks(history, year, today)
    except MissingDataError as error:
        return JobDraft(BotJobPreview(gaps=describe_gaps(employee, error.gaps)))
    amounts = build_amounts(
        sum(income.amount_kopecks for block in blocks for income in block.incomes),
        sum(block.withheld_tax_kopecks for block in blocks),
    )
    build_document = partial(IncomeCertificate, employee=describe_employee(employee), year=year, rate_blocks=blocks)
    return JobDraft(BotJobPreview(amounts=amounts), build_document)


def draft_statement(
    employees: Sequence[Employee], histories: Mapping[UUID, EmployeeHistory], params: PaymentsParams, today: date
) -> JobDraft:
    month, payment_type = params.period, params.payment_type
    if params.paid_on:
        validate_pay_day(month, payment_type, params.paid_on)
    gaps: list[PayrollGap] = []
    entries_by_employee_id, payslips, lines = {}, [], []
    for employee in employees:
        history = histories[employee.id]
        try:
            entries = calculate_payments(history, month, payment_type, paid_on=params.paid_on, today=today)
        except MissingDataError as error:
            gaps += describe_gaps(employee, error.gaps)
            continue
        except ConflictError as error:
            raise ConflictError(error.code, error.message, {"employeeName": employee.full_name}) from None
        entries_by_employee_id[employee.id] = entries
        for entry in entries:
            payslips.append(build_payslip(describe_employee(employee), history, entry))
            is_recorded = any(stored.id == entry.id and stored.is_final(today) for stored in history.entries)
            lines.append(build_line(employee, payslips[-1], is_recorded=is_recorded))
    if gaps:
        return JobDraft(BotJobPreview(gaps=gaps))
    if not lines:
        code = "no_vacations_to_pay" if payment_type is PaymentType.VACATION_PAY else "no_days_to_pay"
        raise InvalidInputError(code, f"no employee has payment_type={payment_type} due for month={month}")

    amounts = build_amounts(sum(line.gross_kopecks for line in lines), sum(line.tax_kopecks for line in lines))
    preview = BotJobPreview(amounts=amounts, pay_by=min(line.paid_on for line in lines), lines=lines)
    build_document = partial(
        PayrollStatement,
        payment_type=payment_type,
        accrual_month=month,
        payslips=tuple(payslips),
        month_working_day_count=count_working_days(month),
    )
    return JobDraft(preview, build_document, entries_by_employee_id)


def build_line(employee: Employee, payslip: Payslip, *, is_recorded: bool) -> StatementLine:
    return StatementLine(
        **dict(build_amounts(payslip.gross_kopecks, payslip.tax_kopecks)),
        employee_id=employee.id,
        employee_name=employee.full_name,
        paid_on=payslip.paid_on,
        paid_day_count=payslip.paid_day_count,
        is_recorded=is_recorded,
    )
