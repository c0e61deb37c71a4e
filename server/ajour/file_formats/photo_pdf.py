"""Joins photos into one PDF. Runs in a worker process."""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path

import pypdfium2
from PIL import ExifTags, Image

from ajour.domain.documents import MAX_FILE_SIZE_BYTES
from ajour.file_formats.inspection import encode_jpeg

A4_LONG_SIDE_POINTS = 842
PAGE_OVERHEAD_BYTES = 4096
MAX_ENCODED_SIDE = 3000
DOWNSCALE_FACTOR = 0.75


def render_photo_pdf(photo_paths: Sequence[Path]) -> bytes:
    """Render one upright page per photo. The pages share the size limit of a file equally."""
    max_page_bytes = MAX_FILE_SIZE_BYTES // len(photo_paths) - PAGE_OVERHEAD_BYTES
    output = BytesIO()
    with pypdfium2.PdfDocument.new() as document:
        for path in photo_paths:
            add_jpeg_page(document, read_upright_jpeg(path, max_page_bytes))
        document.save(output)
    return output.getvalue()


def read_upright_jpeg(path: Path, max_size_bytes: int) -> bytes:
    with Image.open(path) as image:
        is_upright = image.getexif().get(ExifTags.Base.Orientation, 1) == 1
        if image.format == "JPEG" and image.mode == "RGB" and is_upright and path.stat().st_size <= max_size_bytes:
            return path.read_bytes()
        max_side = MAX_ENCODED_SIDE
        while len(jpeg := encode_jpeg(image, max_side)) > max_size_bytes:
            max_side = int(max_side * DOWNSCALE_FACTOR)
        return jpeg


def add_jpeg_page(document: pypdfium2.PdfDocument, jpeg: bytes) -> None:
    image = pypdfium2.PdfImage.new(document)
    image.load_jpeg(BytesIO(jpeg), inline=True)
    pixel_size = image.get_px_size()
    width, height = (side * A4_LONG_SIDE_POINTS / max(pixel_size) for side in pixel_size)
    image.set_matrix(pypdfium2.PdfMatrix().scale(width, height))
    page = document.new_page(width, height)
    page.insert_obj(image)
    page.gen_content()
