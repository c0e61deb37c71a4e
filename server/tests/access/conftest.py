from dataclasses import replace

import pytest
from fastapi import FastAPI

from ajour.gateways.integrations.gateway import IntegrationGateway
from dev.integrations import ERP_PATH, StandIns, build_stand_in_addresses
from tests.access.rules import CALLERS
from tests.access.scenario import Scenario
from tests.support.doubles import START_TIME
from tests.support.network import serve_app
from tests.support.snapshots import delete_all_rows, restore_snapshot, take_snapshot


@pytest.fixture(scope="module")
async def infobase_url(app, clock):
    """Points the application at the integration stand-ins."""
    stand_in_app = FastAPI()
    stand_in_app.include_router(StandIns(clock.get_time).router)
    services = app.state.services
    async with serve_app(stand_in_app) as url:
        app.state.services = replace(services, integration_gateway=IntegrationGateway(build_stand_in_addresses(url)))
        yield f"{url}{ERP_PATH}/accounting"
    app.state.services = services


@pytest.fixture(scope="module")
async def scenario(app, clock, infobase_url):
    clock.now = START_TIME
    await delete_all_rows(app.state.services.engine)
    scenario = Scenario(app, infobase_url)
    await scenario.create_all_rows()
    return scenario


@pytest.fixture(scope="module")
async def scenario_snapshot(scenario):
    return await take_snapshot(scenario.services.engine)


@pytest.fixture
async def services(scenario, scenario_snapshot):
    """The application's services, with the scenario's rows instead of an empty database."""
    await restore_snapshot(scenario.services.engine, scenario_snapshot)
    scenario.services.publisher.events.clear()
    return scenario.services


@pytest.fixture
async def sockets(scenario, connect_socket):
    """An open socket for each caller who has a token."""
    return {caller: await connect_socket(scenario.users[caller]) for caller in CALLERS if caller != "anonymous"}
