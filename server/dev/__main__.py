"""Development commands: python -m dev --help"""

import asyncio
import json
import os
import shutil

import asyncpg
import typer
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from ajour.api.openapi import build_openapi_document
from dev.app import SERVER_URL_VARIABLE, build_dev_services, create_dev_app, get_media_directory
from dev.databases import SERVER_DIRECTORY, create_database, drop_database, get_database_url
from dev.gateways import ConsoleGateway
from dev.seed import seed_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def create_seeded_database(database_url: str) -> None:
    try:
        await create_database(database_url)
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        message = f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}). Start it or set DEV_DATABASE_URL."
        raise SystemExit(message) from None
    services = build_dev_services(database_url, get_media_directory(database_url), ConsoleGateway())
    await seed_database(services)
    await services.engine.dispose()


@cli.command("prepare")
def prepare_database() -> None:
    """Create the development database if it is missing, migrate it and seed it once."""
    asyncio.run(create_seeded_database(get_database_url()))


@cli.command("drop")
def delete_data() -> None:
    """Delete the development database and its files."""
    asyncio.run(drop_database(get_database_url()))
    shutil.rmtree(get_media_directory(get_database_url()), ignore_errors=True)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, reload: bool = False) -> None:
    """Serve the API with stand-in gateways and test logins."""
    own_host = "127.0.0.1" if host == "0.0.0.0" else host
    os.environ[SERVER_URL_VARIABLE] = f"http://{own_host}:{port}"
    typer.echo(f"API on http://{host}:{port}")
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["ajour", "dev"] if reload else None,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


@cli.command("serve-temporary")
def serve_temporary_api(port: int) -> None:
    """Serve the API on a newly seeded database, which is deleted on Ctrl+C."""
    os.environ["DEV_DATABASE_URL"] = get_database_url(f"ajour_temporary_{port}")
    delete_data()
    try:
        prepare_database()
        serve_api(port=port)
    finally:
        delete_data()


@cli.command("write-openapi")
def write_openapi() -> None:
    """Write openapi.json, from which the app's API client is generated."""
    document = json.dumps(build_openapi_document(create_dev_app()), indent=2, ensure_ascii=False, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
