import pytest

from ajour.db.companies import Membership
from ajour.db.messages import Message, ReadMarker
from ajour.domain.companies import CompanyState
from ajour.domain.messages import MAX_UNREAD_COUNT, MessageKind, TaskState
from ajour.domain.roles import Role, StaffRole
from dev.seed.accounts import build_sample_company
from tests.support.responses import get_status_and_code


async def list_companies(client, **params):
    return (await client.get("/companies", params=params)).json()["items"]


async def list_names(client, **params):
    return [item["name"] for item in await list_companies(client, **params)]


@pytest.mark.usefixtures("non_member")
async def test_owner_sees_only_their_own_company(api, company, owner):
    assert await list_names(api(owner)) == [company.name]


async def test_manager_sees_a_company_without_a_team(api, factory, manager):
    await factory.create_member(await factory.create_company(name="New", state=CompanyState.PENDING), Role.OWNER)
    assert await list_names(api(manager), state="pending") == ["New"]


async def test_pending_company_without_an_owner_is_hidden(api, factory, manager):
    await factory.create_company(state=CompanyState.PENDING)
    assert await list_names(api(manager)) == []


async def test_company_with_the_latest_message_is_first(api, factory, clock, company, owner, manager):
    clock.advance_time(minutes=1)
    await factory.create_company(name="Quiet")
    clock.advance_time(minutes=1)
    await factory.create_message(company, owner)
    assert await list_names(api(manager)) == [company.name, "Quiet"]


async def test_confidential_message_does_not_reorder_a_client_employees_list(
    api, factory, clock, company, owner, client_employee
):
    clock.advance_time(minutes=1)
    await factory.add_membership(await factory.create_company(name="Newer"), client_employee, Role.EMPLOYEE)
    clock.advance_time(minutes=1)
    await factory.create_message(company, owner, is_confidential=True)
    assert await list_names(api(client_employee)) == ["Newer", company.name]


async def test_unanswered_filter_is_for_staff(api, client_employee):
    assert (await api(client_employee).get("/companies", params={"isUnanswered": True})).status_code == 403


async def test_next_cursor_continues_the_list(api, factory, manager):
    for name in "ABC":
        await factory.create_company(name=name)
    first_page = (await api(manager).get("/companies", params={"limit": 2})).json()
    remaining_names = await list_names(api(manager), cursor=first_page["nextCursor"])
    assert sorted([item["name"] for item in first_page["items"]] + remaining_names) == ["A", "B", "C"]


@pytest.mark.parametrize("params", [{"cursor": "garbage"}, {"query": "a\x00"}, {"limit": 251}])
async def test_malformed_query_is_refused(api, manager, params):
    response = await api(manager).get("/companies", params=params)
    assert get_status_and_code(response) == (422, "invalid_input")


@pytest.mark.parametrize("query", ["елочка", "ЁЛОЧКУ", "100%", "0012345"])
@pytest.mark.usefixtures("company")
async def test_search_finds_a_company_by_name_or_inn(api, factory, manager, query):
    await factory.create_company(name="Ёлочка 100%", inn="0012345678")
    assert await list_names(api(manager), query=query) == ["Ёлочка 100%"]


@pytest.mark.parametrize("query", ["%", "_"])
async def test_search_treats_wildcards_as_text(api, owner, query):
    assert await list_names(api(owner), query=query) == []


async def test_unread_count_starts_after_the_read_marker(api, factory, database, company, owner, accountant):
    read_message = await factory.create_message(company, owner)
    await factory.create_message(company, owner)
    await database.add_row(ReadMarker(company_id=company.id, user_id=accountant.id, read_until=read_message.created_at))
    [item] = await list_companies(api(accountant))
    assert item["unreadCount"] == 1


async def test_own_message_is_not_unread(api, factory, company, owner):
    await factory.create_message(company, owner)
    [item] = await list_companies(api(owner))
    assert item["unreadCount"] == 0


async def test_client_employee_gets_no_count_or_preview_of_a_confidential_task(
    api, factory, company, owner, client_employee
):
    await factory.create_message(company, owner, is_confidential=True, task_state=TaskState.OPEN)
    [item] = await list_companies(api(client_employee))
    assert (item["unreadCount"], item["openTaskCount"], item["lastMessage"]) == (0, 0, None)


async def test_client_waits_since_the_first_unanswered_message(api, factory, clock, company, owner, accountant):
    for author in (owner, accountant, owner, owner):
        await factory.create_message(company, author)
        clock.advance_time(minutes=1)
    [item] = await list_companies(api(accountant), isUnanswered=True)
    assert item["waitingSince"] == "2027-01-11T09:02:00Z"


async def test_answered_company_is_omitted_from_the_unanswered_filter(api, factory, company, owner, accountant):
    await factory.create_message(company, owner)
    await factory.create_message(company, accountant)
    assert await list_names(api(accountant), isUnanswered=True) == []


async def test_deleted_message_needs_no_answer(api, factory, clock, company, owner, accountant):
    await factory.create_message(company, owner, deleted_at=clock.now)
    assert await list_names(api(accountant), isUnanswered=True) == []


async def test_system_message_does_not_end_the_wait(api, factory, company, owner, accountant):
    await factory.create_message(company, owner)
    await factory.create_message(company, owner, kind=MessageKind.SYSTEM, author_id=None, author_role=None)
    assert await list_names(api(accountant), isUnanswered=True) == [company.name]


async def test_counts_cover_each_filter(api, factory, company, owner, manager):
    await factory.create_message(company, owner)
    await factory.create_member(await factory.create_company(state=CompanyState.PENDING), Role.OWNER)
    response = await api(manager).get("/company-counts")
    assert response.json() == {"unansweredCount": 1, "pendingCount": 1, "suspendedCount": 0}


async def add_clients(services, accountant, company_count):
    now = services.get_time()
    async with services.open_session() as session:
        companies = [build_sample_company(now) for _ in range(company_count)]
        for index, company in enumerate(companies):
            company.inn = f"{company_count:05d}{index:05d}"
        session.add_all(companies)
        await session.flush()
        for company in companies:
            session.add(Membership(company_id=company.id, user_id=accountant.id, role=Role.TAX, created_at=now))
            session.add(
                Message(
                    company_id=company.id,
                    author_id=accountant.id,
                    kind=MessageKind.TEXT,
                    is_confidential=False,
                    created_at=now,
                    updated_at=now,
                )
            )
        await session.commit()


async def test_query_count_is_the_same_for_5_and_500_companies(api, services, factory, record_queries):
    accountant = await factory.create_user(staff_role=StaffRole.TAX)
    query_counts = []
    for added_count in (5, 495):
        await add_clients(services, accountant, added_count)
        with record_queries() as statements:
            await list_companies(api(accountant), limit=250)
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]


async def test_unread_count_stops_at_its_maximum(api, factory, company, owner, accountant):
    for _ in range(MAX_UNREAD_COUNT + 1):
        await factory.create_message(company, owner)
    [item] = await list_companies(api(accountant))
    assert item["unreadCount"] == MAX_UNREAD_COUNT
