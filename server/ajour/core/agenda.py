"""What a client has to do, and what the team is handling for them."""

from datetime import datetime
from typing import TypeVar

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, build_access_filter
from ajour.core.document_requests.operations import select_visible_requests
from ajour.core.orders.queries import build_awaiting_filter
from ajour.core.tax_calendar.deadlines import build_deadline_responses, list_calendar_entries
from ajour.db.attachments import Attachment
from ajour.db.companies import Company
from ajour.db.demands import Demand
from ajour.db.document_requests import DocumentRequest, RequestAnswer
from ajour.db.messages import Message
from ajour.db.orders import PaymentOrder
from ajour.domain.demands import DemandState
from ajour.domain.document_requests import FINISHED_REQUEST_STATES, OUTSTANDING_REQUEST_STATES, RequestState
from ajour.domain.documents import ReviewState
from ajour.domain.roles import Permission
from ajour.schemas.agenda import AgendaMonth, AgendaResponse
from ajour.schemas.tax_calendar import DeadlineResponse

MAX_SECTION_SIZE = 50
MAX_DEADLINE_COUNT = 5

Item = TypeVar("Item")


async def build_agenda(session: AsyncSession, access: CompanyAccess, *, now: datetime) -> AgendaResponse:
    """A client employee gets only the documents: they approve no payment and see no report or demand."""
    company = access.company
    is_complete = access.has_permission(Permission.CONFIDENTIAL)
    months = await list_unfinished_months(session, access)
    returned_documents, returned_count = await fetch_section(session, select_returned_documents(access))
    orders, order_count = await fetch_section(session, select_awaiting_orders(access, now)) if is_complete else ([], 0)
    return AgendaResponse(
        document_count=returned_count + sum(month.total_count - month.sent_count for month in months),
        order_count=order_count,
        months=months,
        returned_documents=returned_documents,
        orders=orders,
        demands=await list_open_demands(session, company) if is_complete else [],
        deadlines=await list_next_reports(session, company, now) if is_complete else [],
    )


async def fetch_section(session: AsyncSession, statement: Select[Item]) -> tuple[list[Item], int]:
    """Return the first MAX_SECTION_SIZE rows of `statement`, and the count of all its rows."""
    rows = (await session.execute(statement.add_columns(func.count().over()).limit(MAX_SECTION_SIZE))).all()
    return [row[0] for row in rows], rows[0][1] if rows else 0


async def list_unfinished_months(session: AsyncSession, access: CompanyAccess) -> list[AgendaMonth]:
    visible_requests = select_visible_requests(access).where(DocumentRequest.state != RequestState.CANCELLED)
    is_unfinished = DocumentRequest.state.not_in(FINISHED_REQUEST_STATES)
    is_sent = DocumentRequest.state.not_in(OUTSTANDING_REQUEST_STATES)
    months = await session.execute(
        visible_requests.with_only_columns(DocumentRequest.month, func.count().filter(is_sent), func.count())
        .group_by(DocumentRequest.month)
        .having(func.bool_or(is_unfinished))
        .order_by(DocumentRequest.month)
    )
    sort_columns = (is_sent, DocumentRequest.due_date, DocumentRequest.created_at, DocumentRequest.id)
    requests, _ = await fetch_section(session, visible_requests.where(is_unfinished).order_by(*sort_columns))
    return [
        AgendaMonth(
            month=month,
            sent_count=sent_count,
            total_count=total_count,
            requests=[request for request in requests if request.month == month],
        )
        for month, sent_count, total_count in months
    ]


def select_returned_documents(access: CompanyAccess) -> Select[Attachment]:
    """Select the documents to send again. One that answers a request is represented by that request."""
    return (
        select(Attachment)
        .join(Message, Message.id == Attachment.message_id)
        .where(
            Attachment.company_id == access.company.id,
            Attachment.review_state == ReviewState.RETURNED,
            ~Attachment.is_replaced,
            ~select(RequestAnswer).where(RequestAnswer.attachment_id == Attachment.id).exists(),
            build_access_filter(access.user, Message.company_id, Message.is_confidential),
        )
        .order_by(Attachment.created_at, Attachment.position)
    )


def select_awaiting_orders(access: CompanyAccess, now: datetime) -> Select[PaymentOrder]:
    statement = select(PaymentOrder).where(build_awaiting_filter(access, now))
    return statement.order_by(PaymentOrder.due_date, PaymentOrder.number)


async def list_open_demands(session: AsyncSession, company: Company) -> list[Demand]:
    statement = select(Demand).where(Demand.company_id == company.id, Demand.state != DemandState.CLOSED)
    demands, _ = await fetch_section(session, statement.order_by(Demand.response_due_date, Demand.created_at))
    return demands


async def list_next_reports(session: AsyncSession, company: Company, now: datetime) -> list[DeadlineResponse]:
    entries = await list_calendar_entries(session, [company], now=now)
    reports = [entry for entry in entries if entry.is_report and not entry.deadline.is_conditional]
    return await build_deadline_responses(session, reports[:MAX_DEADLINE_COUNT])
