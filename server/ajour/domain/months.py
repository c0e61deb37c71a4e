"""Month arithmetic. A month is the date of its first day."""

from calendar import monthrange
from datetime import date


def get_month(day: date) -> date:
    return day.replace(day=1)


def get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])


def add_months(day: date, month_count: int) -> date:
    """Move `day` by `month_count` months, to the last day if the new month is shorter."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month_end = get_month_end(date(year, month_index + 1, 1))
    return month_end.replace(day=min(day.day, month_end.day))


def count_full_months(start_date: date, end_date: date) -> int:
    """Count the whole months from `start_date` up to, and not including, `end_date`."""
    month_count = (end_date.year - start_date.year) * 12 + end_date.month - start_date.month
    return month_count - 1 if add_months(start_date, month_count) > end_date else month_count


def list_months(first_month: date, end_month: date) -> list[date]:
    """List the months from `first_month` up to, and not including, `end_month`."""
    return [add_months(first_month, index) for index in range(count_full_months(first_month, end_month))]


def list_year_months(year: int) -> list[date]:
    return [date(year, month_number, 1) for month_number in range(1, 13)]
