import asyncio

import pytest

from ajour.db.messages import Message
from ajour.db.notifications import Notification
from ajour.domain.companies import CompanyState
from tests.support.payroll import (
    build_certificate,
    build_payments,
    build_sick_leave,
    build_vacation,
    read_json,
)
from tests.support.responses import get_status_and_code


async def test_vacation_order_needs_only_the_required_fields(payroll, employee_id):
    job = await payroll.run_job(build_vacation(employee_id, startDate="2027-03-01", endDate="2027-03-14"))
    application, order = await payroll.read_pages(job)
    assert "с 01.03.2027 по 14.03.2027" in application
    assert "ПРИКАЗ" in order


async def test_job_publishes_each_state(payroll, publisher, employee_id):
    await payroll.run_job(build_vacation(employee_id))
    events = publisher.list_events("botjob:update")
    assert [event.payload["state"] for event in events] == ["queued", "running", "done"]


async def test_job_publishes_nothing_to_client_employees(payroll, publisher, company, employee_id):
    await payroll.run_job(build_vacation(employee_id))
    assert not any(f"company:{company.id}" in event.rooms for event in publisher.events)


async def test_card_carries_the_finished_file(payroll, publisher, employee_id):
    await payroll.run_job(build_vacation(employee_id))
    assert publisher.list_events("message:update")[-1].payload["botJob"]["resultMedia"]["pageCount"] == 2


async def test_author_is_notified_of_the_result(payroll, database, owner, employee_id):
    await payroll.run_job(build_vacation(employee_id))
    assert [notification.user_id for notification in await database.list_rows(Notification)] == [owner.id]


async def test_repeated_idempotency_key_creates_one_job(payroll, database, employee_id):
    requests = [payroll.post_job(build_vacation(employee_id), headers={"Idempotency-Key": "key"}) for _ in range(2)]
    assert len({read_json(response)["id"] for response in await asyncio.gather(*requests)}) == 1
    assert len(await database.list_rows(Message)) == 1


@pytest.mark.parametrize(
    ("build_request", "params", "expected_code"),
    [
        (build_vacation, {"endDate": "2027-02-15"}, "absence_too_long"),
        (build_vacation, {"endDate": "2027-01-17"}, "absence_dates_reversed"),
        (build_vacation, {"startDate": "2025-12-29", "endDate": "2026-01-12"}, "date_before_hire"),
        (build_vacation, {"startDate": "2027-01-02", "endDate": "2027-01-05"}, "vacation_only_holidays"),
        (build_sick_leave, {"certificateNumber": "12345678901"}, "invalid_input"),
        (build_certificate, {"year": 2025}, "certificate_year_invalid"),
        (build_certificate, {"year": 2028}, "certificate_year_invalid"),
        (build_payments, {"period": "2025-06"}, "no_days_to_pay"),
        (build_payments, {"paymentType": "vacation_pay"}, "no_vacations_to_pay"),
        (build_payments, {"paidOn": "2026-12-30"}, "pay_day_too_early"),
    ],
)
async def test_invalid_parameters_are_refused(payroll, employee_id, build_request, params, expected_code):
    assert get_status_and_code(await payroll.post_job(build_request(employee_id, **params))) == (422, expected_code)


async def test_vacation_of_28_days_is_accepted(payroll, employee_id):
    assert (await payroll.run_job(build_vacation(employee_id, endDate="2027-02-14")))["state"] == "done"


async def test_overlapping_vacation_is_refused(payroll, employee_id):
    await payroll.run_job(build_vacation(employee_id))
    request = build_vacation(employee_id, startDate="2027-01-31", endDate="2027-02-02")
    assert get_status_and_code(await payroll.post_job(request)) == (409, "absence_overlaps")


async def test_dates_of_a_cancelled_vacation_can_be_used_again(payroll, employee_id):
    request = build_vacation(employee_id)
    job = await payroll.run_job(request)
    await payroll.http.delete(f"/absences/{job['absenceId']}")
    assert (await payroll.run_job(request))["number"] == 2


async def test_repeated_certificate_number_is_refused(payroll, employee_id, salaried_id):
    await payroll.run_job(build_sick_leave(employee_id))
    response = await payroll.post_job(build_sick_leave(salaried_id, certificateNumber="0101 2345 6789"))
    assert get_status_and_code(response) == (409, "certificate_number_used")


async def test_bot_stops_for_a_suspended_company(payroll, database, company, employee_id):
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert get_status_and_code(await payroll.post_job(build_vacation(employee_id))) == (409, "company_suspended")


async def test_suspended_company_cannot_retry_a_failed_job(payroll, database, company, employee_id):
    job = await payroll.run_job(build_certificate(employee_id))
    await database.update_row(company, state=CompanyState.SUSPENDED)
    assert get_status_and_code(await payroll.http.post(f"/bot-jobs/{job['id']}/retry")) == (409, "company_suspended")


async def test_vacation_preview_shows_the_amounts_of_the_pay_page(payroll, salaried_id):
    preview = await payroll.preview_job(build_vacation(salaried_id))
    assert preview["amounts"] == {"grossKopecks": 47_781_58, "taxKopecks": 6_212_00, "netKopecks": 41_569_58}
    assert (preview["paidDayCount"], preview["payBy"]) == (14, "2027-01-14")
    assert "41 569,58" in (await payroll.read_pages(await payroll.run_job(build_vacation(salaried_id))))[2]


