from dataclasses import dataclass

import socketio
from pydantic import BaseModel
from redis.asyncio import Redis

# Holds the sockets whose connect handler is running. python-socketio ignores `disconnect` for such a socket, so
# disconnecting also takes it out of this room, and the handler then refuses it.
CONNECTING_ROOM = "connecting"


@dataclass(frozen=True)
class Event:
    name: str
    payload: BaseModel
    rooms: list[str]


class EventPublisher:
    def __init__(self, socket_server: socketio.AsyncServer, redis_url: str | None = None) -> None:
        self.socket_server = socket_server
        self.redis_url = redis_url

    async def publish_event(self, event: Event) -> None:
        await self.socket_server.emit(event.name, event.payload, to=event.rooms)

    async def disconnect_socket(self, sid: str) -> None:
        """Disconnect a socket of any process. The command is lost if Redis is unavailable."""
        await self.socket_server.leave_room(sid, CONNECTING_ROOM)
        await self.socket_server.disconnect(sid)

    async def disconnect_local_socket(self, sid: str) -> None:
        """Disconnect a socket without Redis, unless it belongs to another process."""
        if self.socket_server.rooms(sid):
            await self.socket_server.leave_room(sid, CONNECTING_ROOM)
            await self.socket_server.disconnect(sid, ignore_queue=True)

    def list_local_sids(self) -> list[str]:
        return [sid for sid, _ in self.socket_server.manager.get_participants("/", None)]

    async def check_availability(self) -> None:
        if self.redis_url:
            async with Redis.from_url(self.redis_url) as redis:
                await redis.ping()
