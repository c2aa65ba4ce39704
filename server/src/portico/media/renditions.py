import struct
from contextlib import suppress
from enum import StrEnum
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from portico.core.errors import InvalidRequestError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
# Pillow would reduce the short edge of a much narrower image to no pixels.
MAX_ASPECT_RATIO = 100


class Rendition(StrEnum):
    HERO = "hero"
    CARD = "card"
    ROW = "row"


MAX_EDGE_PIXELS = {Rendition.HERO: 1600, Rendition.CARD: 1080, Rendition.ROW: 320}


def validate_aspect_ratio(image: Image.Image) -> None:
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        raise InvalidRequestError(
            f"aspect ratio exceeds {MAX_ASPECT_RATIO}, got {image.width} × {image.height} pixels",
            code="invalid_image",
            field_errors={"file": "This photo is too narrow. Choose another."},
        )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Renditions have no colour profile, so Display P3 or Adobe RGB pixels would be misread."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values to 255.
        image = image.point(lambda value: value / 256).convert("L")
    if icc_profile := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), srgb_profile, image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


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
            validate_aspect_ratio(source)
            source.thumbnail((MAX_EDGE_PIXELS[Rendition.HERO],) * 2)
            upright_image = ImageOps.exif_transpose(source)
    except Image.DecompressionBombError as error:
        raise too_many_pixels_error from error
    except (OSError, ValueError, SyntaxError, struct.error) as error:
        raise InvalidRequestError(
            f"file is not a complete image in one of {ACCEPTED_FORMATS}",
            code="invalid_image",
            field_errors={"file": "Choose a JPEG, PNG or WebP photo."},
        ) from error

    image = Image.new("RGB", upright_image.size, "white")
    image.paste(convert_to_srgb(upright_image), mask=upright_image.convert("RGBA"))
    return image


def create_rendition(image: Image.Image, rendition: Rendition) -> Image.Image:
    resized_image = image.copy()
    resized_image.thumbnail((MAX_EDGE_PIXELS[rendition],) * 2)
    return resized_image
