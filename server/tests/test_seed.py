from datetime import UTC, datetime

import pytest

from ajour.db.bot_jobs import BotJob
from ajour.domain.production_calendar import MOVED_DAYS
from dev.seed import seed_database

LAST_CALENDAR_YEAR = max(MOVED_DAYS)


@pytest.mark.parametrize(
    ("now", "has_vacation_pay"),
    [
        pytest.param(datetime(2027, 2, 28, 9, tzinfo=UTC), True, id="Sunday at the end of a month"),
        pytest.param(datetime(LAST_CALENDAR_YEAR, 12, 31, 9, tzinfo=UTC), False, id="last day of the calendar"),
        pytest.param(datetime(LAST_CALENDAR_YEAR + 1, 1, 20, 9, tzinfo=UTC), False, id="after the calendar"),
    ],
)
async def test_sample_data_is_created_on_any_date(services, database, clock, now, has_vacation_pay):
    clock.now = now
    await seed_database(services)
    [job] = await database.list_rows(BotJob)
    assert (job.state, job.net_kopecks is not None) == ("done", has_vacation_pay)
