from uuid import UUID

from pydantic import AliasChoices, Field

from ajour.schemas.base import ApiModel


class MediaResponse(ApiModel):
    media_id: UUID = Field(validation_alias=AliasChoices("mediaId", "media_id", "id"))
    file_name: str
    mime: str
    size_bytes: int
    page_count: int | None
    has_thumbnail: bool
