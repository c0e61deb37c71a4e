"""The Russian production calendar of a five-day week.

Source: the government's yearly decrees on moving days off, as published by xmlcalendar.ru. The paid non-working days
that the president declared in 2020 and 2021 count as working days, because they did not reduce pay.
"""

from datetime import date, timedelta
from functools import cache

from ajour.domain.errors import InvalidInputError

ONE_DAY = timedelta(days=1)
SATURDAY = 5

# Labour Code, article 112, as (month, day).
STATUTORY_HOLIDAYS = {*((1, day) for day in range(1, 9)), (2, 23), (3, 8), (5, 1), (5, 9), (6, 12), (11, 4)}

# Year: (weekdays off besides the statutory holidays, working Saturdays), as MM-DD.
MOVED_DAYS = {
    2020: ("02-24 03-09 05-04 05-05 05-11", ""),
    2021: ("02-22 05-03 05-10 06-14 11-05 12-31", "02-20"),
    2022: ("03-07 05-02 05-03 05-10 06-13", "03-05"),
    2023: ("02-24 05-08 11-06", ""),
    2024: ("04-29 04-30 05-10 12-30 12-31", "04-27 11-02 12-28"),
    2025: ("05-02 05-08 06-13 11-03 12-31", "11-01"),
    2026: ("01-09 03-09 05-11 12-31", ""),
    2027: ("02-22 05-03 05-10 06-14 11-05 12-31", "02-20"),
}


class UnknownYearError(InvalidInputError):
    """The calendar or another yearly figure is not published for `values["year"]`."""


def build_unknown_year_error(table_name: str, year: int) -> UnknownYearError:
    return UnknownYearError("year_unknown", f"{table_name} has no data for year={year}", {"year": year})


def has_calendar(year: int) -> bool:
    return year in MOVED_DAYS


def is_statutory_holiday(day: date) -> bool:
    return (day.month, day.day) in STATUTORY_HOLIDAYS


def is_working_day(day: date) -> bool:
    return day in _get_working_days(day.year)


def list_days(start_date: date, end_date: date) -> list[date]:
    """List the calendar days from `start_date` through `end_date`."""
    return [date.fromordinal(ordinal) for ordinal in range(start_date.toordinal(), end_date.toordinal() + 1)]


def move_forward_to_working_day(day: date) -> date:
    while not is_working_day(day):
        day += ONE_DAY
    return day


def move_back_to_working_day(day: date) -> date:
    while not is_working_day(day):
        day -= ONE_DAY
    return day


def add_working_days(day: date, day_count: int) -> date:
    """Return the last day of a term of `day_count` working days that starts after `day`."""
    for _ in range(day_count):
        day = move_forward_to_working_day(day + ONE_DAY)
    return day


@cache
def _get_working_days(year: int) -> frozenset[date]:
    if not has_calendar(year):
        raise build_unknown_year_error("the production calendar", year)
    days_off, working_saturdays = (
        {date.fromisoformat(f"{year}-{month_day}") for month_day in text.split()} for text in MOVED_DAYS[year]
    )
    days = list_days(date(year, 1, 1), date(year, 12, 31))
    weekdays = {day for day in days if day.weekday() < SATURDAY and not is_statutory_holiday(day)}
    return frozenset(weekdays - days_off | working_saturdays)
