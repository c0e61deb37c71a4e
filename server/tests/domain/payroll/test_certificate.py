from datetime import date

import pytest

from ajour.domain.payroll.certificate import calculate_rate_blocks
from ajour.domain.payroll.gaps import MissingDataError
from ajour.domain.payroll.history import Child
from ajour.domain.payroll.kinds import PaymentType
from tests.domain.payroll.builders import TODAY, add_monthly_income, add_payment, build_absence, build_history

DECEMBER = date(2026, 12, 1)


def list_incomes(block):
    return [(income.month_number, income.income_code, income.amount_kopecks) for income in block.incomes]


def test_december_salary_paid_in_january_belongs_to_the_next_year():
    history = add_payment(build_history("2026-12-01"), DECEMBER, 50_000_00, paid_on=TODAY)
    assert list_incomes(calculate_rate_blocks(history, 2027, TODAY)[0]) == [(1, "2000", 50_000_00)]


def test_salary_before_2023_belongs_to_the_month_that_earned_it():
    history = add_payment(build_history("2021-12-01"), date(2021, 12, 1), 50_000_00, paid_on=date(2022, 1, 10))
    assert list_incomes(calculate_rate_blocks(history, 2021, TODAY)[0]) == [(12, "2000", 50_000_00)]


def test_planned_payment_is_not_income_yet():
    history = add_payment(build_history("2027-01-01"), date(2027, 1, 1), 50_000_00)
    assert list_incomes(calculate_rate_blocks(history, 2027, TODAY)[0]) == []


def test_payment_that_crosses_a_threshold_is_split_between_the_rates():
    history = add_monthly_income(build_history(children=(Child(date(2020, 1, 1)),)), 2026, [210_000_00] * 12)
    lower_block, upper_block = calculate_rate_blocks(history, 2026, TODAY)
    assert (lower_block.tax_base_kopecks, list_incomes(lower_block)[-1]) == (2_400_000_00, (12, "2000", 92_800_00))
    assert (upper_block.rate_percent, list_incomes(upper_block)) == (15, [(12, "2000", 117_200_00)])


def test_deductions_are_totalled_by_code():
    history = add_monthly_income(build_history(children=(Child(date(2020, 1, 1)),) * 2), 2026, [100_000_00] * 12)
    [block] = calculate_rate_blocks(history, 2026, TODAY)
    totals = {deduction.deduction_code: deduction.amount_kopecks for deduction in block.deductions}
    assert totals == {"126": 5_600_00, "127": 11_200_00}


def test_calculated_and_withheld_tax_are_shown_separately():
    history = add_payment(build_history("2026-12-01"), DECEMBER, 50_000_00, tax_kopecks=6_000_00, is_tax_entered=True)
    [block] = calculate_rate_blocks(history, 2026, TODAY)
    assert (block.calculated_tax_kopecks, block.withheld_tax_kopecks) == (6_500_00, 6_000_00)


def test_december_needs_only_its_advance():
    history = add_payment(build_history("2026-12-01"), DECEMBER, 20_000_00, PaymentType.ADVANCE)
    assert list_incomes(calculate_rate_blocks(history, 2026, TODAY)[0]) == [(12, "2000", 20_000_00)]


def test_month_without_an_entry_is_missing_data():
    with pytest.raises(MissingDataError):
        calculate_rate_blocks(add_monthly_income(build_history(), 2026, [100_000_00] * 11), 2026, TODAY)


@pytest.mark.parametrize(("kind", "expected_gap"), [("annual", "vacation_pay"), ("sick", "sick_pay")])
def test_paid_absence_without_its_payment_is_missing_data(kind, expected_gap):
    history = build_history(absences=(build_absence(kind, "2026-07-01", "2026-07-14"),))
    with pytest.raises(MissingDataError, match=expected_gap):
        calculate_rate_blocks(add_monthly_income(history, 2026, [100_000_00] * 12), 2026, TODAY)
