from dataclasses import replace
from datetime import date

from dev.sample_statement import SampleTransaction, format_statement

OWN_ACCOUNT = "40702810900000002851"
PAYEE_ACCOUNT = "40702810101300049173"
OTHER_BANK_DETAILS = {"bankBik": "044525225", "bankAccount": "40703810438040104602", "bankCorrespondentAccount": None}
NO_BANK_DETAILS = dict.fromkeys(["bankName", "bankBik", "bankAccount", "bankCorrespondentAccount"])

ORDER_BODY = {
    "payee": "ООО «Арабика Трейд»",
    "payeeInn": "7810123451",
    "amountKopecks": 126_400_40,
    "purpose": "Оплата по счёту № 418",
    "dueDate": "2027-01-15",
    "bankName": "АО «Банк», г. Москва",
    "bankBik": "044525593",
    "bankAccount": PAYEE_ACCOUNT,
    "bankCorrespondentAccount": "30101810200000000593",
}

# The debit that pays the company's first order if that order has ORDER_BODY.
TRANSACTION = SampleTransaction(
    number=1,
    posted_on=date(2027, 1, 12),
    amount_kopecks=ORDER_BODY["amountKopecks"],
    counterparty='ООО "АРАБИКА ТРЕЙД"',
    inn=ORDER_BODY["payeeInn"],
    account=PAYEE_ACCOUNT,
    purpose=ORDER_BODY["purpose"],
)


def build_transaction(**values):
    return replace(TRANSACTION, **values)


class OrderClient:
    """Calls the order and statement routes of one company, each as the user who normally does."""

    def __init__(self, api, company, owner, accountant):
        self.path = f"/companies/{company.id}"
        self.owner = api(owner)
        self.accountant = api(accountant)

    async def post_order(self, headers=None, **values):
        return await self.accountant.post(f"{self.path}/orders", json=ORDER_BODY | values, headers=headers)

    async def create_order(self, **values):
        return (await self.post_order(**values)).raise_for_status().json()

    async def post_decision(self, order, state="approved", reason=None):
        return await self.owner.post(f"/orders/{order['id']}/decision", json={"state": state, "reason": reason})

    async def create_approved_order(self, **values):
        return (await self.post_decision(await self.create_order(**values))).raise_for_status().json()

    async def get_order(self, order):
        return (await self.owner.get(f"/orders/{order['id']}")).raise_for_status().json()

    async def post_statement(self, *transactions, account=OWN_ACCOUNT):
        return await self.post_statement_file(format_statement(account, transactions).encode("cp1251"))

    async def post_statement_file(self, content):
        return await self.owner.post(f"{self.path}/bank-statements", files={"file": ("kl_to_1c.txt", content)})

    async def import_statement(self, *transactions):
        return (await self.post_statement(*transactions)).raise_for_status().json()

    async def list_items(self, resource, **params):
        return (await self.accountant.get(f"{self.path}/{resource}", params=params)).raise_for_status().json()["items"]

    async def count_findings(self):
        """Return the non-zero counts of the four reconciliation findings."""
        summary = (await self.owner.get(f"{self.path}/reconciliation")).raise_for_status().json()
        counts = {name: summary[name]["count"] for name in ("unpaid", "otherDetails", "paidTwice", "unapproved")}
        return {name: count for name, count in counts.items() if count}
