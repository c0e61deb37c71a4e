"""Stores the notifications of the cards in a company's chat."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import get_user_room, queue_event
from ajour.db.companies import Membership
from ajour.db.messages import Message
from ajour.db.notifications import Notification
from ajour.domain.notifications import NotificationKind
from ajour.domain.roles import CLIENT_ROLES, Role


async def notify_about_card(
    session: AsyncSession, kind: NotificationKind, message: Message, *, recipient_id: UUID | None = None
) -> None:
    """Notify `recipient_id`, or else the clients whom the card concerns, of an appended or updated `message`."""
    user_ids = [recipient_id] if recipient_id else await list_recipient_ids(session, kind, message)
    if not user_ids:
        return
    rows = [
        {"message_id": message.id, "user_id": user_id, "kind": kind, "created_at": message.updated_at}
        for user_id in user_ids
    ]
    await session.execute(insert(Notification).values(rows).on_conflict_do_nothing())
    queue_inbox_event(session, user_ids)


async def delete_card_notifications(session: AsyncSession, message_filter: ColumnElement[bool]) -> None:
    statement = delete(Notification).where(Notification.message_id.in_(select(Message.id).where(message_filter)))
    queue_inbox_event(session, list(await session.scalars(statement.returning(Notification.user_id))))


def queue_inbox_event(session: AsyncSession, user_ids: list[UUID]) -> None:
    if user_ids:
        queue_event(session, "notification:update", {}, audience=[get_user_room(user_id) for user_id in user_ids])


async def list_recipient_ids(session: AsyncSession, kind: NotificationKind, message: Message) -> list[UUID]:
    """List the owners and, for a document request that they can see, the client employees. The author is omitted."""
    is_for_employees = kind is NotificationKind.DOCUMENT_REQUEST and not message.is_confidential
    statement = select(Membership.user_id).where(
        Membership.company_id == message.company_id,
        Membership.role.in_(CLIENT_ROLES if is_for_employees else [Role.OWNER]),
        Membership.user_id.is_distinct_from(message.author_id),
    )
    return list(await session.scalars(statement))
