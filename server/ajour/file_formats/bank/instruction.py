"""The input of the three formats that carry an approved order to a bank."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date

OPERATION_CODE = "01"
PRIORITY = "5"
# The value of a budget field that does not apply.
EMPTY_BUDGET_FIELD = "0"
SPACES_AND_CONTROLS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


@dataclass(frozen=True)
class Party:
    """A payer or a payee. An unknown value is empty."""

    name: str
    inn: str
    kpp: str
    account: str
    bank_name: str
    bik: str
    correspondent_account: str


@dataclass(frozen=True)
class BudgetFields:
    payer_status: str
    budget_code: str


@dataclass(frozen=True)
class PaymentInstruction:
    number: int
    document_date: date
    amount_kopecks: int
    purpose: str
    payer: Party
    payee: Party
    budget: BudgetFields | None


def flatten_text(text: str) -> str:
    """Put `text` on one line, without control characters and with single spaces."""
    return SPACES_AND_CONTROLS.sub(" ", unicodedata.normalize("NFC", text)).strip()
