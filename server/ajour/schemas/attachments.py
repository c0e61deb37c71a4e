from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from ajour.domain.documents import MAX_FILE_COUNT, DocType, ReviewState
from ajour.schemas.base import ApiModel
from ajour.schemas.media import MediaResponse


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
