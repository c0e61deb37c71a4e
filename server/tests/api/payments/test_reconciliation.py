import asyncio
from datetime import date

import pytest

from ajour.db.companies import Membership
from ajour.domain.roles import Role
from tests.support.orders import NO_BANK_DETAILS, OWN_ACCOUNT, TRANSACTION, build_transaction
from tests.support.workers import occupy_workers, wait_for_queued_worker_call

OTHER_ACCOUNT = "40703810438040104602"
UNRELATED_TRANSACTION = build_transaction(
    number=77, amount_kopecks=500_00, inn="7707083893", account=OTHER_ACCOUNT, purpose="Вода"
)


async def test_import_reports_the_totals_of_the_file(orders):
    credit = build_transaction(amount_kopecks=900_00, is_credit=True)

    statement = await orders.import_statement(TRANSACTION, UNRELATED_TRANSACTION, credit)

    assert statement["documentCount"] == 3
    assert (statement["debitTotalKopecks"], statement["creditTotalKopecks"]) == (126_900_40, 900_00)


async def test_matching_debit_marks_the_order_paid(orders):
    order = await orders.create_approved_order()

    statement = await orders.import_statement(TRANSACTION)

    paid_order = await orders.get_order(order)
    assert (paid_order["state"], paid_order["paidAt"], statement["paidOrderCount"]) == ("approved", "2027-01-12", 1)


async def test_payment_updates_the_card(orders, publisher):
    await orders.create_approved_order()
    await orders.import_statement(TRANSACTION)
    assert publisher.list_events("message:update")[-1].payload["order"]["paidAt"] == "2027-01-12"


@pytest.mark.parametrize(
    ("values", "expected_findings"),
    [
        ({"number": 905, "purpose": "За кофе"}, {}),
        ({"account": OTHER_ACCOUNT}, {"otherDetails": 1}),
        ({"amount_kopecks": 162_400_40}, {"otherDetails": 1}),
        ({"inn": "7707083893", "account": OTHER_ACCOUNT}, {"otherDetails": 1}),
        ({"number": 905, "purpose": "За сироп", "amount_kopecks": 100}, {"unpaid": 1, "unapproved": 1}),
        ({"posted_on": date(2027, 1, 10)}, {"unpaid": 1, "unapproved": 1}),
        ({"is_credit": True}, {"unpaid": 1}),
    ],
)
async def test_findings_follow_the_difference_from_the_order(orders, values, expected_findings):
    await orders.create_approved_order()
    await orders.import_statement(build_transaction(**values))
    assert await orders.count_findings() == expected_findings


async def test_payment_with_other_details_leaves_the_order_unpaid_with_a_warning(orders):
    order = await orders.create_approved_order()
    await orders.import_statement(build_transaction(account=OTHER_ACCOUNT))

    order = await orders.get_order(order)

    assert order["paidAt"] is None
    assert [warning["values"]["account"] for warning in order["warnings"]] == [OTHER_ACCOUNT]


async def test_order_without_bank_details_is_matched_by_inn_and_amount(orders):
    await orders.create_approved_order(**NO_BANK_DETAILS)
    assert (await orders.import_statement(build_transaction(number=905, purpose="За кофе")))["paidOrderCount"] == 1


async def test_identical_debits_in_one_statement_are_paid_twice(orders):
    await orders.create_approved_order()
    await orders.import_statement(TRANSACTION, TRANSACTION)
    assert await orders.count_findings() == {"paidTwice": 1}


async def test_two_debits_pay_two_identical_orders(orders):
    await orders.create_approved_order()
    await orders.create_approved_order()
    await orders.import_statement(build_transaction(number=905), build_transaction(number=906))
    assert await orders.count_findings() == {}


async def test_repeated_debit_does_not_pay_another_order_of_the_same_amount(orders):
    await orders.create_approved_order()
    await orders.create_approved_order(purpose="Оплата по счёту № 419")
    await orders.import_statement(TRANSACTION, build_transaction(number=905))
    assert await orders.count_findings() == {"paidTwice": 1, "unpaid": 1}


