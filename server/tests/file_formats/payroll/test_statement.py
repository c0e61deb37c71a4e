from dataclasses import replace

from ajour.domain.money import MAX_AMOUNT_KOPECKS
from ajour.domain.payroll.documents import Accrual
from ajour.domain.payroll.kinds import PaymentType
from ajour.file_formats.payroll.statement import render_payroll_statement
from tests.file_formats.payroll.samples import PAYSLIP, SOLE_PROPRIETOR, STATEMENT
from tests.support.pdf_text import extract_page_texts


def render_pages(**changes):
    return extract_page_texts(render_payroll_statement(replace(STATEMENT, **changes)))


def test_statement_has_totals_in_digits_and_words():
    page = render_pages(payslips=(PAYSLIP, PAYSLIP))[0]
    assert "Итого 70 001,00 8 736,00 61 265,00" in page
    assert "Шестьдесят одна тысяча двести шестьдесят пять рублей 00 копеек" in page


def test_director_signs_for_llc():
    assert "Руководитель организации Орлов Пётр Ильич" in render_pages()[0]


def test_sole_proprietor_signs_in_person():
    page = render_pages(employer=SOLE_PROPRIETOR)[0]
    assert "Индивидуальный предприниматель" in page
    assert "Руководитель" not in page


def test_payslip_subtracts_advance_from_month_total():
    page = render_pages()[1]
    assert "Аванс 25 000,00 Заработная плата 30 000,00 Премия 5 000,50" in page
    assert "Итого 60 000,50 7 618,00 21 750,00 К выплате 05.04.2027 30 632,50" in page


def test_salary_payslip_counts_working_days():
    assert "Отработано дней 22 из 22" in render_pages()[1]


def test_vacation_payslip_counts_calendar_days():
    pages = render_pages(payment_type=PaymentType.VACATION_PAY, payslips=(replace(PAYSLIP, paid_day_count=14),))
    assert "Календарных дней отпуска 14" in pages[1]


def test_each_of_100_payslips_is_complete_on_one_page():
    pages = render_pages(payslips=(PAYSLIP,) * 100)
    title_counts = [page.count("Расчётный листок за") for page in pages]
    assert sum(title_counts) == 100
    assert [page.count("Листок получил") for page in pages] == title_counts


def test_total_of_maximum_amounts_is_not_wrapped():
    accrual = Accrual(payment_type=PaymentType.SALARY, gross_kopecks=MAX_AMOUNT_KOPECKS)
    pages = render_pages(payslips=(replace(PAYSLIP, accruals=(accrual,)),) * 11)
    assert "Итого 10 999 999 999,89" in pages[0]
