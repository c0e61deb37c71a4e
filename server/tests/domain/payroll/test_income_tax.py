"""The published figures are examples by regional tax offices (klerk.ru) and from open-source payroll calculators."""

from datetime import date

import pytest

from ajour.domain.payroll.history import Child
from ajour.domain.payroll.income_tax import calculate_annual_tax
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.production_calendar import UnknownYearError
from tests.domain.payroll.builders import add_monthly_income, add_payment, build_history, sum_tax

JANUARY = date(2026, 1, 1)
CHILD = Child(date(2020, 5, 1))
ADULT_CHILD = Child(date(1999, 5, 1))


def list_deductions(history):
    return [entry.deduction_kopecks for entry in history.entries]


@pytest.mark.parametrize(
    ("year", "base_rubles", "expected_rubles"),
    [
        (2024, 360_000, 46_800),
        (2024, 3_000_000, 390_000),
        (2025, 3_000_000, 402_000),
        (2025, 3_382_000, 459_300),
        (2025, 3_600_000, 492_000),
        (2025, 5_300_000, 756_000),
        (2025, 6_600_000, 990_000),
        (2025, 60_000_000, 11_602_000),
    ],
)
def test_annual_tax_matches_published_examples(year, base_rubles, expected_rubles):
    assert calculate_annual_tax(base_rubles * 100, year) == expected_rubles * 100


def test_fifty_kopecks_of_tax_round_up():
    assert calculate_annual_tax(50_00, 2026) == 7_00


def test_unknown_year_never_takes_the_previous_scale():
    with pytest.raises(UnknownYearError):
        calculate_annual_tax(100_00, 2099)


@pytest.mark.parametrize(
    ("amounts_kopecks", "expected_kopecks"),
    [
        ([47_781_58], 6_212_00),
        ([2_350_000_00, 100_000_00], 14_000_00),
        ([300_000_00] * 8, 39_000_00),
        ([300_000_00] * 9, 45_000_00),
    ],
)
def test_tax_of_the_last_payment_is_cumulative(amounts_kopecks, expected_kopecks):
    assert add_monthly_income(build_history(), 2026, amounts_kopecks).entries[-1].tax_kopecks == expected_kopecks


def test_deduction_stops_in_the_month_that_passes_the_limit():
    history = add_monthly_income(build_history("2025-01-01", children=(ADULT_CHILD, CHILD)), 2025, [200_000_00] * 12)
    assert list_deductions(history) == [2_800_00] * 2 + [0] * 10
    assert sum_tax(history) == 311_272_00


def test_income_exactly_at_the_limit_keeps_the_deduction():
    assert list_deductions(add_payment(build_history(children=(CHILD,)), JANUARY, 450_000_00)) == [1_400_00]


@pytest.mark.parametrize(("salary_kopecks", "expected_kopecks"), [(30_000_00, 0), (450_000_00, -1_400_00)])
def test_second_payment_of_a_month_gets_no_deduction_or_reverses_it(salary_kopecks, expected_kopecks):
    history = add_payment(build_history(children=(CHILD,)), JANUARY, 20_000_00, PaymentType.ADVANCE)
    assert list_deductions(add_payment(history, JANUARY, salary_kopecks)) == [1_400_00, expected_kopecks]


@pytest.mark.parametrize(
    ("values", "expected_rubles"),
    [
        ({"children": (CHILD,) * 4}, 1_400 + 2_800 + 6_000 + 6_000),
        ({"children": (Child(date(2020, 5, 1), is_disabled=True),)}, 13_400),
        ({"children": (CHILD,), "is_single_parent": True}, 2_800),
        ({"children": (Child(date(2008, 1, 1)),)}, 1_400),
        ({"children": (Child(date(2007, 12, 31)),)}, 0),
        ({"children": (Child(date(2004, 1, 1), is_student=True),)}, 1_400),
        ({"children": (Child(date(2026, 2, 1)),)}, 0),
        ({"children": (CHILD,), "prior_earnings_by_year": {2026: 440_000_00}}, 0),
    ],
)
def test_monthly_deduction_follows_the_children_and_prior_income(values, expected_rubles):
    assert list_deductions(add_payment(build_history(**values), JANUARY, 50_000_00)) == [expected_rubles * 100]


def test_deduction_above_the_payment_carries_over():
    history = add_monthly_income(build_history(children=(CHILD,)), 2026, [1_000_00, 50_000_00])
    assert list_deductions(history) == [1_000_00, 1_800_00]


def test_entered_deduction_is_never_reversed():
    history = add_payment(build_history(), JANUARY, 50_000_00, deduction_kopecks=30_000_00, is_deduction_entered=True)
    assert add_payment(history, date(2026, 2, 1), 50_000_00).entries[-1].tax_kopecks == 6_500_00


def test_at_most_half_of_a_payment_is_withheld():
    history = add_payment(build_history(), JANUARY, 500_000_00, is_tax_entered=True)
    assert add_payment(history, date(2026, 2, 1), 10_001_00).entries[-1].tax_kopecks == 5_000_00
