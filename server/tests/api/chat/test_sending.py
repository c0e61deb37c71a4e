import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from ajour.api.sockets.client_events import MAX_PENDING_EVENT_COUNT
from ajour.core.auth_sessions import SESSION_LIFETIME
from ajour.db.attachments import Attachment
from ajour.db.companies import Membership
from ajour.db.messages import Message
from ajour.domain.companies import CompanyState
from tests.support.chat import emit_event, send_message


@pytest.fixture
async def socket(connect_socket, owner):
    return await connect_socket(owner)


async def test_accountant_receives_the_acknowledged_message(socket, connect_socket, company, accountant):
    accountant_socket = await connect_socket(accountant)
    ack = await send_message(socket, company, body=" Добрый день ")
    assert (ack["message"]["body"], ack["message"]["authorRole"]) == ("Добрый день", "owner")
    assert await accountant_socket.wait_for_event("message:new") == ack["message"]


async def test_resending_stores_and_broadcasts_once(socket, company, owner, factory, database, publisher):
    attachments = [{"mediaId": (await factory.create_upload(company, owner)).id}]
    acks = await asyncio.gather(
        *(send_message(socket, company, clientTempId="t1", attachments=attachments) for _ in range(4))
    )
    assert len({ack["message"]["id"] for ack in acks}) == 1
    assert len(await database.list_rows(Message)) == len(await database.list_rows(Attachment)) == 1
    assert len(publisher.list_events("message:new")) == 1


async def test_client_temp_id_is_scoped_to_its_author(socket, connect_socket, company, accountant):
    await send_message(socket, company, clientTempId="t1", body="From owner")
    ack = await send_message(await connect_socket(accountant), company, clientTempId="t1", body="From accountant")
    assert ack["message"]["body"] == "From accountant"


async def test_suspended_company_rejects_a_message(socket, company, database):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await send_message(socket, company))["error"]["code"] == "company_suspended"
    assert await database.list_rows(Message) == []


async def test_resend_is_acknowledged_after_a_suspension(socket, company, database):
    first_ack = await send_message(socket, company, clientTempId="t1")
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert await send_message(socket, company, clientTempId="t1") == first_ack


async def test_expired_session_is_rejected_on_an_open_socket(socket, company, clock):
    clock.advance_time(days=SESSION_LIFETIME.days)
    assert (await send_message(socket, company))["error"]["code"] == "session_invalid"


async def test_removed_member_is_rejected_on_an_open_socket(socket, company, services):
    async with services.engine.begin() as connection:
        await connection.execute(delete(Membership))
    assert (await send_message(socket, company))["error"]["code"] == "not_found"


async def test_upload_of_another_user_cannot_be_attached(socket, company, accountant, factory, database):
    upload = await factory.create_upload(company, accountant)
    ack = await send_message(socket, company, attachments=[{"mediaId": upload.id}])
    assert ack["error"]["code"] == "upload_not_found"
    assert await database.list_rows(Message) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"body": " \n"},
        {"body": "x" * 4001},
        {"body": "NUL \x00"},
        {"body": 5},
        {"companyId": "1"},
        {"clientTempId": ""},
        {"taskDue": "2027-01-12"},
        {"isTask": True, "taskDue": "2027-02-31"},
        {"attachments": [{"mediaId": uuid4()}] * 11},
    ],
)
async def test_invalid_field_is_acknowledged_with_an_error(socket, company, fields):
    assert (await send_message(socket, company, **fields))["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("payload", [None, "text", [], b"\xff", ({}, {}), {"body": "\ud800"}])
@pytest.mark.parametrize("name", ["message:send", "typing:send", "unknown"])
async def test_malformed_event_is_acknowledged_with_an_error(socket, name, payload):
    assert (await socket.call(name, payload))["error"]["code"] == "invalid_input"


async def exceed_pending_event_limit(socket, company, database):
    """Return the acknowledgements of one send too many, emitted while the server can store none."""
    async with database.lock_row(company):
        sends = [asyncio.create_task(send_message(socket, company)) for _ in range(MAX_PENDING_EVENT_COUNT + 1)]
        await asyncio.wait(sends, return_when=asyncio.FIRST_COMPLETED)
    return await asyncio.gather(*sends)


async def test_only_the_event_past_the_pending_limit_is_refused(socket, company, database):
    acks = await exceed_pending_event_limit(socket, company, database)
    assert [ack["error"]["code"] for ack in acks if "error" in ack] == ["server_unavailable"]


async def test_acknowledged_events_do_not_count_toward_the_pending_limit(socket, company, database):
    await exceed_pending_event_limit(socket, company, database)
    assert "message" in await send_message(socket, company)


async def test_reply_quotes_the_author_and_the_text(socket, company, accountant, factory):
    question = await factory.create_message(company, accountant, body="Оплачиваем?")
    reply = (await send_message(socket, company, replyToId=question.id))["message"]
    assert (reply["quoteAuthor"]["id"], reply["quoteText"]) == (str(accountant.id), "Оплачиваем?")


async def test_reply_and_its_files_inherit_the_confidential_mark(socket, company, owner, accountant, factory):
    question = await factory.create_message(company, accountant, is_confidential=True)
    attachments = [{"mediaId": (await factory.create_upload(company, owner)).id}]
    reply = (await send_message(socket, company, replyToId=question.id, attachments=attachments))["message"]
    assert reply["isConfidential"]
    assert reply["attachments"][0]["isConfidential"]


async def test_client_employee_cannot_quote_a_confidential_message(
    connect_socket, company, owner, client_employee, factory
):
    message = await factory.create_message(company, owner, is_confidential=True)
    ack = await send_message(await connect_socket(client_employee), company, replyToId=message.id)
    assert ack["error"]["code"] == "quote_not_found"


async def test_message_of_another_company_cannot_be_quoted(socket, company, manager, factory):
    message = await factory.create_message(await factory.create_company(), manager)
    assert (await send_message(socket, company, replyToId=message.id))["error"]["code"] == "quote_not_found"


async def test_client_employee_cannot_send_a_confidential_message(connect_socket, company, client_employee):
    ack = await send_message(await connect_socket(client_employee), company, isConfidential=True)
    assert ack["error"]["code"] == "confidential_required"


async def test_task_with_a_bank_document_goes_to_the_primary_accountant(socket, company, owner, factory):
    attachments = [{"mediaId": (await factory.create_upload(company, owner)).id, "docType": "bank"}]
    task = (await send_message(socket, company, isTask=True, taskDue="2027-01-15", attachments=attachments))["message"]
    assert (task["taskState"], task["taskDue"], task["assigneeRole"]) == ("open", "2027-01-15", "primary")


async def test_accountant_sees_the_owner_typing(socket, connect_socket, company, owner, accountant):
    accountant_socket = await connect_socket(accountant)
    await emit_event(socket, "typing:send", {"companyId": company.id})
    assert (await accountant_socket.wait_for_event("typing:update"))["user"]["id"] == str(owner.id)


async def test_client_employee_does_not_see_confidential_typing(socket, connect_socket, company, client_employee):
    employee_socket = await connect_socket(client_employee)
    await emit_event(socket, "typing:send", {"companyId": company.id, "isConfidential": True})
    await send_message(socket, company)
    await employee_socket.wait_for_event("message:new")
    assert employee_socket.list_payloads("typing:update") == []


async def test_non_member_cannot_announce_typing(connect_socket, company, non_member):
    ack = await emit_event(await connect_socket(non_member), "typing:send", {"companyId": company.id})
    assert ack["error"]["code"] == "not_found"
