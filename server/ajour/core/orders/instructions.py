"""Prepares an approved order for the bank."""

from datetime import date, datetime, timedelta

from ajour.db.companies import Company
from ajour.db.orders import PaymentOrder
from ajour.domain.bank_payments import format_payer_name
from ajour.domain.dates import get_local_date
from ajour.domain.errors import ConflictError
from ajour.domain.orders import SINGLE_TAX_BUDGET_CODE, SINGLE_TAX_PAYER_STATUS, OrderState
from ajour.file_formats.bank.instruction import EMPTY_BUDGET_FIELD, BudgetFields, Party, PaymentInstruction

# A bank accepts a payment order for ten days after its date.
VALIDITY_PERIOD = timedelta(days=10)


def build_instruction(company: Company, order: PaymentOrder, now: datetime) -> PaymentInstruction:
    if order.state is not OrderState.APPROVED:
        raise ConflictError("order_not_approved", f"order_id={order.id} has state={order.state}, expected approved")
    budget = BudgetFields(SINGLE_TAX_PAYER_STATUS, SINGLE_TAX_BUDGET_CODE) if order.is_single_tax_payment else None
    payer_name = format_payer_name(company.name, company.legal_form, company.director_name)
    return PaymentInstruction(
        number=order.number,
        document_date=get_document_date(order, company.time_zone, now),
        amount_kopecks=order.amount_kopecks,
        purpose=order.purpose,
        payer=build_party(payer_name, company.inn, EMPTY_BUDGET_FIELD if budget else company.kpp, company),
        payee=build_party(order.payee, order.payee_inn, order.payee_kpp, order),
        budget=budget,
    )


def build_payable_instruction(company: Company, order: PaymentOrder, now: datetime) -> PaymentInstruction:
    """Build an instruction that a bank executes as it is, unlike a printed form whose gaps can be filled in."""
    instruction = build_instruction(company, order, now)
    if order.paid_at:
        raise ConflictError("order_paid", f"order_id={order.id} has paid_at={order.paid_at}")
    if not order.bank_account:
        raise ConflictError("order_bank_details_missing", f"order_id={order.id} has no bank_account")
    return instruction


def require_payer_account(company: Company) -> None:
    if not company.bank_account:
        raise ConflictError("company_bank_details_missing", f"company_id={company.id} has no bank_account")


def get_document_date(order: PaymentOrder, time_zone: str, now: datetime) -> date:
    """Keep the approval date while it is valid, so that the bank recognizes a second import by number and date."""
    approval_date = get_local_date(order.state_changed_at, time_zone)
    payment_date = order.paid_at or get_local_date(now, time_zone)
    return approval_date if payment_date <= approval_date + VALIDITY_PERIOD else payment_date


def build_party(name: str, inn: str, kpp: str | None, bank_details: Company | PaymentOrder) -> Party:
    return Party(
        name=name,
        inn=inn,
        kpp=kpp or "",
        account=bank_details.bank_account or "",
        bank_name=bank_details.bank_name or "",
        bik=bank_details.bank_bik or "",
        correspondent_account=bank_details.bank_correspondent_account or "",
    )
