from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.roles import Role


class ActivityEntry(CompanyResource):
    """A row of the activity log. A database trigger refuses UPDATE, DELETE and TRUNCATE on this table."""

    __tablename__ = "activity_entries"
    __table_args__ = (Index(None, "company_id", "created_at"), Index(None, "company_id", "action", "created_at"))

    sequence_number: Mapped[int] = mapped_column(Identity(always=True))
    action: Mapped[ActivityAction]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    actor_role: Mapped[Role | None]
    resource_id: Mapped[UUID | None]
    subject: Mapped[str]
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject_role: Mapped[Role | None]
    amount_kopecks: Mapped[int | None]
    reason: Mapped[str | None]
    created_at: Mapped[datetime]

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="selectin")
    subject_user: Mapped[User | None] = relationship(foreign_keys=subject_user_id, lazy="selectin")
