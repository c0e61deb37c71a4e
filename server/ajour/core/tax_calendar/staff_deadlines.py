"""The reports that a staff member's clients have yet to file."""

from datetime import date, datetime, timedelta
from functools import reduce
from operator import add
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    case,
    column,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import build_access_filter
from ajour.core.tax_calendar.deadlines import OVERDUE_LOOKBACK, CalendarEntry, build_deadline_response
from ajour.core.tax_calendar.profiles import STATUS_FILTERS, load_tax_profiles
from ajour.db.companies import Company
from ajour.db.reports import Report
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.periods import list_period_aliases
from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import Deadline, build_permanent_profile, list_deadlines
from ajour.domain.tax_calendar.rules import TaxStatus
from ajour.schemas.base import Page
from ajour.schemas.tax_calendar import DeadlineListQuery, DeadlineResponse

LOOKAHEAD = timedelta(days=60)
EVERY_STATUS = build_permanent_profile(TaxStatus)
STATUS_BITS = {status: 1 << index for index, status in enumerate(TaxStatus)}
# From the start of a date in any time zone to after its end in every other.
TIME_ZONE_MARGIN = timedelta(days=3)
BATCH_GROWTH_FACTOR = 8
# The parameter `deadlines`, a list of the results of serialize_deadline, as a table.
DEADLINE_RECORDS = (
    func.jsonb_to_recordset(bindparam("deadlines", type_=JSONB))
    .table_valued(
        column("deadline_index", Integer),
        column("form", Text),
        column("period", Text),
        column("period_aliases", ARRAY(Text)),
        column("due_date", Text),
        column("created_before", DateTime(timezone=True)),
        column("status_mask", Integer),
    )
    .render_derived(with_types=True)
)
# Sorted, so that PostgreSQL stops at the due date that fills a batch.
DEADLINES = select(DEADLINE_RECORDS).order_by(DEADLINE_RECORDS.c.due_date).subquery("deadlines")


async def list_staff_deadlines(
    session: AsyncSession, user: User, query: DeadlineListQuery, *, now: datetime
) -> Page[DeadlineResponse]:
    """List the unfiled reports of `user`'s clients, the earliest due date first."""
    client_filter = (
        (Company.state == CompanyState.ACTIVE)
        & build_access_filter(user, Company.id)
        & build_search_filter(query.query, Company.name, Company.inn)
    )
    entries = await load_unfiled_entries(session, client_filter, query.cursor or "", query.limit + 1, now)
    items = [build_deadline_response(entry, report_media=None) for entry in entries[: query.limit]]
    return Page(items=items, next_cursor=items[-1].id if len(entries) > query.limit else None)


async def load_unfiled_entries(
    session: AsyncSession, client_filter: ColumnElement[bool], cursor: str, min_count: int, now: datetime
) -> list[CalendarEntry]:
    """Return the entries whose ids follow `cursor`, in order: at least `min_count`, or all of them."""
    time_zones = await session.scalars(select(Company.time_zone).where(client_filter).distinct())
    local_dates = {time_zone: get_local_date(now, time_zone) for time_zone in time_zones}
    if not local_dates:
        return []
    deadlines = list_report_deadlines(min(local_dates.values()), max(local_dates.values()))
    parameters = {"deadlines": [serialize_deadline(index, deadline) for index, deadline in enumerate(deadlines)]}
    entries: list[CalendarEntry] = []
    batch_size = min_count
    while True:
        rows = (await session.execute(select_candidates(client_filter, cursor, batch_size), parameters)).all()
        profiles = await load_tax_profiles(session, [row.Company for row in rows])
        for company, deadline_index, _ in rows:
            deadline = deadlines[deadline_index]
            state = deadline.get_state(local_dates[company.time_zone], is_filed=False)
            if state and deadline.applies_to(profiles[company.id]):
                entries.append(CalendarEntry(company, deadline, state, report_media_id=None))
        if len(entries) >= min_count or len(rows) < batch_size:
            return entries
        cursor, batch_size = rows[-1].entry_id, batch_size * BATCH_GROWTH_FACTOR


def list_report_deadlines(earliest_today: date, latest_today: date) -> list[Deadline]:
    """List the report deadlines that can need attention in a company whose local date is in the given range."""
    return [
        deadline
        for deadline in list_deadlines(EVERY_STATUS, earliest_today - OVERDUE_LOOKBACK, latest_today + LOOKAHEAD)
        if isinstance(deadline.obligation, ReportForm) and deadline.get_state(earliest_today, is_filed=False)
    ]


def serialize_deadline(index: int, deadline: Deadline) -> dict[str, object]:
    return {
        "deadline_index": index,
        "form": deadline.obligation,
        "period": deadline.period,
        "period_aliases": list_period_aliases(deadline.period),
        "due_date": str(deadline.due_date),
        "created_before": str(deadline.due_date + TIME_ZONE_MARGIN),
        "status_mask": sum(STATUS_BITS[status] for status in deadline.statuses),
    }


def select_candidates(client_filter: ColumnElement[bool], cursor: str, limit: int) -> Select[Company, int, str]:
    """Pair each of DEADLINES with the clients that have its statuses and lack its report, by CalendarEntry.id.

    A candidate is not an entry if the client had one of the statuses only at another time.
    """
    status_mask = reduce(add, (case((STATUS_FILTERS[status], bit), else_=0) for status, bit in STATUS_BITS.items()))
    clients = (
        select(Company.id, Company.created_at, status_mask.label("status_mask")).where(client_filter).cte("clients")
    )
    clients = clients.prefix_with("MATERIALIZED")  # Otherwise PostgreSQL filters the companies for each deadline.
    has_statuses = clients.c.status_mask.bitwise_and(DEADLINES.c.status_mask) == DEADLINES.c.status_mask
    can_apply = has_statuses & (clients.c.created_at < DEADLINES.c.created_before)
    # The first comparison spares building most of the ids.
    is_after_cursor = (DEADLINES.c.due_date.collate("C") > cursor) | (build_entry_id(clients.c.id) > cursor)
    filer_ids = select(Report.company_id).where(
        Report.form == DEADLINES.c.form,
        Report.period == any_(DEADLINES.c.period_aliases),
        Report.retracted_at.is_(None),
    )
    company_ids = (
        select(clients.c.id)
        .where(can_apply, is_after_cursor)
        .correlate(DEADLINES)
        # EXCEPT reads a deadline's reports once. NOT EXISTS can get a plan that looks up each client's separately.
        .except_(filer_ids.correlate(DEADLINES))
        .order_by("id")
        .limit(limit)
        .lateral()
    )
    candidates = (
        select(company_ids.c.id, DEADLINES.c.deadline_index, build_entry_id(company_ids.c.id).label("entry_id"))
        .join_from(DEADLINES, company_ids, true())
        .order_by(DEADLINES.c.due_date, "entry_id")
        .limit(limit)
        .subquery()
    )
    return (
        select(Company, candidates.c.deadline_index, candidates.c.entry_id)
        .join(candidates, candidates.c.id == Company.id)
        .order_by(candidates.c.entry_id)
    )


def build_entry_id(company_id: ColumnElement[UUID]) -> ColumnElement[str]:
    """Build CalendarEntry.id for a row of DEADLINES, with the collation that sorts as Python does."""
    parts = (DEADLINES.c.due_date, company_id, DEADLINES.c.form, DEADLINES.c.period)
    return func.concat_ws("/", *parts, type_=Text).collate("C")
