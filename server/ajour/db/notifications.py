from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import Base
from ajour.domain.notifications import NotificationKind
from ajour.domain.reminders import ReminderReason


class Notification(Base):
    """Tells one user of a card in a company's chat. A written message has no row: its read marker is enough."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("read_at IS NULL")),
    )

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[NotificationKind]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class NotificationSettings(Base):
    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    muted_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The inbox omits the unread chat messages created up to this time.
    messages_dismissed_until: Mapped[datetime | None]


class Reminder(Base):
    """The claim on one reminder by mail or SMS, which keeps every other run of the job from sending it."""

    __tablename__ = "reminders"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reason: Mapped[ReminderReason] = mapped_column(primary_key=True)
    attempted_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=1)
    is_sent: Mapped[bool] = mapped_column(default=False)
