"""A job's calculated result before anything is stored. The preview and the job share it, so they cannot disagree."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from ajour.db.employees import Employee
from ajour.domain.payroll.documents import EmployeeDetails, PayrollDocument
from ajour.domain.payroll.gaps import DataGap
from ajour.domain.payroll.history import Entry
from ajour.schemas.payroll.previews import BotJobPreview, PayAmounts, PayrollGap


@dataclass(frozen=True)
class JobDraft:
    preview: BotJobPreview
    # Takes the fields of PayrollDocument. It is None if the gaps of `preview` prevent the document.
    build_document: Callable[..., PayrollDocument] | None = None
    entries_by_employee_id: Mapping[UUID, Sequence[Entry]] = field(default_factory=dict)


def build_amounts(gross_kopecks: int, tax_kopecks: int) -> PayAmounts:
    return PayAmounts(gross_kopecks=gross_kopecks, tax_kopecks=tax_kopecks, net_kopecks=gross_kopecks - tax_kopecks)


def describe_gaps(employee: Employee, gaps: Sequence[DataGap]) -> list[PayrollGap]:
    return [
        PayrollGap(
            employee_id=employee.id,
            employee_name=employee.full_name,
            kind=gap.kind,
            months=gap.months,
            years=gap.years,
        )
        for gap in gaps
    ]


def describe_employee(employee: Employee) -> EmployeeDetails:
    digits = employee.passport_number
    return EmployeeDetails(
        full_name=employee.full_name,
        position=employee.position,
        inn=employee.inn,
        birth_date=employee.birth_date,
        passport_number=f"{digits[:2]} {digits[2:4]} {digits[4:]}" if digits else None,
    )
