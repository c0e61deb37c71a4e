"""Valid files with random bytes changed. Any error but an AppError would reach the app as a server error."""

import os
from random import Random

import pytest
from PIL import ExifTags, Image

from ajour.domain.errors import AppError
from ajour.file_formats.bank.statement_reader import read_statement
from ajour.file_formats.inspection import inspect_file
from ajour.file_formats.payroll.entry_workbook import read_entry_workbook
from tests.access.payloads import STATEMENT_FILE, WORKBOOK_FILE
from tests.support.sample_files import build_image, build_pdf

SEED = int(os.environ.get("FUZZ_SEED", "1"))
VARIANT_COUNT = int(os.environ.get("FUZZ_FILE_COUNT", "200"))


def build_photo(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera", ExifTags.Base.XResolution: 72})
    return build_image(image_format, size=(16, 8), exif=exif.tobytes())


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("read_file", "content"),
    [
        *(pytest.param(inspect_file, build_photo(name), id=name) for name in ("JPEG", "PNG", "HEIF")),
        pytest.param(inspect_file, build_pdf(), id="PDF"),
        pytest.param(read_statement, STATEMENT_FILE, id="statement"),
        pytest.param(read_entry_workbook, WORKBOOK_FILE, id="workbook"),
    ],
)
def test_damaged_file_is_read_or_refused(tmp_path, read_file, content):
    random, path, refusal_count = Random(SEED), tmp_path / "upload", 0
    for _ in range(VARIANT_COUNT):
        damaged_content = bytearray(content)
        for index in random.sample(range(len(content)), random.randint(1, 3)):
            damaged_content[index] = random.choice([random.randrange(16), random.randrange(256), ord("0")])
        path.write_bytes(damaged_content)
        try:
            read_file(path)
        except AppError:
            refusal_count += 1
    assert refusal_count > 0
