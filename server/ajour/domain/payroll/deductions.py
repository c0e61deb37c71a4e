"""Standard tax deductions for children (Tax Code, article 218)."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from ajour.domain.months import get_month, list_year_months
from ajour.domain.payroll.gaps import is_salary_missing
from ajour.domain.payroll.history import Child, EmployeeHistory, Entry
from ajour.domain.payroll.yearly_figures import get_tax_rules

MAX_CHILD_AGE = 18
MAX_STUDENT_AGE = 24
# The codes of the income certificate: the first, the second and each later child, then a disabled child.
PARENT_CODES = ("126", "127", "128", "129")
SINGLE_PARENT_CODES = ("134", "136", "138", "140")


def list_year_entries(history: EmployeeHistory, year: int) -> list[Entry]:
    """List the income of the tax year in the order of receipt."""
    entries = (entry for entry in history.entries if entry.income_date.year == year)
    return sorted(entries, key=lambda entry: (entry.income_date, entry.accrual_month, entry.payment_type))


def calculate_due_deductions(history: EmployeeHistory, year: int) -> dict[date, Counter[str]]:
    """Return the kopecks due by month and code, through the last month with income."""
    entries = list_year_entries(history, year)
    if not history.children or not entries:
        return {}
    deductions_by_month = {}
    income_kopecks = history.prior_earnings_by_year.get(year, 0)
    for month in list_year_months(year)[: entries[-1].income_date.month]:
        month_entries = _filter_by_income_month(entries, month)
        income_kopecks += sum(entry.gross_kopecks for entry in month_entries)
        if income_kopecks > get_tax_rules(year).deduction_income_limit_kopecks:
            break
        is_employed = get_month(history.hire_date) <= month <= (history.dismissal_date or date.max)
        if is_employed and (month_entries or not is_salary_missing(history, month)):
            deductions_by_month[month] = _calculate_month_deductions(history, month)
    return deductions_by_month


def calculate_outstanding_deduction(history: EmployeeHistory, year: int) -> int:
    """Return what is due and not yet granted. It is negative once a month that had a deduction passes the limit."""
    entries = list_year_entries(history, year)
    entered_entries = [entry for entry in entries if entry.is_deduction_entered]
    deductions_by_month = calculate_due_deductions(history, year)
    outstanding_kopecks = 0
    for month in list_year_months(year):
        due_kopecks = deductions_by_month.get(month, Counter()).total()
        entered_kopecks = sum(entry.deduction_kopecks for entry in _filter_by_income_month(entered_entries, month))
        # An entered deduction above what is due is of another kind, such as a property deduction, and is kept.
        outstanding_kopecks = max(0, outstanding_kopecks + due_kopecks - entered_kopecks)
    return outstanding_kopecks - sum(entry.deduction_kopecks for entry in entries if not entry.is_deduction_entered)


def _filter_by_income_month(entries: Sequence[Entry], month: date) -> list[Entry]:
    return [entry for entry in entries if entry.income_date.month == month.month]


def _calculate_month_deductions(history: EmployeeHistory, month: date) -> Counter[str]:
    rules = get_tax_rules(month.year)
    *order_codes, disability_code = SINGLE_PARENT_CODES if history.is_single_parent else PARENT_CODES
    factor = 2 if history.is_single_parent else 1
    deductions: Counter[str] = Counter()
    # Birth order counts adult children too.
    for birth_index, child in enumerate(sorted(history.children, key=lambda child: child.birth_date)):
        if _is_dependent(child, month):
            index = min(birth_index, len(order_codes) - 1)
            deductions[order_codes[index]] += factor * rules.child_deductions_kopecks[index]
            if child.is_disabled:
                deductions[disability_code] += factor * rules.disabled_child_deduction_kopecks
    return deductions


def _is_dependent(child: Child, month: date) -> bool:
    """A child counts from the month of birth to the end of the year in which they reach the age limit."""
    max_age = MAX_STUDENT_AGE if child.is_student else MAX_CHILD_AGE
    return get_month(child.birth_date) <= month and month.year <= child.birth_date.year + max_age
