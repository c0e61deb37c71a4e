"""What the team does with a sent document: describe, accept, return and remove it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, build_not_found_error
from ajour.core.document_requests.answers import update_answered_request
from ajour.core.documents.attachments import flag_duplicates, get_attachment, record_document_activity, select_copies
from ajour.core.locks import lock_company
from ajour.core.thread import append_message, build_system_message, mark_messages_updated
from ajour.db.attachments import Attachment
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.documents import MediaVisibility
from ajour.domain.errors import ConflictError
from ajour.domain.roles import Permission
from ajour.schemas.attachments import AttachmentUpdate

DETAIL_FIELDS = {"doc_type", "document_date", "counterparty", "amount_kopecks"}


async def update_attachment(
    session: AsyncSession, attachment_id: UUID, update: AttachmentUpdate, user: User, *, now: datetime
) -> Attachment:
    attachment, access = await lock_attachment(session, attachment_id, user)
    is_repeated_review = (attachment.review_state, attachment.return_reason) == (
        update.review_state,
        update.return_reason,
    )
    if update.expected_review_state not in (None, attachment.review_state):
        if is_repeated_review:
            return attachment
        raise ConflictError(
            "review_outdated", f"review_state={attachment.review_state}, expected {update.expected_review_state}"
        )
    for name in update.model_fields_set & DETAIL_FIELDS:
        setattr(attachment, name, getattr(update, name))
    if update.review_state is not None and not is_repeated_review:
        attachment.review_state, attachment.return_reason = update.review_state, update.return_reason
        attachment.is_replaced = False
        await announce_review(session, attachment, access, now)
    await mark_messages_updated(session, Message.id == attachment.message_id, now=now)
    return attachment


async def announce_review(session: AsyncSession, attachment: Attachment, access: CompanyAccess, now: datetime) -> None:
    if attachment.return_reason is None:
        record_document_activity(session, access, ActivityAction.DOCUMENT_ACCEPTED, attachment, now)
    else:
        record_document_activity(session, access, ActivityAction.DOCUMENT_RETURNED, attachment, now)
        message = build_system_message(
            attachment.company_id,
            "document_returned",
            {"fileName": attachment.file_name, "reason": attachment.return_reason},
            is_confidential=attachment.is_confidential,
        )
        await append_message(session, message, now=now)
    await update_answered_request(session, attachment, now=now)


async def remove_attachment(session: AsyncSession, attachment_id: UUID, user: User, *, now: datetime) -> None:
    """Hide the file at once. The media clean-up job deletes its content."""
    attachment, access = await lock_attachment(session, attachment_id, user)
    attachment.media.visibility = MediaVisibility.REMOVED
    record_document_activity(session, access, ActivityAction.DOCUMENT_REMOVED, attachment, now)
    await update_answered_request(session, attachment, now=now)
    await session.delete(attachment)
    copies = list(await session.scalars(select_copies([attachment])))
    flag_duplicates(copies)
    await mark_messages_updated(session, Message.id.in_({row.message_id for row in (attachment, *copies)}), now=now)


async def lock_attachment(session: AsyncSession, attachment_id: UUID, user: User) -> tuple[Attachment, CompanyAccess]:
    _, access = await get_attachment(session, attachment_id, user, Permission.TEAM)
    await lock_company(session, access.company)
    # A colleague's review or removal may have committed before the lock was acquired.
    attachment = await session.get(Attachment, attachment_id, populate_existing=True)
    if attachment is None:
        raise build_not_found_error(Attachment, attachment_id)
    return attachment, access
