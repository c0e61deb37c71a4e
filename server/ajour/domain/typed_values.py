"""Parses amounts, dates and months as people type them. Text with two possible values is an error."""

import re
from collections.abc import Sequence
from contextlib import suppress
from datetime import date

from ajour.domain.errors import InvalidInputError
from ajour.domain.money import KOPECKS_PER_RUBLE, MAX_AMOUNT_KOPECKS

MAX_TEXT_LENGTH = 60
CENTURY_YEARS = range(2000, 2100)

MONTH_NAMES = (
    ("январь", "января", "january"),
    ("февраль", "февраля", "february"),
    ("март", "марта", "march"),
    ("апрель", "апреля", "april"),
    ("май", "мая", "may"),
    ("июнь", "июня", "june"),
    ("июль", "июля", "july"),
    ("август", "августа", "august"),
    ("сентябрь", "сентября", "september"),
    ("октябрь", "октября", "october"),
    ("ноябрь", "ноября", "november"),
    ("декабрь", "декабря", "december"),
)
RUSSIAN_MONTH_NAMES = tuple(names[0] for names in MONTH_NAMES)
MONTH_NUMBERS_BY_PREFIX = {
    name[:length]: month_number
    for month_number, names in enumerate(MONTH_NAMES, start=1)
    for name in names
    for length in range(3, len(name) + 1)
}

CURRENCY = r"(?:₽|руб(?:ль|ля|лей)?\.?|р\.?|rub|rur)"
CURRENCY_AFFIX = re.compile(rf"^{CURRENCY} ?| ?{CURRENCY}$")
AMBIGUOUS_AMOUNT = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
AMOUNT = re.compile(
    r"""
    (?P<rubles> \d+ | [1-9]\d{0,2} (?P<group_separator>[ .,'’]) \d{3} (?:(?P=group_separator)\d{3})* )
    (?: (?!(?P=group_separator)) [.,] (?P<fraction>\d{1,2}) | -(?P<kopecks>\d{2}) )?
    """,
    re.VERBOSE,
)

DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
MONTH = r"(?P<month>\d{1,2})"
MONTH_NAME = r"(?P<month>[a-zа-я]+)"
YEAR = r"(?P<year>\d{4}|\d{2})"
FULL_YEAR = r"(?P<year>\d{4})"
SEPARATOR = r"[ .,/-]+"
DATE_SUFFIX = re.compile(r"(?: ?г(?:ода?)?)?\.?(?:(?:,? |t)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?)?$")
# Dots always mean day first. Slashes and hyphens occur in several orders, so each is tried.
DATE_PATTERNS = (
    rf"{DAY}{SEPARATOR}{MONTH}{SEPARATOR}{YEAR}",
    rf"{MONTH}[/-]{DAY}[/-]{YEAR}",
    rf"{YEAR}-{MONTH}-{DAY}",
    rf"{FULL_YEAR}{SEPARATOR}{MONTH}{SEPARATOR}{DAY}",
    rf"{FULL_YEAR}(?P<month>\d\d)(?P<day>\d\d)",
    rf"{DAY}{SEPARATOR}{MONTH_NAME}{SEPARATOR}{YEAR}",
    rf"{MONTH_NAME}{SEPARATOR}{DAY}{SEPARATOR}{YEAR}",
)
MONTH_PATTERNS = (
    rf"{MONTH}{SEPARATOR}{FULL_YEAR}",
    rf"{FULL_YEAR}{SEPARATOR}{MONTH}",
    rf"{MONTH_NAME}{SEPARATOR}{YEAR}",
    rf"{FULL_YEAR}{SEPARATOR}{MONTH_NAME}",
    *DATE_PATTERNS,
)


def parse_typed_amount(text: str) -> int:
    """Return the kopecks of a non-negative ruble amount such as "12 500,50 ₽", "12,500.50" or "12500-50"."""
    number = CURRENCY_AFFIX.sub("", _normalize_text(text))
    if AMBIGUOUS_AMOUNT.fullmatch(number):
        raise build_value_error("amount_ambiguous", text)
    match = AMOUNT.fullmatch(number)
    if match is None or len(number) > MAX_TEXT_LENGTH:
        raise build_value_error("amount_invalid", text)
    rubles = int(re.sub(r"\D", "", match["rubles"]))
    kopecks = int((match["fraction"] or match["kopecks"] or "").ljust(2, "0"))
    amount_kopecks = rubles * KOPECKS_PER_RUBLE + kopecks
    if amount_kopecks > MAX_AMOUNT_KOPECKS:
        raise build_value_error("amount_invalid", text)
    return amount_kopecks


def parse_typed_date(text: str) -> date:
    """Parse a date of this century such as "05.03.2026", "2026-03-05" or "5 марта 2026 г."."""
    return _select_single_date(_find_dates(text, DATE_PATTERNS), text, invalid_code="date_invalid")


def parse_typed_month(text: str) -> date:
    """Return the first day of a month such as "03.2026" or "март 2026", or of the month of a full date."""
    months = {candidate.replace(day=1) for candidate in _find_dates(text, MONTH_PATTERNS)}
    return _select_single_date(months, text, invalid_code="month_invalid")


def build_value_error(code: str, text: str) -> InvalidInputError:
    excerpt = text[:MAX_TEXT_LENGTH]
    return InvalidInputError(code, f"cannot parse text={excerpt!r}", {"value": excerpt})


def _normalize_text(text: str) -> str:
    return " ".join(text.lower().split())


def _find_dates(text: str, patterns: Sequence[str]) -> set[date]:
    date_text = DATE_SUFFIX.sub("", _normalize_text(text))
    candidates = set()
    for pattern in patterns:
        if match := re.fullmatch(pattern, date_text):
            with suppress(ValueError):
                candidates.add(_build_date(**match.groupdict()))
    return {candidate for candidate in candidates if candidate.year in CENTURY_YEARS}


def _build_date(year: str, month: str, day: str = "1") -> date:
    year_number = int(year) if len(year) == 4 else CENTURY_YEARS[int(year)]
    return date(year_number, MONTH_NUMBERS_BY_PREFIX.get(month) or int(month), int(day))


def _select_single_date(candidates: set[date], text: str, *, invalid_code: str) -> date:
    if len(candidates) != 1:
        raise build_value_error("date_ambiguous" if candidates else invalid_code, text)
    return candidates.pop()
