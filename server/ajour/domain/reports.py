from enum import StrEnum


class ReportAuthority(StrEnum):
    TAX = "tax"
    PENSION_SOCIAL = "pension_social"
    STATISTICS = "statistics"
    OTHER = "other"


class ReportForm(StrEnum):
    """A form in the tax calendar. A report with the same form and period marks its deadline as filed."""

    SIMPLIFIED_TAX_RETURN = "simplified_tax_return"  # Декларация по УСН
    ADVANCE_TAX_NOTICE = "advance_tax_notice"  # Уведомление об авансе по УСН или по НДФЛ предпринимателя
    VAT_RETURN = "vat_return"  # Декларация по НДС
    PROFIT_TAX_RETURN = "profit_tax_return"  # Декларация по налогу на прибыль
    PERSONAL_TAX_RETURN = "personal_tax_return"  # 3-НДФЛ
    FINANCIAL_STATEMENTS = "financial_statements"  # Бухгалтерская отчётность
    PAYROLL_TAX_NOTICE = "payroll_tax_notice"  # Уведомление по НДФЛ за 1-22 число и по взносам
    MONTH_END_TAX_NOTICE = "month_end_tax_notice"  # Уведомление по НДФЛ с 23 числа до конца месяца
    CONTRIBUTIONS_REPORT = "contributions_report"  # РСВ
    WITHHELD_TAX_REPORT = "withheld_tax_report"  # 6-НДФЛ
    PERSONAL_DATA_REPORT = "personal_data_report"  # Персонифицированные сведения
    INJURY_INSURANCE_REPORT = "injury_insurance_report"  # ЕФС-1, раздел 2
    SERVICE_RECORD_REPORT = "service_record_report"  # ЕФС-1, сведения о стаже
