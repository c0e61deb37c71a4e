import asyncio
import os
import signal
import sys
import time

import psutil
import pytest

from ajour.domain.errors import InvalidInputError
from ajour.gateways import worker_process
from ajour.gateways.worker_process import MAX_MEMORY_BYTES, run_in_worker
from tests.support.network import wait_until

linux_only = pytest.mark.skipif(sys.platform != "linux", reason="the limits of a worker need Linux")

# The worker creates the file that the first argument names, and then stays busy.
BUSY_SERVER_SCRIPT = """
import asyncio, sys
from ajour.gateways.worker_process import run_in_worker
asyncio.run(run_in_worker(exec, f"import time; open({sys.argv[1]!r}, 'x'); time.sleep(60)"))
"""


async def test_crash_fails_only_its_own_call():
    with pytest.raises(InvalidInputError, match="BrokenWorkerProcess"):
        await run_in_worker(os._exit, 1)
    assert await run_in_worker(abs, -1) == 1


async def test_hanging_call_is_stopped(monkeypatch):
    monkeypatch.setattr(worker_process, "TIMEOUT_SECONDS", 0.1)
    with pytest.raises(InvalidInputError, match="TimeoutError"):
        await run_in_worker(time.sleep, 60)


@linux_only
async def test_allocation_over_the_memory_limit_fails_only_its_own_call():
    with pytest.raises(InvalidInputError, match="MemoryError"):
        await run_in_worker(bytes, MAX_MEMORY_BYTES)
    assert await run_in_worker(abs, -1) == 1


@linux_only
async def test_busy_worker_exits_with_a_killed_server(tmp_path):
    marker_path = tmp_path / "busy"
    server = await asyncio.create_subprocess_exec(sys.executable, "-c", BUSY_SERVER_SCRIPT, marker_path)
    await wait_until(marker_path.exists)
    [worker] = psutil.Process(server.pid).children()
    server.kill()
    await wait_until(lambda: has_exited(worker))
    assert await server.wait() == -signal.SIGKILL


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True
