"""deploy/nginx.conf in a real nginx, with only its addresses and paths replaced."""

import asyncio
import ssl
import subprocess
from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import httpx
import pytest

from ajour.db.users import SignInCode
from dev.databases import SERVER_DIRECTORY
from tests.deployment.support import build_largest_file, post_file, send_file
from tests.support.chat import fetch_messages, send_message
from tests.support.network import wait_until
from tests.support.responses import get_status_and_code
from tests.support.server_process import find_free_port, wait_until_healthy


@dataclass(frozen=True)
class Proxy:
    url: str
    directory: Path
    ssl_context: ssl.SSLContext


def create_certificate(directory):
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=ajour"
    subprocess.run([*command.split(), "-addext", "subjectAltName=IP:127.0.0.1"], cwd=directory, check=True)
    return ssl.create_default_context(cafile=directory / "fullchain.pem")


def write_configuration(directory, port, servers):
    site = (
        (SERVER_DIRECTORY / "deploy" / "nginx.conf")
        .read_text()
        .replace("server 127.0.0.1:8000;", " ".join(f"server 127.0.0.1:{server.port};" for server in servers))
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("/etc/ssl/ajour", str(directory))
        .replace("/var/log/nginx", str(directory))
    )
    path = directory / "nginx.conf"
    path.write_text(f"daemon off; pid {directory}/nginx.pid; error_log stderr; events {{}} http {{ {site} }}")
    return path


@pytest.fixture(scope="module")
async def proxy(servers, tmp_path_factory):
    directory, port = tmp_path_factory.mktemp("nginx"), find_free_port()
    proxy = Proxy(f"https://127.0.0.1:{port}", directory, create_certificate(directory))
    process = await asyncio.create_subprocess_exec("nginx", "-c", write_configuration(directory, port, servers))
    try:
        assert await wait_until_healthy(proxy.url, process, verify=proxy.ssl_context)
        yield proxy
    finally:
        process.terminate()
        await process.wait()


@pytest.fixture
def client(proxy, open_client, owner):
    return open_client(proxy, owner, verify=proxy.ssl_context)


@pytest.fixture
async def socket(proxy, open_socket, owner):
    return await open_socket(proxy, owner, websocket_extra_options={"ssl": proxy.ssl_context})


async def test_socket_with_an_https_origin_sends_a_message(socket, company):
    assert (await send_message(socket, company))["message"]["body"] == "Hello"


async def test_largest_file_is_uploaded_and_downloaded(client, socket, company):
    content = build_largest_file()
    media_id = await send_file(client, socket, company, content)
    assert (await client.get(f"/media/{media_id}")).content == content


async def test_file_one_byte_over_the_limit_gets_the_api_error(client, company):
    response = await post_file(client, company, build_largest_file() + b"\0")
    assert get_status_and_code(response) == (413, "file_too_large")


async def test_export_is_streamed(client, socket, clock, company):
    content = build_largest_file()
    await send_file(client, socket, company, content)
    period = {"dateFrom": clock.now.date() - timedelta(days=1), "dateTo": clock.now.date() + timedelta(days=1)}
    response = await client.get(f"/companies/{company.id}/export", params=period)
    archive = ZipFile(BytesIO(response.content))
    assert response.headers["Transfer-Encoding"] == "chunked"
    assert content in map(archive.read, archive.namelist())


async def test_rate_limit_counts_the_peer_address_and_not_the_header(proxy, open_client, database):
    transport = httpx.AsyncHTTPTransport(verify=proxy.ssl_context, local_address="127.0.0.2")
    await request_code(open_client(proxy, transport=transport), forwarded_for="203.0.113.7")
    assert [code.client_address for code in await database.list_rows(SignInCode)] == ["127.0.0.2"]


async def test_process_trusts_the_header_only_from_the_proxy(servers, open_client, database):
    transport = httpx.AsyncHTTPTransport(local_address="127.0.0.2")
    await request_code(open_client(servers[0], transport=transport), forwarded_for="203.0.113.7")
    assert [code.client_address for code in await database.list_rows(SignInCode)] == ["127.0.0.2"]


async def test_access_log_has_no_query_string(proxy, client, company):
    access_log = proxy.directory / "ajour.access.log"
    await fetch_messages(client, company, query="Belova")
    await wait_until(lambda: f"{company.id}/messages" in access_log.read_text())
    assert "Belova" not in access_log.read_text()


async def request_code(client, *, forwarded_for):
    await client.post("/auth/code", json={"identifier": "+79120000001"}, headers={"X-Forwarded-For": forwarded_for})
