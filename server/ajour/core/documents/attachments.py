"""Turns the uploads that a message names into its attachments."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.activity import record_activity
from ajour.core.media import claim_upload
from ajour.core.thread import mark_messages_updated
from ajour.db.attachments import Attachment
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import get_local_date
from ajour.domain.documents import ReviewState
from ajour.domain.roles import Permission
from ajour.schemas.attachments import MessageFiles


async def get_attachment(
    session: AsyncSession, attachment_id: UUID, user: User, permission: Permission
) -> tuple[Attachment, CompanyAccess]:
    attachment, access = await get_company_resource(session, Attachment, attachment_id, user, permission)
    access.require_audience(is_confidential=attachment.is_confidential)
    return attachment, access


async def create_attachments(
    session: AsyncSession,
    access: CompanyAccess,
    files: MessageFiles,
    *,
    returned: Attachment | None,
    is_confidential: bool,
    now: datetime,
) -> list[Attachment]:
    """Return the rows for `Message.attachments` of a new message. The caller holds the company's lock."""
    attachments = [
        Attachment(
            id=uuid4(),
            company_id=access.company.id,
            media=await claim_upload(session, file.media_id, access, is_confidential=is_confidential),
            position=position,
            doc_type=file.doc_type,
            document_date=get_local_date(now, access.company.time_zone),
            # The team reviews what the client sends, not its own files.
            review_state=ReviewState.ACCEPTED if access.has_permission(Permission.TEAM) else ReviewState.RECEIVED,
            created_at=now,
        )
        for position, file in enumerate(files.attachments)
    ]
    if not attachments:
        return []
    if returned is not None:
        await replace_returned_attachment(session, returned, attachments[0], now=now)
    originals = await session.scalars(select_copies(attachments).where(Attachment.duplicate_of_id.is_(None)))
    flag_duplicates([*originals, *attachments])
    for attachment in attachments:
        record_document_activity(session, access, ActivityAction.DOCUMENT_SENT, attachment, now)
    return attachments


async def find_returned_attachment(
    session: AsyncSession, access: CompanyAccess, attachment_id: UUID | None
) -> Attachment | None:
    """Return None if the team accepted or removed it while its replacement was queued, which is still delivered."""
    if attachment_id is None:
        return None
    returned = await session.scalar(
        select(Attachment).filter_by(id=attachment_id, company_id=access.company.id, review_state=ReviewState.RETURNED)
    )
    if returned is not None:
        access.require_audience(is_confidential=returned.is_confidential)
    return returned


async def replace_returned_attachment(
    session: AsyncSession, returned: Attachment, replacement: Attachment, *, now: datetime
) -> None:
    """Mark `returned` as sent again, and give `replacement` the details that the team entered for it."""
    returned.is_replaced = True
    replacement.doc_type = replacement.doc_type or returned.doc_type
    replacement.document_date = returned.document_date
    replacement.counterparty = returned.counterparty
    replacement.amount_kopecks = returned.amount_kopecks
    await mark_messages_updated(session, Message.id == returned.message_id, now=now)


def select_copies(attachments: list[Attachment]) -> Select[Attachment]:
    """Select the company's stored attachments with the content of one of `attachments`, in the order of sending."""
    checksums = {attachment.media.sha256 for attachment in attachments}
    return (
        select(Attachment)
        .join(Media)
        .join(Message, Message.id == Attachment.message_id)
        .where(Media.company_id == attachments[0].company_id, Media.sha256.in_(checksums))
        .order_by(Message.created_at, Attachment.position)
        .execution_options(populate_existing=True)
    )


def flag_duplicates(attachments: list[Attachment]) -> None:
    """Link each of `attachments` to its first earlier copy. A link never reveals a confidential file."""
    for index, attachment in enumerate(attachments):
        original_ids = (
            earlier.id
            for earlier in attachments[:index]
            if earlier.media.sha256 == attachment.media.sha256
            and (attachment.is_confidential or not earlier.is_confidential)
        )
        attachment.duplicate_of_id = next(original_ids, None)


def record_document_activity(
    session: AsyncSession, access: CompanyAccess, action: ActivityAction, attachment: Attachment, now: datetime
) -> None:
    record_activity(
        session,
        access,
        action,
        now=now,
        subject=attachment.file_name,
        resource_id=attachment.id,
        amount_kopecks=attachment.amount_kopecks,
        reason=attachment.return_reason if action is ActivityAction.DOCUMENT_RETURNED else None,
    )
