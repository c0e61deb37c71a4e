"""The coffee shop has MoySklad connected, and a 1C connection whose password no longer works."""

from uuid import uuid4

from ajour.core.integrations.credentials import encrypt_credentials
from ajour.core.integrations.documents import upsert_documents
from ajour.db.integrations import Integration
from ajour.domain.integrations import (
    ExternalDocument,
    IntegrationState,
    IntegrationSystem,
    SyncErrorCode,
    WarehouseCredentials,
    get_next_sync_time,
)
from dev.integrations.base import SAMPLE_DOCUMENT_COUNT, build_sample_documents
from dev.integrations.warehouse import DOCUMENT_TYPES, format_update_time
from dev.seed.context import SeedContext


async def seed_integrations(context: SeedContext) -> None:
    company = context.companies["coffee"]
    credentials = WarehouseCredentials(f"test-{company.inn}")
    warehouse = Integration(
        company_id=company.id,
        system=IntegrationSystem.WAREHOUSE,
        state=IntegrationState.ON,
        encrypted_credentials=encrypt_credentials(credentials, company.id, context.services.secret_key),
        last_sync_at=context.now,
        next_sync_at=get_next_sync_time(context.now, company.time_zone, None),
    )
    erp = Integration(
        company_id=company.id,
        system=IntegrationSystem.ERP,
        state=IntegrationState.ERROR,
        error_code=SyncErrorCode.CREDENTIALS_REJECTED,
    )
    context.session.add_all([warehouse, erp])
    await context.session.flush()

    # The stand-in is not running yet, so its documents are stored directly.
    documents = [
        ExternalDocument(
            external_id=sample.id,
            version=format_update_time(sample),
            type=sample.type,
            number=sample.number,
            document_date=sample.document_date,
            counterparty=sample.counterparty,
            amount_kopecks=int(sample.amount_kopecks),
            currency=sample.currency,
            is_posted=sample.is_posted,
        )
        for sample in build_sample_documents(SAMPLE_DOCUMENT_COUNT, context.now.date())
        if sample.type in DOCUMENT_TYPES.values()
    ]
    await upsert_documents(context.session, warehouse, documents, uuid4())
