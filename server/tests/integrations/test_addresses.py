"""Every address here belongs to a loopback server that the test starts."""

from dataclasses import replace

import pytest
from fastapi.responses import RedirectResponse

from ajour.config import Settings
from ajour.gateways.integrations.addresses import IntegrationAddresses
from ajour.gateways.integrations.gateway import IntegrationGateway
from ajour.jobs.integration_sync import sync_due_integrations
from ajour.main import build_integration_gateway
from tests.support.responses import get_status_and_code

UNCONFIGURED_GATEWAY = IntegrationGateway(IntegrationAddresses(None, ()))


@pytest.mark.parametrize(
    "template",
    [
        "http://{unlisted}/dev/erp/accounting",
        "http://{allowed}@{unlisted}/dev/erp/accounting",
        "http://{unlisted}/?http://{allowed}/dev/erp/accounting",
        "https://{allowed}/dev/erp/accounting",
        "http://{allowed}/dev/erp-other/accounting",
        "http://{allowed}/dev/erp/../warehouse",
        "http://{allowed}/dev/erp/%2e%2e/warehouse",
        "http://{allowed}/dev/erp/%252e%252e/warehouse",
        "http://{allowed}/dev/erp/..;/warehouse",
        "http://{allowed}/dev/erp/a\\..\\..\\warehouse",
        "http://{allowed}/dev/erp/account\ning",
        "http://{allowed}/dev",
    ],
)
async def test_address_outside_prefix_is_rejected_without_request(erp, external_server, unlisted_server, template):
    url = template.format(
        allowed=external_server.url.removeprefix("http://"), unlisted=unlisted_server.url.removeprefix("http://")
    )
    response = await erp.submit_credentials(infobaseUrl=url)
    assert get_status_and_code(response) == (422, "infobase_url_not_allowed")
    assert external_server.requests == unlisted_server.requests == []


@pytest.mark.parametrize("suffix", ["/ ", "/ru_RU/", "/ru/?N=user#e1cib/list", "/odata/standard.odata/"])
async def test_address_is_accepted_as_copied_from_browser(erp, suffix):
    await erp.submit_credentials(infobaseUrl=erp.infobase_url + suffix)
    assert await erp.get_outcome() == ("on", None, 1)


async def test_redirect_is_not_followed(integration, external_server, unlisted_server):
    external_server.queued_responses = [RedirectResponse(unlisted_server.url)]
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("error", "address_not_allowed", 0)
    assert unlisted_server.requests == []


async def test_address_removed_from_settings_is_not_called(integration, services, external_server, clock):
    await integration.submit_credentials()
    external_server.requests.clear()
    clock.advance_time(days=1)
    await sync_due_integrations(replace(services, integration_gateway=UNCONFIGURED_GATEWAY))
    assert await integration.get_outcome() == ("error", "address_not_allowed", 1)
    assert external_server.requests == []


async def test_unconfigured_system_is_unavailable(integration, app, services):
    app.state.services = replace(services, integration_gateway=UNCONFIGURED_GATEWAY)
    response = await integration.submit_credentials()
    assert response.json()["code"] == "integration_unavailable"
    assert (await integration.get_status())["isAvailable"] is False


def test_prefixes_are_read_from_comma_separated_variable(external_server, database_url, monkeypatch):
    prefixes = (f"{external_server.url}/a", f"{external_server.url}/b/")
    monkeypatch.setenv("ERP_B_URL_PREFIXES", ", ".join(prefixes))
    settings = Settings(database_url=database_url, secret_key="k" * 32)
    assert build_integration_gateway(settings).addresses.erp_url_prefixes == prefixes
