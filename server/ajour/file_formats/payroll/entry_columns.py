"""The columns of a payroll entry workbook: their titles and how each one's cells are parsed."""

import re
from datetime import date
from decimal import ROUND_HALF_UP, Decimal, localcontext
from enum import StrEnum

from ajour.domain.payroll.kinds import PaymentType
from ajour.domain.text import fold_case
from ajour.domain.typed_values import build_value_error, parse_typed_amount, parse_typed_date, parse_typed_month
from ajour.file_formats.payroll.workbook_cells import Cell


class EntryColumn(StrEnum):
    """Each value is the column's title in the template."""

    ACCRUAL_MONTH = "Месяц начисления"
    PAYMENT_TYPE = "Вид выплаты"
    PAID_ON = "Дата выплаты"
    GROSS = "Начислено"
    DEDUCTION = "Вычет"
    TAX = "НДФЛ"


REQUIRED_COLUMNS = (EntryColumn.ACCRUAL_MONTH, EntryColumn.PAYMENT_TYPE, EntryColumn.PAID_ON, EntryColumn.GROSS)

# The patterns match the result of _normalize_name. "Сумма" and "Amount" are absent: they can mean gross or net.
COLUMN_PATTERNS = {
    EntryColumn.ACCRUAL_MONTH: r"(расчетный |за )?(месяц|период)( начисления)?|(accrual ?)?(month|period)",
    EntryColumn.PAYMENT_TYPE: r"(вид|тип)( выплаты| начисления| дохода| оплаты)?|((payment|entry|income) ?)?type",
    EntryColumn.PAID_ON: r"дата( выплаты| оплаты| платежа| перечисления)?|paid ?on|(pay(ment)? ?)?date|date paid",
    EntryColumn.GROSS: (
        r"(всего )?начислено|доход|начисленная сумма|сумма (начисления|дохода|до (вычета |удержания )?(налога|ндфл))"
        r"|gross ?(amount|pay)?"
    ),
    EntryColumn.DEDUCTION: (
        r"(сумма )?(налогов\w+ |стандартн\w+ )?вычет(а|ы|ов)?( на детей| по ндфл| ндфл)?|((tax|child) ?)?deductions?"
    ),
    EntryColumn.TAX: (
        r"(сумма )?(удержан\w* )?(ндфл|налога?)( удержан\w*)?|((income|withheld) ?)?(tax|ndfl) ?(withheld|amount)?"
    ),
}
PAYMENT_TYPE_PATTERNS = {
    PaymentType.ADVANCE: r"аванс|advance",
    PaymentType.SALARY: r"заработная плата|зарплата|з ?п|оклад|salary|wages?",
    PaymentType.BONUS: r"премия|бонус|bonus",
    PaymentType.VACATION_PAY: r"отпускные|отпуск|оплата отпуска|vacation ?(pay)?",
    PaymentType.SICK_PAY: r"больничны[йе]( лист)?|пособие по (временной )?нетрудоспособности|sick ?(pay|leave)",
}
# Accountants write a dash for a zero amount.
ZERO_AMOUNT_DASHES = ("-", "–", "—")
TOTAL_LABEL_PATTERN = r"((общий )?итог[ои]?|всего|(grand |sub)?totals?)\b"


def find_column(title: str) -> EntryColumn | None:
    name = _normalize_name(re.sub(r"\([^()]*\)", " ", title))
    return next((column for column, pattern in COLUMN_PATTERNS.items() if re.fullmatch(pattern, name)), None)


def is_total_label(text: str) -> bool:
    return re.match(TOTAL_LABEL_PATTERN, _normalize_name(text)) is not None


def parse_month_cell(cell: Cell) -> date:
    return parse_typed_month(cell.serial_date_text or cell.text)


def parse_date_cell(cell: Cell) -> date:
    return parse_typed_date(cell.serial_date_text or cell.text)


def parse_payment_type_cell(cell: Cell) -> PaymentType:
    name = _normalize_name(cell.text)
    for payment_type, pattern in PAYMENT_TYPE_PATTERNS.items():
        if re.fullmatch(pattern, name):
            return payment_type
    raise build_value_error("payment_type_unknown", cell.text)


def parse_amount_cell(cell: Cell) -> int:
    if cell.text in ZERO_AMOUNT_DASHES:
        return 0
    if not cell.is_number:
        return parse_typed_amount(cell.text)
    # A formula such as =50000*11/23 saves more decimals than the sheet displays.
    with localcontext(rounding=ROUND_HALF_UP):
        return parse_typed_amount(f"{Decimal(cell.text):.2f}")


def _normalize_name(text: str) -> str:
    """Reduce "НДФЛ 13%, руб." to "ндфл": lower-case words without digits, punctuation or the currency."""
    words = re.findall(r"[a-zа-я]+", fold_case(text))
    return " ".join(word for word in words if word not in ("руб", "rub"))
