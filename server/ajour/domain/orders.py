from dataclasses import dataclass
from enum import StrEnum

# The limits of form 0401060.
MAX_PAYEE_LENGTH = 160
MAX_PURPOSE_LENGTH = 210


class OrderState(StrEnum):
    AWAITING = "awaiting"
    APPROVED = "approved"
    REJECTED = "rejected"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class PayeePreset:
    payee: str
    payee_inn: str
    payee_kpp: str
    bank_name: str
    bank_bik: str
    bank_account: str
    bank_correspondent_account: str


# The single tax payment (единый налоговый платёж), as Ministry of Finance order 58н defines it from 2026-04-01.
SINGLE_TAX_PAYEE = PayeePreset(
    payee="Казначейство России (ФНС России)",
    payee_inn="7727406020",
    payee_kpp="770701001",
    bank_name="ОКЦ № 7 ГУ Банка России по ЦФО//УФК по Тульской области, г Тула",
    bank_bik="017003983",
    bank_account="03100643000000018500",
    bank_correspondent_account="40102810445370000059",
)
SINGLE_TAX_PURPOSE = "ЕНП. Единый налоговый платёж"
SINGLE_TAX_PAYER_STATUS = "01"
SINGLE_TAX_BUDGET_CODE = "18201061201010000510"
