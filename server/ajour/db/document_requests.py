from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import Base, CompanyResource
from ajour.domain.document_requests import RequestState
from ajour.domain.documents import DocType


class DocumentRequest(CompanyResource):
    __tablename__ = "document_requests"
    __table_args__ = (Index(None, "company_id", "month", "created_at"), Index(None, "company_id", "state"))

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    comment: Mapped[str | None]
    doc_type: Mapped[DocType | None]
    month: Mapped[date]  # The first day of the accounting month that the document belongs to.
    due_date: Mapped[date]
    counterparty: Mapped[str | None]
    amount_kopecks: Mapped[int | None]
    paid_on: Mapped[date | None]
    demand_id: Mapped[UUID | None] = mapped_column(ForeignKey("demands.id"), index=True)
    is_confidential: Mapped[bool]
    state: Mapped[RequestState] = mapped_column(default=RequestState.OPEN)
    return_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class RequestAnswer(Base):
    """Links a request to a file that answers it."""

    __tablename__ = "request_answers"

    attachment_id: Mapped[UUID] = mapped_column(ForeignKey("attachments.id", ondelete="CASCADE"), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("document_requests.id"), index=True)
