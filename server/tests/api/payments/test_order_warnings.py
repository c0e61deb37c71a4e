from datetime import date

from tests.support.orders import OTHER_BANK_DETAILS, TRANSACTION, build_transaction

NEXT_INVOICE = {"amountKopecks": 500_00, "purpose": "Оплата по счёту № 419"}


def list_warning_kinds(order):
    return [warning["kind"] for warning in order["warnings"]]


async def test_first_payment_to_a_payee_has_a_warning(orders):
    assert list_warning_kinds(await orders.create_order()) == ["first_payment"]


async def test_known_payee_with_the_same_account_has_no_warning(orders):
    await orders.create_approved_order()
    assert list_warning_kinds(await orders.create_order(**NEXT_INVOICE)) == []


async def test_unapproved_orders_do_not_make_a_payee_known(orders):
    await orders.post_decision(await orders.create_order(), "rejected", "Unknown payee")
    await orders.create_order()
    assert list_warning_kinds(await orders.create_order(**NEXT_INVOICE)) == ["first_payment"]


async def test_changed_account_warning_counts_a_paid_order_once(orders):
    await orders.create_approved_order()
    await orders.import_statement(build_transaction(posted_on=date(2026, 12, 1)), TRANSACTION)

    order = await orders.create_order(**NEXT_INVOICE, **OTHER_BANK_DETAILS)

    assert order["warnings"] == [{"kind": "account_changed", "values": {"count": 2, "accountSuffix": "9173"}}]


async def test_substituted_account_does_not_become_the_known_one(orders):
    await orders.create_approved_order()
    await orders.import_statement(build_transaction(account=OTHER_BANK_DETAILS["bankAccount"]))
    assert list_warning_kinds(await orders.create_order(**NEXT_INVOICE, **OTHER_BANK_DETAILS)) == ["account_changed"]


async def test_recent_order_with_the_same_amount_is_a_likely_duplicate(orders):
    await orders.create_approved_order()
    order = await orders.create_order(purpose="За кофе")
    assert order["warnings"] == [{"kind": "duplicate", "values": {"number": "1", "date": "2027-01-11"}}]


async def test_order_paid_by_a_debit_without_an_inn_stays_in_the_history(orders):
    await orders.create_approved_order()
    await orders.import_statement(build_transaction(inn=""))
    assert list_warning_kinds(await orders.create_order()) == ["duplicate"]


async def test_old_payment_of_the_same_invoice_is_a_likely_duplicate(orders):
    await orders.import_statement(build_transaction(posted_on=date(2026, 10, 1), purpose="ОПЛАТА ПО СЧЕТУ №418"))
    assert list_warning_kinds(await orders.create_order()) == ["duplicate"]


async def test_monthly_payment_with_a_new_purpose_is_not_a_duplicate(orders):
    await orders.import_statement(build_transaction(posted_on=date(2026, 12, 11), purpose="Аренда за декабрь"))
    assert list_warning_kinds(await orders.create_order(purpose="Аренда за январь")) == []


async def test_client_employee_gets_no_warnings(orders, api, client_employee):
    await orders.create_approved_order(isConfidential=True)
    order = await orders.create_order()
    assert (await api(client_employee).get(f"/orders/{order['id']}")).json()["warnings"] == []
