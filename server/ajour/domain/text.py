def fold_case(text: str) -> str:
    """Return `text` in lower case and with ё as е, because Russian writers use the two letters interchangeably."""
    return text.lower().replace("ё", "е")
