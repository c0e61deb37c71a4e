from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import Base, CompanyResource
from ajour.db.users import User
from ajour.domain.companies import DEFAULT_GUARANTEE_KOPECKS, CompanyState, Industry, LegalForm, TaxRegime
from ajour.domain.dates import DEFAULT_TIME_ZONE
from ajour.domain.roles import Role


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (Index(None, "inn", unique=True, postgresql_where=text("state <> 'pending'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    legal_form: Mapped[LegalForm]
    inn: Mapped[str]
    name: Mapped[str]
    industry: Mapped[Industry]
    employee_count: Mapped[int]
    monthly_ops: Mapped[int]
    state: Mapped[CompanyState] = mapped_column(default=CompanyState.PENDING)
    fee_override_kopecks: Mapped[int | None]
    guarantee_kopecks: Mapped[int] = mapped_column(default=DEFAULT_GUARANTEE_KOPECKS)
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    kpp: Mapped[str | None]
    oktmo: Mapped[str | None]
    director_name: Mapped[str | None]
    tax_regime: Mapped[TaxRegime | None]
    bank_name: Mapped[str | None]
    bank_bik: Mapped[str | None]
    bank_account: Mapped[str | None]
    bank_correspondent_account: Mapped[str | None]
    created_at: Mapped[datetime]
    # The latest timestamp given to a message of this company; see ajour.core.thread.
    thread_updated_at: Mapped[datetime | None]


class Membership(CompanyResource):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "company_id", "role"), Index(None, "company_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    is_substitute: Mapped[bool] = mapped_column(default=False)
    # Set from the invitation until the user first opens the company. Meanwhile other members see only this value.
    invited_identifier: Mapped[str | None]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
