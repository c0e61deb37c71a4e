"""Russian names and phrases that several payroll documents print."""

from datetime import date

from ajour.domain.dates import format_date
from ajour.domain.payroll.documents import PayrollDocument
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.text import select_plural_form
from ajour.domain.typed_values import RUSSIAN_MONTH_NAMES

NOT_APPLICABLE = "—"

PAYMENT_TYPE_LABELS = {
    PaymentType.ADVANCE: "Аванс",
    PaymentType.SALARY: "Заработная плата",
    PaymentType.BONUS: "Премия",
    PaymentType.VACATION_PAY: "Отпускные",
    PaymentType.SICK_PAY: "Больничный",
}


def format_month(month: date) -> str:
    return f"{RUSSIAN_MONTH_NAMES[month.month - 1]} {month.year}"


def format_date_range(start_date: date, end_date: date) -> str:
    return f"с {format_date(start_date)} по {format_date(end_date)}"


def format_calendar_days(day_count: int) -> str:
    noun = select_plural_form(day_count, one="календарный день", few="календарных дня", many="календарных дней")
    return f"{day_count} {noun}"


def format_number_and_date(document: PayrollDocument) -> str:
    return f"№ {document.number} от {format_date(document.issued_on)}"
