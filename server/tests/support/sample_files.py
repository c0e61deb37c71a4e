from io import BytesIO

from openpyxl import Workbook
from PIL import Image
from reportlab.pdfgen.canvas import Canvas


def build_pdf(page_count=1, password=None):
    canvas = Canvas(BytesIO(), encrypt=password)
    for page_index in range(page_count):
        canvas.drawString(100, 700, f"Page {page_index + 1}")
        canvas.showPage()
    return canvas.getpdfdata()


def build_image(image_format="JPEG", size=(400, 300), **save_options):
    buffer = BytesIO()
    Image.effect_noise(size, 64).convert("RGB").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_workbook(rows):
    workbook, buffer = Workbook(), BytesIO()
    for row in rows:
        workbook.active.append(row)
    workbook.save(buffer)
    return buffer.getvalue()
