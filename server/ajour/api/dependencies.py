from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4, uuid5

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_access, require_manager, require_staff
from ajour.core.auth_sessions import authenticate_token
from ajour.core.locks import lock_key
from ajour.core.services import Services
from ajour.db.users import AuthSession, User
from ajour.domain.roles import Permission

# Every dependency is async, because FastAPI runs a synchronous one in a thread.


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def get_current_time(services: AppServices) -> datetime:
    return services.get_time()


async def open_session(services: AppServices) -> AsyncIterator[AsyncSession]:
    async with services.open_session() as session:
        yield session


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope releases the connection before a response is streamed.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, services: AppServices
) -> AuthSession:
    return await authenticate_token(session, services, credentials.credentials if credentials else "")


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_staff(user: CurrentUser) -> User:
    require_staff(user)
    return user


async def get_current_manager(user: CurrentUser) -> User:
    require_manager(user)
    return user


CurrentStaff = Annotated[User, Depends(get_current_staff)]
CurrentManager = Annotated[User, Depends(get_current_manager)]


def build_access_dependency(permission: Permission) -> Callable[..., Awaitable[CompanyAccess]]:
    async def get_access(company_id: UUID, user: CurrentUser, session: DatabaseSession) -> CompanyAccess:
        return await get_company_access(session, company_id, user, permission)

    return get_access


# For routes under /companies/{company_id}.
MemberAccess = Annotated[CompanyAccess, Depends(build_access_dependency(Permission.MEMBER))]
ConfidentialAccess = Annotated[CompanyAccess, Depends(build_access_dependency(Permission.CONFIDENTIAL))]
OwnerAccess = Annotated[CompanyAccess, Depends(build_access_dependency(Permission.OWNER))]
TeamAccess = Annotated[CompanyAccess, Depends(build_access_dependency(Permission.TEAM))]


async def reserve_resource_id(
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    idempotency_key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)] = None,
) -> UUID:
    """Return the id of the resource that the request creates.

    A repeated Idempotency-Key gives the same id, and waits for the first request to end. The operation returns the
    stored row if that id exists.
    """
    if not idempotency_key:
        return uuid4()
    resource_id = uuid5(user.id, f"{request.url.path} {idempotency_key}")
    await lock_key(session, f"resource:{resource_id}")
    return resource_id


NewResourceId = Annotated[UUID, Depends(reserve_resource_id)]
