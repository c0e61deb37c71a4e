"""Paths inside an export. They unpack safely on Windows, macOS and Linux whatever a user named a file."""

import re
from collections import Counter
from datetime import date

from ajour.domain.documents import FILE_EXTENSIONS

# File systems allow 255 bytes for a name, to which the date, a copy number and the extension also count.
MAX_STEM_SIZE_BYTES = 200
RESERVED_CHARACTERS = '<>:"/\\|?*'
EXTENSION_PATTERN = re.compile(r"\.(pdf|jpe?g|png|hei[cf])$", re.IGNORECASE)


def sanitize_stem(name: str) -> str:
    stem = EXTENSION_PATTERN.sub("", name)
    characters = (character if is_allowed_character(character) else " " for character in stem)
    words = "".join(characters).split()
    return " ".join(words).encode()[:MAX_STEM_SIZE_BYTES].decode(errors="ignore").strip(". ")


def is_allowed_character(character: str) -> bool:
    return character.isprintable() and character not in RESERVED_CHARACTERS


class PathAllocator:
    """Gives each file of one export a path that differs from the others in more than letter case."""

    def __init__(self) -> None:
        self.use_counts: Counter[str] = Counter()

    def allocate_path(self, directory: str, day: date, name: str, mime: str) -> str:
        """The extension follows `mime`, the type of the content, rather than `name`."""
        base = candidate = f"{directory}/{day} {sanitize_stem(name)}".rstrip()
        while self.use_counts[candidate.casefold()]:
            self.use_counts[base.casefold()] += 1
            candidate = f"{base} ({self.use_counts[base.casefold()]})"
        self.use_counts[candidate.casefold()] += 1
        return candidate + FILE_EXTENSIONS[mime][0]
