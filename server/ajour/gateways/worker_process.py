"""Runs PDF, image and workbook work in another process, where a crash or an exceeded limit fails only that call."""

import ctypes
import resource
import shutil
import signal
import sys
from collections.abc import Callable
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO, TypeVar, TypeVarTuple

import anyio
import anyio.to_process
import anyio.to_thread
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from ajour.domain.errors import InvalidInputError

MAX_WORKER_COUNT = 2
MAX_MEMORY_BYTES = 768 * 1024 * 1024
START_TIMEOUT_SECONDS = 120
TIMEOUT_SECONDS = 15
PR_SET_PDEATHSIG = 1

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

worker_slots = anyio.Semaphore(MAX_WORKER_COUNT)


async def run_in_worker(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Call a top-level `function` with picklable `arguments`. Only the call itself counts toward TIMEOUT_SECONDS."""
    async with worker_slots:
        await prepare_worker(function)
        try:
            with anyio.fail_after(TIMEOUT_SECONDS):
                return await anyio.to_process.run_sync(call_with_limits, function, arguments, cancellable=True)
        except (TimeoutError, MemoryError, anyio.BrokenWorkerProcess) as error:
            message = f"{function.__name__} failed with {type(error).__name__}"
            raise InvalidInputError("file_processing_failed", message) from error


async def read_in_worker(read_file: Callable[[Path], Result], source: BinaryIO) -> Result:
    """Call `read_file` on a temporary copy of `source`, because an open file cannot be passed to a worker."""
    with NamedTemporaryFile() as file:
        await anyio.to_thread.run_sync(shutil.copyfileobj, source, file)
        file.flush()
        return await run_in_worker(read_file, Path(file.name))


# Each idle worker may have been killed since its last call.
@retry(retry=retry_if_exception_type(anyio.BrokenWorkerProcess), stop=stop_after_attempt(MAX_WORKER_COUNT + 1))
async def prepare_worker(*functions: object) -> None:
    """Start a worker if none is idle. Unpickling `functions` there imports their modules."""
    with anyio.fail_after(START_TIMEOUT_SECONDS):
        await anyio.to_process.run_sync(len, functions, cancellable=True)


def call_with_limits(function: Callable[[*Arguments], Result], arguments: tuple[*Arguments]) -> Result:
    """In the worker: cap its memory, have the kernel kill it when the server dies, and call `function`."""
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
        # PDFium aborts when an allocation fails, and a core dump would hold a client's document.
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
        ctypes.CDLL(None).prctl(PR_SET_PDEATHSIG, signal.SIGKILL)
    return function(*arguments)
