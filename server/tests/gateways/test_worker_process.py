import os
import time

import pytest

from ajour.domain.errors import InvalidInputError
from ajour.gateways import worker_process
from ajour.gateways.worker_process import run_in_worker


async def test_crash_fails_only_its_own_call():
    with pytest.raises(InvalidInputError, match="BrokenWorkerProcess"):
        await run_in_worker(os._exit, 1)
    assert await run_in_worker(abs, -1) == 1


async def test_hanging_call_is_stopped(monkeypatch):
    monkeypatch.setattr(worker_process, "TIMEOUT_SECONDS", 0.1)
    with pytest.raises(InvalidInputError, match="TimeoutError"):
        await run_in_worker(time.sleep, 60)
