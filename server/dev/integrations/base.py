"""The accounts and sample documents behind both stand-ins. Every name and number is invented."""

import re
from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from fastapi import Request, Response

from ajour.domain.integrations import SyncedDocumentType

# The secret "test-<INN>" opens an account whose organization has that INN.
TEST_SECRET = re.compile(r"test-([0-9]{10}|[0-9]{12})")
SAMPLE_DOCUMENT_COUNT = 60
ORGANIZATION_ID = "11111111-1111-4111-8111-111111111111"
# Every account has a second organization, whose documents a client must not copy.
OTHER_ORGANIZATION_ID = "22222222-2222-4222-8222-222222222222"
OTHER_ORGANIZATION_INN = "0000000018"

SAMPLE_TRANSACTIONS = [
    (SyncedDocumentType.SUPPLY, "ООО «Арабика Трейд»", 126_400_40),
    (SyncedDocumentType.INVOICE_ISSUED, "ООО «Коворкинг Маяк»", 18_900_00),
    (SyncedDocumentType.ACT_RECEIVED, "ООО «КлинПро»", 12_000_00),
    (SyncedDocumentType.SHIPMENT, "АО «Балтийский офис»", 42_350_50),
    (SyncedDocumentType.INVOICE_RECEIVED, "ООО «Молочный двор»", 31_780_00),
    (SyncedDocumentType.ACT_ISSUED, "ИП Королёва Н. С.", 27_500_00),
]


@dataclass
class SampleDocument:
    id: str
    type: SyncedDocumentType
    number: str
    document_date: date
    counterparty: str
    amount_kopecks: float
    local_time: str = "12:00:00"
    currency: str = "RUB"
    organization_id: str = ORGANIZATION_ID
    is_posted: bool = True
    is_deleted: bool = False
    is_return: bool = False
    revision: int = 0


def build_sample_documents(document_count: int, today: date) -> list[SampleDocument]:
    documents = []
    for index in range(document_count):
        cycle_index, transaction_index = divmod(index, len(SAMPLE_TRANSACTIONS))
        document_type, counterparty, amount_kopecks = SAMPLE_TRANSACTIONS[transaction_index]
        document = SampleDocument(
            id=str(UUID(int=index, version=4)),
            type=document_type,
            number=f"{document_count - index:05d}",
            document_date=today - timedelta(days=1 + index * 2 % 360),
            counterparty=counterparty,
            amount_kopecks=amount_kopecks + cycle_index * 7 % 23 * 310_00,
            is_posted=index != 1,
        )
        documents.append(document)
    return documents


class RejectedRequestError(Exception):
    def __init__(self, response: Response) -> None:
        super().__init__(f"status_code={response.status_code}")
        self.response = response


class StandIn(ABC):
    def __init__(self, get_time: Callable[[], datetime]) -> None:
        self.get_time = get_time
        self.documents_by_inn: dict[str, list[SampleDocument]] = {}

    def get_documents(self, inn: str) -> list[SampleDocument]:
        if inn not in self.documents_by_inn:
            self.documents_by_inn[inn] = build_sample_documents(SAMPLE_DOCUMENT_COUNT, self.get_time().date())
        return self.documents_by_inn[inn]

    async def handle_request(self, request: Request) -> Response:
        try:
            return self.build_response(request)
        except RejectedRequestError as error:
            return error.response

    @abstractmethod
    def build_response(self, request: Request) -> Response: ...


def list_organizations(inn: str) -> list[tuple[str, str]]:
    """Return the id and the INN of each organization in the account of `inn`."""
    return [(OTHER_ORGANIZATION_ID, OTHER_ORGANIZATION_INN), (ORGANIZATION_ID, inn)]
