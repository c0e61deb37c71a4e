"""The stored copies of an external system's documents."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.pagination import fetch_page
from ajour.db.integrations import Integration, SyncedDocument
from ajour.db.search import build_search_filter
from ajour.domain.integrations import ExternalDocument, IntegrationSystem
from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.schemas.base import Page
from ajour.schemas.integrations import SyncedDocumentQuery, SyncedDocumentResponse

AMOUNT_TEXT = func.to_char(SyncedDocument.amount_kopecks / KOPECKS_PER_RUBLE, "FM99999999999999990.00")
SEARCH_COLUMNS = [
    SyncedDocument.number,
    SyncedDocument.counterparty,
    AMOUNT_TEXT,
    func.replace(AMOUNT_TEXT, ".", ","),
]


def build_document_filter(company_id: UUID, system: IntegrationSystem) -> ColumnElement[bool]:
    return and_(SyncedDocument.company_id == company_id, SyncedDocument.system == system)


async def list_documents(
    session: AsyncSession, company_id: UUID, system: IntegrationSystem, query: SyncedDocumentQuery
) -> Page[SyncedDocumentResponse]:
    statement = select(SyncedDocument).where(
        build_document_filter(company_id, system), build_search_filter(query.query, *SEARCH_COLUMNS)
    )
    if query.type:
        statement = statement.where(SyncedDocument.type == query.type)
    page = await fetch_page(
        session, statement, query, sort_columns=[SyncedDocument.document_date, SyncedDocument.id], is_descending=True
    )
    return Page[SyncedDocumentResponse].model_validate(page)


async def upsert_documents(
    session: AsyncSession, integration: Integration, documents: list[ExternalDocument], sync_id: UUID
) -> None:
    keys = {"company_id": integration.company_id, "system": integration.system}
    rows = [{**vars(document), **keys, "sync_id": sync_id} for document in documents]
    key_names = ["external_id", *keys]
    statement = insert(SyncedDocument)
    new_values = {name: statement.excluded[name] for name in rows[0] if name not in key_names}
    upsert = statement.on_conflict_do_update(index_elements=key_names, set_=new_values)
    # render_nulls keeps rows with and without a counterparty in one batch.
    await session.execute(upsert.execution_options(render_nulls=True), rows)
