import pytest

from tests.support.chat import send_message
from tests.support.notices import post_request


@pytest.fixture
def create_request(api, company, accountant):
    async def post_fields(**fields):
        return (await post_request(api(accountant), company, **fields)).json()["id"]

    return post_fields


@pytest.fixture
def send_files(connect_socket, factory, company, owner):
    """Send a message with one file for each of `contents`, and return the acknowledgement."""

    async def upload_and_send(sender=owner, contents=(None,), file_name="Акт.pdf", **fields):
        uploads = [await factory.create_upload(company, sender, content, file_name) for content in contents]
        attachments = [{"mediaId": str(upload.id)} for upload in uploads]
        payload = {"body": "", "attachments": attachments} | fields
        return await send_message(await connect_socket(sender), company, **payload)

    return upload_and_send


@pytest.fixture
def send_document(send_files):
    async def send_one_file(**fields):
        return (await send_files(**fields))["message"]["attachments"][0]

    return send_one_file


@pytest.fixture
def review_document(api, accountant):
    """Accept `attachment`, or return it with `reason`."""

    async def patch_attachment(attachment, reason=None, **fields):
        body = {"reviewState": "returned" if reason else "accepted", "returnReason": reason} | fields
        (await api(accountant).patch(f"/attachments/{attachment['id']}", json=body)).raise_for_status()

    return patch_attachment
