"""Selects the team role that a new task goes to."""

import re
from collections.abc import Collection
from enum import StrEnum

from ajour.domain.documents import DocType
from ajour.domain.roles import StaffRole


class TaskTopic(StrEnum):
    DOCUMENTS = "documents"
    PAYROLL = "payroll"
    TAX = "tax"


TOPIC_ROLES = {
    TaskTopic.DOCUMENTS: StaffRole.PRIMARY,
    TaskTopic.PAYROLL: StaffRole.PAYROLL,
    TaskTopic.TAX: StaffRole.TAX,
}

# «Аванс» is absent on purpose: it is as often a prepayment to a supplier.
PAYROLL_KEYWORDS = re.compile(
    r"""\b(
        зарплат | заработн | з/?п\b | оклад | преми(?:[яиюй]|ей|альн|р) | больничн | декрет | ндфл | табел | кадров
        | отпуск(?!\w*\s+(?:товар|материал|продукц|цен)) | увол[еиь] | трудов | при(?:[её]м|нят)\w*\s+на\s+работу
        | payroll | payslip | salar(?:y|ies) | wages?\b | bonus | vacation | sick\s+(?:leave|pay) | maternity | ndfl
        | timesheet | dismissal | new\s+hire
    )""",
    re.IGNORECASE | re.VERBOSE,
)


def select_assignee_role(topic: TaskTopic | None, doc_types: Collection[DocType | None], body: str) -> StaffRole:
    if topic is not None:
        return TOPIC_ROLES[topic]
    if DocType.BANK in doc_types:
        return StaffRole.PRIMARY
    if PAYROLL_KEYWORDS.search(body):
        return StaffRole.PAYROLL
    return StaffRole.MANAGER
