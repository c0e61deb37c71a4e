from uuid import uuid4

import pytest

from tests.support.notices import post_request


@pytest.fixture
def create_request(api, company, accountant):
    async def post_fields(**fields):
        return (await post_request(api(accountant), company, **fields)).json()["id"]

    return post_fields


@pytest.fixture
def send_files(connect_socket, factory, company, owner):
    """Send a message with one file for each of `contents`, and return the acknowledgement."""

    async def send_message(sender=owner, contents=(None,), file_name="Акт.pdf", **fields):
        uploads = [await factory.create_upload(company, sender, content, file_name) for content in contents]
        attachments = [{"mediaId": str(upload.id)} for upload in uploads]
        payload = {"companyId": str(company.id), "clientTempId": str(uuid4()), "attachments": attachments}
        return await (await connect_socket(sender)).call("message:send", payload | fields)

    return send_message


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
