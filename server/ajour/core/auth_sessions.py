"""Session tokens. A token names an AuthSession row, so deleting the row revokes it at once."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.events import queue_reconnect
from ajour.core.services import Services
from ajour.db.users import AuthSession, User
from ajour.domain.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


async def create_auth_session(session: AsyncSession, user: User, *, device_name: str, now: datetime) -> AuthSession:
    auth_session = AuthSession(user=user, device_name=device_name, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return auth_session


async def revoke_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.delete(auth_session)
    queue_reconnect(session, auth_session.user_id)


def encode_token(auth_session_id: UUID, secret_key: str) -> str:
    return jwt.encode({"sid": str(auth_session_id)}, jwt.Key.load(secret_key, TOKEN_ALGORITHM), TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, services: Services, token: str) -> AuthSession:
    key = jwt.Key.load(services.secret_key, TOKEN_ALGORITHM)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError("session_invalid", "token is missing or has a wrong signature") from None
    auth_session = await session.get(AuthSession, UUID(claims["sid"]), populate_existing=True)
    if auth_session is None or auth_session.expires_at <= services.get_time():
        raise UnauthorizedError("session_invalid", "session has expired or was revoked")
    return auth_session
