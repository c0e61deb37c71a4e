import unicodedata
from io import BytesIO
from urllib.parse import quote

import pytest
from PIL import ExifTags, Image

from ajour.db.media import Media
from ajour.domain.companies import CompanyState
from ajour.domain.documents import MAX_FILE_SIZE_BYTES, UPLOAD_QUOTA_BYTES, UPLOAD_QUOTA_WINDOW
from ajour.domain.errors import AppError
from tests.support.responses import get_status_and_code
from tests.support.sample_files import build_image, build_pdf

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
CHUNK_SIZE_BYTES = 1024 * 1024
CYRILLIC_NAME = "Счёт №5 (май) 100%.pdf"


class CountingBody:
    """A multipart body without a Content-Length that counts how much of it was read."""

    def __init__(self, chunk_count):
        self.chunk_count = chunk_count
        self.read_chunk_count = 0

    async def __aiter__(self):
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="scan.pdf"\r\n\r\n'
        while self.read_chunk_count < self.chunk_count:
            self.read_chunk_count += 1
            yield bytes(CHUNK_SIZE_BYTES)
        yield b"\r\n--b--\r\n"


def build_file(file_format):
    return build_pdf(page_count=3) if file_format == "PDF" else build_image(file_format)


def build_rotated_image(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return build_image(image_format, (400, 300), exif=exif.tobytes())


@pytest.fixture
def upload_file(api, company, owner):
    async def post_file(content, file_name="scan.pdf"):
        return await api(owner).post(f"/media?companyId={company.id}", files={"file": (file_name, content)})

    return post_file


@pytest.fixture
def fetch_thumbnail(api, owner, upload_file):
    async def upload_and_fetch(content):
        media_id = (await upload_file(content)).json()["mediaId"]
        return Image.open(BytesIO((await api(owner).get(f"/media/{media_id}/thumbnail")).content))

    return upload_and_fetch


async def test_download_returns_the_uploaded_bytes(api, owner, upload_file):
    content = build_pdf()
    media = (await upload_file(content)).json()
    response = await api(owner).get(f"/media/{media['mediaId']}")
    assert (response.content, response.headers["Content-Type"]) == (content, "application/pdf")


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_download_that_the_store_cannot_read_is_unavailable(api, services, factory, company, owner, suffix):
    upload = await factory.create_upload(company, owner)
    for key in (upload.content_key, upload.thumbnail_key):
        await services.media_store.delete_file(key)
    assert get_status_and_code(await api(owner).get(f"/media/{upload.id}{suffix}")) == (503, "server_unavailable")


async def test_details_have_the_page_count(api, owner, upload_file):
    media = (await upload_file(build_pdf(page_count=3))).json()
    assert (await api(owner).get(f"/media/{media['mediaId']}/details")).json()["pageCount"] == 3


async def test_protected_pdf_is_stored_without_a_page_count(upload_file):
    response = await upload_file(build_pdf(password="1234"))
    assert (response.status_code, response.json()["pageCount"], response.json()["hasThumbnail"]) == (201, None, False)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_thumbnail_of_a_rotated_photo_is_upright(fetch_thumbnail, image_format):
    assert (await fetch_thumbnail(build_rotated_image(image_format))).size == (300, 400)


@pytest.mark.parametrize(("mode", "color", "expected_gray"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 0x4000, 64)])
async def test_thumbnail_shows_the_tone_of_a_png(fetch_thumbnail, mode, color, expected_gray):
    png = BytesIO()
    Image.new(mode, (2000, 2000), color).save(png, "PNG")
    assert (await fetch_thumbnail(png.getvalue())).convert("L").getpixel((0, 0)) == expected_gray


@pytest.mark.parametrize(
    ("file_format", "file_name", "expected_mime", "expected_name"),
    [
        ("HEIF", "scan.jpg", "image/heic", "scan.heic"),
        ("PNG", "scan.pdf", "image/png", "scan.png"),
        ("JPEG", "scan.JPEG", "image/jpeg", "scan.JPEG"),
        ("PDF", "Акт 01.02.2027", "application/pdf", "Акт 01.02.2027.pdf"),
        ("PDF", "invoice.html", "application/pdf", "invoice.html.pdf"),
    ],
)
async def test_content_decides_the_type(upload_file, file_format, file_name, expected_mime, expected_name):
    media = (await upload_file(build_file(file_format), file_name)).json()
    assert (media["mime"], media["fileName"]) == (expected_mime, expected_name)


async def test_jpeg_that_mentions_pdf_in_a_comment_is_an_image(upload_file):
    response = await upload_file(build_image(comment="Exported from %PDF-1.7"))
    assert response.json()["mime"] == "image/jpeg"


@pytest.mark.parametrize("normal_form", ["NFC", "NFD"])
@pytest.mark.parametrize("encode_name", [str, quote])
async def test_file_name_is_stored_in_composed_form(api, owner, upload_file, normal_form, encode_name):
    media = (await upload_file(build_pdf(), encode_name(unicodedata.normalize(normal_form, CYRILLIC_NAME)))).json()
    response = await api(owner).get(f"/media/{media['mediaId']}")
    assert media["fileName"] == CYRILLIC_NAME
    assert response.headers["Content-Disposition"] == f"attachment; filename*=UTF-8''{quote(CYRILLIC_NAME)}"


@pytest.mark.parametrize("file_name", ["../../act.pdf", quote("C:\\Scans\\act.pdf")])
async def test_directory_is_stripped_from_the_file_name(upload_file, file_name):
    assert (await upload_file(build_pdf(), file_name)).json()["fileName"] == "act.pdf"


async def test_file_of_exactly_the_size_limit_is_stored(upload_file):
    response = await upload_file(build_pdf().ljust(MAX_FILE_SIZE_BYTES))
    assert (response.status_code, response.json()["sizeBytes"]) == (201, MAX_FILE_SIZE_BYTES)


