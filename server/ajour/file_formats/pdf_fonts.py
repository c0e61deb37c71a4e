"""Registers the bundled Cyrillic fonts with reportlab on import."""

from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))
