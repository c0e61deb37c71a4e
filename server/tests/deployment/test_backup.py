"""deploy/backup and deploy/restore, from each kind of media store into the other."""

import os
import subprocess
from hashlib import sha256
from uuid import uuid4

import anyio
import pytest
from sqlalchemy import select

from ajour.db.base import Base
from ajour.db.engine import create_engine
from ajour.db.media import Media
from dev.databases import SERVER_DIRECTORY, drop_database, get_database_url
from dev.seed import seed_database
from tests.deployment.support import send_file
from tests.support.sample_files import build_image


def run_script(name, backup_directory, settings):
    command = [SERVER_DIRECTORY / "deploy" / name, backup_directory]
    return subprocess.run(command, env=os.environ | settings, capture_output=True, text=True, check=False)


def copy_installation(backup_directory, source_settings, target_settings):
    for name, settings in [("backup", source_settings), ("restore", target_settings)]:
        result = run_script(name, backup_directory, settings)
        assert result.returncode == 0, result.stderr


def replace_s3_with_directory(settings, directory):
    return (
        settings | {name: "" for name in settings if name.startswith("MEDIA_S3_")} | {"MEDIA_DIRECTORY": str(directory)}
    )


async def read_tables(database_url):
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        tables = {
            name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
            for name, table in Base.metadata.tables.items()
        }
    await engine.dispose()
    return tables


@pytest.fixture
async def empty_database_url():
    name = f"ajour_test_{uuid4().hex}"
    await anyio.run_process(
        ["createdb", "--maintenance-db", get_database_url("postgres"), "--encoding=UTF8", "--template=template0", name]
    )
    yield get_database_url(name)
    await drop_database(get_database_url(name))


async def test_restored_sample_data_has_every_row_and_file(
    services, settings, database, empty_database_url, create_s3_store, tmp_path
):
    await seed_database(services)
    target_store = create_s3_store()
    copy_installation(
        tmp_path / "backup",
        replace_s3_with_directory(settings, services.media_store.directory),
        settings | {"DATABASE_URL": empty_database_url, "MEDIA_S3_BUCKET": target_store.bucket},
    )
    assert await read_tables(empty_database_url) == await read_tables(settings["DATABASE_URL"])
    media_rows = await database.list_rows(Media)
    assert media_rows
    for media in media_rows:
        content = b"".join([chunk async for chunk in target_store.read_chunks(media.content_key)])
        assert sha256(content).hexdigest() == media.sha256


async def test_restored_server_accepts_the_same_token_and_serves_the_file(
    start_server, open_client, open_socket, settings, empty_database_url, tmp_path, company, owner
):
    server, content = await start_server(), build_image()
    media_id = await send_file(open_client(server, owner), await open_socket(server, owner), company, content)
    target_settings = replace_s3_with_directory(settings, tmp_path / "media") | {"DATABASE_URL": empty_database_url}
    copy_installation(tmp_path / "backup", settings, target_settings)
    restored_server = await start_server(**target_settings)
    assert (await open_client(restored_server, owner).get(f"/media/{media_id}")).content == content


def test_restore_refuses_a_database_that_has_tables(settings, tmp_path):
    run_script("backup", tmp_path / "backup", settings)
    result = run_script("restore", tmp_path / "backup", settings)
    assert result.returncode == 1
    assert "is not empty" in result.stderr


def test_restore_refuses_a_backup_that_failed(settings, empty_database_url, tmp_path):
    broken_settings = replace_s3_with_directory(settings, tmp_path / "absent")
    assert run_script("backup", tmp_path / "backup", broken_settings).returncode != 0
    result = run_script("restore", tmp_path / "backup", settings | {"DATABASE_URL": empty_database_url})
    assert result.returncode == 1
    assert "not a complete backup" in result.stderr


def test_backup_refuses_an_existing_directory(settings, tmp_path):
    assert run_script("backup", tmp_path, settings).returncode == 1
    assert list(tmp_path.iterdir()) == []
