"""What follows every change of an order: its socket event, its chat card and its activity entry."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.activity import record_activity
from ajour.core.events import get_company_audience, queue_event
from ajour.core.thread import mark_messages_updated
from ajour.db.companies import Company
from ajour.db.messages import Message
from ajour.db.orders import PaymentOrder
from ajour.domain.activity import ActivityAction


def queue_order_event(session: AsyncSession, name: str, order: PaymentOrder) -> None:
    audience = get_company_audience(order.company_id, is_confidential=order.is_confidential)
    queue_event(session, name, order, audience=audience)


async def publish_order_updates(session: AsyncSession, orders: Sequence[PaymentOrder], now: datetime) -> None:
    await mark_messages_updated(session, Message.order_id.in_([order.id for order in orders]), now=now)
    for order in orders:
        queue_order_event(session, "order:update", order)


def record_order_activity(
    session: AsyncSession, source: CompanyAccess | Company, action: ActivityAction, order: PaymentOrder, now: datetime
) -> None:
    record_activity(
        session,
        source,
        action,
        now=now,
        subject=order.payee,
        resource_id=order.id,
        amount_kopecks=order.amount_kopecks,
        reason=order.reject_reason,
    )
