"""A user's inbox: the stored notifications of cards, and the latest unread message of each of their chats."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, exists, false, func, literal, select, true, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from ajour.core.access import build_access_filter
from ajour.core.notifications.cards import queue_inbox_event
from ajour.core.notifications.settings import get_settings, lock_settings
from ajour.core.pagination import fetch_page
from ajour.db.companies import Company, Membership
from ajour.db.messages import Message, ReadMarker
from ajour.db.notifications import Notification, NotificationSettings
from ajour.db.users import User
from ajour.domain.dates import EPOCH
from ajour.domain.errors import NotFoundError
from ajour.domain.messages import MessageKind
from ajour.domain.notifications import NotificationKind
from ajour.domain.roles import Role
from ajour.schemas.base import Page
from ajour.schemas.companies import CompanyReference
from ajour.schemas.notifications import NotificationListQuery, NotificationResponse

# The columns message_id, company_id, kind, created_at and is_read.
EntrySelect = Select[UUID, UUID, NotificationKind, datetime, bool]


async def list_notifications(
    session: AsyncSession, query: NotificationListQuery, user: User
) -> Page[NotificationResponse]:
    settings = await get_settings(session, user.id)
    entries = union_all(select_card_entries(user), select_message_entries(settings)).subquery()
    entry_columns: Bundle[Any] = Bundle("entry", *entries.c, Company.name)
    statement = select(entry_columns).where(Company.id == entries.c.company_id)
    if query.is_unread:
        statement = statement.where(~entries.c.is_read)
    sort_columns = (entries.c.created_at, entries.c.message_id)
    page = await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)
    messages = await session.scalars(select(Message).where(Message.id.in_([entry.message_id for entry in page.items])))
    messages_by_id = {message.id: message for message in messages}
    items = [
        NotificationResponse(
            id=entry.message_id,
            kind=entry.kind,
            company=CompanyReference(id=entry.company_id, name=entry.name),
            message=messages_by_id[entry.message_id],
            is_read=entry.is_read,
            is_muted=entry.kind in settings.muted_kinds,
            created_at=entry.created_at,
        )
        for entry in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def mark_notification_read(session: AsyncSession, notification_id: UUID, *, user: User, now: datetime) -> None:
    notification = await session.scalar(
        select(Notification).join(Message).where(Message.id == notification_id, build_recipient_filter(user))
    )
    if notification is None:
        raise NotFoundError("not_found", f"notification_id={notification_id} not found")
    notification.read_at = notification.read_at or now
    queue_inbox_event(session, [user.id])


async def mark_inbox_read(session: AsyncSession, read_until: datetime, *, user: User, now: datetime) -> None:
    """Mark the entries created up to `read_until`. The chats' own read markers, which senders see, stay."""
    read_until = min(read_until, now)
    settings = await lock_settings(session, user.id)
    settings.messages_dismissed_until = max(read_until, settings.messages_dismissed_until or EPOCH)
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None), Notification.created_at <= read_until)
        .values(read_at=now)
    )
    queue_inbox_event(session, [user.id])


def build_read_filter() -> ColumnElement[bool]:
    """Match a Notification, joined to its Message, that the user opened or saw in the chat."""
    is_seen_in_chat = exists().where(
        ReadMarker.company_id == Message.company_id,
        ReadMarker.user_id == Notification.user_id,
        ReadMarker.read_until >= Notification.created_at,
    )
    return Notification.read_at.is_not(None) | is_seen_in_chat.correlate_except(ReadMarker)


def build_recipient_filter(user: User) -> ColumnElement[bool]:
    """Match `user`'s Notification, joined to its Message. A removed or demoted member loses it at once."""
    return (Notification.user_id == user.id) & build_access_filter(user, Message.company_id, Message.is_confidential)


def select_card_entries(user: User) -> EntrySelect:
    is_read = build_read_filter().label("is_read")
    return (
        select(Notification.message_id, Message.company_id, Notification.kind, Notification.created_at, is_read)
        .join_from(Notification, Message)
        .where(build_recipient_filter(user))
    )


def select_message_entries(settings: NotificationSettings) -> EntrySelect:
    chats = select_chats(settings.user_id)
    latest_message = (
        select(Message.id, Message.created_at)
        .where(
            Message.company_id == chats.c.company_id,
            Message.created_at > func.greatest(chats.c.read_until, settings.messages_dismissed_until or EPOCH),
            Message.kind.in_([MessageKind.TEXT, MessageKind.FILE]),
            Message.author_id != settings.user_id,
            Message.deleted_at.is_(None),
            chats.c.sees_confidential | ~Message.is_confidential,
        )
        .order_by(Message.created_at.desc())
        .limit(1)
        .lateral()
    )
    kind = literal(NotificationKind.MESSAGE, Notification.kind.type)
    statement = select(latest_message.c.id, chats.c.company_id, kind, latest_message.c.created_at, false())
    return statement.join_from(chats, latest_message, true())


def select_chats(user_id: UUID) -> Subquery:
    """Select the user's companies by membership, so that a manager is notified only where they are in the team."""
    return (
        select(
            Membership.company_id,
            ReadMarker.read_until,
            func.bool_or(Membership.role != Role.EMPLOYEE).label("sees_confidential"),
        )
        .outerjoin(ReadMarker, (ReadMarker.company_id == Membership.company_id) & (ReadMarker.user_id == user_id))
        .where(Membership.user_id == user_id)
        .group_by(Membership.company_id, ReadMarker.read_until)
        .subquery()
    )
