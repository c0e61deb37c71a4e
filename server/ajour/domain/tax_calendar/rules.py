"""The nominal filing and payment dates of the Tax Code and the Social Fund, for periods from 2025."""

from dataclasses import dataclass
from enum import StrEnum

from ajour.domain.reports import ReportForm


class TaxPayment(StrEnum):
    SIMPLIFIED_TAX = "simplified_tax"
    VAT = "vat"
    PROFIT_TAX = "profit_tax"
    PERSONAL_TAX = "personal_tax"
    FIXED_CONTRIBUTIONS = "fixed_contributions"
    ADDITIONAL_CONTRIBUTIONS = "additional_contributions"
    WITHHELD_TAX = "withheld_tax"
    MONTH_END_TAX = "month_end_tax"
    INSURANCE_CONTRIBUTIONS = "insurance_contributions"
    INJURY_CONTRIBUTIONS = "injury_contributions"


class TaxStatus(StrEnum):
    LLC = "llc"
    SOLE = "sole"
    GENERAL = "general"
    SIMPLIFIED = "simplified"
    PATENT = "patent"
    EMPLOYER = "employer"
    CONTRIBUTOR = "contributor"  # Owes insurance contributions: an employer, or any LLC for its director.


Obligation = ReportForm | TaxPayment


@dataclass(frozen=True)
class Rule:
    """A company with all of `statuses` owes `obligation` on `day`, `month_offset` months after each period's end."""

    obligation: Obligation
    statuses: set[TaxStatus]
    period_suffixes: tuple[str, ...]
    month_offset: int
    day: int


# A report's period without its year.
YEAR = ("",)
INTERIM_QUARTERS = ("-Q1", "-Q2", "-Q3")
QUARTERS = (*INTERIM_QUARTERS, "-Q4")
JANUARY_TO_NOVEMBER = tuple(f"-{month:02d}" for month in range(1, 12))
DECEMBER = ("-12",)
MONTHS = JANUARY_TO_NOVEMBER + DECEMBER
MONTHS_BEFORE_QUARTER_END = tuple(f"-{month:02d}" for month in range(1, 13) if month % 3)
QUARTER_START_MONTHS = ("-01", "-04", "-07", "-10")
MONTHS_AFTER_QUARTER_START = tuple(month for month in MONTHS if month not in QUARTER_START_MONTHS)

LLC = {TaxStatus.LLC}
SOLE = {TaxStatus.SOLE}
GENERAL = {TaxStatus.GENERAL}
SIMPLIFIED = {TaxStatus.SIMPLIFIED}
EMPLOYER = {TaxStatus.EMPLOYER}
CONTRIBUTOR = {TaxStatus.CONTRIBUTOR}

