import asyncio
import socket
from contextlib import asynccontextmanager

import socketio
import uvicorn

TIMEOUT_SECONDS = 10


async def wait_until(condition):
    for _ in range(TIMEOUT_SECONDS * 100):
        if condition():
            return
        await asyncio.sleep(0.01)
    raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} s")


@asynccontextmanager
async def serve_app(app):
    """Serve an ASGI `app` on a free loopback port, without its lifespan, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning"))
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class RecordingSocket(socketio.AsyncClient):
    def __init__(self, **options):
        super().__init__(reconnection=False, handle_sigint=False, **options)
        self.received_events = []
        self.on("*", lambda name, payload: self.received_events.append((name, payload)))

    def list_payloads(self, name):
        return [payload for event_name, payload in self.received_events if event_name == name]

    async def wait_for_event(self, name):
        await wait_until(lambda: self.list_payloads(name))
        return self.list_payloads(name)[0]
