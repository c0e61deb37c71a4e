from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from ajour.domain.document_requests import RequestState
from ajour.domain.documents import DocType
from ajour.schemas.attachments import AttachmentResponse
from ajour.schemas.base import AmountKopecks, ApiModel, CalendarDate, LongText, PageQuery, ShortText

MAX_BATCH_SIZE = 100


class DocumentRequestFields(ApiModel):
    title: ShortText
    due_date: CalendarDate
    comment: LongText | None = None
    doc_type: DocType | None = None
    # Any day of the accounting month. The default is the month of `paid_on`, or else the current month.
    month: CalendarDate | None = None
    counterparty: ShortText | None = None
    amount_kopecks: AmountKopecks | None = None
    paid_on: CalendarDate | None = None
    is_confidential: bool = False


class DocumentRequestCreate(DocumentRequestFields):
    demand_id: UUID | None = None


class RequestBatchCreate(DocumentRequestFields):
    company_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class DocumentRequestListQuery(PageQuery):
    state: RequestState | None = None
    demand_id: UUID | None = None


class DocumentRequestResponse(ApiModel):
    id: UUID
    company_id: UUID
    title: str
    comment: str | None
    doc_type: DocType | None
    month: date
    due_date: date
    counterparty: str | None
    amount_kopecks: int | None
    paid_on: date | None
    demand_id: UUID | None
    is_confidential: bool
    state: RequestState
    return_reason: str | None
    created_at: datetime


class DocumentRequestDetails(DocumentRequestResponse):
    attachments: list[AttachmentResponse]
