from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, true
from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import Base, CompanyResource
from ajour.domain.documents import MediaVisibility


class Media(CompanyResource):
    """A stored file. Its bytes are in the media store under `content_key`."""

    __tablename__ = "media"
    __table_args__ = (
        Index(None, "company_id", "sha256"),
        Index(None, "visibility", "has_content"),
        Index(None, "uploader_id", "created_at"),
    )

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    visibility: Mapped[MediaVisibility] = mapped_column(default=MediaVisibility.UPLOADER)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    page_count: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    has_thumbnail: Mapped[bool]
    # False once the bytes of a removed file are deleted. The row stays, because other rows may refer to it.
    has_content: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime]

    @property
    def content_key(self) -> str:
        return f"{self.company_id}/{self.id}"

    @property
    def thumbnail_key(self) -> str:
        return f"{self.content_key}.thumbnail"


class UnreferencedFile(Base):
    """A key of the media store that no committed row refers to; see ajour.core.stored_files."""

    __tablename__ = "unreferenced_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    # When a file that is being written is discarded, unless its transaction has committed.
    expires_at: Mapped[datetime | None]
    # True once no row can come to refer to the file.
    is_discarded: Mapped[bool] = mapped_column(default=False)
