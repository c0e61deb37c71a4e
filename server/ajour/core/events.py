"""Socket events are queued on the database session and published only after it commits."""

from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.socket_connections import delete_user_connections
from ajour.gateways.publisher import Event, EventPublisher
from ajour.schemas.events import SERVER_EVENTS

MANAGERS_ROOM = "managers"

logger = structlog.get_logger()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_company_room(company_id: UUID, *, is_confidential: bool) -> str:
    return f"company:{company_id}:confidential" if is_confidential else f"company:{company_id}"


def get_company_audience(company_id: UUID, *, is_confidential: bool) -> list[str]:
    return [get_company_room(company_id, is_confidential=is_confidential), MANAGERS_ROOM]


def queue_event(session: AsyncSession, name: str, source: object, *, audience: list[str]) -> None:
    """Queue the event `name`. Its payload is read from `source` now, with the schema that SERVER_EVENTS names."""
    payload = SERVER_EVENTS[name].model_validate(source)
    session.info.setdefault("events", []).append(Event(name, payload, audience))


def queue_reconnect(session: AsyncSession, user_id: UUID) -> None:
    """Close the user's sockets after the commit. The app connects again and joins rooms by its new access."""
    session.info.setdefault("reconnect_user_ids", set()).add(user_id)


async def commit_and_publish_events(session: AsyncSession) -> None:
    publisher: EventPublisher = session.info["publisher"]
    events: list[Event] = session.info.pop("events", [])
    reconnect_user_ids: set[UUID] = session.info.pop("reconnect_user_ids", set())
    revoked_sids = await delete_user_connections(session, reconnect_user_ids) if reconnect_user_ids else []
    await session.commit()
    for sid in revoked_sids:
        await publisher.disconnect_socket(sid)
    await publish_committed_events(publisher, events)


async def publish_committed_events(publisher: EventPublisher, events: list[Event]) -> None:
    try:
        for event in events:
            await publisher.publish_event(event)
    except Exception:
        # The write is durable, so the caller still succeeds. The app's catch-up delivers what the event carried.
        logger.exception("event_publication_failed")
