import asyncio
from collections import defaultdict
from dataclasses import replace

import pytest

from ajour.main import build_app
from tests.access.conftest import infobase_url, scenario

__all__ = ["infobase_url", "scenario"]


class RollbackApp:
    """Rolls every request back, so that none deletes the data or ends the session that the next one needs.

    It serves one request at a time.
    """

    def __init__(self, services):
        self.services = services
        self.app = build_app(services)
        self.lock = asyncio.Lock()
        self.statuses_by_operation = defaultdict(set)

    async def __call__(self, scope, receive, send):
        async def record_status(message):
            if "status" in message and "route" in scope:
                self.statuses_by_operation[scope["route"].name].add(message["status"])
            await send(message)

        async with self.lock, self.services.engine.connect() as connection:
            # A session that joins a savepoint commits only a savepoint of its own.
            await connection.begin_nested()
            self.app.state.services = replace(self.services, engine=connection)
            await self.app(scope, receive, record_status)


@pytest.fixture(scope="module")
def rollback_app(scenario):
    return RollbackApp(scenario.services)
