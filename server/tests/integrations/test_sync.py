import asyncio
from dataclasses import replace
from datetime import UTC, date, datetime

from fastapi import Response

from ajour.core.integrations.sync import LEASE_DURATION, claim_sync, execute_sync
from ajour.domain.companies import CompanyState
from ajour.domain.roles import Role
from ajour.gateways.integrations.connection import MAX_ATTEMPT_COUNT
from ajour.jobs import integration_sync
from ajour.jobs.integration_sync import sync_due_integrations
from tests.support.integrations import IntegrationDriver

# 03:00 in Moscow on the night after START_TIME.
NEXT_NIGHT = datetime(2027, 1, 12, 0, 0, tzinfo=UTC)


async def test_two_syncs_in_a_row_keep_one_copy(integration):
    integration.set_supplies(3)
    await integration.submit_credentials()
    document_ids = await integration.list_values("id")
    await integration.request_sync()
    assert len(document_ids) == 3
    assert await integration.list_values("id") == document_ids


async def test_concurrent_nightly_jobs_sync_once(integration, services, external_server, clock):
    await integration.submit_credentials()
    requests_per_sync = len(external_server.requests)
    integration.set_supplies(3)
    clock.now = NEXT_NIGHT
    await asyncio.gather(sync_due_integrations(services), sync_due_integrations(services))
    assert await integration.get_outcome() == ("on", None, 3)
    assert len(external_server.requests) == 2 * requests_per_sync


async def test_sync_now_does_not_duplicate_running_sync(warehouse, services, external_server, clock):
    await warehouse.submit_credentials()
    clock.now = NEXT_NIGHT
    await claim_sync(services)
    external_server.requests.clear()
    response = await warehouse.request_sync()
    assert (response.json()["isSyncing"], external_server.requests) == (True, [])


async def test_follows_changed_document(integration):
    await integration.submit_credentials()
    integration.set_supplies(1, amount_kopecks=500, is_posted=False, revision=1)
    await integration.request_sync()
    assert await integration.list_values("amountKopecks") == [500]
    assert await integration.list_values("isPosted") == [False]


async def test_follows_marked_and_outright_deletions(integration):
    documents = integration.set_supplies(3)
    await integration.submit_credentials()
    documents[0].is_deleted = True
    documents.pop()
    await integration.request_sync()
    assert await integration.list_values("counterparty") == [documents[1].counterparty]


async def test_keeps_documents_that_left_the_sync_period(erp, services, clock):
    erp.set_supplies(1, document_date=date(2025, 6, 1))
    clock.now = datetime(2026, 12, 31, 9, 0, tzinfo=UTC)
    await erp.submit_credentials()
    clock.now = NEXT_NIGHT
    await sync_due_integrations(services)
    assert await erp.list_values("documentDate") == ["2025-06-01"]


async def test_interrupted_sync_deletes_nothing(integration, external_server):
    await integration.submit_credentials()
    external_server.queued_responses = [None, None, Response(status_code=500)]
    await integration.request_sync()
    assert await integration.get_outcome() == ("error", "invalid_response", 1)


async def test_nothing_is_due_before_night(warehouse, services, clock):
    await warehouse.submit_credentials()
    clock.now = NEXT_NIGHT
    clock.advance_time(seconds=-1)
    assert await claim_sync(services) is None


async def test_catches_up_after_missed_nights(warehouse, services, clock):
    await warehouse.submit_credentials()
    warehouse.set_supplies(2)
    clock.advance_time(days=3)
    await sync_due_integrations(services)
    assert await warehouse.get_outcome() == ("on", None, 2)


async def test_recovers_an_hour_after_outage(warehouse, services, external_server, clock):
    external_server.queued_responses = [Response(status_code=503)] * MAX_ATTEMPT_COUNT
    await warehouse.submit_credentials()
    clock.advance_time(hours=1)
    await sync_due_integrations(services)
    assert await warehouse.get_outcome() == ("on", None, 1)


async def test_rejected_credentials_are_not_tried_again(warehouse, services, clock):
    await warehouse.submit_credentials("wrong")
    clock.advance_time(days=3)
    assert await claim_sync(services) is None


async def test_suspended_company_is_not_synced(warehouse, services, database, company, clock):
    await warehouse.submit_credentials()
    await database.update_row(company, state=CompanyState.SUSPENDED)
    clock.now = NEXT_NIGHT
    assert await claim_sync(services) is None


async def test_crashed_sync_is_resumed_after_lease_expires(warehouse, services, clock):
    await warehouse.submit_credentials()
    warehouse.set_supplies(2)
    clock.now = NEXT_NIGHT
    await claim_sync(services)
    clock.now += LEASE_DURATION
    await sync_due_integrations(services)
    assert await warehouse.get_outcome() == ("on", None, 2)


async def test_disconnect_cancels_running_sync(warehouse, services, clock):
    await warehouse.submit_credentials()
    clock.now = NEXT_NIGHT
    run = await claim_sync(services)
    await warehouse.client.delete(warehouse.path)
    await execute_sync(run)
    assert await warehouse.get_outcome() == ("off", None, 0)


async def test_one_company_failure_does_not_stop_others(
    warehouse, api, factory, services, external_server, clock, monkeypatch
):
    monkeypatch.setattr(integration_sync, "WORKER_COUNT", 1)
    # Night comes later in Kaliningrad, so this company is synced second.
    other_company = await factory.create_company(time_zone="Europe/Kaliningrad")
    other_owner = await factory.create_member(other_company, Role.OWNER)
    other_warehouse = IntegrationDriver("warehouse_a", api(other_owner), other_company, external_server)
    await warehouse.submit_credentials()
    await other_warehouse.submit_credentials()
    other_warehouse.set_supplies(2)
    external_server.queued_responses = [Response(status_code=401)]
    clock.advance_time(days=1)
    await sync_due_integrations(services)
    assert await warehouse.get_outcome() == ("error", "credentials_rejected", 1)
    assert await other_warehouse.get_outcome() == ("on", None, 2)


async def test_changed_secret_key_requires_reconnecting(warehouse, services, clock):
    await warehouse.submit_credentials()
    clock.now = NEXT_NIGHT
    await sync_due_integrations(replace(services, secret_key="another key"))
    assert await warehouse.get_outcome() == ("error", "credentials_unreadable", 1)
