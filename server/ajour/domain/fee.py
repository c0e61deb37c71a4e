"""The monthly fee, line by line."""

import math
from dataclasses import dataclass
from enum import StrEnum

from ajour.domain.companies import LegalForm

BASE_KOPECKS = 3_300_00
LLC_KOPECKS = 1_500_00
EMPLOYEE_KOPECKS = 200_00
OPERATION_BLOCK_KOPECKS = 1_000_00
OPERATION_BLOCK_SIZE = 50


class FeeLineKind(StrEnum):
    BASE = "base"
    LLC = "llc"
    EMPLOYEES = "employees"
    OPERATIONS = "operations"
    ADJUSTMENT = "adjustment"


@dataclass(frozen=True)
class FeeLine:
    kind: FeeLineKind
    amount_kopecks: int


def calculate_fee_lines(
    legal_form: LegalForm, employee_count: int, monthly_ops: int, override_kopecks: int | None = None
) -> list[FeeLine]:
    """Return the non-zero lines of the fee. With `override_kopecks`, an adjustment line makes them add up to it."""
    paid_block_count = max(0, math.ceil(monthly_ops / OPERATION_BLOCK_SIZE) - 1)
    amounts = {
        FeeLineKind.BASE: BASE_KOPECKS,
        FeeLineKind.LLC: LLC_KOPECKS if legal_form is LegalForm.LLC else 0,
        FeeLineKind.EMPLOYEES: employee_count * EMPLOYEE_KOPECKS,
        FeeLineKind.OPERATIONS: paid_block_count * OPERATION_BLOCK_KOPECKS,
    }
    if override_kopecks is not None:
        amounts[FeeLineKind.ADJUSTMENT] = override_kopecks - sum(amounts.values())
    return [FeeLine(kind, amount) for kind, amount in amounts.items() if amount != 0]
