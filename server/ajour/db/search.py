"""Text search that ignores case, ё and Russian word endings under any database locale."""

import re
import unicodedata

import snowballstemmer
from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, and_, cast, func, true

from ajour.domain.money import KOPECKS_PER_RUBLE
from ajour.domain.text import fold_case

MIN_STEM_LENGTH = 3
FOLDED_LETTERS = re.compile("[a-zа-я]")


def extract_search_terms(query: str) -> list[str]:
    words = fold_case(unicodedata.normalize("NFC", query)).split()
    stems = snowballstemmer.stemmer("russian").stemWords(words)
    return [stem if len(stem) >= MIN_STEM_LENGTH else word for word, stem in zip(words, stems, strict=True)]


def build_search_filter(query: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Match the rows in which every word of `query` occurs in one of `columns`. An empty `query` matches all."""
    text = func.concat_ws(" ", *columns)
    return and_(true(), *(build_term_filter(term, text) for term in extract_search_terms(query)))


def build_term_filter(term: str, text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return text.regexp_match(build_term_pattern(term))


def build_folded_text_filter(term: str, text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Like build_term_filter but faster, for a `text` with ASCII and Russian letters in lower case and ё as е."""
    has_other_letters = any(map(str.isalpha, FOLDED_LETTERS.sub("", term)))
    return build_term_filter(term, text) if has_other_letters else func.strpos(text, term) > 0


def build_term_pattern(term: str) -> str:
    """List both cases of each letter: under the C locale PostgreSQL folds only ASCII, and translate() is slow."""
    pattern = "".join(
        f"[{character}{character.upper()}]" if character.isalpha() else re.escape(character) for character in term
    )
    return pattern.replace("еЕ", "еЕёЁ")


def build_amount_columns(amount_kopecks: SQLColumnExpression[int | None]) -> list[ColumnElement[str]]:
    """Format `amount_kopecks` as search queries have it: 12,500.50, 12500.50 and 12500,50."""
    amount = func.to_char(cast(amount_kopecks, Numeric) / KOPECKS_PER_RUBLE, "FM999,999,999,999,999,990.00")
    return [amount, func.replace(amount, ",", ""), func.translate(amount, ".,", ",")]
