"""Complete inputs for the payroll renderers; a test changes one with `dataclasses.replace`."""

from datetime import date

from ajour.domain.payroll import documents
from ajour.domain.payroll.kinds import AbsenceKind, PaymentType
from ajour.domain.payroll.vacation_pay import AVERAGE_MONTH_DAYS

LLC = documents.Employer(
    name="ООО «Ромашка»",
    inn="1234567894",
    is_sole_proprietor=False,
    kpp="616401001",
    oktmo="60701000",
    signer_name="Орлов Пётр Ильич",
)
SOLE_PROPRIETOR = documents.Employer(name="ИП Соколова Вера Павловна", inn="123456789047", is_sole_proprietor=True)
EMPLOYEE = documents.EmployeeDetails(
    full_name="Ёлкина-Щербакова Анна Юрьевна",
    position="продавец-консультант",
    inn="500100732259",
    birth_date=date(1990, 4, 12),
    passport_number="60 10 123456",
)
MINIMAL_EMPLOYEE = documents.EmployeeDetails(full_name="Ким Олег", position="курьер")
HEADER = {"number": 17, "issued_on": date(2027, 4, 5), "employer": LLC}

RATE_BLOCK = documents.TaxRateBlock(
    rate_percent=13,
    incomes=tuple(
        documents.IncomeRow(month_number=month_number, income_code="2000", amount_kopecks=50_000_00)
        for month_number in (1, 2, 3)
    ),
    deductions=(documents.DeductionTotal(deduction_code="126", amount_kopecks=4_200_00),),
    tax_base_kopecks=145_800_00,
    calculated_tax_kopecks=18_954_00,
    withheld_tax_kopecks=18_954_00,
)
CERTIFICATE = documents.IncomeCertificate(**HEADER, employee=EMPLOYEE, year=2026, rate_blocks=(RATE_BLOCK,))

PAYSLIP = documents.Payslip(
    employee=EMPLOYEE,
    paid_on=date(2027, 4, 5),
    accruals=(
        documents.Accrual(payment_type=PaymentType.SALARY, gross_kopecks=30_000_00),
        documents.Accrual(payment_type=PaymentType.BONUS, gross_kopecks=5_000_50),
    ),
    tax_kopecks=4_368_00,
    deduction_kopecks=1_400_00,
    monthly_salary_kopecks=55_000_00,
    paid_day_count=22,
    earlier_payments=(
        documents.EarlierPayment(
            payment_type=PaymentType.ADVANCE, paid_on=date(2027, 3, 19), gross_kopecks=25_000_00, tax_kopecks=3_250_00
        ),
    ),
)
STATEMENT = documents.PayrollStatement(
    **HEADER,
    payment_type=PaymentType.SALARY,
    accrual_month=date(2027, 3, 1),
    payslips=(PAYSLIP,),
    month_working_day_count=22,
)

VACATION_PAY = documents.VacationPayCalculation(
    months=(
        documents.EarningsMonth(
            month=date(2027, 3, 1),
            earnings_kopecks=32_500_00,
            excluded_day_count=14,
            counted_days=AVERAGE_MONTH_DAYS * 17 / 31,
        ),
        documents.EarningsMonth(
            month=date(2027, 4, 1), earnings_kopecks=55_000_00, excluded_day_count=0, counted_days=AVERAGE_MONTH_DAYS
        ),
    ),
    earnings_kopecks=87_500_00,
    counted_days=AVERAGE_MONTH_DAYS * 48 / 31,
    average_daily_kopecks=1_928_68,
    gross_kopecks=23_144_16,
    tax_kopecks=3_009_00,
    pay_by=date(2027, 4, 27),
)
VACATION_ORDER = documents.VacationOrder(
    **HEADER,
    employee=EMPLOYEE,
    kind=AbsenceKind.ANNUAL,
    start_date=date(2027, 5, 1),
    end_date=date(2027, 5, 14),
    day_count=12,
    holidays=(date(2027, 5, 1), date(2027, 5, 9)),
    work_period=(date(2027, 3, 15), date(2028, 3, 14)),
    calculation=VACATION_PAY,
)

BENEFIT = documents.BenefitCalculation(
    years=(
        documents.EarningsYear(
            year=2025, earnings_kopecks=3_000_000_00, cap_kopecks=2_759_000_00, counted_kopecks=2_759_000_00
        ),
        documents.EarningsYear(
            year=2026, earnings_kopecks=161_000_00, cap_kopecks=2_979_000_00, counted_kopecks=161_000_00
        ),
    ),
    minimum_wage_kopecks=28_935_00,
    is_minimum_wage_applied=False,
    average_daily_kopecks=4_000_00,
    service_month_count=74,
    service_percent=80,
    periods=tuple(
        documents.BenefitPeriod(
            start_date=date(2027, 3, start_day),
            end_date=date(2027, 3, end_day),
            is_paid_by_employer=is_paid_by_employer,
            daily_floor_kopecks=933_39,
            daily_benefit_kopecks=3_200_00,
        )
        for start_day, end_day, is_paid_by_employer in [(1, 3, True), (4, 10, False)]
    ),
    tax_kopecks=1_248_00,
    pay_by=date(2027, 3, 25),
)
SICK_LEAVE_NOTICE = documents.SickLeaveNotice(
    **HEADER,
    employee=EMPLOYEE,
    certificate_number="910123456789",
    start_date=date(2027, 3, 1),
    end_date=date(2027, 3, 10),
    calculation=BENEFIT,
)
