from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import CompanyResource
from ajour.domain.payroll.history import AbsencePeriod
from ajour.domain.payroll.kinds import AbsenceKind, EntrySource, PaymentType


class Employee(CompanyResource):
    __tablename__ = "employees"
    __table_args__ = (Index(None, "company_id", "sort_name", "id"),)

    full_name: Mapped[str]
    # `full_name` in lower case with ё as е, which sorts alphabetically under any database locale.
    sort_name: Mapped[str]
    position: Mapped[str]
    hire_date: Mapped[date]
    inn: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)

    monthly_salary_kopecks: Mapped[int | None]
    birth_date: Mapped[date | None]
    passport_number: Mapped[str | None]
    dismissal_date: Mapped[date | None]
    is_tax_resident: Mapped[bool] = mapped_column(default=True)
    is_single_parent: Mapped[bool] = mapped_column(default=False)
    children: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Insured service and earnings at earlier employers.
    prior_service_months: Mapped[int | None]
    prior_earnings: Mapped[list[dict[str, int]]] = mapped_column(JSONB, default=list)


class Absence(CompanyResource):
    __tablename__ = "absences"
    __table_args__ = (
        Index(None, "employee_id", "start_date", "id"),
        Index(None, "company_id", "certificate_number", unique=True, postgresql_where=text("cancelled_at IS NULL")),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[AbsenceKind]
    start_date: Mapped[date]
    end_date: Mapped[date]
    certificate_number: Mapped[str | None]
    # Whether a bot job created the absence.
    has_documents: Mapped[bool] = mapped_column(default=False)
    cancelled_at: Mapped[datetime | None]

    @property
    def period(self) -> AbsencePeriod:
        return AbsencePeriod(self.id, self.kind, self.start_date, self.end_date)

    @property
    def day_count(self) -> int:
        return self.period.count_days()


class PayrollEntry(CompanyResource):
    __tablename__ = "payroll_entries"
    __table_args__ = (
        Index(None, "employee_id", "accrual_month", "paid_on", "id"),
        Index(
            None,
            "employee_id",
            "accrual_month",
            "payment_type",
            unique=True,
            postgresql_where=text("payment_type IN ('advance', 'salary')"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    absence_id: Mapped[UUID | None] = mapped_column(ForeignKey("absences.id"), unique=True)
    accrual_month: Mapped[date]
    payment_type: Mapped[PaymentType]
    paid_on: Mapped[date]
    gross_kopecks: Mapped[int]
    deduction_kopecks: Mapped[int]
    tax_kopecks: Mapped[int]
    source: Mapped[EntrySource]
    is_deduction_entered: Mapped[bool]
    is_tax_entered: Mapped[bool]
    # What a calculated gross amount came from, for the payslip.
    monthly_salary_kopecks: Mapped[int | None]
    paid_day_count: Mapped[int | None]
    # How a bonus counts in average earnings.
    bonus_period: Mapped[str | None]
    is_for_time_worked: Mapped[bool]
