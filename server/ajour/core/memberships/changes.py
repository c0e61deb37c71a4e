"""The writes that every access change goes through: each is logged, announced and applied to open sockets."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_access, get_company_resource
from ajour.core.accounts.users import lock_roles
from ajour.core.activity import record_activity
from ajour.core.companies.details import queue_company_update
from ajour.core.events import queue_reconnect
from ajour.core.locks import lock_company
from ajour.core.memberships.queries import load_memberships
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.companies import MAX_MEMBERSHIP_COUNT
from ajour.domain.errors import ConflictError
from ajour.domain.identifiers import mask_identifier
from ajour.domain.roles import CLIENT_ROLES, Permission, Role


def get_managing_permission(role: Role) -> Permission:
    return Permission.OWNER if role in CLIENT_ROLES else Permission.MANAGER


async def lock_company_access(
    session: AsyncSession, company_id: UUID, user: User, permission: Permission
) -> CompanyAccess:
    """Check access under the lock, so that a user who was removed concurrently cannot act."""
    await lock_roles(session)
    await session.refresh(user)
    access = await get_company_access(session, company_id, user, permission)
    await lock_company(session, access.company)
    return access


async def lock_membership(session: AsyncSession, membership_id: UUID, user: User) -> tuple[Membership, CompanyAccess]:
    """Return a membership that `user` may change."""
    await lock_roles(session)
    membership, _ = await get_company_resource(session, Membership, membership_id, user, Permission.MEMBER)
    permission = get_managing_permission(membership.role)
    return membership, await lock_company_access(session, membership.company_id, user, permission)


async def grant_membership(
    session: AsyncSession, access: CompanyAccess, membership: Membership, *, now: datetime
) -> Membership:
    if len(await load_memberships(session, access.company.id)) >= MAX_MEMBERSHIP_COUNT:
        raise ConflictError("too_many_members", f"company already has {MAX_MEMBERSHIP_COUNT} memberships")
    membership.company_id, membership.created_at = access.company.id, now
    session.add(membership)
    await session.flush()
    record_access_change(session, access, membership, ActivityAction.ACCESS_GRANTED, now=now)
    return membership


async def revoke_membership(
    session: AsyncSession, access: CompanyAccess, membership: Membership, *, now: datetime
) -> None:
    record_access_change(session, access, membership, ActivityAction.ACCESS_REVOKED, now=now)
    await session.delete(membership)


def record_access_change(
    session: AsyncSession, access: CompanyAccess, membership: Membership, action: ActivityAction, *, now: datetime
) -> None:
    subject = mask_identifier(membership.invited_identifier) if membership.invited_identifier else ""
    record_activity(session, access, action, now=now, subject=subject, membership=membership)
    queue_reconnect(session, membership.user_id)
    queue_company_update(session, membership.company_id)
