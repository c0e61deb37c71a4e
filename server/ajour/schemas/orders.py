from datetime import date, datetime
from uuid import UUID

from ajour.domain.orders import OrderState
from ajour.schemas.base import ApiModel
from ajour.schemas.users import UserSummary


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
