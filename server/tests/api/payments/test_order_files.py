import asyncio
from io import BytesIO

import pytest
import zxingcpp
from PIL import Image

from tests.support.network import wait_until
from tests.support.orders import NO_BANK_DETAILS, OWN_ACCOUNT, PAYEE_ACCOUNT, TRANSACTION
from tests.support.pdf_text import extract_page_texts
from tests.support.workers import occupy_workers, wait_for_queued_worker_call

SPECIAL_PURPOSE = "=1+2 <b>5 ₽</b>\r\nСумма=1.00|Sum=1"


async def download_file(orders, order, kind):
    return await orders.owner.get(f"/orders/{order['id']}/{kind}")


async def download_bank_file_lines(orders, order):
    return (await download_file(orders, order, "bank-file")).content.decode("cp1251").split("\r\n")


async def download_qr_text(orders, order):
    [barcode] = zxingcpp.read_barcodes(Image.open(BytesIO((await download_file(orders, order, "qr")).content)))
    return barcode.bytes.decode()


async def download_pdf_text(orders, order):
    [page_text] = extract_page_texts((await download_file(orders, order, "pdf")).content)
    return page_text


@pytest.fixture
async def tax_order(orders):
    preset = (await orders.accountant.get("/order-presets/single-tax-payment")).json()
    return await orders.create_approved_order(**preset, isSingleTaxPayment=True)


async def test_pdf_has_the_amount_in_digits_and_words_and_both_accounts(orders):
    text = await download_pdf_text(orders, await orders.create_approved_order())

    assert "Сто двадцать шесть тысяч четыреста рублей 40 копеек" in text
    assert {"0401060", "11.01.2027", "126400-40", OWN_ACCOUNT, PAYEE_ACCOUNT} <= set(text.split())


async def test_pdf_fits_the_longest_values_on_one_page(orders):
    order = await orders.create_approved_order(payee="Ш" * 160, purpose="Щ" * 210, bankName="Ю" * 200)
    text = await download_pdf_text(orders, order)
    assert [text.count(letter) for letter in "ШЩЮ"] == [160, 210, 200]


async def test_bank_file_has_the_document_between_its_delimiters(orders):
    lines = await download_bank_file_lines(orders, await orders.create_approved_order())

    assert lines[:3] == ["1CClientBankExchange", "ВерсияФормата=1.03", "Кодировка=Windows"]
    assert lines[-4:] == ["НазначениеПлатежа=Оплата по счёту № 418", "КонецДокумента", "КонецФайла", ""]
    assert {
        "Номер=1",
        "Дата=11.01.2027",
        "Сумма=126400.40",
        "Плательщик1=ООО Кофейня «Зерно»",
        f"ПлательщикСчет={OWN_ACCOUNT}",
        f"ПолучательСчет={PAYEE_ACCOUNT}",
        "ПолучательБанк1=АО «Банк»",
        "ПолучательБанк2=г. Москва",
    } <= set(lines)


@pytest.mark.parametrize(("day_count", "expected_line"), [(10, "Дата=11.01.2027"), (11, "Дата=22.01.2027")])
async def test_bank_file_keeps_the_approval_date_for_ten_days(orders, clock, day_count, expected_line):
    order = await orders.create_approved_order()
    clock.advance_time(days=day_count)
    assert expected_line in await download_bank_file_lines(orders, order)


async def test_qr_code_is_read_by_an_independent_decoder(orders):
    assert await download_qr_text(orders, await orders.create_approved_order()) == (
        f"ST00012|Name=ООО «Арабика Трейд»|PersonalAcc={PAYEE_ACCOUNT}|BankName=АО «Банк», г. Москва|BIC=044525593"
        "|CorrespAcc=30101810200000000593|PayeeINN=7810123451|Purpose=Оплата по счёту № 418|Sum=12640040"
    )


async def test_bank_file_of_the_single_tax_payment_has_the_budget_fields(orders, tax_order):
    expected_lines = {
        "СтатусСоставителя=01",
        "ПоказательКБК=18201061201010000510",
        "ПлательщикКПП=0",
        "ОКАТО=0",
        "Код=0",
    }
    assert expected_lines <= set(await download_bank_file_lines(orders, tax_order))


async def test_qr_code_of_the_single_tax_payment_has_a_short_bank_name(orders, tax_order):
    pairs = (await download_qr_text(orders, tax_order)).split("|")
    assert {"BankName=ОКЦ № 7 ГУ Банка России по ЦФО", "CBC=18201061201010000510"} <= set(pairs)


async def test_special_characters_stay_text_in_the_pdf(orders):
    text = await download_pdf_text(orders, await orders.create_approved_order(purpose=SPECIAL_PURPOSE))
    assert "=1+2 <b>5 ₽</b> Сумма=1.00|Sum=1" in text


async def test_special_characters_stay_text_in_the_bank_file(orders):
    lines = await download_bank_file_lines(orders, await orders.create_approved_order(purpose=SPECIAL_PURPOSE))
    assert "НазначениеПлатежа==1+2 <b>5 руб.</b> Сумма=1.00|Sum=1" in lines


async def test_special_characters_stay_text_in_the_qr_code(orders):
    text = await download_qr_text(orders, await orders.create_approved_order(purpose=SPECIAL_PURPOSE))
    assert text.endswith("|Purpose==1+2 <b>5 ₽</b> Сумма=1.00/Sum=1|Sum=12640040")


async def test_bank_file_replaces_characters_that_cp1251_lacks(orders):
    lines = await download_bank_file_lines(orders, await orders.create_approved_order(purpose="Café\u202f2×3\u2028☕"))
    assert "НазначениеПлатежа=Cafe 2x3 ?" in lines


@pytest.mark.parametrize("kind", ["pdf", "bank-file", "qr"])
async def test_awaiting_order_has_no_files(orders, kind):
    assert (await download_file(orders, await orders.create_order(), kind)).json()["code"] == "order_not_approved"


@pytest.mark.parametrize("kind", ["bank-file", "qr"])
async def test_order_without_bank_details_is_not_payable(orders, kind):
    order = await orders.create_approved_order(**NO_BANK_DETAILS)
    assert (await download_file(orders, order, kind)).json()["code"] == "order_bank_details_missing"


@pytest.mark.parametrize("kind", ["bank-file", "qr"])
async def test_paid_order_is_not_payable_again(orders, kind):
    order = await orders.create_approved_order()
    await orders.import_statement(TRANSACTION)
    assert (await download_file(orders, order, kind)).json()["code"] == "order_paid"


async def test_bank_file_requires_the_company_account(orders, database, company):
    await database.update_row(company, bank_account=None)
    response = await download_file(orders, await orders.create_approved_order(), "bank-file")
    assert response.json()["code"] == "company_bank_details_missing"


async def test_bank_file_is_refused_as_a_statement(orders):
    bank_file = await download_file(orders, await orders.create_approved_order(), "bank-file")
    assert (await orders.post_statement_file(bank_file.content)).json()["code"] == "statement_not_from_bank"


async def test_download_holds_no_connection_while_it_waits_for_a_worker(orders, services):
    order = await orders.create_approved_order()
    async with occupy_workers():
        download = asyncio.create_task(orders.owner.get(f"/orders/{order['id']}/pdf"))
        await wait_for_queued_worker_call()
        await wait_until(lambda: services.engine.pool.checkedout() == 0)
    assert (await download).is_success
