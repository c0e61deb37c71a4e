import asyncio
from datetime import date

import pytest
from alembic import command

from ajour.domain.documents import ReviewState
from dev.databases import build_alembic_config


@pytest.fixture
def list_names(api, company, owner):
    async def fetch_names(user=owner, **params):
        response = await api(user).get(f"/companies/{company.id}/attachments", params=params)
        return [item["fileName"] for item in response.json()["items"]]

    return fetch_names


@pytest.fixture
async def waybill(send_file, database):
    """A fully described document, beside one without details."""
    attachment = await send_file("Скан_100%.jpg", body="Поставка зёрен", doc_type="waybill")
    await send_file("other.jpg")
    return await database.update_row(
        attachment,
        counterparty="Арабика Трейд",
        amount_kopecks=126400_40,
        document_date=date(2026, 12, 31),
        review_state=ReviewState.ACCEPTED,
    )


async def test_latest_document_date_is_first(list_names, waybill, database):
    await database.update_row(waybill, document_date=date(2027, 2, 1))
    assert await list_names() == [waybill.file_name, "other.jpg"]


async def test_files_of_one_message_keep_their_order_across_pages(
    api, factory, send_uploads, list_names, company, owner
):
    await send_uploads([await factory.create_upload(company, owner, file_name=f"{name}.pdf") for name in "abc"])
    first_page = (await api(owner).get(f"/companies/{company.id}/attachments?limit=1")).json()
    assert await list_names(cursor=first_page["nextCursor"]) == ["b.pdf", "c.pdf"]


@pytest.mark.parametrize(
    "query",
    ["скан", "%", "_", "АРАБИКУ", "зерен", "накладные", "31.12.2026", "126 400,40", "126400.4", "126,400.40"],
)
async def test_search_finds_a_document(list_names, waybill, query):
    assert await list_names(query=query) == [waybill.file_name]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ1", "абвгдеежзийклмнопрстуфхцчшщъыьэюя1"),
        ("DELIVERY", "delivery"),
        ("CAFÉ", "café"),
        ("ҚАЗАҚ", "қазақ"),
    ],
)
async def test_search_ignores_case_in_any_alphabet(list_names, send_file, body, query):
    await send_file(body=body)
    assert await list_names(query=query) == ["scan.jpg"]


async def test_search_requires_every_word(list_names, waybill):
    assert await list_names(query="накладная арабика 126400") == [waybill.file_name]
    assert await list_names(query="договор арабика 126400") == []


async def test_search_omits_the_text_of_a_deleted_message(api, list_names, send_file, owner):
    attachment = await send_file(body="Аренда")
    (await api(owner).delete(f"/messages/{attachment.message_id}")).raise_for_status()
    assert (await list_names(query="аренда"), await list_names(query="scan")) == ([], ["scan.jpg"])


async def test_search_finds_a_renamed_file(list_names, waybill, database):
    await database.update_row(waybill.media, file_name="Аренда.jpg")
    assert await list_names(query="аренда") == ["Аренда.jpg"]


async def test_search_finds_a_document_stored_before_the_search_text_migration(
    list_names, waybill, services, database_url
):
    config = build_alembic_config(database_url)
    await asyncio.to_thread(command.downgrade, config, "0005")
    await asyncio.to_thread(command.upgrade, config, "head")
    await services.engine.dispose()  # Discards the statements that were prepared for the dropped column.
    assert await list_names(query="скан зерен арабика") == [waybill.file_name]


@pytest.mark.parametrize(
    "params",
    [{"docType": "waybill"}, {"reviewState": "accepted"}, {"dateFrom": "2026-12-31", "dateTo": "2026-12-31"}],
)
async def test_filter_selects_a_document(list_names, waybill, params):
    assert await list_names(**params) == [waybill.file_name]


@pytest.mark.usefixtures("waybill")
async def test_period_excludes_an_earlier_document(list_names):
    assert await list_names(dateFrom="2027-01-01") == ["other.jpg"]


async def test_confidential_document_is_listed_for_the_owner_only(list_names, send_file, client_employee):
    await send_file("salaries.jpg", is_confidential=True)
    assert (await list_names(), await list_names(client_employee)) == (["salaries.jpg"], [])


async def test_employee_cannot_read_a_confidential_document(api, send_file, client_employee):
    attachment = await send_file(is_confidential=True)
    assert (await api(client_employee).get(f"/attachments/{attachment.id}")).status_code == 403


async def test_non_member_cannot_list_documents(api, company, non_member):
    assert (await api(non_member).get(f"/companies/{company.id}/attachments")).status_code == 404


async def test_document_names_its_sender_and_message(api, send_file, accountant, company):
    attachment = await send_file(body="For December")
    details = (await api(accountant).get(f"/attachments/{attachment.id}")).json()
    assert (details["id"], details["mediaId"]) == (str(attachment.id), str(attachment.media_id))
    assert (details["sender"]["displayName"], details["messageBody"]) == ("Owner", "For December")
    assert details["company"]["name"] == company.name


async def test_file_of_a_deleted_message_stays_without_its_text(api, list_names, send_file, owner):
    attachment = await send_file("act.jpg", body="mistake")
    (await api(owner).delete(f"/messages/{attachment.message_id}")).raise_for_status()
    assert (await list_names(), await list_names(query="mistake")) == (["act.jpg"], [])


async def test_query_count_does_not_grow_with_the_list(list_names, send_file, record_queries):
    query_counts = []
    for _ in range(3):
        await send_file()
        with record_queries() as statements:
            await list_names()
        query_counts.append(len(statements))
    assert len(set(query_counts)) == 1
