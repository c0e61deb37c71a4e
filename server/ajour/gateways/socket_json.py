"""The `json` module of the socket server, which also encodes pydantic models.

Payloads stay models until this point, because python-socketio searches every value of a dict for binary data.
"""

import json
from functools import partial

from pydantic_core import to_jsonable_python

dumps = partial(json.dumps, default=to_jsonable_python)
loads = json.loads
