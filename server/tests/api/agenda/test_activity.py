from itertools import chain

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from ajour.domain.activity import CATEGORY_ACTIONS, ActivityAction
from tests.support.notices import post_order


async def list_entries(client, company, **params):
    return (await client.get(f"/companies/{company.id}/activity", params=params)).json()["items"]


async def list_actions(client, company, **params):
    return [(entry["actorRole"], entry["action"]) for entry in await list_entries(client, company, **params)]


async def test_log_shows_who_requested_sent_and_reviewed_a_document(
    api, company, owner, create_request, send_document, review_document
):
    attachment = await send_document(documentRequestId=await create_request())
    await review_document(attachment, "Размыто")
    await review_document(attachment)
    assert await list_actions(api(owner), company) == [
        ("primary", "document_accepted"),
        ("primary", "document_returned"),
        ("owner", "document_sent"),
        ("primary", "request_created"),
    ]


@pytest.mark.parametrize(("state", "reason"), [("approved", None), ("rejected", "Уже оплачено")])
async def test_log_shows_who_decided_an_order_and_when(api, company, owner, accountant, state, reason):
    order = (await post_order(api(accountant), company)).json()
    await api(owner).post(f"/orders/{order['id']}/decision", json={"state": state, "reason": reason})
    entry, _ = await list_entries(api(owner), company)
    assert (entry["action"], entry["reason"], entry["actor"]["id"]) == (f"order_{state}", reason, str(owner.id))
    assert (entry["amountKopecks"], entry["createdAt"]) == (order["amountKopecks"], "2027-01-11T09:00:00Z")


@pytest.mark.parametrize("params", [{"category": "payments"}, {"query": "арабики"}])
async def test_filter_narrows_the_log(api, company, accountant, create_request, params):
    await create_request()
    await post_order(api(accountant), company)
    assert await list_actions(api(accountant), company, **params) == [("primary", "order_created")]


async def test_invitation_does_not_reveal_the_name_behind_an_identifier(api, company, owner, non_member):
    invitation = {"identifier": non_member.email, "role": "employee"}
    await api(owner).post(f"/companies/{company.id}/memberships", json=invitation)
    [entry] = await list_entries(api(owner), company)
    assert (entry["action"], entry["subjectUser"]) == ("access_granted", None)


async def test_client_employee_cannot_read_the_log(api, company, client_employee):
    assert (await api(client_employee).get(f"/companies/{company.id}/activity")).status_code == 403


@pytest.mark.parametrize(
    "statement",
    ["UPDATE activity_entries SET subject = ''", "DELETE FROM activity_entries", "TRUNCATE activity_entries"],
)
async def test_database_refuses_to_change_the_log(services, statement):
    async with services.open_session() as session:
        with pytest.raises(DBAPIError, match="append-only"):
            await session.execute(text(statement))


def test_every_action_is_in_one_category():
    assert sorted(chain(*CATEGORY_ACTIONS.values())) == sorted(ActivityAction)
