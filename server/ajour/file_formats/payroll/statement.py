"""The payroll statement and the payslips that follow it."""

from collections.abc import Sequence

from reportlab.lib import colors
from reportlab.platypus import Flowable, HRFlowable, KeepTogether, PageBreak, Spacer

from ajour.domain.dates import format_date
from ajour.domain.money import format_amount, format_amount_in_words
from ajour.domain.payroll.documents import Accrual, EarlierPayment, PayrollStatement, Payslip
from ajour.domain.payroll.kinds import PaymentType
from ajour.file_formats.payroll.labels import (
    NOT_APPLICABLE,
    PAYMENT_TYPE_LABELS,
    format_month,
    format_number_and_date,
)
from ajour.file_formats.payroll.sections import (
    build_accountant_signature,
    build_employer_lines,
    build_employer_signature,
)
from ajour.file_formats.pdf_layout import (
    HEADING_STYLE,
    NOTE_STYLE,
    SUBTITLE_STYLE,
    TITLE_STYLE,
    Column,
    Field,
    build_field_line,
    build_paragraph,
    build_table,
    render_pdf,
)

STATEMENT_COLUMNS = [
    Column("№", 10, "CENTER"),
    Column("Работник, должность", 50),
    Column("Оклад, руб.", 24, "RIGHT"),
    Column("Дней", 12, "CENTER"),
    Column("Начислено, руб.", 28, "RIGHT"),
    Column("Удержан НДФЛ, руб.", 28, "RIGHT"),
    Column("К выплате, руб.", 28, "RIGHT"),
]
PAYSLIP_COLUMNS = [
    Column("Вид начисления, удержания или выплаты", 96),
    Column("Начислено, руб.", 28, "RIGHT"),
    Column("Удержано, руб.", 28, "RIGHT"),
    Column("Выплачено, руб.", 28, "RIGHT"),
]


def render_payroll_statement(statement: PayrollStatement) -> bytes:
    title = f"Расчётная ведомость {format_number_and_date(statement)}"
    subtitle = f"{PAYMENT_TYPE_LABELS[statement.payment_type]} за {format_month(statement.accrual_month)} г."
    return render_pdf(
        title,
        [
            *build_employer_lines(statement.employer),
            build_paragraph(title, TITLE_STYLE),
            build_paragraph(subtitle, SUBTITLE_STYLE),
            _build_statement_table(statement.payslips),
            _build_statement_summary(statement),
            PageBreak(),
            *(_build_payslip(statement, payslip) for payslip in statement.payslips),
        ],
    )


def _build_statement_table(payslips: Sequence[Payslip]) -> Flowable:
    rows = [
        [
            str(row_number),
            _format_employee(payslip),
            _format_salary(payslip),
            _format_paid_days(payslip),
            *_format_totals([payslip]),
        ]
        for row_number, payslip in enumerate(payslips, start=1)
    ]
    return build_table(STATEMENT_COLUMNS, rows, total_row=["", "Итого", "", "", *_format_totals(payslips)])


def _build_statement_summary(statement: PayrollStatement) -> Flowable:
    net_kopecks = sum(payslip.net_kopecks for payslip in statement.payslips)
    pay_days = sorted({payslip.paid_on for payslip in statement.payslips})
    return KeepTogether(
        [
            build_paragraph(f"Итого к выплате: {format_amount(net_kopecks)} руб.", HEADING_STYLE),
            build_field_line(Field("Сумма прописью", format_amount_in_words(net_kopecks))),
            build_field_line(Field("Дата выплаты", ", ".join(map(format_date, pay_days)))),
            build_employer_signature(statement.employer),
            build_accountant_signature(),
        ]
    )


def _build_payslip(statement: PayrollStatement, payslip: Payslip) -> Flowable:
    employer = statement.employer
    reference = f"{employer.name}, ИНН {employer.inn}. Ведомость {format_number_and_date(statement)}"
    return KeepTogether(
        [
            build_paragraph(f"Расчётный листок за {format_month(statement.accrual_month)} г.", HEADING_STYLE),
            build_paragraph(reference, NOTE_STYLE),
            build_field_line(Field("Работник", _format_employee(payslip))),
            build_field_line(
                Field("Оклад, руб.", _format_salary(payslip), 52),
                _build_paid_days_field(statement, payslip),
                Field("Вычет по НДФЛ, руб.", format_amount(payslip.deduction_kopecks), 64),
            ),
            _build_payslip_table(payslip),
            Spacer(0, 8),
            build_field_line(
                Field(f"К выплате {format_date(payslip.paid_on)}", f"{format_amount(payslip.net_kopecks)} руб.", 70),
                Field("Листок получил(а): подпись, дата", None, 110),
            ),
            HRFlowable(width="100%", thickness=0.5, color=colors.grey, dash=(3, 3), spaceBefore=12, spaceAfter=6),
        ]
    )


def _build_paid_days_field(statement: PayrollStatement, payslip: Payslip) -> Field:
    paid_days = _format_paid_days(payslip)
    if statement.payment_type is PaymentType.VACATION_PAY:
        return Field("Календарных дней отпуска", paid_days, 64)
    if payslip.paid_day_count is not None and statement.month_working_day_count is not None:
        paid_days += f" из {statement.month_working_day_count}"
    return Field("Отработано дней", paid_days, 64)


def _build_payslip_table(payslip: Payslip) -> Flowable:
    """List the month's amounts so that accrued, less withheld, less already paid, equals `payslip.net_kopecks`."""
    earlier_gross_kopecks = sum(payment.gross_kopecks for payment in payslip.earlier_payments)
    earlier_tax_kopecks = sum(payment.tax_kopecks for payment in payslip.earlier_payments)
    tax_text = format_amount(earlier_tax_kopecks + payslip.tax_kopecks)
    accruals: list[EarlierPayment | Accrual] = [*payslip.earlier_payments, *payslip.accruals]
    rows = [
        [PAYMENT_TYPE_LABELS[accrual.payment_type], format_amount(accrual.gross_kopecks), "", ""]
        for accrual in accruals
    ]
    rows.append(["НДФЛ (ст. 226 НК РФ)", "", tax_text, ""])
    for payment in payslip.earlier_payments:
        label = f"Выплата {format_date(payment.paid_on)}: {PAYMENT_TYPE_LABELS[payment.payment_type].lower()}"
        rows.append([label, "", "", format_amount(payment.gross_kopecks - payment.tax_kopecks)])
    total_row = [
        "Итого",
        format_amount(earlier_gross_kopecks + payslip.gross_kopecks),
        tax_text,
        format_amount(earlier_gross_kopecks - earlier_tax_kopecks),
    ]
    return build_table(PAYSLIP_COLUMNS, rows, total_row=total_row)


def _format_totals(payslips: Sequence[Payslip]) -> list[str]:
    return [
        format_amount(sum(payslip.gross_kopecks for payslip in payslips)),
        format_amount(sum(payslip.tax_kopecks for payslip in payslips)),
        format_amount(sum(payslip.net_kopecks for payslip in payslips)),
    ]


def _format_employee(payslip: Payslip) -> str:
    return f"{payslip.employee.full_name}, {payslip.employee.position}"


def _format_salary(payslip: Payslip) -> str:
    return NOT_APPLICABLE if payslip.monthly_salary_kopecks is None else format_amount(payslip.monthly_salary_kopecks)


def _format_paid_days(payslip: Payslip) -> str:
    return NOT_APPLICABLE if payslip.paid_day_count is None else str(payslip.paid_day_count)
