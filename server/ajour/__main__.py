"""Operator commands: python -m ajour --help"""

import asyncio
from datetime import UTC, datetime
from typing import Annotated

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.config import DatabaseSettings
from ajour.core.accounts import staff
from ajour.db.engine import create_engine
from ajour.db.users import User
from ajour.domain.errors import AppError
from ajour.domain.roles import StaffRole
from ajour.schemas.staff import StaffCreate

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, no_args_is_help=True)


@cli.callback()
def describe_commands() -> None:
    """Operator commands of the Ajour server. They read DATABASE_URL."""


@cli.command("create-staff")
def create_staff(
    identifier: Annotated[str, typer.Argument(help="The phone number or e-mail address to sign in with.")],
    role: Annotated[StaffRole, typer.Option()],
    name: Annotated[str, typer.Option(help="The name that clients see.")],
) -> None:
    """Create a staff account, such as the first manager."""
    try:
        request = StaffCreate(identifier=identifier, display_name=name, staff_role=role)
        user = asyncio.run(store_staff(DatabaseSettings().database_url, request))
    except ValidationError as error:
        raise SystemExit("; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())) from None
    except AppError as error:
        raise SystemExit(error.message) from None
    except (OSError, SQLAlchemyError, asyncpg.PostgresError) as error:
        cause = str(error).partition("\n")[0]
        raise SystemExit(f"Cannot use DATABASE_URL ({cause}). Check it and run `alembic upgrade head`.") from None
    typer.echo(f"{user.display_name} can sign in as {user.auth_id} with role {role} (id {user.id})")


async def store_staff(database_url: str, request: StaffCreate) -> User:
    engine = create_engine(database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await staff.create_staff(session, request, now=datetime.now(UTC))
    finally:
        await engine.dispose()


if __name__ == "__main__":
    cli()
