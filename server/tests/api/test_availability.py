"""Health, readiness, and recovery from a database outage."""

from contextlib import asynccontextmanager
from dataclasses import replace

import asyncpg
import pytest
from sqlalchemy import make_url

from ajour.core.readiness import check_readiness
from ajour.domain.errors import UnavailableError
from ajour.gateways.media_store import DirectoryMediaStore
from ajour.jobs.socket_revocation import disconnect_revoked_sockets
from dev.databases import get_database_url
from tests.support.chat import send_message
from tests.support.responses import get_status_and_code


@asynccontextmanager
async def suspend_database(database_url):
    """Terminate the connections to the database of `database_url`, and refuse new ones inside the block."""
    name = make_url(database_url).database
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name
        )
        yield
    finally:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
        await connection.close()


async def test_server_is_ready(api):
    assert (await api().get("/ready")).json() == {"status": "ok"}


async def test_server_without_its_database_is_healthy_and_not_ready(api, database_url):
    async with suspend_database(database_url):
        assert (await api().get("/health")).status_code == 200
        response = await api().get("/ready")
    assert (response.status_code, response.json()["message"]) == (503, "dependency=database is unavailable")


async def test_server_with_an_unusable_media_directory_is_not_ready(services, tmp_path):
    (tmp_path / "file").touch()
    with pytest.raises(UnavailableError, match="dependency=media_store"):
        await check_readiness(replace(services, media_store=DirectoryMediaStore(tmp_path / "file")))


async def test_requests_fail_during_an_outage_and_succeed_after_it(api, database_url, owner):
    async with suspend_database(database_url):
        # The first request gets a pooled connection, and the second has to open one.
        for _ in range(2):
            assert get_status_and_code(await api(owner).get("/me")) == (503, "server_unavailable")
    assert (await api(owner).get("/me")).status_code == 200


async def test_socket_stays_usable_after_terminated_connections(connect_socket, services, database_url, company, owner):
    socket = await connect_socket(owner)
    async with suspend_database(database_url):
        pass
    await disconnect_revoked_sockets(services)
    assert (await send_message(socket, company))["message"]["body"] == "Hello"


async def test_sockets_are_closed_when_their_access_cannot_be_checked(connect_socket, services, database_url, owner):
    await connect_socket(owner)
    async with suspend_database(database_url):
        await disconnect_revoked_sockets(services)
    assert services.publisher.list_local_sids() == []
