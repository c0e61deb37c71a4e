import asyncio

import httpx
import pytest

from ajour.db.media import Media
from tests.deployment.support import TcpRelay, post_file
from tests.support.chat import fetch_messages, list_bodies, send_message
from tests.support.memberships import get_membership_path
from tests.support.network import wait_until
from tests.support.responses import get_status_and_code
from tests.support.sample_files import build_image

# python-socketio doubles its delay between attempts to subscribe, up to a minute.
RESUBSCRIBE_TIMEOUT_SECONDS = 90


@pytest.fixture
async def redis_relay(settings):
    relay = TcpRelay(httpx.URL(settings["REDIS_URL"]).port)
    await relay.start_forwarding()
    yield relay
    relay.stop_forwarding()


@pytest.fixture
async def servers(start_server, redis_relay):
    return await asyncio.gather(*(start_server(REDIS_URL=f"redis://127.0.0.1:{redis_relay.port}") for _ in range(2)))


async def test_sign_out_closes_a_socket_of_the_other_process_without_redis(
    servers, redis_relay, open_socket, open_client, owner, accountant
):
    signed_out_socket = await open_socket(servers[1], owner)
    valid_socket = await open_socket(servers[1], accountant)
    redis_relay.stop_forwarding()
    await open_client(servers[0], owner).post("/auth/sign-out")
    await wait_until(lambda: not signed_out_socket.connected)
    assert valid_socket.connected


async def test_removed_member_gets_no_later_event_of_their_own_process_without_redis(
    servers, redis_relay, open_socket, open_client, database, company, owner, client_employee
):
    removed_socket = await open_socket(servers[1], client_employee)
    sender = await open_socket(servers[1], owner)
    redis_relay.stop_forwarding()
    await open_client(servers[0], owner).delete(await get_membership_path(database, client_employee))
    await send_message(sender, company)
    await wait_until(lambda: not removed_socket.connected)
    assert removed_socket.received_events == []


async def test_redis_outage_loses_no_message_and_events_resume(
    servers, redis_relay, open_socket, open_client, company, owner, accountant
):
    receiver = await open_socket(servers[1], accountant)
    sender = await open_socket(servers[0], owner)
    redis_relay.stop_forwarding()
    assert "message" in await send_message(sender, company, body="During")
    assert list_bodies(await fetch_messages(open_client(servers[1], accountant), company)) == ["During"]

    await redis_relay.start_forwarding()
    async with asyncio.timeout(RESUBSCRIBE_TIMEOUT_SECONDS):
        while not receiver.list_payloads("message:new"):
            await send_message(sender, company, body="After")
            await asyncio.sleep(0.2)
    assert (await receiver.wait_for_event("message:new"))["body"] == "After"


async def test_process_without_redis_is_not_ready(start_server, redis_relay, open_client):
    server = await start_server(REDIS_URL=f"redis://127.0.0.1:{redis_relay.port}")
    redis_relay.stop_forwarding()
    assert (await open_client(server).get("/ready")).json()["message"] == "dependency=redis is unavailable"


async def test_rejected_s3_key_fails_readiness_and_uploads(start_server, open_client, database, company, owner):
    client = open_client(await start_server(MEDIA_S3_SECRET_KEY="wrong-secret"), owner)
    assert (await client.get("/ready")).json()["message"] == "dependency=media_store is unavailable"
    assert get_status_and_code(await post_file(client, company, build_image())) == (503, "server_unavailable")
    assert await database.list_rows(Media) == []
