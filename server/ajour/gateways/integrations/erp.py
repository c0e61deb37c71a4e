"""erp_b: the standard OData interface of 1C:Enterprise, for the Accounting 3.0 and UNF configurations."""

from dataclasses import dataclass, field
from datetime import date, datetime
from functools import partial
from http import HTTPStatus
from uuid import UUID

from pydantic import AliasPath, BaseModel, Field

from ajour.domain.integrations import ExternalDocument, SyncedDocumentType, SyncError, SyncErrorCode
from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.gateways.integrations.connection import Connection, JsonResponse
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

ODATA_PATH = "/odata/standard.odata/"
PAGE_SIZE = 500
RUBLE_CURRENCY_CODES = ("643", "810", "")
ROW_RESTRICTION_ERROR_CODE = "20"
COMMON_FIELDS = ["Ref_Key", "DataVersion", "Number", "Date", "Posted", "DeletionMark", "СуммаДокумента"]


@dataclass(frozen=True)
class DocumentSet:
    name: str
    # The type of a row whose operation is not in `types_by_operation`. None skips such a row.
    default_type: SyncedDocumentType | None
    types_by_operation: dict[str, SyncedDocumentType] = field(default_factory=dict)
    has_counterparty: bool = True
    is_optional: bool = False


ACCOUNTING_SETS = [
    DocumentSet("Document_СчетНаОплатуПокупателю", SyncedDocumentType.INVOICE_ISSUED),
    DocumentSet("Document_СчетНаОплатуПоставщика", SyncedDocumentType.INVOICE_RECEIVED),
    DocumentSet(
        "Document_РеализацияТоваровУслуг", SyncedDocumentType.SHIPMENT, {"Услуги": SyncedDocumentType.ACT_ISSUED}
    ),
    DocumentSet(
        "Document_ПоступлениеТоваровУслуг", SyncedDocumentType.SUPPLY, {"Услуги": SyncedDocumentType.ACT_RECEIVED}
    ),
    DocumentSet("Document_АктОбОказанииПроизводственныхУслуг", SyncedDocumentType.ACT_ISSUED, is_optional=True),
    DocumentSet("Document_ОказаниеУслуг", SyncedDocumentType.ACT_ISSUED, has_counterparty=False, is_optional=True),
]
UNF_SETS = [
    DocumentSet("Document_СчетНаОплату", SyncedDocumentType.INVOICE_ISSUED),
    DocumentSet("Document_СчетНаОплатуПоставщика", SyncedDocumentType.INVOICE_RECEIVED),
    DocumentSet("Document_РасходнаяНакладная", None, {"ПродажаПокупателю": SyncedDocumentType.SHIPMENT}),
    DocumentSet("Document_ПриходнаяНакладная", None, {"ПоступлениеОтПоставщика": SyncedDocumentType.SUPPLY}),
    DocumentSet("Document_АктВыполненныхРабот", SyncedDocumentType.ACT_ISSUED, is_optional=True),
]


class EntitySetRow(BaseModel):
    name: str


class EntityRow(BaseModel):
    key: UUID = Field(validation_alias="Ref_Key")
    is_deleted: bool = Field(validation_alias="DeletionMark")


class OrganizationRow(EntityRow):
    inn: ExternalText | None = Field(validation_alias="ИНН")


class DocumentRow(EntityRow):
    data_version: str = Field(validation_alias="DataVersion")
    number: ExternalText = Field(validation_alias="Number")
    moment: datetime = Field(validation_alias="Date")
    is_posted: bool = Field(validation_alias="Posted")
    amount_rubles: ExternalAmount = Field(validation_alias="СуммаДокумента")
    operation: str = Field(default="", validation_alias="ВидОперации")
    counterparty: ExternalText = Field(default="", validation_alias=AliasPath("Контрагент", "Description"))
    currency_code: ExternalText = Field(default="", validation_alias=AliasPath("ВалютаДокумента", "Code"))
    currency_name: ExternalText = Field(default="", validation_alias=AliasPath("ВалютаДокумента", "Description"))


