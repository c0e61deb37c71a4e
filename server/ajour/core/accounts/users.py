from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ajour.core.locks import lock_key
from ajour.db.users import User
from ajour.domain.identifiers import is_email
from ajour.domain.language import Language


async def get_or_create_user(session: AsyncSession, identifier: str, *, language: Language, now: datetime) -> User:
    """Return the account of a normalized `identifier`. An invitation creates it before the first sign-in."""
    column = User.email if is_email(identifier) else User.phone
    return await upsert_user(session, column, identifier, language=language, now=now)


async def get_or_create_invitee(session: AsyncSession, identifier: str, *, language: Language, now: datetime) -> User:
    """Staff cannot hold a client role and a refusal would reveal their account, so a placeholder is invited instead."""
    user = await get_or_create_user(session, identifier, language=language, now=now)
    if user.staff:
        return await upsert_user(session, User.placeholder_identifier, identifier, language=language, now=now)
    return user


async def upsert_user(
    session: AsyncSession,
    column: InstrumentedAttribute[str | None],
    identifier: str,
    *,
    language: Language,
    now: datetime,
) -> User:
    new_values = {column: identifier, User.language: language, User.created_at: now}
    await session.execute(insert(User).values(new_values).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(column == identifier))).one()


async def lock_roles(session: AsyncSession) -> None:
    """Serialize the changes of memberships and staff roles. Take this lock before any company's.

    Their rules span users and companies, and such changes are rare, so one lock covers them all.
    """
    await lock_key(session, "roles")
