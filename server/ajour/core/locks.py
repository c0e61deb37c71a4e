"""Locks that last until the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.db.companies import Company


async def lock_company(session: AsyncSession, company: Company) -> None:
    """Serialize the writers of `company` and reload it. Take this lock before changing any other row."""
    await session.refresh(company, with_for_update={"key_share": True})


async def lock_key(session: AsyncSession, key: str) -> None:
    """Serialize the transactions that pass the same `key`, for rows that do not exist yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
