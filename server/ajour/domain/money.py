"""Amounts as Russian documents print them. Every amount is an integer number of kopecks."""

from num2words import num2words

from ajour.domain.text import select_plural_form

KOPECKS_PER_RUBLE = 100
MAX_AMOUNT_KOPECKS = 999_999_999_99


def format_amount(amount_kopecks: int) -> str:
    """Format 1250050 as "12 500,50", with no-break spaces between the digit groups."""
    rubles, kopecks = divmod(abs(amount_kopecks), KOPECKS_PER_RUBLE)
    sign = "-" if amount_kopecks < 0 else ""
    return f"{sign}{rubles:_},{kopecks:02d}".replace("_", "\N{NO-BREAK SPACE}")


def format_amount_in_words(amount_kopecks: int) -> str:
    """Format 120005 as "Одна тысяча двести рублей 05 копеек"."""
    rubles, kopecks = divmod(amount_kopecks, KOPECKS_PER_RUBLE)
    ruble_noun = select_plural_form(rubles, one="рубль", few="рубля", many="рублей")
    kopeck_noun = select_plural_form(kopecks, one="копейка", few="копейки", many="копеек")
    return f"{num2words(rubles, lang='ru').capitalize()} {ruble_noun} {kopecks:02d} {kopeck_noun}"
