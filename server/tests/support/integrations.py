from dataclasses import replace

from fastapi import FastAPI

from dev.integrations import ERP_PATH, StandIns
from dev.integrations.base import build_sample_documents
from dev.integrations.erp import TEST_LOGIN
from tests.support.doubles import START_TIME


class ExternalServer:
    """Both stand-ins on a loopback port. `queued_responses` answer the next requests; None passes one on."""

    def __init__(self, clock):
        self.stand_ins = StandIns(clock.get_time)
        self.requests = []
        self.url = None
        self.app = FastAPI()
        self.app.include_router(self.stand_ins.router)
        self.app.middleware("http")(self.handle_request)
        self.queued_responses = []
        self.status_codes = []

    async def handle_request(self, request, call_next):
        self.requests.append(request)
        queued_response = self.queued_responses.pop(0) if self.queued_responses else None
        response = queued_response or await call_next(request)
        self.status_codes.append(response.status_code)
        return response


class IntegrationDriver:
    """Operates one company's integration through the API, and its account in the stand-in."""

    def __init__(self, system, client, company, external_server):
        self.system = system
        self.client = client
        self.inn = company.inn
        self.secret = f"test-{company.inn}"
        self.list_path = f"/companies/{company.id}/integrations"
        self.path = f"{self.list_path}/{system}"
        if system == "warehouse_a":
            self.stand_in = external_server.stand_ins.warehouse
        else:
            self.stand_in = external_server.stand_ins.erp
        self.infobase_url = f"{external_server.url}{ERP_PATH}/accounting"
        self.set_supplies(1)

    def set_supplies(self, document_count, **values):
        """Replace the account's documents with supplies, and return the list that the stand-in serves."""
        samples = build_sample_documents(document_count, START_TIME.date())
        documents = [replace(sample, type=samples[0].type, **values) for sample in samples]
        self.stand_in.documents_by_inn[self.inn] = documents
        return documents

    def set_one_document_per_type(self):
        self.stand_in.documents_by_inn[self.inn] = build_sample_documents(6, START_TIME.date())

    async def submit_credentials(self, secret=None, **values):
        """Connect. The in-process client returns only after the background sync has ended."""
        secret = secret or self.secret
        erp_fields = {"infobaseUrl": self.infobase_url, "login": TEST_LOGIN, "password": secret}
        fields = {"token": secret} if self.system == "warehouse_a" else erp_fields
        return await self.client.post(self.list_path, json={"system": self.system, **fields, **values})

    async def request_sync(self):
        return await self.client.post(f"{self.path}/sync")

    async def get_status(self):
        items = (await self.client.get(self.list_path)).json()["items"]
        return next(item for item in items if item["system"] == self.system)

    async def get_outcome(self):
        status = await self.get_status()
        return status["state"], status["errorCode"], status["documentCount"]

    async def list_values(self, field_name, **parameters):
        response = await self.client.get(f"{self.path}/documents", params=parameters)
        return [item[field_name] for item in response.json()["items"]]
