import pytest

from ajour.db.messages import Message
from ajour.domain.companies import CompanyState
from ajour.domain.messages import MessageKind
from tests.support.chat import fetch_messages, send_message
from tests.support.responses import get_status_and_code


@pytest.fixture
async def message(factory, company, owner):
    return await factory.create_message(company, owner, body="Mistake")


@pytest.fixture
def assert_rejection(api, database):
    async def request_deletion(user, message, expected_status, expected_code):
        response = await api(user).delete(f"/messages/{message.id}")
        assert get_status_and_code(response) == (expected_status, expected_code)
        assert (await database.get_row(Message, message.id)).body == message.body

    return request_deletion


async def test_author_deletes_a_message_within_ten_minutes(api, owner, message, clock, database, publisher):
    clock.advance_time(minutes=10)
    response = await api(owner).delete(f"/messages/{message.id}")
    assert (await database.get_row(Message, message.id)).body == ""
    assert [event.payload for event in publisher.list_events("message:update")] == [response.json()]


async def test_repeated_deletion_returns_the_same_result(api, owner, message, clock):
    first_response = await api(owner).delete(f"/messages/{message.id}")
    clock.advance_time(hours=1)
    assert (await api(owner).delete(f"/messages/{message.id}")).json() == first_response.json()


async def test_deletion_is_rejected_after_ten_minutes(assert_rejection, owner, message, clock):
    clock.advance_time(minutes=10, seconds=1)
    await assert_rejection(owner, message, 409, "message_too_old")


async def test_deletion_is_rejected_after_another_person_writes(
    assert_rejection, company, owner, accountant, message, factory
):
    await factory.create_message(company, accountant)
    await assert_rejection(owner, message, 409, "message_replied")


async def test_only_the_author_deletes_a_message(assert_rejection, manager, message):
    await assert_rejection(manager, message, 403, "message_not_own")


async def test_card_cannot_be_deleted(assert_rejection, company, accountant, factory):
    card = await factory.create_message(company, accountant, kind=MessageKind.SYSTEM)
    await assert_rejection(accountant, card, 403, "message_not_own")


async def test_deletion_is_rejected_in_a_suspended_company(assert_rejection, company, owner, message, database):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    await assert_rejection(owner, message, 409, "company_suspended")


async def test_deletion_clears_the_quotes_of_the_message(api, connect_socket, company, owner, message):
    reply = (await send_message(await connect_socket(owner), company, replyToId=message.id))["message"]
    await api(owner).delete(f"/messages/{message.id}")
    changes = (await fetch_messages(api(owner), company, updatedAfter=reply["updatedAt"]))["items"]
    assert (changes[-1]["id"], changes[-1]["quoteText"]) == (reply["id"], None)


async def test_deleted_task_loses_its_state_and_its_own_quote(api, connect_socket, company, owner, message):
    task = (await send_message(await connect_socket(owner), company, isTask=True, replyToId=message.id))["message"]
    deleted_task = (await api(owner).delete(f"/messages/{task['id']}")).json()
    assert (deleted_task["isTask"], deleted_task["quoteText"], deleted_task["quoteAuthor"]) == (False, None, None)


async def test_files_leave_the_chat_and_stay_in_the_archive(api, connect_socket, company, owner, factory):
    upload = await factory.create_upload(company, owner)
    ack = await send_message(await connect_socket(owner), company, attachments=[{"mediaId": upload.id}])
    assert (await api(owner).delete(f"/messages/{ack['message']['id']}")).json()["attachments"] == []
    archive = (await api(owner).get(f"/companies/{company.id}/attachments")).json()
    assert [attachment["mediaId"] for attachment in archive["items"]] == [str(upload.id)]
