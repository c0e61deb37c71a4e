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
