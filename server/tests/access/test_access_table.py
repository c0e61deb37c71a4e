import json
import re

import pytest
import socketio

from ajour.schemas.events import CLIENT_EVENTS, SERVER_EVENTS
from dev.databases import SERVER_DIRECTORY
from tests.access.events import CLIENT_EVENT_ROWS, SERVER_EVENT_ROWS
from tests.access.routes import ROUTES
from tests.access.rules import OK, list_allowed_callers, list_denied_callers
from tests.access.scenario import list_leaked_texts
from tests.support.chat import emit_event
from tests.support.network import TIMEOUT_SECONDS, RecordingSocket
from tests.support.snapshots import restore_snapshot, take_snapshot

ERROR_CODES = {OK: None, 403: "confidential_required", 404: "not_found"}


def normalize_request_line(request_line):
    """Drop the query and the names of the path parameters."""
    return re.sub(r"\{\w+\}", "{}", request_line.partition("?")[0])


async def check_response(scenario, route, caller):
    response = await scenario.send_request(caller, route.request_line, route.body)
    status = OK if response.is_success else response.status_code
    assert status == getattr(route.rule, caller), f"{caller}: {response.text}"
    assert list_leaked_texts(caller, response.text) == [], caller


async def flush_sockets(publisher, sockets):
    """A socket delivers in order, so every earlier event has arrived when this broadcast has."""
    await publisher.socket_server.emit("flush", {})
    for socket in sockets.values():
        await socket.wait_for_event("flush")


def test_every_route_has_a_row():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())["paths"]
    operations = {normalize_request_line(f"{method.upper()} {path}") for path in paths for method in paths[path]}
    assert {normalize_request_line(route.request_line) for route in ROUTES} == operations


def test_every_client_event_has_a_row():
    assert {event.name for event in CLIENT_EVENT_ROWS} == set(CLIENT_EVENTS)


def test_every_server_event_has_a_row():
    assert {event.name for event in SERVER_EVENT_ROWS} == set(SERVER_EVENTS)


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.request_line)
async def test_route_follows_its_rule(scenario, scenario_snapshot, services, publisher, route):
    for caller in list_denied_callers(route.rule):
        await check_response(scenario, route, caller)
    assert (await take_snapshot(services.engine), publisher.events) == (scenario_snapshot, [])
    for caller in list_allowed_callers(route.rule):
        await check_response(scenario, route, caller)
        if not route.request_line.startswith("GET"):
            await restore_snapshot(services.engine, scenario_snapshot)


@pytest.mark.parametrize("event", CLIENT_EVENT_ROWS, ids=lambda event: event.name)
async def test_client_event_follows_its_rule(scenario, sockets, services, publisher, event):
    for caller, socket in sockets.items():
        publisher.events.clear()
        initial_snapshot = await take_snapshot(services.engine)
        acknowledgement = await emit_event(socket, event.name, scenario.fill_placeholders(caller, event.payload))
        error_code = acknowledgement.get("error", {}).get("code")
        assert error_code == ERROR_CODES[getattr(event.rule, caller)], caller
        if error_code is not None:
            assert (await take_snapshot(services.engine), publisher.events) == (initial_snapshot, []), caller


@pytest.mark.parametrize("event", SERVER_EVENT_ROWS, ids=lambda event: f"{event.name} after {event.trigger}")
async def test_server_event_follows_its_rule(scenario, sockets, publisher, event):
    if event.trigger in CLIENT_EVENTS:
        await emit_event(sockets[event.actor], event.trigger, scenario.fill_placeholders(event.actor, event.body))
    else:
        await scenario.send_request(event.actor, event.trigger, event.body)
    await flush_sockets(publisher, sockets)
    recipients = [caller for caller, socket in sockets.items() if socket.list_payloads(event.name)]
    assert recipients == list_allowed_callers(event.rule)
    for caller, socket in sockets.items():
        assert list_leaked_texts(caller, str(socket.received_events)) == [], caller


async def test_anonymous_caller_cannot_open_a_socket(server_url):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await RecordingSocket().connect(server_url, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
