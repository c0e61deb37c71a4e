import asyncio

import pytest

from ajour.db.companies import Membership
from ajour.domain.roles import Role, StaffRole
from tests.support.memberships import get_membership_path, list_holder_ids, post_membership
from tests.support.network import wait_until
from tests.support.responses import get_status_and_code
from tests.support.sign_in import sign_in

PHONE = "+79123456789"


@pytest.fixture
async def invited_user(api, factory, company, owner):
    user = await factory.create_user(display_name="Anna", phone=PHONE, email="anna@example.com")
    await post_membership(api(owner), company, "employee", identifier=PHONE)
    return user


async def get_listed_member(client, company, user):
    items = (await client.get(f"/companies/{company.id}/memberships")).json()["items"]
    return next(item for item in items if item["userId"] == str(user.id))


@pytest.mark.parametrize("spelling", ["+7 912 345 67 89", "79123456789", "9123456789"])
async def test_invitation_works_before_the_first_sign_in(api, gateway, company, owner, spelling):
    await post_membership(api(owner), company, "employee", identifier="8 (912) 345-67-89")
    client = await sign_in(api(), gateway, spelling)
    assert (await client.get(f"/companies/{company.id}")).json()["role"] == "employee"


async def test_invitation_does_not_reveal_an_existing_account(api, company, owner, invited_user):
    user = (await get_listed_member(api(owner), company, invited_user))["user"]
    assert (user["displayName"], user["phone"], user["email"]) == ("", PHONE, None)


async def test_activity_log_does_not_reveal_an_invited_account(api, company, owner, invited_user):
    response = await api(owner).get(f"/companies/{company.id}/activity")
    assert "+7•••6789" in response.text
    assert invited_user.display_name not in response.text


async def test_invitation_by_user_id_reveals_no_part_of_an_identifier(api, factory, company, owner):
    user = await factory.create_user(phone=PHONE, email="anna@example.com")
    contact = (await post_membership(api(owner), company, "employee", userId=str(user.id))).json()["user"]
    assert (contact["phone"], contact["email"]) == ("•••", None)


async def test_activity_log_has_no_identifier_for_an_invitation_by_user_id(api, factory, company, owner):
    user = await factory.create_user(phone=PHONE)
    await post_membership(api(owner), company, "employee", userId=str(user.id))
    entries = (await api(owner).get(f"/companies/{company.id}/activity")).json()["items"]
    assert entries[0]["subject"] == "•••"


async def test_opening_the_company_accepts_the_invitation(api, company, owner, invited_user):
    await api(invited_user).get(f"/companies/{company.id}")
    member = await get_listed_member(api(owner), company, invited_user)
    assert (member["isInvited"], member["user"]["displayName"]) == (False, "Anna")


async def test_double_submit_creates_one_invitation(api, database, company, owner):
    await asyncio.gather(*(post_membership(api(owner), company, "employee", identifier=PHONE) for _ in range(2)))
    assert len(await list_holder_ids(database, company, Role.EMPLOYEE)) == 1


async def test_invitation_does_not_change_the_role_of_a_member(api, company, owner):
    response = await post_membership(api(owner), company, "employee", identifier=owner.email)
    assert get_status_and_code(response) == (409, "already_member")


@pytest.mark.parametrize("role", [Role.EMPLOYEE, Role.PRIMARY, Role.MANAGER])
async def test_only_an_owner_invites(api, factory, company, role):
    member = await factory.create_member(company, role)
    response = await post_membership(api(member), company, "owner", identifier=PHONE)
    assert get_status_and_code(response) == (403, "owner_required")


@pytest.mark.parametrize(
    "account_values",
    [
        pytest.param({}, id="no account"),
        pytest.param({"phone": PHONE}, id="client"),
        pytest.param({"phone": PHONE, "staff_role": StaffRole.TAX}, id="staff"),
    ],
)
class TestInvitationOfAnyAccount:
    @pytest.fixture
    async def invitation(self, api, factory, company, owner, account_values):
        await factory.create_user(**account_values)
        return (await post_membership(api(owner), company, "employee", identifier=PHONE)).raise_for_status().json()

    async def test_response_has_only_the_identifier(self, invitation):
        expected = {"id": invitation["userId"], "displayName": "", "photoMediaId": None, "phone": PHONE, "email": None}
        assert (invitation["isInvited"], invitation["user"]) == (True, expected)

    async def test_invitation_is_listed(self, api, company, owner, invitation):
        assert invitation in (await api(owner).get(f"/companies/{company.id}/memberships")).json()["items"]

    async def test_repeated_identifier_returns_the_invitation(self, api, company, owner, invitation):
        assert (await post_membership(api(owner), company, "employee", identifier=PHONE)).json() == invitation

    async def test_returned_user_id_returns_the_invitation(self, api, company, owner, invitation):
        response = await post_membership(api(owner), company, "employee", userId=invitation["userId"])
        assert response.json() == invitation


