from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_access
from ajour.core.chat.access import build_thread_filter
from ajour.core.document_requests.answers import answer_document_request, find_answered_request
from ajour.core.documents.attachments import create_attachments, find_returned_attachment
from ajour.core.locks import lock_company
from ajour.core.thread import append_message
from ajour.db.messages import Message
from ajour.domain.errors import InvalidInputError
from ajour.domain.messages import MAX_QUOTE_LENGTH, MessageKind, TaskState
from ajour.domain.roles import Permission
from ajour.domain.task_routing import select_assignee_role
from ajour.schemas.chat import SendMessageRequest


async def send_message(
    session: AsyncSession, access: CompanyAccess, request: SendMessageRequest, *, now: datetime
) -> Message:
    """Append the user's message. A repeated `client_temp_id` returns the stored message and changes nothing.

    Plain text normally bypasses this function, so a new rule for it also belongs in `send_queue.build_batch_statement`.
    """
    await lock_company(session, access.company)
    # The lock's previous holder may have removed the user or changed their role.
    access = await get_company_access(session, access.company.id, access.user, Permission.MEMBER)
    if stored_message := await find_sent_message(session, access, request.client_temp_id):
        return stored_message
    access.require_active_company()
    access.require_audience(is_confidential=request.is_confidential)

    message = build_message(request, access)
    if request.reply_to_id is not None:
        await add_quote(session, message, request.reply_to_id, access)
    document_request = await find_answered_request(
        session,
        access,
        request_id=request.document_request_id,
        reply_to_id=request.reply_to_id,
        replaces_attachment_id=request.replaces_attachment_id,
    )
    returned = await find_returned_attachment(session, access, request.replaces_attachment_id)
    if any(source and source.is_confidential for source in (document_request, returned)):
        message.is_confidential = True
    message.attachments = await create_attachments(
        session, access, request, returned=returned, is_confidential=message.is_confidential, now=now
    )
    await append_message(session, message, now=now)
    if document_request is not None:
        await answer_document_request(
            session, document_request, message, replaces_attachment_id=request.replaces_attachment_id, now=now
        )
    return message


async def find_sent_message(session: AsyncSession, access: CompanyAccess, client_temp_id: str) -> Message | None:
    statement = select(Message).filter_by(
        company_id=access.company.id, author_id=access.user.id, client_temp_id=client_temp_id
    )
    return (await session.scalars(statement)).one_or_none()


def build_message(request: SendMessageRequest, access: CompanyAccess) -> Message:
    message = Message(
        company_id=access.company.id,
        kind=MessageKind.FILE if request.attachments else MessageKind.TEXT,
        author_id=access.user.id,
        author_role=access.role,
        body=request.body,
        is_confidential=request.is_confidential,
        client_temp_id=request.client_temp_id,
    )
    if request.is_task:
        doc_types = [attachment.doc_type for attachment in request.attachments]
        message.task_state = TaskState.OPEN
        message.task_due = request.task_due
        message.assignee_role = select_assignee_role(request.task_topic, doc_types, request.body)
    return message


async def add_quote(session: AsyncSession, message: Message, reply_to_id: UUID, access: CompanyAccess) -> None:
    quoted_message = await session.scalar(select(Message).where(Message.id == reply_to_id, build_thread_filter(access)))
    if quoted_message is None:
        raise InvalidInputError("quote_not_found", f"reply_to_id={reply_to_id} is not a visible message of this thread")
    message.reply_to_id = quoted_message.id
    message.quote_author_id = quoted_message.author_id
    message.quote_text = None if quoted_message.deleted_at else quoted_message.body[:MAX_QUOTE_LENGTH]
    message.is_confidential = message.is_confidential or quoted_message.is_confidential
