"""Session tokens. A token names an AuthSession row, so deleting the row revokes it at once."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import queue_reconnect
from ajour.core.pagination import fetch_page
from ajour.core.services import Services
from ajour.db.users import AuthSession, User
from ajour.domain.errors import NotFoundError, UnauthorizedError
from ajour.schemas.base import Page, PageQuery
from ajour.schemas.users import DeviceResponse

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


async def create_auth_session(session: AsyncSession, user: User, *, device_name: str, now: datetime) -> AuthSession:
    auth_session = AuthSession(user=user, device_name=device_name, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return auth_session


async def list_devices(
    session: AsyncSession, query: PageQuery, current_session: AuthSession, *, now: datetime
) -> Page[DeviceResponse]:
    statement = select(AuthSession).where(AuthSession.user_id == current_session.user_id, AuthSession.expires_at > now)
    sort_columns = (AuthSession.created_at, AuthSession.id)
    page = await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=True)
    devices = [
        DeviceResponse(
            id=row.id, device_name=row.device_name, created_at=row.created_at, is_current=row.id == current_session.id
        )
        for row in page.items
    ]
    return Page(items=devices, next_cursor=page.next_cursor)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID, user: User) -> None:
    statement = delete(AuthSession).where(AuthSession.id == auth_session_id, AuthSession.user_id == user.id)
    if await session.scalar(statement.returning(AuthSession.id)) is None:
        raise NotFoundError("not_found", f"auth_session_id={auth_session_id} not found")
    queue_reconnect(session, user.id)


async def revoke_all_auth_sessions(session: AsyncSession, user: User) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    queue_reconnect(session, user.id)


async def delete_expired_auth_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))


def encode_token(auth_session_id: UUID, secret_key: str) -> str:
    return jwt.encode({"sid": str(auth_session_id)}, jwt.Key.load(secret_key, TOKEN_ALGORITHM), TOKEN_ALGORITHM)


def decode_token(token: str, secret_key: str) -> UUID:
    """Return the id of the AuthSession that `token` names."""
    key = jwt.Key.load(secret_key, TOKEN_ALGORITHM)
    try:
        return UUID(jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})["sid"])
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError("session_invalid", "token is missing or has a wrong signature") from None


async def authenticate_token(session: AsyncSession, services: Services, token: str) -> AuthSession:
    return await get_valid_auth_session(session, decode_token(token, services.secret_key), now=services.get_time())


async def get_valid_auth_session(session: AsyncSession, auth_session_id: UUID, *, now: datetime) -> AuthSession:
    statement = select(AuthSession).where(build_valid_session_filter(auth_session_id, now))
    auth_session = await session.scalar(statement.execution_options(populate_existing=True))
    if auth_session is None:
        raise UnauthorizedError("session_invalid", "session has expired or was revoked")
    return auth_session


def build_valid_session_filter(
    auth_session_id: UUID | ColumnElement[UUID], now: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    return (AuthSession.id == auth_session_id) & (AuthSession.expires_at > now)
