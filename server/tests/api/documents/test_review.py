import asyncio

import pytest

from ajour.db.activity import ActivityEntry
from ajour.db.attachments import Attachment
from ajour.db.messages import Message
from ajour.domain.documents import ReviewState
from ajour.domain.roles import Role
from tests.support.responses import get_status_and_code
from tests.support.sample_files import build_pdf

ACCEPTANCE = {"reviewState": "accepted", "expectedReviewState": "received"}
RETURN = {"reviewState": "returned", "returnReason": "No stamp", "expectedReviewState": "received"}


@pytest.fixture
def patch_attachment(api, accountant):
    async def send_patch(attachment, body, user=accountant):
        return await api(user).patch(f"/attachments/{attachment.id}", json=body)

    return send_patch


@pytest.fixture
async def other_document(factory, send_file):
    """A document of a company whose team does not include `accountant`."""
    company = await factory.create_company(name="СтройМастер")
    return await send_file("cement.jpg", company=company, sender=await factory.create_member(company, Role.OWNER))


async def list_queue_names(client, **params):
    return [item["fileName"] for item in (await client.get("/review-queue", params=params)).json()["items"]]


async def list_return_messages(database):
    return await database.list_rows(Message, Message.system_code == "document_returned")


@pytest.mark.usefixtures("other_document")
class TestQueue:
    async def test_manager_sees_every_company_oldest_first(self, api, send_file, manager):
        await send_file("act.jpg")
        assert await list_queue_names(api(manager)) == ["cement.jpg", "act.jpg"]

    async def test_accountant_sees_only_their_companies(self, api, send_file, accountant):
        await send_file("act.jpg")
        assert await list_queue_names(api(accountant)) == ["act.jpg"]
        assert (await api(accountant).get("/review-queue/count")).json() == {"count": 1}

    async def test_search_covers_the_company_name(self, api, send_file, manager):
        await send_file("act.jpg")
        assert await list_queue_names(api(manager), query="строймастер") == ["cement.jpg"]

    async def test_reviewed_document_is_omitted(self, api, send_file, patch_attachment, accountant):
        await patch_attachment(await send_file(), ACCEPTANCE)
        assert await list_queue_names(api(accountant)) == []

    async def test_client_is_refused(self, api, owner):
        assert (await api(owner).get("/review-queue")).status_code == 403


async def test_acceptance_stores_the_details(send_file, patch_attachment):
    details = {"docType": "act", "documentDate": "2026-12-30", "counterparty": "КлинПро", "amountKopecks": 99999999999}
    response = await patch_attachment(await send_file(), ACCEPTANCE | details)
    assert response.json().items() >= (details | {"reviewState": "accepted"}).items()


async def test_update_changes_only_the_given_fields(send_file, patch_attachment):
    attachment = await send_file(doc_type="act")
    await patch_attachment(attachment, {"counterparty": "КлинПро"})
    result = (await patch_attachment(attachment, {"docType": None})).json()
    assert (result["docType"], result["counterparty"], result["reviewState"]) == (None, "КлинПро", "received")


async def test_review_updates_the_message_in_the_chat(send_file, patch_attachment, publisher):
    await patch_attachment(await send_file(), ACCEPTANCE)
    [event] = publisher.list_events("message:update")
    assert event.payload["attachments"][0]["reviewState"] == "accepted"


@pytest.mark.parametrize("is_confidential", [False, True])
async def test_return_message_has_the_audience_of_the_document(send_file, patch_attachment, database, is_confidential):
    await patch_attachment(await send_file("act.jpg", is_confidential=is_confidential), RETURN)
    [message] = await list_return_messages(database)
    assert message.system_values == {"fileName": "act.jpg", "reason": "No stamp"}
    assert message.is_confidential is is_confidential


async def test_concurrent_identical_returns_post_one_message(send_file, patch_attachment, database):
    attachment = await send_file()
    responses = await asyncio.gather(*(patch_attachment(attachment, RETURN) for _ in range(5)))
    assert {response.status_code for response in responses} == {200}
    assert len(await list_return_messages(database)) == 1


async def test_outdated_review_does_not_override_a_colleague(send_file, patch_attachment, database, manager):
    attachment = await send_file()
    await patch_attachment(attachment, RETURN)
    response = await patch_attachment(attachment, ACCEPTANCE, manager)
    assert get_status_and_code(response) == (409, "review_outdated")
    assert (await database.get_row(Attachment, attachment.id)).review_state is ReviewState.RETURNED


async def test_second_acceptance_keeps_the_details_of_the_first(send_file, patch_attachment, manager):
    attachment = await send_file()
    await patch_attachment(attachment, ACCEPTANCE | {"counterparty": "КлинПро"})
    response = await patch_attachment(attachment, ACCEPTANCE | {"counterparty": None}, manager)
    assert response.json()["counterparty"] == "КлинПро"


async def test_accepting_a_returned_document_clears_the_reason(send_file, patch_attachment):
    attachment = await send_file()
    await patch_attachment(attachment, RETURN)
    result = (await patch_attachment(attachment, {"reviewState": "accepted"})).json()
    assert (result["reviewState"], result["returnReason"]) == ("accepted", None)


@pytest.mark.parametrize(
    "body",
    [
        {"reviewState": "returned"},
        {"reviewState": "returned", "returnReason": "  "},
        {"reviewState": "accepted", "returnReason": "No stamp"},
        {"reviewState": "received"},
        {"documentDate": None},
        {"documentDate": "2027-02-31"},
        {"amountKopecks": -5},
    ],
)
async def test_invalid_update_is_refused(send_file, patch_attachment, body):
    assert (await patch_attachment(await send_file(), body)).status_code == 422


async def test_owner_cannot_review(send_file, patch_attachment, database, owner):
    attachment = await send_file()
    assert (await patch_attachment(attachment, ACCEPTANCE, owner)).status_code == 403
    assert (await database.get_row(Attachment, attachment.id)).review_state is ReviewState.RECEIVED


async def test_owner_cannot_remove_a_file(api, send_file, database, owner):
    attachment = await send_file()
    assert (await api(owner).delete(f"/attachments/{attachment.id}")).status_code == 403
    assert await database.get_row(Attachment, attachment.id) is not None


async def test_removed_file_is_unreachable(api, send_file, publisher, owner, accountant):
    attachment = await send_file()
    await api(accountant).delete(f"/attachments/{attachment.id}")
    assert publisher.list_events("message:update")[-1].payload["attachments"] == []
    assert (await api(owner).get(f"/media/{attachment.media_id}")).status_code == 404


async def test_removing_the_original_makes_the_next_copy_the_original(api, send_file, database, accountant):
    content = build_pdf()
    first, second, third = [await send_file(content=content) for _ in range(3)]
    await api(accountant).delete(f"/attachments/{first.id}")
    original_ids = {row.id: row.duplicate_of_id for row in await database.list_rows(Attachment)}
    assert original_ids == {second.id: None, third.id: second.id}


async def test_activity_log_records_each_step(api, send_file, patch_attachment, database, accountant):
    attachment = await send_file()
    await patch_attachment(attachment, RETURN)
    await patch_attachment(attachment, {"reviewState": "accepted"})
    await api(accountant).delete(f"/attachments/{attachment.id}")
    actions = sorted(entry.action for entry in await database.list_rows(ActivityEntry))
    assert actions == ["document_accepted", "document_removed", "document_returned", "document_sent"]
