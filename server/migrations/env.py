import asyncio

from alembic import context
from sqlalchemy import Connection

from ajour.config import DatabaseSettings
from ajour.db.base import Base
from ajour.db.engine import create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(main())
