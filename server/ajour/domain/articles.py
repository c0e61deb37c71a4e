from enum import StrEnum

MAX_BODY_LENGTH = 20_000
# The app stores every article of one language in a single entry, and Android cannot read an entry over 2 MB.
MAX_LIBRARY_BYTES = 1024 * 1024


class ArticleCategory(StrEnum):
    TAXES = "taxes"
    EMPLOYEES = "employees"
    DOCUMENTS = "documents"
    SERVICE = "service"
