import pytest

from ajour.db.document_requests import DocumentRequest
from ajour.domain.companies import CompanyState
from tests.support.notices import REQUEST_FIELDS, post_demand
from tests.support.responses import get_status_and_code


async def post_fields(client, company, headers=None, **fields):
    path = f"/companies/{company.id}/document-requests"
    return await client.post(path, json=REQUEST_FIELDS | fields, headers=headers)


async def post_batch(client, companies, headers=None):
    body = REQUEST_FIELDS | {"companyIds": [str(company.id) for company in companies]}
    return await client.post("/document-requests", json=body, headers=headers)


async def list_items(client, company, resource="document-requests", **params):
    return (await client.get(f"/companies/{company.id}/{resource}", params=params)).json()["items"]


async def test_request_appears_as_a_chat_card(api, company, client_employee, create_request):
    request_id = await create_request()
    [card] = await list_items(api(client_employee), company, "messages")
    assert (card["documentRequest"]["id"], card["documentRequest"]["state"]) == (request_id, "open")


async def test_owner_cannot_create_a_request(api, company, owner):
    assert (await post_fields(api(owner), company)).status_code == 403


async def test_past_due_date_is_refused(api, company, accountant):
    response = await post_fields(api(accountant), company, dueDate="2027-01-10")
    assert get_status_and_code(response) == (422, "request_due_date_passed")


async def test_suspended_company_gets_no_request(api, database, company, accountant):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert (await post_fields(api(accountant), company)).json()["code"] == "company_suspended"


async def test_repeated_batch_creates_one_request_for_each_client(api, database, factory, company, manager):
    companies = [company, await factory.create_company()]
    for _ in range(2):
        await post_batch(api(manager), companies, headers={"Idempotency-Key": "key"})
    company_ids = [request.company_id for request in await database.list_rows(DocumentRequest)]
    assert sorted(company_ids) == sorted(client.id for client in companies)


async def test_batch_with_a_foreign_client_creates_nothing(api, database, factory, company, accountant):
    response = await post_batch(api(accountant), [company, await factory.create_company()])
    assert response.status_code == 404
    assert await database.list_rows(DocumentRequest) == []


@pytest.mark.parametrize("fields", [{"isConfidential": True}, {"paidOn": "2026-12-18", "amountKopecks": 100}])
async def test_confidential_request_is_hidden_from_a_client_employee(
    api, company, client_employee, create_request, fields
):
    request_id = await create_request(**fields)
    client = api(client_employee)
    assert await list_items(client, company) == []
    assert await list_items(client, company, "messages") == []
    assert (await client.get(f"/document-requests/{request_id}")).status_code == 403


async def test_request_for_a_demand_is_confidential(api, company, accountant, create_request):
    demand_id = (await post_demand(api(accountant), company)).json()["id"]
    await create_request(demandId=demand_id)
    [request] = await list_items(api(accountant), company, demandId=demand_id)
    assert request["isConfidential"]


async def test_demand_of_another_company_is_refused(api, factory, company, manager):
    demand_id = (await post_demand(api(manager), await factory.create_company())).json()["id"]
    assert (await post_fields(api(manager), company, demandId=demand_id)).status_code == 404


async def test_non_member_cannot_read_a_request(api, non_member, create_request):
    assert (await api(non_member).get(f"/document-requests/{await create_request()}")).status_code == 404


async def test_cancellation_updates_the_card(api, publisher, accountant, create_request):
    await api(accountant).post(f"/document-requests/{await create_request()}/cancellation")
    [event] = publisher.list_events("message:update")
    assert event.payload["documentRequest"]["state"] == "cancelled"


async def test_owner_cannot_cancel_a_request(api, owner, create_request):
    assert (await api(owner).post(f"/document-requests/{await create_request()}/cancellation")).status_code == 403


async def test_closed_request_cannot_be_cancelled(api, accountant, create_request, send_document, review_document):
    request_id = await create_request()
    await review_document(await send_document(documentRequestId=request_id))
    response = await api(accountant).post(f"/document-requests/{request_id}/cancellation")
    assert get_status_and_code(response) == (409, "request_closed")
