import asyncio

import pytest

from ajour.db.companies import Company
from ajour.domain.companies import MAX_PENDING_COMPANY_COUNT, CompanyState
from tests.support.responses import get_status_and_code

APPLICATION = {
    "legalForm": "llc",
    "inn": "1234567890",
    "name": "Зерно",
    "industry": "catering",
    "employeeCount": 5,
    "monthlyOps": 120,
}


async def post_company(client, headers=None, **values):
    return await client.post("/companies", json=APPLICATION | values, headers=headers)


async def patch_company(client, company, **values):
    return await client.patch(f"/companies/{company.id}", json=values)


@pytest.fixture
async def pending_company(database, company, owner):
    return await database.update_row(company, state=CompanyState.PENDING)


@pytest.fixture
async def staffed_company(api, pending_company, manager):
    await api(manager).post(f"/companies/{pending_company.id}/team-assignment")
    return pending_company


async def test_onboarding_creates_a_pending_company_with_its_owner(api, factory):
    response = await post_company(api(await factory.create_user()))
    assert (response.status_code, response.json()["state"], response.json()["role"]) == (201, "pending", "owner")


async def test_onboarding_cannot_set_the_state_or_the_fee(api, owner):
    body = (await post_company(api(owner), state="active", feeOverrideKopecks=0)).json()
    assert (body["state"], body["monthlyFeeKopecks"]) == ("pending", 7_800_00)


@pytest.mark.parametrize(
    "values",
    [
        {"inn": "12345678901"},
        {"inn": "123456789012"},
        {"legalForm": "sole"},
        {"name": " "},
        {"employeeCount": -1},
        {"monthlyOps": 10**20},
        {"timeZone": "Mars/Olympus"},
    ],
)
async def test_invalid_application_is_refused(api, factory, database, values):
    response = await post_company(api(await factory.create_user()), **values)
    assert response.status_code == 422
    assert await database.list_rows(Company) == []


async def test_pasted_inn_keeps_its_leading_zero(api, owner):
    assert (await post_company(api(owner), inn=" 0274 062 111")).json()["inn"] == "0274062111"


async def test_double_submit_creates_one_company(api, factory, database):
    client = api(await factory.create_user())
    await asyncio.gather(*(post_company(client, {"Idempotency-Key": "key-1"}) for _ in range(2)))
    assert len(await database.list_rows(Company)) == 1


async def test_inn_of_an_active_company_grants_nothing(api, company, non_member):
    assert (await post_company(api(non_member), inn=company.inn)).status_code == 201
    assert (await api(non_member).get(f"/companies/{company.id}")).status_code == 404


async def test_staff_cannot_own_a_company(api, manager):
    assert get_status_and_code(await post_company(api(manager))) == (409, "staff_account")


async def test_pending_companies_per_user_are_limited(api, owner):
    for _ in range(MAX_PENDING_COMPANY_COUNT):
        await post_company(api(owner))
    assert get_status_and_code(await post_company(api(owner))) == (409, "too_many_pending_companies")


async def test_manager_is_notified_of_a_new_application(api, connect_socket, owner, manager):
    socket = await connect_socket(manager)
    company_id = (await post_company(api(owner))).json()["id"]
    assert await socket.wait_for_event("company:update") == {"companyId": company_id}


async def test_timestamp_from_the_database_is_marked_as_utc(api, company, owner):
    assert (await api(owner).get(f"/companies/{company.id}")).json()["createdAt"] == "2027-01-11T09:00:00Z"


async def test_fee_quote_lists_the_lines(api, owner):
    params = {"legalForm": "llc", "employeeCount": 5, "monthlyOps": 120}
    quote = (await api(owner).get("/fee-quote", params=params)).json()
    assert [line["amountKopecks"] for line in quote["feeLines"]] == [3_300_00, 1_500_00, 1_000_00, 2_000_00]


async def test_client_employee_does_not_see_the_fee(api, database, company, client_employee):
    await database.update_row(company, fee_override_kopecks=5_000_00)
    body = (await api(client_employee).get(f"/companies/{company.id}")).json()
    assert (body["monthlyFeeKopecks"], body["feeOverrideKopecks"], body["feeLines"]) == (None, None, [])


