import asyncio

from sqlalchemy import text

from ajour.db.users import SocketConnection
from tests.support.network import wait_until


async def test_shutdown_finishes_a_running_request(start_server, open_client, open_socket, services, database, owner):
    server = await start_server()
    socket = await open_socket(server, owner)
    async with services.engine.begin() as connection:
        await connection.execute(text("SELECT 1 FROM users FOR UPDATE"))
        request = asyncio.create_task(open_client(server, owner).patch("/me", json={"displayName": "Anna"}))
        await database.wait_for_blocked_query()
        server.process.terminate()
        await wait_until(lambda: not socket.connected)
    assert (await request).json()["displayName"] == "Anna"


async def test_shutdown_finishes_a_running_job(start_server, services, database, clock, owner):
    await database.add_row(SocketConnection(sid="expired", user_id=owner.id, expires_at=clock.now))
    async with services.engine.begin() as connection:
        await connection.execute(text("LOCK TABLE sign_in_codes"))
        server = await start_server()
        await database.wait_for_blocked_query()
        server.process.terminate()
        await wait_until(lambda: "server_stopping" in server.read_log())
    await server.process.wait()
    assert await database.list_rows(SocketConnection) == []


async def test_shutdown_deletes_the_rows_of_open_sockets(start_server, open_socket, database, owner):
    server = await start_server()
    await open_socket(server, owner)
    await server.stop_gracefully()
    assert await database.list_rows(SocketConnection) == []
    assert [entry["event"] for entry in server.list_log_entries()[-2:]] == ["server_stopping", "server_stopped"]
