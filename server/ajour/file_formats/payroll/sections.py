"""Sections that several payroll documents share."""

from datetime import date

from reportlab.platypus import Flowable

from ajour.domain.dates import format_date
from ajour.domain.money import format_amount, format_amount_in_words
from ajour.domain.payroll.documents import EmployeeDetails, Employer
from ajour.file_formats.pdf_layout import Field, build_field_line, build_signature_line, build_value_table


def build_employer_lines(employer: Employer) -> list[Flowable]:
    inn_field = Field("ИНН", employer.inn, 45)
    if employer.is_sole_proprietor:
        return [build_field_line(Field("Работодатель", employer.name)), build_field_line(inn_field)]
    return [
        build_field_line(Field("Организация", employer.name)),
        build_field_line(inn_field, Field("КПП", employer.kpp, 45)),
    ]


def build_employee_lines(employee: EmployeeDetails) -> list[Flowable]:
    return [
        build_field_line(Field("Работник", employee.full_name)),
        build_field_line(Field("Должность", employee.position)),
    ]


def build_employer_signature(employer: Employer) -> Flowable:
    signer_title = "Индивидуальный предприниматель" if employer.is_sole_proprietor else "Руководитель организации"
    return build_signature_line(signer_title, employer.signer_name)


def build_accountant_signature() -> Flowable:
    return build_signature_line("Бухгалтер")


def build_payable_section(gross_label: str, *, gross_kopecks: int, tax_kopecks: int, pay_by: date) -> list[Flowable]:
    net_kopecks = gross_kopecks - tax_kopecks
    return [
        build_value_table(
            [(gross_label, format_amount(gross_kopecks)), ("НДФЛ, руб.", format_amount(tax_kopecks))],
            total_row=("К выплате, руб.", format_amount(net_kopecks)),
        ),
        build_field_line(Field("Сумма прописью", format_amount_in_words(net_kopecks))),
        build_field_line(Field("Выплатить не позднее", format_date(pay_by), 70)),
    ]
