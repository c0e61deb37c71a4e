from ajour.core.access import CompanyAccess
from ajour.domain.fee import calculate_fee_lines
from ajour.domain.roles import Permission
from ajour.schemas.companies import CompanyDetails, CompanyResponse


def build_company_response(access: CompanyAccess) -> CompanyResponse:
    company = access.company
    is_fee_visible = access.has_permission(Permission.CONFIDENTIAL)
    fee_lines = calculate_fee_lines(
        company.legal_form, company.employee_count, company.monthly_ops, company.fee_override_kopecks
    )
    return CompanyResponse(
        **dict(CompanyDetails.model_validate(company)),
        role=access.role,
        permissions=access.permissions,
        monthly_fee_kopecks=sum(line.amount_kopecks for line in fee_lines) if is_fee_visible else None,
        fee_lines=fee_lines if is_fee_visible else [],
    )
