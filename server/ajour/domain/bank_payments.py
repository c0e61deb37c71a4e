"""Classification of the debits of a bank statement, and comparison of the texts that banks rewrite."""

import re
from enum import StrEnum

from ajour.domain.companies import LegalForm
from ajour.domain.text import fold_case

# Prefixes from the Bank of Russia's chart of accounts.
BUSINESS_ACCOUNT_PREFIXES = ("405", "406", "407", "40802", "40807")
BANK_FEE_ACCOUNT_PREFIXES = ("706", "47423")

LEGAL_FORM_WORDS = frozenset({"ооо", "ао", "пао", "зао", "оао", "ип", "llc", "общество", "предприниматель"})


class PaymentStatus(StrEnum):
    MATCHED = "matched"
    OTHER_DETAILS = "other_details"
    PAID_TWICE = "paid_twice"
    UNAPPROVED = "unapproved"
    BANK_FEE = "bank_fee"  # Needs no order, so it is not a finding.


def get_unmatched_status(payee_account: str) -> PaymentStatus:
    return PaymentStatus.BANK_FEE if payee_account.startswith(BANK_FEE_ACCOUNT_PREFIXES) else PaymentStatus.UNAPPROVED


def is_supplier_payment(*, payee_account: str, payee_inn: str, payer_inn: str) -> bool:
    """Exclude taxes, bank fees, payments to individuals and transfers between the payer's own accounts."""
    return payee_account.startswith(BUSINESS_ACCOUNT_PREFIXES) and payee_inn != payer_inn


def extract_words(text: str) -> list[str]:
    return re.findall(r"\w+", fold_case(text))


def is_same_purpose(first: str, second: str) -> bool:
    return extract_words(first) == extract_words(second)


def is_same_counterparty(first: str, second: str) -> bool:
    """Accept a short and a full spelling of one name, such as `КлинПро` and `ООО "КЛИНПРО"`."""
    first_words, second_words = (
        {word for word in extract_words(name) if len(word) > 1} - LEGAL_FORM_WORDS for name in (first, second)
    )
    return bool(first_words & second_words) and (first_words <= second_words or second_words <= first_words)


def format_payer_name(name: str, legal_form: LegalForm, director_name: str | None) -> str:
    """Add the legal form, which a bank requires, to a trade name. A sole proprietor pays under their own name."""
    if LEGAL_FORM_WORDS.intersection(extract_words(name)):
        return name
    return f"ООО {name}" if legal_form is LegalForm.LLC else f"ИП {director_name or name}"
