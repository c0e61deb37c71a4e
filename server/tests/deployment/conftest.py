"""Production server processes on the test database, with the Redis and S3 servers that .ci/test-deployment starts."""

import asyncio
import os
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from ajour.core.auth_sessions import encode_token
from ajour.gateways.s3_media_store import S3MediaStore
from tests.support.network import TIMEOUT_SECONDS, RecordingSocket
from tests.support.server_process import run_server_process
from tests.support.sign_in import serve_sms_gateway

REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def set_real_time(services, clock):
    """Rows are arranged at the time that the server processes use."""
    clock.now = datetime.now(UTC)


@pytest.fixture(scope="session")
def s3_options():
    return {
        "endpoint_url": f"http://127.0.0.1:{os.environ['TEST_S3_PORT']}",
        "region": "us-east-1",
        "access_key": os.environ["TEST_S3_ACCESS_KEY"],
        "secret_key": os.environ["TEST_S3_SECRET_KEY"],
    }


@pytest.fixture(scope="session")
def create_s3_store(s3_options):
    def create_store_with_new_bucket():
        store = S3MediaStore(bucket=f"ajour-{uuid4().hex}", **s3_options)
        store.client.create_bucket(Bucket=store.bucket)
        return store

    return create_store_with_new_bucket


@pytest.fixture(scope="session")
def s3_store(create_s3_store):
    return create_s3_store()


@pytest.fixture(scope="session")
async def sms_gateway_url(gateway):
    async with serve_sms_gateway(gateway) as url:
        yield url


@pytest.fixture(scope="session")
def settings(app, database_url, sms_gateway_url, s3_options, s3_store):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": app.state.services.secret_key,
        "SMS_GATEWAY_URL": sms_gateway_url,
        "REDIS_URL": f"redis://127.0.0.1:{os.environ['TEST_REDIS_PORT']}",
        "MEDIA_S3_BUCKET": s3_store.bucket,
        **{f"MEDIA_S3_{name.upper()}": value for name, value in s3_options.items()},
    }


@asynccontextmanager
async def open_server_factory(settings):
    async with AsyncExitStack() as stack:
        yield lambda **overrides: stack.enter_async_context(run_server_process(settings | overrides))


@pytest.fixture
async def start_server(settings):
    """`await start_server(**overrides)` is a process that lasts for one test."""
    async with open_server_factory(settings) as start_process:
        yield start_process


@pytest.fixture(scope="module")
async def servers(settings):
    async with open_server_factory(settings) as start_process:
        yield await asyncio.gather(start_process(), start_process())


@pytest.fixture
async def open_client(services):
    """`open_client(server, user)` is an HTTP client of `server` that is signed in as `user`, if one is given."""
    async with AsyncExitStack() as stack:

        def create_client(server, user=None, **options):
            headers = {"Authorization": f"Bearer {encode_token(user.id, services.secret_key)}"} if user else {}
            client = httpx.AsyncClient(base_url=server.url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options)
            stack.push_async_callback(client.aclose)
            return client

        yield create_client


@pytest.fixture
async def open_socket(services):
    async with AsyncExitStack() as stack:

        async def connect_user(server, user, **options):
            socket = RecordingSocket(**options)
            stack.push_async_callback(socket.disconnect)
            await socket.connect(
                server.url,
                # React Native derives this header from the server's URL.
                headers={"Origin": server.url},
                auth={"token": encode_token(user.id, services.secret_key)},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
            return socket

        yield connect_user
