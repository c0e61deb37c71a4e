"""Reads a company's thread: history, search and catch-up."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.chat.access import build_thread_filter, get_message
from ajour.core.chat.responses import MESSAGE_ROW, MessageRow, load_responses
from ajour.core.pagination import RowPage, fetch_page
from ajour.db.attachments import Attachment
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.dates import EPOCH
from ajour.schemas.chat import MessageContext, MessageListQuery, MessagePage
from ajour.schemas.messages import MessageResponse

CONTEXT_NEIGHBOR_COUNT = 25


async def list_messages(
    session: AsyncSession, query: MessageListQuery, access: CompanyAccess, *, now: datetime
) -> MessagePage:
    if query.updated_after is None:
        # Read before the page: a change that commits in between is then returned again instead of being skipped.
        latest_update = await session.scalar(select(func.max(Message.updated_at)).where(build_thread_filter(access)))
        page = await fetch_messages(session, query, access)
        sync_cursor = latest_update or EPOCH
    else:
        page = await fetch_messages(session, query, access)
        sync_cursor = page.items[-1]["updated_at"] if page.items else query.updated_after
    # The cursor comes from the rows, because a message can change again before its response is loaded.
    items = await load_responses(session, page.items)
    return MessagePage(items=items, next_cursor=page.next_cursor, sync_cursor=sync_cursor, server_time=now)


async def get_message_context(session: AsyncSession, message_id: UUID, user: User) -> MessageContext:
    message, access = await get_message(session, message_id, user)
    older_query = MessageListQuery(created_before=message.created_at, limit=CONTEXT_NEIGHBOR_COUNT)
    newer_query = MessageListQuery(created_after=message.created_at, limit=CONTEXT_NEIGHBOR_COUNT)
    older_page = await fetch_messages(session, older_query, access)
    newer_page = await fetch_messages(session, newer_query, access)
    items = await load_responses(session, [*reversed(older_page.items), *newer_page.items])
    items.insert(len(older_page.items), MessageResponse.model_validate(message))
    return MessageContext(
        items=items,
        has_older=older_page.next_cursor is not None,
        has_newer=newer_page.next_cursor is not None,
    )


async def fetch_messages(session: AsyncSession, query: MessageListQuery, access: CompanyAccess) -> RowPage[MessageRow]:
    statement = select(MESSAGE_ROW).where(build_thread_filter(access))
    if query.query:
        statement = statement.where(build_message_search_filter(query.query, access.company.id))
    if query.created_before:
        statement = statement.where(Message.created_at < query.created_before)
    if query.created_after:
        statement = statement.where(Message.created_at > query.created_after)
    if query.updated_after:
        statement = statement.where(Message.updated_at > query.updated_after)
    # Either timestamp is unique within a company; see ajour.core.thread.
    sort_column = Message.updated_at if query.updated_after else Message.created_at
    is_descending = not (query.created_after or query.updated_after)
    return await fetch_page(session, statement, query, sort_columns=[sort_column], is_descending=is_descending)


def build_message_search_filter(query: str, company_id: UUID) -> ColumnElement[bool]:
    """Match the messages that have `query` in their body or in a file name."""
    file_matches = (
        select(Attachment.message_id)
        .join(Attachment.media)
        .where(Attachment.company_id == company_id, build_search_filter(query, Media.file_name))
    )
    return Message.deleted_at.is_(None) & (build_search_filter(query, Message.body) | Message.id.in_(file_matches))
