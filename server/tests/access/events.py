"""Every socket event with its rule. A `{name}` is a value of the scenario."""

from typing import NamedTuple

from tests.access.payloads import MESSAGE, PAYMENTS, READ_MARKER, VACATION
from tests.access.rules import CONFIDENTIAL, MEMBERS, PERSONAL, Rule
from tests.support.notices import DEMAND_FIELDS, REPORT_FIELDS
from tests.support.orders import ORDER_BODY


class ClientEvent(NamedTuple):
    """`rule` says who may emit the event."""

    rule: Rule
    name: str
    payload: dict


class ServerEvent(NamedTuple):
    """`rule` says who receives the event after `actor` sends `trigger`, a request line or a client event's name."""

    rule: Rule
    name: str
    actor: str
    trigger: str
    body: dict | None = None


MARK = {"isConfidential": True}
REPORT = REPORT_FIELDS | {"mediaId": "{own_upload}"}
RETURN = {"reviewState": "returned", "returnReason": "Blurred"}
TYPING = {"companyId": "{company}"}

CLIENT_EVENT_ROWS = [
    ClientEvent(MEMBERS, "message:send", MESSAGE),
    ClientEvent(MEMBERS, "message:send", MESSAGE | {"isTask": True, "attachments": [{"mediaId": "{own_upload}"}]}),
    ClientEvent(CONFIDENTIAL, "message:send", MESSAGE | MARK),
    ClientEvent(CONFIDENTIAL, "message:send", MESSAGE | MARK | {"isTask": True}),
    ClientEvent(MEMBERS, "typing:send", TYPING),
    ClientEvent(CONFIDENTIAL, "typing:send", TYPING | MARK),
]

SERVER_EVENT_ROWS = [
    ServerEvent(MEMBERS, "message:new", "owner", "message:send", MESSAGE),
    ServerEvent(CONFIDENTIAL, "message:new", "owner", "message:send", MESSAGE | MARK),
    ServerEvent(
        CONFIDENTIAL, "message:new", "owner", "message:send", MESSAGE | {"replyToId": "{confidential_message}"}
    ),
    ServerEvent(CONFIDENTIAL, "message:new", "manager", "PATCH /attachments/{confidential_attachment}", RETURN),
    ServerEvent(MEMBERS, "message:update", "manager", "PATCH /tasks/{message}", {"state": "done"}),
    ServerEvent(CONFIDENTIAL, "message:update", "manager", "PATCH /tasks/{confidential_message}", {"state": "done"}),
    ServerEvent(MEMBERS, "typing:update", "owner", "typing:send", TYPING),
    ServerEvent(CONFIDENTIAL, "typing:update", "owner", "typing:send", TYPING | MARK),
    ServerEvent(MEMBERS, "read:update", "owner", "PUT /companies/{company}/read-marker", READ_MARKER),
    ServerEvent(MEMBERS, "company:update", "manager", "PATCH /companies/{company}", {"feeOverrideKopecks": 0}),
    ServerEvent(MEMBERS, "order:new", "manager", "POST /companies/{company}/orders", ORDER_BODY),
    ServerEvent(CONFIDENTIAL, "order:new", "manager", "POST /companies/{company}/orders", ORDER_BODY | MARK),
    ServerEvent(MEMBERS, "order:update", "manager", "POST /orders/{order}/cancellation"),
    ServerEvent(CONFIDENTIAL, "order:update", "manager", "POST /orders/{confidential_order}/cancellation"),
    ServerEvent(CONFIDENTIAL, "report:new", "manager", "POST /companies/{company}/reports", REPORT),
    ServerEvent(CONFIDENTIAL, "report:update", "manager", "DELETE /reports/{report}"),
    ServerEvent(CONFIDENTIAL, "demand:new", "manager", "POST /companies/{company}/demands", DEMAND_FIELDS),
    ServerEvent(CONFIDENTIAL, "demand:update", "manager", "PATCH /demands/{demand}", {"state": "closed"}),
    ServerEvent(CONFIDENTIAL, "botjob:update", "owner", "POST /companies/{company}/bot-jobs", VACATION),
    ServerEvent(CONFIDENTIAL, "payroll:update", "owner", "DELETE /employees/{employee}"),
    ServerEvent(CONFIDENTIAL, "integration:update", "owner", "DELETE /companies/{company}/integrations/{system}"),
    ServerEvent(
        CONFIDENTIAL, "reconciliation:update", "owner", "POST /companies/{company}/bank-payments/dismissals", PAYMENTS
    ),
    ServerEvent(PERSONAL, "notification:update", "manager", "POST /companies/{company}/demands", DEMAND_FIELDS),
]
