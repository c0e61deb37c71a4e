from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, exists
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.document_requests import DocumentRequest
from ajour.db.media import Media
from ajour.domain.demands import DemandState
from ajour.domain.document_requests import OUTSTANDING_REQUEST_STATES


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

    @declared_attr
    @classmethod
    def needs_documents(cls) -> Mapped[bool]:
        """Whether the client has yet to send a document that was requested for this demand."""
        is_outstanding = DocumentRequest.state.in_(OUTSTANDING_REQUEST_STATES)
        has_request = exists().where(DocumentRequest.demand_id == cls.id, is_outstanding)
        return column_property(has_request.correlate_except(DocumentRequest), expire_on_flush=False)