async def test_file_one_byte_over_the_size_limit_is_refused(upload_file):
    assert get_status_and_code(await upload_file(build_pdf().ljust(MAX_FILE_SIZE_BYTES + 1))) == (413, "file_too_large")


async def test_streamed_body_is_not_read_past_the_size_limit(api, company, owner):
    body = CountingBody(chunk_count=100)
    response = await api(owner).post(f"/media?companyId={company.id}", content=body, headers=MULTIPART_HEADERS)
    assert (get_status_and_code(response), body.read_chunk_count) == ((413, "file_too_large"), 21)


async def test_empty_file_is_refused(upload_file):
    assert get_status_and_code(await upload_file(b"")) == (422, "file_empty")


@pytest.mark.parametrize("file_format", ["JPEG", "PNG", "HEIF", "PDF"])
@pytest.mark.parametrize("kept_fraction", [0.3, 0.9, 0.99])
async def test_truncated_file_is_refused(upload_file, database, file_format, kept_fraction):
    content = build_file(file_format)
    assert get_status_and_code(await upload_file(content[: int(len(content) * kept_fraction)])) == (422, "file_damaged")
    assert await database.list_rows(Media) == []


async def test_pdf_truncated_in_an_appended_revision_is_refused(upload_file):
    assert get_status_and_code(await upload_file(build_pdf() + b"12 0 obj\n<< /Type /Pa")) == (422, "file_damaged")


@pytest.mark.parametrize("content", [b"<html>Invoice</html>", b"PK\x03\x04" + bytes(64), build_image("GIF")], ids=len)
async def test_other_content_under_a_pdf_name_is_refused(upload_file, content):
    assert get_status_and_code(await upload_file(content)) == (422, "file_type_unsupported")


async def test_image_with_too_many_pixels_is_refused(upload_file):
    png = BytesIO()
    Image.new("1", (9000, 9000)).save(png, "PNG")
    assert get_status_and_code(await upload_file(png.getvalue())) == (422, "image_too_large")


async def test_body_without_a_file_is_refused(api, company, owner):
    response = await api(owner).post(f"/media?companyId={company.id}", data={"file": "text"})
    assert get_status_and_code(response) == (422, "invalid_input")


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(False, 401), (True, 404)])
async def test_access_is_checked_before_the_body_is_read(api, company, non_member, is_signed_in, expected_status):
    body = CountingBody(chunk_count=1)
    client = api(non_member if is_signed_in else None)
    response = await client.post(f"/media?companyId={company.id}", content=body, headers=MULTIPART_HEADERS)
    assert (response.status_code, body.read_chunk_count) == (expected_status, 0)


async def test_owner_of_a_pending_company_cannot_upload(upload_file, database, company):
    await database.update_row(company, state=CompanyState.PENDING)
    assert get_status_and_code(await upload_file(build_pdf())) == (409, "company_pending")


async def test_upload_count_has_a_quota(upload_file, monkeypatch):
    monkeypatch.setattr("ajour.core.media.UPLOAD_QUOTA_FILE_COUNT", 2)
    assert [(await upload_file(build_pdf())).status_code for _ in range(3)] == [201, 201, 409]


class TestReachedSizeQuota:
    @pytest.fixture(autouse=True)
    async def photos(self, factory, database, company, owner):
        uploads = [await factory.create_upload(company, owner, build_image()) for _ in range(2)]
        return [await database.update_row(upload, size_bytes=UPLOAD_QUOTA_BYTES // 2) for upload in uploads]

    async def test_upload_is_refused_before_its_body_is_read(self, api, company, owner):
        body = CountingBody(chunk_count=1)
        response = await api(owner).post(f"/media?companyId={company.id}", content=body, headers=MULTIPART_HEADERS)
        assert (get_status_and_code(response), body.read_chunk_count) == ((409, "upload_quota_reached"), 0)

    async def test_photos_are_not_merged(self, send_uploads, photos):
        with pytest.raises(AppError, match="upload_quota_reached"):
            await send_uploads(photos, merge_photos=True)

    async def test_stored_uploads_can_be_sent(self, send_uploads, photos):
        assert len(await send_uploads(photos)) == 2

    async def test_another_member_can_upload(self, api, company, accountant):
        response = await api(accountant).post(f"/media?companyId={company.id}", files={"file": build_pdf()})
        assert response.status_code == 201

    async def test_upload_succeeds_after_the_window(self, upload_file, clock):
        clock.now += UPLOAD_QUOTA_WINDOW
        assert (await upload_file(build_pdf())).status_code == 201


@pytest.mark.parametrize("suffix", ["", "/thumbnail", "/details"])
class TestMediaAccess:
    async def test_unattached_upload_is_hidden_from_the_team(self, api, factory, company, owner, accountant, suffix):
        upload = await factory.create_upload(company, owner)
        assert (await api(accountant).get(f"/media/{upload.id}{suffix}")).status_code == 404

    async def test_sent_file_is_readable_by_an_employee(self, api, send_file, client_employee, suffix):
        attachment = await send_file()
        assert (await api(client_employee).get(f"/media/{attachment.media_id}{suffix}")).status_code == 200

    async def test_confidential_file_is_forbidden_to_an_employee(self, api, send_file, client_employee, suffix):
        attachment = await send_file(is_confidential=True)
        assert (await api(client_employee).get(f"/media/{attachment.media_id}{suffix}")).status_code == 403

    async def test_sent_file_is_hidden_from_a_non_member(self, api, send_file, non_member, suffix):
        attachment = await send_file()
        assert (await api(non_member).get(f"/media/{attachment.media_id}{suffix}")).status_code == 404
