"""The stored copies of an external system's documents."""

from uuid import UUID, uuid5

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.pagination import fetch_page
from ajour.db.integrations import Integration, SyncedDocument
from ajour.db.search import build_amount_columns, build_search_filter
from ajour.domain.integrations import ExternalDocument, IntegrationSystem
from ajour.schemas.base import Page
from ajour.schemas.integrations import SyncedDocumentQuery, SyncedDocumentResponse

SEARCH_COLUMNS = [
    SyncedDocument.number,
    SyncedDocument.counterparty,
    *build_amount_columns(SyncedDocument.amount_kopecks),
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


def derive_document_id(integration: Integration, external_id: str) -> UUID:
    return uuid5(integration.id, external_id)


async def mark_documents_found(
    session: AsyncSession, integration: Integration, external_ids: list[str], sync_id: UUID
) -> dict[str, str]:
    """Set `sync_id` on the stored documents among `external_ids`, and return their versions by external id."""
    document_ids = [derive_document_id(integration, external_id) for external_id in external_ids]
    rows = await session.execute(
        update(SyncedDocument)
        # A join with unnest() stays linear under any query plan; a long IN list is compared with each scanned row.
        .where(SyncedDocument.id.in_(select(func.unnest(literal(document_ids, ARRAY(Uuid))))))
        .values(sync_id=sync_id)
        .returning(SyncedDocument.external_id, SyncedDocument.version)
        .execution_options(synchronize_session=False)
    )
    return {row.external_id: row.version for row in rows}


async def upsert_documents(
    session: AsyncSession, integration: Integration, documents: list[ExternalDocument], sync_id: UUID
) -> None:
    shared_values = {"company_id": integration.company_id, "system": integration.system, "sync_id": sync_id}
    rows = [
        {"id": derive_document_id(integration, document.external_id), **vars(document), **shared_values}
        for document in documents
    ]
    statement = insert(SyncedDocument)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    upsert = statement.on_conflict_do_update(index_elements=[SyncedDocument.id], set_=new_values)
    # render_nulls keeps rows with and without a counterparty in one batch.
    await session.execute(upsert.execution_options(render_nulls=True), rows)
