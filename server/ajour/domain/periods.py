"""Reporting periods: a year (2027), a quarter (2027-Q1) or a month (2027-03)."""

from calendar import monthrange
from datetime import date

from ajour.domain.reports import list_contained_periods


def get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])


def get_period_end(period: str) -> date:
    year, _, part = period.partition("-")
    month = int(part[1]) * 3 if part.startswith("Q") else int(part or 12)
    return get_month_end(date(int(year), month, 1))


def normalize_period(period: str) -> str:
    """Accountants call a form's last report of a year by the year or by its fourth quarter; return the year."""
    return period.removesuffix("-Q4")


def list_periods_ending_between(first_day: date, last_day: date) -> list[str]:
    years = range(first_day.year, last_day.year + 1)
    periods = (period for year in years for period in list_contained_periods(str(year)))
    return [period for period in periods if first_day <= get_period_end(period) <= last_day]
