from datetime import UTC, datetime

import pytest

from ajour.domain.companies import CompanyState, LegalForm, TaxRegime
from ajour.domain.roles import TEAM_ROLES, Role
from tests.support.notices import post_report


async def list_calendar(client, company):
    return (await client.get(f"/companies/{company.id}/tax-calendar")).json()["deadlines"]


async def get_annual_report_state(client, company):
    deadlines = await list_calendar(client, company)
    return next(
        item["state"] for item in deadlines if (item["form"], item["period"]) == ("contributions_report", "2026")
    )


async def list_overdue_forms(client, company):
    return [item["form"] for item in await list_calendar(client, company) if item["state"] == "overdue"]


async def list_staff_deadlines(client, **params):
    return (await client.get("/deadlines", params=params)).json()["items"]


def get_overdue_ids(deadlines):
    return [item["id"] for item in deadlines if item["state"] == "overdue"]


async def patch_company(client, company, **fields):
    (await client.patch(f"/companies/{company.id}", json=fields)).raise_for_status()


@pytest.fixture
def file_report(api, factory, company, accountant):
    async def post_contributions_report(period):
        media = await factory.create_upload(company, accountant)
        return (await post_report(api(accountant), media, form="contributions_report", period=period)).json()

    return post_contributions_report


@pytest.mark.parametrize(("period", "expected"), [("2026", "filed"), ("2026-Q4", "filed"), ("2026-Q3", "planned")])
async def test_report_marks_the_deadline_of_its_period(api, company, owner, file_report, period, expected):
    await file_report(period)
    assert await get_annual_report_state(api(owner), company) == expected


async def test_retracted_report_is_not_filed(api, company, accountant, file_report):
    report = await file_report("2026")
    await api(accountant).delete(f"/reports/{report['id']}")
    assert await get_annual_report_state(api(accountant), company) == "planned"


@pytest.mark.parametrize(("utc_hour", "expected"), [(20, "planned"), (21, "overdue")])
async def test_report_is_overdue_from_midnight_in_the_company_time_zone(api, clock, company, owner, utc_hour, expected):
    clock.now = datetime(2027, 1, 25, utc_hour, tzinfo=UTC)
    assert await get_annual_report_state(api(owner), company) == expected


async def test_deadlines_before_activation_are_not_overdue(api, clock, factory, manager):
    company = await factory.create_company(state=CompanyState.PENDING)
    for role in (Role.OWNER, *TEAM_ROLES):
        await factory.create_member(company, role)
    clock.advance_time(days=20)
    await patch_company(api(manager), company, state="active")
    assert await list_overdue_forms(api(manager), company) == []


async def test_new_tax_regime_adds_no_overdue_reports(api, clock, company, manager):
    clock.advance_time(days=20)
    expected = await list_overdue_forms(api(manager), company)
    await patch_company(api(manager), company, taxRegime="general")
    assert await list_overdue_forms(api(manager), company) == expected != []


async def test_llc_without_employees_owes_contributions_and_no_withheld_tax(api, database, company, owner):
    await database.update_row(company, employee_count=0)
    obligations = {item["form"] or item["payment"] for item in await list_calendar(api(owner), company)}
    assert {"contributions_report", "insurance_contributions", "injury_insurance_report"} <= obligations
    assert obligations.isdisjoint({"withheld_tax", "withheld_tax_report"})


async def test_first_employee_adds_payroll_deadlines(api, database, company, owner):
    await database.update_row(company, employee_count=0, legal_form=LegalForm.SOLE)
    assert "contributions_report" not in {item["form"] for item in await list_calendar(api(owner), company)}
    employee = {"fullName": "Белова Анна", "position": "Бариста", "hireDate": "2026-12-01"}
    await api(owner).post(f"/companies/{company.id}/employees", json=employee)
    assert await get_annual_report_state(api(owner), company) == "planned"


@pytest.fixture
def add_only_employee(api, database, company, owner):
    async def post_employee(**fields):
        await database.update_row(company, employee_count=0, legal_form=LegalForm.SOLE)
        employee = {"fullName": "Белова Анна", "position": "Бариста", "hireDate": "2026-03-02"} | fields
        response = await api(owner).post(f"/companies/{company.id}/employees", json=employee)
        return response.raise_for_status().json()["id"]

    return post_employee


