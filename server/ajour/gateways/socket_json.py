"""The `json` module of the socket server, which also encodes pydantic models.

Payloads stay models until this point, because python-socketio searches every value of a dict for binary data.
"""

import json

from pydantic_core import to_json

loads = json.loads


def dumps(value: object, **_options: object) -> str:
    """Encode `value` without whitespace, which is all that python-socketio's options ask for."""
    return to_json(value).decode()
