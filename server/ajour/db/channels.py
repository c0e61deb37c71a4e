"""PostgreSQL's LISTEN, for which SQLAlchemy has no interface of its own."""

import asyncio
from collections.abc import Awaitable, Callable

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine


async def listen_to_channel(
    engine: AsyncEngine, channel: str, handle_payload: Callable[[str], Awaitable[None]]
) -> None:
    """Pass each notification of `channel` to `handle_payload`. Return when the connection is lost."""
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    async with engine.connect() as connection:
        try:
            driver_connection: asyncpg.Connection = (await connection.get_raw_connection()).driver_connection
            driver_connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
            await driver_connection.add_listener(channel, lambda *arguments: payloads.put_nowait(arguments[-1]))
            while (payload := await payloads.get()) is not None:
                await handle_payload(payload)
        finally:
            # A listening connection must not return to the pool.
            await connection.invalidate()
