from dataclasses import replace

import pytest

from ajour.domain.payroll.kinds import AbsenceKind
from ajour.file_formats.payroll.vacation import render_vacation_order
from tests.file_formats.payroll.samples import MINIMAL_EMPLOYEE, VACATION_ORDER, VACATION_PAY
from tests.support.pdf_text import extract_page_texts


def render_pages(**changes):
    return extract_page_texts(render_vacation_order(replace(VACATION_ORDER, **changes)))


def test_application_and_order_need_no_payroll_details():
    application, order = render_pages(employee=MINIMAL_EMPLOYEE, work_period=None, calculation=None)
    assert "отпуск на 12 календарных дней с 01.05.2027 по 14.05.2027" in application
    assert "ПРИКАЗ (распоряжение) № 17 от 05.04.2027" in order


def test_annual_vacation_fills_part_a():
    order = render_pages()[1]
    assert "А. Ежегодный основной оплачиваемый отпуск Календарных дней 12 с 01.05.2027 по 14.05.2027" in order
    assert "Вид отпуска — Календарных дней —" in order


@pytest.mark.parametrize(
    ("kind", "expected_label"), [("unpaid", "отпуск без сохранения заработной платы"), ("study", "учебный отпуск")]
)
def test_other_vacation_fills_part_b(kind, expected_label):
    order = render_pages(kind=AbsenceKind(kind), day_count=14, holidays=())[1]
    assert "А. Ежегодный основной оплачиваемый отпуск Календарных дней —" in order
    assert f"Вид отпуска {expected_label} Календарных дней 14" in order


def test_order_lists_excluded_holidays():
    assert "(ст. 120 ТК РФ): 01.05.2027, 09.05.2027" in render_pages()[1]


def test_calculation_lists_partial_and_full_months():
    assert "Март 2027 14 16,0677 32 500,00 Апрель 2027 0 29,3 55 000,00 Итого 14 45,3677" in render_pages()[2]


def test_calculation_shows_net_pay_and_deadline():
    page = render_pages()[2]
    assert "(1 928,68 × 12 дн.), руб. 23 144,16 НДФЛ, руб. 3 009,00 К выплате, руб. 20 135,16" in page
    assert "Выплатить не позднее 27.04.2027" in page


def test_calculation_without_months_names_salary_as_basis():
    assert "определён по окладу" in render_pages(calculation=replace(VACATION_PAY, months=()))[2]


def test_calculation_names_minimum_wage_as_basis():
    assert "до уровня МРОТ" in render_pages(calculation=replace(VACATION_PAY, is_minimum_wage_applied=True))[2]
