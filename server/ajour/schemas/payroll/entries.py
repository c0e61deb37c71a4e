from datetime import date
from uuid import UUID

from pydantic import Field

from ajour.domain.payroll.kinds import EntrySource, PaymentType
from ajour.domain.periods import PERIOD_PATTERN
from ajour.schemas.base import MAX_YEAR, MIN_YEAR, ApiModel, CalendarDate, PageQuery
from ajour.schemas.payroll.fields import Month, NonNegativeKopecks

MAX_FILL_MONTH_COUNT = 48


class PayrollEntryRequest(ApiModel):
    """The deduction and the tax are calculated when they are omitted."""

    accrual_month: Month
    payment_type: PaymentType
    paid_on: CalendarDate
    gross_kopecks: NonNegativeKopecks
    deduction_kopecks: NonNegativeKopecks | None = None
    tax_kopecks: NonNegativeKopecks | None = None
    bonus_period: str | None = Field(
        default=None,
        pattern=PERIOD_PATTERN,
        description="The period that a bonus rewards: 2026, 2026-Q3 or 2026-07. By default, the accrual month",
    )
    is_for_time_worked: bool = Field(default=True, description="False for a bonus whose amount ignores the time worked")


class PayrollEntryDetails(ApiModel):
    accrual_month: Month
    payment_type: PaymentType
    paid_on: date
    gross_kopecks: int
    deduction_kopecks: int
    tax_kopecks: int


class PayrollEntryResponse(PayrollEntryDetails):
    id: UUID
    employee_id: UUID
    source: EntrySource
    is_deduction_entered: bool
    is_tax_entered: bool
    bonus_period: str | None
    is_for_time_worked: bool


class PayrollEntryListQuery(PageQuery):
    year: int | None = Field(default=None, ge=MIN_YEAR, le=MAX_YEAR, description="The year of the accrual month")


class MissingMonths(ApiModel):
    """Worked months without a salary entry."""

    months: list[Month] = Field(max_length=MAX_FILL_MONTH_COUNT)


class SalaryFillResponse(ApiModel):
    entries: list[PayrollEntryDetails]


class ImportRow(ApiModel):
    row_number: int
    entry: PayrollEntryDetails
    is_replacement: bool


class ImportRowError(ApiModel):
    row_number: int
    code: str
    values: dict[str, str | int]


class PayrollImportResponse(ApiModel):
    """`rows` is empty if there are `errors`."""

    rows: list[ImportRow]
    errors: list[ImportRowError]
