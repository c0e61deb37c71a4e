from datetime import datetime
from uuid import UUID

from pydantic import Field

from ajour.domain.language import Language
from ajour.domain.roles import StaffRole
from ajour.schemas.base import ApiModel, ShortText


class UserSummary(ApiModel):
    """What other users see of an account."""

    id: UUID
    display_name: str
    photo_media_id: UUID | None


class UserContact(UserSummary):
    phone: str | None
    email: str | None


class UserResponse(UserContact):
    auth_id: str
    language: Language
    staff: bool
    staff_role: StaffRole | None


class ProfileResponse(UserResponse):
    """The signed-in user. `push_token` is that of the requesting device."""

    push_token: str | None


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. A null `push_token` clears it."""

    display_name: ShortText | None = None
    language: Language | None = None
    push_token: str | None = Field(default=None, min_length=1, max_length=500)


class IdentifierConfirmation(ApiModel):
    identifier: ShortText
    code: ShortText


class DeviceResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    is_current: bool
