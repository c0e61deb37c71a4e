from datetime import date, timedelta

import httpx
import pytest
from fastapi import Response
from fastapi.responses import HTMLResponse, JSONResponse

from ajour.gateways.integrations import connection
from ajour.gateways.integrations.connection import MAX_ATTEMPT_COUNT
from dev.integrations.base import OTHER_ORGANIZATION_ID
from dev.integrations.erp import INFOBASES, TEST_LOGIN
from tests.support.doubles import START_TIME

GOODS_TYPES = {"invoice_issued", "invoice_received", "shipment", "supply"}


async def test_copies_document_fields(integration):
    integration.set_supplies(1, number="418", document_date=date(2027, 1, 7), counterparty="ООО Клён")
    await integration.submit_credentials()
    [document] = (await integration.client.get(f"{integration.path}/documents")).json()["items"]
    assert document["number"].endswith("418")
    assert (document["documentDate"], document["counterparty"], document["currency"]) == (
        "2027-01-07",
        "ООО Клён",
        "RUB",
    )


@pytest.mark.parametrize(("amount_kopecks", "expected"), [(1220050, 1220050), (1999, 1999), (100.5, 101)])
async def test_amount_is_exact_in_kopecks(integration, amount_kopecks, expected):
    integration.set_supplies(1, amount_kopecks=amount_kopecks)
    await integration.submit_credentials()
    assert await integration.list_values("amountKopecks") == [expected]


async def test_keeps_foreign_currency(integration):
    integration.set_supplies(1, currency="USD")
    await integration.submit_credentials()
    assert await integration.list_values("currency") == ["USD"]


@pytest.mark.parametrize("document_count", [0, 1000, 1001])
async def test_reads_every_page(integration, document_count):
    integration.set_supplies(document_count)
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("on", None, document_count)


async def test_skips_documents_of_other_organization(integration):
    integration.set_supplies(1, organization_id=OTHER_ORGANIZATION_ID)
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("on", None, 0)


async def test_wrong_secret_fails_without_retry(integration, external_server):
    await integration.submit_credentials("wrong")
    assert await integration.get_outcome() == ("error", "credentials_rejected", 0)
    assert external_server.status_codes == [401]


async def test_account_without_company_inn_fails(integration):
    await integration.submit_credentials("test-1234567894")
    assert await integration.get_outcome() == ("error", "organization_not_found", 0)


@pytest.mark.parametrize("headers", [{"X-Lognex-Retry-After": "30000"}, {"Retry-After": "30"}])
async def test_429_is_retried_after_requested_delay(integration, external_server, clock, headers):
    external_server.queued_responses = [Response(status_code=429, headers=headers)]
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("on", None, 1)
    assert timedelta(seconds=30) <= clock.now - START_TIME < timedelta(seconds=35)


@pytest.mark.parametrize(("status_code", "expected"), [(429, "rate_limited"), (503, "unreachable")])
async def test_retries_are_bounded(integration, external_server, status_code, expected):
    external_server.queued_responses = [Response(status_code=status_code)] * 10
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("error", expected, 0)
    assert len(external_server.requests) == MAX_ATTEMPT_COUNT


async def test_html_with_status_200_is_invalid(integration, external_server):
    external_server.queued_responses = [HTMLResponse("<html>Maintenance</html>")]
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("error", "invalid_response", 0)


async def test_oversized_response_is_invalid(warehouse, monkeypatch):
    monkeypatch.setattr(connection, "MAX_RESPONSE_BYTES", 10)
    await warehouse.submit_credentials()
    assert await warehouse.get_outcome() == ("error", "invalid_response", 0)


async def test_warehouse_error_body_with_status_200_fails(warehouse, external_server):
    external_server.queued_responses = [JSONResponse({"errors": [{"error": "No API access", "code": 1061}]})]
    await warehouse.submit_credentials()
    assert await warehouse.get_outcome() == ("error", "access_denied", 0)


async def test_warehouse_client_stays_under_rate_limit(warehouse, external_server):
    warehouse.set_supplies(1500)
    await warehouse.submit_credentials()
    assert external_server.status_codes == [200] * 21


async def test_warehouse_fetches_details_only_of_changed_documents(warehouse, external_server):
    documents = warehouse.set_supplies(3)
    await warehouse.submit_credentials()
    documents[1].revision += 1
    external_server.requests.clear()
    await warehouse.request_sync()
    queries = [request.query_params for request in external_server.requests]
    assert [query["filter"] for query in queries if "expand" in query] == [f"id={documents[1].id}"]


async def test_warehouse_date_is_in_company_time_zone(warehouse, database, company):
    await database.update_row(company, time_zone="Asia/Vladivostok")
    warehouse.set_supplies(1, document_date=date(2025, 12, 31), local_time="20:00:00")
    await warehouse.submit_credentials()
    assert await warehouse.list_values("documentDate") == ["2026-01-01"]


async def test_warehouse_copies_every_goods_document_type(warehouse):
    warehouse.set_one_document_per_type()
    await warehouse.submit_credentials()
    assert set(await warehouse.list_values("type")) == GOODS_TYPES


@pytest.mark.parametrize(
    ("infobase", "act_types"), [("accounting", {"act_issued", "act_received"}), ("unf", {"act_issued"})]
)
async def test_erp_configuration_is_detected(erp, infobase, act_types):
    erp.set_one_document_per_type()
    await erp.submit_credentials(infobaseUrl=erp.infobase_url.replace("accounting", infobase))
    assert set(await erp.list_values("type")) == GOODS_TYPES | act_types


async def test_erp_return_is_not_a_supply(erp):
    erp.set_supplies(1, is_return=True)
    await erp.submit_credentials(infobaseUrl=erp.infobase_url.replace("accounting", "unf"))
    assert await erp.get_outcome() == ("on", None, 0)


async def test_erp_document_may_lack_counterparty(erp):
    erp.set_supplies(1, counterparty="")
    await erp.submit_credentials()
    assert await erp.list_values("counterparty") == [None]


async def test_erp_unpublished_document_set_fails(erp, monkeypatch):
    monkeypatch.delitem(INFOBASES["accounting"], "Document_РеализацияТоваровУслуг")
    await erp.submit_credentials()
    assert await erp.get_outcome() == ("error", "not_published", 0)


@pytest.mark.parametrize(
    ("status_code", "code", "expected"),
    [(200, "14", "invalid_response"), (401, "20", "access_denied"), (404, "8", "not_published")],
)
async def test_erp_error_body_is_mapped(erp, external_server, status_code, code, expected):
    external_server.queued_responses = [JSONResponse({"odata.error": {"code": code}, "value": []}, status_code)]
    await erp.submit_credentials()
    assert await erp.get_outcome() == ("error", expected, 0)


async def test_erp_stand_in_rejects_plus_in_filter(erp):
    url = f"{erp.infobase_url}/odata/standard.odata/Catalog_Организации?$format=json&$filter=DeletionMark+eq+false"
    async with httpx.AsyncClient(auth=(TEST_LOGIN, erp.secret)) as client:
        response = await client.get(url)
    assert (response.status_code, response.json()["odata.error"]["code"]) == (400, "14")
