import pypdfium2


def extract_page_texts(pdf):
    """Return the text of each page with every run of whitespace reduced to one space."""
    with pypdfium2.PdfDocument(pdf) as document:
        texts = [page.get_textpage().get_text_bounded() for page in document]
    # PDFium reports a hyphen at the end of a line as U+0002.
    return [" ".join(text.replace("\x02", "-").split()) for text in texts]
