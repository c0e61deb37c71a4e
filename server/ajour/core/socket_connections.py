"""A socket may receive events only while its SocketConnection row exists and has not expired.

A change of a user's access deletes the user's rows in the same transaction, whose commit sends each deleted sid to
REVOCATION_CHANNEL.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, delete, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.locks import lock_key
from ajour.db.users import AuthSession, SocketConnection

# The app connects again when its socket expires. The rows of a crashed process expire in the same way.
CONNECTION_LIFETIME = timedelta(hours=24)
REVOCATION_CHANNEL = "revoked_sockets"


async def create_connection(session: AsyncSession, sid: str, auth_session: AuthSession, *, now: datetime) -> None:
    """Read the user's access after this call: a concurrent change is then either visible or deletes the new row."""
    expires_at = min(auth_session.expires_at, now + CONNECTION_LIFETIME)
    session.add(SocketConnection(sid=sid, user_id=auth_session.user_id, expires_at=expires_at))
    # The insert can wait for a transaction that changes the user's row, so it must not hold the lock.
    await session.flush()
    await lock_user_connections(session, auth_session.user_id)


async def delete_user_connections(session: AsyncSession, user_ids: set[UUID]) -> list[str]:
    """Return the deleted sids. Call it last before the commit."""
    for user_id in sorted(user_ids):
        await lock_user_connections(session, user_id)
    statement = delete(SocketConnection).where(SocketConnection.user_id.in_(user_ids))
    notification = func.pg_notify(REVOCATION_CHANNEL, SocketConnection.sid)
    return list(await session.scalars(statement.returning(SocketConnection.sid, notification)))


async def lock_user_connections(session: AsyncSession, user_id: UUID) -> None:
    await lock_key(session, f"socket_connections:{user_id}")


async def delete_connection(session: AsyncSession, sid: str) -> None:
    await session.execute(delete(SocketConnection).where(SocketConnection.sid == sid))


async def delete_expired_connections(session: AsyncSession, now: datetime) -> None:
    expired = select(SocketConnection.sid).where(SocketConnection.expires_at <= now).with_for_update(skip_locked=True)
    await session.execute(delete(SocketConnection).where(SocketConnection.sid.in_(expired)))


async def find_revoked_sids(session: AsyncSession, sids: list[str], *, now: datetime) -> list[str]:
    """Return those of `sids` whose rows are deleted or expired."""
    sid = func.unnest(literal(sids, ARRAY(Text))).column_valued("open_sid")
    is_valid = exists().where(SocketConnection.sid == sid, SocketConnection.expires_at > now)
    return list(await session.scalars(select(sid).where(~is_valid)))
