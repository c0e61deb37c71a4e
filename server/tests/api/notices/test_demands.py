import asyncio

import pytest

from ajour.db.activity import ActivityEntry
from ajour.db.demands import Demand
from ajour.domain.production_calendar import MOVED_DAYS
from tests.support.notices import post_demand, post_request
from tests.support.responses import get_status_and_code


@pytest.fixture
async def demand(api, company, accountant):
    return (await post_demand(api(accountant), company)).json()


async def patch_demand(client, demand, **changes):
    return await client.patch(f"/demands/{demand['id']}", json=changes)


async def test_new_demand_is_received_and_needs_no_documents(demand):
    assert (demand["state"], demand["needsDocuments"]) == ("received", False)


async def test_demand_is_posted_as_a_confidential_card(publisher, demand):
    [event] = publisher.list_events("message:new")
    assert (event.payload["demand"], event.payload["isConfidential"]) == (demand, True)


async def test_demand_event_goes_to_the_confidential_room(publisher, company, demand):
    [event] = publisher.list_events("demand:new")
    assert (event.payload, event.rooms) == (demand, [f"company:{company.id}:confidential", "managers"])


async def test_demand_file_is_confidential(api, factory, company, accountant, owner, client_employee):
    upload = await factory.create_upload(company, accountant)
    await post_demand(api(accountant), company, mediaId=str(upload.id))
    status_codes = [(await api(user).get(f"/media/{upload.id}")).status_code for user in (owner, client_employee)]
    assert status_codes == [200, 403]


@pytest.mark.parametrize("path", ["/companies/{companyId}/demands", "/demands/{id}"])
async def test_client_employee_cannot_read_a_demand(api, client_employee, demand, path):
    assert (await api(client_employee).get(path.format(**demand))).status_code == 403


async def test_owner_cannot_record_a_demand(api, company, owner):
    assert (await post_demand(api(owner), company)).status_code == 403


async def test_repeated_idempotency_key_creates_one_demand(api, database, company, accountant):
    await asyncio.gather(*(post_demand(api(accountant), company, {"Idempotency-Key": "key"}) for _ in range(2)))
    assert len(await database.list_rows(Demand)) == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"receivedAt": "2027-01-12"}, "demand_received_in_future"),
        ({"responseDueDate": "2027-01-10"}, "demand_due_before_receipt"),
        ({"summary": "  "}, "invalid_input"),
    ],
)
async def test_invalid_demand_is_refused(api, company, accountant, fields, expected_code):
    response = await post_demand(api(accountant), company, **fields)
    assert get_status_and_code(response) == (422, expected_code)


async def test_state_change_updates_the_card(api, publisher, accountant, demand):
    await patch_demand(api(accountant), demand, state="answering")
    [event] = publisher.list_events("message:update")
    assert event.payload["demand"] == demand | {"state": "answering"}


async def test_each_state_is_logged_once(api, database, accountant, demand):
    for state in ["answering", "answering", "closed"]:
        await patch_demand(api(accountant), demand, state=state)
    actions = sorted(entry.action for entry in await database.list_rows(ActivityEntry))
    assert actions == ["demand_answering", "demand_closed", "demand_received"]


async def test_team_extends_the_due_date(api, accountant, demand):
    response = await patch_demand(api(accountant), demand, responseDueDate="2027-02-01")
    assert response.json() == demand | {"responseDueDate": "2027-02-01"}


async def test_owner_cannot_close_a_demand(api, owner, demand):
    assert (await patch_demand(api(owner), demand, state="closed")).status_code == 403
    assert (await api(owner).get(f"/demands/{demand['id']}")).json() == demand


async def test_open_demands_are_paged_before_closed_ones(api, company, accountant, demand):
    client, path = api(accountant), f"/companies/{company.id}/demands"
    await post_demand(client, company, receivedAt="2026-12-01")
    await patch_demand(client, demand, state="closed")
    first_page = (await client.get(path, params={"limit": 1})).json()
    second_page = (await client.get(path, params={"cursor": first_page["nextCursor"]})).json()
    assert [item["state"] for item in first_page["items"] + second_page["items"]] == ["received", "closed"]


async def test_document_request_marks_the_card_as_needing_documents(api, publisher, company, accountant, demand):
    await post_request(api(accountant), company, demandId=demand["id"])
    [event] = publisher.list_events("message:update")
    assert event.payload["demand"] == demand | {"needsDocuments": True}


async def test_terms_count_working_days(api, accountant):
    response = await api(accountant).get("/demand-terms", params={"receivedAt": "2026-12-28"})
    assert [term["dueDate"] for term in response.json()["items"]] == ["2027-01-13", "2027-01-20"]


@pytest.mark.parametrize(("received_at", "expected_counts"), [(f"{max(MOVED_DAYS)}-12-20", [5]), ("2099-01-10", [])])
async def test_term_that_reaches_an_unknown_year_is_omitted(api, accountant, received_at, expected_counts):
    response = await api(accountant).get("/demand-terms", params={"receivedAt": received_at})
    assert [term["workingDayCount"] for term in response.json()["items"]] == expected_counts
