from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from ajour.api.dependencies import AppServices, CurrentUser, DatabaseSession
from ajour.api.files import DOWNLOAD_ROUTE, UPLOAD_BODY, read_upload, stream_stored_file
from ajour.core.access import get_company_access
from ajour.core.media import enforce_upload_quota, get_media, store_media
from ajour.db.engine import release_connection
from ajour.domain.documents import normalize_file_name
from ajour.domain.errors import NotFoundError
from ajour.domain.roles import Permission
from ajour.schemas.media import MediaResponse

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201, openapi_extra=UPLOAD_BODY)
async def upload_media(
    company_id: Annotated[UUID, Query(alias="companyId")],
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    services: AppServices,
) -> MediaResponse:
    access = await get_company_access(session, company_id, user, Permission.MEMBER)
    # Anyone can register a pending company, which must not give them free storage.
    if not access.has_permission(Permission.TEAM):
        access.require_active_company()
    await enforce_upload_quota(session, user.id, services.get_time())
    await release_connection(session)
    async with read_upload(request) as upload:
        file_name = normalize_file_name(upload.filename or "")
        media = await store_media(
            services, upload.file, file_name=file_name, company_id=company_id, uploader_id=user.id
        )
    return MediaResponse.model_validate(media)


@router.get("/media/{media_id}", **DOWNLOAD_ROUTE)
async def download_media(
    media_id: UUID, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> Response:
    media = await get_media(session, media_id, user)
    await release_connection(session)
    response = await stream_stored_file(
        services.media_store, media.content_key, mime=media.mime, file_name=media.file_name
    )
    response.headers["Content-Length"] = str(media.size_bytes)
    return response


@router.get("/media/{media_id}/details")
async def get_media_details(media_id: UUID, user: CurrentUser, session: DatabaseSession) -> MediaResponse:
    return MediaResponse.model_validate(await get_media(session, media_id, user))


@router.get("/media/{media_id}/thumbnail", **DOWNLOAD_ROUTE)
async def download_thumbnail(
    media_id: UUID, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> Response:
    media = await get_media(session, media_id, user)
    if not media.has_thumbnail:
        raise NotFoundError("not_found", f"media_id={media_id} has no thumbnail")
    await release_connection(session)
    return await stream_stored_file(
        services.media_store, media.thumbnail_key, mime="image/jpeg", file_name="thumbnail.jpg"
    )
