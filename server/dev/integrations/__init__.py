"""Stand-in servers for both integrations. They reject what the vendors' documentation says is rejected."""

from collections.abc import Callable
from datetime import datetime

from fastapi import APIRouter

from ajour.gateways.integrations.addresses import IntegrationAddresses
from dev.integrations.erp import ErpStandIn
from dev.integrations.warehouse import WarehouseStandIn

WAREHOUSE_PATH = "/dev/warehouse/api/remap/1.2"
ERP_PATH = "/dev/erp"


class StandIns:
    def __init__(self, get_time: Callable[[], datetime]) -> None:
        self.warehouse = WarehouseStandIn(get_time)
        self.erp = ErpStandIn(get_time)
        self.router = APIRouter(include_in_schema=False)
        self.router.get(WAREHOUSE_PATH + "/entity/{entity}")(self.warehouse.handle_request)
        self.router.get(ERP_PATH + "/{infobase}/odata/standard.odata/{entity_set:path}")(self.erp.handle_request)


def build_stand_in_addresses(server_url: str) -> IntegrationAddresses:
    return IntegrationAddresses(server_url + WAREHOUSE_PATH, (server_url + ERP_PATH,))
