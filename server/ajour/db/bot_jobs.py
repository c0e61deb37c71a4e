from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import Base, CompanyResource
from ajour.db.media import Media
from ajour.domain.payroll.kinds import BotJobState, BotJobType


class BotJob(CompanyResource):
    __tablename__ = "bot_jobs"
    __table_args__ = (Index(None, "company_id", "created_at", "id"), Index(None, "company_id", "type", "number"))

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[BotJobType]
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # None for a job about several employees.
    employee_name: Mapped[str | None]
    absence_id: Mapped[UUID | None] = mapped_column(ForeignKey("absences.id"), index=True)
    is_absence_cancelled: Mapped[bool] = mapped_column(default=False)
    state: Mapped[BotJobState] = mapped_column(default=BotJobState.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    # The document's number among the company's documents of this type.
    number: Mapped[int | None]
    net_kopecks: Mapped[int | None]
    result_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    error: Mapped[str | None]
    error_values: Mapped[dict[str, str | int]] = mapped_column(JSONB, default=dict)

    result_media: Mapped[Media | None] = relationship(lazy="joined")


class QueuedBotJob(Base):
    """An unfinished job. The process that runs the job holds a lock on this row and deletes it with the result."""

    __tablename__ = "queued_bot_jobs"
    __table_args__ = (Index(None, "company_id", "position"),)

    position: Mapped[int] = mapped_column(Identity(), primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("bot_jobs.id"), unique=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
