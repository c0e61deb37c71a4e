import re

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
# These routes read their bodies with ajour.api.files.read_upload, which applies the file size limit.
UPLOAD_PATH = re.compile(r"/media|/me/photo|.*/bank-statements|.*/payroll-imports")


class JsonBodyLimitMiddleware:
    """Limits the body of every request but an upload."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.limited_app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app if UPLOAD_PATH.fullmatch(scope.get("path", "")) else self.limited_app
        await app(scope, receive, send)
