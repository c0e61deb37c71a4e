"""The sick-leave notice and the calculation of the benefit."""

from collections.abc import Iterable

from reportlab.platypus import Flowable, PageBreak

from ajour.domain.money import format_amount
from ajour.domain.payroll.documents import BenefitCalculation, BenefitPeriod, SickLeaveNotice
from ajour.domain.text import select_plural_form
from ajour.file_formats.payroll.labels import format_calendar_days, format_date_range, format_number_and_date
from ajour.file_formats.payroll.sections import (
    build_accountant_signature,
    build_employee_lines,
    build_employer_lines,
    build_employer_signature,
    build_payable_section,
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
    build_signature_line,
    build_table,
    build_value_table,
    render_pdf,
)

PAYMENT_RULES = (
    "При заболевании или травме самого работника пособие за первые три дня выплачивает работодатель, "
    "за остальные дни — Социальный фонд России (ст. 3 Федерального закона от 29.12.2006 № 255-ФЗ). "
    "При уходе за членом семьи и карантине фонд выплачивает пособие с первого дня.",
    "Работодатель передаёт в фонд сведения для назначения пособия в течение трёх рабочих дней "
    "со дня получения данных о закрытии листка нетрудоспособности.",
)
EARNINGS_COLUMNS = [
    Column("Год", 50),
    Column("Заработок, руб.", 45, "RIGHT"),
    Column("Предельная база, руб.", 45, "RIGHT"),
    Column("Учтено, руб.", 40, "RIGHT"),
]
PERIOD_COLUMNS = [
    Column("Период", 46),
    Column("Плательщик", 32),
    Column("Дней", 12, "CENTER"),
    Column("Минимум в день по МРОТ, руб.", 30, "RIGHT"),
    Column("Пособие в день, руб.", 30, "RIGHT"),
    Column("Сумма, руб.", 30, "RIGHT"),
]


def render_sick_leave_notice(notice: SickLeaveNotice) -> bytes:
    """Render the notice and, if `notice.calculation` is set, the benefit calculation on a second page."""
    flowables = _build_notice_page(notice)
    if notice.calculation:
        flowables += [PageBreak(), *_build_calculation_page(notice, notice.calculation)]
    return render_pdf(f"Уведомление о временной нетрудоспособности {format_number_and_date(notice)}", flowables)


def _build_notice_page(notice: SickLeaveNotice) -> list[Flowable]:
    return [
        *_build_header(notice, "Уведомление о временной нетрудоспособности работника", format_number_and_date(notice)),
        build_paragraph("Порядок выплаты пособия", HEADING_STYLE),
        *(build_paragraph(rule) for rule in PAYMENT_RULES),
        build_employer_signature(notice.employer),
        build_signature_line("Работник", notice.employee.full_name),
    ]


def _build_calculation_page(notice: SickLeaveNotice, calculation: BenefitCalculation) -> list[Flowable]:
    employer_kopecks = _sum_benefit(period for period in calculation.periods if period.is_paid_by_employer)
    fund_kopecks = _sum_benefit(calculation.periods) - employer_kopecks
    subtitle = f"к уведомлению {format_number_and_date(notice)}"
    return [
        *_build_header(notice, "Расчёт пособия по временной нетрудоспособности", subtitle),
        build_paragraph("1. Заработок за расчётный период", HEADING_STYLE),
        _build_earnings_table(calculation),
        build_paragraph("2. Средний дневной заработок и страховой стаж", HEADING_STYLE),
        _build_average_table(calculation),
        build_paragraph("3. Пособие", HEADING_STYLE),
        _build_period_table(calculation),
        build_paragraph(
            f"Пособие в день — {calculation.service_percent} % среднего дневного заработка, но не меньше МРОТ, "
            "делённого на число календарных дней месяца. При стаже менее 6 месяцев оно не превышает МРОТ за месяц.",
            NOTE_STYLE,
        ),
        build_paragraph("4. За счёт работодателя", HEADING_STYLE),
        *build_payable_section(
            "Начислено работодателем, руб.",
            gross_kopecks=employer_kopecks,
            tax_kopecks=calculation.tax_kopecks,
            pay_by=calculation.pay_by,
        ),
        build_paragraph("5. За счёт Социального фонда России", HEADING_STYLE),
        build_value_table([("Часть фонда до удержания НДФЛ, руб.", format_amount(fund_kopecks))]),
        build_paragraph("Справочно: фонд сам назначает и выплачивает свою часть и удерживает с неё налог.", NOTE_STYLE),
        build_accountant_signature(),
    ]


def _build_header(notice: SickLeaveNotice, title: str, subtitle: str) -> list[Flowable]:
    day_count = (notice.end_date - notice.start_date).days + 1
    duration = f"{format_date_range(notice.start_date, notice.end_date)}, {format_calendar_days(day_count)}"
    return [
        *build_employer_lines(notice.employer),
        build_paragraph(title, TITLE_STYLE),
        build_paragraph(subtitle, SUBTITLE_STYLE),
        *build_employee_lines(notice.employee),
        build_field_line(
            Field("Листок нетрудоспособности №", notice.certificate_number, 110),
            Field("ИНН работника", notice.employee.inn, 70),
        ),
        build_field_line(Field("Период нетрудоспособности", duration)),
    ]


def _build_earnings_table(calculation: BenefitCalculation) -> Flowable:
    rows = [
        [str(year.year), *map(format_amount, (year.earnings_kopecks, year.cap_kopecks, year.counted_kopecks))]
        for year in calculation.years
    ]
    counted_kopecks = sum(year.counted_kopecks for year in calculation.years)
    return build_table(EARNINGS_COLUMNS, rows, total_row=["Итого", "", "", format_amount(counted_kopecks)])


def _build_average_table(calculation: BenefitCalculation) -> Flowable:
    basis = "24 × МРОТ" if calculation.is_minimum_wage_applied else "учтённый заработок"
    year_count, month_count = divmod(calculation.service_month_count, 12)
    year_noun = select_plural_form(year_count, one="год", few="года", many="лет")
    return build_value_table(
        [
            ("МРОТ на начало нетрудоспособности, руб.", format_amount(calculation.minimum_wage_kopecks)),
            (f"Средний дневной заработок ({basis} ÷ 730), руб.", format_amount(calculation.average_daily_kopecks)),
            ("Страховой стаж", f"{year_count} {year_noun} {month_count} мес."),
            ("Размер пособия от среднего заработка", f"{calculation.service_percent} %"),
        ]
    )


def _build_period_table(calculation: BenefitCalculation) -> Flowable:
    rows = [
        [
            format_date_range(period.start_date, period.end_date),
            "Работодатель" if period.is_paid_by_employer else "Социальный фонд",
            str(period.day_count),
            *map(format_amount, (period.daily_floor_kopecks, period.daily_benefit_kopecks, period.amount_kopecks)),
        ]
        for period in calculation.periods
    ]
    day_count = sum(period.day_count for period in calculation.periods)
    total_row = ["Итого", "", str(day_count), "", "", format_amount(_sum_benefit(calculation.periods))]
    return build_table(PERIOD_COLUMNS, rows, total_row=total_row)


def _sum_benefit(periods: Iterable[BenefitPeriod]) -> int:
    return sum(period.amount_kopecks for period in periods)
