from datetime import date, datetime, timedelta
from functools import partial
from uuid import uuid4

from ajour.core.reports import create_report
from ajour.domain.dates import format_date
from ajour.domain.reports import ReportAuthority, ReportForm
from ajour.schemas.reports import ReportCreate
from dev.seed.context import SeedContext
from dev.seed.documents import upload_text_document

TITLES = {
    ReportForm.CONTRIBUTIONS_REPORT: "Расчёт по страховым взносам",
    ReportForm.INJURY_INSURANCE_REPORT: "ЕФС-1, раздел 2",
    ReportForm.PERSONAL_DATA_REPORT: "Сведения о сотрудниках",
    ReportForm.VAT_RETURN: "Декларация по НДС",
    ReportForm.WITHHELD_TAX_REPORT: "6-НДФЛ",
    None: "Форма ПМ",
}
AUTHORITIES = {ReportForm.INJURY_INSURANCE_REPORT: ReportAuthority.PENSION_SOCIAL, None: ReportAuthority.STATISTICS}

# Company, days ago, form.
REPORTS = [
    ("coffee", 80, ReportForm.CONTRIBUTIONS_REPORT),
    ("coffee", 79, ReportForm.WITHHELD_TAX_REPORT),
    ("coffee", 78, ReportForm.INJURY_INSURANCE_REPORT),
    ("coffee", 73, None),
    ("coffee", 49, ReportForm.PERSONAL_DATA_REPORT),
    ("coffee", 17, ReportForm.PERSONAL_DATA_REPORT),
    ("construction", 78, ReportForm.VAT_RETURN),
    ("parts", 77, ReportForm.VAT_RETURN),
    ("woodwork", 16, ReportForm.PERSONAL_DATA_REPORT),
]


async def seed_reports(context: SeedContext) -> None:
    for company_key, days_ago, form in REPORTS:
        context.schedule_step(
            context.get_past_time(days_ago, "16:20"), partial(file_report, context, company_key, form)
        )


async def file_report(context: SeedContext, company_key: str, form: ReportForm | None, moment: datetime) -> None:
    access = await context.get_access(company_key, "tax")
    paragraphs = [
        f"Организация: {access.company.name}, ИНН {access.company.inn}.",
        f"Отчёт отправлен {format_date(moment.date())} и принят без замечаний.",
    ]
    media = await upload_text_document(context, access, TITLES[form], paragraphs)
    fields = ReportCreate(
        title=TITLES[form],
        form=form,
        authority=AUTHORITIES.get(form, ReportAuthority.TAX),
        period=get_previous_period(moment.date(), is_monthly=form is ReportForm.PERSONAL_DATA_REPORT),
        filed_at=moment.date(),
        media_id=media.id,
    )
    await create_report(context.session, access, fields, report_id=uuid4(), now=moment)


def get_previous_period(day: date, *, is_monthly: bool) -> str:
    if is_monthly:
        return f"{day.replace(day=1) - timedelta(days=1):%Y-%m}"
    finished_quarter_count = (day.month - 1) // 3
    return f"{day.year}-Q{finished_quarter_count}" if finished_quarter_count else f"{day.year - 1}-Q4"
