import asyncio
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import DBAPIError

from ajour.core.stored_files import COMMIT_TIMEOUT, save_files
from ajour.db.media import Media
from ajour.domain.errors import AppError
from ajour.gateways.media_store import DirectoryMediaStore
from ajour.jobs.bot_worker import run_queued_bot_jobs
from ajour.jobs.media_cleanup import delete_unused_media
from tests.support.payroll import PayrollClient, build_vacation, queue_bot_job
from tests.support.sample_files import build_image
from tests.support.snapshots import restore_snapshot, take_snapshot

FILES = {"file": ("photo.jpg", build_image(size=(16, 16)))}


@pytest.fixture(autouse=True)
def use_empty_media_store(services, monkeypatch, tmp_path):
    monkeypatch.setitem(vars(services), "media_store", DirectoryMediaStore(tmp_path))


@pytest.fixture
def run_cleanup(services, clock):
    async def run_after_timeout():
        clock.now += COMMIT_TIMEOUT
        await delete_unused_media(services)

    return run_after_timeout


def count_files(services):
    return sum(path.is_file() for path in services.media_store.directory.rglob("*"))


def list_stored_files(services, media):
    return list(services.media_store.directory.glob(f"{media.content_key}*"))


async def test_cleanup_deletes_an_upload_that_stayed_unattached(services, clock, send_uploads, photos):
    clock.advance_time(hours=25)
    await delete_unused_media(services)
    assert list_stored_files(services, photos[0]) == []
    with pytest.raises(AppError, match="upload_not_found"):
        await send_uploads(photos)


async def test_cleanup_keeps_a_recent_upload(services, clock, send_uploads, photos):
    clock.advance_time(hours=23)
    await delete_unused_media(services)
    assert len(await send_uploads(photos)) == 2


async def test_cleanup_keeps_a_merged_pdf_and_deletes_its_photos(services, clock, send_uploads, photos):
    [attachment] = await send_uploads(photos, merge_photos=True)
    clock.advance_time(days=30)
    await delete_unused_media(services)
    assert [len(list_stored_files(services, media)) for media in (attachment.media, *photos)] == [2, 0, 0]


async def test_cleanup_deletes_a_file_that_the_team_removed(api, services, send_file, accountant):
    attachment = await send_file()
    await api(accountant).delete(f"/attachments/{attachment.id}")
    await delete_unused_media(services)
    assert list_stored_files(services, attachment.media) == []


@pytest.mark.parametrize(("path", "table_name", "file_count"), [("/media", "media", 2), ("/me/photo", "users", 1)])
async def test_upload_whose_commit_failed_is_deleted(
    api, services, database, run_cleanup, company, owner, path, table_name, file_count
):
    async with database.fail_commits(table_name):
        await api(owner).post(f"{path}?companyId={company.id}", files=FILES)
    assert count_files(services) == file_count
    await run_cleanup()
    assert count_files(services) == 0


async def test_generated_pdf_whose_commit_failed_is_deleted(api, services, database, run_cleanup, company, owner):
    employee_id = await PayrollClient(api(owner), company).create_employee()
    await queue_bot_job(services, company, owner, build_vacation(employee_id))
    async with database.fail_commits("media"):
        with pytest.raises(DBAPIError):
            await run_queued_bot_jobs(services)
    assert count_files(services) == 2
    await run_cleanup()
    assert count_files(services) == 0


@pytest.mark.parametrize("deleted_path", ["/me/photo", "/me"])
async def test_file_of_a_deleted_photo_is_deleted(api, services, client_employee, deleted_path):
    (await api(client_employee).post("/me/photo", files=FILES)).raise_for_status()
    await api(client_employee).delete(deleted_path)
    await delete_unused_media(services)
    assert count_files(services) == 0


async def test_concurrent_photo_uploads_leave_only_the_current_file(api, services, run_cleanup, owner):
    await asyncio.gather(*(api(owner).post("/me/photo", files=FILES) for _ in range(3)))
    await run_cleanup()
    photo_id = (await api(owner).get("/me")).json()["photoMediaId"]
    assert [path.name for path in (services.media_store.directory / "photos").iterdir()] == [photo_id]


async def test_file_that_an_older_database_does_not_know_is_kept(services, clock, send_file):
    snapshot = await take_snapshot(services.engine)
    await send_file()
    await restore_snapshot(services.engine, snapshot)
    clock.advance_time(days=30)
    await delete_unused_media(services)
    assert count_files(services) == 2


async def test_file_of_an_open_transaction_is_kept(services, run_cleanup):
    async with services.open_session() as session:
        await save_files(session, services, {"company/file": BytesIO(b"content")})
        await run_cleanup()
        await session.commit()
    await run_cleanup()
    assert count_files(services) == 1


async def test_upload_that_is_deleted_while_it_is_written_gets_no_row(
    api, database, run_cleanup, monkeypatch, company, owner
):
    save_file = DirectoryMediaStore.save_file

    async def save_file_and_run_cleanup(*arguments):
        await save_file(*arguments)
        await run_cleanup()

    monkeypatch.setattr(DirectoryMediaStore, "save_file", save_file_and_run_cleanup)
    response = await api(owner).post(f"/media?companyId={company.id}", files=FILES)
    assert (response.status_code, await database.list_rows(Media)) == (503, [])


async def test_failed_deletion_is_retried(services, run_cleanup, monkeypatch):
    async with services.open_session() as session:
        await save_files(session, services, {"company/file": BytesIO(b"content")})
    with monkeypatch.context() as patch:
        patch.setattr(DirectoryMediaStore, "delete_file", AsyncMock(side_effect=OSError("store is unavailable")))
        with pytest.raises(OSError, match="store is unavailable"):
            await run_cleanup()
    await run_cleanup()
    assert count_files(services) == 0
