"""Authenticates a socket and joins it to the rooms of its user."""

import asyncio

import socketio
import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.api.errors import describe_error
from ajour.core.auth_sessions import authenticate_token, decode_token
from ajour.core.events import MANAGERS_ROOM, get_company_room, get_user_room
from ajour.core.services import Services
from ajour.core.socket_connections import create_connection, delete_connection
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.errors import UnavailableError
from ajour.domain.roles import Permission, get_permissions
from ajour.gateways.publisher import CONNECTING_ROOM

logger = structlog.get_logger()


def register_connection_handlers(server: socketio.AsyncServer, services: Services) -> None:
    # After each disconnect python-socketio scans every room. Thousands at once would block all requests for seconds.
    disconnect_lock = asyncio.Lock()

    async def handle_connect(sid: str, _environ: object, auth: object = None) -> None:
        token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
        await server.enter_room(sid, CONNECTING_ROOM)
        try:
            rooms = await record_connection(services, sid, token)
            if CONNECTING_ROOM not in server.rooms(sid):
                raise UnavailableError("server_unavailable", "access changed while the socket was connecting")
        except Exception as error:
            _, body = describe_error(error)
            raise socketio.exceptions.ConnectionRefusedError(body.code, body.model_dump()) from error
        # No I/O follows, so no disconnect command can arrive between the check above and the socket's acceptance.
        await server.leave_room(sid, CONNECTING_ROOM)
        await server.save_session(sid, {"auth_session_id": decode_token(token, services.secret_key)})
        for room in rooms:
            await server.enter_room(sid, room)

    async def handle_disconnect(sid: str, reason: str) -> None:
        """The socket stays in its rooms until this returns, and for good if this raises."""
        if reason == server.reason.CLIENT_DISCONNECT:
            # Its transport may still be open, and a revocation cannot remove a disconnecting socket from its rooms.
            server.start_background_task(record_disconnection, sid)
        elif reason != server.reason.SERVER_DISCONNECT:
            await record_disconnection(sid)

    async def record_disconnection(sid: str) -> None:
        try:
            async with disconnect_lock, services.open_session() as session:
                await delete_connection(session, sid)
                await session.commit()
        except Exception as error:
            logger.warning("socket_connection_not_deleted", error_type=type(error).__name__)

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)


async def record_connection(services: Services, sid: str, token: str) -> list[str]:
    """Store the connection and return its rooms."""
    async with services.open_session() as session:
        auth_session = await authenticate_token(session, services, token)
        await create_connection(session, sid, auth_session, now=services.get_time())
        # The session may have been revoked while `create_connection` waited for its lock.
        auth_session = await authenticate_token(session, services, token)
        rooms = await list_rooms(session, auth_session.user)
        await session.commit()
    return rooms


async def list_rooms(session: AsyncSession, user: User) -> list[str]:
    rooms = [get_user_room(user.id)]
    if user.is_manager:
        return [*rooms, MANAGERS_ROOM]
    memberships = select(Membership.company_id, Membership.role).where(Membership.user_id == user.id)
    for company_id, role in await session.execute(memberships):
        rooms.append(get_company_room(company_id, is_confidential=False))
        if Permission.CONFIDENTIAL in get_permissions(role, user.staff_role):
            rooms.append(get_company_room(company_id, is_confidential=True))
    return rooms
