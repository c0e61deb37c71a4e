import errno
import os
from io import BytesIO
from unittest.mock import Mock

import pytest

from ajour.gateways.media_store import DirectoryMediaStore


async def test_failed_write_leaves_no_partial_file(tmp_path, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "disk is full")))
    with pytest.raises(OSError, match="disk is full"):
        await DirectoryMediaStore(tmp_path).save_file("company/file", BytesIO(b"content"))
    assert not (tmp_path / "company" / "file").exists()
