"""Whole-database operations. Each is one statement, so foreign keys are checked after every table has changed."""

from contextlib import asynccontextmanager

from sqlalchemy import delete, select, text

from ajour.db.base import Base

TABLES = Base.metadata.tables


def repeat_for_tables(template):
    return ", ".join(template.format(table=name) for name in TABLES)


DELETE_STATEMENT = select(1).add_cte(*(delete(table).cte() for table in TABLES.values()))
SNAPSHOT_COLUMNS = repeat_for_tables("(SELECT array_agg(t ORDER BY t)::text FROM {table} t) AS {table}")
RESTORE_CTES = repeat_for_tables(
    "new_{table} AS (INSERT INTO {table} OVERRIDING SYSTEM VALUE"
    " SELECT * FROM unnest(CAST(:{table} AS text)::{table}[]))"
)


@asynccontextmanager
async def begin_without_trigger(engine, table_name, trigger_name):
    async with engine.begin() as connection:
        await connection.execute(text(f"ALTER TABLE {table_name} DISABLE TRIGGER {trigger_name}"))
        yield connection
        await connection.execute(text(f"ALTER TABLE {table_name} ENABLE TRIGGER {trigger_name}"))


async def delete_all_rows(engine):
    async with begin_without_trigger(engine, "activity_entries", "append_only") as connection:
        await connection.execute(DELETE_STATEMENT)


async def take_snapshot(engine):
    """Return the rows of each table as the text of an array, by table name."""
    async with engine.connect() as connection:
        return dict((await connection.execute(text(f"SELECT {SNAPSHOT_COLUMNS}"))).mappings().one())


async def restore_snapshot(engine, snapshot):
    if await take_snapshot(engine) == snapshot:
        return
    await delete_all_rows(engine)
    # The trigger reads the attachment's message and file, which the same statement may not have inserted yet.
    async with begin_without_trigger(engine, "attachments", "set_search_text") as connection:
        await connection.execute(text(f"WITH {RESTORE_CTES} SELECT 1"), snapshot)
