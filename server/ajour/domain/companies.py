from enum import StrEnum

DEFAULT_GUARANTEE_KOPECKS = 1_000_000_00


class LegalForm(StrEnum):
    LLC = "llc"
    SOLE = "sole"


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
