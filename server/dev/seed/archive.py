"""Documents that the clients sent, in every review state."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from ajour.core.chat.sending import send_message
from ajour.core.documents.review import update_attachment
from ajour.domain.documents import DocType, ReviewState
from ajour.schemas.attachments import AttachmentInput, AttachmentUpdate
from ajour.schemas.chat import SendMessageRequest
from dev.seed.context import SeedContext
from dev.seed.documents import SampleDocument, upload_sample_document

REVIEW_DELAY = timedelta(minutes=50)

BEANS = [("Кофе в зёрнах «Бразилия Сантос», 1 кг", 36, 1850_00), ("Кофе в зёрнах «Эфиопия», 1 кг", 12, 2640_00)]
MILK = [("Молоко 3,2%, 1 л", 240, 92_00), ("Сливки 10%, 1 л", 30, 210_00), ("Напиток овсяный, 1 л", 20, 170_00)]
RENT = [("Аренда помещения 56 м² за месяц", 1, 84000_00)]
CLEANING = [("Ежедневная уборка зала", 20, 450_00), ("Мойка витрин", 2, 1500_00)]
CUPS = [("Стакан бумажный 300 мл", 2000, 6_40), ("Крышка для стакана", 2000, 2_15)]
CEMENT = [("Цемент М500, 50 кг", 180, 565_00), ("Арматура А500С 12 мм, т", 3, 61400_00)]
FREIGHT = [("Перевозка груза Санкт-Петербург — Тверь", 2, 38500_00)]


@dataclass(frozen=True)
class SentDocument:
    days_ago: int
    local_time: str
    body: str
    document: SampleDocument
    is_reviewed: bool = True
    return_reason: str | None = None
    sender_key: str = "owner"
    company_key: str = "coffee"


SENT_DOCUMENTS = [
    SentDocument(
        44, "11:20", "Продлили аренду", SampleDocument(DocType.CONTRACT, "14-А", "Невская недвижимость", RENT)
    ),
    SentDocument(26, "10:05", "", SampleDocument(DocType.INVOICE, 392, "Арабика Трейд", BEANS)),
    SentDocument(20, "17:42", "Акт за уборку", SampleDocument(DocType.ACT, 211, "КлинПро", CLEANING, is_photo=True)),
    SentDocument(6, "12:31", "Зерно привезли", SampleDocument(DocType.WAYBILL, 1207, "Арабика Трейд", BEANS)),
    SentDocument(
        4,
        "09:48",
        "Утренняя поставка молока",
        SampleDocument(DocType.WAYBILL, 5531, "Молочный двор", MILK, is_photo=True),
        return_reason="Нет подписи получателя",
        sender_key="employee",
    ),
    SentDocument(
        2,
        "15:10",
        "Купили стаканы",
        SampleDocument(DocType.OTHER, 64, "ПакЛайн", CUPS, is_photo=True),
        is_reviewed=False,
    ),
    SentDocument(
        2,
        "08:15",
        "Материалы для объекта на Лесной",
        SampleDocument(DocType.WAYBILL, 3318, "Балтцемент", CEMENT),
        is_reviewed=False,
        sender_key="builder",
        company_key="construction",
    ),
    SentDocument(
        1,
        "16:27",
        "",
        SampleDocument(DocType.ACT, 97, "Ладога Транс", FREIGHT),
        is_reviewed=False,
        sender_key="builder",
        company_key="parts",
    ),
]


async def seed_archive(context: SeedContext) -> None:
    for sent_document in SENT_DOCUMENTS:
        schedule_document(context, sent_document)


def schedule_document(context: SeedContext, sent: SentDocument) -> None:
    attachment_ids: list[UUID] = []

    async def send_document(moment: datetime) -> None:
        access = await context.get_access(sent.company_key, sent.sender_key)
        media = await upload_sample_document(context, access, sent.document, moment)
        request = SendMessageRequest(
            company_id=access.company.id,
            client_temp_id=str(uuid4()),
            body=sent.body,
            attachments=[AttachmentInput(media_id=media.id)],
        )
        message = await send_message(context.session, access, request, now=moment)
        attachment_ids.append(message.attachments[0].id)

    async def review_document(moment: datetime) -> None:
        update = AttachmentUpdate(
            doc_type=sent.document.doc_type,
            counterparty=sent.document.counterparty,
            amount_kopecks=sent.document.total_kopecks,
            review_state=ReviewState.RETURNED if sent.return_reason else ReviewState.ACCEPTED,
            return_reason=sent.return_reason,
        )
        await update_attachment(context.session, attachment_ids[0], update, context.users["primary"], now=moment)

    sent_at = context.get_past_time(sent.days_ago, sent.local_time)
    context.schedule_step(sent_at, send_document)
    if sent.is_reviewed:
        context.schedule_step(sent_at + REVIEW_DELAY, review_document)
