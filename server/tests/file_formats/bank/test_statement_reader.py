from datetime import date

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from ajour.domain.errors import InvalidInputError
from ajour.domain.money import MAX_AMOUNT_KOPECKS
from ajour.file_formats.bank.statement_reader import parse_statement
from dev.sample_statement import SampleTransaction, format_statement
from tests.support.orders import OWN_ACCOUNT, TRANSACTION, build_transaction

CLEAN_TEXT = format_statement(OWN_ACCOUNT, [TRANSACTION, build_transaction(amount_kopecks=900_00, is_credit=True)])

words = st.text('абвгдеёжзийклмнопрстуфхцчшщъыьэюяАБВЕЁЖИНОПРСТЯabcXYZ0123456789№=|"%.,-/()', min_size=1, max_size=12)
texts = st.lists(words, min_size=1, max_size=8).map(" ".join)
transactions = st.builds(
    SampleTransaction,
    number=st.integers(1, 999_999),
    posted_on=st.dates(date(2010, 1, 1), date(2030, 12, 31)),
    amount_kopecks=st.integers(1, MAX_AMOUNT_KOPECKS),
    counterparty=texts.map("ООО {}".format),
    inn=st.integers(10**8, 10**10 - 1).map("{:010d}".format),
    account=st.integers(0, 10**12 - 1).map("40802810{:012d}".format),
    purpose=texts,
    is_credit=st.booleans(),
)


def parse_text(text):
    return parse_statement(text.encode("cp1251"))


def get_error(text):
    with pytest.raises(InvalidInputError) as error:
        parse_text(text)
    return error.value


@seed(56042)
@settings(deadline=None, database=None, max_examples=200)
@given(
    transactions=st.lists(transactions, min_size=1, max_size=8),
    encoding=st.sampled_from(["cp1251", "cp866", "utf-8", "utf-8-sig"]),
    line_end=st.sampled_from(["\r\n", "\n", "\r", "\r\r\n", "\n\n", " \r\n\t\r\n"]),
)
def test_transactions_are_read_back_under_any_encoding_and_line_end(transactions, encoding, line_end):
    statement = parse_statement(format_statement(OWN_ACCOUNT, transactions).replace("\r\n", line_end).encode(encoding))

    assert statement.document_count == len(transactions)
    assert statement.credit_total_kopecks == sum(item.amount_kopecks for item in transactions if item.is_credit)
    assert [
        (debit.paid_on, debit.amount_kopecks, debit.payee, debit.payee_inn, debit.payee_account, debit.purpose)
        for debit in statement.debits
    ] == [
        (item.posted_on, item.amount_kopecks, item.counterparty, item.inn, item.account, item.purpose)
        for item in transactions
        if not item.is_credit
    ]


@seed(56042)
@settings(deadline=None, database=None)
@given(length=st.integers(0, len(CLEAN_TEXT.rstrip()) - 1))
def test_truncated_file_is_refused(length):
    assert get_error(CLEAN_TEXT[:length]).code in ("statement_truncated", "statement_format_unknown")


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("1CClientBankExchange", "Выписка за январь\r\n\r\n1CClientBankExchange"),
        ("Сумма=126400.40", "СУММА = 126 400,4"),
        ("Счет=", "Счёт="),
        ("12.01.2027", "2027-01-12"),
        ("Номер=1\r\n", "Номер=1\r\nДатаПоступило=\r\n"),
        ("ДатаПоступило=12.01.2027", "ДатаПоступило=12.01.2027\r\nДатаСписано=12.01.2027"),
        ("ДатаСписано=12.01.2027\r\n", ""),
        (f"РасчСчет={OWN_ACCOUNT}\r\n", ""),
        ("ПолучательСчет", "ПолучательРасчСчет"),
        ("ПолучательИНН=7810123451\r\nПолучатель1=", "Получатель=ИНН 7810123451 "),
        ("по счёту", "по\r\nсчёту"),
        ("Платежа=Оплата по ", "Платежа1=Оплата по\r\nНазначениеПлатежа2="),
        ("КонецФайла\r\n", "КонецФайла\x1a"),
    ],
)
def test_spelling_variant_gives_the_result_of_the_clean_file(original, replacement):
    assert original in CLEAN_TEXT
    assert parse_text(CLEAN_TEXT.replace(original, replacement)) == parse_text(CLEAN_TEXT)


def test_posting_date_gives_the_direction_when_neither_account_is_own():
    text = CLEAN_TEXT.replace(f"ПлательщикСчет={OWN_ACCOUNT}", "ПлательщикСчет=30232810000000000001")
    assert parse_text(text).debit_total_kopecks == TRANSACTION.amount_kopecks


@pytest.mark.parametrize("amount", ["1,234", "-5", "много"])
def test_invalid_amount_is_reported_with_its_line(amount):
    error = get_error(CLEAN_TEXT.replace("126400.40", amount))
    assert (error.code, error.values) == (
        "statement_value_invalid",
        {"lineNumber": 15, "key": "Сумма", "value": amount},
    )


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param("Дата;Сумма\r\n12.01.2027;5", "statement_format_unknown", id="csv"),
        pytest.param(CLEAN_TEXT.replace("Сумма=126400.40", ""), "statement_value_missing", id="no amount"),
        pytest.param(CLEAN_TEXT.replace("Номер=1", "Сумма=1.00"), "statement_malformed", id="two amounts"),
        pytest.param(CLEAN_TEXT.replace("КонецДокумента", "", 1), "statement_malformed", id="no document end"),
        pytest.param(CLEAN_TEXT.replace("СекцияДокумент", "", 1), "statement_malformed", id="no document start"),
        pytest.param(CLEAN_TEXT * 2, "statement_malformed", id="two files"),
        pytest.param(CLEAN_TEXT + "\n" * 2_000_000, "statement_too_large", id="too many lines"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(text, expected_code):
    assert get_error(text).code == expected_code
