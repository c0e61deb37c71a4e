import re

import pytest
from sqlalchemy import make_url, select

from ajour.config import Settings
from ajour.db.engine import create_engine
from ajour.main import read_settings
from dev.databases import SERVER_DIRECTORY

EXAMPLE_VALUES = dict(re.findall(r"^(\w+)=(.*)$", (SERVER_DIRECTORY / ".env.example").read_text(), re.MULTILINE))


@pytest.fixture(autouse=True)
def set_example_environment(monkeypatch):
    for name, value in (EXAMPLE_VALUES | {"SECRET_KEY": "k" * 32}).items():
        monkeypatch.setenv(name, value)


def test_example_lists_every_setting():
    assert {name.upper() for name in Settings.model_fields} <= EXAMPLE_VALUES.keys()


def test_example_is_valid_once_it_has_a_secret_key():
    assert read_settings().media_s3_endpoint_url is None


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "", "SECRET_KEY: Field required"),
        ("SECRET_KEY", "short", "SECRET_KEY: .* at least 32"),
        ("DATABASE_URL", "ajour", "DATABASE_URL: .* postgresql://"),
        ("REDIS_URL", "cache:6379", "REDIS_URL: .* scheme"),
        ("MEDIA_S3_BUCKET", "ajour", "needs MEDIA_S3_ENDPOINT_URL, MEDIA_S3_ACCESS_KEY, MEDIA_S3_SECRET_KEY"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=expected_message):
        read_settings()


async def test_database_url_accepts_the_sslmode_parameter(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_engine(url.render_as_string(hide_password=False))
    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1
    await engine.dispose()
