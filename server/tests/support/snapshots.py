"""Whole-database operations. Each is one statement, so foreign keys are checked after every table has changed."""

from sqlalchemy import delete, select, text

from ajour.db.base import Base

TABLES = Base.metadata.tables


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE activity_entries DISABLE TRIGGER append_only"))
        await connection.execute(select(1).add_cte(*(delete(table).cte() for table in TABLES.values())))
        await connection.execute(text("ALTER TABLE activity_entries ENABLE TRIGGER append_only"))


async def take_snapshot(engine):
    """Return the rows of each table as JSON text, by table name."""
    columns = (f"(SELECT json_agg(t ORDER BY t::text)::text FROM {name} t) AS {name}" for name in TABLES)
    async with engine.connect() as connection:
        result = await connection.execute(text(f"SELECT {', '.join(columns)}"))
        return dict(result.mappings().one())


async def restore_snapshot(engine, snapshot):
    if await take_snapshot(engine) == snapshot:
        return
    await delete_all_rows(engine)
    inserts = (
        f"new_{name} AS (INSERT INTO {name} OVERRIDING SYSTEM VALUE"
        f" SELECT * FROM json_populate_recordset(NULL::{name}, CAST(:{name} AS text)::json))"
        for name in TABLES
    )
    async with engine.begin() as connection:
        await connection.execute(text(f"WITH {', '.join(inserts)} SELECT 1"), snapshot)
