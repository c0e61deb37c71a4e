from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.activity import record_activity
from ajour.core.locks import lock_company
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.statements.reconciliation import reconcile_payments
from ajour.db.bank_statements import BankPayment, BankStatement
from ajour.db.companies import Company
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.bank_payments import get_unmatched_status, is_supplier_payment
from ajour.domain.errors import InvalidInputError
from ajour.domain.roles import Permission
from ajour.file_formats.bank.statement_reader import Statement
from ajour.schemas.base import PageQuery


async def import_statement(
    session: AsyncSession,
    access: CompanyAccess,
    statement: Statement,
    *,
    statement_id: UUID,
    file_name: str,
    now: datetime,
) -> BankStatement:
    """Store the debits that no earlier statement listed, and reconcile. Importing a file again changes nothing."""
    company = access.company
    await lock_company(session, company)
    if stored_row := await session.get(BankStatement, statement_id):
        return stored_row
    access.require_active_company()
    validate_account(company, statement)
    row = BankStatement(
        id=statement_id,
        company_id=company.id,
        uploader_id=access.user.id,
        file_name=file_name,
        date_from=statement.date_from,
        date_to=statement.date_to,
        document_count=statement.document_count,
        debit_total_kopecks=statement.debit_total_kopecks,
        credit_total_kopecks=statement.credit_total_kopecks,
        created_at=now,
    )
    session.add(row)
    row.new_payment_count = await insert_new_payments(session, company, statement, row.id)
    row.paid_order_count = await reconcile_payments(session, company, now)
    record_activity(session, access, ActivityAction.STATEMENT_UPLOADED, now=now, subject=file_name, resource_id=row.id)
    return row


def validate_account(company: Company, statement: Statement) -> None:
    if company.bank_account and statement.accounts and company.bank_account not in statement.accounts:
        account = statement.accounts[0]
        raise InvalidInputError(
            "statement_account_mismatch",
            f"statement has account={account}, expected {company.bank_account}",
            {"account": account, "expectedAccount": company.bank_account},
        )


async def insert_new_payments(session: AsyncSession, company: Company, statement: Statement, statement_id: UUID) -> int:
    known_fingerprints = set(
        await session.scalars(
            select(BankPayment.fingerprint).where(
                BankPayment.company_id == company.id,
                BankPayment.paid_on.between(statement.date_from, statement.date_to),
            )
        )
    )
    rows = [
        {
            **vars(debit),
            "company_id": company.id,
            "statement_id": statement_id,
            "status": get_unmatched_status(debit.payee_account),
            "is_supplier_payment": is_supplier_payment(
                payee_account=debit.payee_account, payee_inn=debit.payee_inn, payer_inn=company.inn
            ),
        }
        for debit in statement.debits
        if debit.fingerprint not in known_fingerprints and debit.amount_kopecks > 0
    ]
    if rows:
        await session.execute(insert(BankPayment), rows)
    return len(rows)


async def get_statement(session: AsyncSession, statement_id: UUID, user: User) -> BankStatement:
    row, _ = await get_company_resource(session, BankStatement, statement_id, user, Permission.CONFIDENTIAL)
    return row


async def list_statements(session: AsyncSession, access: CompanyAccess, query: PageQuery) -> RowPage[BankStatement]:
    statements = select(BankStatement).where(BankStatement.company_id == access.company.id)
    sort_columns = (BankStatement.created_at, BankStatement.id)
    return await fetch_page(session, statements, query, sort_columns=sort_columns, is_descending=True)
