"""Valid request bodies. A `{name}` in a string is replaced with the scenario's value of that name."""

from datetime import date

from dev.integrations.erp import TEST_LOGIN
from dev.sample_statement import format_statement
from tests.support.orders import OWN_ACCOUNT, build_transaction
from tests.support.payroll import build_vacation
from tests.support.sample_files import build_image, build_workbook

# The scenario puts one of these in each text that only some callers may read.
COMPANY_TEXT = "company-text"
CONFIDENTIAL_TEXT = "confidential-text"
TEAM_TEXT = "team-text"

ABSENCE = {"kind": "unpaid", "startDate": "2026-06-01", "endDate": "2026-06-02"}
ARTICLE = {"category": "taxes", "title": "Title", "bodyMarkdown": "Body"}
CODE = {"identifier": "new@example.com", "code": "{code}"}
COMPANY = {"legalForm": "llc", "inn": "7707083893", "name": "Новая", "employeeCount": 1, "monthlyOps": 10}
ERP_LOGIN = {"system": "erp_b", "infobaseUrl": "{infobase_url}", "login": TEST_LOGIN, "password": "test-{inn}"}
MESSAGE = {"companyId": "{company}", "clientTempId": "new", "body": "Hello"}
PAYMENTS = {"paymentIds": ["{bank_payment}"]}
READ_MARKER = {"readUntil": "2027-01-12T00:00:00Z"}
STAFF = {"identifier": "staff@example.com", "displayName": "Staff", "staffRole": "tax"}
VACATION = build_vacation("{employee}", startDate="2027-03-01", endDate="2027-03-05")

PHOTO_FILE = build_image(size=(16, 16))
STATEMENT_FILE = format_statement(
    OWN_ACCOUNT, [build_transaction(number=900, inn="7707083893", amount_kopecks=500_00, purpose=CONFIDENTIAL_TEXT)]
).encode("cp1251")
WORKBOOK_FILE = build_workbook(
    [
        ["Месяц начисления", "Вид выплаты", "Дата выплаты", "Начислено"],
        [date(2026, 3, 1), "Зарплата", date(2026, 4, 10), 30000],
    ]
)
