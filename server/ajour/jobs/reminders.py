from ajour.core.notifications.reminders import list_due_batches, send_batch
from ajour.core.services import Services

# A run is kept short, so that it does not send what has been read or has left the delivery window since it began.
MAX_RUN_SECONDS = 45


async def send_reminders(services: Services) -> None:
    started_at = services.get_time()
    async with services.open_session() as session:
        for batch in await list_due_batches(session, started_at):
            if (services.get_time() - started_at).total_seconds() > MAX_RUN_SECONDS:
                return
            await send_batch(session, services, batch)
