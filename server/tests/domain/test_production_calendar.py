from datetime import date

import pytest

from ajour.domain.production_calendar import (
    UnknownYearError,
    add_working_days,
    is_working_day,
    list_days,
    move_back_to_working_day,
    move_forward_to_working_day,
)


@pytest.mark.parametrize(
    ("year", "expected_count"),
    [(2020, 248), (2021, 247), (2022, 247), (2023, 247), (2024, 248), (2025, 247), (2026, 247), (2027, 247)],
)
def test_year_has_the_published_number_of_working_days(year, expected_count):
    assert sum(map(is_working_day, list_days(date(year, 1, 1), date(year, 12, 31)))) == expected_count


@pytest.mark.parametrize(("last_day", "expected_count"), [(15, 4), (31, 15)])
def test_working_days_of_january_2026(last_day, expected_count):
    assert sum(map(is_working_day, list_days(date(2026, 1, 1), date(2026, 1, last_day)))) == expected_count


def test_moving_back_stops_at_a_working_saturday():
    assert move_back_to_working_day(date(2027, 2, 23)) == date(2027, 2, 20)


def test_moving_forward_skips_the_weekend():
    assert move_forward_to_working_day(date(2026, 3, 28)) == date(2026, 3, 30)


def test_term_in_working_days_skips_the_new_year_holidays():
    assert add_working_days(date(2026, 12, 28), 5) == date(2027, 1, 13)


def test_unknown_year_is_an_error():
    with pytest.raises(UnknownYearError, match="year=2099"):
        is_working_day(date(2099, 6, 1))
