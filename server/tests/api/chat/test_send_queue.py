import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from ajour.core.chat.send_queue import SendQueue
from ajour.db.companies import Company, Membership
from ajour.db.messages import Message
from ajour.db.users import AuthSession
from ajour.domain.errors import NotFoundError, UnauthorizedError
from ajour.domain.roles import Role
from ajour.schemas.chat import SendMessageRequest
from tests.support.chat import fetch_messages, list_bodies
from tests.support.network import TIMEOUT_SECONDS


@pytest.fixture
def submit_message(services):
    """Start a send and return its task. A test user's session has the user's id."""
    queue = SendQueue(services)

    def create_send_task(user, company, **fields):
        defaults = {"company_id": company.id, "client_temp_id": uuid4().hex, "body": "Hello"}
        send = queue.submit_message(user.id, SendMessageRequest(**defaults | fields))
        return asyncio.create_task(asyncio.wait_for(send, TIMEOUT_SECONDS))

    return create_send_task


@pytest.fixture
async def other_company(factory):
    return await factory.create_company(name="Other")


@pytest.fixture
async def other_owner(factory, other_company):
    return await factory.create_member(other_company, Role.OWNER)


async def test_concurrent_sends_share_one_statement(
    submit_message, company, owner, other_company, manager, record_queries
):
    with record_queries() as statements:
        messages = await asyncio.gather(submit_message(owner, company), submit_message(manager, other_company))
    assert [message.author_role for message in messages] == ["owner", "manager"]
    assert len(statements) == 1


async def test_batched_message_equals_the_fetched_one(submit_message, api, company, owner):
    message = await submit_message(owner, company, is_confidential=True)
    assert (await fetch_messages(api(owner), company))["items"] == [message.model_dump(mode="json")]


async def test_batched_and_unbatched_sends_keep_their_order(submit_message, api, company, owner, publisher):
    bodies = [str(index) for index in range(6)]
    await asyncio.gather(*(submit_message(owner, company, body=body, is_task=body in "03") for body in bodies))
    assert list_bodies(await fetch_messages(api(owner), company)) == bodies[::-1]
    assert [event.payload["body"] for event in publisher.list_events("message:new")] == bodies


async def test_duplicate_changes_nothing(submit_message, company, owner, database, publisher):
    first, second = await asyncio.gather(*(submit_message(owner, company, client_temp_id="t1") for _ in range(2)))
    [message], [stored_company] = await database.list_rows(Message), await database.list_rows(Company)
    assert first == second
    assert stored_company.thread_updated_at == message.created_at
    assert len(publisher.list_events("message:new")) == 1


async def test_bad_message_does_not_fail_its_batch(submit_message, company, owner, other_company, other_owner):
    sends = [submit_message(owner, company, body="NUL \x00"), submit_message(other_owner, other_company)]
    error, message = await asyncio.gather(*sends, return_exceptions=True)
    assert isinstance(error, Exception)
    assert message.body == "Hello"


async def test_revoked_session_cannot_send(submit_message, services, company, owner):
    async with services.engine.begin() as connection:
        await connection.execute(delete(AuthSession))
    with pytest.raises(UnauthorizedError):
        await submit_message(owner, company)


@pytest.mark.parametrize("locked_row", ["company", "author"])
async def test_locked_row_delays_only_its_company(
    submit_message, database, company, owner, other_company, other_owner, locked_row
):
    send_count = 20  # More than the connections of the pool.
    async with database.lock_row(company if locked_row == "company" else owner):
        delayed_sends = [submit_message(owner, company) for _ in range(send_count)]
        await submit_message(other_owner, other_company)
        await submit_message(other_owner, other_company, is_task=True)
        assert not any(send.done() for send in delayed_sends)
    assert len({message.created_at for message in await asyncio.gather(*delayed_sends)}) == send_count


async def test_member_removed_during_the_lock_wait_cannot_send(submit_message, database, company, owner):
    async with database.lock_row(company) as session:
        send = submit_message(owner, company)
        await database.wait_for_blocked_query()
        await session.execute(delete(Membership))
    with pytest.raises(NotFoundError):
        await send
