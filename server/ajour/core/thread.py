"""Writes to a company's message thread.

Each write locks the company's row and takes a timestamp after the previous one. Timestamp order is therefore commit
order, which makes `updated_at` a cursor that skips nothing.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import get_company_audience, queue_event
from ajour.db.companies import Company
from ajour.db.messages import Message
from ajour.domain.messages import MessageKind

TIMESTAMP_STEP = timedelta(milliseconds=1)


def build_system_message(
    company_id: UUID, code: str, values: dict[str, str | int], *, is_confidential: bool
) -> Message:
    """Build a message that the app words from `code` and `values`."""
    return Message(
        company_id=company_id,
        kind=MessageKind.SYSTEM,
        system_code=code,
        system_values=values,
        is_confidential=is_confidential,
    )


async def append_message(session: AsyncSession, message: Message, *, now: datetime) -> Message:
    message.created_at = message.updated_at = await take_timestamp(session, message.company_id, now)
    session.add(message)
    await session.flush()
    await session.get_one(Message, message.id, populate_existing=True)  # Loads the relationships of the payload.
    queue_message_event(session, "message:new", message)
    return message


async def mark_messages_updated(session: AsyncSession, condition: ColumnElement[bool], *, now: datetime) -> None:
    """Publish the messages that match `condition` again, after they, their attachments or their cards changed."""
    statement = select(Message).where(condition).order_by(Message.created_at)
    # populate_existing reloads the relationships of the payloads, with one query for all the messages.
    for message in await session.scalars(statement.execution_options(populate_existing=True)):
        message.updated_at = await take_timestamp(session, message.company_id, now)
        queue_message_event(session, "message:update", message)


async def take_timestamp(session: AsyncSession, company_id: UUID, now: datetime) -> datetime:
    # Whole milliseconds, because the app compares timestamps as JavaScript dates.
    truncated_now = now.replace(microsecond=now.microsecond // 1000 * 1000)
    timestamp = await session.scalar(
        update(Company)
        .where(Company.id == company_id)
        .values(thread_updated_at=func.greatest(truncated_now, Company.thread_updated_at + TIMESTAMP_STEP))
        .returning(Company.thread_updated_at)
        .execution_options(synchronize_session=False)
    )
    assert timestamp is not None, f"company_id={company_id} does not exist"
    return timestamp


def queue_message_event(session: AsyncSession, name: str, message: Message) -> None:
    audience = get_company_audience(message.company_id, is_confidential=message.is_confidential)
    queue_event(session, name, message, audience=audience)
