"""The reports that a staff member's clients have yet to file."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from itertools import groupby, islice
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import build_access_filter
from ajour.core.tax_calendar.deadlines import (
    OVERDUE_LOOKBACK,
    CalendarEntry,
    build_deadline_response,
    build_filed_report_filter,
)
from ajour.core.tax_calendar.profiles import load_tax_profiles
from ajour.db.companies import Company
from ajour.db.reports import Report
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.periods import normalize_period
from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import TaxProfile, list_deadlines
from ajour.domain.tax_calendar.rules import Obligation, TaxStatus
from ajour.schemas.base import Page
from ajour.schemas.tax_calendar import DeadlineListQuery, DeadlineResponse

LOOKAHEAD = timedelta(days=60)
EVERY_STATUS: TaxProfile = dict.fromkeys(TaxStatus, date.min)

# For a form and a normalized period, the indexes of the companies that filed it.
FilerIndexes = defaultdict[tuple[Obligation | None, str], set[int]]


async def list_staff_deadlines(
    session: AsyncSession, user: User, query: DeadlineListQuery, *, now: datetime
) -> Page[DeadlineResponse]:
    """List the unfiled reports of `user`'s clients, the earliest due date first."""
    statement = select(Company).where(
        Company.state == CompanyState.ACTIVE,
        build_access_filter(user, Company.id),
        build_search_filter(query.query, Company.name, Company.inn),
    )
    companies = (await session.scalars(statement)).all()
    if not companies:
        return Page(items=[], next_cursor=None)
    profiles = await load_tax_profiles(session, companies)
    entries = generate_unfiled_entries(companies, profiles, await load_filer_indexes(session, companies, now), now)
    next_entries = list(islice((entry for entry in entries if entry.id > (query.cursor or "")), query.limit + 1))
    items = [build_deadline_response(entry, report_media=None) for entry in next_entries[: query.limit]]
    return Page(items=items, next_cursor=items[-1].id if len(next_entries) > query.limit else None)


async def load_filer_indexes(session: AsyncSession, companies: Sequence[Company], now: datetime) -> FilerIndexes:
    """A manager's list covers every report of the firm, and integers decode many times faster than UUIDs."""
    company_ids = literal([company.id for company in companies], ARRAY(Uuid))
    clients = func.unnest(company_ids).table_valued("id", with_ordinality="ordinal").render_derived()
    rows = await session.execute(
        select(Report.form, Report.period, func.array_agg(clients.c.ordinal - 1))
        .join(clients, clients.c.id == Report.company_id)
        .where(build_filed_report_filter(now))
        .group_by(Report.form, Report.period)
    )
    filer_indexes: FilerIndexes = defaultdict(set)
    for form, period, indexes in rows:
        filer_indexes[form, normalize_period(period)].update(indexes)
    return filer_indexes


def generate_unfiled_entries(
    companies: Sequence[Company], profiles: dict[UUID, TaxProfile], filer_indexes: FilerIndexes, now: datetime
) -> Iterator[CalendarEntry]:
    """Yield the entries in the order of their ids, building those of one due date at a time."""
    local_dates = {index: get_local_date(now, company.time_zone) for index, company in enumerate(companies)}
    first_day, last_day = min(local_dates.values()) - OVERDUE_LOOKBACK, max(local_dates.values()) + LOOKAHEAD
    for _, deadlines in groupby(list_deadlines(EVERY_STATUS, first_day, last_day), lambda deadline: deadline.due_date):
        entries = [
            CalendarEntry(companies[index], deadline, state, report_media_id=None)
            for deadline in deadlines
            if isinstance(deadline.obligation, ReportForm)
            for index in local_dates.keys() - filer_indexes[deadline.obligation, normalize_period(deadline.period)]
            if (state := deadline.get_state(local_dates[index], is_filed=False))
            and deadline.applies_to(profiles[companies[index].id])
        ]
        yield from sorted(entries, key=lambda entry: entry.id)
