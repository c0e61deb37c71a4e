"""Supplier payments that no accepted document supports."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, Uuid, all_, and_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.document_requests.operations import create_document_request
from ajour.core.locks import lock_company
from ajour.core.statements.reconciliation import queue_reconciliation_event
from ajour.db.attachments import Attachment
from ajour.db.bank_statements import BankPayment
from ajour.db.document_requests import DocumentRequest, RequestAnswer
from ajour.db.orders import PaymentOrder
from ajour.domain.bank_payments import PaymentStatus, is_same_counterparty
from ajour.domain.document_requests import RequestState
from ajour.domain.documents import DocType, ReviewState
from ajour.domain.orders import MAX_PAYEE_LENGTH
from ajour.schemas.bank_statements import PaymentDocumentRequests
from ajour.schemas.document_requests import DocumentRequestCreate

MAX_DOCUMENT_DISTANCE_DAYS = 62


async def build_missing_document_filter(session: AsyncSession, company_id: UUID) -> ColumnElement[bool]:
    """Match the supplier payments that have neither an accepted document nor a request for one."""
    documented_ids = await find_documented_payment_ids(session, company_id)
    request = select(DocumentRequest.id).where(
        DocumentRequest.id == BankPayment.document_request_id, DocumentRequest.state != RequestState.CANCELLED
    )
    return and_(
        BankPayment.company_id == company_id,
        BankPayment.is_supplier_payment,
        BankPayment.status != PaymentStatus.PAID_TWICE,
        BankPayment.id != all_(literal(list(documented_ids), ARRAY(Uuid))),
        ~request.exists(),
    )


async def find_documented_payment_ids(session: AsyncSession, company_id: UUID) -> set[UUID]:
    """A document supports the payments that it is linked to, or else the nearest one with its amount and payee."""
    is_accepted = and_(
        Attachment.company_id == company_id,
        Attachment.review_state == ReviewState.ACCEPTED,
        Attachment.doc_type.is_distinct_from(DocType.BANK),
    )
    pairs = select(BankPayment.id, Attachment.id).where(BankPayment.company_id == company_id, is_accepted)
    order_links = pairs.where(
        PaymentOrder.id == BankPayment.order_id, PaymentOrder.source_media_id == Attachment.media_id
    )
    request_links = pairs.where(
        RequestAnswer.request_id == BankPayment.document_request_id, RequestAnswer.attachment_id == Attachment.id
    )
    links = (await session.execute(order_links.union(request_links))).all()
    payment_ids = {payment_id for payment_id, _ in links}
    attachment_ids = {attachment_id for _, attachment_id in links}

    distance_days = func.abs(Attachment.document_date - BankPayment.paid_on)
    candidates = await session.execute(
        pairs.add_columns(BankPayment.payee, Attachment.counterparty)
        .where(
            BankPayment.is_supplier_payment,
            Attachment.amount_kopecks == BankPayment.amount_kopecks,
            distance_days <= MAX_DOCUMENT_DISTANCE_DAYS,
        )
        .order_by(Attachment.counterparty.is_(None), distance_days, BankPayment.id, Attachment.id)
    )
    for payment_id, attachment_id, payee, counterparty in candidates:
        is_unassigned = payment_id not in payment_ids and attachment_id not in attachment_ids
        if is_unassigned and (counterparty is None or is_same_counterparty(payee, counterparty)):
            payment_ids.add(payment_id)
            attachment_ids.add(attachment_id)
    return payment_ids


async def request_payment_documents(
    session: AsyncSession, access: CompanyAccess, fields: PaymentDocumentRequests, *, now: datetime
) -> None:
    """Create a request for each listed payment that still lacks one, so a repeated call creates nothing."""
    company = access.company
    await lock_company(session, company)
    is_missing_document = await build_missing_document_filter(session, company.id)
    payments = await session.scalars(
        select(BankPayment)
        .where(BankPayment.id.in_(fields.payment_ids), is_missing_document)
        .order_by(BankPayment.paid_on)
    )
    for payment in payments.all():
        counterparty = (payment.payee or payment.payee_inn or payment.payee_account)[:MAX_PAYEE_LENGTH]
        new_request = DocumentRequestCreate(
            title=f"Акт или накладная от {counterparty}",
            due_date=fields.due_date,
            counterparty=counterparty,
            amount_kopecks=payment.amount_kopecks,
            paid_on=payment.paid_on,
        )
        request = await create_document_request(session, access, new_request, request_id=uuid4(), now=now)
        payment.document_request_id = request.id
    queue_reconciliation_event(session, company.id)
