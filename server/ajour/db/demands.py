from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.media import Media
from ajour.domain.demands import DemandState


class Demand(CompanyResource):
    """A regulator's demand, which the team answers."""

    __tablename__ = "demands"
    __table_args__ = (Index(None, "company_id", "received_at", "created_at"),)

    authority: Mapped[str]
    summary: Mapped[str]
    received_at: Mapped[date]
    response_due_date: Mapped[date | None]
    state: Mapped[DemandState] = mapped_column(default=DemandState.RECEIVED)
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), unique=True)
    created_at: Mapped[datetime]

    media: Mapped[Media | None] = relationship(lazy="joined")
