from enum import StrEnum

DEFAULT_GUARANTEE_KOPECKS = 1_000_000_00
MAX_EMPLOYEE_COUNT = 10_000
MAX_MONTHLY_OPS = 1_000_000
MAX_MEMBERSHIP_COUNT = 100
MAX_PENDING_COMPANY_COUNT = 10


class LegalForm(StrEnum):
    LLC = "llc"
    SOLE = "sole"


INN_LENGTHS = {LegalForm.LLC: 10, LegalForm.SOLE: 12}


class Industry(StrEnum):
    RETAIL = "retail"
    WHOLESALE = "wholesale"
    MANUFACTURING = "manufacturing"
    CONSTRUCTION = "construction"
    CATERING = "catering"
    SERVICES = "services"
    FRANCHISE = "franchise"
    OTHER = "other"


class CompanyState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class TaxRegime(StrEnum):
    GENERAL = "general"
    SIMPLIFIED_INCOME = "simplified_income"
    SIMPLIFIED_PROFIT = "simplified_profit"
    PATENT = "patent"
