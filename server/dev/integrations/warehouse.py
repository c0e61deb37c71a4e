"""Stands in for the MoySklad JSON API 1.2."""

import math
import re
from collections import defaultdict
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from fastapi import Request, Response
from fastapi.responses import JSONResponse

from ajour.domain.integrations import SyncedDocumentType
from dev.integrations.base import TEST_SECRET, RejectedRequestError, SampleDocument, StandIn, list_organizations

RATE_WINDOW = timedelta(seconds=3)
MAX_REQUESTS_PER_WINDOW = 11
MAX_LIMIT = 1000
MAX_EXPANDED_LIMIT = 100
MAX_URL_LENGTH = 8 * 1024
FILTER_CONDITION = re.compile(r"(id=|inn=|organization=|moment>=)(.+)")
DOCUMENT_TYPES = {
    "demand": SyncedDocumentType.SHIPMENT,
    "invoicein": SyncedDocumentType.INVOICE_RECEIVED,
    "invoiceout": SyncedDocumentType.INVOICE_ISSUED,
    "supply": SyncedDocumentType.SUPPLY,
}


class WarehouseStandIn(StandIn):
    def __init__(self, get_time: Callable[[], datetime]) -> None:
        super().__init__(get_time)
        self.request_times: defaultdict[str, list[datetime]] = defaultdict(list)

    def build_response(self, request: Request) -> Response:
        validate_headers(request)
        inn = authenticate_request(request)
        self.enforce_rate_limit(inn)
        entity = request.path_params["entity"]
        limit, offset = int(request.query_params.get("limit", MAX_LIMIT)), int(request.query_params.get("offset", 0))
        if not 1 <= limit <= MAX_LIMIT:
            raise build_error(400, "limit must be from 1 to 1000")
        conditions = parse_filter(request.query_params.get("filter", ""))
        organizations_url = str(request.url.replace(query="")).removesuffix(entity) + "organization/"

        if entity == "organization":
            rows = [
                {"meta": {"href": organizations_url + organization_id}, "id": organization_id, "inn": own_inn}
                for organization_id, own_inn in list_organizations(inn)
                if own_inn in conditions.get("inn=", {own_inn})
            ]
            size = len(rows)
        elif entity in DOCUMENT_TYPES:
            documents = [
                document
                for document in self.get_documents(inn)
                if document.type is DOCUMENT_TYPES[entity] and matches_filter(document, conditions, organizations_url)
            ]
            expansions = request.query_params.get("expand", "").split(",") if limit <= MAX_EXPANDED_LIMIT else []
            rows = [build_document_row(document, expansions) for document in documents[offset : offset + limit]]
            size = len(documents)
        else:
            raise build_error(404, f"unknown entity={entity}")

        meta = {"type": entity, "size": size, "limit": limit, "offset": offset}
        if offset + limit < size:
            meta["nextHref"] = str(request.url.include_query_params(offset=offset + limit))
        return JSONResponse({"meta": meta, "rows": rows})

    def enforce_rate_limit(self, inn: str) -> None:
        now = self.get_time()
        recent_times = [moment for moment in self.request_times[inn] if moment > now - RATE_WINDOW]
        if len(recent_times) >= MAX_REQUESTS_PER_WINDOW:
            delay_milliseconds = math.ceil((recent_times[0] + RATE_WINDOW - now) / timedelta(milliseconds=1))
            raise build_error(429, "rate limit exceeded", 1049, {"X-Lognex-Retry-After": str(delay_milliseconds)})
        self.request_times[inn] = [*recent_times, now]


def validate_headers(request: Request) -> None:
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        raise RejectedRequestError(Response(status_code=415))
    if len(str(request.url)) > MAX_URL_LENGTH:
        raise RejectedRequestError(Response(status_code=414))
    if request.headers.get("Accept") != "application/json;charset=utf-8":
        raise build_error(400, "unsupported Accept header", 1062)


def authenticate_request(request: Request) -> str:
    match = TEST_SECRET.fullmatch(request.headers.get("Authorization", "").removeprefix("Bearer "))
    if match is None:
        raise build_error(401, "invalid token", 1056)
    return match[1]


def parse_filter(text: str) -> dict[str, set[str]]:
    """Group the values by field and operator. Values of one field combine with OR."""
    conditions: dict[str, set[str]] = {}
    for condition in filter(None, text.split(";")):
        match = FILTER_CONDITION.fullmatch(condition)
        if match is None:
            raise build_error(400, f"unsupported condition={condition}")
        conditions.setdefault(match[1], set()).add(match[2])
    return conditions


def matches_filter(document: SampleDocument, conditions: dict[str, set[str]], organizations_url: str) -> bool:
    organization = organizations_url + document.organization_id
    return (
        not (document.is_deleted or document.is_return)
        and document.id in conditions.get("id=", {document.id})
        and organization in conditions.get("organization=", {organization})
        and all(format_moment(document) >= moment for moment in conditions.get("moment>=", ()))
    )


def format_moment(document: SampleDocument) -> str:
    return f"{document.document_date} {document.local_time}.000"


def format_update_time(document: SampleDocument) -> str:
    return f"{document.document_date} 23:59:00.{document.revision:03d}"


def build_document_row(document: SampleDocument, expansions: list[str]) -> dict[str, Any]:
    agent = {"name": document.counterparty} if "agent" in expansions else {}
    currency = {"isoCode": document.currency} if "rate.currency" in expansions else {}
    return {
        "id": document.id,
        "name": document.number,
        "moment": format_moment(document),
        "updated": format_update_time(document),
        "applicable": document.is_posted,
        "sum": float(document.amount_kopecks),
        "agent": {"meta": {"type": "counterparty"}, **agent},
        "rate": {"currency": {"meta": {"type": "currency"}, **currency}},
    }


def build_error(
    status_code: int, text: str, code: int | None = None, headers: dict[str, str] | None = None
) -> RejectedRequestError:
    error = {"error": text, "code": code} if code else {"error": text}
    return RejectedRequestError(JSONResponse({"errors": [error]}, status_code, headers))
