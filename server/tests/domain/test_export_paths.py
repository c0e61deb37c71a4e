from datetime import date
from pathlib import PureWindowsPath

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from ajour.domain.export_paths import PathAllocator


def allocate_paths(names, mime="application/pdf"):
    allocator = PathAllocator()
    return [allocator.allocate_path("files", date(2027, 1, 11), name, mime) for name in names]


@pytest.mark.parametrize(
    ("name", "expected_stem"),
    [
        ("Счёт №5 (май) 100%.pdf", "2027-01-11 Счёт №5 (май) 100%"),
        ("../../notes.pdf", "2027-01-11 notes"),
        ("=1+1\n500 ₽|акт", "2027-01-11 =1+1 500 ₽ акт"),
        ("scan\N{RIGHT-TO-LEFT OVERRIDE}exe.pdf", "2027-01-11 scan exe"),
        ("???", "2027-01-11"),
    ],
)
def test_name_keeps_only_portable_characters(name, expected_stem):
    assert allocate_paths([name]) == [f"files/{expected_stem}.pdf"]


def test_extension_follows_the_content():
    assert allocate_paths(["scan.JPG"], "image/heic") == ["files/2027-01-11 scan.heic"]


def test_names_that_differ_only_in_case_are_numbered():
    assert allocate_paths(["акт (2)", "акт", "АКТ"])[-1] == "files/2027-01-11 АКТ (3).pdf"


@seed(1)
@given(st.lists(st.text(max_size=300) | st.sampled_from(["a", "A", "a (2)", "я" * 200])))
def test_any_names_give_distinct_short_paths_inside_the_directory(names):
    paths = {PureWindowsPath(path) for path in allocate_paths(names)}
    assert len(paths) == len(names)
    assert all(str(path.parent) == "files" and len(path.name.encode()) <= 255 for path in paths)
