import pytest

from ajour.db.companies import Membership
from ajour.domain.roles import TEAM_ROLES, Role, StaffRole
from tests.support.memberships import get_membership_path, list_holder_ids, post_membership
from tests.support.responses import get_status_and_code


@pytest.fixture
async def colleague(factory, clock):
    clock.advance_time(minutes=1)
    return await factory.create_user(staff_role=StaffRole.PRIMARY)


@pytest.fixture
async def substitute(api, company, accountant, colleague, manager):
    await post_membership(api(manager), company, "primary", userId=str(colleague.id), isSubstitute=True)
    return colleague


async def test_assignment_replaces_the_holder(api, database, company, accountant, colleague, manager):
    await post_membership(api(manager), company, "primary", userId=str(colleague.id))
    assert await list_holder_ids(database, company, Role.PRIMARY) == [colleague.id]
    assert (await api(accountant).get(f"/companies/{company.id}")).status_code == 404


async def test_substitute_gains_access_beside_the_holder(api, database, company, accountant, substitute):
    assert (await api(substitute).get(f"/companies/{company.id}")).status_code == 200
    assert await list_holder_ids(database, company, Role.PRIMARY) == [accountant.id]


async def test_promoted_substitute_has_one_membership(api, database, company, substitute, manager):
    await post_membership(api(manager), company, "primary", userId=str(substitute.id))
    [membership] = await database.list_rows(Membership)
    assert (membership.user_id, membership.is_substitute) == (substitute.id, False)


async def test_role_of_a_removed_holder_passes_to_the_substitute(
    api, database, company, accountant, substitute, manager
):
    await api(manager).delete(await get_membership_path(database, accountant))
    assert await list_holder_ids(database, company, Role.PRIMARY) == [substitute.id]


async def test_manager_cannot_leave_their_own_role_vacant(api, factory, database, company, manager):
    await factory.add_membership(company, manager, Role.MANAGER)
    response = await api(manager).delete(await get_membership_path(database, manager))
    assert get_status_and_code(response) == (409, "team_incomplete")


async def test_client_account_cannot_gain_a_team_role(api, company, non_member, manager):
    response = await post_membership(api(manager), company, "tax", identifier=non_member.email)
    assert get_status_and_code(response) == (409, "client_account")


@pytest.mark.parametrize("role", [Role.OWNER, Role.TAX])
async def test_only_a_manager_assigns_roles(api, factory, company, colleague, role):
    member = await factory.create_member(company, role)
    response = await post_membership(api(member), company, "primary", userId=str(colleague.id))
    assert get_status_and_code(response) == (403, "manager_required")


async def test_manager_role_in_a_team_gives_no_manager_permission(api, company, colleague, manager):
    await post_membership(api(manager), company, "manager", userId=str(colleague.id))
    assert "manager" not in (await api(colleague).get(f"/companies/{company.id}")).json()["permissions"]


async def test_automatic_assignment_takes_the_specialist_with_the_fewest_clients(
    api, factory, database, accountant, colleague, manager
):
    new_company = await factory.create_company()
    await api(manager).post(f"/companies/{new_company.id}/team-assignment")
    assert await list_holder_ids(database, new_company, Role.PRIMARY) == [colleague.id]


@pytest.mark.usefixtures("colleague")
async def test_automatic_assignment_keeps_holders_and_gives_the_rest_to_the_manager(
    api, database, company, accountant, manager
):
    await api(manager).post(f"/companies/{company.id}/team-assignment")
    holder_ids = [await list_holder_ids(database, company, role) for role in TEAM_ROLES]
    assert holder_ids == [[manager.id], [accountant.id], [manager.id], [manager.id]]
