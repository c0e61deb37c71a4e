"""The reconciliation results that need review: listing, totals and dismissal."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.locks import lock_company
from ajour.core.orders.queries import IS_UNPAID, build_order_filter, sum_payments
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.statements.missing_documents import build_missing_document_filter
from ajour.core.statements.reconciliation import queue_reconciliation_event
from ajour.db.bank_statements import BankPayment, BankStatement
from ajour.db.orders import PaymentOrder
from ajour.domain.bank_payments import PaymentStatus
from ajour.schemas.bank_statements import BankPaymentQuery, PaymentFinding, ReconciliationResponse
from ajour.schemas.orders import PaymentTotal


async def summarize_findings(session: AsyncSession, access: CompanyAccess) -> ReconciliationResponse:
    company_id = access.company.id

    async def sum_finding(finding: PaymentFinding) -> PaymentTotal:
        condition = await build_finding_filter(session, company_id, finding)
        return await sum_payments(session, BankPayment.amount_kopecks, condition)

    return ReconciliationResponse(
        checked_until=await session.scalar(
            select(func.max(BankStatement.date_to)).where(BankStatement.company_id == company_id)
        ),
        unpaid=await sum_payments(session, PaymentOrder.amount_kopecks, build_order_filter(access), IS_UNPAID),
        other_details=await sum_finding(PaymentFinding.OTHER_DETAILS),
        paid_twice=await sum_finding(PaymentFinding.PAID_TWICE),
        unapproved=await sum_finding(PaymentFinding.UNAPPROVED),
        missing_document=await sum_finding(PaymentFinding.MISSING_DOCUMENT),
    )


async def list_payments(session: AsyncSession, access: CompanyAccess, query: BankPaymentQuery) -> RowPage[BankPayment]:
    statement = select(BankPayment).where(BankPayment.company_id == access.company.id)
    if query.finding:
        statement = statement.where(await build_finding_filter(session, access.company.id, query.finding))
    sort_columns = (BankPayment.paid_on, BankPayment.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)


async def dismiss_findings(
    session: AsyncSession, access: CompanyAccess, payment_ids: list[UUID], now: datetime
) -> None:
    await lock_company(session, access.company)
    await session.execute(
        update(BankPayment)
        .where(BankPayment.company_id == access.company.id, BankPayment.id.in_(payment_ids))
        .values(dismissed_at=func.coalesce(BankPayment.dismissed_at, now))
    )
    queue_reconciliation_event(session, access.company.id)


async def build_finding_filter(session: AsyncSession, company_id: UUID, finding: PaymentFinding) -> ColumnElement[bool]:
    if finding is PaymentFinding.MISSING_DOCUMENT:
        return await build_missing_document_filter(session, company_id)
    return and_(
        BankPayment.company_id == company_id,
        BankPayment.status == PaymentStatus(finding),
        BankPayment.dismissed_at.is_(None),
    )
