from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ajour.db.base import Base
from ajour.domain.articles import ArticleCategory


class Article(Base):
    """An article in Russian, with an optional English translation."""

    __tablename__ = "articles"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[ArticleCategory]
    title: Mapped[str]
    body_markdown: Mapped[str]
    english_title: Mapped[str | None]
    english_body_markdown: Mapped[str | None]
    # True while the row follows its Markdown files. A manager's edit or deletion clears it.
    is_bundled: Mapped[bool] = mapped_column(default=False)
    # The row of a deleted article stays, so that its files are not installed again.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
