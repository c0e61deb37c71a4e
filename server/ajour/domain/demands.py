from contextlib import suppress
from datetime import date
from enum import StrEnum

from ajour.domain.production_calendar import UnknownYearError, add_working_days

# Tax Code: 5 working days for explanations (art. 88) and for documents about a counterparty (art. 93.1), and 10 for
# documents of the company's own audit (art. 93).
USUAL_TERM_DAY_COUNTS = (5, 10)


class DemandState(StrEnum):
    RECEIVED = "received"
    ANSWERING = "answering"
    CLOSED = "closed"


def calculate_usual_due_dates(received_at: date) -> dict[int, date]:
    """Map each usual term, in working days, to its last day. A term that reaches an unknown year is omitted."""
    due_dates = {}
    for day_count in USUAL_TERM_DAY_COUNTS:
        with suppress(UnknownYearError):
            due_dates[day_count] = add_working_days(received_at, day_count)
    return due_dates
