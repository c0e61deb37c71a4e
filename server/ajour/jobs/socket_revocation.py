import asyncio

import structlog
from sqlalchemy.exc import DBAPIError
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from ajour.core.services import Services
from ajour.core.socket_connections import REVOCATION_CHANNEL, find_revoked_sids
from ajour.db.channels import listen_to_channel

DATABASE_ERRORS = (DBAPIError, OSError)
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def listen_for_revocations(services: Services) -> None:
    """Close each socket of this process when its revocation commits, in whichever process. Runs until cancelled."""
    while True:
        try:
            await listen_to_channel(services.engine, REVOCATION_CHANNEL, services.publisher.disconnect_local_socket)
        except Exception as error:
            logger.warning("revocation_listener_failed", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def disconnect_revoked_sockets(services: Services) -> None:
    """Close this process's sockets that have expired, or whose revocation did not reach it."""
    sids = services.publisher.list_local_sids()
    try:
        revoked_sids = await fetch_revoked_sids(services, sids)
    except DATABASE_ERRORS as error:
        logger.warning("socket_check_failed", error_type=type(error).__name__, socket_count=len(sids))
        # Any of them may be revoked, and events still arrive through Redis.
        revoked_sids = sids
    for sid in revoked_sids:
        await services.publisher.disconnect_local_socket(sid)


# The first query after a database restart fails on a pooled connection, which makes SQLAlchemy replace the pool.
@retry(retry=retry_if_exception_type(DATABASE_ERRORS), stop=stop_after_attempt(2), reraise=True)
async def fetch_revoked_sids(services: Services, sids: list[str]) -> list[str]:
    async with services.open_session() as session:
        return await find_revoked_sids(session, sids, now=services.get_time())