async def test_purpose_selects_among_orders_of_the_same_amount(orders):
    await orders.create_approved_order()
    await orders.create_approved_order(purpose="Оплата по счёту № 419")
    await orders.import_statement(build_transaction(number=905))
    assert [order["number"] for order in await orders.list_items("orders", isUnpaid=True)] == [2]


async def test_payment_of_a_rejected_order_is_unapproved(orders):
    await orders.post_decision(await orders.create_order(), "rejected", "No")
    await orders.import_statement(TRANSACTION)
    assert await orders.count_findings() == {"unapproved": 1}


async def test_approval_after_the_import_marks_the_order_paid(orders):
    order = await orders.create_order()
    await orders.import_statement(TRANSACTION)
    assert (await orders.post_decision(order)).json()["paidAt"] == "2027-01-12"


async def test_bank_fee_is_not_a_finding(orders):
    await orders.import_statement(build_transaction(account="70601810800002740257"))
    assert await orders.count_findings() == {}


async def test_overlapping_statements_store_a_payment_once(orders):
    await orders.create_approved_order()
    await orders.import_statement(TRANSACTION)

    statement = await orders.import_statement(UNRELATED_TRANSACTION, TRANSACTION)

    assert (statement["documentCount"], statement["newPaymentCount"], statement["paidOrderCount"]) == (2, 1, 0)
    assert await orders.count_findings() == {"unapproved": 1}


async def test_concurrent_imports_store_a_payment_once(orders):
    await asyncio.gather(orders.import_statement(TRANSACTION), orders.import_statement(TRANSACTION))
    assert len(await orders.list_items("bank-payments")) == 1


async def test_earlier_statement_imported_later_moves_the_paid_date(orders):
    order = await orders.create_approved_order()
    await orders.import_statement(build_transaction(posted_on=date(2027, 1, 25)))

    await orders.import_statement(TRANSACTION)

    assert (await orders.get_order(order))["paidAt"] == "2027-01-12"
    assert await orders.count_findings() == {"paidTwice": 1}


async def test_statement_of_another_account_is_refused_by_name(orders):
    response = await orders.post_statement(TRANSACTION, account=OTHER_ACCOUNT)

    assert response.json()["values"] == {"account": OTHER_ACCOUNT, "expectedAccount": OWN_ACCOUNT}
    assert await orders.list_items("bank-statements") == []


async def test_any_account_is_accepted_while_the_company_account_is_unknown(orders, database, company):
    await database.update_row(company, bank_account=None)
    assert (await orders.post_statement(TRANSACTION, account=OTHER_ACCOUNT)).status_code == 201


async def test_dismissed_finding_stays_dismissed_after_another_import(orders):
    await orders.import_statement(TRANSACTION)
    body = {"paymentIds": [payment["id"] for payment in await orders.list_items("bank-payments", finding="unapproved")]}
    await orders.owner.post(f"{orders.path}/bank-payments/dismissals", json=body)
    await orders.import_statement(TRANSACTION)
    assert await orders.count_findings() == {}


async def test_repeated_idempotency_key_stores_one_statement(orders):
    orders.owner.headers["Idempotency-Key"] = "upload-1"
    for _ in range(2):
        await orders.import_statement(TRANSACTION)
    assert len(await orders.list_items("bank-statements")) == 1


async def test_owner_who_is_demoted_during_the_upload_imports_nothing(orders, database, owner):
    [membership] = await database.list_rows(Membership, Membership.user_id == owner.id)
    async with occupy_workers():
        upload = asyncio.create_task(orders.post_statement(TRANSACTION))
        await wait_for_queued_worker_call()
        await database.update_row(membership, role=Role.EMPLOYEE)
    assert (await upload).status_code == 403
    assert await orders.list_items("bank-statements") == []
