from uuid import uuid4

from ajour.core.access import get_company_access
from ajour.core.bot.execution import REQUEST_ADAPTER
from ajour.core.bot.jobs import submit_job
from ajour.domain.roles import Permission
from tests.support.pdf_text import extract_page_texts

EMPLOYEE = {"fullName": "Белова Анна Сергеевна", "position": "Бариста", "hireDate": "2026-01-01"}
ENTRY = {"accrualMonth": "2026-01", "paymentType": "salary", "paidOn": "2026-02-10", "grossKopecks": 50_000_00}
MONTHS_OF_2026 = [f"2026-{month_number:02d}" for month_number in range(1, 13)]


def build_vacation(employee_id, **params):
    defaults = {"startDate": "2027-01-18", "endDate": "2027-01-31", "vacationType": "annual"}
    return {"type": "vacation", "params": {"employeeId": employee_id} | defaults | params}


def build_sick_leave(employee_id, **params):
    defaults = {"startDate": "2027-01-01", "endDate": "2027-01-10", "certificateNumber": "010123456789"}
    return {"type": "sick", "params": {"employeeId": employee_id} | defaults | params}


def build_payments(*employee_ids, **params):
    defaults = {"paymentType": "salary", "period": "2027-01", "employeeIds": employee_ids}
    return {"type": "payments", "params": defaults | params}


def build_certificate(employee_id, year=2026):
    return {"type": "ndfl2", "params": {"employeeId": employee_id, "year": year}}


async def queue_bot_job(services, company, user, body):
    """Queue the job that `body` requests, without running it."""
    request = REQUEST_ADAPTER.validate_python(body)
    async with services.open_session() as session:
        access = await get_company_access(session, company.id, user, Permission.CONFIDENTIAL)
        job = await submit_job(session, access, request, job_id=uuid4(), now=services.get_time())
        await session.commit()
    return job


def read_json(response):
    assert response.is_success, response.text
    return response.json()


class PayrollClient:
    """The payroll API of one company. The test transport returns only after a submitted job has run."""

    def __init__(self, http, company):
        self.http = http
        self.company_path = f"/companies/{company.id}"

    async def post_employee(self, **values):
        return await self.http.post(f"{self.company_path}/employees", json=EMPLOYEE | values)

    async def create_employee(self, **values):
        return read_json(await self.post_employee(**values))["id"]

    async def create_salaried_employee(self, **values):
        defaults = {"monthlySalaryKopecks": 100_000_00, "priorServiceMonths": 0}
        employee_id = await self.create_employee(**defaults | values)
        read_json(await self.fill_months(employee_id))
        return employee_id

    async def fill_months(self, employee_id, months=MONTHS_OF_2026, **params):
        return await self.http.post(f"/employees/{employee_id}/salary-fills", json={"months": months}, params=params)

    async def post_entry(self, employee_id, **values):
        return await self.http.post(f"/employees/{employee_id}/payroll-entries", json=ENTRY | values)

    async def list_items(self, path, **params):
        return read_json(await self.http.get(path, params=params))["items"]

    async def list_entries(self, employee_id, **params):
        return await self.list_items(f"/employees/{employee_id}/payroll-entries", **params)

    async def preview_job(self, request):
        return read_json(await self.http.post(f"{self.company_path}/bot-job-previews", json=request))

    async def post_job(self, request, **options):
        return await self.http.post(f"{self.company_path}/bot-jobs", json=request, **options)

    async def get_job(self, job_id):
        return read_json(await self.http.get(f"/bot-jobs/{job_id}"))

    async def run_job(self, request):
        return await self.get_job(read_json(await self.post_job(request))["id"])

    async def read_pages(self, job):
        return extract_page_texts((await self.http.get(f"/media/{job['resultMediaId']}")).content)
