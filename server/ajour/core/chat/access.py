from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.roles import Permission


async def get_message(session: AsyncSession, message_id: UUID, user: User) -> tuple[Message, CompanyAccess]:
    message, access = await get_company_resource(session, Message, message_id, user, Permission.MEMBER)
    access.require_audience(is_confidential=message.is_confidential)
    return message, access


def build_thread_filter(access: CompanyAccess) -> ColumnElement[bool]:
    """Match the messages of `access.company` that `access.user` may read, deleted ones included."""
    company_filter = Message.company_id == access.company.id
    if access.has_permission(Permission.CONFIDENTIAL):
        return company_filter
    return company_filter & ~Message.is_confidential
