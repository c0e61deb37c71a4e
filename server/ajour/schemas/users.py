from uuid import UUID

from ajour.domain.language import Language
from ajour.domain.roles import StaffRole
from ajour.schemas.base import ApiModel


class UserSummary(ApiModel):
    """What other users see of an account."""

    id: UUID
    display_name: str
    photo_media_id: UUID | None


class UserResponse(UserSummary):
    auth_id: str
    phone: str | None
    email: str | None
    language: Language
    staff: bool
    staff_role: StaffRole | None
