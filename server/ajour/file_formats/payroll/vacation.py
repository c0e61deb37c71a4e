"""The vacation application and order T-6."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, PageBreak, Spacer

from ajour.domain.dates import format_date
from ajour.domain.payroll.documents import VacationOrder
from ajour.domain.payroll.kinds import AbsenceKind
from ajour.file_formats.payroll.labels import (
    NOT_APPLICABLE,
    format_calendar_days,
    format_date_range,
    format_number_and_date,
)
from ajour.file_formats.payroll.sections import build_employee_lines, build_employer_lines, build_employer_signature
from ajour.file_formats.payroll.vacation_pay import build_vacation_pay_page
from ajour.file_formats.pdf_layout import (
    BODY_STYLE,
    FORM_REFERENCE_STYLE,
    HEADING_STYLE,
    NOTE_STYLE,
    SUBTITLE_STYLE,
    TITLE_STYLE,
    Field,
    build_field_line,
    build_paragraph,
    build_signature_line,
    render_pdf,
)

FORM_REFERENCE = (
    "Унифицированная форма № Т-6\nУтверждена постановлением Госкомстата России от 05.01.2004 № 1\nФорма по ОКУД 0301005"
)
VACATION_LABELS = {
    AbsenceKind.ANNUAL: "ежегодный основной оплачиваемый отпуск",
    AbsenceKind.UNPAID: "отпуск без сохранения заработной платы",
    AbsenceKind.STUDY: "учебный отпуск",
}
ADDRESSEE_STYLE = ParagraphStyle("addressee", BODY_STYLE, leftIndent=100 * mm)


def render_vacation_order(order: VacationOrder) -> bytes:
    """Render the application, the order and, if `order.calculation` is set, the pay calculation, a page each."""
    flowables = [*_build_application_page(order), PageBreak(), *_build_order_page(order)]
    if order.calculation:
        flowables += [PageBreak(), *build_vacation_pay_page(order, order.calculation)]
    return render_pdf(f"Документы на отпуск {format_number_and_date(order)}", flowables)


def _build_application_page(order: VacationOrder) -> list[Flowable]:
    addressee = "Работодателю" if order.employer.is_sole_proprietor else "Руководителю"
    sentences = [
        f"Прошу предоставить мне {VACATION_LABELS[order.kind]} на {format_calendar_days(order.day_count)} "
        f"{format_date_range(order.start_date, order.end_date)} включительно."
    ]
    if order.holidays:
        sentences.append(_format_holidays(order))
    if order.kind is AbsenceKind.STUDY:
        sentences.append("Приложение: справка-вызов образовательной организации.")
    return [
        build_paragraph(f"{addressee}\n{order.employer.name}", ADDRESSEE_STYLE),
        build_paragraph(f"Заявитель: {order.employee.full_name},\n{order.employee.position}", ADDRESSEE_STYLE),
        Spacer(0, 20 * mm),
        build_paragraph("ЗАЯВЛЕНИЕ", TITLE_STYLE),
        build_paragraph("о предоставлении отпуска", SUBTITLE_STYLE),
        *(build_paragraph(sentence) for sentence in sentences),
        *([build_field_line(Field("Причина (ст. 128 ТК РФ)", None))] if order.kind is AbsenceKind.UNPAID else []),
        Spacer(0, 8 * mm),
        build_signature_line("Работник", order.employee.full_name),
        build_paragraph("Согласовано", HEADING_STYLE),
        build_employer_signature(order.employer),
    ]


def _build_order_page(order: VacationOrder) -> list[Flowable]:
    is_annual = order.kind is AbsenceKind.ANNUAL
    work_period = format_date_range(*order.work_period) if order.work_period else None
    duration = (str(order.day_count), format_date(order.start_date), format_date(order.end_date))
    empty_duration = (NOT_APPLICABLE, NOT_APPLICABLE, NOT_APPLICABLE)
    return [
        build_paragraph(FORM_REFERENCE, FORM_REFERENCE_STYLE),
        *build_employer_lines(order.employer),
        build_field_line(Field("Код по ОКПО", None, 90)),
        build_paragraph(f"ПРИКАЗ (распоряжение) {format_number_and_date(order)}", TITLE_STYLE),
        build_paragraph("о предоставлении отпуска работнику", SUBTITLE_STYLE),
        build_paragraph("Предоставить отпуск", HEADING_STYLE),
        *build_employee_lines(order.employee),
        build_field_line(Field("Структурное подразделение", None, 125), Field("Табельный номер", None, 55)),
        build_field_line(Field("За период работы", work_period if is_annual else NOT_APPLICABLE)),
        build_paragraph("А. Ежегодный основной оплачиваемый отпуск", HEADING_STYLE),
        _build_duration_line(*(duration if is_annual else empty_duration)),
        build_paragraph(
            "Б. Ежегодный дополнительный оплачиваемый отпуск, учебный, без сохранения заработной платы и другие",
            HEADING_STYLE,
        ),
        build_field_line(Field("Вид отпуска", NOT_APPLICABLE if is_annual else VACATION_LABELS[order.kind])),
        _build_duration_line(*(empty_duration if is_annual else duration)),
        build_paragraph("В. Всего отпуск", HEADING_STYLE),
        _build_duration_line(*duration),
        *([build_paragraph(_format_holidays(order), NOTE_STYLE)] if order.holidays else []),
        Spacer(0, 8 * mm),
        build_employer_signature(order.employer),
        build_signature_line("С приказом (распоряжением) работник ознакомлен", order.employee.full_name),
    ]


def _build_duration_line(day_count: str, start_date: str, end_date: str) -> Flowable:
    return build_field_line(
        Field("Календарных дней", day_count, 50), Field("с", start_date, 35), Field("по", end_date, 35)
    )


def _format_holidays(order: VacationOrder) -> str:
    holidays = ", ".join(format_date(holiday) for holiday in order.holidays)
    return f"В число дней отпуска не включаются нерабочие праздничные дни (ст. 120 ТК РФ): {holidays}."
