import asyncio
import json
import os
import sys
from pathlib import Path

from tests.bad_input.operations import OPENAPI_PATH, OPERATIONS, build_valid_request
from tests.support.network import serve_app

VALID_VALUE_PROBABILITY = 0.8
OPTIONS = {
    "--seed": os.environ.get("FUZZ_SEED", "1"),
    "--max-examples": os.environ.get("FUZZ_EXAMPLE_COUNT", "3"),
    "--phases": os.environ.get("FUZZ_PHASES", "fuzzing"),
    "--checks": "not_a_server_error,response_schema_conformance",
    "--generation-with-security-parameters": "false",
    "--generation-database": "none",
    "--suppress-health-check": "all",
    "--request-timeout": "120",
    "--warnings": "off",
}


def flatten_fields(path, value):
    """Yield the schemathesis path and the value of each string and number in `value`."""
    if isinstance(value, dict):
        for name, item in value.items():
            yield from flatten_fields(f"{path}.{name}", item)
    elif isinstance(value, list):
        for item in value[:1]:
            yield from flatten_fields(f"{path}[*]", item)
    elif type(value) in (str, int):
        yield path, value


def build_configuration(scenario):
    """Return schemathesis.toml. Every request is signed in and has real ids in its path; most fields are valid."""
    dictionaries, lines = [], []
    for operation_id in OPERATIONS:
        request = build_valid_request(scenario, operation_id)
        lines += ["[[operations]]", f'include-operation-id = "{operation_id}"']
        lines += [f'headers.{name} = "{value}"' for name, value in request.headers.items()]
        lines += [f'parameters."path.{name}" = "{value}"' for name, value in request.path_values.items()]
        for path, value in [*flatten_fields("query", request.query), *flatten_fields("body", request.body)]:
            name = f"values{len(dictionaries)}"
            dictionaries.append(f"dictionaries.{name}.values = {json.dumps([value])}")
            lines.append(f'parameters."{path}" = {{dictionary = "{name}", probability = {VALID_VALUE_PROBABILITY}}}')
    return "\n".join(dictionaries + lines)


async def test_generated_requests_get_no_server_error(rollback_app, scenario, tmp_path):
    (tmp_path / "schemathesis.toml").write_text(build_configuration(scenario))
    async with serve_app(rollback_app) as url:
        options = [f"{name}={value}" for name, value in (OPTIONS | {"--url": url}).items()]
        command = [Path(sys.executable).with_name("schemathesis"), "run", OPENAPI_PATH, "--no-shrink", *options]
        process = await asyncio.create_subprocess_exec(*command, cwd=tmp_path)
        exit_code = await process.wait()
    statuses = rollback_app.statuses_by_operation
    assert exit_code == 0
    assert [name for name in OPERATIONS if statuses[name] <= {401, 403, 404}] == []
