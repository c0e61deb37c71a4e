import asyncio

import pytest

from ajour.core.events import get_company_audience
from ajour.db.messages import Message
from ajour.db.notifications import Notification
from ajour.db.orders import PaymentOrder
from ajour.domain.companies import CompanyState
from ajour.domain.documents import MediaVisibility
from tests.support.orders import NO_BANK_DETAILS, OTHER_BANK_DETAILS, PAYEE_ACCOUNT


async def test_order_is_posted_as_a_card(orders, publisher):
    order = await orders.create_order()

    assert publisher.list_events("order:new")[0].payload["id"] == order["id"]
    assert publisher.list_events("message:new")[0].payload["order"]["state"] == "awaiting"


async def test_new_order_notifies_the_owner(orders, database, owner):
    await orders.create_order()
    assert [notification.user_id for notification in await database.list_rows(Notification)] == [owner.id]


async def test_bank_details_are_optional(orders):
    assert (await orders.post_order(**NO_BANK_DETAILS)).status_code == 201


async def test_concurrent_orders_get_consecutive_numbers(orders):
    created_orders = await asyncio.gather(*(orders.create_order() for _ in range(5)))
    assert sorted(order["number"] for order in created_orders) == [1, 2, 3, 4, 5]


async def test_repeated_idempotency_key_creates_one_order_and_one_card(orders, database):
    first, second = await asyncio.gather(*(orders.create_order(headers={"Idempotency-Key": "k"}) for _ in range(2)))

    assert first["id"] == second["id"]
    assert len(await database.list_rows(PaymentOrder)) == 1
    assert len(await database.list_rows(Message)) == 1


async def test_maximum_amount_is_stored_exactly(orders):
    order = await orders.create_order(amountKopecks=999_999_999_99)
    assert (await orders.get_order(order))["amountKopecks"] == 999_999_999_99


async def test_maximum_amounts_are_summed_exactly(orders):
    for _ in range(2):
        await orders.create_order(amountKopecks=999_999_999_99)
    total = await orders.owner.get(f"{orders.path}/awaiting-order-total")
    assert total.json() == {"count": 2, "totalKopecks": 1_999_999_999_98}


async def test_numbers_may_contain_spaces(orders):
    order = await orders.create_order(payeeInn="0207 895 252", bankAccount="40702 810 1 0130 0049173")
    assert (order["payeeInn"], order["bankAccount"]) == ("0207895252", PAYEE_ACCOUNT)


@pytest.mark.parametrize(
    "values",
    [
        {"amountKopecks": 0},
        {"amountKopecks": 10.5},
        {"amountKopecks": 1_000_000_000_00},
        {"payeeInn": "78101234511"},
        {"purpose": "я" * 211},
        {"dueDate": "2027-02-31"},
        {"dueDate": "2027-01-10"},
        {"bankAccount": "40702810101300049174"},
        {"bankCorrespondentAccount": "30101810200000000594"},
        {"bankBik": None},
        {"isSingleTaxPayment": True},
    ],
)
async def test_invalid_order_is_refused(orders, values):
    assert (await orders.post_order(**values)).status_code == 422


async def test_single_tax_preset_makes_a_valid_order_without_warnings(orders):
    preset = (await orders.accountant.get("/order-presets/single-tax-payment")).json()
    order = await orders.create_order(**preset, isSingleTaxPayment=True)
    assert (order["bankAccount"], order["warnings"]) == ("03100643000000018500", [])


async def test_suspended_company_rejects_a_new_order(orders, database, company):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await orders.post_order()).json()["code"] == "company_suspended"


async def test_awaiting_orders_are_listed_by_due_date(orders):
    for due_date in ("2027-01-20", "2027-01-12", "2027-01-15"):
        await orders.create_order(dueDate=due_date)
    assert [order["number"] for order in await orders.list_items("orders", state="awaiting")] == [2, 3, 1]


async def test_payee_list_has_the_details_of_the_latest_approved_order(orders):
    await orders.create_approved_order(**OTHER_BANK_DETAILS)
    await orders.create_approved_order()
    await orders.create_approved_order(**NO_BANK_DETAILS)
    await orders.post_decision(await orders.create_order(**OTHER_BANK_DETAILS), "rejected", "Wrong account")

    payees = await orders.list_items("payees", query="арабика")

    assert [payee["bankAccount"] for payee in payees] == [PAYEE_ACCOUNT]


async def test_confidential_order_is_hidden_from_a_client_employee(orders, api, client_employee):
    order = await orders.create_order(isConfidential=True)
    client = api(client_employee)

    assert (await client.get(f"/orders/{order['id']}")).status_code == 403
    assert (await client.get(f"{orders.path}/orders")).json()["items"] == []
    assert (await client.get(f"{orders.path}/awaiting-order-total")).json()["count"] == 0


async def test_events_of_a_confidential_order_go_to_the_confidential_room(orders, publisher, company):
    await orders.create_approved_order(isConfidential=True)
    audiences = {tuple(event.rooms) for event in publisher.events if event.name.startswith(("order:", "message:"))}
    assert audiences == {tuple(get_company_audience(company.id, is_confidential=True))}


@pytest.mark.parametrize(("is_confidential", "expected_status"), [(False, 200), (True, 403)])
async def test_uploaded_source_takes_the_audience_of_the_order(
    orders, api, factory, company, accountant, client_employee, is_confidential, expected_status
):
    upload = await factory.create_upload(company, accountant)
    await orders.create_order(sourceMediaId=str(upload.id), isConfidential=is_confidential)
    assert (await api(client_employee).get(f"/media/{upload.id}")).status_code == expected_status


async def test_archived_source_stays_visible_under_a_confidential_order(orders, api, create_document, client_employee):
    document = await create_document()

    order = await orders.create_order(sourceMediaId=str(document.media_id), isConfidential=True)

    assert order["source"]["fileName"] == "invoice.pdf"
    assert (await api(client_employee).get(f"/media/{document.media_id}")).status_code == 200


async def test_confidential_source_requires_a_confidential_order(orders, create_document):
    document = await create_document(MediaVisibility.CONFIDENTIAL)
    response = await orders.post_order(sourceMediaId=str(document.media_id))
    assert response.json()["code"] == "order_source_confidential"


async def test_file_of_another_company_is_refused_as_a_source(orders, factory, database, accountant):
    upload = await factory.create_upload(await factory.create_company(), accountant)
    await database.update_row(upload, visibility=MediaVisibility.COMPANY)
    assert (await orders.post_order(sourceMediaId=str(upload.id))).json()["code"] == "upload_not_found"


async def test_removed_source_is_omitted(orders, factory, database, company, accountant):
    upload = await factory.create_upload(company, accountant)
    order = await orders.create_order(sourceMediaId=str(upload.id))
    await database.update_row(upload, visibility=MediaVisibility.REMOVED)
    assert (await orders.get_order(order))["source"] is None
