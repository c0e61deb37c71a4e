import pytest

from ajour.domain.money import format_amount, format_amount_in_words


@pytest.mark.parametrize(
    ("amount_kopecks", "expected"),
    [(5, "0,05"), (1250050, "12\u00a0500,50"), (-150, "-1,50"), (99999999999, "999\u00a0999\u00a0999,99")],
)
def test_amount_has_digit_groups_and_a_decimal_comma(amount_kopecks, expected):
    assert format_amount(amount_kopecks) == expected


@pytest.mark.parametrize(
    ("amount_kopecks", "expected"),
    [
        (120005, "Одна тысяча двести рублей 05 копеек"),
        (2101, "Двадцать один рубль 01 копейка"),
        (1112, "Одиннадцать рублей 12 копеек"),
        (200223, "Две тысячи два рубля 23 копейки"),
        # From the test suite of github.com/meritt/rubles.
        (100, "Один рубль 00 копеек"),
        (101, "Один рубль 01 копейка"),
        (412, "Четыре рубля 12 копеек"),
        (551, "Пять рублей 51 копейка"),
        (200000, "Две тысячи рублей 00 копеек"),
        (105200, "Одна тысяча пятьдесят два рубля 00 копеек"),
        (100000000, "Один миллион рублей 00 копеек"),
    ],
)
def test_amount_in_words_declines_rubles_and_kopecks(amount_kopecks, expected):
    assert format_amount_in_words(amount_kopecks) == expected
