"""Form 0401060, the payment order of Bank of Russia regulation 762-П. Sizes are in millimetres."""

from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib import colors
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, KeepInFrame

from ajour.domain.dates import format_date
from ajour.domain.money import KOPECKS_PER_RUBLE, format_amount_in_words
from ajour.file_formats.bank.instruction import (
    EMPTY_BUDGET_FIELD,
    OPERATION_CODE,
    PRIORITY,
    BudgetFields,
    Party,
    PaymentInstruction,
    flatten_text,
)
from ajour.file_formats.pdf_fonts import BOLD_FONT
from ajour.file_formats.pdf_layout import CELL_STYLE, CONTENT_WIDTH, LINE_WIDTH_POINTS, build_paragraph, render_pdf

FORM_HEIGHT = 205
PADDING = 0.6

VALUE_STYLE = ParagraphStyle("order_value", CELL_STYLE, fontSize=9, leading=10.5)
CENTERED_STYLE = ParagraphStyle("order_centered", VALUE_STYLE, alignment=TA_CENTER)
CAPTION_STYLE = ParagraphStyle("order_caption", CENTERED_STYLE, fontSize=8)
NUMBER_STYLE = ParagraphStyle("order_number", VALUE_STYLE, fontName=BOLD_FONT, fontSize=11.5, leading=14)


@dataclass(frozen=True)
class Box:
    """A field at its position from the form's top left corner. `borders` has the initials of the sides to draw."""

    left: float
    top: float
    width: float
    height: float
    text: str = ""
    borders: str = ""
    style: ParagraphStyle = VALUE_STYLE


def render_order_form(instruction: PaymentInstruction) -> bytes:
    boxes = [
        *_build_heading(instruction),
        *_build_amount(instruction.amount_kopecks),
        *_build_party(instruction.payer, "Плательщик", top=46),
        *_build_account(instruction.payer.account, top=61, value_borders=""),
        *_build_bank(instruction.payer, "Банк плательщика", top=76),
        *_build_bank(instruction.payee, "Банк получателя", top=91),
        Box(115, 91, 65, 0, borders="T"),
        *_build_party(instruction.payee, "Получатель", top=106),
        *_build_account(instruction.payee.account, top=106, value_borders="B"),
        *_build_codes(instruction.budget),
        *_build_budget_fields(instruction.budget),
        *_build_footer(instruction.purpose),
    ]
    title = f"Платёжное поручение № {instruction.number} от {format_date(instruction.document_date)}"
    return render_pdf(title, [_BoxForm(boxes)])


def _build_heading(instruction: PaymentInstruction) -> list[Box]:
    return [
        Box(0, 5, 35, 5, "Поступ. в банк плат.", "T", CAPTION_STYLE),
        Box(50, 5, 35, 5, "Списано со сч. плат.", "T", CAPTION_STYLE),
        Box(164, 0, 16, 5, "0401060", "LTRB", CENTERED_STYLE),
        Box(0, 16, 88, 7, f"ПЛАТЕЖНОЕ ПОРУЧЕНИЕ № {instruction.number}", style=NUMBER_STYLE),
        Box(90, 17, 35, 5, format_date(instruction.document_date), "B", CENTERED_STYLE),
        Box(90, 22, 35, 5, "Дата", style=CAPTION_STYLE),
        Box(130, 22, 35, 5, "Вид платежа", "T", CAPTION_STYLE),
        Box(172, 17, 8, 5, instruction.budget.payer_status if instruction.budget else "", "LTRB", CENTERED_STYLE),
    ]


def _build_amount(amount_kopecks: int) -> list[Box]:
    rubles, kopecks = divmod(amount_kopecks, KOPECKS_PER_RUBLE)
    return [
        Box(0, 31, 20, 15, "Сумма прописью", "RB"),
        Box(20, 31, 160, 15, format_amount_in_words(amount_kopecks), "B"),
        Box(100, 46, 15, 15, "Сумма", "LRB"),
        Box(115, 46, 65, 15, f"{rubles}-{kopecks:02d}", "B"),
    ]


def _build_party(party: Party, caption: str, *, top: float) -> list[Box]:
    return [
        Box(0, top, 50, 5, f"ИНН {party.inn}", "RB"),
        Box(50, top, 50, 5, f"КПП {party.kpp}", "B"),
        Box(0, top + 5, 100, 20, party.name),
        Box(0, top + 25, 100, 5, caption, "B"),
    ]


