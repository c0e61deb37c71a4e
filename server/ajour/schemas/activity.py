from datetime import datetime
from uuid import UUID

from ajour.domain.activity import ActivityAction, ActivityCategory
from ajour.domain.roles import Role
from ajour.schemas.base import ApiModel, PageQuery, SearchQuery
from ajour.schemas.users import UserSummary


class ActivityListQuery(PageQuery):
    query: SearchQuery = ""
    category: ActivityCategory | None = None


class ActivityEntryResponse(ApiModel):
    """`actor` is null for an action of the server's own, such as an order's expiry."""

    id: UUID
    action: ActivityAction
    actor: UserSummary | None
    actor_role: Role | None
    resource_id: UUID | None
    subject: str
    subject_user: UserSummary | None
    subject_role: Role | None
    amount_kopecks: int | None
    reason: str | None
    created_at: datetime
