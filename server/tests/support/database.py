import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import select, text

TIMEOUT_SECONDS = 90


class Database:
    """Arranges and inspects rows. Each call has its own session, so it sees only what is committed."""

    def __init__(self, services):
        self.services = services

    async def add_row(self, row):
        async with self.services.open_session() as session:
            session.add(row)
            await session.commit()
        return row

    async def get_row(self, model, row_id):
        async with self.services.open_session() as session:
            return await session.get(model, row_id)

    async def list_rows(self, model, *conditions):
        async with self.services.open_session() as session:
            return list(await session.scalars(select(model).where(*conditions)))

    async def update_row(self, row, **values):
        async with self.services.open_session() as session:
            stored_row = await session.get(type(row), row.id)
            for name, value in values.items():
                setattr(stored_row, name, value)
            await session.commit()
        return stored_row

    @asynccontextmanager
    async def lock_row(self, row):
        async with self.services.open_session() as session, session.begin():
            await session.get_one(type(row), row.id, with_for_update=True)
            yield session

    async def execute_sql(self, statement):
        async with self.services.engine.begin() as connection:
            await connection.execute(text(statement))

    @asynccontextmanager
    async def fail_commits(self, table_name):
        """Inside the block, fail the commit of every transaction that writes to `table_name`."""
        await self.execute_sql(
            "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$"
        )
        try:
            await self.execute_sql(
                f"CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT OR UPDATE ON {table_name}"
                " DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()"
            )
            yield
        finally:
            await self.execute_sql("DROP FUNCTION fail_commit CASCADE")

    async def wait_for_row(self, query):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                async with self.services.open_session() as session:
                    if await session.scalar(text(query)):
                        return
                await asyncio.sleep(0.05)

    async def wait_for_blocked_query(self):
        await self.wait_for_row(
            "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
