import pypdfium2
from PIL import ExifTags, Image

from ajour.domain.documents import MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES
from ajour.file_formats.photo_pdf import render_photo_pdf
from tests.support.sample_files import build_image


def test_upright_jpeg_is_embedded_without_recompression(tmp_path):
    path = tmp_path / "photo"
    path.write_bytes(build_image())
    assert path.read_bytes() in render_photo_pdf([path])


def test_rotated_photo_becomes_an_upright_page(tmp_path):
    photo = Image.new("RGB", (400, 300), "white")
    photo.paste("black", (0, 0, 100, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The left edge of the stored image is its top.
    photo.save(tmp_path / "photo", "JPEG", exif=exif)

    page = pypdfium2.PdfDocument(render_photo_pdf([tmp_path / "photo"]))[0].render().to_pil().convert("L")

    assert (page.getpixel((600, 10)), page.getpixel((10, 830))) == (0, 255)


def test_large_photos_fit_the_file_size_limit(tmp_path):
    path = tmp_path / "photo"
    path.write_bytes(build_image(size=(2200, 2000), quality=95))
    assert path.stat().st_size * MAX_FILE_COUNT > MAX_FILE_SIZE_BYTES
    assert len(render_photo_pdf([path] * MAX_FILE_COUNT)) <= MAX_FILE_SIZE_BYTES
