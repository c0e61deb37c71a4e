"""Tasks: the messages that have a task state."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import build_access_filter, build_not_found_error, get_company_access, get_company_resource
from ajour.core.locks import lock_company
from ajour.core.pagination import SortColumn, fetch_page
from ajour.core.thread import mark_messages_updated
from ajour.db.companies import Company, Membership
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.messages import TaskState
from ajour.domain.roles import Permission
from ajour.schemas.base import MAX_YEAR, Page
from ajour.schemas.messages import MessageResponse
from ajour.schemas.tasks import TaskListQuery, TaskResponse, TaskUpdate

AFTER_EVERY_DUE_DATE = date(MAX_YEAR + 1, 1, 1)

SORT_COLUMNS: dict[TaskState, list[SortColumn]] = {
    TaskState.OPEN: [func.coalesce(Message.task_due, AFTER_EVERY_DUE_DATE), Message.created_at, Message.id],
    TaskState.DONE: [Message.updated_at, Message.id],
}


async def list_tasks(session: AsyncSession, query: TaskListQuery, user: User) -> Page[TaskResponse]:
    """List open tasks with the earliest due date first, or done tasks with the latest change first."""
    statement = select(Message).where(
        Message.task_state == query.state,
        Message.deleted_at.is_(None),
        build_access_filter(user, Message.company_id, Message.is_confidential),
    )
    if query.company_id is not None:
        await get_company_access(session, query.company_id, user, Permission.MEMBER)
        statement = statement.where(Message.company_id == query.company_id)
    if query.is_mine:
        statement = statement.where(build_assignee_filter(user))
    page = await fetch_page(
        session, statement, query, sort_columns=SORT_COLUMNS[query.state], is_descending=query.state is TaskState.DONE
    )
    company_ids = {task.company_id for task in page.items}
    rows = await session.execute(select(Company.id, Company.name, Company.time_zone).where(Company.id.in_(company_ids)))
    companies = {row.id: row for row in rows}
    items = [
        TaskResponse(
            **dict(MessageResponse.model_validate(task)),
            company_name=companies[task.company_id].name,
            company_time_zone=companies[task.company_id].time_zone,
        )
        for task in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def update_task(
    session: AsyncSession, task_id: UUID, update: TaskUpdate, *, user: User, now: datetime
) -> Message:
    task, access = await get_company_resource(session, Message, task_id, user, Permission.TEAM)
    await lock_company(session, access.company)
    await session.refresh(task)  # A concurrent change may have committed before the lock was acquired.
    if not task.is_task or task.deleted_at is not None:
        raise build_not_found_error(Message, task_id)
    if update.assignee_role is not None:
        task.assignee_role = update.assignee_role
    if update.state is not None and update.state is not task.task_state:
        task.task_state = update.state
        task.task_closed_by = user if update.state is TaskState.DONE else None
    await mark_messages_updated(session, Message.id == task_id, now=now)
    return task


def build_assignee_filter(user: User) -> ColumnElement[bool]:
    """Match the tasks that are assigned to a role which `user` holds in the task's company."""
    memberships = select(Membership.id).where(
        Membership.user_id == user.id,
        Membership.company_id == Message.company_id,
        Membership.role == Message.assignee_role,
    )
    return memberships.exists()