@dataclass(frozen=True)
class ErpClient:
    connection: Connection

    async def find_organizations(self, inn: str) -> list[str]:
        parameters = {"$select": "Ref_Key,ИНН,DeletionMark"}
        pages = iterate_pages(partial(self.fetch_page, OrganizationRow, "Catalog_Организации", parameters), PAGE_SIZE)
        return [str(row.key) async for rows in pages for row in rows if row.inn == inn and not row.is_deleted]

    async def copy_documents(self, organization: str, start_date: date, store: DocumentStore) -> None:
        # A document has no update time, so every row is read and compared by version.
        conditions = f"Организация_Key eq guid'{organization}' and Date ge datetime'{start_date}T00:00:00'"
        for document_set in await self.detect_document_sets():
            parameters = {"$filter": conditions, **build_selection(document_set)}
            fetch_rows = partial(self.fetch_page, DocumentRow, document_set.name, parameters)
            async for rows in iterate_pages(fetch_rows, PAGE_SIZE):
                documents = [document for row in rows if (document := convert_row(document_set, row))]
                versions = {document.external_id: document.version for document in documents}
                changed_ids = await store.register_versions(versions)
                await store.save_documents([document for document in documents if document.external_id in changed_ids])

    async def detect_document_sets(self) -> list[DocumentSet]:
        """Infer the configuration from the published entity sets, because OData does not report its name."""
        published_names = {row.name for row in await self.fetch_rows(EntitySetRow, "", {})}
        for document_sets in (ACCOUNTING_SETS, UNF_SETS):
            if all(entry.is_optional or entry.name in published_names for entry in document_sets):
                return [entry for entry in document_sets if entry.name in published_names]
        raise SyncError(SyncErrorCode.NOT_PUBLISHED, "the service root lacks a required document set")

    async def fetch_page(self, model: type[Row], path: str, parameters: dict[str, str], offset: int) -> list[Row]:
        # Without a unique order, pages repeat and drop rows. Without allowedOnly, one restricted row gives 401.
        paging = {"$orderby": "Ref_Key", "$top": str(PAGE_SIZE), "$skip": str(offset), "allowedOnly": "true"}
        return await self.fetch_rows(model, path, parameters | paging)

    async def fetch_rows(self, model: type[Row], path: str, parameters: dict[str, str]) -> list[Row]:
        response = await self.connection.fetch_json(path, {"$format": "json", **parameters})
        if response.status_code != HTTPStatus.OK or "odata.error" in response.body:
            raise SyncError(get_error_code(response), f"path={path!r} failed with status_code={response.status_code}")
        return parse_rows(model, response.body.get("value"))


def build_selection(document_set: DocumentSet) -> dict[str, str]:
    """Return $select and $expand. An unknown field gives 400, and an expansion works only if its path is selected."""
    fields = [*COMMON_FIELDS, "ВалютаДокумента/Code", "ВалютаДокумента/Description"]
    references = ["ВалютаДокумента"]
    if document_set.types_by_operation:
        fields.append("ВидОперации")
    if document_set.has_counterparty:
        fields.append("Контрагент/Description")
        references.append("Контрагент")
    return {"$select": ",".join(fields), "$expand": ",".join(references)}


def convert_row(document_set: DocumentSet, row: DocumentRow) -> ExternalDocument | None:
    document_type = document_set.types_by_operation.get(row.operation, document_set.default_type)
    if row.is_deleted or document_type is None:
        return None
    return ExternalDocument(
        # Ref_Key is unique only within one entity set.
        external_id=f"{row.key}:{document_set.name}",
        # Renaming a counterparty does not change the DataVersion of its documents.
        version=f"{row.data_version}:{row.counterparty}",
        type=document_type,
        number=row.number,
        document_date=row.moment.date(),
        counterparty=row.counterparty or None,
        amount_kopecks=round_kopecks(row.amount_rubles * KOPECKS_PER_RUBLE),
        currency=RUBLE_CURRENCY if row.currency_code in RUBLE_CURRENCY_CODES else row.currency_name,
        is_posted=row.is_posted,
    )


def get_error_code(response: JsonResponse) -> SyncErrorCode:
    error = response.body.get("odata.error")
    if isinstance(error, dict) and error.get("code") == ROW_RESTRICTION_ERROR_CODE:
        return SyncErrorCode.ACCESS_DENIED
    if response.status_code == HTTPStatus.NOT_FOUND:
        return SyncErrorCode.NOT_PUBLISHED
    return ACCESS_STATUS_CODES.get(response.status_code, SyncErrorCode.INVALID_RESPONSE)
