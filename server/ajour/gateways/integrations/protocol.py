"""What the sync needs from an external system, and the parsing and paging that both clients share."""

from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from http import HTTPStatus
from typing import Annotated, Protocol, TypeVar

from pydantic import AfterValidator, BaseModel, Field, ValidationError

from ajour.domain.integrations import ExternalDocument, SyncError, SyncErrorCode

RUBLE_CURRENCY = "RUB"
MAX_ROW_COUNT = 500_000
MAX_AMOUNT = 10**16

ACCESS_STATUS_CODES: dict[int, SyncErrorCode] = {
    HTTPStatus.UNAUTHORIZED: SyncErrorCode.CREDENTIALS_REJECTED,
    HTTPStatus.FORBIDDEN: SyncErrorCode.ACCESS_DENIED,
}

Row = TypeVar("Row", bound=BaseModel)
# PostgreSQL cannot store a NUL character.
ExternalText = Annotated[str, AfterValidator(lambda text: text.replace("\0", "").strip())]
ExternalAmount = Annotated[Decimal, Field(gt=-MAX_AMOUNT, lt=MAX_AMOUNT)]


class DocumentStore(Protocol):
    async def register_versions(self, versions: dict[str, str]) -> set[str]:
        """Record that the external ids in `versions` exist, and return those that are new or changed."""

    async def save_documents(self, documents: list[ExternalDocument]) -> None: ...


class IntegrationClient(Protocol):
    async def find_organizations(self, inn: str) -> list[str]:
        """Return references to the account's own organizations with `inn`. Branches share one INN."""

    async def copy_documents(self, organization: str, start_date: date, store: DocumentStore) -> None:
        """Register every undeleted document from `start_date` on in `store`, and save the changed ones."""


def parse_rows(model: type[Row], rows: object) -> list[Row]:
    if not isinstance(rows, list):
        raise SyncError(SyncErrorCode.INVALID_RESPONSE, f"response has no list of {model.__name__}")
    try:
        return [model.model_validate(row) for row in rows]
    except ValidationError as error:
        location = error.errors()[0]["loc"]
        raise SyncError(SyncErrorCode.INVALID_RESPONSE, f"{model.__name__} is invalid at {location}") from None


async def iterate_pages(fetch_rows: Callable[[int], Awaitable[list[Row]]], page_size: int) -> AsyncIterator[list[Row]]:
    """Call `fetch_rows(offset)` until a page is short. Links in responses are never followed."""
    for offset in range(0, MAX_ROW_COUNT, page_size):
        rows = await fetch_rows(offset)
        yield rows
        if len(rows) < page_size:
            return
    raise SyncError(SyncErrorCode.TOO_MANY_DOCUMENTS, f"a collection has at least {MAX_ROW_COUNT} rows")


def round_kopecks(amount_kopecks: Decimal) -> int:
    return int(amount_kopecks.to_integral_value(ROUND_HALF_UP))
