"""Writes 1CClientBankExchange statements as a bank does, for the sample data, the tests and the benchmark."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from ajour.db.orders import PaymentOrder
from ajour.domain.dates import format_date
from ajour.domain.money import KOPECKS_PER_RUBLE


@dataclass(frozen=True)
class SampleTransaction:
    number: int
    posted_on: date
    amount_kopecks: int
    counterparty: str
    inn: str
    account: str
    purpose: str
    is_credit: bool = False


def build_order_transaction(order: PaymentOrder, posted_on: date) -> SampleTransaction:
    account = order.bank_account or ""
    return SampleTransaction(
        order.number, posted_on, order.amount_kopecks, order.payee, order.payee_inn, account, order.purpose
    )


def format_statement(own_account: str, transactions: Sequence[SampleTransaction]) -> str:
    dates = [transaction.posted_on for transaction in transactions]
    period = [
        f"ДатаНачала={format_date(min(dates))}",
        f"ДатаКонца={format_date(max(dates))}",
        f"РасчСчет={own_account}",
    ]
    lines = ["1CClientBankExchange", "ВерсияФормата=1.03", "Кодировка=Windows", *period]
    lines += ["СекцияРасчСчет", *period, "КонецРасчСчет"]
    for transaction in transactions:
        lines += format_document(own_account, transaction)
    return "\r\n".join([*lines, "КонецФайла", ""])


def format_document(own_account: str, transaction: SampleTransaction) -> list[str]:
    own_party, other_party = ("Получатель", "Плательщик") if transaction.is_credit else ("Плательщик", "Получатель")
    posting_key = "ДатаПоступило" if transaction.is_credit else "ДатаСписано"
    rubles, kopecks = divmod(transaction.amount_kopecks, KOPECKS_PER_RUBLE)
    return [
        "СекцияДокумент=Платежное поручение",
        f"Номер={transaction.number}",
        f"Дата={format_date(transaction.posted_on)}",
        f"Сумма={rubles}.{kopecks:02d}",
        f"{posting_key}={format_date(transaction.posted_on)}",
        f"{own_party}Счет={own_account}",
        f"{other_party}Счет={transaction.account}",
        f"{other_party}ИНН={transaction.inn}",
        f"{other_party}1={transaction.counterparty}",
        f"НазначениеПлатежа={transaction.purpose}",
        "КонецДокумента",
    ]
