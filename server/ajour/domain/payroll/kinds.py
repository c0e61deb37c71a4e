from enum import StrEnum


class AbsenceKind(StrEnum):
    ANNUAL = "annual"
    UNPAID = "unpaid"
    STUDY = "study"
    SICK = "sick"


class EntrySource(StrEnum):
    CALCULATED = "calculated"
    ENTERED = "entered"


class BotJobType(StrEnum):
    NDFL2 = "ndfl2"
    PAYMENTS = "payments"
    VACATION = "vacation"
    SICK = "sick"


class BotJobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class PaymentType(StrEnum):
    ADVANCE = "advance"
    SALARY = "salary"
    BONUS = "bonus"
    VACATION_PAY = "vacation_pay"
    SICK_PAY = "sick_pay"
