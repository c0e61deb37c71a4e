"""Matches the debits of bank statements with approved payment orders."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cached_property
from uuid import UUID

from ajour.domain.bank_payments import PaymentStatus, extract_words

MAX_PAYMENT_DELAY = timedelta(days=60)
REPEATED_PAYMENT_WINDOW = timedelta(days=5)


@dataclass(frozen=True)
class Transfer:
    id: UUID
    number: str
    payee_inn: str
    payee_account: str | None
    amount_kopecks: int
    purpose: str

    @property
    def index_keys(self) -> list[str | int]:
        """A debit and an order can match only if they share one of these values."""
        keys: list[str | int | None] = [self.payee_inn, self.payee_account, self.amount_kopecks]
        return [key for key in keys if key]

    @cached_property
    def purpose_words(self) -> list[str]:
        return extract_words(self.purpose)


@dataclass(frozen=True)
class ApprovedOrder(Transfer):
    created_on: date
    due_date: date


@dataclass(frozen=True)
class Debit(Transfer):
    paid_on: date


@dataclass(frozen=True)
class Match:
    debit: Debit
    order: ApprovedOrder
    status: PaymentStatus


Pair = tuple[Debit, ApprovedOrder]


def has_same_details(debit: Debit, order: ApprovedOrder) -> bool:
    if debit.amount_kopecks != order.amount_kopecks:
        return False
    if not order.payee_account or not debit.payee_account:
        return debit.payee_inn == order.payee_inn
    return debit.payee_account == order.payee_account and debit.payee_inn in ("", order.payee_inn)


def has_same_number(debit: Debit, order: ApprovedOrder) -> bool:
    return debit.number.lstrip("0") == order.number


def has_same_purpose(debit: Debit, order: ApprovedOrder) -> bool:
    return debit.purpose_words == order.purpose_words


def has_same_reference(debit: Debit, order: ApprovedOrder) -> bool:
    return has_same_number(debit, order) or has_same_purpose(debit, order)


def has_similar_details(debit: Debit, order: ApprovedOrder) -> bool:
    """Whether at least two of the payee, the amount and the reference agree."""
    has_same_payee = debit.payee_inn == order.payee_inn or debit.payee_account == order.payee_account
    return sum([has_same_payee, debit.amount_kopecks == order.amount_kopecks, has_same_reference(debit, order)]) >= 2


def match_debits(debits: Sequence[Debit], orders: Sequence[ApprovedOrder]) -> list[Match]:
    """Return at most one match for each debit. The result does not depend on the order of either argument."""
    pairs = _list_candidate_pairs(debits, orders)
    exact_pairs = [pair for pair in pairs if has_same_details(*pair)]
    same_purpose_pairs = [pair for pair in exact_pairs if has_same_purpose(*pair)]
    matching = _Matching()
    # The strongest evidence comes first, because several orders can have the same payee and amount.
    matching.assign_orders([pair for pair in same_purpose_pairs if has_same_number(*pair)], PaymentStatus.MATCHED)
    matching.assign_orders(same_purpose_pairs, PaymentStatus.MATCHED)
    matching.assign_repeated_debits(same_purpose_pairs)
    matching.assign_orders([pair for pair in exact_pairs if has_same_number(*pair)], PaymentStatus.MATCHED)
    matching.assign_orders(exact_pairs, PaymentStatus.MATCHED)
    matching.assign_repeated_debits(exact_pairs)
    matching.assign_orders([pair for pair in pairs if has_similar_details(*pair)], PaymentStatus.OTHER_DETAILS)
    return list(matching.matches_by_debit.values())


class _Matching:
    def __init__(self) -> None:
        self.matches_by_debit: dict[UUID, Match] = {}
        self.first_debits_by_order: dict[UUID, Debit] = {}

    def assign_orders(self, pairs: list[Pair], status: PaymentStatus) -> None:
        for debit, order in pairs:
            if debit.id not in self.matches_by_debit and order.id not in self.first_debits_by_order:
                self.matches_by_debit[debit.id] = Match(debit, order, status)
                self.first_debits_by_order[order.id] = debit

    def assign_repeated_debits(self, pairs: list[Pair]) -> None:
        """Call after `assign_orders` with the same `pairs`, so that each remaining debit's orders are paid."""
        for debit, order in pairs:
            if debit.id in self.matches_by_debit:
                continue
            interval = abs(debit.paid_on - self.first_debits_by_order[order.id].paid_on)
            if interval <= REPEATED_PAYMENT_WINDOW or has_same_reference(debit, order):
                self.matches_by_debit[debit.id] = Match(debit, order, PaymentStatus.PAID_TWICE)


def _list_candidate_pairs(debits: Sequence[Debit], orders: Sequence[ApprovedOrder]) -> list[Pair]:
    """Pair each debit, oldest first, with the orders that it could pay, newest first."""
    orders_by_key: defaultdict[str | int, list[ApprovedOrder]] = defaultdict(list)
    for order in orders:
        for key in order.index_keys:
            orders_by_key[key].append(order)
    pairs = []
    for debit in sorted(debits, key=lambda debit: (debit.paid_on, len(debit.number), debit.number, debit.id)):
        candidates = {
            int(order.number): order
            for key in debit.index_keys
            for order in orders_by_key.get(key, ())
            if order.created_on <= debit.paid_on <= order.due_date + MAX_PAYMENT_DELAY
        }
        pairs += [(debit, candidates[number]) for number in sorted(candidates, reverse=True)]
    return pairs
