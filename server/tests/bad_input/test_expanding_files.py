"""Small uploads that expand to a gigabyte or more."""

import struct
import sys
import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from ajour.domain.errors import AppError
from ajour.file_formats.inspection import MAX_PIXEL_COUNT
from ajour.file_formats.payroll.entry_template import render_entry_template
from ajour.file_formats.payroll.entry_workbook import read_entry_workbook
from ajour.gateways.worker_process import run_in_worker
from tests.support.responses import get_status_and_code

MEBIBYTE = 1024 * 1024
SHEET_PATH = "xl/worksheets/sheet1.xml"


def compress_zeros(size_bytes):
    """Return a zlib stream of zero bytes. It repeats one compressed block, so any size is built at once."""
    compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS)
    block = compressor.compress(bytes(MEBIBYTE)) + compressor.flush(zlib.Z_FULL_FLUSH)
    last_block = compressor.compress(bytes(size_bytes % MEBIBYTE)) + compressor.flush()
    adler32 = struct.pack(">HH", size_bytes % 65521, 1)
    return b"\x78\x9c" + block * (size_bytes // MEBIBYTE) + last_block + adler32


def build_transparent_png(width, height, extra_chunks=()):
    chunks = [
        b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 6, 0, 0, 0),
        *extra_chunks,
        b"IDAT" + compress_zeros((width * 4 + 1) * height),
        b"IEND",
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk)) for chunk in chunks
    )


def build_pdf_with_content(compressed_content):
    return b"""%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R>> endobj
4 0 obj <</Filter /FlateDecode /Length %d>> stream
%b
endstream endobj
trailer <</Root 1 0 R>>
%%%%EOF""" % (len(compressed_content), compressed_content)


def build_workbook_with_sheet(sheet_xml):
    output = BytesIO()
    with ZipFile(BytesIO(render_entry_template())) as template, ZipFile(output, "w", ZIP_DEFLATED) as workbook:
        for name in template.namelist():
            workbook.writestr(name, sheet_xml if name == SHEET_PATH else template.read(name))
    return output.getvalue()


@pytest.fixture
def upload_file(api, company, owner):
    async def post_file(content, path="/media"):
        return await api(owner).post(path, params={"companyId": str(company.id)}, files={"file": ("file", content)})

    return post_file


@pytest.mark.parametrize("path", ["/media", "/me/photo"])
async def test_pixel_bomb_is_refused(upload_file, path):
    response = await upload_file(build_transparent_png(30_000, 30_000), path)
    assert get_status_and_code(response) == (422, "image_too_large")


async def test_png_with_an_expanding_text_chunk_is_refused(upload_file):
    response = await upload_file(build_transparent_png(1, 1, [b"zTXtComment\0\0" + compress_zeros(2048 * MEBIBYTE)]))
    assert get_status_and_code(response) == (422, "file_damaged")


async def test_largest_allowed_image_fits_the_memory_limit(upload_file):
    response = await upload_file(build_transparent_png(8000, MAX_PIXEL_COUNT // 8000))
    assert response.status_code == 201


async def test_pdf_with_a_small_compressed_page_is_stored(upload_file):
    assert (await upload_file(build_pdf_with_content(compress_zeros(MEBIBYTE)))).status_code == 201


@pytest.mark.skipif(sys.platform != "linux", reason="the memory limit of a worker needs Linux")
async def test_pdf_that_expands_past_the_memory_limit_is_refused(upload_file):
    response = await upload_file(build_pdf_with_content(compress_zeros(2048 * MEBIBYTE)))
    assert get_status_and_code(response) == (422, "file_processing_failed")
    assert "TimeoutError" not in response.json()["message"]


async def test_workbook_with_expanding_xml_entities_is_refused(tmp_path):
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    path = tmp_path / "entries.xlsx"
    path.write_bytes(build_workbook_with_sheet(f'<!DOCTYPE a [<!ENTITY e0 "x">{entities}]><a>&e10;</a>'))
    with pytest.raises(AppError, match="workbook_invalid"):
        await run_in_worker(read_entry_workbook, path)
