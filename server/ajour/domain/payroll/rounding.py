"""Rounding half up, as the law requires. The built-in `round` rounds half to even."""

from fractions import Fraction
from math import floor

from ajour.domain.money import KOPECKS_PER_RUBLE


def round_to_kopeck(amount_kopecks: Fraction) -> int:
    return floor(amount_kopecks + Fraction(1, 2))


def round_to_ruble(amount_kopecks: Fraction) -> int:
    """Return kopecks that make a whole number of rubles."""
    return round_to_kopeck(amount_kopecks / KOPECKS_PER_RUBLE) * KOPECKS_PER_RUBLE
