from datetime import datetime

from pydantic import Field

from ajour.domain.companies import CompanyState
from ajour.domain.messages import MAX_UNREAD_COUNT
from ajour.schemas.base import ApiModel, PageQuery, SearchQuery
from ajour.schemas.companies import CompanyResponse
from ajour.schemas.messages import MessageResponse


class CompanyListQuery(PageQuery):
    query: SearchQuery = ""
    state: CompanyState | None = None
    is_unanswered: bool = False


class CompanyListItem(CompanyResponse):
    unread_count: int = Field(le=MAX_UNREAD_COUNT, description="The maximum stands for that many or more.")
    open_task_count: int
    waiting_since: datetime | None
    has_open_demand: bool
    last_message: MessageResponse | None


class CompanyCounts(ApiModel):
    unanswered_count: int
    pending_count: int
    suspended_count: int
