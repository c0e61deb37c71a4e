from dataclasses import dataclass, field
from typing import Protocol

import httpx

from ajour.domain.errors import UnavailableError
from ajour.gateways.tls import get_ssl_context

TIMEOUT_SECONDS = 10


class SmsGateway(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


@dataclass(frozen=True)
class HttpSmsGateway:
    url: str
    token: str | None = field(repr=False)

    async def send_sms(self, phone: str, text: str) -> None:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        try:
            async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, verify=get_ssl_context()) as client:
                response = await client.post(self.url, json={"phone": phone, "text": text}, headers=headers)
        except httpx.HTTPError as error:
            raise UnavailableError("delivery_failed", f"SMS gateway failed with {type(error).__name__}") from error
        if not response.is_success:
            raise UnavailableError("delivery_failed", f"SMS gateway answered with status={response.status_code}")
