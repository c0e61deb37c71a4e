from collections.abc import Callable
from typing import Any

from ajour.domain.dates import format_date
from ajour.domain.payroll.documents import (
    IncomeCertificate,
    PayrollDocument,
    PayrollStatement,
    SickLeaveNotice,
    VacationOrder,
)
from ajour.file_formats.payroll.income_certificate import render_income_certificate
from ajour.file_formats.payroll.sick_leave import render_sick_leave_notice
from ajour.file_formats.payroll.statement import render_payroll_statement
from ajour.file_formats.payroll.vacation import render_vacation_order

# Document class: (title in the file name, renderer).
FORMATS: dict[type[PayrollDocument], tuple[str, Callable[[Any], bytes]]] = {
    IncomeCertificate: ("Справка о доходах", render_income_certificate),
    PayrollStatement: ("Расчётная ведомость", render_payroll_statement),
    VacationOrder: ("Приказ на отпуск", render_vacation_order),
    SickLeaveNotice: ("Уведомление о больничном", render_sick_leave_notice),
}


def render_document(document: PayrollDocument) -> tuple[str, bytes]:
    """Return the file name and the content of the PDF."""
    title, render_pdf = FORMATS[type(document)]
    return f"{title} № {document.number} от {format_date(document.issued_on)}.pdf", render_pdf(document)
