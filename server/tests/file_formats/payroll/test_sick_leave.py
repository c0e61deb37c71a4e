from dataclasses import replace

from ajour.file_formats.payroll.sick_leave import render_sick_leave_notice
from tests.file_formats.payroll.samples import BENEFIT, MINIMAL_EMPLOYEE, SICK_LEAVE_NOTICE
from tests.support.pdf_text import extract_page_texts


def render_pages(**changes):
    return extract_page_texts(render_sick_leave_notice(replace(SICK_LEAVE_NOTICE, **changes)))


def test_notice_needs_no_payroll_details():
    [page] = render_pages(employee=MINIMAL_EMPLOYEE, calculation=None)
    assert "Листок нетрудоспособности № 910123456789" in page
    assert "с 01.03.2027 по 10.03.2027, 10 календарных дней" in page


def test_calculation_shows_capped_earnings():
    page = render_pages()[1]
    assert "2025 3 000 000,00 2 759 000,00 2 759 000,00" in page
    assert "Итого 2 920 000,00" in page


def test_calculation_shows_service_and_percent():
    assert "Страховой стаж 6 лет 2 мес. Размер пособия от среднего заработка 80 %" in render_pages()[1]


def test_calculation_shows_daily_floor_beside_daily_benefit():
    assert "с 01.03.2027 по 03.03.2027 Работодатель 3 933,39 3 200,00 9 600,00" in render_pages()[1]


def test_benefit_is_split_between_employer_and_fund():
    page = render_pages()[1]
    assert "Начислено работодателем, руб. 9 600,00 НДФЛ, руб. 1 248,00 К выплате, руб. 8 352,00" in page
    assert "Часть фонда до удержания НДФЛ, руб. 22 400,00" in page


def test_calculation_names_minimum_wage_as_basis():
    assert "24 × МРОТ ÷ 730" in render_pages(calculation=replace(BENEFIT, is_minimum_wage_applied=True))[1]
