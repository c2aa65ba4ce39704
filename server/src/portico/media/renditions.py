from enum import StrEnum
from typing import BinaryIO

from PIL import Image, ImageOps

from portico.core.errors import InvalidRequestError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000


class Rendition(StrEnum):
    HERO = "hero"
    CARD = "card"
    ROW = "row"


MAX_EDGE_PIXELS = {Rendition.HERO: 1600, Rendition.CARD: 1080, Rendition.ROW: 320}


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the upright RGB pixels of `file`, with none of its metadata."""
    too_many_pixels_error = InvalidRequestError(
        f"image exceeds {MAX_PIXEL_COUNT} pixels",
        code="too_many_pixels",
        field_errors={"file": "Choose a photo of 25 megapixels or fewer."},
    )
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # `Image.open` has read only the header so far.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise too_many_pixels_error
            source.thumbnail((MAX_EDGE_PIXELS[Rendition.HERO],) * 2)
            upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_many_pixels_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidRequestError(
            f"file is not a complete image in one of {ACCEPTED_FORMATS}",
            code="invalid_image",
            field_errors={"file": "Choose a JPEG, PNG or WebP photo."},
        ) from error

    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def create_rendition(image: Image.Image, rendition: Rendition) -> Image.Image:
    resized_image = image.copy()
    resized_image.thumbnail((MAX_EDGE_PIXELS[rendition],) * 2)
    return resized_image
