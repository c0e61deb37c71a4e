"""Sends the sample conversations, and marks as read everything but the last messages of today."""

from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from sqlalchemy import select

from ajour.core.access import CompanyAccess
from ajour.core.chat.read_markers import advance_read_marker
from ajour.core.chat.sending import send_message
from ajour.db.companies import Company, Membership
from ajour.db.messages import Message
from ajour.domain.companies import CompanyState
from ajour.domain.dates import get_local_date
from ajour.domain.messages import TaskState
from ajour.schemas.attachments import AttachmentInput
from ajour.schemas.chat import SendMessageRequest
from dev.seed.context import SeedContext
from dev.seed.conversations import CONVERSATIONS, Exchange, Line
from dev.seed.documents import upload_sample_document

LINE_INTERVAL = timedelta(minutes=4)
# Every member has read what is older than this.
UNREAD_PERIOD = timedelta(hours=3)


async def seed_chat(context: SeedContext) -> None:
    for company_key, exchanges in CONVERSATIONS.items():
        for exchange in exchanges:
            schedule_exchange(context, company_key, exchange)
        company = context.companies[company_key]
        context.schedule_step(context.now - UNREAD_PERIOD, partial(mark_thread_read, context, company))


def schedule_exchange(context: SeedContext, company_key: str, exchange: Exchange) -> None:
    messages: list[Message] = []

    async def send_line(line: Line, moment: datetime) -> None:
        access = await context.get_access(company_key, line.author)
        request = await build_request(context, access, line, moment)
        request.is_confidential = exchange.is_confidential
        request.reply_to_id = messages[0].id if line.is_reply else None
        if line.closes_task:
            messages[0].task_state, messages[0].task_closed_by_id = TaskState.DONE, access.user.id
        # A company that is suspended now was active at `moment`.
        current_state, access.company.state = access.company.state, CompanyState.ACTIVE
        await context.session.flush()
        messages.append(await send_message(context.session, access, request, now=moment))
        access.company.state = current_state
        await advance_read_marker(context.session, messages[-1].created_at, access)

    if exchange.local_time is None:
        start = context.now - timedelta(minutes=exchange.minutes_ago) - LINE_INTERVAL * (len(exchange.lines) - 1)
    else:
        start = context.get_past_time(exchange.days_ago, exchange.local_time)
    for index, line in enumerate(exchange.lines):
        context.schedule_step(start + LINE_INTERVAL * index, partial(send_line, line))


async def build_request(
    context: SeedContext, access: CompanyAccess, line: Line, moment: datetime
) -> SendMessageRequest:
    attachments = []
    for document in line.documents:
        media = await upload_sample_document(context, access, document, moment)
        attachments.append(AttachmentInput(media_id=media.id, doc_type=document.doc_type))
    sent_on = get_local_date(moment, access.company.time_zone)
    return SendMessageRequest(
        company_id=access.company.id,
        client_temp_id=str(uuid4()),
        body=line.body,
        attachments=attachments,
        is_task=line.due_in_days is not None,
        task_due=None if line.due_in_days is None else sent_on + timedelta(days=line.due_in_days),
        task_topic=line.topic,
    )


async def mark_thread_read(context: SeedContext, company: Company, moment: datetime) -> None:
    for membership in await context.session.scalars(select(Membership).where(Membership.company_id == company.id)):
        await advance_read_marker(context.session, moment, CompanyAccess(company, membership.user, membership.role))
