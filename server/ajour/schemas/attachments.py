from datetime import date, datetime
from uuid import UUID

from ajour.domain.documents import DocType, ReviewState
from ajour.schemas.media import MediaResponse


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
    created_at: datetime
