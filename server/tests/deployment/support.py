import asyncio
import random
from contextlib import suppress

from ajour.domain.documents import MAX_FILE_SIZE_BYTES
from tests.support.chat import send_message
from tests.support.sample_files import build_image
from tests.support.server_process import find_free_port


def build_largest_file():
    """A photo of exactly MAX_FILE_SIZE_BYTES, padded with incompressible bytes."""
    image = build_image()
    return image + random.Random(0).randbytes(MAX_FILE_SIZE_BYTES - len(image))


async def post_file(client, company, content, file_name="photo.jpg"):
    return await client.post("/media", params={"companyId": str(company.id)}, files={"file": (file_name, content)})


async def send_file(client, socket, company, content):
    """Upload `content`, attach it to a message, and return its media id."""
    media_id = (await post_file(client, company, content)).raise_for_status().json()["mediaId"]
    acknowledgement = await send_message(socket, company, attachments=[{"mediaId": media_id, "docType": "invoice"}])
    assert "message" in acknowledgement, acknowledgement
    return media_id


class TcpRelay:
    """Forwards a loopback port to `target_port` while it is started."""

    def __init__(self, target_port):
        self.target_port = target_port
        self.port = find_free_port()
        self.writers = []

    async def start_forwarding(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)

    def stop_forwarding(self):
        self.server.close()
        for writer in self.writers:
            writer.close()

    async def forward_connection(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection("127.0.0.1", self.target_port)
        self.writers += [client_writer, target_writer]
        await asyncio.gather(copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(64 * 1024):
            writer.write(chunk)
    writer.close()
