from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ajour.domain.periods import PERIOD_PATTERN
from ajour.domain.reports import ReportAuthority, ReportForm
from ajour.schemas.base import ApiModel, CalendarDate, PageQuery, SearchQuery, ShortText
from ajour.schemas.media import MediaResponse

ReportPeriod = Annotated[str, Field(pattern=PERIOD_PATTERN)]


class ReportCreate(ApiModel):
    title: ShortText
    period: ReportPeriod
    authority: ReportAuthority
    form: ReportForm | None = None
    filed_at: CalendarDate
    media_id: UUID


class ReportListQuery(PageQuery):
    query: SearchQuery = ""
    period: ReportPeriod | None = Field(default=None, description="Also matches the quarters and months inside it.")
    authority: ReportAuthority | None = None


class ReportResponse(ApiModel):
    id: UUID
    company_id: UUID
    title: str
    period: str
    authority: ReportAuthority
    form: ReportForm | None
    filed_at: date
    media_id: UUID | None
    media: MediaResponse | None
    created_at: datetime
    retracted_at: datetime | None
