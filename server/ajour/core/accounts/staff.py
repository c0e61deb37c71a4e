"""The accounting firm's staff accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import require_manager
from ajour.core.accounts.users import get_or_create_user, lock_roles
from ajour.core.auth_sessions import revoke_all_auth_sessions
from ajour.core.events import queue_reconnect
from ajour.core.memberships.queries import load_user_memberships
from ajour.core.memberships.team import remove_from_all_teams, select_company_count
from ajour.core.pagination import fetch_page
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.errors import ConflictError, NotFoundError
from ajour.domain.identifiers import normalize_identifier
from ajour.domain.language import Language
from ajour.schemas.base import Page
from ajour.schemas.staff import StaffCreate, StaffQuery, StaffResponse
from ajour.schemas.users import UserContact


async def list_staff(session: AsyncSession, query: StaffQuery) -> Page[StaffResponse]:
    statement = select(User).where(
        User.staff_role.is_not(None), build_search_filter(query.query, User.display_name, User.phone, User.email)
    )
    page = await fetch_page(session, statement, query, sort_columns=(User.display_name, User.id), is_descending=False)
    user_ids = [user.id for user in page.items]
    result = await session.execute(select(User.id, select_company_count().label("total")).where(User.id.in_(user_ids)))
    company_counts = {row.id: row.total for row in result}
    items = [
        StaffResponse(
            **dict(UserContact.model_validate(user)), staff_role=user.staff_role, company_count=company_counts[user.id]
        )
        for user in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def create_staff(session: AsyncSession, request: StaffCreate, *, now: datetime) -> User:
    """Make the account of `request.identifier` staff. Repeating the request returns the stored account."""
    identifier = normalize_identifier(request.identifier)
    await lock_roles(session)
    user = await get_or_create_user(session, identifier, language=Language.RUSSIAN, now=now)
    if user.staff_role is request.staff_role:
        return user
    if user.staff:
        raise ConflictError("already_staff", f"{identifier} already has staff_role={user.staff_role}")
    if await load_user_memberships(session, user.id):
        raise ConflictError("client_account", f"{identifier} has a client role in a company")
    user.staff_role, user.display_name = request.staff_role, request.display_name
    queue_reconnect(session, user.id)
    return user


async def deactivate_staff(session: AsyncSession, user_id: UUID, manager: User, *, now: datetime) -> None:
    """Reassign the user's team roles, revoke their sessions and clear their `staff_role`. The account stays."""
    await lock_roles(session)
    await session.refresh(manager)  # Of two managers who deactivate each other, the second is refused.
    require_manager(manager)
    user = await session.get(User, user_id)
    if user is None or not user.staff:
        raise NotFoundError("not_found", f"staff user_id={user_id} not found")
    if user.id == manager.id:
        raise ConflictError("own_staff_account", "a manager cannot deactivate their own account")
    await remove_from_all_teams(session, user, manager, now=now)
    user.staff_role = None
    await revoke_all_auth_sessions(session, user)
