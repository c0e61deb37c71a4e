from enum import StrEnum


class PaymentType(StrEnum):
    ADVANCE = "advance"
    SALARY = "salary"
    BONUS = "bonus"
    VACATION_PAY = "vacation_pay"
    SICK_PAY = "sick_pay"