def list_contribution_periods(deadlines):
    return [item["period"] for item in deadlines if item["form"] == "contributions_report"]


async def test_last_dismissal_leaves_the_reports_of_its_year(api, company, owner, add_only_employee):
    await add_only_employee(dismissalDate="2026-06-01")
    assert list_contribution_periods(await list_calendar(api(owner), company)) == ["2026"]


async def test_first_hire_adds_no_report_for_an_earlier_period(api, company, owner, add_only_employee):
    await add_only_employee(hireDate="2027-01-11")
    assert list_contribution_periods(await list_calendar(api(owner), company)) == ["2027-Q1"]


@pytest.mark.parametrize(("dismissal_date", "expected"), [("2026-06-01", ["2026"]), (None, [])])
async def test_archived_employee_counts_only_with_a_dismissal_date(
    api, owner, manager, add_only_employee, dismissal_date, expected
):
    employee_id = await add_only_employee(dismissalDate=dismissal_date)
    (await api(owner).delete(f"/employees/{employee_id}")).raise_for_status()
    assert list_contribution_periods(await list_staff_deadlines(api(manager))) == expected


async def test_year_without_a_production_calendar_does_not_break_the_agenda(api, clock, factory):
    clock.now = datetime(2040, 1, 11, tzinfo=UTC)
    company = await factory.create_company()
    response = await api(await factory.create_member(company, Role.OWNER)).get(f"/companies/{company.id}/agenda")
    assert {deadline["isProvisional"] for deadline in response.json()["deadlines"]} == {True}


async def test_staff_list_covers_only_their_own_clients(api, factory, company, accountant):
    await factory.create_company(name="Other")
    assert {item["company"]["name"] for item in await list_staff_deadlines(api(accountant))} == {company.name}


async def test_staff_list_omits_filed_reports_and_payments(api, accountant, file_report):
    await file_report("2026")
    forms = {item["form"] for item in await list_staff_deadlines(api(accountant))}
    assert "withheld_tax_report" in forms
    assert forms.isdisjoint({"contributions_report", None})


async def test_staff_list_omits_suspended_clients(api, factory, manager):
    await factory.create_company(state=CompanyState.SUSPENDED)
    assert await list_staff_deadlines(api(manager)) == []


async def test_next_cursor_continues_the_staff_list(api, accountant):
    first_page = (await api(accountant).get("/deadlines", params={"limit": 2})).json()
    remaining_items = await list_staff_deadlines(api(accountant), cursor=first_page["nextCursor"])
    assert first_page["items"] + remaining_items == await list_staff_deadlines(api(accountant))


@pytest.mark.parametrize("tax_regime", [None, *TaxRegime])
@pytest.mark.parametrize("employee_count", [0, 5])
@pytest.mark.parametrize("legal_form", LegalForm)
async def test_staff_list_has_the_overdue_reports_of_the_calendar(
    api, clock, factory, manager, legal_form, employee_count, tax_regime
):
    company = await factory.create_company(legal_form=legal_form, employee_count=employee_count, tax_regime=tax_regime)
    clock.advance_time(days=150)
    expected = get_overdue_ids(await list_calendar(api(manager), company))
    assert get_overdue_ids(await list_staff_deadlines(api(manager))) == sorted(expected)


async def test_staff_page_is_filled_past_the_deadlines_before_a_new_tax_regime(api, clock, factory, manager):
    company = await factory.create_company(legal_form=LegalForm.SOLE, inn="780123456789", employee_count=0)
    clock.advance_time(days=150)
    await patch_company(api(manager), company, taxRegime="general")
    [item] = await list_staff_deadlines(api(manager), limit=1)
    assert (item["period"], item["state"]) == ("2027-Q2", "planned")


async def test_staff_list_has_a_retracted_report_again(api, accountant, file_report):
    await api(accountant).delete(f"/reports/{(await file_report('2026'))['id']}")
    assert "contributions_report" in {item["form"] for item in await list_staff_deadlines(api(accountant))}


async def test_owner_cannot_read_the_staff_list(api, owner):
    assert (await api(owner).get("/deadlines")).status_code == 403
