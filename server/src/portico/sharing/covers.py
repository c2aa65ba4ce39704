"""Draws the app's arch cover as a PNG, since link previews do not accept SVG."""

from functools import cache
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw

from portico.venues.enums import Subject


class Palette(NamedTuple):
    wall: str
    arch: str


PALETTES = {
    Subject.ARCHAEOLOGY: Palette("#6B4A1E", "#EFCB8A"),
    Subject.ART: Palette("#7A2E5C", "#F09AB8"),
    Subject.BELIEF: Palette("#542A78", "#D2AAF2"),
    Subject.BUILDINGS: Palette("#6E3B34", "#F0B4A2"),
    Subject.GENERAL: Palette("#24408E", "#A3BDF9"),
    Subject.HOUSES: Palette("#23553F", "#A6D9A8"),
    Subject.INDUSTRY: Palette("#3C4759", "#F2C287"),
    Subject.LEISURE: Palette("#8A2638", "#FAA9A0"),
    Subject.LOCAL_HISTORY: Palette("#3B3680", "#B9B2F7"),
    Subject.MARITIME: Palette("#14486B", "#8FD0EE"),
    Subject.MILITARY: Palette("#474D24", "#D3D892"),
    Subject.NATURE: Palette("#1F5A2B", "#BDE88C"),
    Subject.PEOPLE: Palette("#5C2F4F", "#E8BBD9"),
    Subject.RAILWAYS: Palette("#73242A", "#F5C08A"),
    Subject.RURAL_LIFE: Palette("#5F5214", "#F0DC7E"),
    Subject.SCIENCE: Palette("#15585C", "#8FE0D6"),
    Subject.TRANSPORT: Palette("#7A3A1C", "#F5B778"),
}

# Twice Open Graph's 1200 × 630. Pillow draws without anti-aliasing, so the result is halved.
WIDTH, HEIGHT = 2400, 1260
CENTRE_X = WIDTH // 2
HIGHLIGHT = "#FFFFFF1F"
SHADOW = "#00000033"


def draw_arch(canvas: ImageDraw.ImageDraw, *, x: int, radius: int, top: int, fill: str) -> None:
    canvas.rounded_rectangle((x - radius, top, x + radius, HEIGHT + radius), radius - 1, fill)


def draw_portico(canvas: ImageDraw.ImageDraw, fill: str) -> None:
    left, right = CENTRE_X - 140, CENTRE_X + 140
    canvas.polygon([(CENTRE_X, 610), (right, 685), (right, 712), (left, 712), (left, 685)], fill)
    for column_x in (CENTRE_X - 90, CENTRE_X, CENTRE_X + 90):
        canvas.rectangle((column_x - 22, 740, column_x + 22, 846), fill)
    canvas.rectangle((left, 874, right, 916), fill)


@cache
def render_cover(subject: Subject) -> bytes:
    palette = PALETTES[subject]
    image = Image.new("RGB", (WIDTH, HEIGHT), palette.wall)
    canvas = ImageDraw.Draw(image, "RGBA")
    for offset in (-1080, -600, 600, 1080):
        draw_arch(canvas, x=CENTRE_X + offset, radius=180, top=580, fill=SHADOW)
    draw_arch(canvas, x=CENTRE_X, radius=300, top=270, fill=HIGHLIGHT)
    draw_arch(canvas, x=CENTRE_X, radius=250, top=320, fill=palette.arch)
    draw_portico(canvas, palette.wall)
    buffer = BytesIO()
    image.reduce(2).save(buffer, "PNG")
    return buffer.getvalue()
