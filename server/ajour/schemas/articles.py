from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ajour.domain.articles import MAX_BODY_LENGTH, ArticleCategory
from ajour.domain.language import Language
from ajour.schemas.base import ApiModel, PageQuery, ShortText

ArticleBody = Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class ArticleQuery(PageQuery):
    language: Language | None = Field(default=None, description="Defaults to the language of the user's profile.")


class ArticleSource(ApiModel):
    """What a manager edits: the Russian text and its optional English translation."""

    category: ArticleCategory
    title: ShortText
    body_markdown: ArticleBody
    english_title: ShortText | None = None
    english_body_markdown: ArticleBody | None = None

    @model_validator(mode="after")
    def validate_translation(self) -> Self:
        if (self.english_title is None) != (self.english_body_markdown is None):
            raise ValueError("englishTitle and englishBodyMarkdown must be given together")
        return self


class ArticleResponse(ApiModel):
    """An article in one language: the requested one, or Russian if it has no translation."""

    id: UUID
    category: ArticleCategory
    title: str
    body_markdown: str
    updated_at: datetime
