from uuid import uuid4

from pydantic_core import to_jsonable_python

from tests.support.network import TIMEOUT_SECONDS


async def emit_event(socket, name, payload):
    return await socket.call(name, to_jsonable_python(payload), timeout=TIMEOUT_SECONDS)


async def send_message(socket, company, **fields):
    """Emit message:send and return its acknowledgement."""
    defaults = {"companyId": company.id, "clientTempId": uuid4(), "body": "Hello"}
    return await emit_event(socket, "message:send", defaults | fields)


async def fetch_messages(client, company, **query):
    response = await client.get(f"/companies/{company.id}/messages", params=to_jsonable_python(query))
    return response.raise_for_status().json()


def list_bodies(page):
    return [message["body"] for message in page["items"]]
