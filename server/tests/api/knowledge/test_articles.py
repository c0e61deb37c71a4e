from uuid import uuid4

import pytest

from ajour.core.knowledge.bundled_articles import install_articles, read_bundled_articles
from ajour.db.articles import Article
from ajour.domain.articles import MAX_BODY_LENGTH, MAX_LIBRARY_BYTES, ArticleCategory
from ajour.jobs import schedules
from ajour.main import build_app
from ajour.schemas.articles import ArticleSource
from dev.app import build_dev_services

ARTICLE_ID = uuid4()
ARTICLE_PATH = f"/articles/{ARTICLE_ID}"
SOURCE = {"category": "taxes", "title": "Патент", "bodyMarkdown": "Текст"}
TRANSLATION = {"englishTitle": "Patent", "englishBodyMarkdown": "Text"}


async def install_article(services, article_id=ARTICLE_ID, **values):
    await install_articles(services, {article_id: ArticleSource(**SOURCE | values)})


async def list_titles(client, language="ru"):
    response = await client.get("/articles", params={"language": language})
    return [item["title"] for item in response.json()["items"]]


async def test_start_installs_articles_in_both_languages(api, owner, database_url, gateway, tmp_path, monkeypatch):
    monkeypatch.setattr(schedules, "JOB_INTERVALS", {})
    app = build_app(build_dev_services(database_url, tmp_path, gateway))
    async with app.router.lifespan_context(app):
        russian_titles, english_titles = await list_titles(api(owner)), await list_titles(api(owner), "en")
    assert len(russian_titles) >= 20
    assert len({*russian_titles, *english_titles}) == 2 * len(russian_titles)


def test_every_category_has_bundled_articles():
    assert {source.category for source in read_bundled_articles().values()} == set(ArticleCategory)


async def test_user_without_company_reads_article_in_profile_language(api, factory, services):
    await install_article(services, **TRANSLATION)
    response = await api(await factory.create_user(language="en")).get(ARTICLE_PATH)
    assert (response.json()["title"], response.json()["bodyMarkdown"]) == ("Patent", "Text")


async def test_untranslated_article_falls_back_to_russian(api, owner, services):
    await install_article(services)
    assert await list_titles(api(owner), "en") == ["Патент"]


async def test_restart_keeps_update_time(services, database, clock):
    await install_article(services)
    installed_at = clock.now
    clock.advance_time(days=1)
    await install_article(services)
    assert (await database.get_row(Article, ARTICLE_ID)).updated_at == installed_at


async def test_upgrade_updates_unedited_article(api, owner, services):
    await install_article(services)
    await install_article(services, title="Новая редакция")
    assert await list_titles(api(owner)) == ["Новая редакция"]


async def test_upgrade_removes_article_whose_files_are_deleted(api, owner, services):
    await install_article(services)
    await install_article(services, uuid4(), title="Другая")
    assert await list_titles(api(owner)) == ["Другая"]


async def test_upgrade_keeps_manager_edit(api, manager, services):
    await install_article(services)
    await api(manager).put(ARTICLE_PATH, json=SOURCE | {"title": "Правка"})
    await install_article(services, title="Новая редакция")
    assert await list_titles(api(manager)) == ["Правка"]


async def test_upgrade_keeps_manager_article(api, manager, services):
    await api(manager).post("/articles", json=SOURCE | {"title": "Своя"})
    await install_article(services)
    assert sorted(await list_titles(api(manager))) == ["Патент", "Своя"]


async def test_upgrade_does_not_restore_deleted_article(api, manager, services):
    await install_article(services)
    await api(manager).delete(ARTICLE_PATH)
    await install_article(services, title="Новая редакция")
    assert await list_titles(api(manager)) == []


async def test_repeated_idempotency_key_creates_one_article(api, manager):
    for _ in range(2):
        await api(manager).post("/articles", json=SOURCE, headers={"Idempotency-Key": "key"})
    assert await list_titles(api(manager)) == ["Патент"]


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/articles"), ("PUT", "/articles/{}"), ("DELETE", "/articles/{}")]
)
async def test_accountant_cannot_change_articles(api, accountant, services, method, path):
    await install_article(services)
    response = await api(accountant).request(method, path.format(ARTICLE_ID), json=SOURCE | {"title": "Правка"})
    assert (response.status_code, await list_titles(api(accountant))) == (403, ["Патент"])


async def test_translation_without_body_is_rejected(api, manager):
    response = await api(manager).post("/articles", json=SOURCE | {"englishTitle": "Patent"})
    assert response.status_code == 422


async def test_article_beyond_library_size_is_rejected(api, manager, services):
    source = SOURCE | {"bodyMarkdown": "я" * MAX_BODY_LENGTH}
    article_count = MAX_LIBRARY_BYTES // (2 * MAX_BODY_LENGTH)
    await install_articles(services, {uuid4(): ArticleSource(**source) for _ in range(article_count)})
    response = await api(manager).post("/articles", json=source)
    assert response.json()["code"] == "knowledge_base_full"
    assert len(await list_titles(api(manager))) == article_count
