"""What the owner does with an integration: connect, sync now and disconnect."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.events import get_company_audience, queue_event
from ajour.core.integrations.credentials import encrypt_credentials
from ajour.core.integrations.documents import build_document_filter
from ajour.core.locks import lock_company
from ajour.core.services import Services
from ajour.db.companies import Company
from ajour.db.integrations import Integration, SyncedDocument
from ajour.domain.companies import CompanyState
from ajour.domain.errors import ConflictError, InvalidInputError, build_rate_limit_error
from ajour.domain.integrations import Credentials, ErpCredentials, IntegrationState, IntegrationSystem
from ajour.schemas.integrations import IntegrationResponse

MAX_MANUAL_SYNC_COUNT = 20
MANUAL_SYNC_WINDOW = timedelta(hours=1)


async def describe_integration(
    session: AsyncSession, services: Services, company: Company, system: IntegrationSystem
) -> IntegrationResponse:
    is_available = services.integration_gateway.addresses.is_configured(system)
    integration = await session.scalar(select(Integration).filter_by(company_id=company.id, system=system))
    if integration is None:
        return IntegrationResponse(company_id=company.id, system=system, is_available=is_available)
    document_count = await session.scalar(select(func.count()).where(build_document_filter(company.id, system)))
    next_sync_at = integration.next_sync_at if company.state is CompanyState.ACTIVE else None
    return IntegrationResponse(
        company_id=company.id,
        system=system,
        is_available=is_available,
        state=integration.state,
        error_code=integration.error_code,
        last_sync_at=integration.last_sync_at,
        is_syncing=bool(next_sync_at and (integration.sync_id or next_sync_at <= services.get_time())),
        can_sync=is_available and next_sync_at is not None,
        document_count=document_count or 0,
    )


async def connect_integration(
    session: AsyncSession, services: Services, access: CompanyAccess, credentials: Credentials
) -> Integration:
    """Store `credentials` and make a sync due, which validates them. A sync that is running is cancelled."""
    system = IntegrationSystem.ERP if isinstance(credentials, ErpCredentials) else IntegrationSystem.WAREHOUSE
    addresses = services.integration_gateway.addresses
    if not addresses.is_configured(system):
        raise ConflictError("integration_unavailable", f"system={system} has no address in the settings")
    if isinstance(credentials, ErpCredentials) and addresses.resolve_infobase_url(credentials.infobase_url) is None:
        raise InvalidInputError("infobase_url_not_allowed", "infobaseUrl is outside ERP_B_URL_PREFIXES")
    integration = await lock_integration(session, access.company, system)
    access.require_active_company()
    schedule_manual_sync(integration, services.get_time())
    integration.encrypted_credentials = encrypt_credentials(credentials, access.company.id, services.secret_key)
    integration.state, integration.error_code, integration.sync_id = IntegrationState.CONNECTING, None, None
    queue_integration_event(session, access.company.id)
    return integration


async def request_sync(
    session: AsyncSession, access: CompanyAccess, system: IntegrationSystem, now: datetime
) -> Integration:
    """Make a sync due, unless one is running."""
    integration = await lock_integration(session, access.company, system)
    access.require_active_company()
    if integration.next_sync_at is None:
        raise ConflictError("integration_not_connected", f"system={system} has no usable credentials")
    if integration.sync_id is None:
        schedule_manual_sync(integration, now)
    return integration


async def disconnect_integration(session: AsyncSession, company: Company, system: IntegrationSystem) -> None:
    """Delete the credentials and the copied documents, and cancel a running sync."""
    integration = await lock_integration(session, company, system)
    integration.state = IntegrationState.OFF
    integration.encrypted_credentials = integration.error_code = integration.sync_id = None
    integration.last_sync_at = integration.next_sync_at = None
    await session.execute(delete(SyncedDocument).where(build_document_filter(company.id, system)))
    queue_integration_event(session, company.id)


async def lock_integration(session: AsyncSession, company: Company, system: IntegrationSystem) -> Integration:
    """Return the locked row, which is created in the state `off` if it is missing."""
    await lock_company(session, company)
    statement = select(Integration).filter_by(company_id=company.id, system=system).with_for_update()
    integration = await session.scalar(statement) or Integration(company_id=company.id, system=system)
    session.add(integration)
    await session.flush()
    return integration


def schedule_manual_sync(integration: Integration, now: datetime) -> None:
    """Make a sync due at `now`. The hourly limit keeps the server from being used to guess passwords."""
    if integration.manual_sync_window_ends_at is None or integration.manual_sync_window_ends_at <= now:
        integration.manual_sync_window_ends_at = now + MANUAL_SYNC_WINDOW
        integration.manual_sync_count = 0
    if integration.manual_sync_count >= MAX_MANUAL_SYNC_COUNT:
        raise build_rate_limit_error("sync_limit_reached", integration.manual_sync_window_ends_at - now)
    integration.manual_sync_count += 1
    integration.next_sync_at = now


def queue_integration_event(session: AsyncSession, company_id: UUID) -> None:
    audience = get_company_audience(company_id, is_confidential=True)
    queue_event(session, "integration:update", {"company_id": company_id}, audience=audience)
