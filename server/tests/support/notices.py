"""Requests that the tests of reports, demands and notifications share."""

REPORT_FIELDS = {"title": "Декларация по НДС", "period": "2026-Q4", "authority": "tax", "filedAt": "2027-01-11"}
DEMAND_FIELDS = {
    "authority": "ИФНС № 16",
    "summary": "Пояснить расходы",
    "receivedAt": "2027-01-11",
    "responseDueDate": "2027-01-18",
}
ORDER_FIELDS = {
    "payee": "Арабика Трейд",
    "payeeInn": "7810123455",
    "amountKopecks": 12_640_040,
    "purpose": "Кофе по счёту 418",
    "dueDate": "2027-01-13",
}
REQUEST_FIELDS = {"title": "Акт за декабрь", "dueDate": "2027-01-15"}


async def post_report(client, media, headers=None, **fields):
    body = REPORT_FIELDS | {"mediaId": str(media.id)} | fields
    return await client.post(f"/companies/{media.company_id}/reports", json=body, headers=headers)


async def post_demand(client, company, headers=None, **fields):
    return await client.post(f"/companies/{company.id}/demands", json=DEMAND_FIELDS | fields, headers=headers)


async def post_order(client, company, **fields):
    return (await client.post(f"/companies/{company.id}/orders", json=ORDER_FIELDS | fields)).raise_for_status()


async def post_request(client, company, **fields):
    response = await client.post(f"/companies/{company.id}/document-requests", json=REQUEST_FIELDS | fields)
    return response.raise_for_status()


async def list_notifications(client, **params):
    return (await client.get("/notifications", params=params)).json()["items"]


async def list_notification_kinds(client, **params):
    return [item["kind"] for item in await list_notifications(client, **params)]
