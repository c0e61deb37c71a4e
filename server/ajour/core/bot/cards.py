"""The chat card of a bot job. It is always confidential, because it shows salaries and health data."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.events import get_company_audience, queue_event
from ajour.core.thread import append_message, mark_messages_updated
from ajour.db.bot_jobs import BotJob
from ajour.db.messages import Message
from ajour.domain.messages import MessageKind
from ajour.domain.payroll.kinds import BotJobType

# The message body, for search and previews.
TITLES = {
    BotJobType.NDFL2: "Справка 2-НДФЛ",
    BotJobType.PAYMENTS: "Расчётная ведомость",
    BotJobType.VACATION: "Отпуск",
    BotJobType.SICK: "Больничный",
}


async def post_job_card(session: AsyncSession, access: CompanyAccess, job: BotJob, *, now: datetime) -> None:
    message = Message(
        company_id=job.company_id,
        kind=MessageKind.BOT,
        author_id=access.user.id,
        author_role=access.role,
        body=" · ".join(filter(None, [TITLES[job.type], job.employee_name])),
        is_confidential=True,
        bot_job_id=job.id,
    )
    await append_message(session, message, now=now)
    queue_job_event(session, job)


async def publish_job_updates(session: AsyncSession, jobs: Sequence[BotJob], *, now: datetime) -> None:
    await mark_messages_updated(session, Message.bot_job_id.in_([job.id for job in jobs]), now=now)
    for job in jobs:
        queue_job_event(session, job)


def queue_job_event(session: AsyncSession, job: BotJob) -> None:
    queue_event(session, "botjob:update", job, audience=get_company_audience(job.company_id, is_confidential=True))
