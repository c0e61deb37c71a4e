from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.events import get_company_audience, queue_event
from ajour.db.companies import Company, Membership
from ajour.domain.companies import CompanyState
from ajour.domain.fee import calculate_fee_lines
from ajour.domain.roles import Permission, Role
from ajour.schemas.companies import CompanyDetails, CompanyEvent, CompanyResponse, FeeQuote
from ajour.schemas.company_changes import FeeQuoteQuery


def build_fee_quote(factors: Company | FeeQuoteQuery) -> FeeQuote:
    fee_lines = calculate_fee_lines(
        factors.legal_form, factors.employee_count, factors.monthly_ops, factors.fee_override_kopecks
    )
    return FeeQuote(
        employee_count=factors.employee_count,
        monthly_ops=factors.monthly_ops,
        monthly_fee_kopecks=sum(line.amount_kopecks for line in fee_lines),
        fee_lines=fee_lines,
    )


def build_company_response(access: CompanyAccess) -> CompanyResponse:
    company = access.company
    fee = build_fee_quote(company) if access.has_permission(Permission.CONFIDENTIAL) else None
    return CompanyResponse(
        **dict(CompanyDetails.model_validate(company)),
        role=access.role,
        permissions=access.permissions,
        monthly_fee_kopecks=fee.monthly_fee_kopecks if fee else None,
        fee_override_kopecks=company.fee_override_kopecks if fee else None,
        fee_lines=fee.fee_lines if fee else [],
    )


def build_withdrawn_filter() -> ColumnElement[bool]:
    """Match the pending companies whose only owner has deleted their account."""
    owners = select(Membership.id).where(Membership.company_id == Company.id, Membership.role == Role.OWNER)
    return (Company.state == CompanyState.PENDING) & ~owners.exists()


def queue_company_update(session: AsyncSession, company_id: UUID) -> None:
    audience = get_company_audience(company_id, is_confidential=False)
    queue_event(session, "company:update", CompanyEvent(company_id=company_id), audience=audience)
