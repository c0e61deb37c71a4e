"""Joins the photos of a message into one PDF. It takes seconds, so it runs before the company is locked."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import anyio
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.chat.sending import find_sent_message
from ajour.core.media import select_own_uploads, store_media
from ajour.core.services import Services
from ajour.db.engine import release_connection
from ajour.db.media import Media
from ajour.domain.documents import PDF_MIME
from ajour.file_formats.photo_pdf import render_photo_pdf
from ajour.gateways.worker_process import run_in_worker
from ajour.schemas.attachments import AttachmentInput
from ajour.schemas.chat import SendMessageRequest


async def merge_photos(
    session: AsyncSession, services: Services, access: CompanyAccess, request: SendMessageRequest
) -> SendMessageRequest:
    """Return `request` with a new upload in the position of its first photo. The unattached photos expire."""
    if await find_sent_message(session, access, request.client_temp_id):
        return request
    access.require_active_company()
    media_ids = [file.media_id for file in request.attachments]
    uploads = await session.scalars(select_own_uploads(access).where(Media.id.in_(media_ids), Media.mime != PDF_MIME))
    photos = sorted(uploads, key=lambda photo: media_ids.index(photo.id))
    if len(photos) < 2:
        return request
    await release_connection(session)
    document = await store_photo_pdf(services, photos)
    index = media_ids.index(photos[0].id)
    photo_ids = {photo.id for photo in photos}
    files = [file for file in request.attachments if file.media_id not in photo_ids]
    files.insert(index, AttachmentInput(media_id=document.id, doc_type=request.attachments[index].doc_type))
    return request.model_copy(update={"attachments": files})


async def store_photo_pdf(services: Services, photos: list[Media]) -> Media:
    with TemporaryDirectory() as directory:
        photo_paths = [Path(directory, str(photo.id)) for photo in photos]
        for photo, path in zip(photos, photo_paths, strict=True):
            async with await anyio.open_file(path, "wb") as file:
                async for chunk in services.media_store.read_chunks(photo.content_key):
                    await file.write(chunk)
        pdf = await run_in_worker(render_photo_pdf, photo_paths)
    first_photo = photos[0]
    return await store_media(
        services,
        BytesIO(pdf),
        file_name=first_photo.file_name,
        company_id=first_photo.company_id,
        uploader_id=first_photo.uploader_id,
    )