async def test_invitation_gives_a_staff_account_no_access(api, factory, company, owner):
    colleague = await factory.create_user(phone=PHONE, staff_role=StaffRole.TAX)
    await post_membership(api(owner), company, "owner", identifier=PHONE)
    assert (await api(colleague).get(f"/companies/{company.id}")).status_code == 404


async def test_invited_staff_identifier_still_opens_the_staff_account(api, gateway, company, owner, manager):
    await post_membership(api(owner), company, "owner", identifier=manager.email)
    client = await sign_in(api(), gateway, manager.email)
    assert (await client.get("/me")).json()["id"] == str(manager.id)


async def test_staff_account_cannot_be_invited_by_its_id(api, company, owner, manager):
    response = await post_membership(api(owner), company, "owner", userId=str(manager.id))
    assert get_status_and_code(response) == (409, "staff_account")


async def test_member_count_is_limited(api, company, owner, monkeypatch):
    monkeypatch.setattr("ajour.core.memberships.changes.MAX_MEMBERSHIP_COUNT", 1)
    response = await post_membership(api(owner), company, "employee", identifier=PHONE)
    assert get_status_and_code(response) == (409, "too_many_members")


async def test_promoted_employee_gains_the_owner_permissions(api, database, company, owner, client_employee):
    await api(owner).patch(await get_membership_path(database, client_employee), json={"role": "owner"})
    access = (await api(client_employee).get("/me/access")).json()
    assert access["permissionsByCompany"] == {str(company.id): ["member", "confidential", "owner"]}


async def test_employee_cannot_promote_themselves(api, database, client_employee):
    path = await get_membership_path(database, client_employee)
    response = await api(client_employee).patch(path, json={"role": "owner"})
    assert get_status_and_code(response) == (403, "owner_required")


async def test_client_role_cannot_change_to_a_team_role(api, database, owner, client_employee):
    response = await api(owner).patch(await get_membership_path(database, client_employee), json={"role": "tax"})
    assert get_status_and_code(response) == (422, "invalid_input")


async def test_removed_member_loses_access(api, database, company, owner, client_employee):
    await api(owner).delete(await get_membership_path(database, client_employee))
    assert (await api(client_employee).get(f"/companies/{company.id}")).status_code == 404


async def test_owner_of_another_company_cannot_remove_a_member(api, database, client_employee, non_member):
    response = await api(non_member).delete(await get_membership_path(database, client_employee))
    assert get_status_and_code(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_last_owner_cannot_be_removed_or_demoted(api, database, company, owner, method):
    response = await api(owner).request(method, await get_membership_path(database, owner), json={"role": "employee"})
    assert get_status_and_code(response) == (409, "last_owner")
    assert await list_holder_ids(database, company, Role.OWNER) == [owner.id]


async def test_owners_who_remove_each_other_leave_one(api, factory, database, company, owner):
    partner = await factory.create_member(company, Role.OWNER)
    owner_path, partner_path = [await get_membership_path(database, user) for user in (owner, partner)]
    await asyncio.gather(api(owner).delete(partner_path), api(partner).delete(owner_path))
    assert len(await database.list_rows(Membership)) == 1


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_access_change_closes_the_open_socket(api, connect_socket, database, owner, client_employee, method):
    socket = await connect_socket(client_employee)
    await api(owner).request(method, await get_membership_path(database, client_employee), json={"role": "owner"})
    await wait_until(lambda: not socket.connected)
    assert socket.received_events == []


async def test_invitation_makes_an_open_socket_reconnect(api, connect_socket, company, owner, non_member):
    socket = await connect_socket(non_member)
    await post_membership(api(owner), company, "employee", identifier=non_member.email)
    await wait_until(lambda: not socket.connected)
    assert not socket.connected
