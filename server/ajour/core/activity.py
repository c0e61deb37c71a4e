"""The append-only log of who requested, sent, reviewed and decided what."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.pagination import RowPage, fetch_page
from ajour.db.activity import ActivityEntry
from ajour.db.companies import Company, Membership
from ajour.db.search import build_search_filter
from ajour.domain.activity import CATEGORY_ACTIONS, ActivityAction
from ajour.schemas.activity import ActivityListQuery


def record_activity(
    session: AsyncSession,
    source: CompanyAccess | Company,
    action: ActivityAction,
    *,
    now: datetime,
    subject: str = "",
    resource_id: UUID | None = None,
    amount_kopecks: int | None = None,
    reason: str | None = None,
    membership: Membership | None = None,
) -> None:
    """Add an entry to the current transaction. `source` is the acting user's access, or the company for a job.

    `subject` is a title, payee or file name. An access change passes `membership` instead of a person's name: an entry
    cannot be edited, so a name in it would outlive the deletion of that account.
    """
    entry = ActivityEntry(
        action=action,
        subject=subject,
        resource_id=resource_id,
        amount_kopecks=amount_kopecks,
        reason=reason,
        created_at=now,
    )
    if isinstance(source, CompanyAccess):
        entry.company_id, entry.actor_id, entry.actor_role = source.company.id, source.user.id, source.role
    else:
        entry.company_id = source.id
    if membership is not None:
        entry.subject_role = membership.role
        # Naming an invited user would reveal who owns any phone number or e-mail address.
        entry.subject_user_id = None if membership.invited_identifier else membership.user_id
    session.add(entry)


async def list_activity(session: AsyncSession, company: Company, query: ActivityListQuery) -> RowPage[ActivityEntry]:
    statement = select(ActivityEntry).where(
        ActivityEntry.company_id == company.id,
        build_search_filter(query.query, ActivityEntry.subject, ActivityEntry.reason),
    )
    if query.category is not None:
        statement = statement.where(ActivityEntry.action.in_(CATEGORY_ACTIONS[query.category]))
    sort_columns = (ActivityEntry.created_at, ActivityEntry.sequence_number)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)
