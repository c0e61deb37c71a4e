"""The membership requests of the API. The role decides whether the client's or the team's rules apply."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.accounts.users import get_or_create_invitee, get_or_create_user
from ajour.core.memberships import clients, team
from ajour.core.memberships.changes import get_managing_permission, lock_company_access, lock_membership
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.errors import NotFoundError
from ajour.domain.identifiers import HIDDEN_IDENTIFIER, normalize_identifier
from ajour.domain.roles import CLIENT_ROLES
from ajour.schemas.memberships import MembershipCreate


async def create_membership(
    session: AsyncSession, company_id: UUID, request: MembershipCreate, actor: User, *, now: datetime
) -> Membership:
    access = await lock_company_access(session, company_id, actor, get_managing_permission(request.role))
    user, identifier = await resolve_user(session, request, actor, now=now)
    if request.role in CLIENT_ROLES:
        return await clients.invite_user(session, access, user, request.role, identifier=identifier, now=now)
    return await team.assign_role(session, access, user, request.role, is_substitute=request.is_substitute, now=now)


async def delete_membership(session: AsyncSession, membership_id: UUID, actor: User, *, now: datetime) -> None:
    membership, access = await lock_membership(session, membership_id, actor)
    remove_member = clients.remove_client if membership.role in CLIENT_ROLES else team.remove_team_member
    await remove_member(session, access, membership, now=now)


async def resolve_user(
    session: AsyncSession, request: MembershipCreate, actor: User, *, now: datetime
) -> tuple[User, str]:
    """Return the user that `request` names, and the identifier to show: only one that `actor` entered."""
    if request.identifier is not None:
        identifier = normalize_identifier(request.identifier)
        get_user = get_or_create_invitee if request.role in CLIENT_ROLES else get_or_create_user
        return await get_user(session, identifier, language=actor.language, now=now), identifier
    user = await session.get(User, request.user_id)
    if user is None or not (user.placeholder_identifier or user.auth_id):
        raise NotFoundError("not_found", f"user_id={request.user_id} not found")
    return user, HIDDEN_IDENTIFIER
