"""Derives from a company's record and history which rules of the tax calendar apply to it, and since when."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, RowMapping, Uuid, any_, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.db.activity import ActivityEntry
from ajour.db.companies import Company
from ajour.db.employees import Employee
from ajour.domain.activity import ActivityAction
from ajour.domain.companies import LegalForm, TaxRegime
from ajour.domain.dates import get_local_date
from ajour.domain.tax_calendar.deadlines import StatusInterval, TaxProfile
from ajour.domain.tax_calendar.rules import TaxStatus

# An archived employee without a dismissal date has no known end of employment, and may have been added by mistake.
IS_COMPANY_EMPLOYEE = (Employee.company_id == Company.id) & (~Employee.archived | Employee.dismissal_date.is_not(None))
EMPLOYMENT_DATES = (
    select(func.array_agg(array([Employee.hire_date, Employee.dismissal_date])))
    .where(IS_COMPANY_EMPLOYEE)
    .label("employment_dates")
)
IS_LLC = Company.legal_form == LegalForm.LLC
IS_EMPLOYER = (Company.employee_count > 0) | exists().where(IS_COMPANY_EMPLOYEE)
# For each status, matches the companies that have it now or, as an employer, had it earlier.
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
PROFILE_STATEMENT = select(Company.id, EMPLOYMENT_DATES, *STATUS_COLUMNS, *CHANGE_TIME_COLUMNS).where(
    Company.id == any_(bindparam("company_ids", type_=ARRAY(Uuid)))
)


async def load_tax_profiles(session: AsyncSession, companies: Sequence[Company]) -> dict[UUID, TaxProfile]:
    companies_by_id = {company.id: company for company in companies}
    result = await session.execute(PROFILE_STATEMENT, {"company_ids": list(companies_by_id)})
    return {row["id"]: build_tax_profile(companies_by_id[row["id"]], row) for row in result.mappings()}


def build_tax_profile(company: Company, row: RowMapping) -> TaxProfile:
    """`row` is the result of PROFILE_STATEMENT for `company`."""
    client_since, regime_since, employer_since = (
        get_local_date(row[action] or company.created_at, company.time_zone) for action in PROFILE_ACTIONS
    )
    as_client = [StatusInterval(client_since)]
    in_regime = [StatusInterval(max(client_since, regime_since))]
    as_employer = [
        StatusInterval(max(client_since, hire_date), hire_date, dismissal_date or date.max)
        for hire_date, dismissal_date in row["employment_dates"] or []
    ]
    if company.employee_count > 0:
        as_employer.append(StatusInterval(max(client_since, employer_since)))
    intervals = {
        TaxStatus.LLC: as_client,
        TaxStatus.SOLE: as_client,
        TaxStatus.GENERAL: in_regime,
        TaxStatus.SIMPLIFIED: in_regime,
        TaxStatus.PATENT: in_regime,
        TaxStatus.EMPLOYER: as_employer,
        TaxStatus.CONTRIBUTOR: as_client if row[TaxStatus.LLC] else as_employer,
    }
    return {status: intervals[status] for status in TaxStatus if row[status]}
