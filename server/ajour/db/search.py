"""Text search that ignores case, ё and Russian word endings under any database locale."""

import re
import unicodedata

import snowballstemmer
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

MIN_STEM_LENGTH = 3


def extract_search_terms(query: str) -> list[str]:
    words = unicodedata.normalize("NFC", query).lower().replace("ё", "е").split()
    stems = snowballstemmer.stemmer("russian").stemWords(words)
    return [stem if len(stem) >= MIN_STEM_LENGTH else word for word, stem in zip(words, stems, strict=True)]


def build_search_filter(query: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Match the rows in which every word of `query` occurs in one of `columns`. An empty `query` matches all."""
    text = func.concat_ws(" ", *columns)
    return and_(true(), *(text.regexp_match(build_term_pattern(term)) for term in extract_search_terms(query)))


def build_term_pattern(term: str) -> str:
    """List both cases of each letter: under the C locale PostgreSQL folds only ASCII, and translate() is slow."""
    pattern = "".join(
        f"[{character}{character.upper()}]" if character.isalpha() else re.escape(character) for character in term
    )
    return pattern.replace("еЕ", "еЕёЁ")