def _build_account(account: str, *, top: float, value_borders: str) -> list[Box]:
    return [Box(100, top, 15, 15, "Сч. №", "LRB"), Box(115, top, 65, 15, account, value_borders)]


def _build_bank(party: Party, caption: str, *, top: float) -> list[Box]:
    return [
        Box(0, top, 100, 10, party.bank_name),
        Box(0, top + 10, 100, 5, caption, "B"),
        Box(100, top, 15, 5, "БИК", "LRB"),
        Box(115, top, 65, 5, party.bik),
        Box(100, top + 5, 15, 10, "Сч. №", "LRB"),
        Box(115, top + 5, 65, 10, party.correspondent_account),
    ]


def _build_codes(budget: BudgetFields | None) -> list[Box]:
    rows = [
        (121, "Вид оп.", OPERATION_CODE, "Срок плат.", ""),
        (126, "Наз. пл.", "", "Очер. плат.", PRIORITY),
        (131, "Код", EMPTY_BUDGET_FIELD if budget else "", "Рез. поле", ""),
    ]
    boxes = [Box(115, 136, 65, 0, borders="T")]
    for top, left_label, left_value, right_label, right_value in rows:
        boxes += [
            Box(100, top, 15, 5, left_label, "LRB"),
            Box(115, top, 20, 5, left_value),
            Box(135, top, 20, 5, right_label, "LRB"),
            Box(155, top, 25, 5, right_value),
        ]
    return boxes


def _build_budget_fields(budget: BudgetFields | None) -> list[Box]:
    """Build fields 104 to 110."""
    empty_value = EMPTY_BUDGET_FIELD if budget else ""
    positions = [(45, 30), (75, 10), (85, 25), (110, 35), (145, 25)]
    return [
        Box(0, 136, 45, 5, budget.budget_code if budget else "", "RB", CENTERED_STYLE),
        *(Box(left, 136, width, 5, empty_value, "RB", CENTERED_STYLE) for left, width in positions),
        Box(170, 136, 10, 5, borders="B"),
    ]


def _build_footer(purpose: str) -> list[Box]:
    return [
        Box(0, 141, 180, 25, purpose),
        Box(0, 166, 180, 5, "Назначение платежа", "B"),
        Box(60, 171, 60, 15, "Подписи", "B", CENTERED_STYLE),
        Box(60, 186, 60, 15, borders="B"),
        Box(120, 171, 60, 5, "Отметки банка", style=CENTERED_STYLE),
        Box(0, 188, 60, 5, "М.П.", style=CENTERED_STYLE),
    ]


class _BoxForm(Flowable):
    """Draws boxes at fixed positions. A text that overflows its box is scaled down, never cut."""

    def __init__(self, boxes: Sequence[Box]) -> None:
        super().__init__()
        self.boxes = boxes
        self.width = CONTENT_WIDTH * mm
        self.height = FORM_HEIGHT * mm

    def draw(self) -> None:
        self.canv.setLineWidth(LINE_WIDTH_POINTS)
        self.canv.setStrokeColor(colors.black)
        for box in self.boxes:
            self._draw_borders(box)
            if box.text:
                self._draw_text(box)

    def _draw_borders(self, box: Box) -> None:
        left, right = box.left * mm, (box.left + box.width) * mm
        top, bottom = self.height - box.top * mm, self.height - (box.top + box.height) * mm
        lines = {
            "L": (left, top, left, bottom),
            "T": (left, top, right, top),
            "R": (right, top, right, bottom),
            "B": (left, bottom, right, bottom),
        }
        for side in box.borders:
            self.canv.line(*lines[side])

    def _draw_text(self, box: Box) -> None:
        width, height = (box.width - 2 * PADDING) * mm, (box.height - PADDING) * mm
        frame = KeepInFrame(width, height, [build_paragraph(flatten_text(box.text), box.style)], mode="shrink")
        _, text_height = frame.wrapOn(self.canv, width, height)
        frame.drawOn(self.canv, (box.left + PADDING) * mm, self.height - (box.top + PADDING) * mm - text_height)
