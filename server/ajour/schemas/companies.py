from datetime import datetime
from uuid import UUID

from ajour.domain.companies import CompanyState, Industry, LegalForm, TaxRegime
from ajour.domain.fee import FeeLineKind
from ajour.domain.roles import Permission, Role
from ajour.schemas.base import ApiModel


class FeeLineResponse(ApiModel):
    kind: FeeLineKind
    amount_kopecks: int


class FeeQuote(ApiModel):
    employee_count: int
    monthly_ops: int
    monthly_fee_kopecks: int
    fee_lines: list[FeeLineResponse]


class CompanyReference(ApiModel):
    """Names the company of an item in a list across clients."""

    id: UUID
    name: str


class CompanyDetails(CompanyReference):
    legal_form: LegalForm
    inn: str
    industry: Industry
    employee_count: int
    monthly_ops: int
    state: CompanyState
    guarantee_kopecks: int
    time_zone: str
    kpp: str | None
    oktmo: str | None
    director_name: str | None
    tax_regime: TaxRegime | None
    bank_name: str | None
    bank_bik: str | None
    bank_account: str | None
    bank_correspondent_account: str | None
    created_at: datetime


class CompanyResponse(CompanyDetails):
    """A company as one user sees it. The fee is absent without the confidential permission."""

    role: Role
    permissions: list[Permission]
    monthly_fee_kopecks: int | None
    fee_override_kopecks: int | None
    fee_lines: list[FeeLineResponse]


class CompanyEvent(ApiModel):
    """Tells the app to fetch data of the company again."""

    company_id: UUID
