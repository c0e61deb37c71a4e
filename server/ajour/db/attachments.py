from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.media import Media
from ajour.domain.documents import DocType, MediaVisibility, ReviewState


class Attachment(CompanyResource):
    __tablename__ = "attachments"
    __table_args__ = (
        Index(None, "company_id", "document_date", "created_at"),
        Index(None, "created_at", postgresql_where=text("review_state = 'received'")),
        Index(None, "company_id", postgresql_where=text("review_state = 'received'")),
    )

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), index=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)
    position: Mapped[int] = mapped_column(default=0)
    doc_type: Mapped[DocType | None]
    document_date: Mapped[date]
    counterparty: Mapped[str | None]
    amount_kopecks: Mapped[int | None]
    review_state: Mapped[ReviewState] = mapped_column(default=ReviewState.RECEIVED)
    return_reason: Mapped[str | None]
    # The document was returned, and a replacement was sent.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # The first attachment with the same content, among those that this one's audience can see.
    duplicate_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
    # The file name, the counterparty and the message's body, for build_folded_text_filter. Database triggers set it.
    search_text: Mapped[str] = mapped_column(server_default="", deferred=True)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
    file_name: AssociationProxy[str] = association_proxy("media", "file_name")
    mime: AssociationProxy[str] = association_proxy("media", "mime")
    size_bytes: AssociationProxy[int] = association_proxy("media", "size_bytes")
    page_count: AssociationProxy[int | None] = association_proxy("media", "page_count")
    has_thumbnail: AssociationProxy[bool] = association_proxy("media", "has_thumbnail")

    @property
    def is_confidential(self) -> bool:
        return self.media.visibility is MediaVisibility.CONFIDENTIAL
