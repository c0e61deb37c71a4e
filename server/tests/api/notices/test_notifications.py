import pytest

from ajour.db.companies import Membership
from ajour.db.messages import ReadMarker
from ajour.db.notifications import Notification
from ajour.domain.roles import Role
from tests.support.notices import list_notification_kinds, list_notifications, post_demand, post_order, post_request


@pytest.fixture
async def notification(api, company, owner, accountant):
    """The owner's notification of a demand."""
    await post_demand(api(accountant), company)
    [item] = await list_notifications(api(owner))
    return item


@pytest.mark.parametrize(
    ("post_item", "expected_kind"), [(post_demand, "demand"), (post_order, "order"), (post_request, "document_request")]
)
async def test_owner_is_notified_of_a_card(api, company, owner, accountant, post_item, expected_kind):
    await post_item(api(accountant), company)
    assert await list_notification_kinds(api(owner), isUnread=True) == [expected_kind]


async def test_notification_names_the_company(company, notification):
    assert notification["company"] == {"id": str(company.id), "name": company.name}


@pytest.mark.usefixtures("client_employee", "notification")
async def test_inbox_event_goes_only_to_the_recipient(publisher, owner):
    assert [event.rooms for event in publisher.list_events("notification:update")] == [[f"user:{owner.id}"]]


@pytest.mark.usefixtures("notification")
async def test_own_actions_cause_no_notification(api, factory, company, accountant):
    await factory.create_message(company, accountant)
    assert await list_notifications(api(accountant)) == []


async def test_client_employee_is_notified_of_a_document_request(api, company, client_employee, accountant):
    await post_request(api(accountant), company)
    assert await list_notification_kinds(api(client_employee)) == ["document_request"]


async def test_client_employee_is_notified_of_nothing_confidential(api, factory, company, client_employee, accountant):
    await post_demand(api(accountant), company)
    await post_request(api(accountant), company, isConfidential=True)
    await factory.create_message(company, accountant, is_confidential=True)
    assert await list_notifications(api(client_employee)) == []


@pytest.mark.usefixtures("notification")
async def test_demoted_owner_loses_confidential_notifications(api, database, owner):
    [membership] = await database.list_rows(Membership, Membership.user_id == owner.id)
    await database.update_row(membership, role=Role.EMPLOYEE)
    assert await list_notifications(api(owner)) == []


async def test_removed_member_sees_no_notification(api, database, factory, company, owner, client_employee, accountant):
    await post_request(api(accountant), company)
    await factory.create_message(company, accountant)
    [membership] = await database.list_rows(Membership, Membership.user_id == client_employee.id)
    await api(owner).delete(f"/memberships/{membership.id}")
    assert await list_notifications(api(client_employee)) == []


async def test_chat_has_one_entry_with_its_latest_unread_message(api, factory, company, owner, accountant):
    for body in ["First", "Second"]:
        await factory.create_message(company, accountant, body=body)
    [item] = await list_notifications(api(owner))
    assert (item["kind"], item["message"]["body"]) == ("message", "Second")


@pytest.mark.usefixtures("owner")
async def test_sent_message_stores_no_notification(connect_socket, database, company, accountant):
    socket = await connect_socket(accountant)
    payload = {"companyId": str(company.id), "clientTempId": "t1", "body": "Hello"}
    assert "message" in await socket.call("message:send", payload)
    assert await database.list_rows(Notification) == []


async def test_deleted_message_leaves_the_inbox(api, factory, clock, company, owner, accountant):
    await factory.create_message(company, accountant, deleted_at=clock.now)
    assert await list_notifications(api(owner)) == []


async def test_manager_outside_the_team_is_not_notified_of_messages(api, factory, company, owner, manager):
    await factory.create_message(company, owner)
    assert await list_notifications(api(manager)) == []


async def test_member_with_two_roles_is_notified_once(api, factory, company, owner, accountant):
    await factory.add_membership(company, accountant, Role.TAX)
    await factory.create_message(company, owner)
    assert await list_notification_kinds(api(accountant)) == ["message"]


@pytest.mark.usefixtures("notification")
async def test_reading_the_chat_reads_its_notifications(api, database, factory, company, owner, accountant):
    message = await factory.create_message(company, accountant)
    await database.add_row(ReadMarker(company_id=company.id, user_id=owner.id, read_until=message.created_at))
    assert await list_notifications(api(owner), isUnread=True) == []


async def test_opened_notification_stays_in_the_inbox_as_read(api, owner, notification):
    await api(owner).post(f"/notifications/{notification['id']}/read")
    assert await list_notifications(api(owner)) == [notification | {"isRead": True}]


async def test_notification_of_another_user_is_unknown(api, accountant, notification):
    assert (await api(accountant).post(f"/notifications/{notification['id']}/read")).status_code == 404


@pytest.mark.usefixtures("notification")
async def test_marking_all_read_keeps_later_entries_unread(api, factory, clock, company, owner, accountant):
    message = await factory.create_message(company, accountant)
    clock.advance_time(minutes=1)
    await post_order(api(accountant), company)
    await api(owner).post("/notifications/read", json={"readUntil": message.created_at.isoformat()})
    assert await list_notification_kinds(api(owner), isUnread=True) == ["order"]


async def test_future_read_marker_hides_no_later_message(api, factory, clock, company, owner, accountant):
    await api(owner).post("/notifications/read", json={"readUntil": "2099-01-01T00:00:00Z"})
    clock.advance_time(minutes=1)
    await factory.create_message(company, accountant)
    assert await list_notification_kinds(api(owner)) == ["message"]


@pytest.mark.usefixtures("notification")
async def test_next_cursor_continues_the_inbox(api, factory, company, owner, accountant):
    await factory.create_message(company, accountant)
    first_page = (await api(owner).get("/notifications", params={"limit": 1})).json()
    assert await list_notification_kinds(api(owner), cursor=first_page["nextCursor"]) == ["demand"]


async def test_switched_off_kind_is_muted(api, owner, notification):
    await api(owner).put("/notification-settings/demand", json={"isEnabled": False})
    assert await list_notifications(api(owner)) == [notification | {"isMuted": True}]


async def test_switch_changes_only_its_own_kind(api, owner):
    for kind, is_enabled in [("order", False), ("report", False), ("order", True)]:
        await api(owner).put(f"/notification-settings/{kind}", json={"isEnabled": is_enabled})
    assert (await api(owner).get("/notification-settings")).json() == {"mutedKinds": ["report"]}


@pytest.mark.usefixtures("notification")
async def test_query_count_does_not_grow_with_the_inbox(api, record_queries, company, owner, accountant):
    with record_queries() as small_inbox_statements:
        await list_notifications(api(owner))
    for _ in range(5):
        await post_demand(api(accountant), company)
    with record_queries() as large_inbox_statements:
        await list_notifications(api(owner))
    assert len(large_inbox_statements) == len(small_inbox_statements)
