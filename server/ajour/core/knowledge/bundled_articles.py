"""The articles that ship with the server: ajour/articles/<category>/<name>.<language>.md, each starting "# Title"."""

from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import delete, tuple_
from sqlalchemy.dialects.postgresql import insert

from ajour.core.knowledge.articles import ARTICLES_LOCK_KEY
from ajour.core.locks import lock_key
from ajour.core.services import Services
from ajour.db.articles import Article
from ajour.domain.articles import ArticleCategory
from ajour.schemas.articles import ArticleSource

ARTICLES_DIRECTORY = Path(__file__).parents[2] / "articles"


def read_bundled_articles() -> dict[UUID, ArticleSource]:
    """Return the articles by id. The id depends only on the file name, so a file can move to another category."""
    sources = {}
    for path in ARTICLES_DIRECTORY.glob("*/*.ru.md"):
        name = path.name.removesuffix(".ru.md")
        title, body = read_markdown_file(path)
        english_title, english_body = read_markdown_file(path.with_name(f"{name}.en.md"))
        sources[uuid5(NAMESPACE_URL, f"ajour:article:{name}")] = ArticleSource(
            category=ArticleCategory(path.parent.name),
            title=title,
            body_markdown=body,
            english_title=english_title,
            english_body_markdown=english_body,
        )
    return sources


def read_markdown_file(path: Path) -> tuple[str, str]:
    heading, _, body = path.read_text(encoding="utf-8").partition("\n")
    return heading.removeprefix("# "), body


async def install_articles(services: Services, sources: dict[UUID, ArticleSource]) -> None:
    """Make the bundled rows equal to `sources`. Rows that a manager created, edited or deleted are left as they are."""
    now = services.get_time()
    rows = [
        {**dict(source), "id": article_id, "is_bundled": True, "updated_at": now}
        for article_id, source in sources.items()
    ]
    statement = insert(Article)
    names = list(ArticleSource.model_fields)
    stored_content = tuple_(*(getattr(Article, name) for name in names))
    new_content = tuple_(*(statement.excluded[name] for name in names))
    upsert = statement.on_conflict_do_update(
        index_elements=[Article.id],
        set_={name: statement.excluded[name] for name in [*names, "updated_at"]},
        where=Article.is_bundled & stored_content.is_distinct_from(new_content),
    )
    async with services.open_session() as session:
        await lock_key(session, ARTICLES_LOCK_KEY)
        await session.execute(upsert, rows)
        await session.execute(delete(Article).where(Article.is_bundled, Article.id.not_in(list(sources))))
        await session.commit()
