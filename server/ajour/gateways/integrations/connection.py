"""The HTTP layer of both integrations: sequential, paced GET requests with bounded retries and no redirects."""

import asyncio
import json
from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, urlencode

import httpx
from tenacity import AsyncRetrying, RetryCallState, retry_if_exception_type, stop_after_attempt

from ajour.domain.integrations import SyncError, SyncErrorCode

CONNECT_TIMEOUT_SECONDS = 10
# An idle infobase can take more than 30 s to answer its first request.
REQUEST_TIMEOUT_SECONDS = 120
MAX_ATTEMPT_COUNT = 4
MAX_RETRY_DELAY_SECONDS = 60
MAX_RESPONSE_BYTES = 32 * 1024 * 1024

TRANSIENT_STATUS_CODES: dict[int, SyncErrorCode] = {
    HTTPStatus.TOO_MANY_REQUESTS: SyncErrorCode.RATE_LIMITED,
    HTTPStatus.BAD_GATEWAY: SyncErrorCode.UNREACHABLE,
    HTTPStatus.SERVICE_UNAVAILABLE: SyncErrorCode.UNREACHABLE,
    HTTPStatus.GATEWAY_TIMEOUT: SyncErrorCode.UNREACHABLE,
}

Sleep = Callable[[float], Awaitable[None]]


class TransientError(SyncError):
    def __init__(self, code: SyncErrorCode, message: str, retry_delay_seconds: float = 0) -> None:
        super().__init__(code, message)
        self.retry_delay_seconds = retry_delay_seconds


@dataclass(frozen=True)
class JsonResponse:
    status_code: int
    body: dict[str, Any]  # Empty if the response is not a JSON object.


@dataclass(frozen=True)
class Connection:
    client: httpx.AsyncClient
    sleep: Sleep
    request_interval_seconds: float = 0

    async def fetch_json(self, path: str, parameters: Mapping[str, str | int]) -> JsonResponse:
        # httpx would encode a space as "+", which 1C rejects inside $filter.
        query = urlencode(parameters, quote_via=quote, safe="$,/'")
        retrying = AsyncRetrying(
            retry=retry_if_exception_type(TransientError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=calculate_retry_delay,
            sleep=self.sleep,
            reraise=True,
        )
        return await retrying(self.send_request, f"{path}?{query}")

    async def send_request(self, relative_url: str) -> JsonResponse:
        await self.sleep(self.request_interval_seconds)
        timeout = httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)
        try:
            async with (
                asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
                self.client.stream("GET", relative_url, timeout=timeout, follow_redirects=False) as response,
            ):
                content = await read_limited_content(response)
        except (httpx.HTTPError, TimeoutError) as error:
            raise TransientError(SyncErrorCode.UNREACHABLE, f"request failed with {type(error).__name__}") from None
        status_code = response.status_code
        if response.is_redirect:
            raise SyncError(SyncErrorCode.ADDRESS_NOT_ALLOWED, f"redirect with status_code={status_code}")
        if error_code := TRANSIENT_STATUS_CODES.get(status_code):
            raise TransientError(error_code, f"status_code={status_code}", read_retry_delay(response.headers))
        return JsonResponse(status_code, parse_json_object(content))


async def read_limited_content(response: httpx.Response) -> bytearray:
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_RESPONSE_BYTES:
            raise SyncError(SyncErrorCode.INVALID_RESPONSE, f"response exceeds {MAX_RESPONSE_BYTES} bytes")
    return content


def parse_json_object(content: bytearray) -> dict[str, Any]:
    try:
        body = json.loads(content, parse_float=Decimal)
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}


def read_retry_delay(headers: httpx.Headers) -> float:
    """Return the delay in seconds that a response asks for, or 0. MoySklad's own header is in milliseconds."""
    for name, units_per_second in (("X-Lognex-Retry-After", 1000), ("Retry-After", 1)):
        if headers.get(name, "").isdecimal():
            return float(headers[name]) / units_per_second
    return 0


def calculate_retry_delay(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    requested_delay = error.retry_delay_seconds if isinstance(error, TransientError) else 0
    return min(max(requested_delay, 2.0 ** (state.attempt_number - 1)), MAX_RETRY_DELAY_SECONDS)
