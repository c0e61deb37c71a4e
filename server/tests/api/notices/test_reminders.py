"""The clock starts on 11 January at 12:00 company time. An order is due on 13 January by default."""

import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from ajour.db.companies import Membership
from ajour.db.messages import ReadMarker
from ajour.domain.errors import UnavailableError
from ajour.domain.language import Language
from ajour.domain.reminders import MAX_ATTEMPT_COUNT
from ajour.domain.roles import Role
from ajour.jobs.reminders import send_reminders
from tests.support.notices import post_demand, post_order, post_report, post_request

PHONE = "+79120000001"
ORDER_TEXT = "Ajour, Кофейня «Зерно». A payment awaits your approval. See the app for details."
DUE_TODAY_TEXT = "Ajour, Кофейня «Зерно». Today is the last day to approve a payment. See the app for details."


@pytest.fixture(autouse=True)
async def owner(factory, company):
    return await factory.create_member(company, Role.OWNER, phone=PHONE, email=None, language=Language.ENGLISH)


@pytest.fixture
async def order(api, company, accountant):
    return (await post_order(api(accountant), company)).json()


@pytest.fixture
def run_job(services, clock, gateway):
    """`await run_job(minutes=15)` advances the clock, runs the job and returns every SMS sent to the owner."""

    async def advance_and_run(**duration):
        clock.advance_time(**duration)
        await send_reminders(services)
        return gateway.texts[PHONE]

    return advance_and_run


@pytest.fixture
def failing_services(services):
    sms_gateway = AsyncMock()
    sms_gateway.send_sms.side_effect = UnavailableError("delivery_failed", "SMS gateway failed")
    return replace(services, sms_gateway=sms_gateway)


@pytest.mark.parametrize("post_item", [post_order, post_demand, post_request])
async def test_unread_item_is_sent_after_15_minutes(api, company, accountant, run_job, post_item):
    await post_item(api(accountant), company)
    assert await run_job(minutes=14) == []
    assert len(await run_job(minutes=1)) == 1


async def test_report_and_message_get_no_reminder(api, factory, company, accountant, run_job):
    await post_report(api(accountant), await factory.create_upload(company, accountant))
    await factory.create_message(company, accountant)
    assert await run_job(hours=1) == []


@pytest.mark.usefixtures("order")
async def test_reminder_is_not_repeated(run_job):
    await run_job(minutes=15)
    assert await run_job(hours=1) == [ORDER_TEXT]


async def test_concurrent_runs_send_one_text_for_several_orders(api, services, clock, gateway, company, accountant):
    for _ in range(3):
        await post_order(api(accountant), company)
    clock.advance_time(minutes=16)
    await asyncio.gather(*(send_reminders(services) for _ in range(8)))
    assert gateway.texts == {PHONE: [ORDER_TEXT]}


@pytest.mark.usefixtures("order")
async def test_card_seen_in_the_chat_gets_no_reminder(database, clock, company, owner, run_job):
    await database.add_row(ReadMarker(company_id=company.id, user_id=owner.id, read_until=clock.now))
    assert await run_job(minutes=15) == []


async def test_decided_order_gets_no_reminder(api, owner, order, run_job):
    await api(owner).post(f"/orders/{order['id']}/decision", json={"state": "approved"})
    await run_job(minutes=15)
    assert await run_job(days=2) == []


async def test_evening_item_waits_until_nine(api, clock, company, accountant, run_job):
    clock.advance_time(hours=8, minutes=45)
    await post_order(api(accountant), company)
    assert await run_job(minutes=15) == []
    assert await run_job(hours=11, minutes=59) == []
    assert await run_job(minutes=1) == [ORDER_TEXT]


@pytest.mark.usefixtures("order")
async def test_delivery_window_follows_the_company_time_zone(database, company, run_job):
    await database.update_row(company, time_zone="Asia/Kamchatka")  # 21:00
    assert await run_job(minutes=15) == []
    assert await run_job(hours=12) == [ORDER_TEXT]


@pytest.mark.usefixtures("order")
async def test_read_order_is_sent_once_on_its_due_date(api, clock, owner, run_job):
    await api(owner).post("/notifications/read", json={"readUntil": clock.now.isoformat()})
    assert await run_job(days=1) == []
    await run_job(days=1)
    assert await run_job(hours=1) == [DUE_TODAY_TEXT]


async def test_unread_order_due_today_is_sent_once(api, company, accountant, run_job):
    await post_order(api(accountant), company, dueDate="2027-01-11")
    assert await run_job(minutes=15) == [DUE_TODAY_TEXT]


async def test_client_employee_is_reminded_only_of_requests(
    api, gateway, company, accountant, client_employee, run_job
):
    await post_order(api(accountant), company, dueDate="2027-01-11")
    await post_demand(api(accountant), company)
    await post_request(api(accountant), company)
    await run_job(minutes=16)
    expected_text = "Ажур, Кофейня «Зерно». Бухгалтер ждёт от вас документы. Подробности в приложении."
    assert gateway.texts[client_employee.email] == [expected_text]


@pytest.mark.usefixtures("order")
async def test_demoted_owner_gets_no_reminder(database, owner, run_job):
    [membership] = await database.list_rows(Membership, Membership.user_id == owner.id)
    await database.update_row(membership, role=Role.EMPLOYEE)
    assert await run_job(minutes=15) == []


@pytest.mark.usefixtures("order")
async def test_switched_off_kind_gets_no_reminder(api, owner, run_job):
    await api(owner).put("/notification-settings/order", json={"isEnabled": False})
    assert await run_job(minutes=15) == []


@pytest.mark.usefixtures("order")
async def test_mail_is_preferred_to_sms(database, gateway, owner, run_job):
    await database.update_row(owner, email="owner@example.com")
    await run_job(minutes=15)
    assert gateway.texts == {"owner@example.com": [ORDER_TEXT], PHONE: []}


@pytest.mark.usefixtures("order")
async def test_sms_is_used_without_a_mail_gateway(database, services, clock, gateway, owner):
    await database.update_row(owner, email="owner@example.com")
    clock.advance_time(minutes=15)
    await send_reminders(replace(services, mail_gateway=None))
    assert gateway.texts == {PHONE: [ORDER_TEXT]}


@pytest.mark.usefixtures("order")
async def test_failed_delivery_is_retried(failing_services, clock, run_job):
    clock.advance_time(minutes=15)
    await send_reminders(failing_services)
    assert await run_job(minutes=15) == [ORDER_TEXT]


@pytest.mark.usefixtures("order")
async def test_retries_are_limited(failing_services, clock):
    for _ in range(MAX_ATTEMPT_COUNT + 2):
        clock.advance_time(minutes=15)
        await send_reminders(failing_services)
    assert failing_services.sms_gateway.send_sms.await_count == MAX_ATTEMPT_COUNT
