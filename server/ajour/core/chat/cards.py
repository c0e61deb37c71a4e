from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.notifications.cards import notify_about_card
from ajour.core.thread import append_message
from ajour.db.messages import Message
from ajour.domain.messages import MessageKind
from ajour.domain.notifications import NotificationKind


async def post_card(
    session: AsyncSession, access: CompanyAccess, kind: NotificationKind, card: Message, *, now: datetime
) -> None:
    """Append `card`, which has its body, resource and confidential mark, as `access.user`, and notify the clients."""
    card.company_id, card.kind = access.company.id, MessageKind.SYSTEM
    card.author_id, card.author_role = access.user.id, access.role
    await append_message(session, card, now=now)
    await notify_about_card(session, kind, card)
