from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from ajour.domain.companies import CompanyState
from tests.support.notices import post_report
from tests.support.sample_files import build_pdf

JANUARY = {"dateFrom": "2027-01-01", "dateTo": "2027-01-31"}
LAST_YEAR = {"dateFrom": "2026-01-01", "dateTo": "2026-12-31"}
INDEX_PATH = "Реестр.xlsx"
DOCUMENT_PATH = "Документы/2027-01/2027-01-11 Акт.pdf"


async def get_export(client, company, period=JANUARY):
    return await client.get(f"/companies/{company.id}/export", params=period)


async def open_export(client, company, period=JANUARY):
    return ZipFile(BytesIO((await get_export(client, company, period)).raise_for_status().content))


def read_first_index_row(archive, sheet_name="Документы"):
    headings, cells = load_workbook(BytesIO(archive.read(INDEX_PATH)))[sheet_name].iter_rows(max_row=2)
    return {heading.value: cell for heading, cell in zip(headings, cells, strict=True)}


@pytest.fixture
async def report(api, factory, company, accountant):
    return (await post_report(api(accountant), await factory.create_upload(company, accountant))).json()


async def test_export_has_the_original_bytes(api, company, owner, send_document):
    content = build_pdf(page_count=3)
    await send_document(contents=[content])
    assert (await open_export(api(owner), company)).read(DOCUMENT_PATH) == content


async def test_index_describes_a_document(api, company, owner, send_document, review_document):
    await review_document(await send_document(), amountKopecks=12_500_50)
    row = read_first_index_row(await open_export(api(owner), company))
    assert row["Дата"].value.date() == date(2027, 1, 11)
    assert [row[heading].value for heading in ("Сумма, ₽", "Статус", "Файл")] == [12500.5, "Принят", DOCUMENT_PATH]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "=1+1"),
        ("#N/A", "#N/A"),
        ("5 ₽ | <b>\nНДС", "5 ₽ | <b>\nНДС"),
        ("007", "007"),
        ("a\x07\uffffb", "a  b"),
    ],
)
async def test_user_text_stays_text_in_the_index(api, company, owner, send_document, review_document, text, expected):
    await review_document(await send_document(), text, counterparty=text)
    row = read_first_index_row(await open_export(api(owner), company))
    cells = (row["Контрагент"], row["Причина возврата"])
    assert {(cell.data_type, cell.value) for cell in cells} == {("s", expected)}


async def test_report_title_cannot_change_its_directory(api, factory, company, accountant):
    await post_report(api(accountant), await factory.create_upload(company, accountant), title="../НДС: 1/3\n₽|")
    archive = await open_export(api(accountant), company)
    assert archive.namelist() == [INDEX_PATH, "Отчёты/2027-01-11 НДС 1 3 ₽ (2026-Q4).pdf"]


@pytest.mark.usefixtures("report")
async def test_year_has_its_reports_that_were_filed_later_and_no_later_documents(api, company, owner, send_document):
    await send_document()
    archive = await open_export(api(owner), company, LAST_YEAR)
    assert archive.namelist() == [INDEX_PATH, read_first_index_row(archive, "Отчёты")["Файл"].value]


async def test_removed_and_retracted_files_are_omitted(api, company, accountant, report, send_document):
    await api(accountant).delete(f"/attachments/{(await send_document())['id']}")
    await api(accountant).delete(f"/reports/{report['id']}")
    assert (await open_export(api(accountant), company)).namelist() == [INDEX_PATH]


async def test_other_company_gets_none_of_the_files(api, factory, manager, send_document):
    await send_document()
    assert (await open_export(api(manager), await factory.create_company())).namelist() == [INDEX_PATH]


async def test_summary_counts_the_files(api, company, owner, report, send_document):
    size_bytes = (await send_document())["sizeBytes"] + report["media"]["sizeBytes"]
    response = await api(owner).get(f"/companies/{company.id}/export-summary", params=JANUARY)
    assert response.json() == {"documentCount": 1, "reportCount": 1, "sizeBytes": size_bytes}


@pytest.mark.usefixtures("report")
async def test_export_over_the_file_limit_is_refused(api, company, owner, monkeypatch):
    monkeypatch.setattr("ajour.core.documents.export.MAX_FILE_COUNT", 0)
    assert (await get_export(api(owner), company)).json()["code"] == "export_too_large"


async def test_reversed_period_is_refused(api, company, owner):
    assert (await get_export(api(owner), company, JANUARY | {"dateTo": "2026-12-31"})).status_code == 422


async def test_suspended_company_can_export(api, database, company, owner):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await get_export(api(owner), company)).status_code == 200


async def test_client_employee_cannot_export(api, company, client_employee):
    assert (await get_export(api(client_employee), company)).status_code == 403
