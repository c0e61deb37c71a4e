from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ajour.domain.integrations import (
    ErpCredentials,
    IntegrationState,
    IntegrationSystem,
    SyncedDocumentType,
    SyncErrorCode,
    WarehouseCredentials,
)
from ajour.schemas.base import ApiModel, PageQuery, SearchQuery


class WarehouseConnection(ApiModel):
    system: Literal[IntegrationSystem.WAREHOUSE]
    token: str = Field(pattern=r"^[!-~]+$", max_length=200, repr=False)

    def build_credentials(self) -> WarehouseCredentials:
        return WarehouseCredentials(self.token)


class ErpConnection(ApiModel):
    system: Literal[IntegrationSystem.ERP]
    infobase_url: str = Field(min_length=1, max_length=200)
    # HTTP Basic authentication ends the login at the first colon.
    login: str = Field(pattern=r"^[^:]+$", max_length=200, repr=False)
    password: Annotated[str, StringConstraints(strip_whitespace=False)] = Field(max_length=200, repr=False)

    def build_credentials(self) -> ErpCredentials:
        return ErpCredentials(self.infobase_url, self.login, self.password)


ConnectionRequest = Annotated[WarehouseConnection | ErpConnection, Field(discriminator="system")]


class IntegrationResponse(ApiModel):
    company_id: UUID
    system: IntegrationSystem
    is_available: bool = Field(description="Whether the operator has configured the system's address.")
    state: IntegrationState = IntegrationState.OFF
    error_code: SyncErrorCode | None = None
    last_sync_at: datetime | None = None
    is_syncing: bool = False
    can_sync: bool = Field(default=False, description="Whether the stored credentials are worth trying.")
    document_count: int = 0


class SyncedDocumentQuery(PageQuery):
    query: SearchQuery = ""
    type: SyncedDocumentType | None = None


class SyncedDocumentResponse(ApiModel):
    id: UUID
    type: SyncedDocumentType
    number: str
    document_date: date
    counterparty: str | None
    amount_kopecks: int
    currency: str
    is_posted: bool
