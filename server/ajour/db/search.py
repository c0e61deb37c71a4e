"""Text search that ignores case, ё and Russian word endings under any database locale."""

import unicodedata

import snowballstemmer
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

# lower() changes only ASCII letters under the C locale, so translate() folds the Cyrillic ones.
UNFOLDED_LETTERS = "АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё"
FOLDED_LETTERS = "абвгдеежзийклмнопрстуфхцчшщъыьэюяе"
MIN_STEM_LENGTH = 3


def extract_search_terms(query: str) -> list[str]:
    words = unicodedata.normalize("NFC", query).lower().replace("ё", "е").split()
    stems = snowballstemmer.stemmer("russian").stemWords(words)
    return [stem if len(stem) >= MIN_STEM_LENGTH else word for word, stem in zip(words, stems, strict=True)]


def build_search_filter(query: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Match the rows in which every word of `query` occurs in one of `columns`. An empty `query` matches all."""
    text = func.translate(func.lower(func.concat_ws(" ", *columns)), UNFOLDED_LETTERS, FOLDED_LETTERS)
    return and_(true(), *(text.contains(term, autoescape=True) for term in extract_search_terms(query)))
