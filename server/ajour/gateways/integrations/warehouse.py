"""warehouse_a: the MoySklad JSON API 1.2."""

from dataclasses import dataclass
from datetime import date, datetime, time
from functools import partial
from http import HTTPStatus
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AliasPath, BaseModel, Field

from ajour.domain.dates import get_local_date
from ajour.domain.integrations import ExternalDocument, SyncedDocumentType, SyncError, SyncErrorCode
from ajour.gateways.integrations.connection import Connection
from ajour.gateways.integrations.protocol import (
    ACCESS_STATUS_CODES,
    RUBLE_CURRENCY,
    DocumentStore,
    ExternalAmount,
    ExternalText,
    Row,
    iterate_pages,
    parse_rows,
    round_kopecks,
)

API_TIME_ZONE = ZoneInfo("Europe/Moscow")
REQUIRED_HEADERS = {"Accept": "application/json;charset=utf-8", "Accept-Encoding": "gzip"}
# A user token allows 11 requests in 3 s.
REQUEST_INTERVAL_SECONDS = 1 / 3
PAGE_SIZE = 1000
# The API ignores `expand` on a larger page.
EXPANDED_PAGE_SIZE = 100

# MoySklad has no entity for acts: an act is a print form of a shipment.
ENTITY_TYPES = {
    "invoiceout": SyncedDocumentType.INVOICE_ISSUED,
    "invoicein": SyncedDocumentType.INVOICE_RECEIVED,
    "demand": SyncedDocumentType.SHIPMENT,
    "supply": SyncedDocumentType.SUPPLY,
}
API_ERROR_CODES: dict[int | None, SyncErrorCode] = {
    1016: SyncErrorCode.ACCESS_DENIED,
    1056: SyncErrorCode.CREDENTIALS_REJECTED,
    1061: SyncErrorCode.ACCESS_DENIED,
}


class ErrorRow(BaseModel):
    code: int | None = None


class OrganizationRow(BaseModel):
    href: str = Field(validation_alias=AliasPath("meta", "href"))
    inn: ExternalText = ""


class VersionRow(BaseModel):
    id: UUID
    updated: str


class DocumentRow(VersionRow):
    name: ExternalText
    moment: datetime
    applicable: bool
    amount_kopecks: ExternalAmount = Field(validation_alias="sum")
    counterparty: ExternalText = Field(default="", validation_alias=AliasPath("agent", "name"))
    currency: ExternalText = Field(default=RUBLE_CURRENCY, validation_alias=AliasPath("rate", "currency", "isoCode"))


@dataclass(frozen=True)
class WarehouseClient:
    connection: Connection
    time_zone: str

    async def find_organizations(self, inn: str) -> list[str]:
        rows = await self.fetch_rows(OrganizationRow, "organization", {"filter": f"inn={inn}", "limit": PAGE_SIZE})
        return [row.href for row in rows if row.inn == inn]

    async def copy_documents(self, organization: str, start_date: date, store: DocumentStore) -> None:
        # Every version is listed, because a filter on `updated` cannot reveal a document that was deleted outright.
        start_moment = datetime.combine(start_date, time.min, ZoneInfo(self.time_zone)).astimezone(API_TIME_ZONE)
        conditions = f"organization={organization};moment>={start_moment:%Y-%m-%d %H:%M:%S}"
        parameters: dict[str, str | int] = {"filter": conditions, "order": "id,asc", "limit": PAGE_SIZE}
        for entity in ENTITY_TYPES:
            async for rows in iterate_pages(partial(self.fetch_rows, VersionRow, entity, parameters), PAGE_SIZE):
                changed_ids = sorted(await store.register_versions({str(row.id): row.updated for row in rows}))
                for index in range(0, len(changed_ids), EXPANDED_PAGE_SIZE):
                    documents = await self.fetch_documents(entity, changed_ids[index : index + EXPANDED_PAGE_SIZE])
                    await store.save_documents(documents)

    async def fetch_documents(self, entity: str, document_ids: list[str]) -> list[ExternalDocument]:
        conditions = ";".join(f"id={document_id}" for document_id in document_ids)
        rows = await self.fetch_rows(
            DocumentRow, entity, {"filter": conditions, "expand": "agent,rate.currency", "limit": EXPANDED_PAGE_SIZE}
        )
        return [
            ExternalDocument(
                external_id=str(row.id),
                version=row.updated,
                type=ENTITY_TYPES[entity],
                number=row.name,
                document_date=get_local_date(row.moment.replace(tzinfo=API_TIME_ZONE), self.time_zone),
                counterparty=row.counterparty or None,
                amount_kopecks=round_kopecks(row.amount_kopecks),
                currency=row.currency,
                is_posted=row.applicable,
            )
            for row in rows
        ]

    async def fetch_rows(
        self, model: type[Row], entity: str, parameters: dict[str, str | int], offset: int = 0
    ) -> list[Row]:
        response = await self.connection.fetch_json(f"entity/{entity}", {**parameters, "offset": offset})
        errors = parse_rows(ErrorRow, response.body.get("errors", []))
        if errors or response.status_code != HTTPStatus.OK:
            api_code = errors[0].code if errors else None
            code = API_ERROR_CODES.get(api_code) or ACCESS_STATUS_CODES.get(response.status_code)
            message = f"entity={entity} failed with status_code={response.status_code}, code={api_code}"
            raise SyncError(code or SyncErrorCode.INVALID_RESPONSE, message)
        return parse_rows(model, response.body.get("rows"))
