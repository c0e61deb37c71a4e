from io import BytesIO
from uuid import uuid4

from ajour.core.auth_sessions import SESSION_LIFETIME
from ajour.core.media import store_media
from ajour.core.thread import append_message
from ajour.db.companies import Membership
from ajour.db.messages import Message
from ajour.db.users import AuthSession, User
from ajour.domain.messages import MessageKind
from ajour.domain.roles import TEAM_ROLES, Role, StaffRole
from dev.seed.accounts import build_sample_company
from tests.support.sample_files import build_pdf


class Factory:
    """Creates the rows that most tests need. Keyword arguments override column values."""

    def __init__(self, services, database):
        self.services = services
        self.database = database

    async def create_user(self, **values):
        """Create a signed-in user. The session has the user's id, so a token is built without a query."""
        now = self.services.get_time()
        defaults = {"id": uuid4(), "email": f"{uuid4().hex}@example.com", "display_name": "User", "created_at": now}
        user = User(**defaults | values)
        await self.database.add_row(
            AuthSession(id=user.id, user=user, created_at=now, expires_at=now + SESSION_LIFETIME)
        )
        return user

    async def create_company(self, **values):
        company = build_sample_company(self.services.get_time())
        for name, value in values.items():
            setattr(company, name, value)
        return await self.database.add_row(company)

    async def add_membership(self, company, user, role):
        now = self.services.get_time()
        return await self.database.add_row(
            Membership(company_id=company.id, user_id=user.id, role=role, created_at=now)
        )

    async def create_member(self, company, role, **values):
        defaults = {"display_name": role.capitalize(), "staff_role": StaffRole(role) if role in TEAM_ROLES else None}
        user = await self.create_user(**defaults | values)
        await self.add_membership(company, user, role)
        return user

    async def create_message(self, company, author, **values):
        defaults = {
            "company_id": company.id,
            "author_id": author.id,
            "author_role": Role(author.staff_role or Role.OWNER),
            "kind": MessageKind.TEXT,
            "body": "Hello",
            "is_confidential": False,
        }
        async with self.services.open_session() as session:
            message = await append_message(session, Message(**defaults | values), now=self.services.get_time())
            await session.commit()
        return message

    async def create_upload(self, company, uploader, content=None, file_name="invoice.pdf"):
        source = BytesIO(content or build_pdf())
        return await store_media(
            self.services, source, file_name=file_name, company_id=company.id, uploader_id=uploader.id
        )
