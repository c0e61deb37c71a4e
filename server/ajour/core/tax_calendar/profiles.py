"""Derives from a company's record and history which rules of the tax calendar apply to it, and since when."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.db.activity import ActivityEntry
from ajour.db.companies import Company
from ajour.db.employees import Employee
from ajour.domain.activity import ActivityAction
from ajour.domain.companies import TaxRegime
from ajour.domain.dates import get_local_date
from ajour.domain.tax_calendar.deadlines import TaxProfile
from ajour.domain.tax_calendar.rules import TaxStatus

REGIME_STATUSES = {
    TaxRegime.GENERAL: TaxStatus.GENERAL,
    TaxRegime.SIMPLIFIED_INCOME: TaxStatus.SIMPLIFIED,
    TaxRegime.SIMPLIFIED_PROFIT: TaxStatus.SIMPLIFIED,
    TaxRegime.PATENT: TaxStatus.PATENT,
}
PROFILE_ACTIONS = (ActivityAction.COMPANY_ACTIVATED, ActivityAction.TAX_REGIME_CHANGED, ActivityAction.BECAME_EMPLOYER)


async def load_tax_profiles(session: AsyncSession, companies: Sequence[Company]) -> dict[UUID, TaxProfile]:
    company_ids = any_(literal([company.id for company in companies], ARRAY(Uuid)))
    changes = await session.execute(
        select(ActivityEntry.company_id, ActivityEntry.action, func.max(ActivityEntry.created_at))
        .where(ActivityEntry.company_id == company_ids, ActivityEntry.action.in_(PROFILE_ACTIONS))
        .group_by(ActivityEntry.company_id, ActivityEntry.action)
    )
    change_times: defaultdict[UUID, dict[ActivityAction, datetime]] = defaultdict(dict)
    for company_id, action, changed_at in changes:
        change_times[company_id][action] = changed_at
    hires = await session.execute(
        select(Employee.company_id, func.min(Employee.hire_date).label("hire_date"))
        .where(Employee.company_id == company_ids, ~Employee.archived, Employee.dismissal_date.is_(None))
        .group_by(Employee.company_id)
    )
    hire_dates = {row.company_id: row.hire_date for row in hires}
    return {
        company.id: build_tax_profile(company, change_times[company.id], hire_dates.get(company.id))
        for company in companies
    }


def build_tax_profile(
    company: Company, change_times: dict[ActivityAction, datetime], first_hire_date: date | None
) -> TaxProfile:
    change_dates = {
        action: get_local_date(change_times.get(action, company.created_at), company.time_zone)
        for action in PROFILE_ACTIONS
    }
    client_since = change_dates[ActivityAction.COMPANY_ACTIVATED]
    start_dates = {TaxStatus(company.legal_form): client_since}
    if company.tax_regime is not None:
        start_dates[REGIME_STATUSES[company.tax_regime]] = change_dates[ActivityAction.TAX_REGIME_CHANGED]
    if company.employee_count > 0:
        start_dates[TaxStatus.EMPLOYER] = change_dates[ActivityAction.BECAME_EMPLOYER]
    elif first_hire_date is not None:
        start_dates[TaxStatus.EMPLOYER] = first_hire_date
    if contributor_since := start_dates.get(TaxStatus.LLC) or start_dates.get(TaxStatus.EMPLOYER):
        start_dates[TaxStatus.CONTRIBUTOR] = contributor_since
    return {status: max(start_date, client_since) for status, start_date in start_dates.items()}
