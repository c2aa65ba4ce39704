from io import BytesIO

from PIL import Image, ImageCms

from portico.media.renditions import decode_image

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
# The red and the blue primary are exchanged.
BGR_PROFILE = b"bXYZ".join(part.replace(b"bXYZ", b"rXYZ") for part in SRGB_PROFILE.split(b"rXYZ"))


def decode_colour(mode, colour, **options):
    file = BytesIO()
    Image.new(mode, (4, 4), colour).save(file, "PNG", **options)
    return decode_image(file).getpixel((0, 0))


def test_colour_profile_is_converted_to_srgb():
    assert decode_colour("RGB", "red", icc_profile=BGR_PROFILE) == (0, 0, 255)


def test_malformed_colour_profile_is_ignored():
    assert decode_colour("RGB", "red", icc_profile=b"malformed") == (255, 0, 0)


def test_transparent_pixel_becomes_white():
    assert decode_colour("RGBA", (0, 0, 0, 0)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness():
    assert decode_colour("I;16", 32768) == (128, 128, 128)
