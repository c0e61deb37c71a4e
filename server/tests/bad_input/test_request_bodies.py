"""Bodies that schemathesis does not generate: broken JSON, and a valid body with one extreme field."""

import json
from uuid import UUID

import httpx
import pytest

from ajour.api.body_limit import MAX_JSON_BODY_BYTES
from ajour.domain.documents import MAX_FILE_SIZE_BYTES
from tests.bad_input.operations import OPENAPI_DOCUMENT, OPERATIONS, build_valid_request, list_operation_ids
from tests.bad_input.values import MALFORMED_JSON_VALUES

CHUNK_BYTES = 256 * 1024
# By the format or the type of a field.
EXTREME_VALUES = {
    "boolean": [False, True],
    "date": ["0001-01-01", "1900-01-01", "2100-12-31", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-11T00:00:00"],
    "integer": [0, 2**31, 10**30],
    "null": [None],
    "string": ["a\x00b", "a\ud800b", "٣²", "0000-01", "1900-01", "2100-12"],
    "uuid": [str(UUID(int=0))],
}


def generate_variants(schema, valid_value):
    """Yield copies of `valid_value` in which one field, at any depth, has an extreme value."""
    match schema:
        case {"$ref": reference}:
            component = OPENAPI_DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
            yield from generate_variants(component, valid_value)
        case {"discriminator": {"propertyName": name, "mapping": references}}:
            yield from generate_variants({"$ref": references[valid_value[name]]}, valid_value)
        case {"const": value}:
            yield value
        case {"anyOf": options}:
            for option in options:
                yield from generate_variants(option, valid_value)
        case {"enum": values}:
            yield from values
        case {"items": item_schema}:
            yield from ([item] for item in generate_variants(item_schema, valid_value[0] if valid_value else None))
        case {"properties": properties}:
            fields = valid_value or {}
            for name, field_schema in properties.items():
                yield from (fields | {name: value} for value in generate_variants(field_schema, fields.get(name)))
        case _:
            yield from EXTREME_VALUES[schema.get("format", schema["type"])]


@pytest.fixture(scope="module")
def send_body(rollback_app, scenario):
    transport = httpx.ASGITransport(rollback_app, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url="http://test")

    async def send_request(operation_id, content, content_type="application/json"):
        request = build_valid_request(scenario, operation_id)
        headers = request.headers | {"Content-Type": content_type}
        return await client.request(
            request.method, request.path, params=request.query, headers=headers, content=content
        )

    return send_request


@pytest.mark.parametrize("operation_id", list_operation_ids("application/json"))
class TestJsonBody:
    async def test_extreme_field_is_not_a_server_error(self, send_body, scenario, operation_id):
        schema = OPERATIONS[operation_id]["requestBody"]["content"]["application/json"]["schema"]
        variants = generate_variants(schema, build_valid_request(scenario, operation_id).body)
        bodies = dict.fromkeys(map(json.dumps, variants))
        assert [body for body in bodies if (await send_body(operation_id, body)).is_server_error] == []

    async def test_malformed_body_is_refused(self, send_body, operation_id):
        for name, body in (MALFORMED_JSON_VALUES | {"invalid UTF-8": b'"\xff"'}).items():
            assert (await send_body(operation_id, body)).status_code in (400, 422), name

    async def test_unbounded_body_is_not_read_past_the_limit(self, send_body, operation_id):
        response = await send_body(operation_id, stream_body(b'"', MAX_JSON_BODY_BYTES))
        assert response.status_code == 413


@pytest.mark.parametrize("operation_id", list_operation_ids("multipart/form-data"))
class TestUpload:
    CONTENT_TYPE = "multipart/form-data; boundary=b"
    PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'

    @pytest.mark.parametrize(
        "body", [b"", b"\xff\x00", b"--b\r\n\r\n\r\n--b--", PART_HEADER, PART_HEADER + b"\x00\r\n--b--"]
    )
    @pytest.mark.parametrize("content_type", [CONTENT_TYPE, f"{CONTENT_TYPE}; charset=idna", "multipart/form-data"])
    async def test_malformed_body_is_refused(self, send_body, operation_id, body, content_type):
        assert (await send_body(operation_id, body, content_type)).status_code in (400, 422)

    async def test_unbounded_body_is_not_read_past_the_limit(self, send_body, operation_id):
        response = await send_body(operation_id, stream_body(self.PART_HEADER, MAX_FILE_SIZE_BYTES), self.CONTENT_TYPE)
        assert response.status_code == 413


async def stream_body(prefix, limit_bytes):
    yield prefix
    for _ in range(limit_bytes // CHUNK_BYTES + 1):
        yield b"x" * CHUNK_BYTES
    pytest.fail(f"the server read past limit_bytes={limit_bytes}")
