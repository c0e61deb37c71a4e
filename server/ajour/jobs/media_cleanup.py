from datetime import timedelta

from sqlalchemy import select, update

from ajour.core.services import Services
from ajour.db.media import Media
from ajour.domain.documents import MediaVisibility

UNATTACHED_UPLOAD_LIFETIME = timedelta(hours=24)
BATCH_SIZE = 100


async def delete_unused_media(services: Services) -> None:
    """Expire the uploads that were never attached, and delete the content of every removed file."""
    expiry_threshold = services.get_time() - UNATTACHED_UPLOAD_LIFETIME
    # A message locks its uploads in its own order, so waiting for one of them could deadlock.
    expired_ids = (
        select(Media.id)
        .where(Media.visibility == MediaVisibility.UPLOADER, Media.created_at < expiry_threshold)
        .with_for_update(skip_locked=True)
    )
    next_batch = (
        select(Media)
        .where(Media.visibility == MediaVisibility.REMOVED, Media.has_content)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with services.open_session() as session:
        await session.execute(update(Media).where(Media.id.in_(expired_ids)).values(visibility=MediaVisibility.REMOVED))
        # Committed first, so that an upload whose content is gone can never be attached.
        await session.commit()
        while batch := list(await session.scalars(next_batch)):
            for media in batch:
                await services.media_store.delete_file(media.content_key)
                await services.media_store.delete_file(media.thumbnail_key)
                media.has_content = False
            await session.commit()
