import asyncio

import pytest
from typer.testing import CliRunner

from ajour.__main__ import cli
from ajour.db.users import User
from ajour.domain.roles import Role, StaffRole
from tests.support.memberships import list_holder_ids
from tests.support.network import wait_until
from tests.support.responses import get_status_and_code
from tests.support.sign_in import sign_in


async def post_staff(client, identifier="igor@example.com"):
    return await client.post("/staff", json={"identifier": identifier, "displayName": "Igor", "staffRole": "tax"})


async def run_create_staff(database_url, identifier):
    arguments = ["create-staff", "--role", "manager", "--name", "Olga", identifier]
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})


async def test_command_creates_the_first_manager(api, gateway, database_url):
    assert (await run_create_staff(database_url, "8 912 345-67-89")).exit_code == 0
    profile = (await (await sign_in(api(), gateway, "+79123456789")).get("/me")).json()
    assert (profile["displayName"], profile["staffRole"]) == ("Olga", "manager")


async def test_command_names_a_malformed_identifier(database_url):
    result = await run_create_staff(database_url, "12345")
    assert (result.exit_code, result.output) == (1, "identifier is neither a phone number nor an e-mail address\n")


async def test_added_colleague_signs_in_as_staff(api, gateway, manager):
    await post_staff(api(manager))
    client = await sign_in(api(), gateway, "igor@example.com")
    assert (await client.get("/me")).json()["staffRole"] == "tax"


async def test_accountant_cannot_add_staff(api, accountant):
    assert get_status_and_code(await post_staff(api(accountant))) == (403, "manager_required")


async def test_client_account_cannot_become_staff(api, owner, manager):
    assert get_status_and_code(await post_staff(api(manager), owner.email)) == (409, "client_account")


async def test_adding_a_colleague_again_does_not_change_their_role(api, manager):
    assert get_status_and_code(await post_staff(api(manager), manager.email)) == (409, "already_staff")


async def test_list_counts_each_client_once(api, factory, company, accountant, manager):
    await factory.add_membership(company, accountant, Role.TAX)
    items = (await api(manager).get("/staff")).json()["items"]
    assert [(item["displayName"], item["companyCount"]) for item in items] == [("Manager", 0), ("Primary", 1)]


@pytest.mark.usefixtures("owner")
async def test_search_does_not_find_clients(api, manager):
    assert (await api(manager).get("/staff", params={"query": "Owner"})).json()["items"] == []


async def test_deactivation_ends_sessions_and_sockets(api, connect_socket, accountant, manager):
    socket = await connect_socket(accountant)
    await api(manager).delete(f"/staff/{accountant.id}")
    await wait_until(lambda: not socket.connected)
    assert (await api(accountant).get("/me")).status_code == 401


async def test_deactivated_colleague_signs_in_without_access(api, gateway, accountant, manager):
    await api(manager).delete(f"/staff/{accountant.id}")
    client = await sign_in(api(), gateway, accountant.email)
    assert (await client.get("/me")).json()["staff"] is False
    assert (await client.get("/companies")).json()["items"] == []


async def test_clients_of_a_deactivated_colleague_pass_to_the_manager(api, database, company, accountant, manager):
    await api(manager).delete(f"/staff/{accountant.id}")
    assert await list_holder_ids(database, company, Role.PRIMARY) == [manager.id]


async def test_deactivation_takes_the_same_number_of_queries_for_any_client_count(
    api, factory, record_queries, manager
):
    query_counts = set()
    for company_count in (2, 6):
        user = await factory.create_user(staff_role=StaffRole.TAX)
        for _ in range(company_count):
            await factory.add_membership(await factory.create_company(), user, Role.TAX)
        with record_queries() as statements:
            assert (await api(manager).delete(f"/staff/{user.id}")).status_code == 204
        query_counts.add(len(statements))
    assert len(query_counts) == 1


async def test_manager_cannot_deactivate_themselves(api, manager):
    assert get_status_and_code(await api(manager).delete(f"/staff/{manager.id}")) == (409, "own_staff_account")


async def test_client_cannot_be_deactivated(api, owner, manager):
    assert get_status_and_code(await api(manager).delete(f"/staff/{owner.id}")) == (404, "not_found")


async def test_managers_who_deactivate_each_other_leave_one(api, factory, database, manager):
    other = await factory.create_user(staff_role=StaffRole.MANAGER)
    await asyncio.gather(api(manager).delete(f"/staff/{other.id}"), api(other).delete(f"/staff/{manager.id}"))
    assert len(await database.list_rows(User, User.staff_role == StaffRole.MANAGER)) == 1
