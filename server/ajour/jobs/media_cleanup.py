from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.services import Services
from ajour.core.stored_files import discard_uncommitted_files
from ajour.db.media import Media, UnreferencedFile
from ajour.domain.documents import MediaVisibility
from ajour.gateways.media_store import MediaStore

UNATTACHED_UPLOAD_LIFETIME = timedelta(hours=24)
BATCH_SIZE = 100


async def delete_unused_media(services: Services) -> None:
    """Expire the files that were never attached or never committed, and delete every removed or discarded file."""
    async with services.open_session() as session:
        await remove_expired_uploads(session, services.get_time())
        await discard_uncommitted_files(session, services.get_time())
        # Committed first, so that no row can come to refer to a deleted file.
        await session.commit()
        await delete_removed_content(session, services.media_store)
        await delete_discarded_files(session, services.media_store)


async def remove_expired_uploads(session: AsyncSession, now: datetime) -> None:
    # A message locks its uploads in its own order, so waiting for one of them could deadlock.
    expired_ids = (
        select(Media.id)
        .where(Media.visibility == MediaVisibility.UPLOADER, Media.created_at < now - UNATTACHED_UPLOAD_LIFETIME)
        .with_for_update(skip_locked=True)
    )
    await session.execute(update(Media).where(Media.id.in_(expired_ids)).values(visibility=MediaVisibility.REMOVED))


async def delete_removed_content(session: AsyncSession, media_store: MediaStore) -> None:
    removed_media = select(Media).where(Media.visibility == MediaVisibility.REMOVED, Media.has_content)
    while batch := list(await session.scalars(removed_media.limit(BATCH_SIZE).with_for_update(skip_locked=True))):
        for media in batch:
            await media_store.delete_file(media.content_key)
            await media_store.delete_file(media.thumbnail_key)
            media.has_content = False
        await session.commit()


async def delete_discarded_files(session: AsyncSession, media_store: MediaStore) -> None:
    discarded_files = select(UnreferencedFile).where(UnreferencedFile.is_discarded)
    while batch := list(await session.scalars(discarded_files.limit(BATCH_SIZE).with_for_update(skip_locked=True))):
        for file in batch:
            await media_store.delete_file(file.key)
            await session.delete(file)
        await session.commit()
