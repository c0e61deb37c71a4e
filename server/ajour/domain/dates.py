from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

DEFAULT_TIME_ZONE = "Europe/Moscow"
EPOCH = datetime.fromtimestamp(0, UTC)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def format_date(value: date) -> str:
    """Format `value` as Russian documents print it: 01.03.2027."""
    return value.strftime("%d.%m.%Y")
