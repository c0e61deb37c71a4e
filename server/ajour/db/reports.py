from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.media import Media
from ajour.domain.reports import ReportAuthority, ReportForm


class Report(CompanyResource):
    """A report that the team has filed. A retracted one has no file and remains only as its card in the chat."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "company_id", "filed_at", "created_at"),
        Index(None, "form", "period", "company_id", postgresql_where=text("retracted_at IS NULL")),
    )

    title: Mapped[str]
    period: Mapped[str]
    authority: Mapped[ReportAuthority]
    form: Mapped[ReportForm | None]
    filed_at: Mapped[date]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), unique=True)
    created_at: Mapped[datetime]
    retracted_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship(lazy="joined")
