"""Sample employees with their income, and one finished vacation job. Every name and number is invented."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from functools import partial
from typing import Any
from uuid import uuid4

from ajour.core.bot.execution import complete_job
from ajour.core.bot.jobs import submit_job
from ajour.core.payroll.employees import create_employee
from ajour.core.payroll.histories import build_history, save_entries
from ajour.db.employees import Employee
from ajour.domain.months import add_months, get_month, list_months
from ajour.domain.payroll.history import Entry
from ajour.domain.payroll.income_tax import withhold_tax
from ajour.domain.payroll.kinds import AbsenceKind, BotJobType, EntrySource, PaymentType
from ajour.domain.payroll.salary import calculate_missing_entries
from ajour.domain.production_calendar import has_calendar
from ajour.schemas.payroll.bot_jobs import VacationJobRequest, VacationParams
from ajour.schemas.payroll.employees import EmployeeCreate
from dev.seed.context import SeedContext

VACATION_EMPLOYEE_NAME = "Белова Анна Сергеевна"
BONUSES_BY_MONTH_NUMBER = {3: 12_000_00, 6: 18_000_00, 7: 8_000_00, 9: 15_000_00, 12: 40_000_00}

# Company, name, position, months since hiring, salary in rubles, ages of the children.
EMPLOYEES = [
    ("coffee", VACATION_EMPLOYEE_NAME, "Администратор", 46, 78_000, [6]),
    ("coffee", "Ёлкина-Щербакова Дарья Олеговна", "Кондитер", 39, 72_000, [4, 9]),
    ("coffee", "Зайцев Кирилл Андреевич", "Старший бариста", 43, 68_000, []),
    ("coffee", "Мирзоева Лейла Рустамовна", "Бариста", 38, 56_000, []),
    ("coffee", "Фомин Артём Игоревич", "Обжарщик", 41, 85_000, [12]),
    ("construction", "Гусев Николай Петрович", "Прораб", 14, 240_000, [15]),
    ("construction", "Тарасова Ирина Львовна", "Сметчик", 8, 110_000, []),
    ("construction", "Юсупов Ринат Маратович", "Монтажник", 5, None, []),
    ("parts", "Лебедев Олег Викторович", "Кладовщик", 10, 64_000, []),
]


async def seed_payroll(context: SeedContext) -> None:
    vacation_start = context.today + timedelta(days=14 - context.today.weekday())
    for index, (company_key, name, position, month_count, salary_rubles, child_ages) in enumerate(EMPLOYEES):
        details = build_details(context.today, index, salary_rubles, child_ages) if salary_rubles else {}
        hire_date = add_months(context.today, -month_count).replace(day=10 + index)
        request = EmployeeCreate(full_name=name, position=position, hire_date=hire_date, **details)
        company_id = context.companies[company_key].id
        employee = await create_employee(context.session, company_id, request, employee_id=uuid4())
        if name == VACATION_EMPLOYEE_NAME:
            await add_income(context, employee, get_month(vacation_start))
            step = partial(add_vacation, context, employee, vacation_start)
            context.schedule_step(context.get_past_time(1, "09:31"), step)
        elif salary_rubles:
            await add_income(context, employee, get_month(context.today))


def build_details(today: date, index: int, salary_rubles: int, child_ages: list[int]) -> dict[str, Any]:
    return {
        "monthly_salary_kopecks": salary_rubles * 100,
        "birth_date": date(today.year - 31 - index, 1 + index, 3 + 2 * index),
        "passport_number": f"40{12 + index}{512_340 + 1_117 * index}",
        "prior_service_months": 20 + 11 * index,
        "children": [
            {"birth_date": date(today.year - age, 5, 17), "is_student": False, "is_disabled": False}
            for age in child_ages
        ],
    }


async def add_income(context: SeedContext, employee: Employee, end_month: date) -> None:
    history = build_history(employee, [], [])
    for month in list_months(date(context.today.year - 2, 1, 1), end_month):
        entries = calculate_missing_entries(history, [month]) if has_calendar(add_months(month, 1).year) else []
        history = replace(history, entries=(*history.entries, *entries))
        if entries and month.month in BONUSES_BY_MONTH_NUMBER:
            bonus = Entry(
                accrual_month=month,
                payment_type=PaymentType.BONUS,
                paid_on=entries[-1].paid_on,
                gross_kopecks=BONUSES_BY_MONTH_NUMBER[month.month],
                source=EntrySource.ENTERED,
            )
            history = history.add_entry(withhold_tax(history, bonus))
    await save_entries(context.session, employee.company_id, {employee.id: history.entries})


async def add_vacation(context: SeedContext, employee: Employee, start_date: date, now: datetime) -> None:
    params = VacationParams(
        employee_id=employee.id,
        vacation_type=AbsenceKind.ANNUAL,
        start_date=start_date,
        end_date=start_date + timedelta(days=13),
    )
    access = await context.get_access("coffee", "owner")
    request = VacationJobRequest(type=BotJobType.VACATION, params=params)
    job = await submit_job(context.session, access, request, job_id=uuid4(), now=now)
    await complete_job(context.session, context.services, job, now=now)
