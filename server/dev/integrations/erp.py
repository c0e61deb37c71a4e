"""Stands in for the OData interface of two 1C:Enterprise infobases: `accounting` and `unf`."""

import random
import re
from base64 import b64decode
from typing import Any

from fastapi import Request, Response
from fastapi.responses import JSONResponse

from ajour.domain.integrations import SyncedDocumentType
from dev.integrations.base import TEST_SECRET, RejectedRequestError, SampleDocument, StandIn, list_organizations

TEST_LOGIN = "Бухгалтер"
ORGANIZATIONS_SET = "Catalog_Организации"
SET_WITHOUT_COUNTERPARTY = "Document_ОказаниеУслуг"
DOCUMENT_FILTER = re.compile(r"Организация_Key eq guid'([0-9a-f-]{36})' and Date ge datetime'([0-9T:-]{19})'")
DOCUMENT_FIELDS = {
    "Ref_Key",
    "DataVersion",
    "Number",
    "Date",
    "Posted",
    "DeletionMark",
    "СуммаДокумента",
    "ВалютаДокумента",
}
CURRENCIES = {"RUB": {"Code": "643", "Description": "руб."}, "USD": {"Code": "840", "Description": "USD"}}

# Infobase: entity set: the ВидОперации of each document type in it, or "" if the set has no such field.
INFOBASES: dict[str, dict[str, dict[SyncedDocumentType, str]]] = {
    "accounting": {
        "Document_СчетНаОплатуПокупателю": {SyncedDocumentType.INVOICE_ISSUED: ""},
        "Document_СчетНаОплатуПоставщика": {SyncedDocumentType.INVOICE_RECEIVED: ""},
        "Document_РеализацияТоваровУслуг": {
            SyncedDocumentType.SHIPMENT: "Товары",
            SyncedDocumentType.ACT_ISSUED: "Услуги",
        },
        "Document_ПоступлениеТоваровУслуг": {
            SyncedDocumentType.SUPPLY: "Товары",
            SyncedDocumentType.ACT_RECEIVED: "Услуги",
        },
        SET_WITHOUT_COUNTERPARTY: {},
    },
    "unf": {
        "Document_СчетНаОплату": {SyncedDocumentType.INVOICE_ISSUED: ""},
        "Document_СчетНаОплатуПоставщика": {SyncedDocumentType.INVOICE_RECEIVED: ""},
        "Document_РасходнаяНакладная": {SyncedDocumentType.SHIPMENT: "ПродажаПокупателю"},
        "Document_ПриходнаяНакладная": {SyncedDocumentType.SUPPLY: "ПоступлениеОтПоставщика"},
        "Document_АктВыполненныхРабот": {SyncedDocumentType.ACT_ISSUED: ""},
    },
}


class ErpStandIn(StandIn):
    def build_response(self, request: Request) -> Response:
        document_sets = INFOBASES.get(request.path_params["infobase"])
        if document_sets is None:
            return Response("<html><body>404 Not Found</body></html>", 404, media_type="text/html")
        inn = authenticate_request(request)
        if request.query_params.get("$format") != "json":
            return Response('<feed xmlns="http://www.w3.org/2005/Atom"/>', media_type="application/atom+xml")
        if "+" in request.url.query:
            raise build_error(400, "14", "a space is encoded as +")

        set_name = request.path_params["entity_set"]
        rows: list[dict[str, Any]]
        if set_name == "":
            rows = [{"name": name, "url": name} for name in [ORGANIZATIONS_SET, *document_sets]]
        elif set_name == ORGANIZATIONS_SET:
            rows = [{"Ref_Key": key, "ИНН": own_inn, "DeletionMark": False} for key, own_inn in list_organizations(inn)]
        elif set_name in document_sets:
            rows = query_documents(request, self.get_documents(inn), set_name, document_sets[set_name])
        else:
            raise build_error(404, "8", f"unknown entity_set={set_name}")
        return JSONResponse({"value": rows})


def authenticate_request(request: Request) -> str:
    login, _, password = b64decode(request.headers.get("Authorization", "").removeprefix("Basic ")).partition(b":")
    match = TEST_SECRET.fullmatch(password.decode())
    if login != TEST_LOGIN.encode() or match is None:
        raise RejectedRequestError(Response(status_code=401, headers={"WWW-Authenticate": "Basic"}))
    return match[1]


def query_documents(
    request: Request, documents: list[SampleDocument], set_name: str, operations: dict[SyncedDocumentType, str]
) -> list[dict[str, Any]]:
    parameters = request.query_params
    match = DOCUMENT_FILTER.fullmatch(parameters.get("$filter", ""))
    if match is None:
        raise build_error(400, "14", "unsupported $filter")
    organization_id, start_moment = match.groups()
    fields = {path.partition("/")[0] for path in parameters.get("$select", "").split(",")}
    if unknown_fields := fields - list_fields(set_name, operations):
        raise build_error(400, "6", f"unknown fields={sorted(unknown_fields)}")
    fields -= {"Контрагент", "ВалютаДокумента"} - set(parameters.get("$expand", "").split(","))

    matching_documents = [
        document
        for document in documents
        if document.type in operations
        and document.organization_id == organization_id
        and format_moment(document) >= start_moment
    ]
    if "Ref_Key" not in parameters.get("$orderby", ""):
        random.shuffle(matching_documents)
    page = matching_documents[int(parameters.get("$skip", 0)) :][: int(parameters.get("$top", len(documents)))]
    rows = [build_document_row(document, operations[document.type]) for document in page]
    return [{name: row[name] for name in fields} for row in rows]


def list_fields(set_name: str, operations: dict[SyncedDocumentType, str]) -> set[str]:
    fields = set(DOCUMENT_FIELDS)
    if set_name != SET_WITHOUT_COUNTERPARTY:
        fields.add("Контрагент")
    if any(operations.values()):
        fields.add("ВидОперации")
    return fields


def format_moment(document: SampleDocument) -> str:
    return f"{document.document_date}T{document.local_time}"


def build_document_row(document: SampleDocument, operation: str) -> dict[str, Any]:
    return {
        "Ref_Key": document.id,
        "DataVersion": f"AAAAAAAA{document.revision:03d}=",
        "Number": f"0000-{document.number}",
        "Date": format_moment(document),
        "Posted": document.is_posted,
        "DeletionMark": document.is_deleted,
        "ВидОперации": "ВозвратПоставщику" if document.is_return else operation,
        "СуммаДокумента": document.amount_kopecks / 100,
        "ВалютаДокумента": CURRENCIES[document.currency],
        "Контрагент": {"Description": document.counterparty} if document.counterparty else None,
    }


def build_error(status_code: int, code: str, text: str) -> RejectedRequestError:
    body = {"odata.error": {"code": code, "message": {"lang": "en", "value": text}}}
    return RejectedRequestError(JSONResponse(body, status_code))
