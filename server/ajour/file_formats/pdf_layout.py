"""Building blocks of A4 documents. Every text parameter is plain text, never markup; widths are in millimetres."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from typing import Literal
from xml.sax.saxutils import escape

from reportlab.lib import colors
from reportlab.lib.enums import TA_CENTER, TA_LEFT, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Paragraph, Table, TableStyle

from ajour.file_formats.pdf_fonts import BOLD_FONT, REGULAR_FONT

Alignment = Literal["LEFT", "CENTER", "RIGHT"]

CONTENT_WIDTH = 180
CONTENT_HEIGHT = 265
LEFT_MARGIN = 18
BOTTOM_MARGIN = 18
CELL_PADDING_POINTS = 3
LINE_WIDTH_POINTS = 0.5
FOOTER_BASELINE_POINTS = 10 * mm
PAGE_COUNT_LEFT_POINTS = (LEFT_MARGIN + CONTENT_WIDTH - 3) * mm
PAGE_COUNT_FORM = "page_count"
PARAGRAPH_ALIGNMENTS: dict[Alignment, Literal[0, 1, 2]] = {"LEFT": TA_LEFT, "CENTER": TA_CENTER, "RIGHT": TA_RIGHT}

BODY_STYLE = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=10, leading=14, spaceBefore=6, spaceAfter=4)
TITLE_STYLE = ParagraphStyle(
    "title", fontName=BOLD_FONT, fontSize=13, leading=16, alignment=TA_CENTER, spaceBefore=12, spaceAfter=3
)
SUBTITLE_STYLE = ParagraphStyle("subtitle", BODY_STYLE, alignment=TA_CENTER, spaceBefore=0, spaceAfter=8)
HEADING_STYLE = ParagraphStyle("heading", BODY_STYLE, fontName=BOLD_FONT, leading=12, spaceBefore=9, keepWithNext=1)
NOTE_STYLE = ParagraphStyle("note", fontName=REGULAR_FONT, fontSize=7.5, leading=9.5, spaceBefore=4)
FORM_REFERENCE_STYLE = ParagraphStyle("form_reference", NOTE_STYLE, alignment=TA_RIGHT, spaceBefore=0)
CELL_STYLE = ParagraphStyle("cell", fontName=REGULAR_FONT, fontSize=8.5, leading=10.5, embeddedHyphenation=1)

BASE_TABLE_STYLE = TableStyle(
    [
        ("FONT", (0, 0), (-1, -1), REGULAR_FONT, CELL_STYLE.fontSize, CELL_STYLE.leading),
        ("VALIGN", (0, 0), (-1, -1), "BOTTOM"),
        ("LEFTPADDING", (0, 0), (-1, -1), CELL_PADDING_POINTS),
        ("RIGHTPADDING", (0, 0), (-1, -1), CELL_PADDING_POINTS),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 2),
    ]
)


@dataclass(frozen=True)
class Column:
    title: str
    width: float
    alignment: Alignment = "LEFT"


@dataclass(frozen=True)
class Field:
    """A label and an underlined value that share `width`. A `value` of None leaves the line empty."""

    label: str
    value: str | None
    width: float = CONTENT_WIDTH


def build_paragraph(text: str, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


def build_table(
    columns: Sequence[Column], rows: Sequence[Sequence[str]], *, total_row: Sequence[str] | None = None
) -> Table:
    """Build a grid whose header repeats on every page. Columns without titles give a grid without a header."""
    has_header = any(column.title for column in columns)
    cells = [_build_row(columns, row, REGULAR_FONT) for row in rows]
    style = TableStyle(parent=BASE_TABLE_STYLE)
    style.add("GRID", (0, 0), (-1, -1), LINE_WIDTH_POINTS, colors.black)
    style.add("VALIGN", (0, 0), (-1, -1), "MIDDLE")
    style.add("TOPPADDING", (0, 0), (-1, -1), 2)
    for index, column in enumerate(columns):
        style.add("ALIGN", (index, 0), (index, -1), column.alignment)
    if has_header:
        cells.insert(0, _build_row(columns, [column.title for column in columns], BOLD_FONT))
        style.add("FONTNAME", (0, 0), (-1, 0), BOLD_FONT)
        style.add("BACKGROUND", (0, 0), (-1, 0), colors.whitesmoke)
    if total_row:
        style.add("FONTNAME", (0, len(cells)), (-1, len(cells)), BOLD_FONT)
        cells.append(_build_row(columns, total_row, BOLD_FONT))
    widths = [column.width * mm for column in columns]
    # rowSplitRange keeps the total row from starting a page alone.
    return Table(cells, widths, style=style, repeatRows=int(has_header), rowSplitRange=(2, -2), spaceBefore=5)


def build_value_table(rows: Sequence[tuple[str, str]], *, total_row: tuple[str, str] | None = None) -> Table:
    """Build a grid of (label, value) rows."""
    return build_table([Column("", CONTENT_WIDTH - 40), Column("", 40, "RIGHT")], rows, total_row=total_row)


def build_field_line(*fields: Field) -> Table:
    cells: list[str | Paragraph] = []
    widths: list[float] = []
    style = TableStyle([("LEFTPADDING", (0, 0), (0, 0), 0)], parent=BASE_TABLE_STYLE)
    for field in fields:
        label_width = _measure_cell_width(field.label, REGULAR_FONT)
        value_width = field.width - label_width
        cells += [field.label, _build_cell(field.value or "", value_width, BOLD_FONT, "LEFT")]
        widths += [label_width * mm, value_width * mm]
        value_position = (len(cells) - 1, 0)
        style.add("FONTNAME", value_position, value_position, BOLD_FONT)
        style.add("LINEBELOW", value_position, value_position, LINE_WIDTH_POINTS, colors.black)
    return Table([cells], widths, style=style, hAlign="LEFT", spaceAfter=1)


def build_signature_line(signer_title: str, signer_name: str | None = None) -> Table:
    """Build the title of the signer followed by lines for the signature, the name and the date."""
    gap = Column("", 3)
    columns = [
        Column("", 56),
        Column("(подпись)", 28, "CENTER"),
        gap,
        Column("(расшифровка подписи)", 66, "CENTER"),
        gap,
        Column("(дата)", 24, "CENTER"),
    ]
    style = TableStyle(parent=BASE_TABLE_STYLE)
    style.add("LEFTPADDING", (0, 0), (0, 0), 0)
    style.add("ALIGN", (1, 0), (-1, -1), "CENTER")
    style.add("FONT", (0, 1), (-1, 1), REGULAR_FONT, 6.5, 7)
    style.add("TOPPADDING", (0, 1), (-1, 1), 1)
    style.add("NOSPLIT", (0, 0), (0, 1))
    for index, column in enumerate(columns):
        if column.title:
            style.add("LINEBELOW", (index, 0), (index, 0), LINE_WIDTH_POINTS, colors.black)
    values = _build_row(columns, [signer_title, "", "", signer_name or "", "", ""], REGULAR_FONT)
    captions = [column.title for column in columns]
    return Table([values, captions], [column.width * mm for column in columns], style=style, spaceBefore=12)


def render_pdf(title: str, flowables: Sequence[Flowable]) -> bytes:
    """Lay `flowables` out on A4 pages whose footer has `title` and the page number."""

    def draw_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.setFont(NOTE_STYLE.fontName, NOTE_STYLE.fontSize)
        canvas.drawString(LEFT_MARGIN * mm, FOOTER_BASELINE_POINTS, title)
        canvas.drawRightString(PAGE_COUNT_LEFT_POINTS, FOOTER_BASELINE_POINTS, f"Страница {canvas.getPageNumber()} из ")
        canvas.doForm(PAGE_COUNT_FORM)

    frame = Frame(
        LEFT_MARGIN * mm,
        BOTTOM_MARGIN * mm,
        CONTENT_WIDTH * mm,
        CONTENT_HEIGHT * mm,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output, pagesize=A4, title=title, author="", subject="", creator="Ажур", lang="ru", initialFontName=REGULAR_FONT
    )
    document.addPageTemplates(PageTemplate(frames=[frame], onPage=draw_footer))
    document.build(list(flowables), canvasmaker=_PageCountCanvas)
    return output.getvalue()


class _PageCountCanvas(Canvas):
    """Defines the PDF form with the page count, which every footer refers to, after the last page."""

    def save(self) -> None:
        self.beginForm(PAGE_COUNT_FORM)
        self.setFont(NOTE_STYLE.fontName, NOTE_STYLE.fontSize)
        self.drawString(PAGE_COUNT_LEFT_POINTS, FOOTER_BASELINE_POINTS, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()


def _build_row(columns: Sequence[Column], texts: Sequence[str], font_name: str) -> list[str | Paragraph]:
    return [
        _build_cell(text, column.width, font_name, column.alignment)
        for column, text in zip(columns, texts, strict=True)
    ]


def _build_cell(text: str, width: float, font_name: str, alignment: Alignment) -> str | Paragraph:
    single_line = " ".join(text.splitlines())
    # A table draws a string verbatim and several times faster than a Paragraph, but cannot wrap it.
    if _measure_cell_width(single_line, font_name) <= width:
        return single_line
    return build_paragraph(single_line, _get_cell_style(font_name, alignment))


def _measure_cell_width(text: str, font_name: str) -> float:
    return (stringWidth(text, font_name, CELL_STYLE.fontSize) + 2 * CELL_PADDING_POINTS) / mm


@cache
def _get_cell_style(font_name: str, alignment: Alignment) -> ParagraphStyle:
    return ParagraphStyle(
        f"cell_{font_name}_{alignment}", CELL_STYLE, fontName=font_name, alignment=PARAGRAPH_ALIGNMENTS[alignment]
    )
