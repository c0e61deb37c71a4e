"""Applies ajour.domain.reconciliation to a company's rows. The caller holds the company's lock.

Every run matches all payments again, so the result does not depend on the order in which statements arrive.
"""

from collections.abc import Sequence
from dataclasses import fields
from datetime import datetime
from typing import Any
from uuid import UUID

import anyio.to_thread
from sqlalchemy import Row, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import get_company_audience, queue_event
from ajour.core.orders.events import publish_order_updates, record_order_activity
from ajour.db.bank_statements import BankPayment
from ajour.db.companies import Company
from ajour.db.orders import PaymentOrder
from ajour.domain.activity import ActivityAction
from ajour.domain.bank_payments import PaymentStatus, get_unmatched_status
from ajour.domain.dates import get_local_date
from ajour.domain.orders import OrderState
from ajour.domain.reconciliation import ApprovedOrder, Debit, Match, match_debits

DEBIT_COLUMNS = [getattr(BankPayment, field.name) for field in fields(Debit)]


def queue_reconciliation_event(session: AsyncSession, company_id: UUID) -> None:
    audience = get_company_audience(company_id, is_confidential=True)
    queue_event(session, "reconciliation:update", {"companyId": company_id}, audience=audience)


async def reconcile_approved_order(session: AsyncSession, company: Company, order: PaymentOrder, now: datetime) -> None:
    """Match a payment that was made, and imported, while `order` still awaited its approval."""
    later_payments = select(BankPayment.id).where(
        BankPayment.company_id == company.id, BankPayment.paid_on >= get_local_date(order.created_at, company.time_zone)
    )
    if await session.scalar(later_payments.limit(1)):
        await reconcile_payments(session, company, now)


async def reconcile_payments(session: AsyncSession, company: Company, now: datetime) -> int:
    """Update the status of each payment and `paid_at` of each order. Return the number of orders that became paid."""
    approved_orders = select(PaymentOrder).where(
        PaymentOrder.company_id == company.id, PaymentOrder.state == OrderState.APPROVED
    )
    orders = (await session.scalars(approved_orders)).all()
    first_order_time = min((order.created_at for order in orders), default=now)
    candidate_payments = select(*DEBIT_COLUMNS, BankPayment.status, BankPayment.order_id).where(
        BankPayment.company_id == company.id,
        BankPayment.paid_on >= get_local_date(first_order_time, company.time_zone),
        BankPayment.payee_inn.in_(approved_orders.with_only_columns(PaymentOrder.payee_inn))
        | BankPayment.payee_account.in_(approved_orders.with_only_columns(PaymentOrder.bank_account))
        | BankPayment.amount_kopecks.in_(approved_orders.with_only_columns(PaymentOrder.amount_kopecks)),
    )
    payments = (await session.execute(candidate_payments)).all()
    matches = await anyio.to_thread.run_sync(
        match_debits,
        [Debit(*payment[: len(DEBIT_COLUMNS)]) for payment in payments],
        [build_approved_order(order, company.time_zone) for order in orders],
    )
    await update_statuses(session, payments, matches)
    queue_reconciliation_event(session, company.id)
    return await update_paid_dates(session, company, orders, matches, now)


async def update_statuses(
    session: AsyncSession, payments: Sequence[Row[*tuple[Any, ...]]], matches: Sequence[Match]
) -> None:
    results = {match.debit.id: (match.status, match.order.id) for match in matches}
    changes = []
    for payment in payments:
        status, order_id = results.get(payment.id) or (get_unmatched_status(payment.payee_account), None)
        if (status, order_id) != (payment.status, payment.order_id):
            changes.append({"id": payment.id, "status": status, "order_id": order_id, "dismissed_at": None})
    if changes:
        await session.execute(update(BankPayment), changes)


async def update_paid_dates(
    session: AsyncSession, company: Company, orders: Sequence[PaymentOrder], matches: Sequence[Match], now: datetime
) -> int:
    paid_dates = {match.order.id: match.debit.paid_on for match in matches if match.status is PaymentStatus.MATCHED}
    changed_orders = [order for order in orders if order.paid_at != paid_dates.get(order.id)]
    newly_paid_orders = [order for order in changed_orders if order.paid_at is None]
    for order in changed_orders:
        order.paid_at = paid_dates.get(order.id)
    for order in newly_paid_orders:
        record_order_activity(session, company, ActivityAction.ORDER_PAID, order, now)
    await publish_order_updates(session, changed_orders, now)
    return len(newly_paid_orders)


def build_approved_order(order: PaymentOrder, time_zone: str) -> ApprovedOrder:
    return ApprovedOrder(
        id=order.id,
        number=str(order.number),
        payee_inn=order.payee_inn,
        payee_account=order.bank_account,
        amount_kopecks=order.amount_kopecks,
        purpose=order.purpose,
        created_on=get_local_date(order.created_at, time_zone),
        due_date=order.due_date,
    )
