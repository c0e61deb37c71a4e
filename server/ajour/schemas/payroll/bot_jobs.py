from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from ajour.domain.payroll.kinds import AbsenceKind, BotJobState, BotJobType, PaymentType
from ajour.schemas.base import MAX_YEAR, MIN_YEAR, ApiModel, CalendarDate
from ajour.schemas.media import MediaResponse
from ajour.schemas.payroll.fields import Month, TwelveDigits

MAX_STATEMENT_EMPLOYEE_COUNT = 250


class CertificateParams(ApiModel):
    employee_id: UUID
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)


class PaymentsParams(ApiModel):
    """Without `paid_on`, each payment takes its usual pay day."""

    # One schema serves the request and the response.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    payment_type: Literal[PaymentType.SALARY, PaymentType.ADVANCE, PaymentType.VACATION_PAY]
    period: Month
    employee_ids: list[UUID] = Field(min_length=1, max_length=MAX_STATEMENT_EMPLOYEE_COUNT)
    paid_on: CalendarDate | None = None


class AbsenceParams(ApiModel):
    employee_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate


class VacationParams(AbsenceParams):
    vacation_type: Literal[AbsenceKind.ANNUAL, AbsenceKind.UNPAID, AbsenceKind.STUDY]


class SickLeaveParams(AbsenceParams):
    certificate_number: TwelveDigits


BotJobParams = CertificateParams | PaymentsParams | VacationParams | SickLeaveParams


class CertificateJobRequest(ApiModel):
    type: Literal[BotJobType.NDFL2]
    params: CertificateParams


class PaymentsJobRequest(ApiModel):
    type: Literal[BotJobType.PAYMENTS]
    params: PaymentsParams


class VacationJobRequest(ApiModel):
    type: Literal[BotJobType.VACATION]
    params: VacationParams


class SickLeaveJobRequest(ApiModel):
    type: Literal[BotJobType.SICK]
    params: SickLeaveParams


BotJobRequest = Annotated[
    CertificateJobRequest | PaymentsJobRequest | VacationJobRequest | SickLeaveJobRequest, Field(discriminator="type")
]


class BotJobResponse(ApiModel):
    """`error` is an error code, which the app localizes with `error_values`."""

    id: UUID
    company_id: UUID
    type: BotJobType
    params: BotJobParams
    employee_name: str | None
    absence_id: UUID | None
    is_absence_cancelled: bool
    state: BotJobState
    number: int | None
    net_kopecks: int | None
    result_media_id: UUID | None
    result_media: MediaResponse | None
    error: str | None
    error_values: dict[str, str | int]
    created_at: datetime
