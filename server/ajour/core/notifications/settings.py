from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.notifications.cards import queue_inbox_event
from ajour.db.notifications import NotificationSettings
from ajour.domain.notifications import NotificationKind


async def get_settings(session: AsyncSession, user_id: UUID) -> NotificationSettings:
    """Return the stored settings, or the defaults of a user who has none."""
    return await session.get(NotificationSettings, user_id) or NotificationSettings(user_id=user_id, muted_kinds=[])


async def lock_settings(session: AsyncSession, user_id: UUID) -> NotificationSettings:
    await session.execute(insert(NotificationSettings).values(user_id=user_id).on_conflict_do_nothing())
    return await session.get_one(NotificationSettings, user_id, with_for_update=True)


async def set_kind_enabled(
    session: AsyncSession, user_id: UUID, kind: NotificationKind, *, is_enabled: bool
) -> NotificationSettings:
    settings = await lock_settings(session, user_id)
    other_kinds = [muted_kind for muted_kind in settings.muted_kinds if muted_kind != kind]
    settings.muted_kinds = other_kinds if is_enabled else [*other_kinds, kind]
    queue_inbox_event(session, [user_id])
    return settings
