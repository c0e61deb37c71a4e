"""The XLSX index of an export. Runs in a worker process."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from ajour.domain.documents import DocType, ReviewState
from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.domain.reports import ReportAuthority

CellValue = str | date | Decimal | None

ILLEGAL_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]")

# Heading: width in characters.
DOCUMENT_COLUMNS = {
    "Дата": 12,
    "Тип": 20,
    "Контрагент": 32,
    "Сумма, ₽": 16,
    "Статус": 14,
    "Причина возврата": 32,
    "Отправитель": 24,
    "Отправлен": 14,
    "Файл": 64,
}
REPORT_COLUMNS = {"Сдан": 12, "Отчёт": 48, "Период": 12, "Ведомство": 18, "Файл": 64}

DOC_TYPE_LABELS: dict[DocType | None, str] = {
    DocType.INVOICE: "Счёт",
    DocType.ACT: "Акт",
    DocType.WAYBILL: "Накладная",
    DocType.CONTRACT: "Договор",
    DocType.BANK: "Банковский документ",
    DocType.OTHER: "Другое",
}
REVIEW_STATE_LABELS = {
    ReviewState.RECEIVED: "На проверке",
    ReviewState.ACCEPTED: "Принят",
    ReviewState.RETURNED: "Возвращён",
}
AUTHORITY_LABELS = {
    ReportAuthority.TAX: "ФНС",
    ReportAuthority.PENSION_SOCIAL: "Социальный фонд",
    ReportAuthority.STATISTICS: "Росстат",
    ReportAuthority.OTHER: "Другое",
}


@dataclass(frozen=True, slots=True)
class IndexedDocument:
    path: str
    document_date: date
    doc_type: DocType | None
    counterparty: str | None
    amount_kopecks: int | None
    review_state: ReviewState
    return_reason: str | None
    sender_name: str | None
    sent_on: date

    def list_values(self) -> list[CellValue]:
        return [
            self.document_date,
            DOC_TYPE_LABELS.get(self.doc_type),
            self.counterparty,
            None if self.amount_kopecks is None else Decimal(self.amount_kopecks) / KOPECKS_PER_RUBLE,
            REVIEW_STATE_LABELS[self.review_state],
            self.return_reason,
            self.sender_name,
            self.sent_on,
            self.path,
        ]


@dataclass(frozen=True, slots=True)
class IndexedReport:
    path: str
    filed_at: date
    title: str
    period: str
    authority: ReportAuthority

    def list_values(self) -> list[CellValue]:
        return [self.filed_at, self.title, self.period, AUTHORITY_LABELS[self.authority], self.path]


def render_export_index(documents: Sequence[IndexedDocument], reports: Sequence[IndexedReport]) -> bytes:
    workbook = Workbook(write_only=True)
    add_sheet(workbook, "Документы", DOCUMENT_COLUMNS, (document.list_values() for document in documents))
    add_sheet(workbook, "Отчёты", REPORT_COLUMNS, (report.list_values() for report in reports))
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def add_sheet(workbook: Workbook, title: str, columns: dict[str, int], rows: Iterable[list[CellValue]]) -> None:
    sheet = workbook.create_sheet(title)
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A:{get_column_letter(len(columns))}"
    for column_number, width in enumerate(columns.values(), start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    headings = [build_cell(sheet, heading) for heading in columns]
    for cell in headings:
        cell.font = Font(bold=True)
    sheet.append(headings)
    for values in rows:
        sheet.append([None if value is None else build_cell(sheet, value) for value in values])


def build_cell(sheet: Any, value: str | date | Decimal) -> Cell:
    """`sheet` is a write-only worksheet, for which openpyxl has no public type."""
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, ILLEGAL_XML_CHARACTERS.sub(" ", value))
        cell.data_type = "s"  # openpyxl would store a leading "=" as a formula.
        cell.number_format = "@"
    else:
        cell = WriteOnlyCell(sheet)
        cell.value = value
        cell.number_format = "DD.MM.YYYY" if isinstance(value, date) else "#,##0.00"
    return cell
