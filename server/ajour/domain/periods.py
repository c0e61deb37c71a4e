"""Reporting periods: a year (2027), a quarter (2027-Q1) or a month (2027-03)."""

from datetime import date

from ajour.domain.months import get_month_end

PERIOD_PATTERN = r"^20[0-9]{2}(-(Q[1-4]|0[1-9]|1[0-2]))?$"


def is_year_period(period: str) -> bool:
    return "-" not in period


def get_period_start(period: str) -> date:
    year, _, part = period.partition("-")
    month = int(part[1]) * 3 - 2 if part.startswith("Q") else int(part or 1)
    return date(int(year), month, 1)


def get_period_end(period: str) -> date:
    year, _, part = period.partition("-")
    month = int(part[1]) * 3 if part.startswith("Q") else int(part or 12)
    return get_month_end(date(int(year), month, 1))


def normalize_period(period: str) -> str:
    """Accountants call a form's last report of a year by the year or by its fourth quarter; return the year."""
    return period.removesuffix("-Q4")


def list_period_aliases(period: str) -> list[str]:
    """List the periods that normalize to the same one as `period`."""
    normalized_period = normalize_period(period)
    return [normalized_period, f"{normalized_period}-Q4"] if is_year_period(normalized_period) else [period]


def list_contained_periods(period: str) -> list[str]:
    """List `period` itself, and the quarters and months inside it."""
    year, _, part = period.partition("-")
    if not part:
        return [period, *(inner for quarter in range(1, 5) for inner in list_contained_periods(f"{year}-Q{quarter}"))]
    if part.startswith("Q"):
        last_month = int(part[1]) * 3
        return [period, *(f"{year}-{month:02d}" for month in range(last_month - 2, last_month + 1))]
    return [period]


def list_periods_ending_between(first_day: date, last_day: date) -> list[str]:
    years = range(first_day.year, last_day.year + 1)
    periods = (period for year in years for period in list_contained_periods(str(year)))
    return [period for period in periods if first_day <= get_period_end(period) <= last_day]
