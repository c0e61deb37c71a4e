"""One company with a user of each kind and a resource of each kind, which the rows of the access table refer to."""

import json
import re

from ajour.core.chat.send_queue import SendQueue
from ajour.domain.roles import Role, StaffRole
from ajour.schemas.chat import SendMessageRequest
from tests.access import payloads
from tests.access.payloads import COMPANY_TEXT, CONFIDENTIAL_TEXT, TEAM_TEXT
from tests.access.rules import CONFIDENTIAL, MEMBERS, TEAM, list_allowed_callers
from tests.support.clients import create_api_client
from tests.support.database import Database
from tests.support.factory import Factory
from tests.support.notices import DEMAND_FIELDS, REPORT_FIELDS, REQUEST_FIELDS
from tests.support.orders import ORDER_BODY
from tests.support.payroll import EMPLOYEE, ENTRY, build_certificate, build_vacation

TEXT_RULES = {COMPANY_TEXT: MEMBERS, CONFIDENTIAL_TEXT: CONFIDENTIAL, TEAM_TEXT: TEAM}


def list_leaked_texts(caller, content):
    return [text for text, rule in TEXT_RULES.items() if text in content and caller not in list_allowed_callers(rule)]


class Scenario:
    def __init__(self, app, infobase_url):
        self.app = app
        self.services = app.state.services
        self.factory = Factory(self.services, Database(self.services))
        self.users = {}
        self.values = {"infobase_url": infobase_url, "system": "erp_b", "notification_kind": "order"}

    def fill_placeholders(self, caller, template):
        """Replace each `{name}` in the JSON value `template`. `{own_upload}` is the unattached upload of `caller`."""
        values = self.values | {"own_upload": self.values.get(f"{caller}_upload")}
        return json.loads(re.sub(r"\{(\w+)\}", lambda match: str(values[match[1]]), json.dumps(template)))

    async def send_request(self, caller, request_line, body=None):
        method, url = self.fill_placeholders(caller, request_line).split()
        client = create_api_client(self.app, self.users.get(caller))
        if isinstance(body, bytes):
            return await client.request(method, url, files={"file": ("file", body)})
        return await client.request(method, url, json=self.fill_placeholders(caller, body))

    async def fetch_json(self, caller, request_line, body=None):
        response = await self.send_request(caller, request_line, body)
        assert response.is_success, response.text
        return response.json()

    async def create_resource(self, name, caller, path, body):
        resource = await self.fetch_json(caller, f"POST {path}", body)
        self.values[name] = resource["id"]
        return resource

    async def create_upload(self, name, caller, text):
        media = await self.factory.create_upload(self.company, self.users[caller], payloads.PHOTO_FILE, text)
        self.values[name] = media.id
        return str(media.id)

    async def create_all_rows(self):
        await self.create_users()
        removed_membership = await self.factory.add_membership(self.company, self.users["removed_member"], Role.OWNER)
        await self.create_reports_and_demands()
        await self.create_payroll()
        await self.create_bank_statement()
        await self.create_cards("confidential_", CONFIDENTIAL_TEXT, is_confidential=True)
        await self.create_cards("", COMPANY_TEXT, is_confidential=False)
        await self.create_task_with_file("confidential_", CONFIDENTIAL_TEXT, is_confidential=True)
        await self.create_task_with_file("", COMPANY_TEXT, is_confidential=False)
        # The latest message is the one that previews and notifications show.
        await self.factory.create_message(
            self.company, self.users["owner"], body=CONFIDENTIAL_TEXT, is_confidential=True
        )
        await self.create_resource("team_note", "team_member", "/companies/{company}/team-notes", {"body": TEAM_TEXT})
        await self.create_resource("article", "manager", "/articles", payloads.ARTICLE)
        await self.create_resource("pending_company", "owner", "/companies", payloads.COMPANY)
        await self.fetch_json("owner", "POST /companies/{company}/integrations", payloads.ERP_LOGIN)
        await self.fetch_json("anonymous", "POST /auth/code", {"identifier": payloads.CODE["identifier"]})
        self.values["code"] = self.services.mail_gateway.find_latest_code(payloads.CODE["identifier"])
        (await self.send_request("owner", f"DELETE /memberships/{removed_membership.id}")).raise_for_status()

    async def create_users(self):
        factory = self.factory
        self.company = company = await factory.create_company(name=COMPANY_TEXT)
        other_company = await factory.create_company()
        await factory.create_member(other_company, Role.OWNER)  # A company's last owner cannot delete their account.
        self.users = users = {
            "owner": await factory.create_member(company, Role.OWNER),
            "client_employee": await factory.create_member(company, Role.EMPLOYEE),
            "team_member": await factory.create_user(staff_role=StaffRole.PRIMARY),
            "manager": await factory.create_user(staff_role=StaffRole.MANAGER),
            "other_staff": await factory.create_member(other_company, Role.TAX),
            "non_member": await factory.create_member(other_company, Role.OWNER),
            "removed_member": await factory.create_user(),
            # The list of users with access, which has this address, is hidden from a client employee.
            "second_owner": await factory.create_user(email=f"{CONFIDENTIAL_TEXT}@example.com"),
        }
        self.values |= {caller: user.id for caller, user in users.items()} | {
            "company": company.id,
            "inn": company.inn,
            "owner_device": users["owner"].id,
            "client_membership": (await factory.add_membership(company, users["second_owner"], Role.OWNER)).id,
            "team_membership": (await factory.add_membership(company, users["team_member"], Role.PRIMARY)).id,
            "photo": (await self.fetch_json("second_owner", "POST /me/photo", payloads.PHOTO_FILE))["photoMediaId"],
        }
        for caller in users:
            await self.create_upload(f"{caller}_upload", caller, COMPANY_TEXT)

    async def create_reports_and_demands(self):
        media_id = await self.create_upload("report_media", "team_member", CONFIDENTIAL_TEXT)
        report = REPORT_FIELDS | {"title": CONFIDENTIAL_TEXT, "mediaId": media_id}
        await self.create_resource("report", "team_member", "/companies/{company}/reports", report)
        media_id = await self.create_upload("demand_media", "team_member", CONFIDENTIAL_TEXT)
        demand = DEMAND_FIELDS | {"summary": CONFIDENTIAL_TEXT, "mediaId": media_id}
        await self.create_resource("demand", "team_member", "/companies/{company}/demands", demand)
        self.values["owner_notification"] = (await self.fetch_json("owner", "GET /notifications"))["items"][0]["id"]

    async def create_payroll(self):
        employee = EMPLOYEE | {"fullName": CONFIDENTIAL_TEXT, "monthlySalaryKopecks": 50_000_00}
        await self.create_resource("employee", "owner", "/companies/{company}/employees", employee)
        await self.create_resource("payroll_entry", "owner", "/employees/{employee}/payroll-entries", ENTRY)
        jobs_path = "/companies/{company}/bot-jobs"
        await self.create_resource("failed_bot_job", "owner", jobs_path, build_certificate("{employee}"))
        await self.create_resource("bot_job", "owner", jobs_path, build_vacation("{employee}"))
        job = await self.fetch_json("owner", "GET /bot-jobs/{bot_job}")
        self.values |= {"absence": job["absenceId"], "bot_job_media": job["resultMediaId"]}

    async def create_bank_statement(self):
        path = "/companies/{company}/bank-statements"
        await self.create_resource("bank_statement", "owner", path, payloads.STATEMENT_FILE)
        [payment] = (await self.fetch_json("owner", "GET /companies/{company}/bank-payments"))["items"]
        self.values["bank_payment"] = payment["id"]

    async def create_cards(self, prefix, text, *, is_confidential):
        request = REQUEST_FIELDS | {"title": text, "isConfidential": is_confidential}
        await self.create_resource(f"{prefix}request", "team_member", "/companies/{company}/document-requests", request)
        media_id = await self.create_upload(f"{prefix}order_media", "team_member", text)
        order = ORDER_BODY | {"payee": text, "sourceMediaId": media_id, "isConfidential": is_confidential}
        orders_path = "/companies/{company}/orders"
        await self.create_resource(f"{prefix}order", "team_member", orders_path, order)
        approved_order = await self.create_resource(f"{prefix}approved_order", "team_member", orders_path, order)
        await self.fetch_json("owner", f"POST /orders/{approved_order['id']}/decision", {"state": "approved"})

    async def create_task_with_file(self, prefix, text, *, is_confidential):
        request = SendMessageRequest(
            company_id=self.company.id,
            client_temp_id=text,
            body=text,
            attachments=[{"media_id": await self.create_upload(f"{prefix}media", "owner", text)}],
            is_task=True,
            is_confidential=is_confidential,
        )
        message = await SendQueue(self.services).submit_message(self.values["owner_device"], request)
        self.values |= {f"{prefix}message": str(message.id), f"{prefix}attachment": str(message.attachments[0].id)}
