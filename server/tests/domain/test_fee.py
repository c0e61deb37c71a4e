import pytest
from hypothesis import given
from hypothesis import strategies as st

from ajour.domain.companies import LegalForm
from ajour.domain.fee import calculate_fee_lines


def calculate_total(*arguments):
    return sum(line.amount_kopecks for line in calculate_fee_lines(*arguments))


def test_llc_with_five_employees_and_120_operations():
    assert calculate_total(LegalForm.LLC, 5, 120) == 7_800_00


@pytest.mark.parametrize(
    ("monthly_ops", "expected"), [(0, 3_300_00), (50, 3_300_00), (51, 4_300_00), (100, 4_300_00), (101, 5_300_00)]
)
def test_started_block_of_operations_counts_in_full(monthly_ops, expected):
    assert calculate_total(LegalForm.SOLE, 0, monthly_ops) == expected


@given(st.sampled_from(LegalForm), st.integers(0, 10**4), st.integers(0, 10**6), st.integers(0, 10**10))
def test_lines_add_up_to_the_override(legal_form, employee_count, monthly_ops, override):
    assert calculate_total(legal_form, employee_count, monthly_ops, override) == override
