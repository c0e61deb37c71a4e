import pytest

from tests.support.payroll import build_certificate, build_vacation, read_json
from tests.support.responses import get_status_and_code

ABSENCE = {"kind": "unpaid", "startDate": "2026-03-01", "endDate": "2026-04-30"}


async def list_names(payroll, **params):
    return [item["fullName"] for item in await payroll.list_items(f"{payroll.company_path}/employees", **params)]


async def test_list_is_alphabetical_with_yo_as_ye(payroll):
    for name in ("Яшин", "Ёлкина", "агеев", "Жуков"):
        await payroll.create_employee(fullName=name)
    assert await list_names(payroll) == ["агеев", "Ёлкина", "Жуков", "Яшин"]


async def test_inn_pasted_with_spaces_keeps_its_leading_zero(payroll):
    assert read_json(await payroll.post_employee(inn="0123 4567 8901"))["inn"] == "012345678901"


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"inn": "1234567890"}, "invalid_input"),
        ({"fullName": "  "}, "invalid_input"),
        ({"hireDate": "2027-02-31"}, "invalid_input"),
        ({"priorEarnings": [{"year": 2025, "amountKopecks": 1}] * 2}, "invalid_input"),
        ({"dismissalDate": "2025-12-31"}, "date_before_hire"),
        ({"birthDate": "2026-05-01"}, "birth_after_hire"),
    ],
)
async def test_invalid_employee_is_refused(payroll, values, expected_code):
    assert get_status_and_code(await payroll.post_employee(**values)) == (422, expected_code)


async def test_update_keeps_the_omitted_fields(payroll, salaried_id):
    employee = read_json(await payroll.http.patch(f"/employees/{salaried_id}", json={"position": "Повар"}))
    assert (employee["position"], employee["monthlySalaryKopecks"]) == ("Повар", 100_000_00)


async def test_hire_date_cannot_move_past_recorded_income(payroll, salaried_id):
    response = await payroll.http.patch(f"/employees/{salaried_id}", json={"hireDate": "2026-06-01"})
    assert get_status_and_code(response) == (409, "records_before_hire")


async def test_delete_moves_the_employee_to_the_archive(payroll, employee_id):
    await payroll.http.delete(f"/employees/{employee_id}")
    assert (len(await list_names(payroll)), len(await list_names(payroll, archived=True))) == (0, 1)


async def test_archived_employee_gets_a_certificate(payroll, salaried_id):
    await payroll.http.delete(f"/employees/{salaried_id}")
    assert (await payroll.run_job(build_certificate(salaried_id)))["state"] == "done"


async def test_vacation_of_an_archived_employee_is_refused(payroll, salaried_id):
    await payroll.http.delete(f"/employees/{salaried_id}")
    assert get_status_and_code(await payroll.post_job(build_vacation(salaried_id))) == (409, "employee_archived")


async def test_months_of_a_recorded_absence_are_not_missing(payroll):
    employee_id = await payroll.create_employee(dismissalDate="2026-05-15")
    await payroll.post_entry(employee_id)
    read_json(await payroll.http.post(f"/employees/{employee_id}/absences", json=ABSENCE))
    response = await payroll.http.get(f"/employees/{employee_id}/missing-months", params={"year": 2026})
    assert read_json(response)["months"] == ["2026-02", "2026-05"]


async def test_job_cannot_name_an_employee_of_another_company(api, factory, manager, employee_id):
    other_company = await factory.create_company()
    response = await api(manager).post(f"/companies/{other_company.id}/bot-jobs", json=build_vacation(employee_id))
    assert response.status_code == 404
