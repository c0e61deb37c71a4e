import ssl
from functools import cache

import httpx


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Load the certificate authorities once, because loading blocks the event loop."""
    return httpx.create_ssl_context()
