"""Invariants of a whole payroll year with random salaries, children, bonuses and vacations."""

from dataclasses import replace
from datetime import date, timedelta
from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ajour.domain.months import list_year_months
from ajour.domain.payroll.certificate import calculate_rate_blocks
from ajour.domain.payroll.documents import EmployeeDetails
from ajour.domain.payroll.history import AbsencePeriod, Child, EmployeeHistory
from ajour.domain.payroll.income_tax import calculate_annual_tax
from ajour.domain.payroll.kinds import AbsenceKind, EntrySource, PaymentType
from ajour.domain.payroll.statement import build_payslip, calculate_payments
from ajour.domain.payroll.stored_entries import merge_entered_entries
from tests.domain.payroll.builders import TODAY, add_payment, sum_tax

MONTHS = list_year_months(2026)
JOB_TYPES = (PaymentType.VACATION_PAY, PaymentType.ADVANCE, PaymentType.SALARY)

seeded = settings(derandomize=True, deadline=None, max_examples=60, suppress_health_check=[HealthCheck.too_slow])


def store_entries(history, entries):
    new_entries = [replace(entry, id=entry.id or uuid4()) for entry in entries]
    return replace(history, entries=tuple({entry.id: entry for entry in (*history.entries, *new_entries)}.values()))


def run_job(history, month, payment_type):
    return store_entries(history, calculate_payments(history, month, payment_type, paid_on=None, today=month))


def calculate_base(history):
    return sum(entry.gross_kopecks - entry.deduction_kopecks for entry in history.entries)


@st.composite
def draw_paid_year(draw):
    vacation_start = draw(st.dates(date(2026, 7, 1), date(2026, 10, 31)))
    vacation_end = vacation_start + timedelta(days=draw(st.integers(0, 27)))
    vacation_kind = draw(st.sampled_from([AbsenceKind.ANNUAL, AbsenceKind.STUDY, AbsenceKind.UNPAID]))
    child = st.builds(Child, st.dates(date(2000, 1, 1), date(2026, 12, 31)), st.booleans(), st.booleans())
    history = EmployeeHistory(
        hire_date=draw(st.dates(date(2026, 1, 1), date(2026, 6, 30))),
        monthly_salary_kopecks=draw(st.integers(10_000_00, 300_000_00) | st.integers(300_000_00, 9_000_000_00)),
        is_single_parent=draw(st.booleans()),
        children=tuple(draw(st.lists(child, max_size=4))),
        absences=(AbsencePeriod(UUID(int=1), vacation_kind, vacation_start, vacation_end),),
    )
    bonuses = draw(st.dictionaries(st.sampled_from(MONTHS[6:11]), st.integers(1, 3_000_000_00)))
    for month in MONTHS:
        for payment_type in JOB_TYPES:
            history = run_job(history, month, payment_type)
        if month in bonuses:
            history = add_payment(history, month, bonuses[month], PaymentType.BONUS, id=uuid4())
    return history


@seeded
@given(draw_paid_year())
def test_net_plus_tax_equals_gross(history):
    for entry in history.entries:
        payslip = build_payslip(EmployeeDetails(full_name="Name", position="Position"), history, entry)
        assert payslip.net_kopecks + entry.tax_kopecks == entry.gross_kopecks
        assert 0 <= entry.tax_kopecks <= payslip.net_kopecks


@seeded
@given(draw_paid_year())
def test_withheld_tax_equals_the_scale_applied_to_the_base(history):
    assert sum_tax(history) == calculate_annual_tax(calculate_base(history), 2026)


@seeded
@given(draw_paid_year(), st.integers(0, 9), st.integers(0, 1_000_000_00))
def test_correction_changes_no_other_entry_and_the_next_payment_absorbs_it(history, index, extra_kopecks):
    entry = history.entries[index]
    gross_kopecks = entry.gross_kopecks + extra_kopecks
    correction = replace(entry, id=None, gross_kopecks=gross_kopecks, source=EntrySource.ENTERED, is_tax_entered=True)
    corrected_history = store_entries(history, merge_entered_entries(history, [correction]))
    assert set(history.entries) - set(corrected_history.entries) == {entry}
    final_history = add_payment(corrected_history, MONTHS[-1], 1_000_000_00, PaymentType.BONUS)
    assert sum_tax(final_history) == calculate_annual_tax(calculate_base(final_history), 2026)


@seeded
@given(draw_paid_year())
def test_certificate_totals_equal_the_entries(history):
    blocks = calculate_rate_blocks(history, 2026, TODAY)
    income_kopecks = sum(income.amount_kopecks for block in blocks for income in block.incomes)
    coded_kopecks = sum(total.amount_kopecks for total in blocks[0].deductions if total.deduction_code)
    assert income_kopecks == sum(entry.gross_kopecks for entry in history.entries)
    assert coded_kopecks == sum(entry.deduction_kopecks for entry in history.entries)
    assert sum(block.tax_base_kopecks for block in blocks) == calculate_base(history)
    assert sum(block.withheld_tax_kopecks for block in blocks) == sum_tax(history)


@seeded
@given(draw_paid_year(), st.sampled_from(MONTHS))
def test_repeated_job_changes_nothing(history, month):
    for payment_type in JOB_TYPES:
        assert run_job(history, month, payment_type) == history
