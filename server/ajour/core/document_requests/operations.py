"""The team's requests for documents. ajour.core.document_requests.answers moves them between states."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, build_not_found_error, get_company_access, get_company_resource
from ajour.core.activity import record_activity
from ajour.core.chat.cards import post_card
from ajour.core.demands import publish_demand_update
from ajour.core.locks import lock_company
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.thread import mark_messages_updated
from ajour.db.demands import Demand
from ajour.db.document_requests import DocumentRequest
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import get_local_date
from ajour.domain.document_requests import RequestState
from ajour.domain.errors import ConflictError, InvalidInputError
from ajour.domain.notifications import NotificationKind
from ajour.domain.roles import Permission
from ajour.schemas.document_requests import DocumentRequestCreate, DocumentRequestListQuery, RequestBatchCreate


async def get_document_request(
    session: AsyncSession, request_id: UUID, user: User, permission: Permission
) -> tuple[DocumentRequest, CompanyAccess]:
    request, access = await get_company_resource(session, DocumentRequest, request_id, user, permission)
    access.require_audience(is_confidential=request.is_confidential)
    return request, access


def select_visible_requests(access: CompanyAccess) -> Select[DocumentRequest]:
    statement = select(DocumentRequest).where(DocumentRequest.company_id == access.company.id)
    if access.has_permission(Permission.CONFIDENTIAL):
        return statement
    return statement.where(~DocumentRequest.is_confidential)


async def list_document_requests(
    session: AsyncSession, access: CompanyAccess, query: DocumentRequestListQuery
) -> RowPage[DocumentRequest]:
    statement = select_visible_requests(access)
    if query.state is not None:
        statement = statement.where(DocumentRequest.state == query.state)
    if query.demand_id is not None:
        statement = statement.where(DocumentRequest.demand_id == query.demand_id)
    sort_columns = (DocumentRequest.month, DocumentRequest.created_at, DocumentRequest.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


async def create_document_request(
    session: AsyncSession, access: CompanyAccess, fields: DocumentRequestCreate, *, request_id: UUID, now: datetime
) -> DocumentRequest:
    """Create the request and post its card, or return the stored request with this `request_id`."""
    await lock_company(session, access.company)
    if stored_request := await session.get(DocumentRequest, request_id):
        return stored_request
    access.require_active_company()
    today = get_local_date(now, access.company.time_zone)
    if fields.due_date < today:
        raise InvalidInputError("request_due_date_passed", f"due_date={fields.due_date} is before today={today}")
    if fields.demand_id is not None:
        demand = await session.get(Demand, fields.demand_id)
        if demand is None or demand.company_id != access.company.id:
            raise build_not_found_error(Demand, fields.demand_id)
    request = DocumentRequest(
        **fields.model_dump(by_alias=False, exclude={"month", "is_confidential"}),
        id=request_id,
        company_id=access.company.id,
        author_id=access.user.id,
        month=(fields.month or fields.paid_on or today).replace(day=1),
        # Demands and bank payments are hidden from client employees, and so are the requests that describe them.
        is_confidential=fields.is_confidential or fields.demand_id is not None or fields.paid_on is not None,
        created_at=now,
    )
    card = Message(body=request.title, is_confidential=request.is_confidential, document_request=request)
    await post_card(session, access, NotificationKind.DOCUMENT_REQUEST, card, now=now)
    await publish_demand_card(session, request, now)
    record_request_activity(session, access, ActivityAction.REQUEST_CREATED, request, now)
    return request


async def create_request_batch(
    session: AsyncSession, user: User, batch: RequestBatchCreate, *, batch_id: UUID, now: datetime
) -> list[DocumentRequest]:
    """Create the same request in each company of `batch`."""
    fields = DocumentRequestCreate.model_validate(batch)
    requests = []
    # The order makes concurrent batches take the company locks in the same sequence.
    for company_id in sorted(set(batch.company_ids)):
        access = await get_company_access(session, company_id, user, Permission.TEAM)
        request_id = uuid5(batch_id, str(company_id))
        requests.append(await create_document_request(session, access, fields, request_id=request_id, now=now))
    return requests


async def cancel_document_request(
    session: AsyncSession, access: CompanyAccess, request: DocumentRequest, *, now: datetime
) -> None:
    await lock_company(session, access.company)
    await session.refresh(request)
    if request.state is RequestState.CANCELLED:
        return
    if request.state is RequestState.CLOSED:
        raise ConflictError("request_closed", f"request_id={request.id} has an accepted document")
    request.state, request.return_reason = RequestState.CANCELLED, None
    await publish_request_change(session, request, now)
    record_request_activity(session, access, ActivityAction.REQUEST_CANCELLED, request, now)


async def publish_request_change(session: AsyncSession, request: DocumentRequest, now: datetime) -> None:
    await mark_messages_updated(session, Message.document_request_id == request.id, now=now)
    await publish_demand_card(session, request, now)


async def publish_demand_card(session: AsyncSession, request: DocumentRequest, now: datetime) -> None:
    """A demand's card says whether documents are needed for it."""
    if request.demand_id is not None:
        await publish_demand_update(session, request.demand_id, now=now)


def record_request_activity(
    session: AsyncSession, access: CompanyAccess, action: ActivityAction, request: DocumentRequest, now: datetime
) -> None:
    record_activity(
        session,
        access,
        action,
        now=now,
        subject=request.title,
        resource_id=request.id,
        amount_kopecks=request.amount_kopecks,
    )
