import os
import shutil
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO, Protocol

import anyio
import anyio.to_thread

CHUNK_SIZE_BYTES = 256 * 1024


class MediaStore(Protocol):
    """Every method raises OSError when the store fails."""

    async def save_file(self, key: str, source: BinaryIO) -> None:
        """Store the content of `source` under `key`. The file is durable when this returns."""

    def read_chunks(self, key: str) -> AsyncIterator[bytes]: ...

    async def delete_file(self, key: str) -> None:
        """Delete the file under `key`, if there is one."""

    async def check_availability(self) -> None: ...


@dataclass(frozen=True)
class DirectoryMediaStore:
    directory: Path

    async def save_file(self, key: str, source: BinaryIO) -> None:
        await anyio.to_thread.run_sync(self.write_durably, self.directory / key, source)

    async def read_chunks(self, key: str) -> AsyncIterator[bytes]:
        async with await anyio.open_file(self.directory / key, "rb") as file:
            while chunk := await file.read(CHUNK_SIZE_BYTES):
                yield chunk

    async def delete_file(self, key: str) -> None:
        await anyio.Path(self.directory / key).unlink(missing_ok=True)

    async def check_availability(self) -> None:
        await anyio.Path(self.directory).mkdir(parents=True, exist_ok=True)
        async with anyio.TemporaryFile("wb", buffering=0, dir=str(self.directory)) as file:
            await file.write(b"\0")

    def write_durably(self, path: Path, source: BinaryIO) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            with path.open("wb") as file:
                shutil.copyfileobj(source, file)
                file.flush()
                os.fsync(file.fileno())
        except OSError:
            path.unlink(missing_ok=True)
            raise
        sync_directory(path.parent)
        sync_directory(self.directory)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
