from datetime import datetime, timedelta


async def mark_read(client, company, read_until):
    response = await client.put(f"/companies/{company.id}/read-marker", json={"readUntil": read_until.isoformat()})
    response.raise_for_status()


async def fetch_marker(client, company, name):
    timestamp = (await client.get(f"/companies/{company.id}/read-state")).json()[name]
    return timestamp and datetime.fromisoformat(timestamp)


async def test_reading_lowers_the_unread_count(api, company, owner, accountant, factory):
    first_message = await factory.create_message(company, owner)
    await factory.create_message(company, owner)
    await mark_read(api(accountant), company, first_message.created_at)
    assert (await api(accountant).get("/companies")).json()["items"][0]["unreadCount"] == 1


async def test_owner_sees_what_the_team_has_read(api, company, owner, accountant, factory):
    message = await factory.create_message(company, owner)
    await mark_read(api(accountant), company, message.created_at)
    assert await fetch_marker(api(owner), company, "recipientReadUntil") == message.created_at


async def test_colleague_is_not_a_recipient(api, company, owner, client_employee, factory):
    message = await factory.create_message(company, owner)
    await mark_read(api(client_employee), company, message.created_at)
    assert await fetch_marker(api(owner), company, "recipientReadUntil") is None


async def test_client_employee_does_not_mark_confidential_messages_read(
    api, company, accountant, client_employee, factory
):
    message = await factory.create_message(company, accountant)
    await mark_read(api(client_employee), company, message.created_at)
    assert await fetch_marker(api(accountant), company, "recipientReadUntil") == message.created_at
    assert await fetch_marker(api(accountant), company, "confidentialRecipientReadUntil") is None


async def test_marker_never_moves_back(api, company, owner, accountant, factory, publisher):
    first_message = await factory.create_message(company, accountant)
    last_message = await factory.create_message(company, accountant)
    await mark_read(api(owner), company, last_message.created_at)
    await mark_read(api(owner), company, first_message.created_at)
    assert await fetch_marker(api(owner), company, "ownReadUntil") == last_message.created_at
    assert len(publisher.list_events("read:update")) == 1


async def test_marker_stops_at_the_last_message(api, company, owner, accountant, factory):
    message = await factory.create_message(company, accountant)
    await mark_read(api(owner), company, message.created_at + timedelta(days=1))
    assert await fetch_marker(api(owner), company, "ownReadUntil") == message.created_at


async def test_team_marker_does_not_reveal_a_confidential_message(api, company, accountant, client_employee, factory):
    visible_message = await factory.create_message(company, client_employee)
    confidential_message = await factory.create_message(company, accountant, is_confidential=True)
    await mark_read(api(accountant), company, confidential_message.created_at)
    assert await fetch_marker(api(client_employee), company, "recipientReadUntil") == visible_message.created_at
