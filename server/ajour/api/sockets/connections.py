"""Authenticates a socket and joins it to the rooms of its user."""

import socketio
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.api.errors import describe_error
from ajour.core.auth_sessions import authenticate_token, decode_token
from ajour.core.events import MANAGERS_ROOM, get_company_room, get_user_room
from ajour.core.services import Services
from ajour.db.companies import Membership
from ajour.db.users import SocketConnection, User
from ajour.domain.roles import Permission, get_permissions


def register_connection_handlers(server: socketio.AsyncServer, services: Services) -> None:
    async def handle_connect(sid: str, _environ: object, auth: object = None) -> None:
        token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
        try:
            rooms = await record_connection(services, sid, token)
        except Exception as error:
            _, body = describe_error(error)
            raise socketio.exceptions.ConnectionRefusedError(body.code, body.model_dump()) from error
        await server.save_session(sid, {"auth_session_id": decode_token(token, services.secret_key)})
        for room in rooms:
            await server.enter_room(sid, room)

    async def handle_disconnect(sid: str, _reason: str) -> None:
        async with services.open_session() as session:
            await session.execute(delete(SocketConnection).where(SocketConnection.sid == sid))
            await session.commit()

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)


async def record_connection(services: Services, sid: str, token: str) -> list[str]:
    """Store the connection and return its rooms."""
    async with services.open_session() as session:
        auth_session = await authenticate_token(session, services, token)
        session.add(SocketConnection(sid=sid, user_id=auth_session.user_id))
        await session.commit()
        # Access is read after the commit: a concurrent revocation is either seen here or finds the stored sid.
        auth_session = await authenticate_token(session, services, token)
        return await list_rooms(session, auth_session.user)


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
