from contextlib import contextmanager
from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import event

from ajour.core.auth_sessions import encode_token
from ajour.domain.roles import Role, StaffRole
from ajour.main import build_app
from dev.app import build_dev_services
from dev.databases import create_database, drop_database, get_database_url
from dev.gateways import ConsoleGateway
from tests.support.clients import create_api_client
from tests.support.database import Database
from tests.support.doubles import START_TIME, Clock, RecordingPublisher
from tests.support.factory import Factory
from tests.support.network import TIMEOUT_SECONDS, RecordingSocket, serve_app
from tests.support.snapshots import delete_all_rows


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"ajour_test_{uuid4().hex}")
    try:
        await create_database(url)
        yield url
    finally:
        await drop_database(url)


@pytest.fixture(scope="session")
def clock():
    return Clock()


@pytest.fixture(scope="session")
def gateway():
    return ConsoleGateway()


@pytest.fixture(scope="session")
async def app(database_url, clock, gateway, tmp_path_factory):
    services = build_dev_services(database_url, tmp_path_factory.mktemp("media"), gateway)
    publisher = RecordingPublisher(services.publisher.socket_server)
    yield build_app(replace(services, get_time=clock.get_time, publisher=publisher))
    await services.engine.dispose()


@pytest.fixture
async def services(app, clock, gateway):
    """The application's services, with an empty database and the clock at START_TIME."""
    services = app.state.services
    clock.now = START_TIME
    gateway.texts.clear()
    services.publisher.events.clear()
    await delete_all_rows(services.engine)
    return services


@pytest.fixture
def publisher(services):
    return services.publisher


@pytest.fixture
def database(services):
    return Database(services)


@pytest.fixture
def factory(services, database):
    return Factory(services, database)


@pytest.fixture
def api(app, services):
    """`api(user)` is an HTTP client that is signed in as `user`; `api()` is anonymous."""
    return partial(create_api_client, app)


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url, services):
    sockets = []

    async def connect_user(user):
        socket = RecordingSocket()
        sockets.append(socket)
        auth = {"token": encode_token(user.id, services.secret_key)}
        await socket.connect(server_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        return socket

    yield connect_user
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def record_queries(services):
    """`with record_queries() as statements` collects the SQL that runs inside the block."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(services.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(services.engine.sync_engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
async def company(factory):
    return await factory.create_company()


@pytest.fixture
async def owner(factory, company):
    return await factory.create_member(company, Role.OWNER)


@pytest.fixture
async def client_employee(factory, company):
    return await factory.create_member(company, Role.EMPLOYEE)


@pytest.fixture
async def accountant(factory, company):
    return await factory.create_member(company, Role.PRIMARY)


@pytest.fixture
async def manager(factory):
    """A manager who is in no company's team."""
    return await factory.create_user(display_name="Manager", staff_role=StaffRole.MANAGER)


@pytest.fixture
async def non_member(factory):
    """The owner of another company."""
    return await factory.create_member(await factory.create_company(name="Other"), Role.OWNER)
