import asyncio
from datetime import UTC, datetime

import pytest

from ajour.db.activity import ActivityEntry
from ajour.db.messages import Message
from ajour.domain.companies import CompanyState
from ajour.jobs.order_expiry import expire_orders
from tests.support.responses import get_status_and_code

# The due date of the sample order, 15 January, ends in Vladivostok at this time.
VLADIVOSTOK_MIDNIGHT = datetime(2027, 1, 15, 14, 0, tzinfo=UTC)


async def list_system_codes(database):
    return [message.system_code for message in await database.list_rows(Message, Message.system_code.is_not(None))]


async def test_approval_records_who_decided_and_when(orders, owner):
    order = await orders.create_approved_order()
    assert (order["state"], order["decidedBy"], order["decidedAt"]) == (
        "approved",
        str(owner.id),
        "2027-01-11T09:00:00Z",
    )


async def test_approval_posts_a_system_message(orders, database):
    await orders.create_approved_order()
    assert await list_system_codes(database) == ["order_approved"]


async def test_approval_updates_the_card(orders, publisher):
    await orders.create_approved_order()
    assert publisher.list_events("message:update")[0].payload["order"]["state"] == "approved"


async def test_rejection_logs_its_reason(orders, database):
    await orders.post_decision(await orders.create_order(), "rejected", " Paid by card ")
    [entry] = await database.list_rows(ActivityEntry, ActivityEntry.action == "order_rejected")
    assert entry.reason == "Paid by card"


@pytest.mark.parametrize("reason", [None, "", " \n"])
async def test_rejection_requires_a_reason(orders, reason):
    assert (await orders.post_decision(await orders.create_order(), "rejected", reason)).status_code == 422


async def test_only_an_owner_decides(orders, api, client_employee, accountant, manager, non_member):
    path = f"/orders/{(await orders.create_order())['id']}/decision"
    users = [client_employee, accountant, manager, non_member]
    responses = [await api(user).post(path, json={"state": "approved"}) for user in users]
    assert [response.status_code for response in responses] == [403, 403, 403, 404]


async def test_repeated_decision_returns_the_stored_one(orders, clock):
    order = await orders.create_approved_order()
    clock.advance_time(days=30)
    assert (await orders.post_decision(order)).json() == order


async def test_conflicting_decision_names_the_stored_state(orders):
    response = await orders.post_decision(await orders.create_approved_order(), "rejected", "Mistake")
    assert get_status_and_code(response) == (409, "order_approved")


async def test_twenty_concurrent_decisions_give_one_decision_and_one_system_message(orders, database):
    order = await orders.create_order()
    states = ["approved", "rejected"] * 10

    responses = await asyncio.gather(*(orders.post_decision(order, state, "Reason") for state in states))

    stored_state = (await orders.get_order(order))["state"]
    assert [response.status_code for response in responses] == [
        200 if state == stored_state else 409 for state in states
    ]
    assert await list_system_codes(database) == [f"order_{stored_state}"]


async def test_order_of_a_suspended_company_can_be_decided(orders, database, company):
    order = await orders.create_order()
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await orders.post_decision(order)).status_code == 200


async def test_cancelled_order_cannot_be_approved(orders):
    order = await orders.create_order()
    await orders.accountant.post(f"/orders/{order['id']}/cancellation")
    assert (await orders.post_decision(order)).json()["code"] == "order_cancelled"


async def test_approved_order_cannot_be_cancelled(orders):
    order = await orders.create_approved_order()
    assert (await orders.accountant.post(f"/orders/{order['id']}/cancellation")).status_code == 409


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 409)])
async def test_order_is_valid_through_its_due_date_in_the_company_time_zone(
    orders, database, company, clock, offset_seconds, expected_status
):
    await database.update_row(company, time_zone="Asia/Vladivostok")
    order = await orders.create_order()
    clock.now = VLADIVOSTOK_MIDNIGHT
    clock.advance_time(seconds=offset_seconds)

    assert (await orders.post_decision(order)).status_code == expected_status


@pytest.mark.parametrize(
    ("time_zone", "expected_state"), [("Asia/Vladivostok", "expired"), ("Europe/Moscow", "awaiting")]
)
async def test_expiry_job_follows_the_company_time_zone(
    orders, services, database, company, clock, time_zone, expected_state
):
    await database.update_row(company, time_zone=time_zone)
    order = await orders.create_order()
    clock.now = VLADIVOSTOK_MIDNIGHT

    await expire_orders(services)

    assert (await orders.get_order(order))["state"] == expected_state


async def test_concurrent_expiry_jobs_post_one_message(orders, services, database, clock):
    await orders.create_order()
    clock.advance_time(days=5)

    await asyncio.gather(expire_orders(services), expire_orders(services))

    assert await list_system_codes(database) == ["order_expired"]
