"""Sample data for development, dated relative to today."""

from collections.abc import Awaitable, Callable

from sqlalchemy import select

from ajour.core.services import Services
from ajour.db.users import User
from dev.seed.accounts import seed_accounts
from dev.seed.archive import seed_archive
from dev.seed.chat import seed_chat
from dev.seed.context import SeedContext
from dev.seed.demands import seed_demands
from dev.seed.document_requests import seed_document_requests
from dev.seed.integrations import seed_integrations
from dev.seed.payments import seed_payments
from dev.seed.payroll import seed_payroll
from dev.seed.reports import seed_reports
from dev.seed.tax_calendar import seed_tax_calendar
from dev.seed.team_notes import seed_team_notes

SEED_MODULES: list[Callable[[SeedContext], Awaitable[None]]] = [
    seed_accounts,
    seed_payments,
    seed_payroll,
    seed_demands,
    seed_reports,
    seed_integrations,
    seed_archive,
    seed_chat,
    seed_team_notes,
    seed_document_requests,
    seed_tax_calendar,
]


async def seed_database(services: Services) -> None:
    """Fill an empty database in one transaction. A database that has users is left as it is."""
    async with services.open_session() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        context = SeedContext(session, services, services.get_time())
        for seed_module in SEED_MODULES:
            await seed_module(context)
        for moment, step in sorted(context.timeline, key=lambda entry: entry[0]):
            await step(moment)
        await session.commit()
