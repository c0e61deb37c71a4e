"""Keeps track of the files in the media store that no row refers to.

A file has an UnreferencedFile row from before it is written until the commit of the row that refers to it. Only a file
with such a row is deleted, and the store is never listed, so an older or empty database cannot erase the store.
"""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import BinaryIO

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.services import Services
from ajour.db.media import UnreferencedFile
from ajour.domain.errors import UnavailableError

COMMIT_TIMEOUT = timedelta(hours=1)


async def save_files(session: AsyncSession, services: Services, sources_by_key: Mapping[str, BinaryIO]) -> None:
    """Make the files durable. They are deleted later unless `session` commits."""
    expires_at = services.get_time() + COMMIT_TIMEOUT
    async with services.open_session() as own_session:
        own_session.add_all(UnreferencedFile(key=key, expires_at=expires_at) for key in sources_by_key)
        await own_session.commit()
    for key, source in sources_by_key.items():
        await services.media_store.save_file(key, source)
    kept_keys = await session.scalars(
        delete(UnreferencedFile)
        .where(UnreferencedFile.key.in_(sources_by_key), ~UnreferencedFile.is_discarded)
        .returning(UnreferencedFile.key)
    )
    if discarded_keys := sources_by_key.keys() - set(kept_keys):
        raise UnavailableError("server_unavailable", f"keys={sorted(discarded_keys)} expired while being written")


def discard_file(session: AsyncSession, key: str) -> None:
    """Call in the transaction that removes the last reference to `key`."""
    session.add(UnreferencedFile(key=key, is_discarded=True))


async def discard_uncommitted_files(session: AsyncSession, now: datetime) -> None:
    """Discard the expired files. A locked row is skipped, because its transaction may yet commit."""
    expired_keys = (
        select(UnreferencedFile.key).where(UnreferencedFile.expires_at <= now).with_for_update(skip_locked=True)
    )
    await session.execute(
        update(UnreferencedFile).where(UnreferencedFile.key.in_(expired_keys)).values(is_discarded=True)
    )
