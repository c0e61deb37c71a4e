import asyncio

import pytest

from ajour.db.activity import ActivityEntry
from ajour.db.reports import Report
from ajour.domain.companies import CompanyState
from tests.support.notices import list_notifications, post_report
from tests.support.responses import get_status_and_code


@pytest.fixture
async def upload(factory, company, accountant):
    return await factory.create_upload(company, accountant)


@pytest.fixture
async def report(api, accountant, upload):
    return (await post_report(api(accountant), upload)).json()


async def list_report_ids(client, company, **params):
    response = await client.get(f"/companies/{company.id}/reports", params=params)
    return [item["id"] for item in response.json()["items"]]


async def test_owner_finds_an_uploaded_report_in_the_archive(api, company, owner, report):
    assert await list_report_ids(api(owner), company) == [report["id"]]


async def test_owner_downloads_the_report_file(api, owner, report):
    assert (await api(owner).get(f"/media/{report['mediaId']}")).status_code == 200


async def test_report_is_posted_as_a_confidential_card(publisher, report):
    [event] = publisher.list_events("message:new")
    assert (event.payload["report"], event.payload["isConfidential"]) == (report, True)


async def test_report_event_goes_to_the_confidential_room(publisher, company, report):
    [event] = publisher.list_events("report:new")
    assert (event.payload, event.rooms) == (report, [f"company:{company.id}:confidential", "managers"])


@pytest.mark.parametrize("path", ["/companies/{companyId}/reports", "/reports/{id}", "/media/{mediaId}"])
async def test_client_employee_cannot_read_a_report(api, client_employee, report, path):
    assert (await api(client_employee).get(path.format(**report))).status_code == 403


async def test_report_is_unknown_to_a_non_member(api, non_member, report):
    assert (await api(non_member).get(f"/reports/{report['id']}")).status_code == 404


async def test_owner_cannot_upload_a_report(api, factory, company, owner):
    response = await post_report(api(owner), await factory.create_upload(company, owner))
    assert get_status_and_code(response) == (403, "team_required")


async def test_repeated_idempotency_key_creates_one_report(api, database, accountant, upload):
    headers = {"Idempotency-Key": "key"}
    responses = await asyncio.gather(*(post_report(api(accountant), upload, headers) for _ in range(2)))
    [stored_report] = await database.list_rows(Report)
    assert [response.json()["id"] for response in responses] == [str(stored_report.id)] * 2


@pytest.mark.parametrize("period", ["27", "2027-Q5", "2027-13", "2027-3", "Q1"])
async def test_malformed_period_is_refused(api, accountant, upload, period):
    response = await post_report(api(accountant), upload, period=period)
    assert list(response.json()["fields"]) == ["period"]


async def test_future_filing_date_is_refused(api, accountant, upload):
    response = await post_report(api(accountant), upload, filedAt="2027-01-12")
    assert response.json()["code"] == "report_filed_in_future"


async def test_file_of_another_company_is_refused(api, factory, accountant, upload):
    foreign_upload = await factory.create_upload(await factory.create_company(), accountant)
    response = await post_report(api(accountant), upload, mediaId=str(foreign_upload.id))
    assert response.json()["code"] == "upload_not_found"


async def test_suspended_company_rejects_a_report(api, database, company, accountant, upload):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await post_report(api(accountant), upload)).json()["code"] == "company_suspended"


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"period": "2026"}, 1),
        ({"period": "2026-Q4"}, 1),
        ({"period": "2026-11"}, 1),
        ({"period": "2026-Q3"}, 0),
        ({"period": "2027"}, 0),
        ({"authority": "tax"}, 1),
        ({"authority": "statistics"}, 0),
        ({"query": "декларации ндс"}, 1),
        ({"query": "прибыль"}, 0),
    ],
)
async def test_filters_select_a_monthly_report(api, company, accountant, upload, params, expected_count):
    await post_report(api(accountant), upload, period="2026-11")
    assert len(await list_report_ids(api(accountant), company, **params)) == expected_count


async def test_retracted_report_leaves_the_archive(api, company, accountant, report):
    await api(accountant).delete(f"/reports/{report['id']}")
    assert await list_report_ids(api(accountant), company) == []


async def test_file_of_a_retracted_report_is_unreachable(api, owner, accountant, report):
    await api(accountant).delete(f"/reports/{report['id']}")
    assert (await api(owner).get(f"/media/{report['mediaId']}")).status_code == 404


async def test_retraction_removes_the_file_from_the_card(api, publisher, accountant, report):
    await api(accountant).delete(f"/reports/{report['id']}")
    [event] = publisher.list_events("message:update")
    assert event.payload["report"] == report | {"media": None, "mediaId": None, "retractedAt": "2027-01-11T09:00:00Z"}


async def test_retraction_removes_the_notification(api, owner, accountant, report):
    assert len(await list_notifications(api(owner))) == 1
    await api(accountant).delete(f"/reports/{report['id']}")
    assert await list_notifications(api(owner)) == []


async def test_repeated_retraction_is_logged_once(api, database, accountant, report):
    await asyncio.gather(*(api(accountant).delete(f"/reports/{report['id']}") for _ in range(3)))
    assert len(await database.list_rows(ActivityEntry, ActivityEntry.action == "report_retracted")) == 1


async def test_owner_cannot_retract_a_report(api, company, owner, report):
    assert (await api(owner).delete(f"/reports/{report['id']}")).status_code == 403
    assert await list_report_ids(api(owner), company) == [report["id"]]
