import asyncio

import structlog
from sqlalchemy import select

from ajour.core.services import Services
from ajour.domain.errors import UnavailableError

CHECK_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


async def check_readiness(services: Services) -> None:
    """Raise an UnavailableError that names the first dependency that does not answer."""

    async def check_database() -> None:
        async with services.open_session() as session:
            await session.execute(select(1))

    checks = {
        "database": check_database,
        "media_store": services.media_store.check_availability,
        "redis": services.publisher.check_availability,
    }
    for dependency, check_dependency in checks.items():
        try:
            await asyncio.wait_for(check_dependency(), CHECK_TIMEOUT_SECONDS)
        except Exception as error:
            logger.warning("dependency_unavailable", dependency=dependency, exc_info=error)
            raise UnavailableError("server_unavailable", f"dependency={dependency} is unavailable") from error
