from enum import StrEnum

# A year (2027), a quarter (2027-Q1) or a month (2027-03).
PERIOD_PATTERN = r"^20[0-9]{2}(-(Q[1-4]|0[1-9]|1[0-2]))?$"


class ReportAuthority(StrEnum):
    TAX = "tax"
    PENSION_SOCIAL = "pension_social"
    STATISTICS = "statistics"
    OTHER = "other"


def list_contained_periods(period: str) -> list[str]:
    """List `period` itself, and the quarters and months inside it."""
    year, _, part = period.partition("-")
    if not part:
        return [period, *(inner for quarter in range(1, 5) for inner in list_contained_periods(f"{year}-Q{quarter}"))]
    if part.startswith("Q"):
        last_month = int(part[1]) * 3
        return [period, *(f"{year}-{month:02d}" for month in range(last_month - 2, last_month + 1))]
    return [period]
