"""Tax deadlines with their filing state: one company's calendar, and the staff's list across clients."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from heapq import nsmallest
from uuid import UUID

from sqlalchemy import JSON, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import build_access_filter
from ajour.core.tax_calendar.profiles import load_tax_profiles
from ajour.db.companies import Company
from ajour.db.media import Media
from ajour.db.reports import Report
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.periods import normalize_period
from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import Deadline, DeadlineState, list_deadlines
from ajour.domain.tax_calendar.rules import TaxPayment
from ajour.schemas.base import Page
from ajour.schemas.tax_calendar import DeadlineListQuery, DeadlineResponse

OVERDUE_LOOKBACK = timedelta(days=365)
CALENDAR_LOOKAHEAD = timedelta(days=183)
STAFF_LOOKAHEAD = timedelta(days=60)


@dataclass(frozen=True)
class CalendarEntry:
    company: Company
    deadline: Deadline
    state: DeadlineState
    report_media_id: str | None

    @property
    def id(self) -> str:
        """Sorts by date and then by company, so it is also the cursor of the staff's list."""
        return f"{self.deadline.due_date}/{self.company.id}/{self.deadline.obligation}/{self.deadline.period}"

    @property
    def is_report(self) -> bool:
        return isinstance(self.deadline.obligation, ReportForm)


async def list_staff_deadlines(
    session: AsyncSession, user: User, query: DeadlineListQuery, *, now: datetime
) -> Page[DeadlineResponse]:
    """List the unfiled reports of `user`'s clients, the earliest due date first."""
    companies = await session.scalars(
        select(Company).where(
            build_access_filter(user, Company.id), build_search_filter(query.query, Company.name, Company.inn)
        )
    )
    entries = await list_calendar_entries(session, companies.all(), now=now, lookahead=STAFF_LOOKAHEAD)
    unfiled_entries = {entry.id: entry for entry in entries if entry.is_report and entry.report_media_id is None}
    next_ids = nsmallest(query.limit + 1, (entry_id for entry_id in unfiled_entries if entry_id > (query.cursor or "")))
    page_ids = next_ids[: query.limit]
    return Page(
        items=await build_deadline_responses(session, [unfiled_entries[entry_id] for entry_id in page_ids]),
        next_cursor=page_ids[-1] if len(next_ids) > query.limit else None,
    )


async def list_calendar_entries(
    session: AsyncSession, companies: Sequence[Company], *, now: datetime, lookahead: timedelta = CALENDAR_LOOKAHEAD
) -> list[CalendarEntry]:
    """List the overdue reports and the coming deadlines of the active `companies`, each company's by date."""
    clients = [company for company in companies if company.state is CompanyState.ACTIVE]
    profiles = await load_tax_profiles(session, clients)
    # A deadline falls in its period's year or in the next one.
    media_ids = await load_report_media_ids(session, list(profiles), first_year=(now - OVERDUE_LOOKBACK).year - 1)
    entries = []
    for company in clients:
        today = get_local_date(now, company.time_zone)
        company_media_ids = media_ids.get(company.id, {})
        for deadline in list_deadlines(profiles[company.id], today - OVERDUE_LOOKBACK, today + lookahead):
            media_id = company_media_ids.get((deadline.obligation, normalize_period(deadline.period)))
            if state := deadline.get_state(today, is_filed=media_id is not None):
                entries.append(CalendarEntry(company, deadline, state, media_id))
    return entries


async def load_report_media_ids(
    session: AsyncSession, company_ids: list[UUID], *, first_year: int
) -> dict[UUID, dict[tuple[str, str], str]]:
    """For each company, map a form and a normalized period to the media id of the latest such report."""
    # One JSON row for each company decodes several times faster than a typed row for each report.
    report = func.json_build_array(Report.form, Report.period, Report.media_id)
    rows = await session.execute(
        select(Report.company_id, func.json_agg(report, type_=JSON).aggregate_order_by(Report.created_at))
        .where(Report.company_id.in_(company_ids), Report.period >= str(first_year), Report.retracted_at.is_(None))
        .group_by(Report.company_id)
    )
    return {
        company_id: {(form, normalize_period(period)): media_id for form, period, media_id in reports}
        for company_id, reports in rows
    }


async def build_deadline_responses(session: AsyncSession, entries: list[CalendarEntry]) -> list[DeadlineResponse]:
    files = await session.scalars(select(Media).where(Media.id.in_({entry.report_media_id for entry in entries})))
    files_by_id: dict[str | None, Media] = {str(media.id): media for media in files}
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
