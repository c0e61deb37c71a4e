import asyncio

from tests.deployment.support import build_largest_file, send_file
from tests.support.chat import fetch_messages, list_bodies, send_message
from tests.support.memberships import get_membership_path
from tests.support.network import wait_until


def list_received_bodies(socket):
    return [message["body"] for message in socket.list_payloads("message:new")]


async def test_both_processes_are_ready(servers, open_client):
    assert [(await open_client(server).get("/ready")).status_code for server in servers] == [200, 200]


async def test_messages_reach_the_other_process_once_and_in_order(servers, open_socket, company, owner, accountant):
    receiver = await open_socket(servers[1], accountant)
    sender = await open_socket(servers[0], owner)
    bodies = [str(index) for index in range(20)]
    for body in bodies:
        await send_message(sender, company, body=body)
    await wait_until(lambda: bodies[-1] in list_received_bodies(receiver))
    assert list_received_bodies(receiver) == bodies


async def test_confidential_message_does_not_reach_an_employee(servers, open_socket, company, owner, client_employee):
    receiver = await open_socket(servers[1], client_employee)
    sender = await open_socket(servers[0], owner)
    await send_message(sender, company, body="Confidential", isConfidential=True)
    await send_message(sender, company, body="Public")
    assert (await receiver.wait_for_event("message:new"))["body"] == "Public"


async def test_message_sent_to_both_processes_is_stored_once(servers, open_socket, open_client, company, owner):
    sockets = [await open_socket(server, owner) for server in servers]
    await asyncio.gather(*(send_message(socket, company, clientTempId="repeated") for socket in sockets))
    assert list_bodies(await fetch_messages(open_client(servers[0], owner), company)) == ["Hello"]


async def test_removed_member_gets_no_later_event_on_the_other_process(
    servers, open_socket, open_client, database, company, owner, client_employee
):
    removed_socket = await open_socket(servers[1], client_employee)
    sender = await open_socket(servers[0], owner)
    await open_client(servers[0], owner).delete(await get_membership_path(database, client_employee))
    await send_message(sender, company)
    await wait_until(lambda: not removed_socket.connected)
    assert removed_socket.received_events == []


async def test_signed_out_device_gets_no_later_event_on_the_other_process(
    servers, open_socket, open_client, company, owner, accountant
):
    signed_out_socket = await open_socket(servers[1], owner)
    sender = await open_socket(servers[0], accountant)
    await open_client(servers[0], owner).post("/auth/sign-out")
    await send_message(sender, company)
    await wait_until(lambda: not signed_out_socket.connected)
    assert signed_out_socket.received_events == []


async def test_file_uploaded_to_one_process_is_read_from_the_other(
    servers, open_socket, open_client, company, owner, accountant
):
    content = build_largest_file()
    media_id = await send_file(open_client(servers[0], owner), await open_socket(servers[0], owner), company, content)
    assert (await open_client(servers[1], accountant).get(f"/media/{media_id}")).content == content
