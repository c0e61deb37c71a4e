from datetime import date, datetime
from uuid import UUID

from ajour.domain.demands import DemandState
from ajour.schemas.base import ApiModel, CalendarDate, LongText, PageQuery, ShortText
from ajour.schemas.media import MediaResponse


class DemandCreate(ApiModel):
    authority: ShortText
    summary: LongText
    received_at: CalendarDate
    response_due_date: CalendarDate | None = None
    media_id: UUID | None = None


class DemandUpdate(ApiModel):
    """An omitted field keeps its value."""

    state: DemandState | None = None
    response_due_date: CalendarDate | None = None


class DemandListQuery(PageQuery):
    is_open: bool = False


class DemandResponse(ApiModel):
    id: UUID
    company_id: UUID
    authority: str
    summary: str
    received_at: date
    response_due_date: date | None
    state: DemandState
    needs_documents: bool
    media_id: UUID | None
    media: MediaResponse | None
    created_at: datetime


class DemandTermQuery(ApiModel):
    received_at: CalendarDate


class DemandTerm(ApiModel):
    working_day_count: int
    due_date: date
