"""Drafts of the vacation order and of the sick-leave notice. Missing data removes only their pay page."""

from collections.abc import Callable
from dataclasses import replace
from datetime import date
from functools import partial
from typing import TypeVar

from ajour.core.bot.draft import JobDraft, build_amounts, describe_employee, describe_gaps
from ajour.db.employees import Absence, Employee
from ajour.domain.payroll.absences import find_final_entry
from ajour.domain.payroll.documents import BenefitCalculation, SickLeaveNotice, VacationOrder, VacationPayCalculation
from ajour.domain.payroll.gaps import DataGap, GapKind, MissingDataError
from ajour.domain.payroll.history import EmployeeHistory, Entry
from ajour.domain.payroll.kinds import AbsenceKind
from ajour.domain.payroll.sick_pay import calculate_sick_pay, list_insured_days
from ajour.domain.payroll.vacation_pay import calculate_vacation_pay, get_work_year
from ajour.domain.production_calendar import UnknownYearError
from ajour.schemas.payroll.previews import BotJobPreview

Calculation = TypeVar("Calculation", VacationPayCalculation, BenefitCalculation)


def draft_vacation(employee: Employee, history: EmployeeHistory, absence: Absence, today: date) -> JobDraft:
    vacation = absence.period
    preview, calculation = BotJobPreview(paid_day_count=0), None
    if vacation.kind is not AbsenceKind.UNPAID:
        calculate_pay = partial(calculate_vacation_pay, history, vacation, paid_on=None, today=today)
        preview, _, calculation = draft_pay(employee, calculate_pay, find_final_entry(history, vacation, today))
        preview.paid_day_count = vacation.count_days()
        preview.holidays = vacation.list_excluded_holidays()
    build_document = partial(
        VacationOrder,
        employee=describe_employee(employee),
        kind=vacation.kind,
        start_date=vacation.start_date,
        end_date=vacation.end_date,
        day_count=vacation.count_days(),
        holidays=tuple(preview.holidays),
        work_period=get_work_year(employee.hire_date, vacation.start_date),
        calculation=calculation,
    )
    return JobDraft(preview, build_document)


def draft_sick_leave(employee: Employee, history: EmployeeHistory, absence: Absence, today: date) -> JobDraft:
    illness = absence.period
    calculate_pay = partial(calculate_sick_pay, history, illness, today=today)
    preview, entry, calculation = draft_pay(employee, calculate_pay, find_final_entry(history, illness, today))
    preview.paid_day_count = len(list_insured_days(history, illness))
    if calculation:
        fund_periods = (period for period in calculation.periods if not period.is_paid_by_employer)
        preview.fund_kopecks = sum(period.amount_kopecks for period in fund_periods)
    assert absence.certificate_number, f"absence_id={absence.id} has no certificate_number"
    build_document = partial(
        SickLeaveNotice,
        employee=describe_employee(employee),
        certificate_number=absence.certificate_number,
        start_date=illness.start_date,
        end_date=illness.end_date,
        calculation=calculation,
    )
    return JobDraft(preview, build_document, {employee.id: [entry]} if entry and entry.gross_kopecks else {})


def draft_pay(
    employee: Employee, calculate_pay: Callable[[], tuple[Entry, Calculation]], final_entry: Entry | None
) -> tuple[BotJobPreview, Entry | None, Calculation | None]:
    """Return the preview, the entry and the pay page. A `final_entry` overrides the entry and a differing page."""
    try:
        entry, calculation = calculate_pay()
    except MissingDataError as error:
        return BotJobPreview(gaps=describe_gaps(employee, error.gaps)), None, None
    except UnknownYearError as error:
        gap = DataGap(GapKind.YEARLY_FIGURES, years=(int(error.values["year"]),))
        return BotJobPreview(gaps=describe_gaps(employee, [gap])), None, None
    paid_entry = final_entry or entry
    amounts = build_amounts(paid_entry.gross_kopecks, paid_entry.tax_kopecks)
    preview = BotJobPreview(amounts=amounts, pay_by=calculation.pay_by)
    if paid_entry.gross_kopecks != entry.gross_kopecks:
        return preview, paid_entry, None
    return preview, paid_entry, replace(calculation, tax_kopecks=paid_entry.tax_kopecks)
