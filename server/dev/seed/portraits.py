"""Draws the sample team's profile photos."""

from dataclasses import dataclass
from io import BytesIO
from typing import Literal
from uuid import uuid4

from PIL import Image, ImageDraw

from ajour.core.accounts.profile import get_photo_key
from dev.seed.context import SeedContext

CANVAS_SIZE = 800
PHOTO_SIZE = 240
EYE_COLOR = "#2B2430"
LIP_COLOR = "#B5524F"


@dataclass(frozen=True)
class Portrait:
    background: str
    clothes: str
    skin: str
    skin_shadow: str
    hair: str
    hairstyle: Literal["bob", "long", "bun", "short"]
    has_glasses: bool = False


PORTRAITS = {
    "manager": Portrait("#D9CBFA", "#5B34C2", "#F6D5B5", "#E5B892", "#221B26", "bob"),
    "primary": Portrait("#BFE5CB", "#1D7A47", "#FAD9C4", "#EBB9A0", "#A84E22", "long"),
    "payroll": Portrait("#C5D8FD", "#1B56D6", "#F9D8C0", "#E9B99C", "#C9964A", "bun", has_glasses=True),
    "tax": Portrait("#FFDFAE", "#37415A", "#F0C6A4", "#DBA680", "#4A3326", "short", has_glasses=True),
}


async def add_portraits(context: SeedContext) -> None:
    for user_key, portrait in PORTRAITS.items():
        photo_id = context.users[user_key].photo_media_id = uuid4()
        await context.services.media_store.save_file(get_photo_key(photo_id), BytesIO(draw_portrait(portrait)))


def draw_portrait(portrait: Portrait) -> bytes:
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), portrait.background)
    canvas = ImageDraw.Draw(image)
    for draw_layer in (draw_back_hair, draw_body, draw_face, draw_front_hair):
        draw_layer(canvas, portrait)
    buffer = BytesIO()
    image.resize((PHOTO_SIZE, PHOTO_SIZE), Image.Resampling.LANCZOS).save(buffer, "JPEG", quality=92)
    return buffer.getvalue()


def draw_back_hair(canvas: ImageDraw.ImageDraw, portrait: Portrait) -> None:
    match portrait.hairstyle:
        case "bob":
            canvas.ellipse((200, 125, 600, 545), portrait.hair)
            canvas.rounded_rectangle((200, 300, 600, 555), 70, portrait.hair)
        case "long":
            canvas.rounded_rectangle((195, 125, 605, 790), 200, portrait.hair)
        case "bun":
            canvas.circle((400, 130), 78, portrait.hair)
            canvas.ellipse((222, 140, 578, 490), portrait.hair)
        case "short":
            canvas.rounded_rectangle((238, 135, 562, 430), 130, portrait.hair)


def draw_body(canvas: ImageDraw.ImageDraw, portrait: Portrait) -> None:
    canvas.ellipse((110, 595, 690, 1080), portrait.clothes)
    canvas.polygon([(315, 604), (485, 604), (400, 790)], "white")
    canvas.rounded_rectangle((345, 480, 455, 665), 55, portrait.skin_shadow)


def draw_face(canvas: ImageDraw.ImageDraw, portrait: Portrait) -> None:
    for ear_x in (252, 548):
        canvas.circle((ear_x, 390), 28, portrait.skin_shadow)
    canvas.ellipse((250, 175, 550, 560), portrait.skin)
    for eye_x in (338, 462):
        canvas.circle((eye_x, 375), 14, EYE_COLOR)
        canvas.arc((eye_x - 36, 312, eye_x + 36, 356), 215, 325, portrait.hair, 9)
        if portrait.has_glasses:
            canvas.rounded_rectangle((eye_x - 48, 336, eye_x + 48, 414), 32, outline=EYE_COLOR, width=7)
    if portrait.has_glasses:
        canvas.line((384, 368, 416, 368), EYE_COLOR, 7)
    canvas.arc((380, 405, 420, 447), 30, 150, portrait.skin_shadow, 8)
    canvas.arc((342, 420, 458, 502), 30, 150, LIP_COLOR, 11)


def draw_front_hair(canvas: ImageDraw.ImageDraw, portrait: Portrait) -> None:
    if portrait.hairstyle == "short":
        canvas.ellipse((262, 128, 545, 262), portrait.hair)
    else:
        canvas.chord((232, 150, 568, 500), 172, 302, portrait.hair)
        canvas.chord((232, 150, 568, 500), 262, 10, portrait.hair)
