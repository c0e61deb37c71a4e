from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.pagination import fetch_page
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.identifiers import is_email
from ajour.domain.roles import TEAM_ROLES, Permission, get_permissions
from ajour.schemas.base import Page, PageQuery
from ajour.schemas.memberships import GrantedAccess, MembershipResponse
from ajour.schemas.users import UserContact


async def list_memberships(session: AsyncSession, query: PageQuery, access: CompanyAccess) -> Page[MembershipResponse]:
    """A client employee sees only the team, not the other users with access."""
    statement = select(Membership).where(Membership.company_id == access.company.id)
    if not access.has_permission(Permission.CONFIDENTIAL):
        statement = statement.where(Membership.role.in_(TEAM_ROLES))
    sort_columns = (Membership.created_at, Membership.id)
    page = await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=False)
    return Page(items=list(map(build_membership_response, page.items)), next_cursor=page.next_cursor)


async def get_granted_access(session: AsyncSession, user: User) -> GrantedAccess:
    rows = await session.execute(select(Membership.company_id, Membership.role).where(Membership.user_id == user.id))
    permissions = {company_id: get_permissions(role, user.staff_role) for company_id, role in rows}
    return GrantedAccess(permissions_by_company=permissions)


async def load_memberships(session: AsyncSession, company_id: UUID) -> list[Membership]:
    """Read every membership of `company_id` afresh, the oldest first."""
    statement = select(Membership).where(Membership.company_id == company_id).order_by(Membership.created_at)
    return list(await session.scalars(statement.execution_options(populate_existing=True)))


async def load_user_memberships(session: AsyncSession, user_id: UUID) -> list[Membership]:
    """Read every membership of `user_id`, in the order in which their companies are locked."""
    statement = select(Membership).where(Membership.user_id == user_id).order_by(Membership.company_id)
    return list(await session.scalars(statement))


def build_membership_response(membership: Membership) -> MembershipResponse:
    return MembershipResponse(
        id=membership.id,
        company_id=membership.company_id,
        user_id=membership.user_id,
        user=build_member_contact(membership),
        role=membership.role,
        is_substitute=membership.is_substitute,
        is_invited=membership.invited_identifier is not None,
    )


def build_member_contact(membership: Membership) -> UserContact:
    """An invitation shows only the invited identifier, so it does not reveal whether an account exists."""
    identifier = membership.invited_identifier
    if identifier is None:
        return UserContact.model_validate(membership.user)
    phone, email = (None, identifier) if is_email(identifier) else (identifier, None)
    return UserContact(id=membership.user_id, display_name="", photo_media_id=None, phone=phone, email=email)