# A patent has no return, and its payment dates depend on its term, which a company's record does not hold.
RULES = (
    Rule(ReportForm.ADVANCE_TAX_NOTICE, SIMPLIFIED, INTERIM_QUARTERS, month_offset=1, day=25),
    Rule(TaxPayment.SIMPLIFIED_TAX, SIMPLIFIED, INTERIM_QUARTERS, month_offset=1, day=28),
    Rule(ReportForm.SIMPLIFIED_TAX_RETURN, SIMPLIFIED | LLC, YEAR, month_offset=3, day=25),
    Rule(TaxPayment.SIMPLIFIED_TAX, SIMPLIFIED | LLC, YEAR, month_offset=3, day=28),
    Rule(ReportForm.SIMPLIFIED_TAX_RETURN, SIMPLIFIED | SOLE, YEAR, month_offset=4, day=25),
    Rule(TaxPayment.SIMPLIFIED_TAX, SIMPLIFIED | SOLE, YEAR, month_offset=4, day=28),
    Rule(ReportForm.VAT_RETURN, GENERAL, QUARTERS, month_offset=1, day=25),
    Rule(TaxPayment.VAT, GENERAL, QUARTERS, month_offset=1, day=28),
    Rule(TaxPayment.VAT, GENERAL, QUARTERS, month_offset=2, day=28),
    Rule(TaxPayment.VAT, GENERAL, QUARTERS, month_offset=3, day=28),
    Rule(ReportForm.PROFIT_TAX_RETURN, GENERAL | LLC, INTERIM_QUARTERS, month_offset=1, day=25),
    Rule(TaxPayment.PROFIT_TAX, GENERAL | LLC, INTERIM_QUARTERS, month_offset=1, day=28),
    Rule(ReportForm.PROFIT_TAX_RETURN, GENERAL | LLC, YEAR, month_offset=3, day=25),
    Rule(TaxPayment.PROFIT_TAX, GENERAL | LLC, YEAR, month_offset=3, day=28),
    Rule(ReportForm.ADVANCE_TAX_NOTICE, GENERAL | SOLE, INTERIM_QUARTERS, month_offset=1, day=25),
    Rule(TaxPayment.PERSONAL_TAX, GENERAL | SOLE, INTERIM_QUARTERS, month_offset=1, day=28),
    Rule(ReportForm.PERSONAL_TAX_RETURN, GENERAL | SOLE, YEAR, month_offset=4, day=30),
    Rule(TaxPayment.PERSONAL_TAX, GENERAL | SOLE, YEAR, month_offset=7, day=15),
    Rule(TaxPayment.FIXED_CONTRIBUTIONS, SOLE, YEAR, month_offset=0, day=28),
    Rule(TaxPayment.ADDITIONAL_CONTRIBUTIONS, SOLE, YEAR, month_offset=7, day=1),
    Rule(ReportForm.FINANCIAL_STATEMENTS, LLC, YEAR, month_offset=3, day=31),
    # One notice states the month's withheld tax and the previous month's contributions. In a quarter's first month
    # the contributions report states the contributions, so only an employer files the notice.
    Rule(ReportForm.PAYROLL_TAX_NOTICE, EMPLOYER, QUARTER_START_MONTHS, month_offset=0, day=25),
    Rule(ReportForm.PAYROLL_TAX_NOTICE, CONTRIBUTOR, MONTHS_AFTER_QUARTER_START, month_offset=0, day=25),
    Rule(TaxPayment.WITHHELD_TAX, EMPLOYER, MONTHS, month_offset=0, day=28),
    Rule(ReportForm.MONTH_END_TAX_NOTICE, EMPLOYER, JANUARY_TO_NOVEMBER, month_offset=1, day=3),
    Rule(TaxPayment.MONTH_END_TAX, EMPLOYER, JANUARY_TO_NOVEMBER, month_offset=1, day=5),
    Rule(ReportForm.MONTH_END_TAX_NOTICE, EMPLOYER, DECEMBER, month_offset=0, day=31),
    Rule(TaxPayment.MONTH_END_TAX, EMPLOYER, DECEMBER, month_offset=0, day=31),
    Rule(TaxPayment.INSURANCE_CONTRIBUTIONS, CONTRIBUTOR, MONTHS, month_offset=1, day=28),
    Rule(ReportForm.CONTRIBUTIONS_REPORT, CONTRIBUTOR, INTERIM_QUARTERS + YEAR, month_offset=1, day=25),
    Rule(ReportForm.WITHHELD_TAX_REPORT, EMPLOYER, INTERIM_QUARTERS, month_offset=1, day=25),
    Rule(ReportForm.WITHHELD_TAX_REPORT, EMPLOYER, YEAR, month_offset=2, day=25),
    Rule(ReportForm.PERSONAL_DATA_REPORT, CONTRIBUTOR, MONTHS_BEFORE_QUARTER_END, month_offset=1, day=25),
    Rule(ReportForm.INJURY_INSURANCE_REPORT, CONTRIBUTOR, INTERIM_QUARTERS + YEAR, month_offset=1, day=25),
    Rule(TaxPayment.INJURY_CONTRIBUTIONS, EMPLOYER, MONTHS, month_offset=1, day=15),
    Rule(ReportForm.SERVICE_RECORD_REPORT, EMPLOYER, YEAR, month_offset=1, day=25),
)

# These are owed only if there is an amount or an employee to report.
CONDITIONAL_OBLIGATIONS = (
    ReportForm.ADVANCE_TAX_NOTICE,
    ReportForm.MONTH_END_TAX_NOTICE,
    ReportForm.SERVICE_RECORD_REPORT,
    TaxPayment.MONTH_END_TAX,
)
# A bill moves injury contributions to the tax service from 2027; its signed text has not been checked.
INJURY_OBLIGATIONS = (ReportForm.INJURY_INSURANCE_REPORT, TaxPayment.INJURY_CONTRIBUTIONS)
INJURY_REFORM_YEAR = 2027


def is_conditional(obligation: Obligation, period_year: int) -> bool:
    """Whether `obligation` may not apply for a period, in which case a missing report is not overdue."""
    is_reformed = obligation in INJURY_OBLIGATIONS and period_year >= INJURY_REFORM_YEAR
    return is_reformed or obligation in CONDITIONAL_OBLIGATIONS
