from contextlib import AsyncExitStack, asynccontextmanager

from ajour.gateways.worker_process import MAX_WORKER_COUNT, worker_slots
from tests.support.network import wait_until


@asynccontextmanager
async def occupy_workers():
    """Make every `run_in_worker` call wait until the block ends."""
    async with AsyncExitStack() as stack:
        for _ in range(MAX_WORKER_COUNT):
            await stack.enter_async_context(worker_slots)
        yield


async def wait_for_queued_worker_call():
    await wait_until(lambda: worker_slots.statistics().tasks_waiting > 0)
