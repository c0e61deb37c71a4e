from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from ajour.domain.dates import get_local_date

NIGHTLY_SYNC_TIME = time(3, 0)
OUTAGE_RETRY_DELAY = timedelta(hours=1)


class IntegrationSystem(StrEnum):
    WAREHOUSE = "warehouse_a"
    ERP = "erp_b"


class IntegrationState(StrEnum):
    OFF = "off"
    CONNECTING = "connecting"
    ON = "on"
    ERROR = "error"


class SyncErrorCode(StrEnum):
    CREDENTIALS_REJECTED = "credentials_rejected"
    CREDENTIALS_UNREADABLE = "credentials_unreadable"
    ACCESS_DENIED = "access_denied"
    ORGANIZATION_NOT_FOUND = "organization_not_found"
    NOT_PUBLISHED = "not_published"
    ADDRESS_NOT_ALLOWED = "address_not_allowed"
    UNREACHABLE = "unreachable"
    RATE_LIMITED = "rate_limited"
    INVALID_RESPONSE = "invalid_response"
    TOO_MANY_DOCUMENTS = "too_many_documents"
    INTERNAL = "internal"


class SyncError(Exception):
    """Ends a sync. `message` is logged, so it holds no credential and no response body."""

    def __init__(self, code: SyncErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class SyncedDocumentType(StrEnum):
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_RECEIVED = "invoice_received"
    SHIPMENT = "shipment"
    SUPPLY = "supply"
    ACT_ISSUED = "act_issued"
    ACT_RECEIVED = "act_received"


@dataclass(frozen=True)
class ExternalDocument:
    external_id: str
    version: str
    type: SyncedDocumentType
    number: str
    document_date: date
    counterparty: str | None
    amount_kopecks: int  # Hundredths of `currency`.
    currency: str
    is_posted: bool


@dataclass(frozen=True)
class WarehouseCredentials:
    token: str = field(repr=False)


@dataclass(frozen=True)
class ErpCredentials:
    infobase_url: str
    login: str = field(repr=False)
    password: str = field(repr=False)


Credentials = WarehouseCredentials | ErpCredentials


def get_sync_start_date(now: datetime, time_zone: str) -> date:
    """Return the earliest document date that a sync follows: 1 January of the previous year."""
    return date(get_local_date(now, time_zone).year - 1, 1, 1)


def get_next_sync_time(now: datetime, time_zone: str, error_code: SyncErrorCode | None) -> datetime | None:
    """Return when to sync after a run that ended with `error_code`, or None if only reconnecting helps."""
    # Repeated sign-ins with a wrong credential can get the account blocked.
    if error_code in (SyncErrorCode.CREDENTIALS_REJECTED, SyncErrorCode.CREDENTIALS_UNREADABLE):
        return None
    if error_code in (SyncErrorCode.UNREACHABLE, SyncErrorCode.RATE_LIMITED, SyncErrorCode.INTERNAL):
        return now + OUTAGE_RETRY_DELAY
    nightly_time = datetime.combine(get_local_date(now, time_zone), NIGHTLY_SYNC_TIME, ZoneInfo(time_zone))
    return nightly_time if nightly_time > now else nightly_time + timedelta(days=1)
