"""Malformed events, sent as raw WebSocket frames because a Socket.IO client refuses to emit many of them."""

import json

import aiohttp
import pytest

from ajour.core.auth_sessions import encode_token
from ajour.db.messages import Message
from ajour.db.users import SocketConnection
from ajour.schemas.chat import SendMessageRequest, TypingRequest
from tests.bad_input.values import MALFORMED_JSON_VALUES, WRONG_JSON_VALUES, replace_field
from tests.support.network import TIMEOUT_SECONDS

# A frame starts with its Engine.IO type, its Socket.IO type and, for an event, the id of its acknowledgement.
CONNECT_PREFIX, EVENT_PREFIX, ACK_PREFIX, REFUSAL_PREFIX = "40", "421", "431", "44"
MAX_FRAME_BYTES = 1_000_000
EVENT_FIELDS = [
    (name, field.alias)
    for name, model in {"message:send": SendMessageRequest, "typing:send": TypingRequest}.items()
    for field in model.model_fields.values()
]


async def receive_data(websocket, prefix):
    while not (frame := await websocket.receive_str(timeout=TIMEOUT_SECONDS)).startswith(prefix):
        pass
    return json.loads(frame.removeprefix(prefix))


async def send_event(websocket, event_json):
    """Return the error code of the acknowledgement, or None if the event succeeded."""
    # The space ends the id, which a numeric `event_json` would otherwise extend.
    await websocket.send_str(f"{EVENT_PREFIX} {event_json}")
    [ack] = await receive_data(websocket, ACK_PREFIX)
    return ack.get("error", {}).get("code")


@pytest.fixture
async def anonymous_websocket(server_url, services):
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as session, session.ws_connect(url) as websocket:
        yield websocket


@pytest.fixture
async def websocket(anonymous_websocket, services, owner):
    auth = {"token": encode_token(owner.id, services.secret_key)}
    await anonymous_websocket.send_str(CONNECT_PREFIX + json.dumps(auth))
    await receive_data(anonymous_websocket, CONNECT_PREFIX)
    return anonymous_websocket


@pytest.mark.parametrize("template", ["{}", "[{}]", '["message:send", {}]', '["typing:send", {}]', '["unknown", {}]'])
async def test_bad_event_is_acknowledged_with_an_error(websocket, template):
    values = WRONG_JSON_VALUES | MALFORMED_JSON_VALUES
    codes = {name: await send_event(websocket, template.format(value)) for name, value in values.items()}
    assert codes == dict.fromkeys(values, "invalid_input")


@pytest.mark.parametrize(("event_name", "field"), EVENT_FIELDS)
async def test_bad_field_is_not_a_server_error(websocket, company, event_name, field):
    for name, value in WRONG_JSON_VALUES.items():
        payload = replace_field({"companyId": str(company.id), "clientTempId": name, "body": "Hello"}, field, value)
        assert await send_event(websocket, f'["{event_name}", {payload}]') in (None, "invalid_input"), name


@pytest.mark.parametrize("name", ["message:send", "typing:send"])
async def test_event_without_arguments_is_acknowledged_with_an_error(websocket, name):
    assert await send_event(websocket, json.dumps([name])) == "invalid_input"


async def test_extra_arguments_are_ignored(websocket, company, database):
    payload = {"companyId": str(company.id), "clientTempId": "t1", "body": "Hello"}
    assert await send_event(websocket, json.dumps(["message:send", payload, payload, 1])) is None
    assert len(await database.list_rows(Message)) == 1


@pytest.mark.parametrize("name", ["connect", "disconnect", "*"])
async def test_reserved_name_does_not_reach_the_connection_handlers(websocket, database, name):
    assert await send_event(websocket, json.dumps([name, {}])) == "invalid_input"
    assert len(await database.list_rows(SocketConnection)) == 1


@pytest.mark.parametrize(("attachment_count", "depth"), [(1, 0), (1, 800), (1000, 0)])
async def test_binary_event_is_acknowledged_with_an_error(websocket, attachment_count, depth):
    placeholder = "[" * depth + '{"_placeholder": true, "num": 0}' + "]" * depth
    await websocket.send_str(f'45{attachment_count}-1["message:send", {placeholder}]')
    await websocket.send_bytes(b"\xff\x00")
    [ack] = await receive_data(websocket, ACK_PREFIX)
    assert ack["error"]["code"] == "invalid_input"


async def test_socket_survives_frames_that_are_not_packets(websocket, company):
    for frame in ["4", "4x", "49", "42", "42/other,1[]", "437[]", "9"]:
        await websocket.send_str(frame)
    await websocket.send_bytes(b"\xff\x00")
    assert await send_event(websocket, json.dumps(["typing:send", {"companyId": str(company.id)}])) is None


async def test_oversized_frame_closes_the_socket(websocket):
    await websocket.send_str(EVENT_PREFIX + json.dumps(["message:send", "x" * MAX_FRAME_BYTES]))
    with pytest.raises(aiohttp.WSMessageTypeError):
        await receive_data(websocket, ACK_PREFIX)


@pytest.mark.parametrize("template", [" {}", '{{"token": {}}}'])
async def test_bad_credentials_are_refused(anonymous_websocket, template):
    for name, value in WRONG_JSON_VALUES.items():
        await anonymous_websocket.send_str(CONNECT_PREFIX + template.format(value))
        assert (await receive_data(anonymous_websocket, REFUSAL_PREFIX))["message"] == "session_invalid", name
