import asyncio

import pytest

from ajour.db.team_notes import TeamNote
from tests.support.responses import get_status_and_code


@pytest.fixture
def notes_path(company):
    return f"/companies/{company.id}/team-notes"


@pytest.fixture
async def note(api, clock, notes_path, accountant):
    response = await api(accountant).post(notes_path, json={"body": "Call after noon"})
    clock.advance_time(minutes=1)
    return response.json()


async def edit_note(client, note, body):
    return await client.patch(f"/team-notes/{note['id']}", json={"body": body, "updatedAt": note["updatedAt"]})


async def test_colleague_reads_the_note(api, notes_path, note, manager):
    assert (await api(manager).get(notes_path)).json()["items"] == [note]


async def test_owner_cannot_read_team_notes(api, notes_path, owner):
    assert (await api(owner).get(notes_path)).status_code == 403


async def test_edit_names_the_last_editor(api, note, manager):
    edited_note = (await edit_note(api(manager), note, "Call any time")).json()
    assert (edited_note["body"], edited_note["editor"]["id"]) == ("Call any time", str(manager.id))


async def test_stale_edit_does_not_overwrite_a_colleagues_edit(api, database, note, accountant, manager):
    await edit_note(api(manager), note, "First edit")
    response = await edit_note(api(accountant), note, "Second edit")
    assert get_status_and_code(response) == (409, "note_changed")
    assert [row.body for row in await database.list_rows(TeamNote)] == ["First edit"]


async def test_team_member_deletes_a_note(api, database, note, accountant):
    await api(accountant).delete(f"/team-notes/{note['id']}")
    assert await database.list_rows(TeamNote) == []


async def test_concurrent_requests_with_one_idempotency_key_create_one_note(api, database, notes_path, accountant):
    request = {"json": {"body": "Call after noon"}, "headers": {"Idempotency-Key": "key"}}
    responses = await asyncio.gather(*(api(accountant).post(notes_path, **request) for _ in range(5)))
    assert [response.status_code for response in responses] == [201] * 5
    assert len(await database.list_rows(TeamNote)) == 1
