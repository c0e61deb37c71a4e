"""The archive of the reports that the team has filed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.activity import record_activity
from ajour.core.chat.cards import post_card
from ajour.core.events import get_company_audience, queue_event
from ajour.core.locks import lock_company
from ajour.core.media import claim_upload
from ajour.core.notifications.cards import delete_card_notifications
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.thread import mark_messages_updated
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.db.reports import Report
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import get_local_date
from ajour.domain.documents import MediaVisibility
from ajour.domain.errors import InvalidInputError
from ajour.domain.notifications import NotificationKind
from ajour.domain.periods import list_contained_periods
from ajour.domain.roles import Permission
from ajour.schemas.reports import ReportCreate, ReportListQuery


async def get_report(
    session: AsyncSession, report_id: UUID, user: User, permission: Permission
) -> tuple[Report, CompanyAccess]:
    return await get_company_resource(session, Report, report_id, user, permission)


async def list_reports(session: AsyncSession, query: ReportListQuery, access: CompanyAccess) -> RowPage[Report]:
    """List the reports that are not retracted, the latest filed first."""
    statement = (
        select(Report)
        .join(Report.media)
        .where(
            Report.company_id == access.company.id,
            Report.retracted_at.is_(None),
            build_search_filter(query.query, Report.title, Report.period, Media.file_name),
        )
    )
    if query.period is not None:
        statement = statement.where(Report.period.in_(list_contained_periods(query.period)))
    if query.authority is not None:
        statement = statement.where(Report.authority == query.authority)
    sort_columns = (Report.filed_at, Report.created_at, Report.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


async def create_report(
    session: AsyncSession, access: CompanyAccess, fields: ReportCreate, *, report_id: UUID, now: datetime
) -> Report:
    """Create the report and post its card, or return the stored report with this `report_id`."""
    await lock_company(session, access.company)
    if stored_report := await session.get(Report, report_id):
        return stored_report
    access.require_active_company()
    if fields.filed_at > get_local_date(now, access.company.time_zone):
        raise InvalidInputError("report_filed_in_future", f"filed_at={fields.filed_at} is after today")
    report = Report(
        **fields.model_dump(by_alias=False),
        id=report_id,
        company_id=access.company.id,
        media=await claim_upload(session, fields.media_id, access, is_confidential=True),
        created_at=now,
    )
    card = Message(body=report.title, is_confidential=True, report=report)
    await post_card(session, access, NotificationKind.REPORT, card, now=now)
    record_activity(session, access, ActivityAction.REPORT_FILED, now=now, subject=report.title, resource_id=report.id)
    queue_event(session, "report:new", report, audience=get_company_audience(report.company_id, is_confidential=True))
    return report


async def retract_report(session: AsyncSession, report_id: UUID, *, user: User, now: datetime) -> Report:
    """Withdraw a wrong upload. Its file becomes unreachable, because it may belong to another client."""
    report, access = await get_report(session, report_id, user, Permission.TEAM)
    await lock_company(session, access.company)
    await session.refresh(report)
    if report.media is None:
        return report
    report.media.visibility = MediaVisibility.REMOVED
    report.media, report.retracted_at = None, now
    is_card = Message.report_id == report.id
    await mark_messages_updated(session, is_card, now=now)
    await delete_card_notifications(session, is_card)
    action = ActivityAction.REPORT_RETRACTED
    record_activity(session, access, action, now=now, subject=report.title, resource_id=report.id)
    audience = get_company_audience(report.company_id, is_confidential=True)
    queue_event(session, "report:update", report, audience=audience)
    return report
