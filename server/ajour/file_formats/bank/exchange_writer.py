"""Writes an order as a 1CClientBankExchange file, which online banks import."""

import re
import unicodedata
from datetime import datetime

from ajour.domain.dates import format_date
from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.domain.orders import MAX_PURPOSE_LENGTH
from ajour.file_formats.bank.instruction import (
    EMPTY_BUDGET_FIELD,
    OPERATION_CODE,
    PRIORITY,
    BudgetFields,
    Party,
    PaymentInstruction,
    flatten_text,
)

ENCODING = "cp1251"
BANK_CITY = re.compile(r",? (?=г[. ])", re.IGNORECASE)
# Replacements for common characters that cp1251 lacks. Each is one character, so a text stays within its limit.
REPLACEMENTS = str.maketrans({"₽": "р", "−": "-", "‐": "-", "‑": "-", "×": "x"})
EMPTY_BUDGET_KEYS = ("ОКАТО", "ПоказательОснования", "ПоказательПериода", "ПоказательНомера", "ПоказательДаты", "Код")


def render_exchange_file(instruction: PaymentInstruction, created_at: datetime) -> bytes:
    document_date = format_date(instruction.document_date)
    header = {
        "ВерсияФормата": "1.03",
        "Кодировка": "Windows",
        "Отправитель": "Ажур",
        "Получатель": "",
        "ДатаСоздания": format_date(created_at),
        "ВремяСоздания": f"{created_at:%H:%M:%S}",
        "ДатаНачала": document_date,
        "ДатаКонца": document_date,
        "РасчСчет": instruction.payer.account,
        "Документ": "Платежное поручение",
    }
    rubles, kopecks = divmod(instruction.amount_kopecks, KOPECKS_PER_RUBLE)
    document = {
        "СекцияДокумент": "Платежное поручение",
        "Номер": str(instruction.number),
        "Дата": document_date,
        "Сумма": f"{rubles}.{kopecks:02d}",
        **_build_party_fields("Плательщик", instruction.payer),
        **_build_party_fields("Получатель", instruction.payee),
        "ВидОплаты": OPERATION_CODE,
        **_build_budget_fields(instruction.budget),
        "Очередность": PRIORITY,
        "НазначениеПлатежа": _expand_ruble_sign(instruction.purpose),
    }
    lines = ["1CClientBankExchange", *_format_lines(header), *_format_lines(document), "КонецДокумента", "КонецФайла"]
    return b"".join(_encode_line(line) for line in lines)


def _build_party_fields(prefix: str, party: Party) -> dict[str, str]:
    bank_name, *city = BANK_CITY.split(party.bank_name, maxsplit=1)
    values_by_suffix = {
        "Счет": party.account,
        "": f"ИНН {party.inn} {party.name}",
        "ИНН": party.inn,
        "КПП": party.kpp,
        "1": party.name,
        "РасчСчет": party.account,
        "Банк1": bank_name,
        "Банк2": "".join(city),
        "БИК": party.bik,
        "Корсчет": party.correspondent_account,
    }
    return {prefix + suffix: value for suffix, value in values_by_suffix.items()}


def _build_budget_fields(budget: BudgetFields | None) -> dict[str, str]:
    if budget is None:
        return {}
    fields = {"СтатусСоставителя": budget.payer_status, "ПоказательКБК": budget.budget_code}
    return fields | dict.fromkeys(EMPTY_BUDGET_KEYS, EMPTY_BUDGET_FIELD)


def _expand_ruble_sign(purpose: str) -> str:
    expanded_purpose = purpose.replace("₽", "руб.")
    return expanded_purpose if len(expanded_purpose) <= MAX_PURPOSE_LENGTH else purpose


def _format_lines(fields: dict[str, str]) -> list[str]:
    return [f"{key}={flatten_text(value)}" for key, value in fields.items()]


def _encode_line(line: str) -> bytes:
    return b"".join(map(_encode_character, line.translate(REPLACEMENTS))) + b"\r\n"


def _encode_character(character: str) -> bytes:
    """Encode `character`, or else its base character (e for é), or else a question mark."""
    base_character = unicodedata.normalize("NFKD", character)[0]
    return character.encode(ENCODING, "ignore") or base_character.encode(ENCODING, "replace")
