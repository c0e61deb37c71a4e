from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.locks import lock_key
from ajour.core.pagination import fetch_page
from ajour.db.articles import Article
from ajour.domain.articles import MAX_LIBRARY_BYTES
from ajour.domain.errors import ConflictError, NotFoundError
from ajour.domain.language import Language
from ajour.schemas.articles import ArticleResponse, ArticleSource
from ajour.schemas.base import Page, PageQuery

ARTICLES_LOCK_KEY = "articles"


async def list_articles(session: AsyncSession, query: PageQuery, language: Language) -> Page[ArticleResponse]:
    statement = select(Article).where(~Article.is_deleted)
    # Sorting by id keeps an article from changing pages when it is edited between two requests.
    page = await fetch_page(session, statement, query, sort_columns=[Article.id], is_descending=False)
    items = [build_article_response(article, language) for article in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


def build_article_response(article: Article, language: Language) -> ArticleResponse:
    response = ArticleResponse.model_validate(article)
    if language is Language.ENGLISH and article.english_title and article.english_body_markdown:
        response.title, response.body_markdown = article.english_title, article.english_body_markdown
    return response


async def get_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.get(Article, article_id)
    if article is None or article.is_deleted:
        raise NotFoundError("not_found", f"article_id={article_id} not found")
    return article


async def create_article(session: AsyncSession, article_id: UUID, source: ArticleSource, now: datetime) -> Article:
    return await session.get(Article, article_id) or await save_article(session, Article(id=article_id), source, now)


async def save_article(session: AsyncSession, article: Article, source: ArticleSource, now: datetime) -> Article:
    await lock_key(session, ARTICLES_LOCK_KEY)
    for name, value in source:
        setattr(article, name, value)
    article.is_bundled, article.updated_at = False, now
    session.add(article)
    library_bytes = await measure_library_bytes(session)
    if library_bytes > MAX_LIBRARY_BYTES:
        raise ConflictError("knowledge_base_full", f"library_bytes={library_bytes} exceeds {MAX_LIBRARY_BYTES}")
    return article


async def delete_article(session: AsyncSession, article_id: UUID) -> None:
    article = await get_article(session, article_id)
    article.is_bundled, article.is_deleted = False, True


async def measure_library_bytes(session: AsyncSession) -> int:
    """Return an upper bound on the size of all texts in one language."""
    article_bytes = func.greatest(
        func.octet_length(Article.title + Article.body_markdown),
        func.octet_length(Article.english_title + Article.english_body_markdown),
    )
    return await session.scalar(select(func.sum(article_bytes)).where(~Article.is_deleted)) or 0
