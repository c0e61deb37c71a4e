"""The figures of the income certificate (2-NDFL): one block for each tax rate that the year's income reached."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from ajour.domain.errors import ErrorValues, InvalidInputError
from ajour.domain.months import list_year_months
from ajour.domain.payroll.deductions import calculate_due_deductions, list_year_entries
from ajour.domain.payroll.documents import DeductionTotal, IncomeRow, TaxRateBlock
from ajour.domain.payroll.gaps import find_absence_pay_gaps, find_income_gaps, require_complete_data
from ajour.domain.payroll.history import EmployeeHistory, Entry
from ajour.domain.payroll.income_tax import calculate_bracket_base, calculate_bracket_tax
from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.payroll.pay_days import list_due_months
from ajour.domain.payroll.yearly_figures import get_tax_rules

INCOME_CODES = {
    PaymentType.ADVANCE: "2000",
    PaymentType.SALARY: "2000",
    PaymentType.BONUS: "2002",
    PaymentType.VACATION_PAY: "2012",
    PaymentType.SICK_PAY: "2300",
}


def validate_certificate_year(hire_date: date, year: int, today: date) -> None:
    if not hire_date.year <= year <= today.year:
        values: ErrorValues = {"minYear": hire_date.year, "maxYear": today.year}
        raise InvalidInputError("certificate_year_invalid", f"year={year} is outside {values}", values)


def calculate_rate_blocks(history: EmployeeHistory, year: int, today: date) -> tuple[TaxRateBlock, ...]:
    """Summarize the income of `year` that was paid through `today`."""
    rules = get_tax_rules(year)
    gaps = find_income_gaps(history, _list_required_months(history, year, today), today)
    for payment_type in (PaymentType.VACATION_PAY, PaymentType.SICK_PAY):
        gaps += find_absence_pay_gaps(history, payment_type, date(year, 1, 1), min(date(year, 12, 31), today))
    require_complete_data(gaps)
    entries = [entry for entry in list_year_entries(history, year) if entry.paid_on <= today]
    income_kopecks = sum(entry.gross_kopecks for entry in entries)
    deduction_kopecks = max(0, sum(entry.deduction_kopecks for entry in entries))
    base_kopecks = max(0, income_kopecks - deduction_kopecks)
    brackets = [bracket for bracket in rules.brackets if bracket.lower_kopecks < max(base_kopecks, 1)]

    blocks: list[TaxRateBlock] = []
    unassigned_tax_kopecks = sum(entry.tax_kopecks for entry in entries)
    # The deductions widen the lowest bracket.
    start_kopecks, end_kopecks = 0, income_kopecks - base_kopecks
    for bracket in brackets:
        bracket_base_kopecks = calculate_bracket_base(base_kopecks, bracket)
        end_kopecks += bracket_base_kopecks
        tax_kopecks = calculate_bracket_tax(base_kopecks, bracket)
        is_last = bracket is brackets[-1]
        block = TaxRateBlock(
            rate_percent=bracket.rate_percent,
            incomes=_slice_income(entries, start_kopecks, end_kopecks),
            deductions=() if blocks else _split_deduction_by_code(history, year, deduction_kopecks),
            tax_base_kopecks=bracket_base_kopecks,
            calculated_tax_kopecks=tax_kopecks,
            withheld_tax_kopecks=unassigned_tax_kopecks if is_last else min(tax_kopecks, unassigned_tax_kopecks),
        )
        blocks.append(block)
        start_kopecks = end_kopecks
        unassigned_tax_kopecks -= block.withheld_tax_kopecks
    return tuple(blocks)


def _list_required_months(history: EmployeeHistory, year: int, today: date) -> list[date]:
    if year == today.year:
        return list_due_months(year, today)
    # December's salary may be paid in the next year, so its advance is enough.
    *months, december = list_year_months(year)
    return months if history.find_entry(december, PaymentType.ADVANCE) else [*months, december]


def _slice_income(entries: Sequence[Entry], start_kopecks: int, end_kopecks: int) -> tuple[IncomeRow, ...]:
    """Group by month and code the part of the year's running income between `start_kopecks` and `end_kopecks`."""
    amounts: Counter[tuple[int, str]] = Counter()
    total_kopecks = 0
    for entry in entries:
        amount_kopecks = min(total_kopecks + entry.gross_kopecks, end_kopecks) - max(total_kopecks, start_kopecks)
        total_kopecks += entry.gross_kopecks
        if amount_kopecks > 0:
            amounts[entry.income_date.month, INCOME_CODES[entry.payment_type]] += amount_kopecks
    return tuple(
        IncomeRow(month_number=month_number, income_code=code, amount_kopecks=amount_kopecks)
        for (month_number, code), amount_kopecks in sorted(amounts.items())
    )


def _split_deduction_by_code(history: EmployeeHistory, year: int, total_kopecks: int) -> tuple[DeductionTotal, ...]:
    """An entered deduction that the children do not explain gets an empty code, for the accountant to fill in."""
    amounts: Counter[str] = Counter()
    for deductions in calculate_due_deductions(history, year).values():
        for code, amount_kopecks in deductions.items():
            amounts[code] += min(amount_kopecks, total_kopecks - amounts.total())
    amounts[""] = total_kopecks - amounts.total()
    return tuple(
        DeductionTotal(deduction_code=code, amount_kopecks=amount) for code, amount in amounts.items() if amount > 0
    )
