"""A user's own name, language, push token and photo."""

from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.services import Services
from ajour.core.stored_files import discard_file, save_files
from ajour.db.users import AuthSession, User
from ajour.domain.documents import PDF_MIME
from ajour.domain.errors import InvalidInputError, NotFoundError
from ajour.file_formats.inspection import inspect_file
from ajour.gateways.worker_process import read_in_worker
from ajour.schemas.users import ProfileResponse, ProfileUpdate, UserResponse


def build_profile_response(auth_session: AuthSession) -> ProfileResponse:
    return ProfileResponse(**dict(UserResponse.model_validate(auth_session.user)), push_token=auth_session.push_token)


async def update_profile(session: AsyncSession, auth_session: AuthSession, changes: ProfileUpdate) -> None:
    user = auth_session.user
    user.display_name = changes.display_name or user.display_name
    user.language = changes.language or user.language
    if changes.push_token is not None:
        # A token addresses a device, so an earlier session on that device must stop receiving pushes.
        earlier_sessions = (AuthSession.push_token == changes.push_token) & (AuthSession.id != auth_session.id)
        await session.execute(update(AuthSession).where(earlier_sessions).values(push_token=None))
    if "push_token" in changes.model_fields_set:
        auth_session.push_token = changes.push_token


def get_photo_key(photo_id: UUID) -> str:
    return f"photos/{photo_id}"


async def require_current_photo(session: AsyncSession, user_id: UUID, photo_id: UUID) -> None:
    """The random `photo_id` is the access check: only responses that name the user carry it."""
    if await session.scalar(select(User.photo_media_id).where(User.id == user_id)) != photo_id:
        raise NotFoundError("not_found", f"photo_id={photo_id} not found")


async def store_photo(session: AsyncSession, services: Services, user: User, source: BinaryIO) -> None:
    """Replace the photo of `user` with an upright, downscaled JPEG of `source` without its metadata."""
    properties = await read_in_worker(inspect_file, source)
    if properties.mime == PDF_MIME or properties.thumbnail is None:
        raise InvalidInputError("photo_not_image", f"file has mime={properties.mime}, expected an image")
    photo_id = uuid4()
    await save_files(session, services, {get_photo_key(photo_id): BytesIO(properties.thumbnail)})
    await remove_photo(session, user)
    user.photo_media_id = photo_id


async def remove_photo(session: AsyncSession, user: User) -> None:
    """Hide the photo at once. The media clean-up job deletes its file."""
    # A concurrent upload may have replaced the photo since `user` was loaded.
    await session.refresh(user, ["photo_media_id"], with_for_update={"key_share": True})
    if user.photo_media_id is not None:
        discard_file(session, get_photo_key(user.photo_media_id))
    user.photo_media_id = None
