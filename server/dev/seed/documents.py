"""Draws sample primary documents, as PDFs and as photos on a desk, and stores them as uploads."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from random import Random

import pypdfium2
from PIL import Image
from reportlab.graphics.shapes import Circle, Drawing, PolyLine, String
from reportlab.lib.colors import HexColor

from ajour.core.access import CompanyAccess
from ajour.core.media import add_media
from ajour.db.media import Media
from ajour.domain.dates import format_date
from ajour.domain.documents import DocType
from ajour.domain.money import format_amount, format_amount_in_words
from ajour.file_formats import pdf_layout
from ajour.file_formats.inspection import inspect_file
from ajour.file_formats.pdf_fonts import BOLD_FONT
from ajour.file_formats.pdf_layout import Column, Field, build_field_line, build_paragraph
from ajour.gateways.worker_process import read_in_worker
from dev.seed.context import SeedContext

# The short title, the full title, and the roles of the counterparty and of the company.
WORDING = {
    DocType.INVOICE: ("Счёт", "Счёт на оплату", "Поставщик", "Покупатель"),
    DocType.ACT: ("Акт", "Акт оказанных услуг", "Исполнитель", "Заказчик"),
    DocType.WAYBILL: ("Накладная", "Товарная накладная", "Поставщик", "Грузополучатель"),
    DocType.CONTRACT: ("Договор", "Договор", "Исполнитель", "Заказчик"),
    DocType.BANK: ("Выписка", "Выписка по счёту", "Банк", "Клиент"),
    DocType.OTHER: ("Чек", "Товарный чек", "Продавец", "Покупатель"),
}
ITEM_COLUMNS = [
    Column("№", 10),
    Column("Наименование", 92),
    Column("Кол-во", 20, "RIGHT"),
    Column("Цена", 28, "RIGHT"),
    Column("Сумма", 30, "RIGHT"),
]
INK_COLOR = HexColor("#3450B5")
DESK_COLORS = ["#B9A58B", "#8E9BA7", "#9C8268", "#7F8C83"]
PHOTO_SIZE = (780, 1040)


@dataclass(frozen=True)
class SampleDocument:
    doc_type: DocType
    number: int | str
    counterparty: str
    # Name, quantity and price in kopecks.
    items: Sequence[tuple[str, int, int]]
    is_photo: bool = False

    @property
    def total_kopecks(self) -> int:
        return sum(quantity * price_kopecks for _, quantity, price_kopecks in self.items)


async def upload_sample_document(
    context: SeedContext, access: CompanyAccess, document: SampleDocument, moment: datetime
) -> Media:
    pdf = render_document(document, f"{access.company.name}, ИНН {access.company.inn}", moment.date())
    name = f"{WORDING[document.doc_type][0]} № {document.number}"
    if document.is_photo:
        return await upload_file(context, access, f"{name}.jpg", render_photo(pdf, Random(name)))
    return await upload_file(context, access, f"{name}.pdf", pdf)


async def upload_text_document(
    context: SeedContext, access: CompanyAccess, title: str, paragraphs: Sequence[str]
) -> Media:
    pdf = pdf_layout.render_pdf(
        title, [build_paragraph(title, pdf_layout.TITLE_STYLE), *map(build_paragraph, paragraphs)]
    )
    return await upload_file(context, access, f"{title}.pdf", pdf)


async def upload_file(context: SeedContext, access: CompanyAccess, file_name: str, content: bytes) -> Media:
    media = await add_media(
        context.session,
        context.services,
        BytesIO(content),
        await read_in_worker(inspect_file, BytesIO(content)),
        file_name=file_name,
        company_id=access.company.id,
        uploader_id=access.user.id,
    )
    await context.session.flush()
    return media


def render_document(document: SampleDocument, recipient: str, issue_date: date) -> bytes:
    _, full_title, issuer_role, recipient_role = WORDING[document.doc_type]
    title = f"{full_title} № {document.number} от {format_date(issue_date)}"
    rows = [
        [str(number), name, str(quantity), format_amount(price), format_amount(quantity * price)]
        for number, (name, quantity, price) in enumerate(document.items, start=1)
    ]
    total_row = ["", "Итого", "", "", format_amount(document.total_kopecks)]
    flowables = [
        build_paragraph(title, pdf_layout.TITLE_STYLE),
        build_field_line(Field(issuer_role, document.counterparty)),
        build_field_line(Field(recipient_role, recipient)),
        pdf_layout.build_table(ITEM_COLUMNS, rows, total_row=total_row),
        build_paragraph(f"Всего на сумму: {format_amount_in_words(document.total_kopecks)}"),
        pdf_layout.build_signature_line(recipient_role),
        pdf_layout.build_signature_line(issuer_role),
        draw_stamp(document.counterparty),
    ]
    return pdf_layout.render_pdf(title, flowables)


def draw_stamp(company_name: str) -> Drawing:
    drawing = Drawing(300, 90)
    for radius in (52, 47):
        drawing.add(Circle(120, 60, radius, fillColor=None, strokeColor=INK_COLOR, strokeWidth=1.5))
    drawing.add(String(120, 58, company_name, fontName=BOLD_FONT, fontSize=6, fillColor=INK_COLOR, textAnchor="middle"))
    drawing.add(PolyLine([170, 102, 182, 122, 184, 100, 196, 116, 200, 103, 232, 112], strokeColor=INK_COLOR))
    return drawing


def render_photo(pdf: bytes, random: Random) -> bytes:
    with pypdfium2.PdfDocument(pdf) as document:
        sheet = document[0].render(scale=1.1, fill_color=(250, 249, 245, 255)).to_pil().convert("RGBA")
    sheet = sheet.rotate(random.uniform(-4, 4), Image.Resampling.BILINEAR, expand=True)
    photo = Image.new("RGB", PHOTO_SIZE, random.choice(DESK_COLORS))
    photo.paste(sheet, ((photo.width - sheet.width) // 2, (photo.height - sheet.height) // 2), sheet)
    buffer = BytesIO()
    photo.save(buffer, "JPEG", quality=85)
    return buffer.getvalue()
