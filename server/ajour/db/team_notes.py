from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import CompanyResource
from ajour.db.users import User


class TeamNote(CompanyResource):
    """What a substitute needs to know about a client. The client never sees it."""

    __tablename__ = "team_notes"
    __table_args__ = (Index(None, "company_id", "updated_at"),)

    body: Mapped[str]
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]

    editor: Mapped[User] = relationship(lazy="joined", innerjoin=True)
