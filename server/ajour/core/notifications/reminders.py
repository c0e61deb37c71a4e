"""Reminders by mail or SMS, for the clients whose app is closed."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Select, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.delivery import deliver_text
from ajour.core.notifications.inbox import build_read_filter
from ajour.core.services import Services
from ajour.db.companies import Company, Membership
from ajour.db.demands import Demand
from ajour.db.document_requests import DocumentRequest
from ajour.db.messages import Message
from ajour.db.notifications import Notification, NotificationSettings, Reminder
from ajour.db.orders import PaymentOrder
from ajour.db.users import User
from ajour.domain import reminders
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.demands import DemandState
from ajour.domain.document_requests import OUTSTANDING_REQUEST_STATES
from ajour.domain.errors import AppError
from ajour.domain.notifications import NotificationKind
from ajour.domain.orders import OrderState
from ajour.domain.reminders import ReminderReason
from ajour.domain.roles import Role

# The switch that turns each reminder off.
REASON_KINDS = {
    ReminderReason.ORDER_DUE_TODAY: NotificationKind.ORDER,
    ReminderReason.UNREAD_ORDER: NotificationKind.ORDER,
    ReminderReason.UNREAD_DEMAND: NotificationKind.DEMAND,
    ReminderReason.UNREAD_REQUEST: NotificationKind.DOCUMENT_REQUEST,
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReminderBatch:
    """The cards of one company that share one text, so that ten new orders cause one SMS."""

    reason: ReminderReason
    user_id: UUID
    company_id: UUID
    message_ids: list[UUID]


async def list_due_batches(session: AsyncSession, now: datetime) -> list[ReminderBatch]:
    time_zones_by_date: defaultdict[date, list[str]] = defaultdict(list)
    for time_zone in await session.scalars(select(Company.time_zone).distinct()):
        if reminders.is_in_delivery_window(now, time_zone):
            time_zones_by_date[get_local_date(now, time_zone)].append(time_zone)
    message_ids: defaultdict[tuple[ReminderReason, UUID, UUID], list[UUID]] = defaultdict(list)
    for today, time_zones in time_zones_by_date.items():
        for reason, condition in build_reason_filters(today, now).items():
            statement = select_candidates(reason, now).where(condition, Company.time_zone.in_(time_zones))
            for user_id, company_id, message_id in await session.execute(statement):
                message_ids[reason, user_id, company_id].append(message_id)
    return [ReminderBatch(*key, batch_ids) for key, batch_ids in message_ids.items()]


async def send_batch(session: AsyncSession, services: Services, batch: ReminderBatch) -> None:
    """Commits its claim before it calls the gateway. A claim that was not delivered expires after RETRY_INTERVAL."""
    user = await session.get_one(User, batch.user_id)
    company = await session.get_one(Company, batch.company_id)
    claimed_ids = await claim_batch(session, batch, services.get_time())
    await session.commit()
    identifier = user.email if user.email and services.mail_gateway else user.phone
    if not claimed_ids or identifier is None:
        return
    subject = reminders.SUBJECTS[user.language][batch.reason]
    text = reminders.TEXTS[user.language].format(company_name=company.name, subject=subject)
    try:
        await deliver_text(services, identifier, subject=subject, text=text)
    except AppError as error:
        logger.warning("reminder_not_delivered", user_id=str(user.id), code=error.code)
        return
    await session.execute(
        update(Reminder)
        .where(Reminder.message_id.in_(claimed_ids), Reminder.user_id == user.id, Reminder.reason == batch.reason)
        .values(is_sent=True)
    )
    await session.commit()


async def claim_batch(session: AsyncSession, batch: ReminderBatch, now: datetime) -> list[UUID]:
    """Return the ids that no other run has claimed. They are locked in sorted order, which prevents a deadlock."""
    rows = [
        {"message_id": message_id, "user_id": batch.user_id, "reason": batch.reason, "attempted_at": now}
        for message_id in sorted(batch.message_ids)
    ]
    statement = (
        insert(Reminder)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[Reminder.message_id, Reminder.user_id, Reminder.reason],
            set_={"attempted_at": now, "attempt_count": Reminder.attempt_count + 1},
            where=build_retry_filter(now),
        )
    )
    return list(await session.scalars(statement.returning(Reminder.message_id)))


def build_retry_filter(now: datetime) -> ColumnElement[bool]:
    return (
        ~Reminder.is_sent
        & (Reminder.attempt_count < reminders.MAX_ATTEMPT_COUNT)
        & (Reminder.attempted_at <= now - reminders.RETRY_INTERVAL)
    )


def select_candidates(reason: ReminderReason, now: datetime) -> Select[UUID, UUID, UUID]:
    """Pair each message with the clients who may get this reminder of it and have not had it."""
    kind = REASON_KINDS[reason]
    is_recipient = Membership.role == Role.OWNER
    if kind is NotificationKind.DOCUMENT_REQUEST:
        is_recipient |= (Membership.role == Role.EMPLOYEE) & ~Message.is_confidential
    is_muted = exists().where(
        NotificationSettings.user_id == Membership.user_id, NotificationSettings.muted_kinds.contains([kind])
    )
    is_claimed = exists().where(
        Reminder.message_id == Message.id,
        Reminder.user_id == Membership.user_id,
        Reminder.reason == reason,
        ~build_retry_filter(now),
    )
    return (
        select(Membership.user_id, Company.id, Message.id)
        .join_from(Message, Company)
        .join(Membership, Membership.company_id == Company.id)
        .where(is_recipient, ~is_muted, ~is_claimed)
        .distinct()
    )


def build_reason_filters(today: date, now: datetime) -> dict[ReminderReason, ColumnElement[bool]]:
    """Build each reason's condition on the rows of `select_candidates`. An item that is settled matches none."""
    is_unread = (
        exists()
        .where(
            Notification.message_id == Message.id,
            Notification.user_id == Membership.user_id,
            Notification.created_at.between(now - reminders.MAX_UNREAD_AGE, now - reminders.UNREAD_DELAY),
            ~build_read_filter(),
        )
        .correlate_except(Notification)
    )
    is_awaiting = PaymentOrder.state == OrderState.AWAITING
    # The client of a suspended company cannot send a document.
    is_answerable = (Company.state == CompanyState.ACTIVE) & Message.document_request.has(
        DocumentRequest.state.in_(OUTSTANDING_REQUEST_STATES)
    )
    return {
        ReminderReason.ORDER_DUE_TODAY: Message.order.has(is_awaiting & (PaymentOrder.due_date == today)),
        ReminderReason.UNREAD_ORDER: is_unread & Message.order.has(is_awaiting & (PaymentOrder.due_date > today)),
        ReminderReason.UNREAD_DEMAND: is_unread & Message.demand.has(Demand.state != DemandState.CLOSED),
        ReminderReason.UNREAD_REQUEST: is_unread & is_answerable,
    }
