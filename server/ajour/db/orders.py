from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.users import User
from ajour.domain.orders import OrderState


class PaymentOrder(CompanyResource):
    __tablename__ = "payment_orders"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "state_changed_at", "number"),
        Index(None, "company_id", "payee_inn"),
        Index(None, "company_id", "due_date", postgresql_where=text("state = 'awaiting'")),
    )

    number: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payee: Mapped[str]
    payee_inn: Mapped[str]
    payee_kpp: Mapped[str | None]
    amount_kopecks: Mapped[int]
    purpose: Mapped[str]
    due_date: Mapped[date]
    is_confidential: Mapped[bool] = mapped_column(default=False)
    is_single_tax_payment: Mapped[bool] = mapped_column(default=False)
    source_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    created_at: Mapped[datetime]

    # The payee's bank details.
    bank_name: Mapped[str | None]
    bank_bik: Mapped[str | None]
    bank_account: Mapped[str | None]
    bank_correspondent_account: Mapped[str | None]

    state: Mapped[OrderState] = mapped_column(default=OrderState.AWAITING)
    state_changed_at: Mapped[datetime]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reject_reason: Mapped[str | None]
    # The date on which a bank statement shows the payment.
    paid_at: Mapped[date | None]

    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="joined", innerjoin=True)
    decider: Mapped[User | None] = relationship(foreign_keys=decided_by, lazy="joined")

    @property
    def decided_at(self) -> datetime | None:
        return self.state_changed_at if self.decided_by else None
