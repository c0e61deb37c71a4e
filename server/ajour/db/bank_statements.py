from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.orders import PaymentOrder
from ajour.domain.bank_payments import PaymentStatus


class BankStatement(CompanyResource):
    """One import. The counts and totals describe the whole file, whether or not it overlaps earlier ones."""

    __tablename__ = "bank_statements"
    __table_args__ = (Index(None, "company_id", "created_at", "id"),)

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    file_name: Mapped[str]
    date_from: Mapped[date]
    date_to: Mapped[date]
    document_count: Mapped[int]
    debit_total_kopecks: Mapped[int]
    credit_total_kopecks: Mapped[int]
    new_payment_count: Mapped[int] = mapped_column(default=0)
    paid_order_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class BankPayment(CompanyResource):
    """A debit of the company's account. It is stored once, however many statements list it."""

    __tablename__ = "bank_payments"
    __table_args__ = (
        UniqueConstraint("company_id", "fingerprint"),
        Index(None, "company_id", "paid_on", "id"),
        Index(None, "company_id", "payee_inn"),
    )

    statement_id: Mapped[UUID] = mapped_column(ForeignKey("bank_statements.id"))
    fingerprint: Mapped[str]
    number: Mapped[str]
    paid_on: Mapped[date]
    amount_kopecks: Mapped[int]
    # A text that the statement omits is empty.
    payee: Mapped[str]
    payee_inn: Mapped[str]
    payee_account: Mapped[str]
    purpose: Mapped[str]
    is_supplier_payment: Mapped[bool]

    status: Mapped[PaymentStatus]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_orders.id"), index=True)
    # When the owner confirmed that the finding in `status` needs no action.
    dismissed_at: Mapped[datetime | None]
    document_request_id: Mapped[UUID | None] = mapped_column(ForeignKey("document_requests.id"))

    order: Mapped[PaymentOrder | None] = relationship(lazy="selectin")
