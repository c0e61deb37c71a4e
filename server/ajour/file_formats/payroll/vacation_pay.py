"""The page of a vacation order that shows the average earnings and the vacation pay."""

from fractions import Fraction

from reportlab.platypus import Flowable

from ajour.domain.money import format_amount
from ajour.domain.payroll.documents import CountedBonus, VacationOrder, VacationPayCalculation
from ajour.file_formats.payroll.labels import (
    format_calendar_days,
    format_date_range,
    format_month,
    format_number_and_date,
)
from ajour.file_formats.payroll.sections import (
    build_accountant_signature,
    build_employee_lines,
    build_employer_lines,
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
    build_table,
    build_value_table,
)

EARNINGS_COLUMNS = [
    Column("Месяц", 60),
    Column("Исключено дней", 40, "RIGHT"),
    Column("Учтено дней", 40, "RIGHT"),
    Column("Зарплата, руб.", 40, "RIGHT"),
]
BONUS_COLUMNS = [
    Column("Премия за период", 60),
    Column("Начислено, руб.", 40, "RIGHT"),
    Column("Доля", 40, "RIGHT"),
    Column("Учтено, руб.", 40, "RIGHT"),
]


def build_vacation_pay_page(order: VacationOrder, calculation: VacationPayCalculation) -> list[Flowable]:
    duration = f"{format_date_range(order.start_date, order.end_date)}, {format_calendar_days(order.day_count)}"
    return [
        *build_employer_lines(order.employer),
        build_paragraph("Расчёт среднего заработка и отпускных", TITLE_STYLE),
        build_paragraph(f"к приказу {format_number_and_date(order)}", SUBTITLE_STYLE),
        *build_employee_lines(order.employee),
        build_field_line(Field("Отпуск", duration)),
        build_paragraph("1. Заработок за расчётный период", HEADING_STYLE),
        *_build_earnings_section(calculation),
        *_build_bonus_section(calculation.bonuses),
        build_paragraph("2. Средний дневной заработок", HEADING_STYLE),
        _build_average_table(calculation),
        build_paragraph("3. Отпускные", HEADING_STYLE),
        *build_payable_section(
            f"Начислено ({format_amount(calculation.average_daily_kopecks)} × {order.day_count} дн.), руб.",
            gross_kopecks=calculation.gross_kopecks,
            tax_kopecks=calculation.tax_kopecks,
            pay_by=calculation.pay_by,
        ),
        build_accountant_signature(),
    ]


def _build_earnings_section(calculation: VacationPayCalculation) -> list[Flowable]:
    if not calculation.months:
        return [build_paragraph("В расчётном периоде нет отработанных дней: средний заработок определён по окладу.")]
    rows = [
        [
            format_month(month.month).capitalize(),
            str(month.excluded_day_count),
            _format_counted_days(month.counted_days),
            format_amount(month.earnings_kopecks),
        ]
        for month in calculation.months
    ]
    total_row = [
        "Итого",
        str(sum(month.excluded_day_count for month in calculation.months)),
        _format_counted_days(calculation.counted_days),
        format_amount(sum(month.earnings_kopecks for month in calculation.months)),
    ]
    return [
        build_table(EARNINGS_COLUMNS, rows, total_row=total_row),
        build_paragraph(
            "Полный месяц учитывается как 29,3 дня (ст. 139 ТК РФ), неполный — пропорционально календарным дням, "
            "приходящимся на отработанное время.",
            NOTE_STYLE,
        ),
    ]


def _build_bonus_section(bonuses: tuple[CountedBonus, ...]) -> list[Flowable]:
    if not bonuses:
        return []
    rows = [
        [
            format_date_range(bonus.start_date, bonus.end_date),
            format_amount(bonus.gross_kopecks),
            " / ".join(map(str, bonus.proration_day_counts)) if bonus.proration_day_counts else "полностью",
            format_amount(bonus.counted_kopecks),
        ]
        for bonus in bonuses
    ]
    total_row = [
        "Итого",
        format_amount(sum(bonus.gross_kopecks for bonus in bonuses)),
        "",
        format_amount(sum(bonus.counted_kopecks for bonus in bonuses)),
    ]
    return [
        build_table(BONUS_COLUMNS, rows, total_row=total_row),
        build_paragraph(
            "Премия за время, отработанное в расчётном периоде, учитывается полностью, остальные — в доле "
            "отработанных рабочих дней периода. Годовая премия учитывается за год, предшествующий отпуску "
            "(п. 15 Положения, утверждённого постановлением Правительства РФ от 24.04.2025 № 540).",
            NOTE_STYLE,
        ),
    ]


def _build_average_table(calculation: VacationPayCalculation) -> Flowable:
    basis = "повышен до уровня МРОТ" if calculation.is_minimum_wage_applied else "заработок ÷ учтённые дни"
    return build_value_table(
        [
            ("Заработок, руб.", format_amount(calculation.earnings_kopecks)),
            ("Учтено дней", _format_counted_days(calculation.counted_days)),
        ],
        total_row=(f"Средний дневной заработок ({basis}), руб.", format_amount(calculation.average_daily_kopecks)),
    )


def _format_counted_days(counted_days: Fraction) -> str:
    return f"{float(counted_days):.4f}".rstrip("0").removesuffix(".").replace(".", ",")
