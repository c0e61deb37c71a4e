from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_access
from ajour.core.services import Services
from ajour.db.companies import Company
from ajour.db.users import User
from ajour.domain.dates import DEFAULT_TIME_ZONE, get_local_date
from ajour.domain.roles import Permission

SeedStep = Callable[[datetime], Awaitable[object]]


@dataclass
class SeedContext:
    """What the seed modules share. `users` and `companies` are keyed as in dev.seed.accounts."""

    session: AsyncSession
    services: Services
    now: datetime
    users: dict[str, User] = field(default_factory=dict)
    companies: dict[str, Company] = field(default_factory=dict)
    timeline: list[tuple[datetime, SeedStep]] = field(default_factory=list)

    @property
    def today(self) -> date:
        return get_local_date(self.now, DEFAULT_TIME_ZONE)

    def get_past_time(self, days_ago: int, local_time: str) -> datetime:
        """Return `local_time` ("09:30") on an earlier day. For today, subtract from `now` instead."""
        day = self.today - timedelta(days=days_ago)
        return datetime.combine(day, time.fromisoformat(local_time), ZoneInfo(DEFAULT_TIME_ZONE))

    def schedule_step(self, moment: datetime, step: SeedStep) -> None:
        """Call `step(moment)` later. Steps of all modules run in time order, because a thread only grows forward."""
        self.timeline.append((moment, step))

    async def get_access(self, company_key: str, user_key: str) -> CompanyAccess:
        company_id = self.companies[company_key].id
        return await get_company_access(self.session, company_id, self.users[user_key], Permission.MEMBER)
