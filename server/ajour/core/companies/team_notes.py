from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.locks import lock_key
from ajour.core.pagination import RowPage, fetch_page
from ajour.db.team_notes import TeamNote
from ajour.db.users import User
from ajour.domain.errors import ConflictError
from ajour.domain.roles import Permission
from ajour.schemas.base import PageQuery
from ajour.schemas.team_notes import TeamNoteCreate, TeamNoteUpdate


async def get_locked_note(session: AsyncSession, note_id: UUID, user: User) -> TeamNote:
    await lock_key(session, f"team_note:{note_id}")
    note, _ = await get_company_resource(session, TeamNote, note_id, user, Permission.TEAM)
    return note


async def list_notes(session: AsyncSession, query: PageQuery, access: CompanyAccess) -> RowPage[TeamNote]:
    statement = select(TeamNote).where(TeamNote.company_id == access.company.id)
    return await fetch_page(
        session, statement, query, sort_columns=(TeamNote.updated_at, TeamNote.id), is_descending=True
    )


async def create_note(
    session: AsyncSession, note_id: UUID, request: TeamNoteCreate, *, access: CompanyAccess, now: datetime
) -> TeamNote:
    if stored_note := await session.get(TeamNote, note_id):
        return stored_note
    note = TeamNote(id=note_id, company_id=access.company.id, body=request.body, editor=access.user, updated_at=now)
    session.add(note)
    return note


async def update_note(
    session: AsyncSession, note_id: UUID, update: TeamNoteUpdate, *, user: User, now: datetime
) -> TeamNote:
    note = await get_locked_note(session, note_id, user)
    if note.body == update.body:
        return note
    if note.updated_at != update.updated_at:
        raise ConflictError("note_changed", f"note_id={note_id} has changed since updated_at={update.updated_at}")
    note.body, note.editor, note.updated_at = update.body, user, now
    return note


async def delete_note(session: AsyncSession, note_id: UUID, user: User) -> None:
    await session.delete(await get_locked_note(session, note_id, user))
