"""The requests of the month that is being closed, in every state."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from ajour.core.chat.sending import send_message
from ajour.core.document_requests.operations import cancel_document_request, create_document_request
from ajour.core.documents.review import update_attachment
from ajour.db.document_requests import DocumentRequest
from ajour.domain.document_requests import RequestState
from ajour.domain.documents import DocType, ReviewState
from ajour.schemas.attachments import AttachmentInput, AttachmentUpdate
from ajour.schemas.chat import SendMessageRequest
from ajour.schemas.document_requests import DocumentRequestCreate
from dev.seed.context import SeedContext
from dev.seed.documents import WORDING, SampleDocument, upload_sample_document

TERM = timedelta(days=7)
ANSWER_DELAY = timedelta(minutes=25)
REVIEWS = {
    RequestState.CLOSED: AttachmentUpdate(review_state=ReviewState.ACCEPTED),
    RequestState.RETURNED: AttachmentUpdate(review_state=ReviewState.RETURNED, return_reason="Печать обрезана"),
}


@dataclass(frozen=True)
class SampleRequest:
    days_ago: int
    state: RequestState
    doc_type: DocType
    counterparty: str
    item_name: str
    amount_kopecks: int
    company_key: str = "coffee"


REQUESTS = [
    SampleRequest(16, RequestState.CLOSED, DocType.ACT, "Невская недвижимость", "Аренда помещения", 84_000_00),
    SampleRequest(15, RequestState.CLOSED, DocType.WAYBILL, "Пекарня на Мойке", "Выпечка за месяц", 46_320_00),
    SampleRequest(14, RequestState.CANCELLED, DocType.ACT, "ПринтПойнт", "Печать меню", 6_900_00),
    SampleRequest(13, RequestState.CLOSED, DocType.ACT, "Эспрессо Сервис", "Ремонт кофемашины", 18_500_00),
    SampleRequest(11, RequestState.CLOSED, DocType.WAYBILL, "ПакЛайн", "Упаковка", 17_100_00),
    SampleRequest(10, RequestState.CLOSED, DocType.ACT, "Балтсвязь", "Интернет и телефония", 3_400_00),
    SampleRequest(8, RequestState.CLOSED, DocType.ACT, "ЭкоВывоз", "Вывоз отходов", 4_750_00),
    SampleRequest(5, RequestState.RETURNED, DocType.WAYBILL, "Молочный двор", "Молоко и сливки", 31_780_00),
    SampleRequest(3, RequestState.OPEN, DocType.ACT, "КлинПро", "Уборка зала", 12_000_00),
    SampleRequest(2, RequestState.ANSWERED, DocType.WAYBILL, "Чайная гильдия", "Чай листовой", 9_860_00),
    SampleRequest(9, RequestState.OPEN, DocType.ACT, "Монолит-Север", "Монтаж", 640_000_00, "construction"),
]


async def seed_document_requests(context: SeedContext) -> None:
    for index, sample in enumerate(REQUESTS, start=1):
        request_id = UUID(int=index, version=4)
        created_at = context.get_past_time(sample.days_ago, "13:05")
        context.schedule_step(created_at, partial(create_request, context, sample, request_id))
        if sample.state is RequestState.CANCELLED:
            context.schedule_step(created_at + ANSWER_DELAY, partial(cancel_request, context, sample, request_id))
        elif sample.state is not RequestState.OPEN:
            context.schedule_step(created_at + ANSWER_DELAY, partial(answer_request, context, sample, request_id))


async def create_request(context: SeedContext, sample: SampleRequest, request_id: UUID, moment: datetime) -> None:
    last_month_end = context.today.replace(day=1) - timedelta(days=1)
    fields = DocumentRequestCreate(
        title=f"{WORDING[sample.doc_type][0]} от ООО «{sample.counterparty}»",
        doc_type=sample.doc_type,
        month=last_month_end,
        due_date=moment.date() + TERM,
        counterparty=sample.counterparty,
        amount_kopecks=sample.amount_kopecks,
        paid_on=last_month_end.replace(day=18) if sample.state is RequestState.OPEN else None,
    )
    access = await context.get_access(sample.company_key, "primary")
    await create_document_request(context.session, access, fields, request_id=request_id, now=moment)


async def cancel_request(context: SeedContext, sample: SampleRequest, request_id: UUID, moment: datetime) -> None:
    request = await context.session.get_one(DocumentRequest, request_id)
    access = await context.get_access(sample.company_key, "primary")
    await cancel_document_request(context.session, access, request, now=moment)


async def answer_request(context: SeedContext, sample: SampleRequest, request_id: UUID, moment: datetime) -> None:
    access = await context.get_access(sample.company_key, "owner")
    items = [(sample.item_name, 1, sample.amount_kopecks)]
    document = SampleDocument(sample.doc_type, f"{moment:%m%d}", sample.counterparty, items)
    media = await upload_sample_document(context, access, document, moment)
    answer = SendMessageRequest(
        company_id=access.company.id,
        client_temp_id=str(uuid4()),
        attachments=[AttachmentInput(media_id=media.id)],
        document_request_id=request_id,
    )
    message = await send_message(context.session, access, answer, now=moment)
    if review := REVIEWS.get(sample.state):
        await update_attachment(
            context.session, message.attachments[0].id, review, context.users["primary"], now=moment
        )
