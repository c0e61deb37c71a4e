from datetime import date

import pytest

from ajour.domain.reports import ReportForm
from ajour.domain.tax_calendar.deadlines import StatusInterval, build_permanent_profile, list_deadlines, shift_due_date
from ajour.domain.tax_calendar.rules import RULES, TaxStatus


def list_year(statuses, year=2027):
    profile = build_permanent_profile(map(TaxStatus, statuses.split()))
    return list_deadlines(profile, date(year, 1, 1), date(year, 12, 31))


def list_due_dates(statuses, obligation, year=2027):
    return [f"{item.due_date:%m-%d}" for item in list_year(statuses, year) if item.obligation == obligation]


# From the Federal Tax Service (2024) and the tax calendar of evilbruce666/1c-odata-mcp.
@pytest.mark.parametrize("is_payment", [False, True])
@pytest.mark.parametrize(
    ("nominal_date", "expected"),
    [
        ("2024-01-28", "2024-01-29"),
        ("2024-02-03", "2024-02-05"),
        ("2026-03-28", "2026-03-30"),
        ("2026-04-25", "2026-04-27"),
        ("2026-10-25", "2026-10-26"),
        ("2027-01-25", "2027-01-25"),
        ("2027-03-28", "2027-03-29"),
        ("2027-07-25", "2027-07-26"),
        ("2027-09-25", "2027-09-27"),
        ("2027-12-28", "2027-12-28"),
    ],
)
def test_published_due_dates(nominal_date, expected, is_payment):
    assert str(shift_due_date(date.fromisoformat(nominal_date), is_payment=is_payment)) == expected


@pytest.mark.parametrize(
    ("statuses", "obligation", "expected"),
    [
        ("llc simplified", "simplified_tax_return", ["03-25"]),
        ("sole simplified", "simplified_tax_return", ["04-26"]),
        ("llc simplified", "simplified_tax", ["03-29", "04-28", "07-28", "10-28"]),
        ("llc general", "vat_return", ["01-25", "04-26", "07-26", "10-25"]),
        ("llc general", "profit_tax_return", ["03-25", "04-26", "07-26", "10-25"]),
        ("sole general", "profit_tax_return", []),
        ("sole general", "personal_tax_return", ["04-30"]),
        ("llc", "financial_statements", ["03-31"]),
        ("llc employer", "withheld_tax_report", ["02-25", "04-26", "07-26", "10-25"]),
        ("llc simplified", "withheld_tax_report", []),
    ],
)
def test_due_dates_follow_the_statuses(statuses, obligation, expected):
    assert list_due_dates(statuses, obligation) == expected


def test_patent_holder_without_employees_owes_only_contributions():
    assert [item.obligation for item in list_year("sole patent")] == ["additional_contributions", "fixed_contributions"]


def test_llc_without_employees_files_a_notice_in_months_without_a_contributions_report():
    expected = ["02-25", "03-25", "05-25", "06-25", "08-25", "09-27", "11-25", "12-27"]
    assert list_due_dates("llc contributor", "payroll_tax_notice") == expected


def test_employer_files_one_notice_a_month():
    due_dates = list_due_dates("llc employer contributor", "payroll_tax_notice")
    assert [int(due_date[:2]) for due_date in due_dates] == list(range(1, 13))


def test_due_date_skips_a_transferred_day_off():
    assert "05-04" in list_due_dates("employer", "month_end_tax_notice")


def test_tax_of_late_december_is_due_on_the_last_working_day():
    assert list_due_dates("employer", "month_end_tax")[-1] == "12-30"


def test_year_without_a_production_calendar_has_provisional_nominal_dates():
    [deadline] = list_year("llc", year=2040)
    assert (deadline.due_date, deadline.is_provisional) == (date(2040, 3, 31), True)


def test_deadline_before_the_start_of_a_status_is_omitted():
    profile = {TaxStatus.LLC: [StatusInterval(first_due_date=date(2027, 4, 1))]}
    assert list_deadlines(profile, date(2027, 1, 1), date(2027, 12, 31)) == []


@pytest.mark.parametrize(
    ("obligation", "expected"),
    [
        ("withheld_tax", ["2026-04", "2026-05"]),
        ("withheld_tax_report", ["2026-Q2", "2026-Q3", "2026"]),
        ("payroll_tax_notice", ["2026-04", "2026-05", "2026-06"]),
    ],
)
def test_employment_gives_deadlines_only_for_the_periods_that_include_it(obligation, expected):
    employment = StatusInterval(first_day=date(2026, 4, 6), last_day=date(2026, 5, 1))
    profile = {TaxStatus.EMPLOYER: [employment], TaxStatus.CONTRIBUTOR: [employment]}
    deadlines = list_deadlines(profile, date(2026, 1, 1), date(2027, 12, 31))
    assert [deadline.period for deadline in deadlines if deadline.obligation == obligation] == expected


@pytest.mark.parametrize(
    ("obligation", "expected"),
    [("contributions_report", "overdue"), ("month_end_tax_notice", None), ("withheld_tax", None)],
)
def test_only_an_unconditional_report_becomes_overdue(obligation, expected):
    deadline = next(item for item in list_year("employer contributor") if item.obligation == obligation)
    assert deadline.get_state(date(2027, 12, 31), is_filed=False) == expected


def test_every_form_has_a_rule():
    assert set(ReportForm) <= {rule.obligation for rule in RULES}
