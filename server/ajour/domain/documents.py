import unicodedata
from datetime import timedelta
from enum import StrEnum
from pathlib import PureWindowsPath
from urllib.parse import unquote

MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024
MAX_FILE_COUNT = 10
MAX_FILE_NAME_LENGTH = 200
UPLOAD_QUOTA_WINDOW = timedelta(hours=24)
UPLOAD_QUOTA_FILE_COUNT = 5000
UPLOAD_QUOTA_BYTES = 4 * 1024**3

PDF_MIME = "application/pdf"
# The first extension of each type is the default one.
FILE_EXTENSIONS = {
    PDF_MIME: (".pdf",),
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
    "image/heic": (".heic", ".heif"),
}


class DocType(StrEnum):
    INVOICE = "invoice"
    ACT = "act"
    WAYBILL = "waybill"
    CONTRACT = "contract"
    BANK = "bank"
    OTHER = "other"


class ReviewState(StrEnum):
    RECEIVED = "received"
    ACCEPTED = "accepted"
    RETURNED = "returned"


class MediaVisibility(StrEnum):
    UPLOADER = "uploader"  # Not attached to anything yet.
    COMPANY = "company"
    CONFIDENTIAL = "confidential"
    REMOVED = "removed"


def normalize_file_name(multipart_name: str) -> str:
    """Return the NFC base name of an upload. React Native sends `multipart_name` percent-encoded."""
    base_name = PureWindowsPath(unquote(multipart_name)).name
    printable_name = "".join(character if character.isprintable() else " " for character in base_name)
    return unicodedata.normalize("NFC", printable_name).strip()[-MAX_FILE_NAME_LENGTH:] or "file"


def correct_file_extension(file_name: str, mime: str) -> str:
    """Give `file_name` an extension of its real type, because other programs choose a viewer by the extension."""
    extension = PureWindowsPath(file_name).suffix
    if extension.lower() in FILE_EXTENSIONS[mime]:
        return file_name
    is_other_type = any(extension.lower() in extensions for extensions in FILE_EXTENSIONS.values())
    return (file_name.removesuffix(extension) if is_other_type else file_name) + FILE_EXTENSIONS[mime][0]
