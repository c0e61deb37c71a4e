"""Changes to an account that also change its memberships: a new identifier, and deletion."""

from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.accounts.profile import remove_photo
from ajour.core.accounts.users import lock_roles
from ajour.core.auth_sessions import revoke_all_auth_sessions
from ajour.core.companies.details import queue_company_update
from ajour.core.events import queue_reconnect
from ajour.core.memberships.changes import lock_company_access, revoke_membership
from ajour.core.memberships.clients import find_client_membership, is_last_owner, remove_client
from ajour.core.memberships.queries import load_user_memberships
from ajour.db.companies import Membership
from ajour.db.users import User
from ajour.domain.companies import CompanyState
from ajour.domain.errors import ConflictError
from ajour.domain.identifiers import is_email
from ajour.domain.roles import Permission, Role


async def attach_identifier(session: AsyncSession, user: User, identifier: str) -> None:
    """Set the phone number or e-mail address that `user` has proved to own, and take over its invitations."""
    await lock_roles(session)
    await session.refresh(user)
    holder = await session.scalar(select(User).where(or_(User.phone == identifier, User.email == identifier)))
    if holder is not None and holder.id != user.id:
        await merge_unused_account(session, holder, user)
    if is_email(identifier):
        user.email = identifier
    else:
        user.phone = identifier


async def merge_unused_account(session: AsyncSession, source: User, target: User) -> None:
    memberships = await load_user_memberships(session, source.id)
    is_unused = not source.display_name and all(membership.invited_identifier for membership in memberships)
    if not is_unused or (target.staff and memberships):
        raise ConflictError("identifier_taken", "identifier belongs to another account")
    for invitation in memberships:
        await transfer_invitation(session, invitation, target)
    await erase_personal_details(session, source)


async def transfer_invitation(session: AsyncSession, invitation: Membership, user: User) -> None:
    membership = await find_client_membership(session, invitation.company_id, user)
    if membership is None:
        invitation.user = user
    else:
        if invitation.role is Role.OWNER:
            membership.role = Role.OWNER
        await session.delete(invitation)
    queue_reconnect(session, user.id)
    queue_company_update(session, invitation.company_id)


async def delete_account(session: AsyncSession, user: User, *, now: datetime) -> None:
    """Erase the user's personal details and access. Their messages and decisions stay, without a name."""
    await lock_roles(session)
    await session.refresh(user)
    if user.staff:
        raise ConflictError("own_staff_account", "a staff account must be deactivated before it is deleted")
    for membership in await load_user_memberships(session, user.id):
        access = await lock_company_access(session, membership.company_id, user, Permission.MEMBER)
        if access.company.state is CompanyState.PENDING and await is_last_owner(session, membership):
            # A pending company without an owner is a withdrawn application.
            await revoke_membership(session, access, membership, now=now)
        else:
            await remove_client(session, access, membership, now=now)
    await erase_personal_details(session, user)


async def erase_personal_details(session: AsyncSession, user: User) -> None:
    await remove_photo(session, user)
    user.display_name = ""
    user.phone = user.email = None
    await session.flush()  # Frees the unique identifiers before another row takes them.
    await revoke_all_auth_sessions(session, user)
