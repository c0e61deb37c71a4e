from datetime import date

from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import DeadlineState
from ajour.domain.tax_calendar.rules import TaxPayment
from ajour.schemas.base import ApiModel, PageQuery, SearchQuery
from ajour.schemas.companies import CompanyReference
from ajour.schemas.media import MediaResponse


class DeadlineListQuery(PageQuery):
    query: SearchQuery = ""


class DeadlineResponse(ApiModel):
    """Exactly one of `form` and `payment` is set. `report_media` is the file of a filed form."""

    id: str
    company: CompanyReference
    form: ReportForm | None
    payment: TaxPayment | None
    period: str
    due_date: date
    state: DeadlineState
    is_conditional: bool
    is_provisional: bool
    report_media: MediaResponse | None


class TaxCalendarResponse(ApiModel):
    deadlines: list[DeadlineResponse]
