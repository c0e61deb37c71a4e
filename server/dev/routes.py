"""Routes for the test-login picker and the end-to-end tests."""

from uuid import UUID, uuid4

from fastapi import APIRouter

from ajour.api.dependencies import AppServices, CurrentTime, DatabaseSession
from ajour.core.accounts.users import get_or_create_user
from ajour.core.auth_sessions import create_auth_session, encode_token
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.errors import NotFoundError
from ajour.domain.language import Language
from ajour.domain.roles import Role
from ajour.schemas.auth import VerifyResponse
from ajour.schemas.base import ApiModel
from dev.gateways import ConsoleGateway
from dev.seed.accounts import LOGINS, TestLogin, build_sample_company

TEST_MAIL_SUFFIX = "@example.com"


class SampleCompany(ApiModel):
    id: UUID
    identifiers: dict[Role, str]


def require_test_identifier(identifier: str) -> None:
    is_seeded = any(login.identifier == identifier for login in LOGINS.values())
    if not is_seeded and not identifier.endswith(TEST_MAIL_SUFFIX):
        raise NotFoundError("not_found", "identifier is not a test login")


def build_dev_router(gateway: ConsoleGateway) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/logins")
    async def list_logins() -> list[TestLogin]:
        return list(LOGINS.values())

    @router.get("/codes/{identifier}")
    async def get_latest_code(identifier: str) -> dict[str, str | None]:
        require_test_identifier(identifier)
        return {"code": gateway.find_latest_code(identifier)}

    @router.post("/sessions/{identifier}")
    async def create_session(
        identifier: str, session: DatabaseSession, services: AppServices, now: CurrentTime
    ) -> VerifyResponse:
        """Sign a test login in without a code, and so without the code's rate limits."""
        require_test_identifier(identifier)
        user = await get_or_create_user(session, identifier, language=Language.RUSSIAN, now=now)
        auth_session = await create_auth_session(session, user, device_name="Chromium", now=now)
        await session.commit()
        return VerifyResponse(token=encode_token(auth_session.id, services.secret_key), user=user)

    @router.post("/companies")
    async def create_sample_company(session: DatabaseSession, now: CurrentTime) -> SampleCompany:
        """Create an active company without data, and a new user for each role."""
        company = build_sample_company(now)
        session.add(company)
        await session.flush()
        identifiers = {role: f"{role}-{uuid4().hex}{TEST_MAIL_SUFFIX}" for role in Role}
        for role, identifier in identifiers.items():
            login = LOGINS[role]
            user = User(email=identifier, display_name=login.name, staff_role=login.staff_role, created_at=now)
            session.add(Membership(company_id=company.id, user=user, role=role, created_at=now))
        await session.commit()
        return SampleCompany(id=company.id, identifiers=identifiers)

    return router
