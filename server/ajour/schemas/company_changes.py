from functools import cache
from typing import Annotated, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, AliasChoices, Field, field_validator

from ajour.domain.companies import MAX_EMPLOYEE_COUNT, MAX_MONTHLY_OPS, CompanyState, Industry, LegalForm, TaxRegime
from ajour.domain.dates import DEFAULT_TIME_ZONE
from ajour.domain.money import MAX_AMOUNT_KOPECKS
from ajour.schemas.bank_details import BankAccount, Bik, Kpp
from ajour.schemas.base import ApiModel, Inn, ShortText, WithoutWhitespace

Value = TypeVar("Value")

list_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("time_zone is not an IANA time zone name")
    return name


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
EmployeeCount = Annotated[int, Field(ge=0, le=MAX_EMPLOYEE_COUNT)]
MonthlyOps = Annotated[int, Field(ge=0, le=MAX_MONTHLY_OPS)]
FeeKopecks = Annotated[int, Field(ge=0, le=MAX_AMOUNT_KOPECKS)]
Oktmo = Annotated[str, Field(pattern=r"^([0-9]{8}|[0-9]{11})$"), WithoutWhitespace]


class FeeFactors(ApiModel):
    legal_form: LegalForm
    employee_count: EmployeeCount
    monthly_ops: MonthlyOps


class FeeQuoteQuery(FeeFactors):
    fee_override_kopecks: FeeKopecks | None = None


class CompanyCreate(FeeFactors):
    inn: Inn
    name: ShortText
    industry: Industry = Industry.OTHER
    time_zone: TimeZone = DEFAULT_TIME_ZONE


class CompanyUpdate(ApiModel):
    """An omitted field keeps its value. Null clears an optional detail or the fee override."""

    legal_form: LegalForm | None = None
    inn: Inn | None = None
    name: ShortText | None = None
    industry: Industry | None = None
    employee_count: EmployeeCount | None = None
    monthly_ops: MonthlyOps | None = None
    time_zone: TimeZone | None = None
    state: CompanyState | None = None

    fee_override_kopecks: FeeKopecks | None = Field(
        default=None,
        validation_alias=AliasChoices("feeOverrideKopecks", "monthlyFeeKopecks"),
        description="Also accepted as `monthlyFeeKopecks`.",
    )
    kpp: Kpp | None = None
    oktmo: Oktmo | None = None
    director_name: ShortText | None = None
    tax_regime: TaxRegime | None = None
    bank_name: ShortText | None = None
    bank_bik: Bik | None = None
    bank_account: BankAccount | None = None
    bank_correspondent_account: BankAccount | None = None

    @field_validator("legal_form", "inn", "name", "industry", "employee_count", "monthly_ops", "time_zone", "state")
    @classmethod
    def reject_null(cls, value: Value) -> Value:
        if value is None:
            raise ValueError("field cannot be null")
        return value
