"""Finds the real type of a file, checks that it is whole and renders its thumbnail. Runs in a worker process."""

import hashlib
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import pillow_heif
import pypdfium2
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from ajour.domain.documents import PDF_MIME
from ajour.domain.errors import InvalidInputError

IMAGE_MIMES = {"JPEG": "image/jpeg", "MPO": "image/jpeg", "PNG": "image/png", "HEIF": "image/heic"}
PDF_HEADER_SEARCH_BYTES = 1024
THUMBNAIL_SIZE = 480
MAX_PIXEL_COUNT = 64_000_000
TRANSPOSED_ORIENTATIONS = {5, 6, 7, 8}

pillow_heif.register_heif_opener()


@dataclass(frozen=True)
class FileProperties:
    mime: str
    sha256: str
    thumbnail: bytes | None = None
    page_count: int | None = None
    width: int | None = None
    height: int | None = None


def inspect_file(path: Path) -> FileProperties:
    with path.open("rb") as file:
        header = file.read(PDF_HEADER_SEARCH_BYTES)
        file.seek(0)
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    if not header:
        raise InvalidInputError("file_empty", "file has 0 bytes")
    return inspect_pdf(path, sha256) if b"%PDF-" in header else inspect_image(path, sha256)


def inspect_pdf(path: Path, sha256: str) -> FileProperties:
    try:
        with pypdfium2.PdfDocument(path) as document:
            page = document[0]
            image = page.render(scale=THUMBNAIL_SIZE / max(page.get_size())).to_pil()
            return FileProperties(PDF_MIME, sha256, encode_jpeg(image), page_count=len(document))
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            return FileProperties(PDF_MIME, sha256)
        raise InvalidInputError("file_damaged", f"PDF cannot be read: {error}") from None


def inspect_image(path: Path, sha256: str) -> FileProperties:
    try:
        with Image.open(path, formats=["JPEG", "PNG", "HEIF"]) as image:
            width, height = image.size
            if width * height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS:
                width, height = height, width
            image.thumbnail((THUMBNAIL_SIZE, THUMBNAIL_SIZE))
            thumbnail = encode_jpeg(ImageOps.exif_transpose(image))
            return FileProperties(IMAGE_MIMES[str(image.format)], sha256, thumbnail, width=width, height=height)
    except Image.DecompressionBombError:
        raise InvalidInputError("image_too_large", f"image has more than {MAX_PIXEL_COUNT} pixels") from None
    except UnidentifiedImageError:
        raise InvalidInputError("file_type_unsupported", "file content is not JPEG, PNG, HEIC or PDF") from None
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise InvalidInputError("file_damaged", f"image cannot be decoded: {error}") from None


def encode_jpeg(image: Image.Image) -> bytes:
    flattened = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    buffer = BytesIO()
    flattened.convert("RGB").save(buffer, "JPEG", quality=80)
    return buffer.getvalue()
