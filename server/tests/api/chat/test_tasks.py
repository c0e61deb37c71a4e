from datetime import date

import pytest

from ajour.db.messages import Message
from ajour.domain.messages import TaskState
from ajour.domain.roles import Role, StaffRole


@pytest.fixture
def create_task(factory, company, owner):
    async def create_open_task(**values):
        defaults = {"task_state": TaskState.OPEN, "assignee_role": StaffRole.PAYROLL}
        return await factory.create_message(company, owner, **defaults | values)

    return create_open_task


async def list_bodies(client, **params):
    return [task["body"] for task in (await client.get("/tasks", params=params)).json()["items"]]


async def test_open_tasks_are_ordered_by_due_date_with_undated_ones_last(api, create_task, accountant):
    await create_task(body="Undated")
    await create_task(body="Later", task_due=date(2027, 2, 1))
    await create_task(body="Sooner", task_due=date(2027, 1, 15))
    assert await list_bodies(api(accountant)) == ["Sooner", "Later", "Undated"]


async def test_is_mine_filter_covers_every_role_of_the_user(api, factory, create_task, company, accountant):
    await factory.add_membership(company, accountant, Role.TAX)
    for role in StaffRole:
        await create_task(body=role, assignee_role=role)
    assert await list_bodies(api(accountant), isMine=True) == ["primary", "tax"]


async def test_task_has_the_name_and_time_zone_of_its_company(api, create_task, company, accountant):
    await create_task()
    [task] = (await api(accountant).get("/tasks")).json()["items"]
    assert (task["companyName"], task["companyTimeZone"]) == (company.name, company.time_zone)


async def test_client_employee_does_not_see_a_confidential_task(api, create_task, client_employee):
    await create_task(is_confidential=True)
    assert await list_bodies(api(client_employee)) == []


async def test_non_member_sees_no_tasks_of_the_company(api, create_task, company, non_member):
    await create_task()
    assert await list_bodies(api(non_member)) == []


async def test_team_member_closes_a_task_of_another_role(api, create_task, accountant):
    task = await create_task()
    closed_task = (await api(accountant).patch(f"/tasks/{task.id}", json={"state": "done"})).json()
    assert (closed_task["taskState"], closed_task["taskClosedBy"]["id"]) == ("done", str(accountant.id))


async def test_closing_again_keeps_task_closed_by(api, create_task, accountant, manager):
    task = await create_task(task_state=TaskState.DONE, task_closed_by_id=accountant.id)
    response = await api(manager).patch(f"/tasks/{task.id}", json={"state": "done"})
    assert response.json()["taskClosedBy"]["id"] == str(accountant.id)


async def test_reopening_clears_task_closed_by(api, create_task, accountant):
    task = await create_task(task_state=TaskState.DONE, task_closed_by_id=accountant.id)
    reopened_task = (await api(accountant).patch(f"/tasks/{task.id}", json={"state": "open"})).json()
    assert (reopened_task["taskState"], reopened_task["taskClosedBy"]) == ("open", None)


async def test_reassignment_is_published(api, publisher, create_task, accountant):
    task = await create_task()
    await api(accountant).patch(f"/tasks/{task.id}", json={"assigneeRole": "tax"})
    [event] = publisher.list_events("message:update")
    assert event.payload["assigneeRole"] == "tax"


async def test_owner_cannot_close_a_task(api, database, create_task, owner):
    task = await create_task()
    response = await api(owner).patch(f"/tasks/{task.id}", json={"state": "done"})
    assert response.status_code == 403
    assert (await database.get_row(Message, task.id)).task_state is TaskState.OPEN


async def test_plain_message_cannot_be_closed(api, factory, company, owner, accountant):
    message = await factory.create_message(company, owner)
    response = await api(accountant).patch(f"/tasks/{message.id}", json={"state": "done"})
    assert response.status_code == 404
