from typing import Self
from uuid import UUID

from pydantic import model_validator

from ajour.domain.roles import Permission, Role
from ajour.schemas.base import ApiModel, ShortText
from ajour.schemas.users import UserContact


class MembershipResponse(ApiModel):
    id: UUID
    company_id: UUID
    user_id: UUID
    user: UserContact
    role: Role
    is_substitute: bool
    is_invited: bool


class GrantedAccess(ApiModel):
    """What the user's memberships allow. The app deletes the cached data that it no longer covers."""

    permissions_by_company: dict[UUID, list[Permission]]


class MembershipCreate(ApiModel):
    user_id: UUID | None = None
    identifier: ShortText | None = None
    role: Role
    is_substitute: bool = False

    @model_validator(mode="after")
    def validate_user_reference(self) -> Self:
        if (self.user_id is None) == (self.identifier is None):
            raise ValueError("exactly one of userId and identifier is required")
        return self


class MembershipUpdate(ApiModel):
    role: Role
