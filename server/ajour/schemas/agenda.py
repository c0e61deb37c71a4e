from datetime import date

from ajour.schemas.attachments import AttachmentResponse
from ajour.schemas.base import ApiModel
from ajour.schemas.demands import DemandResponse
from ajour.schemas.document_requests import DocumentRequestResponse
from ajour.schemas.orders import OrderResponse
from ajour.schemas.tax_calendar import DeadlineResponse


class AgendaMonth(ApiModel):
    """The progress of an accounting month, and its unfinished requests."""

    month: date
    sent_count: int
    total_count: int
    requests: list[DocumentRequestResponse]


class AgendaResponse(ApiModel):
    """Each list holds its most urgent items; the counts cover all of them."""

    document_count: int
    order_count: int
    months: list[AgendaMonth]
    returned_documents: list[AttachmentResponse]
    orders: list[OrderResponse]
    demands: list[DemandResponse]
    deadlines: list[DeadlineResponse]
