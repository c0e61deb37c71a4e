"""Creates the development and test databases on the PostgreSQL server that DEV_DATABASE_URL names."""

import asyncio
import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from ajour.db.engine import create_engine

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url(database_name: str | None = None) -> str:
    """Return DEV_DATABASE_URL, or the address of `database_name` on the same server."""
    url = make_url(os.environ.get("DEV_DATABASE_URL", "postgresql:///ajour_dev"))
    return url.set(database=database_name or url.database).render_as_string(hide_password=False)


async def create_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    engine = create_engine(get_database_url("postgres")).execution_options(isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        if not await connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            quoted_name = engine.dialect.identifier_preparer.quote(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"))
    await engine.dispose()
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


async def drop_database(database_url: str) -> None:
    engine = create_engine(get_database_url("postgres")).execution_options(isolation_level="AUTOCOMMIT")
    quoted_name = engine.dialect.identifier_preparer.quote(str(make_url(database_url).database))
    async with engine.connect() as connection:
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
    await engine.dispose()


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
