from datetime import date

import pytest
from hypothesis import given, seed, strategies

from ajour.domain.errors import InvalidInputError
from ajour.domain.money import MAX_AMOUNT_KOPECKS, format_amount
from ajour.domain.typed_values import parse_typed_amount, parse_typed_date, parse_typed_month


@pytest.mark.parametrize(
    "text",
    ["12500.5", "12500,50", " 12 500,50 ", "12\u202f500,50 ₽", "12,500.50", "12.500,50", "12500-50", "12500,5 РУБ."],
)
def test_amount_spellings_give_same_kopecks(text):
    assert parse_typed_amount(text) == 12_500_50


def test_repeated_separator_groups_thousands():
    assert parse_typed_amount("1.234.567") == 1_234_567_00


@seed(1)
@given(strategies.integers(0, MAX_AMOUNT_KOPECKS))
def test_formatted_amount_round_trips(amount_kopecks):
    assert parse_typed_amount(format_amount(amount_kopecks)) == amount_kopecks


@pytest.mark.parametrize("text", ["1,234", "25.000"])
def test_single_separator_before_three_digits_is_ambiguous(text):
    with pytest.raises(InvalidInputError, match="amount_ambiguous"):
        parse_typed_amount(text)


@pytest.mark.parametrize("text", ["", "-5", "NaN", "1e3", "$100", "12 34", "1234,567", "1,234,56", "1 000 000 000"])
def test_invalid_amount_is_rejected(text):
    with pytest.raises(InvalidInputError, match="amount_invalid"):
        parse_typed_amount(text)


@pytest.mark.parametrize(
    "text",
    [
        "05.03.2026",
        "5.3.26",
        "05.03.2026г.",
        "05.03.2026 0:00:00",
        "2026-03-05",
        "2026-03-05T10:30:00",
        "20260305",
        "5 МАРТА 2026 года",
        "5-Mar-26",
        "March 5th, 2026",
    ],
)
def test_date_spellings_give_same_date(text):
    assert parse_typed_date(text) == date(2026, 3, 5)


@pytest.mark.parametrize("text", ["25/03/2026", "3/25/2026"])
def test_slashed_date_with_one_valid_order_is_accepted(text):
    assert parse_typed_date(text) == date(2026, 3, 25)


@pytest.mark.parametrize("text", ["05/03/2026", "05-03-2026", "26-03-20"])
def test_date_with_two_valid_orders_is_ambiguous(text):
    with pytest.raises(InvalidInputError, match="date_ambiguous"):
        parse_typed_date(text)


@pytest.mark.parametrize("text", ["", "29.02.2026", "03.25.2026", "05.03", "март 2026", "5 ма 2026", "05.03.0226"])
def test_invalid_date_is_rejected(text):
    with pytest.raises(InvalidInputError, match="date_invalid"):
        parse_typed_date(text)


@pytest.mark.parametrize("text", ["05.2026", "5/2026", "2026-05", "Май 2026 г.", "май.26", "May 2026", "31.05.2026"])
def test_month_spellings_give_first_day(text):
    assert parse_typed_month(text) == date(2026, 5, 1)


@pytest.mark.parametrize("text", ["май", "2026", "13.2026", "05.26"])
def test_invalid_month_is_rejected(text):
    with pytest.raises(InvalidInputError, match="month_invalid"):
        parse_typed_month(text)
