import asyncio
from uuid import UUID

from ajour.core.integrations.sync import claim_sync, execute_sync
from ajour.core.services import Services

WORKER_COUNT = 4


async def sync_due_integrations(services: Services) -> None:
    """Run every sync whose time has come: tonight's, a missed night's, a retry, or one whose process crashed."""

    async def run_worker() -> None:
        while run := await claim_sync(services):
            await execute_sync(run)

    await asyncio.gather(*(run_worker() for _ in range(WORKER_COUNT)))


async def sync_integration_if_due(services: Services, integration_id: UUID) -> None:
    if run := await claim_sync(services, integration_id):
        await execute_sync(run)
