from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ajour.domain.payroll.kinds import AbsenceKind
from ajour.schemas.base import (
    MAX_YEAR,
    MIN_YEAR,
    AmountKopecks,
    ApiModel,
    CalendarDate,
    PageQuery,
    SearchQuery,
    ShortText,
    WithoutWhitespace,
)
from ajour.schemas.payroll.fields import NonNegativeKopecks, TwelveDigits

MAX_CHILD_COUNT = 20
MAX_PRIOR_YEAR_COUNT = 10
MAX_SERVICE_MONTHS = 70 * 12

PassportNumber = Annotated[str, Field(pattern=r"^[0-9]{10}$"), WithoutWhitespace]


class ChildDetails(ApiModel):
    birth_date: CalendarDate
    is_student: bool
    is_disabled: bool


class PriorEarnings(ApiModel):
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)
    amount_kopecks: NonNegativeKopecks


def validate_unique_years(earnings: list[PriorEarnings]) -> list[PriorEarnings]:
    if len({item.year for item in earnings}) < len(earnings):
        raise ValueError("a year occurs more than once")
    return earnings


class OptionalEmployeeFields(ApiModel):
    """The `prior_` fields are the insured service and the earnings at earlier employers."""

    inn: TwelveDigits | None = None
    monthly_salary_kopecks: AmountKopecks | None = None
    birth_date: CalendarDate | None = None
    passport_number: PassportNumber | None = None
    dismissal_date: CalendarDate | None = None
    is_tax_resident: bool = True
    is_single_parent: bool = False
    children: list[ChildDetails] = Field(default_factory=list, max_length=MAX_CHILD_COUNT)
    prior_service_months: int | None = Field(default=None, ge=0, le=MAX_SERVICE_MONTHS)
    prior_earnings: Annotated[list[PriorEarnings], AfterValidator(validate_unique_years)] = Field(
        default_factory=list, max_length=MAX_PRIOR_YEAR_COUNT
    )


class EmployeeCreate(OptionalEmployeeFields):
    full_name: ShortText
    position: ShortText
    hire_date: CalendarDate


class EmployeeUpdate(OptionalEmployeeFields):
    """An omitted field keeps its value. So does a required field that is null."""

    full_name: ShortText | None = None
    position: ShortText | None = None
    hire_date: CalendarDate | None = None
    archived: bool = False


class EmployeeResponse(EmployeeCreate):
    id: UUID
    company_id: UUID
    archived: bool


class EmployeeListQuery(PageQuery):
    query: SearchQuery = ""
    archived: bool = False


class AbsenceCreate(ApiModel):
    kind: AbsenceKind
    start_date: CalendarDate
    end_date: CalendarDate


class AbsenceResponse(ApiModel):
    id: UUID
    employee_id: UUID
    kind: AbsenceKind
    start_date: date
    end_date: date
    day_count: int
    certificate_number: str | None
    has_documents: bool
    cancelled_at: datetime | None
