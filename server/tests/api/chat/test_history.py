import pytest

from ajour.core.chat.history import CONTEXT_NEIGHBOR_COUNT
from tests.support.chat import fetch_messages, list_bodies, send_message
from tests.support.notices import post_order


@pytest.fixture
def create_messages(factory, company, owner):
    async def create_in_order(*bodies):
        return [await factory.create_message(company, owner, body=body) for body in bodies]

    return create_in_order


async def test_history_pages_from_the_newest_message(api, company, owner, create_messages):
    await create_messages("1", "2", "3")
    first_page = await fetch_messages(api(owner), company, limit=2)
    last_page = await fetch_messages(api(owner), company, limit=2, cursor=first_page["nextCursor"])
    assert (list_bodies(first_page), list_bodies(last_page), last_page["nextCursor"]) == (["3", "2"], ["1"], None)


@pytest.mark.parametrize(("parameter", "expected"), [("createdBefore", ["2", "1"]), ("createdAfter", ["4", "5"])])
async def test_history_pages_away_from_a_timestamp(api, company, owner, create_messages, parameter, expected):
    messages = await create_messages("1", "2", "3", "4", "5")
    assert list_bodies(await fetch_messages(api(owner), company, **{parameter: messages[2].created_at})) == expected


async def test_context_surrounds_a_message_with_its_neighbors(api, owner, create_messages):
    bodies = [str(index) for index in range(CONTEXT_NEIGHBOR_COUNT + 3)]
    messages = await create_messages(*bodies)
    context = (await api(owner).get(f"/messages/{messages[1].id}/context")).json()
    assert (list_bodies(context), context["hasOlder"], context["hasNewer"]) == (bodies[:-1], False, True)


async def test_catch_up_from_an_empty_thread_returns_its_first_message(api, company, owner, create_messages):
    cursor = (await fetch_messages(api(owner), company))["syncCursor"]
    await create_messages("1")
    assert list_bodies(await fetch_messages(api(owner), company, updatedAfter=cursor)) == ["1"]


async def test_catch_up_returns_messages_of_the_same_instant_once_each(api, company, owner, create_messages):
    await create_messages("10")
    cursor = (await fetch_messages(api(owner), company))["syncCursor"]
    await create_messages("11", "12", "13")
    first_page = await fetch_messages(api(owner), company, updatedAfter=cursor, limit=1)
    last_page = await fetch_messages(api(owner), company, updatedAfter=first_page["syncCursor"])
    assert (list_bodies(first_page), list_bodies(last_page)) == (["11"], ["12", "13"])


async def test_catch_up_returns_a_deletion_a_decision_and_a_closed_task(
    api, company, owner, accountant, manager, factory
):
    order = (await post_order(api(accountant), company)).json()
    task = await factory.create_message(company, owner, task_state="open", assignee_role="manager")
    mistake = await factory.create_message(company, owner)
    cursor = (await fetch_messages(api(accountant), company))["syncCursor"]

    await api(owner).delete(f"/messages/{mistake.id}")
    await api(owner).post(f"/orders/{order['id']}/decision", json={"state": "approved"})
    await api(manager).patch(f"/tasks/{task.id}", json={"state": "done"})

    changes = (await fetch_messages(api(accountant), company, updatedAfter=cursor))["items"]
    assert changes[0]["deletedAt"] is not None
    assert [change["order"]["state"] for change in changes if change["order"]] == ["approved"]
    assert changes[-1]["taskClosedBy"]["id"] == str(manager.id)


@pytest.mark.parametrize("timestamp", ["2027-01-11T09:00:00", "0001-01-01T00:00:00+14:00", "yesterday"])
async def test_invalid_timestamp_is_rejected(api, company, owner, timestamp):
    response = await api(owner).get(f"/companies/{company.id}/messages", params={"updatedAfter": timestamp})
    assert response.status_code == 422


@pytest.mark.parametrize("query", [{}, {"query": "оклад"}, {"updatedAfter": "2020-01-01T00:00:00Z"}])
async def test_client_employee_gets_no_confidential_message(api, company, owner, client_employee, factory, query):
    await factory.create_message(company, owner, body="Оклад", is_confidential=True)
    assert list_bodies(await fetch_messages(api(owner), company, **query)) == ["Оклад"]
    assert list_bodies(await fetch_messages(api(client_employee), company, **query)) == []


async def test_context_hides_confidential_messages_from_a_client_employee(
    api, company, owner, client_employee, factory
):
    public_message = await factory.create_message(company, owner, body="Public")
    confidential_message = await factory.create_message(company, owner, is_confidential=True)
    client = api(client_employee)
    assert list_bodies((await client.get(f"/messages/{public_message.id}/context")).json()) == ["Public"]
    assert (await client.get(f"/messages/{confidential_message.id}/context")).status_code == 403


async def test_non_member_cannot_read_the_thread(api, company, non_member):
    assert (await api(non_member).get(f"/companies/{company.id}/messages")).status_code == 404


@pytest.mark.parametrize(
    ("query", "expected"), [("СЧЕТА", ["Счёт за кофе"]), ("%", ["Скидка 5%"]), ("акт", []), (".*", []), ("[(\\", [])]
)
async def test_search_matches_word_forms_and_plain_symbols(api, company, owner, create_messages, query, expected):
    await create_messages("Счёт за кофе", "Скидка 5%")
    assert list_bodies(await fetch_messages(api(owner), company, query=query)) == expected


async def test_search_matches_a_file_name(api, connect_socket, company, owner, factory):
    upload = await factory.create_upload(company, owner, file_name="Накладная 7.pdf")
    await send_message(await connect_socket(owner), company, body="Вот", attachments=[{"mediaId": upload.id}])
    assert list_bodies(await fetch_messages(api(owner), company, query="накладную")) == ["Вот"]


async def test_query_count_does_not_grow_with_the_page(api, company, owner, create_messages, record_queries):
    await create_messages(*"1234567890")
    with record_queries() as small_page_statements:
        await fetch_messages(api(owner), company, limit=1)
    with record_queries() as large_page_statements:
        await fetch_messages(api(owner), company, limit=10)
    assert len(large_page_statements) == len(small_page_statements)
