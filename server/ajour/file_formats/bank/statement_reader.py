"""Reads a bank statement in the 1CClientBankExchange format."""

import re
from collections import Counter
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from hashlib import sha256
from pathlib import Path

import charset_normalizer

from ajour.domain.errors import InvalidInputError
from ajour.domain.typed_values import parse_typed_amount, parse_typed_date
from ajour.file_formats.bank.exchange_sections import (
    MAX_TEXT_LENGTH,
    ExchangeFile,
    Section,
    build_line_error,
    split_sections,
)
from ajour.file_formats.bank.instruction import flatten_text

ENCODINGS = ["utf_8", "cp1251", "cp866"]
PAYER = "Плательщик"
PAYEE = "Получатель"
DEBIT_DATE_KEY = "ДатаСписано"
CREDIT_DATE_KEY = "ДатаПоступило"
PURPOSE_LINE_KEYS = [f"НазначениеПлатежа{line_number}" for line_number in range(1, 7)]
INN_PREFIX = re.compile(r"^(?:ИНН ?)?(?P<inn>\d{12}|\d{10})\b[,/ ]*", re.IGNORECASE)

# A statement repeats a few dates thousands of times.
parse_date = lru_cache(maxsize=1024)(parse_typed_date)


@dataclass(frozen=True)
class StatementDebit:
    # The same in every statement that lists this debit.
    fingerprint: str
    number: str
    paid_on: date
    amount_kopecks: int
    payee: str
    payee_inn: str
    payee_account: str
    purpose: str


@dataclass(frozen=True)
class Statement:
    accounts: list[str]
    date_from: date
    date_to: date
    document_count: int
    debit_total_kopecks: int
    credit_total_kopecks: int
    debits: list[StatementDebit]


def read_statement(path: Path) -> Statement:
    return parse_statement(path.read_bytes())


def parse_statement(content: bytes) -> Statement:
    # The Кодировка line is ignored, because programs that convert a file leave it unchanged.
    text = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    file = split_sections(str(text or ""))
    if not file.balances and not all(_has_posting_date(document) for document in file.documents):
        raise InvalidInputError("statement_not_from_bank", "file has no balance section and lacks posting dates")

    accounts = {_normalize_number(account) for account in file.accounts}
    debit_documents: list[Section] = []
    credit_documents: list[Section] = []
    for document in file.documents:
        (debit_documents if _is_debit(document, accounts) else credit_documents).append(document)
    if not accounts:
        accounts = {_get_account(document, PAYER) for document in debit_documents}
        accounts |= {_get_account(document, PAYEE) for document in credit_documents}

    debits = _parse_debits(debit_documents)
    credit_dates = [_parse_posting_date(document, CREDIT_DATE_KEY) for document in credit_documents]
    dates = [*_parse_period_dates(file), *credit_dates, *(debit.paid_on for debit in debits)]
    if not dates:
        raise build_line_error("statement_value_missing", file.header.line_number, key="ДатаНачала")
    return Statement(
        accounts=sorted(accounts - {""}),
        date_from=min(dates),
        date_to=max(dates),
        document_count=len(file.documents),
        debit_total_kopecks=sum(debit.amount_kopecks for debit in debits),
        credit_total_kopecks=sum(_parse_amount(document) for document in credit_documents),
        debits=debits,
    )


def _has_posting_date(document: Section) -> bool:
    return bool(document.get_text(DEBIT_DATE_KEY, CREDIT_DATE_KEY))


def _is_debit(document: Section, own_accounts: set[str]) -> bool:
    """The accounts decide, because some banks fill in both posting dates. Otherwise the posting dates do."""
    is_own_payer, is_own_payee = (_get_account(document, party) in own_accounts for party in (PAYER, PAYEE))
    if is_own_payer != is_own_payee:
        return is_own_payer
    if not _has_posting_date(document):
        raise build_line_error("statement_value_missing", document.line_number, key=DEBIT_DATE_KEY)
    return bool(document.get_text(DEBIT_DATE_KEY))


def _parse_debits(documents: list[Section]) -> list[StatementDebit]:
    debits = []
    # Two identical documents in one statement are two payments, so the fingerprint includes the occurrence number.
    occurrence_counts: Counter[str] = Counter()
    for document in documents:
        number = _normalize_number(document.get_text("Номер"))
        paid_on = _parse_posting_date(document, DEBIT_DATE_KEY)
        amount_kopecks = _parse_amount(document)
        payee_account = _get_account(document, PAYEE)
        identity = f"{_get_account(document, PAYER)} {payee_account} {number.lstrip('0')} {paid_on} {amount_kopecks}"
        occurrence_counts[identity] += 1
        debits.append(
            StatementDebit(
                fingerprint=sha256(f"{identity} {occurrence_counts[identity]}".encode()).hexdigest(),
                number=number,
                paid_on=paid_on,
                amount_kopecks=amount_kopecks,
                payee=INN_PREFIX.sub("", _normalize_text(document.get_text(f"{PAYEE}1", PAYEE))),
                payee_inn=_get_payee_inn(document),
                payee_account=payee_account,
                purpose=_get_purpose(document),
            )
        )
    return debits


def _parse_period_dates(file: ExchangeFile) -> list[date]:
    sections = [file.header, *file.balances]
    dates = (section.parse_value(key, parse_date) for section in sections for key in ("ДатаНачала", "ДатаКонца"))
    return [value for value in dates if value]


def _parse_posting_date(document: Section, key: str) -> date:
    return document.parse_value(key, parse_date) or document.require_value("Дата", parse_date)


def _parse_amount(document: Section) -> int:
    return document.require_value("Сумма", parse_typed_amount)


def _get_account(document: Section, party: str) -> str:
    return _normalize_number(document.get_text(f"{party}Счет", f"{party}РасчСчет"))


def _get_payee_inn(document: Section) -> str:
    inn = _normalize_number(document.get_text(f"{PAYEE}ИНН"))
    if inn.strip("0"):
        return inn
    match = INN_PREFIX.match(document.get_text(PAYEE))
    return match["inn"] if match else ""


def _get_purpose(document: Section) -> str:
    purpose = document.get_text("НазначениеПлатежа") or " ".join(map(document.get_text, PURPOSE_LINE_KEYS))
    return _normalize_text(purpose)


def _normalize_text(text: str) -> str:
    return flatten_text(text[:MAX_TEXT_LENGTH])


def _normalize_number(text: str) -> str:
    return _normalize_text(text).replace(" ", "")
