"""Writes to a company's message thread.

Each write locks the company's row and takes a timestamp after the previous one. Timestamp order is therefore commit
order, which makes `updated_at` a cursor that skips nothing.
"""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, DateTime, Insert, Update, bindparam, cast, func, insert, inspect, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import make_transient_to_detached

from ajour.core.events import get_company_audience, queue_event
from ajour.db.companies import Company
from ajour.db.messages import Message
from ajour.domain.messages import MessageKind

TIMESTAMP_STEP = timedelta(milliseconds=1)
NOW = bindparam("now", type_=DateTime(timezone=True))


def build_timestamp_update(company_id: ColumnElement[UUID]) -> Update:
    """Lock the company's row and set its `thread_updated_at` to the next timestamp. Takes the parameter NOW."""
    # Whole milliseconds, because the app compares timestamps as JavaScript dates.
    timestamp = func.greatest(func.date_trunc("milliseconds", NOW), Company.thread_updated_at + TIMESTAMP_STEP)
    statement = update(Company).where(Company.id == company_id).values(thread_updated_at=timestamp)
    return statement.execution_options(synchronize_session=False)


def build_append_statement(values: Mapping[str, ColumnElement[Any]]) -> Insert:
    """Build the only INSERT into messages. `values`, by column name, may yield one row for each of many companies."""
    rows = (
        build_timestamp_update(values["company_id"])
        .returning(*(value.label(name) for name, value in values.items()))
        .returning(Company.thread_updated_at.label("created_at"), Company.thread_updated_at.label("updated_at"))
        .cte("timestamped")
    )
    return insert(Message).from_select(rows.c.keys(), rows).execution_options(dml_strategy="raw")


MESSAGE_PARAMETERS = {
    column.name: bindparam(f"message_{column.name}", type_=column.type)
    for column in inspect(Message).columns
    if column.name not in ("created_at", "updated_at")
}
APPEND_STATEMENT = build_append_statement(
    {name: cast(parameter, parameter.type) for name, parameter in MESSAGE_PARAMETERS.items()}
)
TIMESTAMP_STATEMENT = build_timestamp_update(bindparam("thread_company_id")).returning(Company.thread_updated_at)


def build_system_message(
    company_id: UUID, code: str, values: dict[str, str | int], *, is_confidential: bool
) -> Message:
    """Build a message that the app localizes from `code` and `values`."""
    return Message(
        company_id=company_id,
        kind=MessageKind.SYSTEM,
        system_code=code,
        system_values=values,
        is_confidential=is_confidential,
    )


async def append_message(session: AsyncSession, message: Message, *, now: datetime) -> Message:
    """Store the new `message` with its card and attachments, and add it to `session`."""
    message.id, message.body = uuid4(), message.body or ""
    for relationship in inspect(Message).relationships:
        if not relationship.uselist and (resource := getattr(message, relationship.key)):
            session.add(resource)
            setattr(message, f"{relationship.key}_id", resource.id)
    values = {parameter.key: getattr(message, name) for name, parameter in MESSAGE_PARAMETERS.items()}
    await session.execute(APPEND_STATEMENT, values | {NOW.key: now})
    for attachment in message.attachments:
        attachment.message_id = message.id
    make_transient_to_detached(message)
    session.add(message)
    await session.get_one(Message, message.id, populate_existing=True)  # Loads the relationships of the payload.
    queue_message_event(session, "message:new", message)
    return message


async def mark_messages_updated(session: AsyncSession, condition: ColumnElement[bool], *, now: datetime) -> None:
    """Publish the messages that match `condition` again, after they, their attachments or their cards changed."""
    statement = select(Message).where(condition).order_by(Message.created_at)
    # populate_existing reloads the relationships of the payloads, with one query for all the messages.
    for message in await session.scalars(statement.execution_options(populate_existing=True)):
        parameters = {"thread_company_id": message.company_id, NOW.key: now}
        timestamp = await session.scalar(TIMESTAMP_STATEMENT, parameters)
        assert timestamp is not None, f"company_id={message.company_id} does not exist"
        message.updated_at = timestamp
        queue_message_event(session, "message:update", message)


def queue_message_event(session: AsyncSession, name: str, message: Message) -> None:
    audience = get_company_audience(message.company_id, is_confidential=message.is_confidential)
    queue_event(session, name, message, audience=audience)
