"""Builds message responses from rows. Most messages are plain text, and an ORM instance costs three times as much."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DictBundle

from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.messages import MessageKind
from ajour.schemas.messages import MessageResponse
from ajour.schemas.users import UserSummary

MessageRow = dict[str, Any]

IS_PLAIN_TEXT = (Message.kind == MessageKind.TEXT) & Message.reply_to_id.is_(None) & Message.task_state.is_(None)
# Every other field of a plain text message's response has its default.
TEXT_FIELDS = [name for name, field in MessageResponse.model_fields.items() if field.is_required() and name != "author"]
TEXT_COLUMNS = [getattr(Message, name) for name in TEXT_FIELDS]
AUTHOR_COLUMNS = [getattr(User, name) for name in UserSummary.model_fields]
MESSAGE_ROW: DictBundle[MessageRow] = DictBundle("message", *TEXT_COLUMNS, IS_PLAIN_TEXT.label("is_plain_text"))


def build_text_response(row: MessageRow, author: object) -> MessageResponse:
    """`row` has the TEXT_FIELDS of a plain text message. `author` has the fields of UserSummary."""
    return MessageResponse.model_validate(row | {"author": author})


async def load_responses(session: AsyncSession, rows: Sequence[MessageRow]) -> list[MessageResponse]:
    """Return the responses of `rows`, which were selected as MESSAGE_ROW, in the same order."""
    if not rows:
        return []
    users = await session.execute(select(*AUTHOR_COLUMNS).where(User.id.in_({row["author_id"] for row in rows})))
    authors = {user.id: UserSummary.model_validate(user) for user in users}
    responses = {}
    if other_ids := [row["id"] for row in rows if not row["is_plain_text"]]:
        messages = await session.scalars(select(Message).where(Message.id.in_(other_ids)))
        responses = {message.id: MessageResponse.model_validate(message) for message in messages}
    return [responses.get(row["id"]) or build_text_response(row, authors.get(row["author_id"])) for row in rows]
