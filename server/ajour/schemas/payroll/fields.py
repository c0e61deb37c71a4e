"""The field types that the payroll schemas share."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, WithJsonSchema

from ajour.domain.money import MAX_AMOUNT_KOPECKS
from ajour.schemas.base import CalendarDate, WithoutWhitespace

MONTH_PATTERN = r"^[0-9]{4}-[0-9]{2}$"


def append_first_day(value: object) -> object:
    return f"{value}-01" if isinstance(value, str) and re.fullmatch(MONTH_PATTERN, value) else value


def format_iso_month(month: date) -> str:
    return month.strftime("%Y-%m")


# "2027-03" in JSON, and the first day of that month in Python.
Month = Annotated[
    CalendarDate,
    BeforeValidator(append_first_day),
    AfterValidator(lambda day: day.replace(day=1)),
    PlainSerializer(format_iso_month, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": MONTH_PATTERN}),
]
NonNegativeKopecks = Annotated[int, Field(ge=0, le=MAX_AMOUNT_KOPECKS, strict=True)]
TwelveDigits = Annotated[str, Field(pattern=r"^[0-9]{12}$"), WithoutWhitespace]
