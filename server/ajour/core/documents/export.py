"""Streams a period's documents and reports as a ZIP with an XLSX index."""

from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass, field
from datetime import date, datetime
from stat import S_IFREG

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from stream_zip import ZIP_AUTO, AsyncMemberFile, async_stream_zip

from ajour.core.access import CompanyAccess
from ajour.core.activity import record_activity
from ajour.db.attachments import Attachment
from ajour.db.companies import Company
from ajour.db.engine import release_connection
from ajour.db.media import Media
from ajour.db.messages import Message
from ajour.db.reports import Report
from ajour.db.users import User
from ajour.domain.activity import ActivityAction
from ajour.domain.dates import format_date, get_local_date
from ajour.domain.errors import InvalidInputError
from ajour.domain.export_paths import PathAllocator
from ajour.domain.periods import list_periods_ending_between
from ajour.file_formats.export_index import IndexedDocument, IndexedReport, render_export_index
from ajour.gateways.media_store import MediaStore
from ajour.gateways.worker_process import run_in_worker
from ajour.schemas.export import ExportPeriod, ExportSummary

MAX_FILE_COUNT = 10_000
ROW_BATCH_SIZE = 250
INDEX_PATH = "Реестр.xlsx"
FILE_MODE = S_IFREG | 0o644
OUTPUT_CHUNK_SIZE_BYTES = 1024 * 1024


@dataclass(frozen=True, slots=True)
class ExportedFile:
    path: str
    content_key: str
    size_bytes: int
    created_at: datetime


@dataclass
class Manifest:
    files: list[ExportedFile] = field(default_factory=list)
    path_allocator: PathAllocator = field(default_factory=PathAllocator)

    def add_file(self, media: Media, directory: str, day: date, name: str) -> str:
        """Add `media` to the archive and return its path there."""
        path = self.path_allocator.allocate_path(directory, day, name, media.mime)
        self.files.append(ExportedFile(path, media.content_key, media.size_bytes, media.created_at))
        return path


def build_document_filter(company: Company, period: ExportPeriod) -> ColumnElement[bool]:
    return (Attachment.company_id == company.id) & Attachment.document_date.between(period.date_from, period.date_to)


def build_report_filter(company: Company, period: ExportPeriod) -> ColumnElement[bool]:
    """Match the reports filed in `period` and those for it, so that a year's export has its annual returns."""
    is_filed_in_period = Report.filed_at.between(period.date_from, period.date_to)
    is_for_period = Report.period.in_(list_periods_ending_between(period.date_from, period.date_to))
    return (Report.company_id == company.id) & Report.retracted_at.is_(None) & (is_filed_in_period | is_for_period)


async def summarize_export(session: AsyncSession, company: Company, period: ExportPeriod) -> ExportSummary:
    """Count the files of an export, and refuse one with more than MAX_FILE_COUNT."""
    totals = select(func.count(), func.coalesce(func.sum(Media.size_bytes), 0))
    documents = await session.execute(totals.join(Attachment).where(build_document_filter(company, period)))
    reports = await session.execute(totals.join(Report).where(build_report_filter(company, period)))
    (document_count, document_bytes), (report_count, report_bytes) = documents.one(), reports.one()
    if (file_count := document_count + report_count) > MAX_FILE_COUNT:
        message = f"file_count={file_count} exceeds {MAX_FILE_COUNT}"
        raise InvalidInputError("export_too_large", message, {"maxFileCount": MAX_FILE_COUNT})
    return ExportSummary(
        document_count=document_count, report_count=report_count, size_bytes=document_bytes + report_bytes
    )


async def create_export(
    session: AsyncSession, media_store: MediaStore, access: CompanyAccess, period: ExportPeriod, *, now: datetime
) -> AsyncIterable[bytes]:
    """Return the chunks of the ZIP. Reading them needs no database connection."""
    await summarize_export(session, access.company, period)
    manifest = Manifest()
    documents = await add_documents(session, manifest, access.company, period)
    reports = await add_reports(session, manifest, access.company, period)
    await release_connection(session)
    index = await run_in_worker(render_export_index, documents, reports)
    subject = f"{format_date(period.date_from)} – {format_date(period.date_to)}"
    record_activity(session, access, ActivityAction.ARCHIVE_EXPORTED, now=now, subject=subject)
    members = generate_members(media_store, manifest.files, index, now)
    return async_stream_zip(members, chunk_size=OUTPUT_CHUNK_SIZE_BYTES)


async def add_documents(
    session: AsyncSession, manifest: Manifest, company: Company, period: ExportPeriod
) -> list[IndexedDocument]:
    rows = await session.stream(
        select(Attachment, User.display_name)
        .join(Message, Message.id == Attachment.message_id)
        .outerjoin(Message.author)
        .where(build_document_filter(company, period))
        .order_by(Attachment.document_date, Message.created_at, Attachment.position)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )
    return [
        IndexedDocument(
            path=manifest.add_file(
                document.media, f"Документы/{document.document_date:%Y-%m}", document.document_date, document.file_name
            ),
            document_date=document.document_date,
            doc_type=document.doc_type,
            counterparty=document.counterparty,
            amount_kopecks=document.amount_kopecks,
            review_state=document.review_state,
            return_reason=document.return_reason,
            sender_name=sender_name,
            sent_on=get_local_date(document.created_at, company.time_zone),
        )
        async for document, sender_name in rows
    ]


async def add_reports(
    session: AsyncSession, manifest: Manifest, company: Company, period: ExportPeriod
) -> list[IndexedReport]:
    statement = select(Report, Media).join(Report.media).where(build_report_filter(company, period))
    return [
        IndexedReport(
            path=manifest.add_file(media, "Отчёты", report.filed_at, f"{report.title} ({report.period})"),
            filed_at=report.filed_at,
            title=report.title,
            period=report.period,
            authority=report.authority,
        )
        for report, media in await session.execute(statement.order_by(Report.filed_at, Report.created_at))
    ]


async def generate_members(
    media_store: MediaStore, files: list[ExportedFile], index: bytes, now: datetime
) -> AsyncIterator[AsyncMemberFile]:
    async def read_index() -> AsyncIterator[bytes]:
        yield index

    # Every member is in a compressed format already, so level 0 saves the time and costs no space.
    yield INDEX_PATH, now, FILE_MODE, ZIP_AUTO(len(index), level=0), read_index()
    for file in files:
        chunks = media_store.read_chunks(file.content_key)
        yield file.path, file.created_at, FILE_MODE, ZIP_AUTO(file.size_bytes, level=0), chunks
