"""Files the sample companies' past reports, so that the tax calendar has a single overdue one."""

from datetime import datetime, timedelta
from functools import partial
from io import BytesIO

from ajour.core.activity import record_activity
from ajour.core.media import add_media
from ajour.core.tax_calendar.deadlines import CalendarEntry, list_calendar_entries
from ajour.db.reports import Report
from ajour.domain.activity import ActivityAction
from ajour.domain.companies import CompanyState
from ajour.domain.documents import MediaVisibility
from ajour.domain.periods import get_period_end
from ajour.domain.reports import ReportAuthority, ReportForm
from ajour.domain.tax_calendar.deadlines import DeadlineState
from ajour.file_formats.inspection import FileProperties, inspect_file
from ajour.file_formats.pdf_layout import (
    TITLE_STYLE,
    build_paragraph,
    build_signature_line,
    build_value_table,
    render_pdf,
)
from ajour.gateways.worker_process import read_in_worker
from dev.seed import reports
from dev.seed.context import SeedContext

ACTIVATION_DAYS_AGO = 125
FILING_MARGIN = timedelta(days=3)
RECEIPT_TITLE = "Квитанция о приёме"
RECEIPT_CHECKS = [
    ("Электронная подпись отправителя", "Действительна"),
    ("Доверенность представителя", "Действительна"),
    ("Формат файла", "Без ошибок"),
    ("Контрольные соотношения", "Выполнены"),
]
TITLES = reports.TITLES | {
    ReportForm.FINANCIAL_STATEMENTS: "Бухгалтерская отчётность",
    ReportForm.PAYROLL_TAX_NOTICE: "Уведомление по НДФЛ и взносам",
    ReportForm.PROFIT_TAX_RETURN: "Декларация по налогу на прибыль",
    ReportForm.SIMPLIFIED_TAX_RETURN: "Декларация по УСН",
}


async def seed_tax_calendar(context: SeedContext) -> None:
    activated_at = context.get_past_time(ACTIVATION_DAYS_AGO, "10:00")
    for key, company in context.companies.items():
        if company.state is not CompanyState.PENDING:
            access = await context.get_access(key, "manager")
            record_activity(context.session, access, ActivityAction.COMPANY_ACTIVATED, now=activated_at)
    context.schedule_step(context.now, partial(file_missing_reports, context))


async def file_missing_reports(context: SeedContext, now: datetime) -> None:
    company_keys = {company.id: key for key, company in context.companies.items()}
    entries = await list_calendar_entries(context.session, list(context.companies.values()), now=now)
    overdue_entries = [entry for entry in entries if entry.state is DeadlineState.OVERDUE]
    early_entries = [
        entry
        for entry in entries
        if entry.state is DeadlineState.PLANNED
        and entry.deadline.obligation in TITLES
        and get_period_end(entry.deadline.period) < context.today
    ]
    # One receipt serves as every report's file, because rendering dozens would slow the first start.
    receipt = render_receipt()
    properties = await read_in_worker(inspect_file, BytesIO(receipt))
    for entry in overdue_entries[:-1] + early_entries[:1]:
        await file_report(context, company_keys[entry.company.id], entry, receipt, properties)


def render_receipt() -> bytes:
    flowables = [
        build_paragraph(RECEIPT_TITLE, TITLE_STYLE),
        build_paragraph("Отчёт передан по телекоммуникационным каналам связи и принят без замечаний."),
        build_value_table(RECEIPT_CHECKS, total_row=("Результат", "Принят")),
        build_signature_line("Должностное лицо"),
    ]
    return render_pdf(RECEIPT_TITLE, flowables)


async def file_report(
    context: SeedContext, company_key: str, entry: CalendarEntry, content: bytes, properties: FileProperties
) -> None:
    access = await context.get_access(company_key, "tax")
    form = ReportForm(entry.deadline.obligation)
    days_ago = (context.today - entry.deadline.due_date + FILING_MARGIN).days
    moment = context.get_past_time(min(max(days_ago, 1), ACTIVATION_DAYS_AGO), "15:40")
    media = await add_media(
        context.session,
        context.services,
        BytesIO(content),
        properties,
        file_name=f"{TITLES[form]}.pdf",
        company_id=access.company.id,
        uploader_id=access.user.id,
    )
    media.visibility = MediaVisibility.CONFIDENTIAL
    report = Report(
        company_id=access.company.id,
        title=TITLES[form],
        form=form,
        period=entry.deadline.period,
        authority=reports.AUTHORITIES.get(form, ReportAuthority.TAX),
        filed_at=moment.date(),
        media=media,
        created_at=moment,
    )
    context.session.add(report)
    record_activity(context.session, access, ActivityAction.REPORT_FILED, now=moment, subject=report.title)
