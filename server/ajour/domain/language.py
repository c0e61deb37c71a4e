from enum import StrEnum


class Language(StrEnum):
    RUSSIAN = "ru"
    ENGLISH = "en"
