"""A company's tax deadlines with their filing state."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.tax_calendar.profiles import load_tax_profiles
from ajour.db.companies import Company
from ajour.db.media import Media
from ajour.db.reports import Report
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.periods import normalize_period
from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import Deadline, DeadlineState, list_deadlines
from ajour.domain.tax_calendar.rules import Obligation, TaxPayment
from ajour.schemas.tax_calendar import DeadlineResponse

OVERDUE_LOOKBACK = timedelta(days=365)
CALENDAR_LOOKAHEAD = timedelta(days=183)


@dataclass(frozen=True)
class CalendarEntry:
    company: Company
    deadline: Deadline
    state: DeadlineState
    report_media_id: UUID | None

    @property
    def id(self) -> str:
        """Sorts by date and then by company, so it is also the cursor of the staff's list."""
        return f"{self.deadline.due_date}/{self.company.id}/{self.deadline.obligation}/{self.deadline.period}"

    @property
    def is_report(self) -> bool:
        return isinstance(self.deadline.obligation, ReportForm)


async def list_calendar_entries(
    session: AsyncSession, companies: Sequence[Company], *, now: datetime
) -> list[CalendarEntry]:
    """List the overdue reports and the coming deadlines of the active `companies`, each company's by date."""
    clients = [company for company in companies if company.state is CompanyState.ACTIVE]
    profiles = await load_tax_profiles(session, clients)
    media_ids = await load_report_media_ids(session, list(profiles), now)
    entries = []
    for company in clients:
        today = get_local_date(now, company.time_zone)
        for deadline in list_deadlines(profiles[company.id], today - OVERDUE_LOOKBACK, today + CALENDAR_LOOKAHEAD):
            media_id = media_ids.get((company.id, deadline.obligation, normalize_period(deadline.period)))
            if state := deadline.get_state(today, is_filed=media_id is not None):
                entries.append(CalendarEntry(company, deadline, state, media_id))
    return entries


async def load_report_media_ids(
    session: AsyncSession, company_ids: list[UUID], now: datetime
) -> dict[tuple[UUID, Obligation, str], UUID]:
    """Map a company, a form and a normalized period to the media id of the latest such report."""
    # A deadline falls in its period's year or in the next one.
    first_year = (now - OVERDUE_LOOKBACK).year - 1
    reports = await session.execute(
        select(Report.company_id, Report.form, Report.period, Report.media_id)
        .where(Report.company_id.in_(company_ids), Report.period >= str(first_year), Report.retracted_at.is_(None))
        .order_by(Report.created_at)
    )
    return {(row.company_id, row.form, normalize_period(row.period)): row.media_id for row in reports}


async def build_deadline_responses(session: AsyncSession, entries: list[CalendarEntry]) -> list[DeadlineResponse]:
    files = await session.scalars(select(Media).where(Media.id.in_({entry.report_media_id for entry in entries})))
    files_by_id: dict[UUID | None, Media] = {media.id: media for media in files}
    return [build_deadline_response(entry, files_by_id.get(entry.report_media_id)) for entry in entries]


def build_deadline_response(entry: CalendarEntry, report_media: Media | None) -> DeadlineResponse:
    deadline = entry.deadline
    return DeadlineResponse(
        id=entry.id,
        company=entry.company,
        form=deadline.obligation if isinstance(deadline.obligation, ReportForm) else None,
        payment=deadline.obligation if isinstance(deadline.obligation, TaxPayment) else None,
        period=deadline.period,
        due_date=deadline.due_date,
        state=entry.state,
        is_conditional=deadline.is_conditional,
        is_provisional=deadline.is_provisional,
        report_media=report_media,
    )
