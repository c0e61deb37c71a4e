"""Detects the MIME type of a file, checks its integrity and renders its thumbnail. Runs in a worker process."""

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
IMAGE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG")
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
    if header.startswith(IMAGE_SIGNATURES) or b"%PDF-" not in header:
        return inspect_image(path, sha256)
    validate_pdf_end(path.read_bytes())
    return inspect_pdf(path, sha256)


def validate_pdf_end(content: bytes) -> None:
    """PDFium repairs a truncated file silently, without its last pages."""
    if content.rfind(b"%%EOF") <= content.rfind(b" obj"):
        raise InvalidInputError("file_damaged", "PDF has no end-of-file marker after its last object")


def inspect_pdf(path: Path, sha256: str) -> FileProperties:
    try:
        with pypdfium2.PdfDocument(path) as document:
            page = document[0]
            image = page.render(scale=THUMBNAIL_SIZE / max(page.get_size())).to_pil()
            return FileProperties(PDF_MIME, sha256, encode_jpeg(image, THUMBNAIL_SIZE), page_count=len(document))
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
            thumbnail = encode_jpeg(image, THUMBNAIL_SIZE)
            return FileProperties(IMAGE_MIMES[str(image.format)], sha256, thumbnail, width=width, height=height)
    except Image.DecompressionBombError:
        raise InvalidInputError("image_too_large", f"image has more than {MAX_PIXEL_COUNT} pixels") from None
    except UnidentifiedImageError:
        raise InvalidInputError("file_type_unsupported", "file content is not JPEG, PNG, HEIC or PDF") from None
    except Exception as error:  # Pillow and libheif have no common exception type for malformed files.
        raise InvalidInputError("file_damaged", f"image cannot be decoded: {error}") from None


def encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    """Encode `image` upright and on white. It may be mutated, which lets a JPEG decode at a reduced size."""
    if image.mode == "I;16":  # convert() alone would clip a 16-bit scan to white.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((max_side, max_side))
    image = ImageOps.exif_transpose(image)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    buffer = BytesIO()
    image.convert("RGB").save(buffer, "JPEG", quality=80)
    return buffer.getvalue()
