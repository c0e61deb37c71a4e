"""Derives a document request's state from the files that answer it. A writer holds the company's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, build_not_found_error
from ajour.core.document_requests.operations import publish_request_change, select_visible_requests
from ajour.core.thread import mark_messages_updated
from ajour.db.attachments import Attachment
from ajour.db.document_requests import DocumentRequest, RequestAnswer
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.domain.document_requests import FINISHED_REQUEST_STATES, RequestState, derive_request_state
from ajour.domain.documents import MediaVisibility, ReviewState
from ajour.domain.months import get_month_end
from ajour.domain.roles import CLIENT_ROLES, Permission
from ajour.schemas.document_requests import DocumentRequestDetails, DocumentRequestResponse


async def find_answered_request(
    session: AsyncSession,
    access: CompanyAccess,
    *,
    request_id: UUID | None,
    reply_to_id: UUID | None,
    replaces_attachment_id: UUID | None,
) -> DocumentRequest | None:
    """Return the request that a message names, or whose card or earlier answer a client replies to or replaces."""
    visible_requests = select_visible_requests(access)
    request = None
    if request_id is not None:
        request = await session.scalar(visible_requests.where(DocumentRequest.id == request_id))
        if request is None:
            raise build_not_found_error(DocumentRequest, request_id)
    elif replaces_attachment_id is not None:
        request = await session.scalar(
            visible_requests.join(RequestAnswer).where(RequestAnswer.attachment_id == replaces_attachment_id)
        )
    elif reply_to_id is not None and access.role in CLIENT_ROLES:
        card_request_id = select(Message.document_request_id).where(Message.id == reply_to_id)
        answer_request_ids = select(RequestAnswer.request_id).join(Attachment).filter_by(message_id=reply_to_id)
        is_replied_to = or_(DocumentRequest.id.in_(card_request_id), DocumentRequest.id.in_(answer_request_ids))
        request = await session.scalar(visible_requests.where(is_replied_to))
    return request


async def answer_document_request(
    session: AsyncSession,
    request: DocumentRequest,
    message: Message,
    *,
    now: datetime,
    replaces_attachment_id: UUID | None,
) -> None:
    """Link the files of the appended `message` to `request`, and fill their empty fields from it.

    The files replace every returned file of the request, or only `replaces_attachment_id`. If the request finished
    while the message waited in the outbox, they stay ordinary sent documents.
    """
    if not message.attachments or request.state in FINISHED_REQUEST_STATES:
        return
    earlier_files = await list_answers(session, request)
    replaced_files = [
        attachment
        for attachment in earlier_files
        if attachment.review_state is ReviewState.RETURNED and replaces_attachment_id in (None, attachment.id)
    ]
    for attachment in replaced_files:
        attachment.is_replaced = True
    if earlier_files == replaced_files:  # Only one file carries the amount, so that totals count it once.
        first_file = message.attachments[0]
        first_file.amount_kopecks = first_file.amount_kopecks or request.amount_kopecks
    for attachment in message.attachments:
        attachment.doc_type = attachment.doc_type or request.doc_type
        attachment.counterparty = attachment.counterparty or request.counterparty
        if replaces_attachment_id is None:  # A replacement has the date of the file that it replaces.
            attachment.document_date = request.paid_on or min(attachment.document_date, get_month_end(request.month))
        session.add(RequestAnswer(attachment_id=attachment.id, request_id=request.id))
    message_ids = [message.id, *(attachment.message_id for attachment in replaced_files)]
    await mark_messages_updated(session, Message.id.in_(message_ids), now=now)
    await update_request_state(session, request, now)


async def update_answered_request(session: AsyncSession, attachment: Attachment, *, now: datetime) -> None:
    """Close or reopen the request that `attachment` answers, if any, after its review or removal."""
    request = await session.scalar(
        select(DocumentRequest).join(RequestAnswer).where(RequestAnswer.attachment_id == attachment.id)
    )
    if request is not None and request.state is not RequestState.CANCELLED:
        await update_request_state(session, request, now)


async def update_request_state(session: AsyncSession, request: DocumentRequest, now: datetime) -> None:
    answers = await list_answers(session, request)
    request.state = derive_request_state({attachment.review_state for attachment in answers})
    visible_reasons = (
        attachment.return_reason
        for attachment in answers
        if attachment.review_state is ReviewState.RETURNED
        and (request.is_confidential or not attachment.is_confidential)
    )
    request.return_reason = next(visible_reasons, None)
    await publish_request_change(session, request, now)


async def list_answers(session: AsyncSession, request: DocumentRequest) -> list[Attachment]:
    """List the files that answer `request`, without the removed ones and the returned ones that were sent again."""
    statement = (
        select(Attachment)
        .join(RequestAnswer)
        .join(Attachment.media)
        .where(
            RequestAnswer.request_id == request.id,
            Media.visibility != MediaVisibility.REMOVED,
            ~Attachment.is_replaced | (Attachment.review_state == ReviewState.ACCEPTED),
        )
        .order_by(Attachment.created_at, Attachment.position)
    )
    return list(await session.scalars(statement))


async def build_request_details(
    session: AsyncSession, request: DocumentRequest, access: CompanyAccess
) -> DocumentRequestDetails:
    answers = await list_answers(session, request)
    if not access.has_permission(Permission.CONFIDENTIAL):
        answers = [attachment for attachment in answers if not attachment.is_confidential]
    return DocumentRequestDetails(**dict(DocumentRequestResponse.model_validate(request)), attachments=answers)
