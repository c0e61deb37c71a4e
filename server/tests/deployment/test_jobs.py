"""Two processes find the same due work at the same moment."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from ajour.core.stored_files import COMMIT_TIMEOUT
from ajour.db.bot_jobs import BotJob
from ajour.db.integrations import Integration
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.domain.roles import Role
from dev.integrations import WAREHOUSE_PATH
from tests.support.doubles import START_TIME
from tests.support.factory import Factory
from tests.support.integrations import ExternalServer, IntegrationDriver
from tests.support.network import serve_app
from tests.support.notices import post_order
from tests.support.payroll import PayrollClient, build_payments, queue_bot_job

PHONE = "+79120000001"


@pytest.fixture
def run_servers_until(start_server, services, database):
    """Runs two processes until a query returns a row, and then lets each finish its running jobs."""

    async def run_servers(query, **overrides):
        async with services.engine.begin() as connection:
            # Every job starts with its process and waits for this lock until both processes are up.
            await connection.execute(text("LOCK TABLE companies, media, queued_bot_jobs"))
            servers = await asyncio.gather(start_server(**overrides), start_server(**overrides))
        await database.wait_for_row(query)
        await asyncio.gather(*(server.stop_gracefully() for server in servers))
        for server in servers:
            assert '"level": "error"' not in server.read_log()

    return run_servers


async def test_bot_job_runs_once(run_servers_until, api, services, database, clock, company, owner):
    clock.now = START_TIME
    employee_id = await PayrollClient(api(owner), company).create_salaried_employee()
    job = await queue_bot_job(services, company, owner, build_payments(employee_id))
    await run_servers_until("SELECT 1 FROM bot_jobs WHERE state = 'done'")
    assert (await database.get_row(BotJob, job.id)).attempt_count == 1
    assert len(await database.list_rows(Media)) == 1


async def test_order_expires_once(run_servers_until, api, database, clock, company, accountant):
    clock.advance_time(days=-5)
    await post_order(api(accountant), company, dueDate=str(clock.now.date() + timedelta(days=2)))
    await run_servers_until("SELECT 1 FROM payment_orders WHERE state = 'expired'")
    assert len(await database.list_rows(Message, Message.system_code == "order_expired")) == 1


async def test_reminder_is_sent_once(run_servers_until, api, factory, clock, gateway):
    # Reminders are sent in the daytime, and in this zone it is past noon by less than an hour.
    time_zone = f"Etc/GMT{clock.now.hour - 12:+d}"
    clock.advance_time(hours=-1)
    company = await factory.create_company(time_zone=time_zone)
    await factory.create_member(company, Role.OWNER, phone=PHONE)
    accountant = await factory.create_member(company, Role.PRIMARY)
    await post_order(api(accountant), company, dueDate=str(clock.now.date() + timedelta(days=5)))
    await run_servers_until("SELECT 1 FROM reminders WHERE is_sent")
    assert len(gateway.texts[PHONE]) == 1


async def test_nightly_sync_runs_once(run_servers_until, start_server, open_client, database, clock, company, owner):
    warehouse = ExternalServer(clock)
    async with serve_app(warehouse.app) as warehouse.url:
        overrides = {"WAREHOUSE_A_URL": warehouse.url + WAREHOUSE_PATH}
        server = await start_server(**overrides)
        await IntegrationDriver("warehouse_a", open_client(server, owner), company, warehouse).submit_credentials()
        await server.stop_gracefully()
        warehouse.requests.clear()
        [integration] = await database.list_rows(Integration)
        await database.update_row(integration, next_sync_at=clock.now, last_sync_at=None)
        # Resets the stand-in's rate limit.
        clock.advance_time(minutes=1)

        await run_servers_until("SELECT 1 FROM integrations WHERE last_sync_at IS NOT NULL", **overrides)

    assert sum(request.url.path.endswith("/organization") for request in warehouse.requests) == 1


async def test_unattached_upload_is_deleted_from_s3(
    run_servers_until, services, database, s3_store, clock, company, owner
):
    clock.advance_time(days=-2)
    await Factory(replace(services, media_store=s3_store), database).create_upload(company, owner)
    assert len(list_company_keys(s3_store, company)) == 2
    await run_servers_until("SELECT 1 FROM media WHERE NOT has_content")
    assert list_company_keys(s3_store, company) == []


async def test_upload_whose_commit_failed_is_deleted_from_s3(
    run_servers_until, services, database, s3_store, clock, company, owner
):
    clock.now -= COMMIT_TIMEOUT
    async with database.fail_commits("media"):
        with pytest.raises(DBAPIError):
            await Factory(replace(services, media_store=s3_store), database).create_upload(company, owner)
    assert len(list_company_keys(s3_store, company)) == 2
    await run_servers_until("SELECT count(*) = 0 FROM unreferenced_files")
    assert list_company_keys(s3_store, company) == []


def list_company_keys(store, company):
    listing = store.client.list_objects_v2(Bucket=store.bucket, Prefix=f"{company.id}/")
    return [item["Key"] for item in listing.get("Contents", [])]