async def test_vacation_in_an_unknown_year_has_no_pay_page(payroll, salaried_id):
    request = build_vacation(salaried_id, startDate="2099-01-05", endDate="2099-01-11")
    assert [gap["kind"] for gap in (await payroll.preview_job(request))["gaps"]] == ["yearly_figures"]
    assert len(await payroll.read_pages(await payroll.run_job(request))) == 2


async def test_reissued_order_gains_the_pay_page_and_keeps_its_number(payroll):
    employee_id = await payroll.create_employee(monthlySalaryKopecks=100_000_00)
    absence_id = (await payroll.run_job(build_vacation(employee_id)))["absenceId"]
    await payroll.fill_months(employee_id)
    job = await payroll.get_job(read_json(await payroll.http.post(f"/absences/{absence_id}/bot-jobs"))["id"])
    assert (job["number"], job["resultMedia"]["pageCount"]) == (1, 3)


async def test_failed_job_succeeds_on_retry_after_the_data_is_entered(payroll):
    employee_id = await payroll.create_employee(monthlySalaryKopecks=100_000_00)
    job = await payroll.run_job(build_certificate(employee_id))
    assert (job["state"], job["error"], job["errorValues"]["count"]) == ("failed", "payroll_gap_income", 12)
    await payroll.fill_months(employee_id)
    await payroll.http.post(f"/bot-jobs/{job['id']}/retry")
    assert "1 200 000,00" in (await payroll.read_pages(await payroll.get_job(job["id"])))[0]


@pytest.mark.parametrize(
    ("payment_type", "expected_kopecks"), [("advance", 33_333_33), ("salary", 33_333_33), ("vacation_pay", 47_781_58)]
)
async def test_repeated_payments_job_pays_once(payroll, salaried_id, payment_type, expected_kopecks):
    await payroll.run_job(build_vacation(salaried_id))
    await payroll.run_job(build_payments(salaried_id, paymentType=payment_type))
    entries = await payroll.list_entries(salaried_id, year=2027)
    await payroll.run_job(build_payments(salaried_id, paymentType=payment_type))
    assert [entry["grossKopecks"] for entry in entries] == [expected_kopecks]
    assert await payroll.list_entries(salaried_id, year=2027) == entries


@pytest.mark.parametrize("accrual_month", ["2027-01", "2027-02"])
async def test_entered_vacation_pay_is_not_paid_again(payroll, salaried_id, accrual_month):
    await payroll.run_job(build_vacation(salaried_id, startDate="2027-02-01", endDate="2027-02-14"))
    await payroll.post_entry(salaried_id, accrualMonth=accrual_month, paymentType="vacation_pay", paidOn="2027-01-28")
    job = await payroll.run_job(build_payments(salaried_id, paymentType="vacation_pay", period="2027-02"))
    assert job["netKopecks"] == 43_500_00
    assert len(await payroll.list_entries(salaried_id, year=2027)) == 1


async def test_salary_statement_includes_a_bonus_of_the_same_day(payroll, salaried_id):
    await payroll.post_entry(salaried_id, accrualMonth="2027-01", paymentType="bonus", paidOn="2027-02-10")
    assert (await payroll.run_job(build_payments(salaried_id)))["netKopecks"] == 130_500_00


async def test_one_employee_without_data_fails_the_whole_statement(payroll, employee_id, salaried_id):
    assert (await payroll.run_job(build_payments(salaried_id, employee_id)))["error"] == "payroll_gap_salary"
    assert await payroll.list_entries(salaried_id, year=2027) == []


async def test_statement_query_count_does_not_grow_with_employees(payroll, record_queries):
    employee_ids = [await payroll.create_salaried_employee() for _ in range(4)]
    with record_queries() as small_statements:
        await payroll.run_job(build_payments(employee_ids[0]))
    with record_queries() as large_statements:
        await payroll.run_job(build_payments(*employee_ids[1:]))
    assert len(large_statements) == len(small_statements)


async def test_sick_leave_records_only_the_employer_part(payroll, salaried_id):
    await payroll.run_job(build_sick_leave(salaried_id))
    [entry] = await payroll.list_entries(salaried_id, year=2027)
    assert (entry["paymentType"], entry["grossKopecks"], entry["paidOn"]) == ("sick_pay", 2_958_90, "2027-01-25")


async def test_cancelling_removes_the_planned_payment(payroll, salaried_id):
    job = await payroll.run_job(build_sick_leave(salaried_id))
    await payroll.http.delete(f"/absences/{job['absenceId']}")
    assert await payroll.list_entries(salaried_id, year=2027) == []


async def test_cancelling_marks_the_card(payroll, employee_id):
    job = await payroll.run_job(build_sick_leave(employee_id))
    await payroll.http.delete(f"/absences/{job['absenceId']}")
    assert (await payroll.get_job(job["id"]))["isAbsenceCancelled"]


async def test_paid_absence_cannot_be_cancelled(payroll, clock, salaried_id):
    job = await payroll.run_job(build_sick_leave(salaried_id))
    clock.advance_time(days=15)
    assert get_status_and_code(await payroll.http.delete(f"/absences/{job['absenceId']}")) == (409, "absence_paid")
