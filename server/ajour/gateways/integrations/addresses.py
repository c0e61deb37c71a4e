"""The addresses that the operator allows the integrations to call."""

import re
from dataclasses import dataclass

import httpx

from ajour.domain.integrations import IntegrationSystem

# People paste the address of the web client, which ends with a language, or that of the OData interface.
CLIENT_PATH_SUFFIX = re.compile(r"(/odata/standard\.odata|/(ru|en)(_[A-Z]{2})?)?/*$")
# Excludes dot segments and every character that a proxy could read as a separator or an escape.
PLAIN_PATH = re.compile(r"(/\w[\w.-]*)*")


@dataclass(frozen=True)
class IntegrationAddresses:
    warehouse_url: str | None
    erp_url_prefixes: tuple[str, ...]

    def is_configured(self, system: IntegrationSystem) -> bool:
        return bool(self.warehouse_url if system is IntegrationSystem.WAREHOUSE else self.erp_url_prefixes)

    def resolve_infobase_url(self, typed_url: str) -> str | None:
        """Return `typed_url` rebuilt from the prefix that allows it, or None if no prefix does."""
        try:
            url = httpx.URL(typed_url if "://" in typed_url else f"https://{typed_url}")
        except httpx.InvalidURL:
            return None
        if url.userinfo:
            return None
        path = CLIENT_PATH_SUFFIX.sub("", url.path, count=1)
        for prefix in map(httpx.URL, self.erp_url_prefixes):
            prefix_path = prefix.path.rstrip("/")
            has_same_origin = (url.scheme, url.netloc) == (prefix.scheme, prefix.netloc)
            if has_same_origin and path.startswith(prefix_path) and PLAIN_PATH.fullmatch(path, len(prefix_path)):
                return str(prefix.copy_with(path=path))
        return None
