"""The team's requests for documents. ajour.core.request_answers moves them between states."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.activity import record_activity
from ajour.core.locks import lock_company
from ajour.core.thread import append_message
from ajour.db.document_requests import DocumentRequest
from ajour.db.messages import Message
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import get_local_date
from ajour.domain.errors import InvalidInputError
from ajour.domain.messages import MessageKind
from ajour.schemas.document_requests import NewDocumentRequest


async def create_document_request(
    session: AsyncSession, access: CompanyAccess, fields: NewDocumentRequest, *, request_id: UUID, now: datetime
) -> DocumentRequest:
    """Create the request and post its card, or return the stored request with this `request_id`."""
    await lock_company(session, access.company)
    if stored_request := await session.get(DocumentRequest, request_id):
        return stored_request
    access.require_active_company()
    today = get_local_date(now, access.company.time_zone)
    if fields.due_date < today:
        raise InvalidInputError("request_due_date_passed", f"due_date={fields.due_date} is before today={today}")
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
    card = Message(
        company_id=request.company_id,
        kind=MessageKind.SYSTEM,
        author_id=access.user.id,
        author_role=access.role,
        body=request.title,
        is_confidential=request.is_confidential,
        document_request=request,
    )
    await append_message(session, card, now=now)
    record_request_activity(session, access, ActivityAction.REQUEST_CREATED, request, now)
    return request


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
