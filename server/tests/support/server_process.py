import asyncio
import json
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx

from dev.databases import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def read_image_command():
    return json.loads((SERVER_DIRECTORY / "Dockerfile").read_text().rpartition("\nCMD ")[2])


async def wait_until_healthy(url, process, **client_options):
    """Return False if `process` exits before `url` answers."""
    async with asyncio.timeout(START_TIMEOUT_SECONDS), httpx.AsyncClient(**client_options) as client:
        while process.returncode is None:
            with suppress(httpx.TransportError):
                return (await client.get(f"{url}/health")).is_success
            await asyncio.sleep(0.1)
    return False


class ServerProcess:
    def __init__(self, process, port, log_path):
        self.process = process
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = Path(log_path)

    def read_log(self):
        return self.log_path.read_text()

    def list_log_entries(self):
        return [json.loads(line) for line in self.read_log().splitlines()]

    async def stop_gracefully(self):
        self.process.terminate()
        await self.process.wait()


@asynccontextmanager
async def run_server_process(settings):
    """Run the Dockerfile's command with the variables in `settings`, and end its process group with SIGKILL."""
    port = find_free_port()
    environment = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    # The server requires a code channel. This one points at the server itself, so every delivery fails.
    environment |= {"UVICORN_PORT": str(port), "SMS_GATEWAY_URL": f"http://127.0.0.1:{port}/sms"} | settings
    with NamedTemporaryFile() as log:
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", *read_image_command()],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log,
            stderr=log,
            start_new_session=True,
        )
        server = ServerProcess(process, port, log.name)
        try:
            assert await wait_until_healthy(server.url, process), server.read_log()
            yield server
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            await process.wait()
