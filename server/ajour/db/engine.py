from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def create_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine from a plain postgresql:// `database_url`."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    # hide_parameters keeps personal data out of logged exceptions.
    return create_async_engine(url, pool_size=10, max_overflow=5, hide_parameters=True)
