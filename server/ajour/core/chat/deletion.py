from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.chat.access import build_thread_filter, get_message
from ajour.core.locks import lock_company
from ajour.core.thread import mark_messages_updated
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.errors import ConflictError, ForbiddenError
from ajour.domain.messages import DELETION_PERIOD, MessageKind


async def delete_message(session: AsyncSession, message_id: UUID, *, user: User, now: datetime) -> Message:
    """Erase the message's content. The row stays, so that catch-up delivers the deletion."""
    message, access = await get_message(session, message_id, user)
    if message.author_id != user.id or message.kind not in (MessageKind.TEXT, MessageKind.FILE):
        raise ForbiddenError("message_not_own", f"message_id={message_id} was not written by user_id={user.id}")
    await lock_company(session, access.company)
    await session.refresh(message)
    if message.deleted_at is not None:
        return message
    access.require_active_company()
    if now - message.created_at > DELETION_PERIOD:
        raise ConflictError("message_too_old", f"created_at={message.created_at} is over {DELETION_PERIOD} ago")
    if await has_reply(session, message, access):
        raise ConflictError("message_replied", f"message_id={message_id} is followed by another user's message")

    message.deleted_at = now
    message.body = ""
    message.reply_to_id = message.quote_author_id = message.quote_text = None
    message.task_state = message.task_due = message.assignee_role = message.task_closed_by_id = None
    is_quoting = (
        (Message.company_id == message.company_id)
        & (Message.created_at > message.created_at)
        & (Message.reply_to_id == message.id)
    )
    await session.execute(update(Message).where(is_quoting).values(quote_text=None))
    await mark_messages_updated(session, (Message.id == message.id) | is_quoting, now=now)
    return message


async def has_reply(session: AsyncSession, message: Message, access: CompanyAccess) -> bool:
    """Whether another person has written since `message`. A message that its author cannot see does not count."""
    later_message_exists = exists().where(
        build_thread_filter(access),
        Message.created_at > message.created_at,
        Message.author_id != message.author_id,
        Message.deleted_at.is_(None),
    )
    return bool(await session.scalar(select(later_message_exists)))
