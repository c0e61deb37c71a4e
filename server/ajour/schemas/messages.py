from datetime import date, datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from ajour.domain.messages import MessageKind, TaskState
from ajour.domain.roles import Role, StaffRole
from ajour.schemas.attachments import AttachmentResponse
from ajour.schemas.base import ApiModel
from ajour.schemas.demands import DemandResponse
from ajour.schemas.document_requests import DocumentRequestResponse
from ajour.schemas.orders import OrderResponse
from ajour.schemas.payroll.bot_jobs import BotJobResponse
from ajour.schemas.reports import ReportResponse
from ajour.schemas.users import UserSummary


class MessageResponse(ApiModel):
    """A default is the value that the field has in every plain text message; see ajour.core.chat.responses."""

    id: UUID
    company_id: UUID
    kind: MessageKind
    author_id: UUID | None
    author: UserSummary | None
    author_role: Role | None
    body: str
    is_confidential: bool
    client_temp_id: str | None
    attachments: list[AttachmentResponse] = Field(
        default_factory=list, validation_alias=AliasChoices("visible_attachments", "attachments")
    )
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None

    reply_to_id: UUID | None = None
    quote_author: UserSummary | None = None
    quote_text: str | None = None

    system_code: str | None = None
    system_values: dict[str, str | int] | None = None

    is_task: bool = False
    task_state: TaskState | None = None
    task_due: date | None = None
    assignee_role: StaffRole | None = None
    task_closed_by: UserSummary | None = None

    # A card: at most one of these is set.
    bot_job: BotJobResponse | None = None
    report: ReportResponse | None = None
    demand: DemandResponse | None = None
    order: OrderResponse | None = None
    document_request: DocumentRequestResponse | None = None
