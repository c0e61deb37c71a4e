import logging

import pytest

from ajour.core.integrations.connections import MAX_MANUAL_SYNC_COUNT
from ajour.core.integrations.credentials import decrypt_credentials
from ajour.db.integrations import Integration


async def test_connect_answers_before_validation(integration):
    response = await integration.submit_credentials()
    assert (response.status_code, response.json()["state"]) == (202, "connecting")


async def test_secret_is_not_stored_returned_or_logged_in_plaintext(integration, database, caplog, capsys):
    caplog.set_level(logging.DEBUG)
    secret = "a-rejected-secret"
    response = await integration.submit_credentials(secret)
    [row] = await database.list_rows(Integration)
    outputs = [response.text, await integration.get_status(), vars(row), caplog.text, capsys.readouterr()]
    assert secret not in str(outputs)


async def test_password_keeps_surrounding_spaces(erp, database, services):
    await erp.submit_credentials(" пароль ")
    [row] = await database.list_rows(Integration)
    assert decrypt_credentials(row.encrypted_credentials, row.company_id, services.secret_key).password == " пароль "


@pytest.mark.parametrize("token", ["токен", "first\r\nsecond"])
async def test_token_that_cannot_be_a_header_is_rejected(warehouse, token):
    assert (await warehouse.submit_credentials(token)).status_code == 422


async def test_reconnect_clears_error(integration):
    await integration.submit_credentials("wrong")
    await integration.submit_credentials()
    assert await integration.get_outcome() == ("on", None, 1)


async def test_disconnect_deletes_credentials_and_documents_of_one_system(warehouse, erp, database):
    await warehouse.submit_credentials()
    await erp.submit_credentials()
    await warehouse.client.delete(warehouse.path)
    [row] = await database.list_rows(Integration, Integration.system == "warehouse_a")
    assert row.encrypted_credentials is None
    assert (await warehouse.get_outcome(), await erp.get_outcome()) == (("off", None, 0), ("on", None, 1))


async def test_sync_without_connection_is_a_conflict(warehouse):
    assert (await warehouse.request_sync()).json()["code"] == "integration_not_connected"


async def test_connection_attempts_are_limited_across_disconnects(erp):
    for _ in range(MAX_MANUAL_SYNC_COUNT):
        await erp.submit_credentials("wrong")
    await erp.client.delete(erp.path)
    response = await erp.submit_credentials()
    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


async def test_updates_are_published_to_confidential_room(warehouse, company, publisher):
    await warehouse.submit_credentials()
    rooms = {room for event in publisher.list_events("integration:update") for room in event.rooms}
    assert rooms == {f"company:{company.id}:confidential", "managers"}


async def test_accountant_cannot_change_integration(warehouse, api, accountant):
    await warehouse.submit_credentials()
    warehouse.client = api(accountant)
    responses = [
        await warehouse.submit_credentials("wrong"),
        await warehouse.request_sync(),
        await warehouse.client.delete(warehouse.path),
    ]
    assert [response.status_code for response in responses] == [403, 403, 403]
    assert await warehouse.get_outcome() == ("on", None, 1)


async def test_only_owner_and_team_read_documents(warehouse, api, owner, accountant, client_employee, non_member):
    users = (owner, accountant, client_employee, non_member)
    status_codes = [(await api(user).get(f"{warehouse.path}/documents")).status_code for user in users]
    assert status_codes == [200, 200, 403, 404]


@pytest.mark.parametrize("query", ["АРАБИКИ", "00006", "126400,40", "126 400.4"])
async def test_search_finds_counterparty_number_and_amount(warehouse, query):
    warehouse.set_one_document_per_type()
    await warehouse.submit_credentials()
    assert await warehouse.list_values("counterparty", query=query) == ["ООО «Арабика Трейд»"]


async def test_documents_are_filtered_by_type(erp):
    erp.set_one_document_per_type()
    await erp.submit_credentials()
    assert await erp.list_values("type", type="act_received") == ["act_received"]


async def test_documents_are_paged_newest_first(warehouse):
    warehouse.set_supplies(3)
    await warehouse.submit_credentials()
    first_page = (await warehouse.client.get(f"{warehouse.path}/documents", params={"limit": 2})).json()
    assert [item["documentDate"] for item in first_page["items"]] == ["2027-01-10", "2027-01-08"]
    assert await warehouse.list_values("documentDate", cursor=first_page["nextCursor"]) == ["2027-01-06"]
