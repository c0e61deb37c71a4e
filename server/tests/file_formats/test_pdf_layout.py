import pypdfium2
import pytest
from reportlab.lib.pagesizes import A4

from ajour.file_formats.pdf_layout import (
    Column,
    Field,
    build_field_line,
    build_paragraph,
    build_signature_line,
    build_table,
    render_pdf,
)
from tests.support.pdf_text import extract_page_texts


def render_table_pages(row_count):
    table = build_table([Column("Заголовок", 180)], [["строка"]] * row_count, total_row=["Итого"])
    return extract_page_texts(render_pdf("Документ", [table]))


def test_page_size_is_a4():
    with pypdfium2.PdfDocument(render_pdf("Документ", [build_paragraph("Текст")])) as document:
        assert document.get_page_size(0) == pytest.approx(A4)


@pytest.mark.parametrize("repeat_count", [1, 12], ids=["one line", "wrapped"])
@pytest.mark.parametrize(
    "build_flowable",
    [
        build_paragraph,
        lambda text: build_table([Column("", 180)], [[text]]),
        lambda text: build_field_line(Field("Имя", text)),
        lambda text: build_signature_line("Работник", text),
    ],
    ids=["paragraph", "table", "field", "signature"],
)
def test_markup_is_printed_as_text(build_flowable, repeat_count):
    text = " ".join(["<b>& &amp; <br/>"] * repeat_count)
    [page] = extract_page_texts(render_pdf("Документ", [build_flowable(text)]))
    assert text in page


def test_footer_has_title_and_page_count():
    first_page, second_page = render_table_pages(60)
    assert "Документ Страница 1 из 2" in first_page
    assert "Документ Страница 2 из 2" in second_page


def test_table_header_repeats_on_next_page():
    assert "Заголовок" in render_table_pages(60)[1]


@pytest.mark.parametrize("row_count", range(48, 53))
def test_total_row_never_starts_a_page(row_count):
    assert "строка Итого" in render_table_pages(row_count)[-1]


def test_line_breaks_in_a_value_do_not_overflow_the_page():
    [page] = extract_page_texts(render_pdf("Документ", [build_field_line(Field("Должность", "а\n" * 100))]))
    assert " ".join("а" * 100) in page
