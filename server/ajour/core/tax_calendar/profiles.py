"""Derives from a company's record and history which rules of the tax calendar apply to it, and since when."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, RowMapping, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.db.activity import ActivityEntry
from ajour.db.companies import Company
from ajour.db.employees import Employee
from ajour.domain.activity import ActivityAction
from ajour.domain.companies import LegalForm, TaxRegime
from ajour.domain.dates import get_local_date
from ajour.domain.tax_calendar.deadlines import TaxProfile
from ajour.domain.tax_calendar.rules import TaxStatus

FIRST_HIRE_DATE = (
    select(func.min(Employee.hire_date))
    .where(Employee.company_id == Company.id, ~Employee.archived, Employee.dismissal_date.is_(None))
    .scalar_subquery()
)
IS_LLC = Company.legal_form == LegalForm.LLC
IS_EMPLOYER = (Company.employee_count > 0) | FIRST_HIRE_DATE.is_not(None)
# For each status, matches the companies that have it now.
STATUS_FILTERS: dict[TaxStatus, ColumnElement[bool]] = {
    TaxStatus.LLC: IS_LLC,
    TaxStatus.SOLE: Company.legal_form == LegalForm.SOLE,
    TaxStatus.GENERAL: Company.tax_regime == TaxRegime.GENERAL,
    TaxStatus.SIMPLIFIED: Company.tax_regime.in_([TaxRegime.SIMPLIFIED_INCOME, TaxRegime.SIMPLIFIED_PROFIT]),
    TaxStatus.PATENT: Company.tax_regime == TaxRegime.PATENT,
    TaxStatus.EMPLOYER: IS_EMPLOYER,
    TaxStatus.CONTRIBUTOR: IS_LLC | IS_EMPLOYER,
}
STATUS_COLUMNS = [condition.label(status.value) for status, condition in STATUS_FILTERS.items()]
PROFILE_ACTIONS = (ActivityAction.COMPANY_ACTIVATED, ActivityAction.TAX_REGIME_CHANGED, ActivityAction.BECAME_EMPLOYER)
CHANGE_TIME_COLUMNS = [
    select(func.max(ActivityEntry.created_at))
    .where(ActivityEntry.company_id == Company.id, ActivityEntry.action == action)
    .label(action.value)
    for action in PROFILE_ACTIONS
]
PROFILE_STATEMENT = select(
    Company.id, FIRST_HIRE_DATE.label("first_hire_date"), *STATUS_COLUMNS, *CHANGE_TIME_COLUMNS
).where(Company.id == any_(bindparam("company_ids", type_=ARRAY(Uuid))))


async def load_tax_profiles(session: AsyncSession, companies: Sequence[Company]) -> dict[UUID, TaxProfile]:
    companies_by_id = {company.id: company for company in companies}
    result = await session.execute(PROFILE_STATEMENT, {"company_ids": list(companies_by_id)})
    return {row["id"]: build_tax_profile(companies_by_id[row["id"]], row) for row in result.mappings()}


def build_tax_profile(company: Company, row: RowMapping) -> TaxProfile:
    """`row` is the result of PROFILE_STATEMENT for `company`."""
    client_since, regime_since, employer_since = (
        get_local_date(row[action] or company.created_at, company.time_zone) for action in PROFILE_ACTIONS
    )
    if company.employee_count == 0:
        employer_since = row["first_hire_date"]
    start_dates = {
        TaxStatus.LLC: client_since,
        TaxStatus.SOLE: client_since,
        TaxStatus.GENERAL: regime_since,
        TaxStatus.SIMPLIFIED: regime_since,
        TaxStatus.PATENT: regime_since,
        TaxStatus.EMPLOYER: employer_since,
        TaxStatus.CONTRIBUTOR: client_since if row[TaxStatus.LLC] else employer_since,
    }
    return {status: max(start_date, client_since) for status, start_date in start_dates.items() if row[status]}
