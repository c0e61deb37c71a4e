from datetime import date
from uuid import UUID

from pydantic import Field

from ajour.domain.payroll.gaps import GapKind
from ajour.schemas.base import ApiModel
from ajour.schemas.payroll.fields import Month


class PayAmounts(ApiModel):
    gross_kopecks: int
    tax_kopecks: int
    net_kopecks: int


class StatementLine(PayAmounts):
    employee_id: UUID
    employee_name: str
    paid_on: date
    paid_day_count: int | None
    is_recorded: bool = Field(description="The amounts are those of a final entry, which the job does not change")


class PayrollGap(ApiModel):
    employee_id: UUID
    employee_name: str
    kind: GapKind
    months: list[Month]
    years: list[int]


class BotJobPreview(ApiModel):
    """`amounts` is null if there are `gaps` or nothing is paid. For sick leave it is the employer's part."""

    gaps: list[PayrollGap] = Field(default_factory=list)
    paid_day_count: int | None = None
    holidays: list[date] = Field(default_factory=list)
    amounts: PayAmounts | None = None
    fund_kopecks: int | None = None
    pay_by: date | None = None
    lines: list[StatementLine] = Field(default_factory=list)
