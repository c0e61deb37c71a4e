"""The inputs of the payroll renderers. They are picklable, and a detail that is None prints as a line to fill in."""

from dataclasses import dataclass
from datetime import date
from fractions import Fraction

from ajour.domain.payroll.kinds import AbsenceKind, PaymentType


@dataclass(frozen=True, kw_only=True)
class Employer:
    name: str
    inn: str
    is_sole_proprietor: bool
    kpp: str | None = None
    oktmo: str | None = None
    signer_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class EmployeeDetails:
    full_name: str
    position: str
    inn: str | None = None
    birth_date: date | None = None
    passport_number: str | None = None


@dataclass(frozen=True, kw_only=True)
class PayrollDocument:
    number: int
    issued_on: date
    employer: Employer


@dataclass(frozen=True, kw_only=True)
class IncomeRow:
    month_number: int
    income_code: str
    amount_kopecks: int


@dataclass(frozen=True, kw_only=True)
class DeductionTotal:
    deduction_code: str
    amount_kopecks: int


@dataclass(frozen=True, kw_only=True)
class TaxRateBlock:
    """Sections 3 to 5 of the income certificate for one tax rate."""

    rate_percent: int
    incomes: tuple[IncomeRow, ...]
    deductions: tuple[DeductionTotal, ...] = ()
    tax_base_kopecks: int
    calculated_tax_kopecks: int
    withheld_tax_kopecks: int


@dataclass(frozen=True, kw_only=True)
class IncomeCertificate(PayrollDocument):
    employee: EmployeeDetails
    year: int
    rate_blocks: tuple[TaxRateBlock, ...]


@dataclass(frozen=True, kw_only=True)
class Accrual:
    payment_type: PaymentType
    gross_kopecks: int


@dataclass(frozen=True, kw_only=True)
class EarlierPayment:
    """A payment for the same month that another statement made, such as the advance."""

    payment_type: PaymentType
    paid_on: date
    gross_kopecks: int
    tax_kopecks: int


@dataclass(frozen=True, kw_only=True)
class Payslip:
    """One row of a statement. `paid_day_count` is working days, or calendar days for vacation pay."""

    employee: EmployeeDetails
    paid_on: date
    accruals: tuple[Accrual, ...]
    tax_kopecks: int
    deduction_kopecks: int = 0
    monthly_salary_kopecks: int | None = None
    paid_day_count: int | None = None
    earlier_payments: tuple[EarlierPayment, ...] = ()

    @property
    def gross_kopecks(self) -> int:
        return sum(accrual.gross_kopecks for accrual in self.accruals)

    @property
    def net_kopecks(self) -> int:
        return self.gross_kopecks - self.tax_kopecks


@dataclass(frozen=True, kw_only=True)
class PayrollStatement(PayrollDocument):
    payment_type: PaymentType
    accrual_month: date
    payslips: tuple[Payslip, ...]
    month_working_day_count: int | None = None


@dataclass(frozen=True, kw_only=True)
class EarningsMonth:
    """`earnings_kopecks` excludes bonuses. `counted_days` is 29.3 for a full month."""

    month: date
    earnings_kopecks: int
    excluded_day_count: int
    counted_days: Fraction


@dataclass(frozen=True, kw_only=True)
class CountedBonus:
    """A bonus for the work from `start_date` through `end_date`, and its part in average earnings."""

    start_date: date
    end_date: date
    gross_kopecks: int
    # The worked days and the working days of the base period, or None if the bonus is not prorated.
    proration_day_counts: tuple[int, int] | None
    counted_kopecks: int


@dataclass(frozen=True, kw_only=True)
class VacationPayCalculation:
    """`months` is empty if the average comes from the monthly salary."""

    months: tuple[EarningsMonth, ...]
    bonuses: tuple[CountedBonus, ...] = ()
    earnings_kopecks: int
    counted_days: Fraction
    average_daily_kopecks: int
    is_minimum_wage_applied: bool = False
    gross_kopecks: int
    tax_kopecks: int
    pay_by: date


@dataclass(frozen=True, kw_only=True)
class VacationOrder(PayrollDocument):
    """`day_count` excludes `holidays`. `work_period` is the first and last day of the year that earned the leave."""

    employee: EmployeeDetails
    kind: AbsenceKind
    start_date: date
    end_date: date
    day_count: int
    holidays: tuple[date, ...] = ()
    work_period: tuple[date, date] | None = None
    calculation: VacationPayCalculation | None = None


@dataclass(frozen=True, kw_only=True)
class EarningsYear:
    year: int
    earnings_kopecks: int
    cap_kopecks: int
    counted_kopecks: int


@dataclass(frozen=True, kw_only=True)
class BenefitPeriod:
    """Consecutive sick days of one month that have the same payer."""

    start_date: date
    end_date: date
    is_paid_by_employer: bool
    daily_floor_kopecks: int
    daily_benefit_kopecks: int

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def amount_kopecks(self) -> int:
        return self.daily_benefit_kopecks * self.day_count


@dataclass(frozen=True, kw_only=True)
class BenefitCalculation:
    """`tax_kopecks` is the tax on the employer's part."""

    years: tuple[EarningsYear, ...]
    minimum_wage_kopecks: int
    is_minimum_wage_applied: bool
    average_daily_kopecks: int
    service_month_count: int
    service_percent: int
    periods: tuple[BenefitPeriod, ...]
    tax_kopecks: int
    pay_by: date


@dataclass(frozen=True, kw_only=True)
class SickLeaveNotice(PayrollDocument):
    employee: EmployeeDetails
    certificate_number: str
    start_date: date
    end_date: date
    calculation: BenefitCalculation | None = None
