from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from ajour.domain.bank_payments import PaymentStatus
from ajour.schemas.base import ApiModel, CalendarDate, PageQuery
from ajour.schemas.orders import OrderResponse, PaymentTotal

MAX_REQUESTED_PAYMENT_COUNT = 50
MAX_DISMISSED_PAYMENT_COUNT = 10_000


class PaymentFinding(StrEnum):
    OTHER_DETAILS = "other_details"
    PAID_TWICE = "paid_twice"
    UNAPPROVED = "unapproved"
    MISSING_DOCUMENT = "missing_document"


class BankStatementResponse(ApiModel):
    id: UUID
    file_name: str
    date_from: date
    date_to: date
    document_count: int
    debit_total_kopecks: int
    credit_total_kopecks: int
    new_payment_count: int
    paid_order_count: int
    created_at: datetime


class BankPaymentQuery(PageQuery):
    finding: PaymentFinding | None = None


class BankPaymentResponse(ApiModel):
    id: UUID
    number: str
    paid_on: date
    amount_kopecks: int
    payee: str
    payee_inn: str
    payee_account: str
    purpose: str
    status: PaymentStatus
    order: OrderResponse | None


class ReconciliationResponse(ApiModel):
    # The last day that a statement covers.
    checked_until: date | None
    unpaid: PaymentTotal
    other_details: PaymentTotal
    paid_twice: PaymentTotal
    unapproved: PaymentTotal
    missing_document: PaymentTotal


class PaymentDismissal(ApiModel):
    payment_ids: list[UUID] = Field(min_length=1, max_length=MAX_DISMISSED_PAYMENT_COUNT)


class PaymentDocumentRequests(ApiModel):
    payment_ids: list[UUID] = Field(min_length=1, max_length=MAX_REQUESTED_PAYMENT_COUNT)
    due_date: CalendarDate
