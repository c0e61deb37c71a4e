"""Signs of fraud or of a mistake in a payment order."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import takewhile

from ajour.domain.bank_payments import is_same_purpose

DUPLICATE_WINDOW = timedelta(days=14)
ACCOUNT_SUFFIX_LENGTH = 4


class OrderWarningKind(StrEnum):
    FIRST_PAYMENT = "first_payment"
    ACCOUNT_CHANGED = "account_changed"
    DUPLICATE = "duplicate"
    # After approval, from a bank statement.
    OTHER_DETAILS = "other_details"
    PAID_TWICE = "paid_twice"


@dataclass(frozen=True)
class PayeePayment:
    """An order or a bank payment to one payee."""

    payment_date: date
    number: str
    amount_kopecks: int
    account: str | None
    purpose: str
    # False for an order that still awaits a decision: it can be a duplicate, but does not make the payee known.
    is_confirmed: bool


@dataclass(frozen=True)
class OrderWarning:
    """The app localizes a warning from `kind` and `values`."""

    kind: OrderWarningKind
    values: dict[str, str | int]


def find_payee_warning(order: PayeePayment, history: Sequence[PayeePayment]) -> OrderWarning | None:
    """Compare the account of `order` with the payee's `history`, which is sorted newest first."""
    confirmed_payments = [payment for payment in history if payment.is_confirmed]
    if not confirmed_payments:
        return OrderWarning(OrderWarningKind.FIRST_PAYMENT, {})
    accounts = [payment.account for payment in confirmed_payments if payment.account]
    if not order.account or not accounts or order.account == accounts[0]:
        return None
    last_account = accounts[0]
    payment_count = len(list(takewhile(lambda account: account == last_account, accounts)))
    suffix = _find_distinct_suffix(last_account, order.account)
    return OrderWarning(OrderWarningKind.ACCOUNT_CHANGED, {"count": payment_count, "accountSuffix": suffix})


def find_duplicate_warning(order: PayeePayment, history: Sequence[PayeePayment]) -> OrderWarning | None:
    for payment in history:
        is_recent = abs(order.payment_date - payment.payment_date) <= DUPLICATE_WINDOW
        if payment.amount_kopecks == order.amount_kopecks and (
            is_recent or is_same_purpose(payment.purpose, order.purpose)
        ):
            return OrderWarning(
                OrderWarningKind.DUPLICATE, {"number": payment.number, "date": payment.payment_date.isoformat()}
            )
    return None


def _find_distinct_suffix(account: str, other_account: str) -> str:
    """Return the last digits of `account`, with as many as it takes to differ from `other_account`."""
    suffixes = (account[-length:] for length in range(ACCOUNT_SUFFIX_LENGTH, len(account)))
    return next((suffix for suffix in suffixes if not other_account.endswith(suffix)), account)
