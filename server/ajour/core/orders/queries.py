from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.orders.warnings import list_order_warnings
from ajour.core.pagination import RowPage, fetch_page
from ajour.db.bank_statements import BankPayment
from ajour.db.media import Media
from ajour.db.orders import PaymentOrder
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.dates import get_local_date
from ajour.domain.documents import MediaVisibility
from ajour.domain.orders import OrderState
from ajour.domain.roles import Permission
from ajour.schemas.orders import OrderDetails, OrderQuery, OrderResponse, PayeeQuery, PaymentTotal

IS_UNPAID = (PaymentOrder.state == OrderState.APPROVED) & ~(
    select(BankPayment.id).where(BankPayment.order_id == PaymentOrder.id).exists()
)


async def get_order(
    session: AsyncSession, order_id: UUID, user: User, permission: Permission
) -> tuple[PaymentOrder, CompanyAccess]:
    order, access = await get_company_resource(session, PaymentOrder, order_id, user, permission)
    access.require_audience(is_confidential=order.is_confidential)
    return order, access


def build_order_filter(access: CompanyAccess) -> ColumnElement[bool]:
    condition = PaymentOrder.company_id == access.company.id
    return condition if access.has_permission(Permission.CONFIDENTIAL) else condition & ~PaymentOrder.is_confidential


async def build_order_details(session: AsyncSession, access: CompanyAccess, order: PaymentOrder) -> OrderDetails:
    source = await session.scalar(
        select(Media).where(Media.id == order.source_media_id, Media.visibility != MediaVisibility.REMOVED)
    )
    # A warning quotes bank statements and other orders, which can be confidential.
    has_warning_access = access.has_permission(Permission.CONFIDENTIAL)
    warnings = await list_order_warnings(session, access.company, order) if has_warning_access else []
    return OrderDetails(**dict(OrderResponse.model_validate(order)), source=source, warnings=warnings)


async def list_orders(session: AsyncSession, access: CompanyAccess, query: OrderQuery) -> RowPage[PaymentOrder]:
    """List awaiting orders by due date, and any other selection with the latest state change first."""
    statement = select(PaymentOrder).where(build_order_filter(access))
    if query.state:
        statement = statement.where(PaymentOrder.state.in_(query.state))
    if query.is_unpaid:
        statement = statement.where(IS_UNPAID)
    is_awaiting = query.state == [OrderState.AWAITING]
    sort_columns = (PaymentOrder.due_date if is_awaiting else PaymentOrder.state_changed_at, PaymentOrder.number)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=not is_awaiting)


def build_awaiting_filter(access: CompanyAccess, now: datetime) -> ColumnElement[bool]:
    """Match the orders that can be decided. An overdue one keeps its state until the expiry job runs."""
    today = get_local_date(now, access.company.time_zone)
    return build_order_filter(access) & (PaymentOrder.state == OrderState.AWAITING) & (PaymentOrder.due_date >= today)


async def sum_awaiting_orders(session: AsyncSession, access: CompanyAccess, now: datetime) -> PaymentTotal:
    return await sum_payments(session, PaymentOrder.amount_kopecks, build_awaiting_filter(access, now))


async def sum_payments(
    session: AsyncSession, amount_column: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> PaymentTotal:
    result = await session.execute(select(func.count(amount_column), func.sum(amount_column)).where(*conditions))
    count, total_kopecks = result.one()
    return PaymentTotal(count=count, total_kopecks=total_kopecks or 0)


async def list_payees(session: AsyncSession, access: CompanyAccess, query: PayeeQuery) -> RowPage[PaymentOrder]:
    """List each payee's latest approved order, preferring one with bank details. Other orders may be fraudulent."""
    latest_order_ids = (
        select(PaymentOrder.id)
        .where(
            build_order_filter(access), PaymentOrder.state == OrderState.APPROVED, ~PaymentOrder.is_single_tax_payment
        )
        .ext(distinct_on(PaymentOrder.payee_inn))
        .order_by(PaymentOrder.payee_inn, PaymentOrder.bank_account.is_(None), PaymentOrder.number.desc())
        .correlate(None)
    )
    statement = select(PaymentOrder).where(
        PaymentOrder.id.in_(latest_order_ids),
        build_search_filter(query.query, PaymentOrder.payee, PaymentOrder.payee_inn),
    )
    return await fetch_page(session, statement, query, sort_columns=[PaymentOrder.number], is_descending=True)
