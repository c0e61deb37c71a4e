"""Keyset pagination. A cursor holds the sort values of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ajour.domain.errors import InvalidInputError
from ajour.schemas.base import PageQuery

Item = TypeVar("Item")
SortColumn = ColumnElement[Any] | InstrumentedAttribute[Any]


@dataclass(frozen=True)
class RowPage(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[Item],
    page_query: PageQuery,
    *,
    sort_columns: Sequence[SortColumn],
    is_descending: bool,
) -> RowPage[Item]:
    """Fetch one page of `statement`. The `sort_columns` must be non-null and unique together."""
    if page_query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), tuple_(*decode_cursor(page_query.cursor, sort_columns))
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    result = await session.execute(statement.add_columns(*sort_columns).order_by(*ordering).limit(page_query.limit + 1))
    rows = result.all()
    page_rows = rows[: page_query.limit]
    next_cursor = encode_cursor(page_rows[-1][1:]) if len(rows) > page_query.limit else None
    return RowPage([row[0] for row in page_rows], next_cursor)


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> list[ColumnElement[Any]]:
    try:
        return [
            literal(TypeAdapter(column.type.python_type).validate_python(value), column.type)
            for column, value in zip(sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError):
        raise InvalidInputError("invalid_input", "cursor was not issued by this route") from None
