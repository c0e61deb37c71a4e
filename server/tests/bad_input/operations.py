"""Each operation of the OpenAPI file, with the valid request that the access table has for it."""

import json
import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

from ajour.core.auth_sessions import encode_token
from dev.databases import SERVER_DIRECTORY
from tests.access.routes import ROUTES
from tests.access.rules import list_allowed_callers

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())
OPERATIONS = {
    operation["operationId"]: operation | {"request_line": f"{method.upper()} {path}"}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class ValidRequest:
    method: str
    path: str
    path_values: dict[str, str]
    query: dict[str, str]
    headers: dict[str, str]
    body: dict[str, object]


def build_valid_request(scenario, operation_id):
    pattern = re.compile(re.sub(r"\{(\w+)\}", r"(?P<\1>[^/?]+)", OPERATIONS[operation_id]["request_line"]) + r"(\?|$)")
    route = next(route for route in ROUTES if pattern.match(route.request_line))
    caller = "manager" if "manager" in (callers := list_allowed_callers(route.rule)) else callers[0]
    request_line = scenario.fill_placeholders(caller, route.request_line)
    method, url = request_line.split()
    return ValidRequest(
        method=method,
        path=urlsplit(url).path,
        path_values=pattern.match(request_line).groupdict(),
        query=dict(parse_qsl(urlsplit(url).query)),
        headers={"Authorization": f"Bearer {encode_token(scenario.users[caller].id, scenario.services.secret_key)}"},
        body=scenario.fill_placeholders(caller, route.body) if isinstance(route.body, dict) else {},
    )


def list_operation_ids(media_type):
    return [name for name, value in OPERATIONS.items() if media_type in value.get("requestBody", {}).get("content", {})]
