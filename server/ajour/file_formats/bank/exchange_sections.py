"""The syntax of a 1CClientBankExchange file: `Key=Value` lines in a header, balance sections and documents."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from typing import TypeVar

from ajour.domain.errors import InvalidInputError
from ajour.domain.text import fold_case

Value = TypeVar("Value")

SIGNATURE = "1cclientbankexchange"
BALANCE_START = "секциярасчсчет"
DOCUMENT_START = "секциядокумент"
FILE_END = "конецфайла"
SECTION_ENDS = {BALANCE_START: "конецрасчсчет", DOCUMENT_START: "конецдокумента"}
DELIMITERS = frozenset({*SECTION_ENDS, *SECTION_ENDS.values(), FILE_END})
MAX_LINE_COUNT = 1_000_000
MAX_DOCUMENT_COUNT = 30_000
MAX_TEXT_LENGTH = 500
LINE_BREAK = re.compile(r"\r\n|\r|\n")


@dataclass
class Section:
    line_number: int
    # Normalized key: (line number, text).
    entries: dict[str, tuple[int, str]] = field(default_factory=dict)

    def get_text(self, *keys: str) -> str:
        """Return the first non-empty value of `keys`, or an empty string."""
        for key in keys:
            if entry := self.entries.get(key.lower()):
                return entry[1]
        return ""

    def parse_value(self, key: str, parse_text: Callable[[str], Value]) -> Value | None:
        if key.lower() not in self.entries:
            return None
        line_number, text = self.entries[key.lower()]
        try:
            return parse_text(text)
        except InvalidInputError as error:
            raise build_line_error("statement_value_invalid", line_number, key=key, **error.values) from None

    def require_value(self, key: str, parse_text: Callable[[str], Value]) -> Value:
        value = self.parse_value(key, parse_text)
        if value is None:
            raise build_line_error("statement_value_missing", self.line_number, key=key)
        return value


@dataclass
class ExchangeFile:
    header: Section
    # The values of every РасчСчет line: the header repeats that key for each account.
    accounts: list[str] = field(default_factory=list)
    balances: list[Section] = field(default_factory=list)
    documents: list[Section] = field(default_factory=list)


# The line number, the normalized key, the value and the whole line.
Line = tuple[int, str, str | None, str]


def build_line_error(code: str, line_number: int, **values: str | int) -> InvalidInputError:
    return InvalidInputError(code, f"line_number={line_number} values={values}", {"lineNumber": line_number, **values})


def split_sections(text: str) -> ExchangeFile:
    lines = _iterate_lines(text)
    signature_line_number = next((line_number for line_number, key, _, _ in lines if key == SIGNATURE), None)
    if signature_line_number is None:
        raise InvalidInputError("statement_format_unknown", "file has no 1CClientBankExchange line")
    file = ExchangeFile(Section(signature_line_number))
    has_ended = False
    for line_number, key, value, _ in lines:
        if key in DELIMITERS and (has_ended or key in SECTION_ENDS.values()):
            raise build_line_error("statement_malformed", line_number)
        if key in SECTION_ENDS:
            sections = file.documents if key == DOCUMENT_START else file.balances
            sections.append(_read_section(lines, line_number, SECTION_ENDS[key]))
            if len(sections) > MAX_DOCUMENT_COUNT:
                raise _build_size_error()
        elif key == FILE_END:
            has_ended = True
        elif key == "расчсчет" and value:
            file.accounts.append(value)
        elif value:
            file.header.entries[key] = (line_number, value)
    if not has_ended:
        raise _build_truncation_error()
    return file


def _iterate_lines(text: str) -> Iterator[Line]:
    lines = LINE_BREAK.split(text, maxsplit=MAX_LINE_COUNT)
    if len(lines) > MAX_LINE_COUNT:
        raise _build_size_error()
    for line_number, line in enumerate(lines, start=1):
        key, separator, value = line.partition("=")
        # U+001A is the end-of-file mark of DOS programs.
        if key := key.strip(" \t\u00a0\ufeff\x1a"):
            yield line_number, fold_case(key), value.strip() if separator else None, line


def _read_section(lines: Iterator[Line], start_line_number: int, end_key: str) -> Section:
    section = Section(start_line_number)
    previous_key = ""
    for line_number, key, value, line in lines:
        if key == end_key:
            return section
        if key in DELIMITERS:
            raise build_line_error("statement_malformed", line_number)
        if value is None or not key.isalnum():
            _append_continuation(section, previous_key, line)
            continue
        previous_key = key
        if value and section.entries.setdefault(key, (line_number, value))[1] != value:
            raise build_line_error("statement_malformed", line_number)
    raise _build_truncation_error()


def _append_continuation(section: Section, key: str, line: str) -> None:
    """Some banks keep the line breaks of a purpose. Any other line without a key is ignored."""
    if key.startswith("назначениеплатежа") and key in section.entries:
        line_number, text = section.entries[key]
        section.entries[key] = (line_number, f"{text} {line}"[:MAX_TEXT_LENGTH])


def _build_size_error() -> InvalidInputError:
    message = f"file exceeds {MAX_LINE_COUNT} lines or {MAX_DOCUMENT_COUNT} sections"
    return InvalidInputError("statement_too_large", message)


def _build_truncation_error() -> InvalidInputError:
    return InvalidInputError("statement_truncated", "file ends before its КонецФайла line")
