from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

STATEMENT_CACHE_SIZE = 1000
# Compiling a query takes longer than running it. The default page cost, for rotating disks, favors whole-table scans.
PLANNER_SETTINGS = {"jit": "off", "random_page_cost": "1.1"}


def create_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine from a plain postgresql:// `database_url`."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    if "sslmode" in url.query:
        # asyncpg's name for this libpq parameter.
        url = url.update_query_dict({"ssl": str(url.query["sslmode"])}).difference_update_query(["sslmode"])
    return create_async_engine(
        url,
        pool_size=10,
        max_overflow=5,
        pool_use_lifo=True,  # The last used connection has the most statements prepared.
        hide_parameters=True,  # Keeps personal data out of logged exceptions.
        query_cache_size=STATEMENT_CACHE_SIZE,
        connect_args={"prepared_statement_cache_size": STATEMENT_CACHE_SIZE, "server_settings": PLANNER_SETTINGS},
    )


async def release_connection(session: AsyncSession) -> None:
    """End a read-only transaction before a file transfer or a worker call, so that the wait holds no connection."""
    await session.commit()
