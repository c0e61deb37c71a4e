from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess, get_company_resource
from ajour.core.pagination import RowPage, fetch_page
from ajour.core.payroll.histories import lock_employee, queue_payroll_update
from ajour.db.employees import Absence, Employee, PayrollEntry
from ajour.db.search import build_search_filter
from ajour.db.users import User
from ajour.domain.errors import ConflictError, ErrorValues, InvalidInputError
from ajour.domain.months import get_month
from ajour.domain.roles import Permission
from ajour.domain.text import fold_case
from ajour.schemas.payroll.employees import EmployeeCreate, EmployeeListQuery, EmployeeUpdate

REQUIRED_FIELD_NAMES = {"full_name", "position", "hire_date"}


async def get_employee(session: AsyncSession, employee_id: UUID, user: User) -> tuple[Employee, CompanyAccess]:
    return await get_company_resource(session, Employee, employee_id, user, Permission.CONFIDENTIAL)


async def list_employees(session: AsyncSession, company_id: UUID, query: EmployeeListQuery) -> RowPage[Employee]:
    statement = select(Employee).where(
        Employee.company_id == company_id,
        Employee.archived == query.archived,
        build_search_filter(query.query, Employee.full_name, Employee.position),
    )
    sort_columns = (Employee.sort_name, Employee.id)
    return await fetch_page(session, statement, query, sort_columns=sort_columns, is_descending=False)


async def create_employee(
    session: AsyncSession, company_id: UUID, request: EmployeeCreate, *, employee_id: UUID
) -> Employee:
    if stored_employee := await session.get(Employee, employee_id):
        return stored_employee
    employee = Employee(id=employee_id, company_id=company_id)
    assign_fields(employee, request, set(EmployeeCreate.model_fields))
    session.add(employee)
    await session.flush()
    queue_payroll_update(session, company_id)
    return employee


async def update_employee(session: AsyncSession, employee: Employee, request: EmployeeUpdate) -> None:
    await lock_employee(session, employee)
    null_names = {name for name in REQUIRED_FIELD_NAMES if getattr(request, name) is None}
    assign_fields(employee, request, request.model_fields_set - null_names)
    await require_no_records_before_hire(session, employee)
    queue_payroll_update(session, employee.company_id)


def assign_fields(employee: Employee, request: EmployeeCreate | EmployeeUpdate, names: set[str]) -> None:
    for name in names:
        value = getattr(request, name)
        setattr(employee, name, [item.model_dump(mode="json") for item in value] if isinstance(value, list) else value)
    employee.sort_name = fold_case(employee.full_name)
    if employee.dismissal_date and employee.dismissal_date < employee.hire_date:
        values: ErrorValues = {"hireDate": employee.hire_date.isoformat()}
        raise InvalidInputError("date_before_hire", "dismissal_date precedes hire_date", values)
    if employee.birth_date and employee.birth_date >= employee.hire_date:
        raise InvalidInputError("birth_after_hire", "birth_date does not precede hire_date")


async def require_no_records_before_hire(session: AsyncSession, employee: Employee) -> None:
    entries = select(PayrollEntry.id).where(
        PayrollEntry.employee_id == employee.id, PayrollEntry.accrual_month < get_month(employee.hire_date)
    )
    absences = select(Absence.id).where(
        Absence.employee_id == employee.id, Absence.start_date < employee.hire_date, Absence.cancelled_at.is_(None)
    )
    if await session.scalar(select(entries.exists() | absences.exists())):
        raise ConflictError("records_before_hire", f"an entry or an absence precedes hire_date={employee.hire_date}")