@pytest.mark.parametrize("override", [0, 5_000_00])
async def test_fee_override_survives_a_change_of_factors(api, company, manager, override):
    await patch_company(api(manager), company, feeOverrideKopecks=override)
    response = await patch_company(api(manager), company, employeeCount=20)
    assert response.json()["monthlyFeeKopecks"] == override


async def test_cleared_override_restores_the_formula(api, company, manager):
    await patch_company(api(manager), company, feeOverrideKopecks=0, employeeCount=6)
    response = await patch_company(api(manager), company, feeOverrideKopecks=None)
    assert response.json()["monthlyFeeKopecks"] == 8_000_00


async def test_owner_edits_details_and_may_repeat_the_inn(api, company, owner):
    body = (await patch_company(api(owner), company, inn=company.inn, kpp="7709AB002", oktmo=None)).json()
    assert (body["kpp"], body["oktmo"], body["directorName"]) == ("7709AB002", None, company.director_name)


@pytest.mark.parametrize("role", ["employee", "primary"])
async def test_other_members_cannot_edit_details(api, factory, company, role):
    response = await patch_company(api(await factory.create_member(company, role)), company, name="Renamed")
    assert get_status_and_code(response) == (403, "owner_required")


@pytest.mark.parametrize(
    "values", [{"state": "suspended"}, {"feeOverrideKopecks": 0}, {"employeeCount": 0}, {"inn": "1234567890"}]
)
async def test_owner_cannot_change_the_terms_of_service(api, company, owner, values):
    assert get_status_and_code(await patch_company(api(owner), company, **values)) == (403, "manager_required")


async def test_owner_corrects_a_pending_application(api, pending_company, owner):
    response = await patch_company(api(owner), pending_company, legalForm="sole", inn="780512345671", monthlyOps=10)
    assert (response.json()["monthlyFeeKopecks"], response.json()["kpp"]) == (4_300_00, None)


@pytest.mark.parametrize(
    "values",
    [
        {"bankAccount": "40702810900000002852"},
        {"bankCorrespondentAccount": "30101810300000000827"},
        {"bankBik": "044030828"},
        {"bankBik": None},
    ],
)
async def test_bank_details_are_checked_by_control_key(api, database, company, owner, values):
    response = await patch_company(api(owner), company, name="Renamed", **values)
    assert get_status_and_code(response) == (422, "company_account_invalid")
    assert (await database.get_row(Company, company.id)).name == company.name


async def test_required_detail_cannot_be_cleared(api, company, owner):
    assert get_status_and_code(await patch_company(api(owner), company, name=None)) == (422, "invalid_input")


@pytest.mark.usefixtures("accountant")
async def test_activation_needs_all_four_roles(api, pending_company, manager):
    response = await patch_company(api(manager), pending_company, state="active")
    assert get_status_and_code(response) == (409, "team_incomplete")


async def test_owner_cannot_activate(api, staffed_company, owner):
    response = await patch_company(api(owner), staffed_company, state="active")
    assert get_status_and_code(response) == (403, "manager_required")


async def test_activation_reaches_the_owner_live(api, connect_socket, staffed_company, owner, manager):
    socket = await connect_socket(owner)
    assert (await patch_company(api(manager), staffed_company, state="active")).json()["state"] == "active"
    assert await socket.wait_for_event("company:update") == {"companyId": str(staffed_company.id)}


async def test_activation_refuses_the_inn_of_another_client(api, factory, staffed_company, manager):
    await factory.create_company(inn=staffed_company.inn)
    response = await patch_company(api(manager), staffed_company, state="active")
    assert get_status_and_code(response) == (409, "inn_taken")


async def test_suspended_company_can_be_resumed(api, staffed_company, manager):
    states = ["active", "suspended", "active"]
    responses = [await patch_company(api(manager), staffed_company, state=state) for state in states]
    assert [response.json()["state"] for response in responses] == states


async def test_active_company_cannot_return_to_pending(api, company, manager):
    response = await patch_company(api(manager), company, state="pending")
    assert get_status_and_code(response) == (409, "company_state_invalid")


async def test_patching_the_monthly_fee_sets_the_override(api, company, manager):
    response = await api(manager).patch(f"/companies/{company.id}", json={"monthlyFeeKopecks": 5_000_00})
    assert response.json()["feeOverrideKopecks"] == 5_000_00
