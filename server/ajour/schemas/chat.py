"""Requests, pages and events of the chat. The message itself is in `ajour.schemas.messages`."""

from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from ajour.domain.messages import MAX_BODY_LENGTH
from ajour.domain.task_routing import TaskTopic
from ajour.schemas.attachments import MessageFiles
from ajour.schemas.base import MAX_YEAR, MIN_YEAR, ApiModel, CalendarDate, Page, PageQuery, SearchQuery, ShortText
from ajour.schemas.messages import MessageResponse
from ajour.schemas.users import UserSummary

Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(MIN_YEAR, 1, 1, tzinfo=UTC), le=datetime(MAX_YEAR, 1, 1, tzinfo=UTC))
]


class SendMessageRequest(MessageFiles):
    company_id: UUID
    client_temp_id: ShortText
    body: str = Field(default="", max_length=MAX_BODY_LENGTH)
    reply_to_id: UUID | None = None
    document_request_id: UUID | None = None
    is_confidential: bool = False
    is_task: bool = False
    task_due: CalendarDate | None = None
    task_topic: TaskTopic | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and not self.attachments:
            raise ValueError("body and attachments are both empty")
        if not self.is_task and (self.task_due or self.task_topic):
            raise ValueError("taskDue and taskTopic require isTask=true")
        return self


class SendMessageAck(ApiModel):
    message: MessageResponse


class EmptyAck(ApiModel):
    pass


class TypingRequest(ApiModel):
    company_id: UUID
    is_confidential: bool = False


class TypingEvent(ApiModel):
    company_id: UUID
    user: UserSummary


class MessageListQuery(PageQuery):
    """Newest first by default and with `createdBefore`; oldest first with `createdAfter` or `updatedAfter`."""

    query: SearchQuery = ""
    created_before: Timestamp | None = None
    created_after: Timestamp | None = None
    updated_after: Timestamp | None = None


class MessagePage(Page[MessageResponse]):
    sync_cursor: datetime = Field(description="The `updatedAfter` that returns every change made after this page.")
    server_time: datetime


class MessageContext(ApiModel):
    """A message between its neighbors, oldest first."""

    items: list[MessageResponse]
    has_older: bool
    has_newer: bool


class ReadMarkerRequest(ApiModel):
    read_until: Timestamp


class ReadState(ApiModel):
    """Read markers as one user sees them. A client's recipients are the team, and the team's are the clients."""

    own_read_until: datetime | None
    recipient_read_until: datetime | None
    confidential_recipient_read_until: datetime | None


class ReadEvent(ApiModel):
    company_id: UUID
    user_id: UUID
