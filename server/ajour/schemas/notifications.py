from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from ajour.domain.notifications import NotificationKind
from ajour.schemas.base import ApiModel, PageQuery
from ajour.schemas.companies import CompanyReference
from ajour.schemas.messages import MessageResponse


class NotificationListQuery(PageQuery):
    is_unread: bool = False


class NotificationResponse(ApiModel):
    """A card, or the latest unread message of a chat. `id` is that of `message`."""

    id: UUID
    kind: NotificationKind
    company: CompanyReference
    message: MessageResponse
    is_read: bool
    is_muted: bool
    created_at: datetime


class InboxReadMarker(ApiModel):
    read_until: AwareDatetime


class NotificationSwitch(ApiModel):
    is_enabled: bool = Field(strict=True)


class NotificationSettingsResponse(ApiModel):
    muted_kinds: list[NotificationKind]


class InboxEvent(ApiModel):
    """Tells the app to fetch the user's notifications again."""
