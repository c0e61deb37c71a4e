from uuid import UUID

from ajour.domain.messages import TaskState
from ajour.domain.roles import StaffRole
from ajour.schemas.base import ApiModel, PageQuery
from ajour.schemas.messages import MessageResponse


class TaskListQuery(PageQuery):
    state: TaskState = TaskState.OPEN
    company_id: UUID | None = None
    is_mine: bool = False


class TaskUpdate(ApiModel):
    state: TaskState | None = None
    assignee_role: StaffRole | None = None


class TaskResponse(MessageResponse):
    company_name: str
    company_time_zone: str
