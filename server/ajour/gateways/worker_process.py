"""Runs PDF, image and workbook work in another process, where a crash or a hang fails only that call."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import anyio
import anyio.to_process
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from ajour.domain.errors import InvalidInputError

MAX_WORKER_COUNT = 2
START_TIMEOUT_SECONDS = 120
TIMEOUT_SECONDS = 15

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

worker_slots = anyio.Semaphore(MAX_WORKER_COUNT)


async def run_in_worker(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Call a top-level `function` with picklable `arguments`. Only the call itself counts toward TIMEOUT_SECONDS."""
    async with worker_slots:
        await prepare_worker(function)
        try:
            with anyio.fail_after(TIMEOUT_SECONDS):
                return await anyio.to_process.run_sync(function, *arguments, cancellable=True)
        except (TimeoutError, MemoryError, anyio.BrokenWorkerProcess) as error:
            message = f"{function.__name__} failed with {type(error).__name__}"
            raise InvalidInputError("file_processing_failed", message) from error


# Each idle worker may have been killed since its last call.
@retry(retry=retry_if_exception_type(anyio.BrokenWorkerProcess), stop=stop_after_attempt(MAX_WORKER_COUNT + 1))
async def prepare_worker(function: object) -> None:
    """Start a worker if none is idle. Unpickling `function` there imports its module."""
    with anyio.fail_after(START_TIMEOUT_SECONDS):
        await anyio.to_process.run_sync(callable, function, cancellable=True)
