from ajour.domain.identifiers import normalize_identifier


async def request_code(client, gateway, identifier):
    (await client.post("/auth/code", json={"identifier": identifier})).raise_for_status()
    return gateway.find_latest_code(normalize_identifier(identifier))


async def sign_in(client, gateway, identifier, **values):
    """Sign `client` in with a code, and return it."""
    code = await request_code(client, gateway, identifier)
    response = await client.post("/auth/verify", json={"identifier": identifier, "code": code, **values})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return client
