from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.attachments import Attachment
from ajour.db.base import Base, CompanyResource
from ajour.db.bot_jobs import BotJob
from ajour.db.demands import Demand
from ajour.db.document_requests import DocumentRequest
from ajour.db.orders import PaymentOrder
from ajour.db.reports import Report
from ajour.db.users import User
from ajour.domain.messages import MessageKind, TaskState
from ajour.domain.roles import Role, StaffRole


class Message(CompanyResource):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("company_id", "author_id", "client_temp_id"),
        Index(None, "company_id", "created_at"),
        Index(None, "company_id", "updated_at"),
        Index(None, "task_state", "company_id", postgresql_where=text("task_state IS NOT NULL")),
        Index(None, "updated_at", postgresql_where=text("task_state = 'done'")),
        # Partial, so that a message without a card writes to none of them.
        Index(None, "bot_job_id", postgresql_where=text("bot_job_id IS NOT NULL")),
        Index(None, "report_id", postgresql_where=text("report_id IS NOT NULL")),
        Index(None, "demand_id", postgresql_where=text("demand_id IS NOT NULL")),
        Index(None, "order_id", postgresql_where=text("order_id IS NOT NULL")),
        Index(None, "document_request_id", unique=True, postgresql_where=text("document_request_id IS NOT NULL")),
    )

    kind: Mapped[MessageKind]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    author_role: Mapped[Role | None]
    body: Mapped[str] = mapped_column(default="")
    is_confidential: Mapped[bool]
    client_temp_id: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    # A reply stores what it quotes. `quote_text` becomes null when the quoted message is deleted.
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    quote_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    quote_text: Mapped[str | None]

    system_code: Mapped[str | None]
    system_values: Mapped[dict[str, str | int] | None] = mapped_column(JSONB(none_as_null=True))

    task_state: Mapped[TaskState | None]
    task_due: Mapped[date | None]
    assignee_role: Mapped[StaffRole | None]
    task_closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    author: Mapped[User | None] = relationship(foreign_keys=author_id, lazy="selectin")
    quote_author: Mapped[User | None] = relationship(foreign_keys=quote_author_id, lazy="selectin")
    task_closed_by: Mapped[User | None] = relationship(foreign_keys=task_closed_by_id, lazy="selectin")
    attachments: Mapped[list[Attachment]] = relationship(order_by=Attachment.position, lazy="selectin")

    # A card: the resource that the message shows, if any.
    bot_job_id: Mapped[UUID | None] = mapped_column(ForeignKey("bot_jobs.id"))
    bot_job: Mapped[BotJob | None] = relationship(lazy="selectin")
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    report: Mapped[Report | None] = relationship(lazy="selectin")
    demand_id: Mapped[UUID | None] = mapped_column(ForeignKey("demands.id"))
    demand: Mapped[Demand | None] = relationship(lazy="selectin")
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_orders.id"))
    order: Mapped[PaymentOrder | None] = relationship(lazy="selectin")
    document_request_id: Mapped[UUID | None] = mapped_column(ForeignKey("document_requests.id"))
    document_request: Mapped[DocumentRequest | None] = relationship(lazy="selectin")

    @property
    def is_task(self) -> bool:
        return self.task_state is not None

    @property
    def visible_attachments(self) -> list[Attachment]:
        """The files of a deleted message leave the chat and stay in the archive."""
        return [] if self.deleted_at else self.attachments


class ReadMarker(Base):
    """The user has read the company's messages created up to `read_until`."""

    __tablename__ = "read_markers"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    read_until: Mapped[datetime]
