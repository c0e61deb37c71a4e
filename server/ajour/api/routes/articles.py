from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ajour.api.dependencies import CurrentManager, CurrentTime, CurrentUser, DatabaseSession, NewResourceId
from ajour.core.knowledge import articles
from ajour.domain.language import Language
from ajour.schemas.articles import ArticleQuery, ArticleResponse, ArticleSource
from ajour.schemas.base import Page

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
async def list_articles(
    query: Annotated[ArticleQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[ArticleResponse]:
    return await articles.list_articles(session, query, query.language or user.language)


@router.post("", status_code=201)
async def create_article(
    source: ArticleSource, user: CurrentManager, article_id: NewResourceId, session: DatabaseSession, now: CurrentTime
) -> ArticleResponse:
    article = await articles.create_article(session, article_id, source, now)
    await session.commit()
    return articles.build_article_response(article, user.language)


@router.get("/{article_id}")
async def get_article(
    article_id: UUID, user: CurrentUser, session: DatabaseSession, language: Language | None = None
) -> ArticleResponse:
    article = await articles.get_article(session, article_id)
    return articles.build_article_response(article, language or user.language)


@router.get("/{article_id}/source")
async def get_article_source(article_id: UUID, _user: CurrentManager, session: DatabaseSession) -> ArticleSource:
    return ArticleSource.model_validate(await articles.get_article(session, article_id))


@router.put("/{article_id}")
async def update_article(
    article_id: UUID, source: ArticleSource, user: CurrentManager, session: DatabaseSession, now: CurrentTime
) -> ArticleResponse:
    article = await articles.save_article(session, await articles.get_article(session, article_id), source, now)
    await session.commit()
    return articles.build_article_response(article, user.language)


@router.delete("/{article_id}", status_code=204)
async def delete_article(article_id: UUID, _user: CurrentManager, session: DatabaseSession) -> None:
    await articles.delete_article(session, article_id)
    await session.commit()
