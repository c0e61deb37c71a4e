"""File uploads and downloads.

An upload route takes the bare Request and calls `read_upload` after its access check: with an UploadFile parameter,
FastAPI would read the whole body before it authenticates.
"""

from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import quote

from fastapi import Request, Response
from fastapi.responses import StreamingResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from ajour.domain.documents import MAX_FILE_SIZE_BYTES
from ajour.domain.errors import InvalidInputError, TooLargeError
from ajour.gateways.media_store import MediaStore

MULTIPART_OVERHEAD_BYTES = 16 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}

# The `openapi_extra` of an upload route.
UPLOAD_BODY: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
            }
        },
    }
}

# The keyword arguments of a download route.
DOWNLOAD_ROUTE: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}}},
}


@asynccontextmanager
async def read_upload(request: Request) -> AsyncIterator[UploadFile]:
    """Read the multipart field `file`, and stop as soon as the body exceeds the size limit."""
    validate_file_size(int(request.headers.get("Content-Length", 0)) - MULTIPART_OVERHEAD_BYTES)
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        validate_file_size(received_bytes - MULTIPART_OVERHEAD_BYTES)
        return message

    try:
        async with Request(request.scope, receive_within_limit).form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_input", "multipart field 'file' is missing or has no filename")
            validate_file_size(upload.size or 0)
            yield upload
    except ClientDisconnect:
        raise InvalidInputError("invalid_input", "client disconnected during the upload") from None


def validate_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise TooLargeError("file_too_large", f"file exceeds {MAX_FILE_SIZE_BYTES} bytes")


def build_download_response(content: bytes | AsyncIterable[bytes], *, mime: str, file_name: str) -> Response:
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "X-Content-Type-Options": "nosniff",
    }
    if isinstance(content, bytes):
        return Response(content, media_type=mime, headers=headers)
    return StreamingResponse(content, media_type=mime, headers=headers)


async def stream_stored_file(media_store: MediaStore, key: str, *, mime: str, file_name: str) -> Response:
    """Read the first chunk before the response starts, so that a store failure gives 503 and not a truncated 200."""
    chunks = media_store.read_chunks(key)
    first_chunk = await anext(chunks, b"")

    async def generate_chunks() -> AsyncIterator[bytes]:
        yield first_chunk
        async for chunk in chunks:
            yield chunk

    return build_download_response(generate_chunks(), mime=mime, file_name=file_name)
