from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ajour.domain.documents import MAX_FILE_COUNT, DocType, ReviewState
from ajour.schemas.base import AmountKopecks, ApiModel, CalendarDate, PageQuery, SearchQuery, ShortText
from ajour.schemas.companies import CompanyReference
from ajour.schemas.media import MediaResponse
from ajour.schemas.users import UserSummary


class AttachmentInput(ApiModel):
    media_id: UUID
    doc_type: DocType | None = None


class MessageFiles(ApiModel):
    """The fields of `message:send` that describe its files."""

    attachments: list[AttachmentInput] = Field(default_factory=list, max_length=MAX_FILE_COUNT)
    merge_photos: bool = Field(default=False, description="Two or more photos become the pages of one PDF.")
    replaces_attachment_id: UUID | None = Field(default=None, description="The returned document that is sent again.")


class AttachmentResponse(MediaResponse):
    id: UUID
    company_id: UUID
    message_id: UUID
    doc_type: DocType | None
    document_date: date
    counterparty: str | None
    amount_kopecks: int | None
    review_state: ReviewState
    return_reason: str | None
    is_replaced: bool
    is_confidential: bool
    duplicate_of_id: UUID | None
    created_at: datetime


class AttachmentDetails(AttachmentResponse):
    """An attachment outside its message."""

    company: CompanyReference
    sender: UserSummary | None
    message_body: str


class AttachmentSearchQuery(PageQuery):
    query: SearchQuery = ""


class ArchiveQuery(AttachmentSearchQuery):
    doc_type: DocType | None = None
    review_state: ReviewState | None = None
    date_from: date | None = None
    date_to: date | None = None


class ReviewQueueCount(ApiModel):
    count: int


class AttachmentUpdate(ApiModel):
    """An omitted field keeps its value; null clears a type, a counterparty or an amount."""

    doc_type: DocType | None = None
    document_date: CalendarDate | None = None
    counterparty: ShortText | None = None
    amount_kopecks: AmountKopecks | None = None
    review_state: Literal[ReviewState.ACCEPTED, ReviewState.RETURNED] | None = None
    return_reason: ShortText | None = None
    expected_review_state: ReviewState | None = Field(
        default=None, description="The state that the reviewer saw. If it has changed, nothing is written."
    )

    @model_validator(mode="after")
    def validate_fields(self) -> Self:
        if (self.review_state is ReviewState.RETURNED) != (self.return_reason is not None):
            raise ValueError("returnReason is required with reviewState=returned, and refused without it")
        if "document_date" in self.model_fields_set and self.document_date is None:
            raise ValueError("documentDate cannot be null")
        return self
