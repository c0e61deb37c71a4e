from uuid import uuid4

import pytest

from ajour.core.chat.send_queue import SendQueue
from ajour.db.messages import Message
from ajour.schemas.chat import SendMessageRequest
from tests.support.sample_files import build_image


@pytest.fixture
def send_uploads(services, database, clock, company, owner):
    """Sends a message with `uploads` a second after the previous one, and returns its attachments."""

    async def send_request(uploads, *, sender=owner, doc_type=None, **fields):
        clock.advance_time(seconds=1)
        files = [{"media_id": upload.id, "doc_type": doc_type} for upload in uploads]
        request = SendMessageRequest(
            company_id=uploads[0].company_id, client_temp_id=uuid4().hex, attachments=files, **fields
        )
        message = await SendQueue(services).submit_message(sender.id, request)
        return (await database.get_row(Message, message.id)).attachments

    return send_request


@pytest.fixture
def send_file(factory, send_uploads, company, owner):
    """Uploads and sends one file, with unique content by default, and returns its attachment."""

    async def upload_and_send(file_name="scan.jpg", *, content=None, sender=owner, company=company, **fields):
        upload = await factory.create_upload(company, sender, content or build_image(size=(16, 16)), file_name)
        [attachment] = await send_uploads([upload], sender=sender, **fields)
        return attachment

    return upload_and_send


@pytest.fixture
async def photos(factory, company, owner):
    landscape = await factory.create_upload(company, owner, build_image("JPEG", (400, 300)), "Акт.jpg")
    portrait = await factory.create_upload(company, owner, build_image("HEIF", (300, 400)), "page 2.heic")
    return [landscape, portrait]
