from contextlib import asynccontextmanager

from fastapi import FastAPI

from ajour.domain.identifiers import normalize_identifier
from tests.support.network import serve_app


@asynccontextmanager
async def serve_sms_gateway(gateway):
    """Yield a value for SMS_GATEWAY_URL whose texts arrive in `gateway`."""
    app = FastAPI()

    @app.post("/sms")
    async def receive_sms(body: dict[str, str]):
        await gateway.send_sms(**body)

    async with serve_app(app) as url:
        yield f"{url}/sms"


async def request_code(client, gateway, identifier):
    (await client.post("/auth/code", json={"identifier": identifier})).raise_for_status()
    return gateway.find_latest_code(normalize_identifier(identifier))


async def sign_in(client, gateway, identifier, **values):
    """Sign `client` in with a code, and return it."""
    code = await request_code(client, gateway, identifier)
    response = await client.post("/auth/verify", json={"identifier": identifier, "code": code, **values})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return client
