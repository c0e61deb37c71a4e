"""The whole output of a production process that has handled personal data, and failed on some of it."""

import logging

import httpx
import pytest

from ajour.logs import build_formatter
from tests.support.network import TIMEOUT_SECONDS, RecordingSocket
from tests.support.server_process import run_server_process
from tests.support.sign_in import serve_sms_gateway, sign_in

PHONE = "+79120000001"
SURNAME = "Belova"
GATEWAY_KEY = "gateway-key"


async def test_process_logs_failures_as_json_without_private_values(
    services, database, gateway, database_url, tmp_path
):
    async with serve_sms_gateway(gateway) as gateway_url:
        settings = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": services.secret_key,
            "MEDIA_DIRECTORY": str(tmp_path),
            "SMS_GATEWAY_URL": f"{gateway_url}?key={GATEWAY_KEY}",
        }
        async with run_server_process(settings) as server, httpx.AsyncClient(base_url=server.url, timeout=60) as client:
            await sign_in(client, gateway, PHONE)
            token = client.headers["Authorization"].removeprefix("Bearer ")
            await client.get("/articles", params={"query": SURNAME})
            await client.get(f"/articles/{SURNAME}")
            await client.get(f"/{SURNAME}")
            await connect_and_disconnect(f"{server.url}?name={SURNAME}", token)
            await violate_constraint(client, database)
            await server.stop_gracefully()
            log, entries = server.read_log(), server.list_log_entries()

    private_values = [PHONE[2:], SURNAME, GATEWAY_KEY, token, gateway.find_latest_code(PHONE), "127.0.0.1"]
    assert [value for value in private_values if value in log] == []
    [failure] = [entry for entry in entries if entry["event"] == "request_failed"]
    root_cause = failure["exception"][-1]
    assert (root_cause["type"], root_cause["constraint_name"]) == ("CheckViolationError", "rejects_name")
    [request] = [entry for entry in entries if entry.get("request_id") == failure["request_id"] and "route" in entry]
    assert (request["method"], request["route"], request["status_code"]) == ("PATCH", "/me", 503)


@pytest.mark.parametrize(
    ("message", "arguments"), [("Cannot parse %r", (SURNAME,)), (f"Task failed\nfuture: <Task {SURNAME}>", ())]
)
def test_library_message_is_logged_without_its_values(message, arguments):
    record = logging.makeLogRecord({"name": "library", "levelname": "ERROR", "msg": message, "args": arguments})
    assert SURNAME not in build_formatter().format(record)


async def connect_and_disconnect(url, token):
    socket = RecordingSocket()
    await socket.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    await socket.disconnect()


async def violate_constraint(client, database):
    """PostgreSQL quotes the whole failing row in its error message."""
    await database.execute_sql("ALTER TABLE users ADD CONSTRAINT rejects_name CHECK (display_name = '')")
    try:
        await client.patch("/me", json={"displayName": SURNAME})
    finally:
        await database.execute_sql("ALTER TABLE users DROP CONSTRAINT rejects_name")
