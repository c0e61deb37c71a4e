from dataclasses import dataclass
from typing import Any

import socketio


@dataclass(frozen=True)
class Event:
    name: str
    payload: dict[str, Any]
    rooms: list[str]


class EventPublisher:
    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self.socket_server = socket_server

    async def publish_event(self, event: Event) -> None:
        await self.socket_server.emit(event.name, event.payload, to=event.rooms)

    async def disconnect_socket(self, sid: str) -> None:
        await self.socket_server.disconnect(sid)
