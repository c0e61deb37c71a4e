from types import SimpleNamespace

import pytest
from fastapi import FastAPI, Request, Response

from ajour.domain.errors import UnavailableError
from ajour.gateways.sms import HttpSmsGateway
from tests.support.network import serve_app


@pytest.fixture
async def provider():
    """An SMS provider on a loopback port that records requests and answers with `status_code`."""
    provider = SimpleNamespace(requests=[], status_code=200)
    app = FastAPI()

    @app.post("/sms")
    async def receive_sms(request: Request):
        provider.requests.append((request.headers.get("Authorization"), await request.json()))
        return Response(status_code=provider.status_code, headers={"Location": "/sms"})

    async with serve_app(app) as url:
        provider.url = f"{url}/sms"
        yield provider


@pytest.mark.parametrize(("token", "expected_header"), [("secret", "Bearer secret"), (None, None)])
async def test_gateway_posts_the_phone_and_the_text(provider, token, expected_header):
    await HttpSmsGateway(provider.url, token).send_sms("+79123456789", "Код 012345")
    assert provider.requests == [(expected_header, {"phone": "+79123456789", "text": "Код 012345"})]


@pytest.mark.parametrize("status_code", [307, 401, 500])
async def test_unsuccessful_status_fails_after_one_request(provider, status_code):
    provider.status_code = status_code
    with pytest.raises(UnavailableError, match=f"status={status_code}"):
        await HttpSmsGateway(provider.url, "secret").send_sms("+79123456789", "Код 012345")
    assert len(provider.requests) == 1
