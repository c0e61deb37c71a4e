from dataclasses import asdict
from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ajour.domain.bank_details import validate_accounts
from ajour.domain.order_warnings import OrderWarningKind
from ajour.domain.orders import MAX_PAYEE_LENGTH, MAX_PURPOSE_LENGTH, SINGLE_TAX_PAYEE, OrderState
from ajour.schemas.bank_details import BankAccount, Bik, Kpp
from ajour.schemas.base import AmountKopecks, ApiModel, CalendarDate, Inn, PageQuery, SearchQuery, ShortText
from ajour.schemas.media import MediaResponse
from ajour.schemas.users import UserSummary

MAX_REASON_LENGTH = 500


class OrderCreate(ApiModel):
    payee: Annotated[str, Field(min_length=1, max_length=MAX_PAYEE_LENGTH)]
    payee_inn: Inn
    payee_kpp: Kpp | None = None
    amount_kopecks: AmountKopecks
    purpose: Annotated[str, Field(min_length=1, max_length=MAX_PURPOSE_LENGTH)]
    due_date: CalendarDate
    is_confidential: bool = False
    is_single_tax_payment: bool = False
    # An unattached upload of the author, or a file that the company already has.
    source_media_id: UUID | None = None
    bank_name: ShortText | None = None
    bank_bik: Bik | None = None
    bank_account: BankAccount | None = None
    bank_correspondent_account: BankAccount | None = None

    @model_validator(mode="after")
    def validate_bank_details(self) -> Self:
        required_values = (self.bank_name, self.bank_bik, self.bank_account)
        if any(required_values) and not all(required_values):
            raise ValueError("bankName, bankBik and bankAccount must be given together")
        validate_accounts(
            bik=self.bank_bik, account=self.bank_account, correspondent_account=self.bank_correspondent_account
        )
        preset = asdict(SINGLE_TAX_PAYEE)
        if self.is_single_tax_payment and self.model_dump(include=set(preset), by_alias=False) != preset:
            raise ValueError("isSingleTaxPayment=true requires the payee and bank details of the preset")
        return self


class OrderDecision(ApiModel):
    state: Literal[OrderState.APPROVED, OrderState.REJECTED]
    reason: Annotated[str, Field(max_length=MAX_REASON_LENGTH)] | None = None

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if self.state is OrderState.REJECTED and not self.reason:
            raise ValueError("state=rejected requires a reason")
        return self


class OrderQuery(PageQuery):
    state: list[OrderState] = Field(default_factory=list, max_length=len(OrderState))
    # Only approved orders that no bank statement mentions.
    is_unpaid: bool = False


class PayeeQuery(PageQuery):
    query: SearchQuery = ""


class PayeeResponse(ApiModel):
    payee: str
    payee_inn: str
    payee_kpp: str | None
    bank_name: str | None
    bank_bik: str | None
    bank_account: str | None
    bank_correspondent_account: str | None


class OrderResponse(PayeeResponse):
    id: UUID
    company_id: UUID
    number: int
    author: UserSummary
    amount_kopecks: int
    purpose: str
    due_date: date
    is_confidential: bool
    is_single_tax_payment: bool
    created_at: datetime
    state: OrderState
    state_changed_at: datetime
    decided_by: UUID | None
    decider: UserSummary | None
    decided_at: datetime | None
    reject_reason: str | None
    paid_at: date | None


class OrderWarningResponse(ApiModel):
    kind: OrderWarningKind
    values: dict[str, str | int]


class OrderDetails(OrderResponse):
    source: MediaResponse | None
    warnings: list[OrderWarningResponse]


class OrderPreset(PayeeResponse):
    purpose: str


class PaymentTotal(ApiModel):
    count: int
    total_kopecks: int
