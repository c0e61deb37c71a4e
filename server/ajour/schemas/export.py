from typing import Self

from pydantic import model_validator

from ajour.schemas.base import ApiModel, CalendarDate


class ExportPeriod(ApiModel):
    date_from: CalendarDate
    date_to: CalendarDate

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.date_to < self.date_from:
            raise ValueError(f"dateTo={self.date_to} is before dateFrom={self.date_from}")
        return self


class ExportSummary(ApiModel):
    document_count: int
    report_count: int
    size_bytes: int
