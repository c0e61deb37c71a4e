from dataclasses import replace

import pytest

from ajour.gateways.integrations.gateway import IntegrationGateway
from dev.integrations import build_stand_in_addresses
from tests.support.integrations import ExternalServer, IntegrationDriver
from tests.support.network import serve_app


@pytest.fixture
async def external_server(clock):
    server = ExternalServer(clock)
    async with serve_app(server.app) as server.url:
        yield server


@pytest.fixture
async def unlisted_server(clock):
    """A second loopback server, which the settings do not name."""
    server = ExternalServer(clock)
    async with serve_app(server.app) as server.url:
        yield server


@pytest.fixture
def services(services, app, external_server, clock):
    """The application's services, configured for `external_server`. Sleeping advances the clock instead."""

    async def advance_clock(seconds):
        clock.advance_time(seconds=seconds)

    gateway = IntegrationGateway(build_stand_in_addresses(external_server.url), advance_clock)
    app.state.services = replace(services, integration_gateway=gateway)
    yield app.state.services
    app.state.services = services


@pytest.fixture
def warehouse(api, owner, company, external_server):
    return IntegrationDriver("warehouse_a", api(owner), company, external_server)


@pytest.fixture
def erp(api, owner, company, external_server):
    return IntegrationDriver("erp_b", api(owner), company, external_server)


@pytest.fixture(params=["warehouse_a", "erp_b"])
def integration(request, api, owner, company, external_server):
    return IntegrationDriver(request.param, api(owner), company, external_server)
