from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import CompanyResource
from ajour.domain.integrations import IntegrationState, IntegrationSystem, SyncedDocumentType, SyncErrorCode


class Integration(CompanyResource):
    __tablename__ = "integrations"
    __table_args__ = (UniqueConstraint("company_id", "system"),)

    system: Mapped[IntegrationSystem]
    state: Mapped[IntegrationState] = mapped_column(default=IntegrationState.OFF)
    error_code: Mapped[SyncErrorCode | None]
    encrypted_credentials: Mapped[bytes | None]
    last_sync_at: Mapped[datetime | None]
    # When a process may claim the row. A running sync keeps moving it forward, which makes it a lease.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # The running sync. A sync writes only while this holds its id, so clearing it cancels the sync.
    sync_id: Mapped[UUID | None]
    manual_sync_count: Mapped[int] = mapped_column(default=0)
    manual_sync_window_ends_at: Mapped[datetime | None]


class SyncedDocument(CompanyResource):
    """A copy of an external document. Its id is derived from the external id, so a document has one row."""

    __tablename__ = "synced_documents"
    __table_args__ = (Index(None, "company_id", "system", "document_date", "id"),)

    system: Mapped[IntegrationSystem]
    external_id: Mapped[str]
    version: Mapped[str]
    # The latest sync that found the document in the external system.
    sync_id: Mapped[UUID]
    type: Mapped[SyncedDocumentType]
    number: Mapped[str]
    document_date: Mapped[date]
    counterparty: Mapped[str | None]
    amount_kopecks: Mapped[int]
    currency: Mapped[str]
    is_posted: Mapped[bool]
