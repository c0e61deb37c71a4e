from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.media import Media
from ajour.domain.documents import DocType, ReviewState


class Attachment(CompanyResource):
    __tablename__ = "attachments"
    __table_args__ = (Index(None, "company_id", "document_date", "created_at"),)

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), index=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)
    position: Mapped[int] = mapped_column(default=0)
    doc_type: Mapped[DocType | None]
    document_date: Mapped[date]
    counterparty: Mapped[str | None]
    amount_kopecks: Mapped[int | None]
    review_state: Mapped[ReviewState] = mapped_column(default=ReviewState.RECEIVED)
    return_reason: Mapped[str | None]
    created_at: Mapped[datetime]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
    file_name: AssociationProxy[str] = association_proxy("media", "file_name")
    mime: AssociationProxy[str] = association_proxy("media", "mime")
    size_bytes: AssociationProxy[int] = association_proxy("media", "size_bytes")
    page_count: AssociationProxy[int | None] = association_proxy("media", "page_count")
    has_thumbnail: AssociationProxy[bool] = association_proxy("media", "has_thumbnail")
