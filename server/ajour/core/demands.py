"""Regulators' demands, which the team records and answers."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.activity import record_activity
from ajour.core.chat.cards import post_card
from ajour.core.events import get_company_audience, queue_event
from ajour.core.locks import lock_company
from ajour.core.media import claim_upload
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.thread import mark_messages_updated
from ajour.db.demands import Demand
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import get_local_date
from ajour.domain.demands import DemandState
from ajour.domain.errors import InvalidInputError
from ajour.domain.notifications import NotificationKind
from ajour.domain.roles import Permission
from ajour.schemas.demands import DemandCreate, DemandListQuery, DemandUpdate

STATE_ACTIONS = {
    DemandState.RECEIVED: ActivityAction.DEMAND_RECEIVED,
    DemandState.ANSWERING: ActivityAction.DEMAND_ANSWERING,
    DemandState.CLOSED: ActivityAction.DEMAND_CLOSED,
}


async def get_demand(
    session: AsyncSession, demand_id: UUID, user: User, permission: Permission
) -> tuple[Demand, CompanyAccess]:
    return await get_company_resource(session, Demand, demand_id, user, permission)


async def list_demands(session: AsyncSession, query: DemandListQuery, access: CompanyAccess) -> RowPage[Demand]:
    """List the open demands and then the closed ones, each with the latest received first."""
    is_open = Demand.state != DemandState.CLOSED
    statement = select(Demand).where(Demand.company_id == access.company.id)
    if query.is_open:
        statement = statement.where(is_open)
    sort_columns = (is_open, Demand.received_at, Demand.created_at, Demand.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


async def create_demand(
    session: AsyncSession, access: CompanyAccess, fields: DemandCreate, *, demand_id: UUID, now: datetime
) -> Demand:
    """Create the demand and post its card, or return the stored demand with this `demand_id`."""
    await lock_company(session, access.company)
    if stored_demand := await session.get(Demand, demand_id):
        return stored_demand
    access.require_active_company()
    if fields.received_at > get_local_date(now, access.company.time_zone):
        raise InvalidInputError("demand_received_in_future", f"received_at={fields.received_at} is after today")
    validate_due_date(fields.response_due_date, fields.received_at)
    if fields.media_id is not None:
        await claim_upload(session, fields.media_id, access, is_confidential=True)
    demand = Demand(**fields.model_dump(by_alias=False), id=demand_id, company_id=access.company.id, created_at=now)
    card = Message(body=f"{demand.authority}: {demand.summary}", is_confidential=True, demand=demand)
    await post_card(session, access, NotificationKind.DEMAND, card, now=now)
    record_demand_state(session, access, demand, now)
    queue_event(session, "demand:new", demand, audience=get_company_audience(demand.company_id, is_confidential=True))
    return demand


async def update_demand(
    session: AsyncSession, demand_id: UUID, changes: DemandUpdate, *, user: User, now: datetime
) -> Demand:
    """Change the state or the due date. Any state can follow any other, because a regulator may ask again."""
    demand, access = await get_demand(session, demand_id, user, Permission.TEAM)
    await lock_company(session, access.company)
    await session.refresh(demand)
    if "response_due_date" in changes.model_fields_set:
        validate_due_date(changes.response_due_date, demand.received_at)
        demand.response_due_date = changes.response_due_date
    if changes.state is not None and changes.state is not demand.state:
        demand.state = changes.state
        record_demand_state(session, access, demand, now)
    if session.is_modified(demand):
        await publish_demand_update(session, demand.id, now=now)
    return demand


async def publish_demand_update(session: AsyncSession, demand_id: UUID, *, now: datetime) -> None:
    """Publish the demand and its card again, after it or one of its document requests changed."""
    await mark_messages_updated(session, Message.demand_id == demand_id, now=now)
    demand = await session.get_one(Demand, demand_id)
    audience = get_company_audience(demand.company_id, is_confidential=True)
    queue_event(session, "demand:update", demand, audience=audience)


def validate_due_date(response_due_date: date | None, received_at: date) -> None:
    if response_due_date is not None and response_due_date < received_at:
        message = f"response_due_date={response_due_date} is before received_at={received_at}"
        raise InvalidInputError("demand_due_before_receipt", message)


def record_demand_state(session: AsyncSession, access: CompanyAccess, demand: Demand, now: datetime) -> None:
    action = STATE_ACTIONS[demand.state]
    record_activity(session, access, action, now=now, subject=demand.authority, resource_id=demand.id)
