import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

from ajour.domain.integrations import Credentials, SyncError, SyncErrorCode, WarehouseCredentials
from ajour.gateways.integrations import erp, warehouse
from ajour.gateways.integrations.addresses import IntegrationAddresses
from ajour.gateways.integrations.connection import Connection, Sleep
from ajour.gateways.integrations.protocol import IntegrationClient
from ajour.gateways.tls import get_ssl_context


@dataclass(frozen=True)
class IntegrationGateway:
    addresses: IntegrationAddresses
    sleep: Sleep = asyncio.sleep

    @asynccontextmanager
    async def open_client(self, credentials: Credentials, time_zone: str) -> AsyncIterator[IntegrationClient]:
        """Open a client for a company in `time_zone`. The address is checked each time, because settings change."""
        if isinstance(credentials, WarehouseCredentials):
            base_url = require_address(self.addresses.warehouse_url)
            headers = httpx.Headers({**warehouse.REQUIRED_HEADERS, "Authorization": f"Bearer {credentials.token}"})
            async with httpx.AsyncClient(base_url=base_url, headers=headers, verify=get_ssl_context()) as client:
                connection = Connection(client, self.sleep, warehouse.REQUEST_INTERVAL_SECONDS)
                yield warehouse.WarehouseClient(connection, time_zone)
        else:
            base_url = require_address(self.addresses.resolve_infobase_url(credentials.infobase_url)) + erp.ODATA_PATH
            auth = httpx.BasicAuth(credentials.login, credentials.password)
            async with httpx.AsyncClient(base_url=base_url, auth=auth, verify=get_ssl_context()) as client:
                yield erp.ErpClient(Connection(client, self.sleep))


def require_address(url: str | None) -> str:
    if url is None:
        raise SyncError(SyncErrorCode.ADDRESS_NOT_ALLOWED, "the settings no longer allow the integration's address")
    return url
