"""JSON texts, by name. A JSON encoder would refuse to produce several of them."""

import json

WRONG_JSON_VALUES = {
    "null": "null",
    "boolean": "true",
    "negative integer": "-1",
    "integer over 64 bits": "9" * 30,
    "infinite float": "1e999",
    "NaN": "NaN",
    "empty string": '""',
    "long string": json.dumps("x" * 100_000),
    "NUL": r'"a\u0000b"',
    "lone surrogate": r'"a\ud800b"',
    "empty array": "[]",
    "array of null": "[null]",
    "empty object": "{}",
    "lone surrogate in a key": r'[{"\ud800": 1}]',
    "nested array": "[" * 500 + "]" * 500,
}

MALFORMED_JSON_VALUES = {
    "truncated object": '{"body": ',
    "integer of 5,000 digits": "9" * 5000,
    "array over the recursion limit": "[" * 50_000 + "]" * 50_000,
    "object over the recursion limit": '{"a":' * 50_000 + "1" + "}" * 50_000,
}


def replace_field(payload, field, value_json):
    """Encode `payload` with the JSON text `value_json` as its `field`."""
    return json.dumps(payload | {field: "<placeholder>"}).replace('"<placeholder>"', value_json)
