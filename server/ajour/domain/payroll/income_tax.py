"""A resident's personal income tax: progressive, cumulative from 1 January and in whole rubles."""

from dataclasses import replace
from fractions import Fraction

from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.domain.payroll.deductions import calculate_outstanding_deduction, list_year_entries
from ajour.domain.payroll.history import EmployeeHistory, Entry
from ajour.domain.payroll.rounding import round_to_ruble
from ajour.domain.payroll.yearly_figures import TaxBracket, get_tax_rules


def calculate_bracket_base(base_kopecks: int, bracket: TaxBracket) -> int:
    return max(0, min(base_kopecks, bracket.upper_kopecks or base_kopecks) - bracket.lower_kopecks)


def calculate_bracket_tax(base_kopecks: int, bracket: TaxBracket) -> int:
    return round_to_ruble(Fraction(calculate_bracket_base(base_kopecks, bracket) * bracket.rate_percent, 100))


def calculate_annual_tax(base_kopecks: int, year: int) -> int:
    return sum(calculate_bracket_tax(base_kopecks, bracket) for bracket in get_tax_rules(year).brackets)


def withhold_tax(history: EmployeeHistory, entry: Entry) -> Entry:
    """Calculate the deduction and the tax of `entry`, unless they are entered. `history` must not contain `entry`."""
    year = entry.income_date.year
    if not entry.is_deduction_entered:
        history_with_entry = history.add_entry(replace(entry, deduction_kopecks=0))
        outstanding_kopecks = calculate_outstanding_deduction(history_with_entry, year)
        entry = replace(entry, deduction_kopecks=min(outstanding_kopecks, entry.gross_kopecks))
    if entry.is_tax_entered:
        return entry
    other_entries = list_year_entries(history, year)
    base_kopecks = sum(other.gross_kopecks - other.deduction_kopecks for other in [*other_entries, entry])
    due_kopecks = calculate_annual_tax(base_kopecks, year) - sum(other.tax_kopecks for other in other_entries)
    # At most half of a payment is withheld (Tax Code, article 226; Labour Code, 138). The next one takes the rest.
    max_tax_kopecks = entry.gross_kopecks // 2 // KOPECKS_PER_RUBLE * KOPECKS_PER_RUBLE
    return replace(entry, tax_kopecks=max(0, min(due_kopecks, max_tax_kopecks)))
