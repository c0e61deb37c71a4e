from dataclasses import replace

from ajour.file_formats.payroll.income_certificate import render_income_certificate
from tests.file_formats.payroll.samples import CERTIFICATE, MINIMAL_EMPLOYEE, RATE_BLOCK, SOLE_PROPRIETOR
from tests.support.pdf_text import extract_page_texts


def render_pages(**changes):
    return extract_page_texts(render_income_certificate(replace(CERTIFICATE, **changes)))


def test_header_has_form_code_number_and_year():
    [page] = render_pages()
    assert "КНД 1175018" in page
    assert "ФИЗИЧЕСКОГО ЛИЦА № 17 от 05.04.2027 за 2026 год" in page


def test_full_name_is_split_into_form_fields():
    assert "Фамилия Ёлкина-Щербакова Имя Анна Отчество Юрьевна" in render_pages()[0]


def test_missing_employee_details_stay_blank():
    [page] = render_pages(employee=MINIMAL_EMPLOYEE)
    assert "Отчество Статус налогоплательщика 1 Дата рождения Гражданство (код страны) Код документа" in page


def test_sole_proprietor_has_no_kpp():
    assert "ИНН 123456789047 КПП —" in render_pages(employer=SOLE_PROPRIETOR)[0]


def test_incomes_fill_left_column_group_first():
    assert "01 2000 50 000,00 03 2000 50 000,00 02 2000 50 000,00" in render_pages()[0]


def test_totals_show_income_deduction_and_base():
    [page] = render_pages()
    assert "126 4 200,00" in page
    assert "Общая сумма дохода 150 000,00 Налоговая база 145 800,00" in page


def test_excess_withholding_is_reported():
    [page] = render_pages(rate_blocks=(replace(RATE_BLOCK, withheld_tax_kopecks=19_000_00),))
    assert "Сумма налога исчисленная 18 954" in page
    assert "Сумма налога удержанная 19 000" in page
    assert "излишне удержанная налоговым агентом 46" in page
    assert "Сумма неудержанного налога 0" in page


def test_withholding_shortfall_is_reported():
    [page] = render_pages(rate_blocks=(replace(RATE_BLOCK, withheld_tax_kopecks=18_000_00),))
    assert "излишне удержанная налоговым агентом 0" in page
    assert "Сумма неудержанного налога 954" in page


def test_each_tax_rate_has_its_own_page():
    first_page, second_page = render_pages(rate_blocks=(RATE_BLOCK, replace(RATE_BLOCK, rate_percent=15)))
    assert "по ставке 13 %" in first_page
    assert "по ставке 15 %" in second_page
