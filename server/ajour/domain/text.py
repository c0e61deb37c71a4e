def fold_case(text: str) -> str:
    """Return `text` in lower case and with ё as е, because Russian writers use the two letters interchangeably."""
    return text.lower().replace("ё", "е")


def select_plural_form(count: int, *, one: str, few: str, many: str) -> str:
    if 11 <= count % 100 <= 14:
        return many
    if count % 10 == 1:
        return one
    return few if 2 <= count % 10 <= 4 else many
