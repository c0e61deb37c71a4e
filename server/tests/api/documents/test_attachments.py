import asyncio

import pypdfium2
import pytest

from ajour.db.attachments import Attachment
from ajour.db.media import Media
from ajour.domain.documents import DocType, ReviewState
from ajour.domain.errors import AppError
from tests.support.chat import send_message
from tests.support.sample_files import build_pdf
from tests.support.workers import occupy_workers, wait_for_queued_worker_call

PDF = build_pdf()


async def return_attachment(database, attachment, **values):
    await database.update_row(attachment, review_state=ReviewState.RETURNED, return_reason="Blurred", **values)


async def test_file_of_a_client_awaits_review(send_file):
    assert (await send_file()).review_state is ReviewState.RECEIVED


async def test_file_of_the_team_needs_no_review(send_file, accountant):
    assert (await send_file(sender=accountant)).review_state is ReviewState.ACCEPTED


async def test_document_date_is_today_in_the_company_time_zone(send_file, clock):
    clock.advance_time(hours=12, minutes=30)
    assert (await send_file()).document_date.isoformat() == "2027-01-12"


async def test_upload_of_another_user_cannot_be_attached(factory, send_uploads, company, accountant):
    with pytest.raises(AppError, match="upload_not_found"):
        await send_uploads([await factory.create_upload(company, accountant)])


async def test_upload_cannot_be_attached_twice(send_uploads, photos):
    with pytest.raises(AppError, match="upload_not_found"):
        await send_uploads([photos[0], photos[0]])


async def test_merged_photos_become_the_pages_of_one_pdf(api, send_uploads, photos, client_employee):
    [attachment] = await send_uploads(photos, merge_photos=True, doc_type="act")
    pdf = pypdfium2.PdfDocument((await api(client_employee).get(f"/media/{attachment.media_id}")).content)
    assert (attachment.file_name, attachment.doc_type, attachment.page_count) == ("Акт.pdf", DocType.ACT, 2)
    assert [page.get_size() for page in pdf] == [(842, 631.5), (631.5, 842)]


async def test_merging_leaves_a_pdf_separate(factory, send_uploads, photos, company, owner):
    pdf = await factory.create_upload(company, owner, PDF, "invoice.pdf")
    attachments = await send_uploads([photos[0], pdf, photos[1]], merge_photos=True)
    assert [attachment.file_name for attachment in attachments] == ["Акт.pdf", "invoice.pdf"]


async def test_merged_pdf_of_a_confidential_message_is_confidential(api, send_uploads, photos, client_employee):
    [attachment] = await send_uploads(photos, merge_photos=True, is_confidential=True)
    assert (await api(client_employee).get(f"/media/{attachment.media_id}")).status_code == 403


async def test_company_accepts_messages_while_photos_are_merged(connect_socket, company, owner, photos):
    socket = await connect_socket(owner)
    files = [{"mediaId": photo.id} for photo in photos]
    async with occupy_workers():
        merged_send = asyncio.create_task(send_message(socket, company, attachments=files, mergePhotos=True))
        await wait_for_queued_worker_call()
        assert "message" in await send_message(socket, company)
    assert len((await merged_send)["message"]["attachments"]) == 1


async def test_repeated_send_does_not_merge_the_photos_again(connect_socket, database, company, owner, photos):
    socket = await connect_socket(owner)
    files = [{"mediaId": photo.id} for photo in photos]
    for _ in range(2):
        await send_message(socket, company, clientTempId="t1", attachments=files, mergePhotos=True)
    assert len(await database.list_rows(Media, Media.mime == "application/pdf")) == 1


async def test_identical_file_is_flagged_as_a_duplicate(send_file):
    original = await send_file(content=PDF)
    copy = await send_file("renamed.pdf", content=PDF)
    assert (original.duplicate_of_id, copy.duplicate_of_id) == (None, original.id)


async def test_identical_files_in_one_message_are_flagged(factory, send_uploads, company, owner):
    original, copy = await send_uploads([await factory.create_upload(company, owner, PDF) for _ in range(2)])
    assert copy.duplicate_of_id == original.id


async def test_duplicate_flag_does_not_reveal_a_confidential_file(send_file, client_employee):
    await send_file(content=PDF, is_confidential=True)
    assert (await send_file(content=PDF, sender=client_employee)).duplicate_of_id is None


async def test_file_of_another_company_is_not_a_duplicate(factory, send_file, manager):
    await send_file(content=PDF, sender=manager, company=await factory.create_company())
    assert (await send_file(content=PDF)).duplicate_of_id is None


async def test_resent_file_replaces_the_returned_one_and_takes_its_details(send_file, database):
    returned = await send_file(doc_type="act")
    await return_attachment(database, returned, counterparty="КлинПро")
    replacement = await send_file(replaces_attachment_id=returned.id)
    assert (await database.get_row(Attachment, returned.id)).is_replaced
    assert (replacement.doc_type, replacement.counterparty) == (DocType.ACT, "КлинПро")


async def test_resent_file_is_delivered_after_the_original_was_removed(api, send_file, accountant):
    original = await send_file()
    await api(accountant).delete(f"/attachments/{original.id}")
    assert (await send_file("new.jpg", replaces_attachment_id=original.id)).file_name == "new.jpg"


async def test_resent_file_inherits_the_confidential_mark(send_file, database):
    returned = await send_file(is_confidential=True)
    await return_attachment(database, returned)
    assert (await send_file(replaces_attachment_id=returned.id)).is_confidential


async def test_employee_cannot_replace_a_confidential_document(send_file, database, client_employee):
    returned = await send_file(is_confidential=True)
    await return_attachment(database, returned)
    with pytest.raises(AppError, match="confidential_required"):
        await send_file(sender=client_employee, replaces_attachment_id=returned.id)
