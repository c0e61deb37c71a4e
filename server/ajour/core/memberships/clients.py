"""A company's own people: its owners and the employees whom they give access."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.companies.details import queue_company_update
from ajour.core.memberships.changes import grant_membership, record_access_change, revoke_membership
from ajour.core.memberships.queries import load_memberships
from ajour.db.companies import Company, Membership
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.errors import ConflictError, InvalidInputError
from ajour.domain.roles import CLIENT_ROLES, Role


async def invite_user(
    session: AsyncSession, access: CompanyAccess, user: User, role: Role, *, identifier: str, now: datetime
) -> Membership:
    """Give `user` access at once. Repeating an invitation returns the stored membership."""
    require_client_account(user)
    membership = await find_client_membership(session, access.company.id, user)
    if membership is None:
        invitation = Membership(user=user, role=role, invited_identifier=identifier)
        return await grant_membership(session, access, invitation, now=now)
    if membership.role is not role:
        raise ConflictError("already_member", f"user_id={user.id} already has role={membership.role}")
    return membership


async def accept_invitation(session: AsyncSession, access: CompanyAccess) -> None:
    """Show the user's name and contacts to the other members, if an invitation was hiding them."""
    membership_id = await session.scalar(
        update(Membership)
        .where(
            Membership.company_id == access.company.id,
            Membership.user_id == access.user.id,
            Membership.invited_identifier.is_not(None),
        )
        .values(invited_identifier=None)
        .returning(Membership.id)
    )
    if membership_id is not None:
        queue_company_update(session, access.company.id)


async def change_client_role(
    session: AsyncSession, access: CompanyAccess, membership: Membership, role: Role, *, now: datetime
) -> None:
    if membership.role not in CLIENT_ROLES or role not in CLIENT_ROLES:
        raise InvalidInputError("invalid_input", f"role={membership.role} cannot change to role={role}")
    if membership.role is not role:
        await require_other_owner(session, access.company, membership)
        membership.role = role
        record_access_change(session, access, membership, ActivityAction.ACCESS_GRANTED, now=now)


async def remove_client(session: AsyncSession, access: CompanyAccess, membership: Membership, *, now: datetime) -> None:
    await require_other_owner(session, access.company, membership)
    await revoke_membership(session, access, membership, now=now)


async def find_client_membership(session: AsyncSession, company_id: UUID, user: User) -> Membership | None:
    memberships = await load_memberships(session, company_id)
    return next((membership for membership in memberships if membership.user_id == user.id), None)


def require_client_account(user: User) -> None:
    if user.staff:
        raise ConflictError("staff_account", "a staff account cannot hold a client role")


async def is_last_owner(session: AsyncSession, membership: Membership) -> bool:
    memberships = await load_memberships(session, membership.company_id)
    return [other.id for other in memberships if other.role is Role.OWNER] == [membership.id]


async def require_other_owner(session: AsyncSession, company: Company, membership: Membership) -> None:
    if await is_last_owner(session, membership):
        raise ConflictError("last_owner", f"company_id={company.id} has no other owner", {"companyName": company.name})
