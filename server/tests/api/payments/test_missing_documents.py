from datetime import date

import pytest

from ajour.db.document_requests import DocumentRequest
from ajour.domain.documents import ReviewState
from tests.support.orders import TRANSACTION, build_transaction

MATCHING_DOCUMENT = {"amount_kopecks": TRANSACTION.amount_kopecks, "counterparty": "Арабика Трейд"}


async def list_missing_payments(orders):
    return await orders.list_items("bank-payments", finding="missing_document")


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({}, 0),
        ({"counterparty": None}, 0),
        ({"counterparty": "ООО «Молочный двор»"}, 1),
        ({"amount_kopecks": 100}, 1),
        ({"review_state": ReviewState.RECEIVED}, 1),
        ({"document_date": date(2026, 6, 1)}, 1),
    ],
)
async def test_payment_needs_an_accepted_document_of_its_payee_and_amount(
    orders, create_document, values, expected_count
):
    await create_document(**MATCHING_DOCUMENT | values)
    await orders.import_statement(TRANSACTION)
    assert len(await list_missing_payments(orders)) == expected_count


async def test_one_document_supports_only_the_nearest_payment(orders, create_document):
    await create_document(**MATCHING_DOCUMENT)
    await orders.import_statement(build_transaction(posted_on=date(2026, 12, 12)), TRANSACTION)
    assert [payment["paidOn"] for payment in await list_missing_payments(orders)] == ["2026-12-12"]


async def test_accepted_source_of_the_order_supports_its_payment(orders, create_document):
    await orders.create_approved_order(sourceMediaId=str((await create_document()).media_id))
    await orders.import_statement(TRANSACTION)
    assert await list_missing_payments(orders) == []


async def test_taxes_salaries_and_own_transfers_need_no_document(orders, company):
    await orders.import_statement(
        build_transaction(account="03100643000000018500"),
        build_transaction(account="40817810000000000003"),
        build_transaction(inn=company.inn),
    )
    assert await list_missing_payments(orders) == []


async def test_repeated_call_creates_one_request_for_each_payment(orders, database):
    await orders.import_statement(TRANSACTION, build_transaction(amount_kopecks=500_00))
    body = {"paymentIds": [payment["id"] for payment in await list_missing_payments(orders)], "dueDate": "2027-01-20"}

    for _ in range(2):
        (await orders.accountant.post(f"{orders.path}/bank-payments/document-requests", json=body)).raise_for_status()

    requests = await database.list_rows(DocumentRequest)
    assert sorted(request.amount_kopecks for request in requests) == [500_00, 126_400_40]
    assert await list_missing_payments(orders) == []
