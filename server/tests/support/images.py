from io import BytesIO

from PIL import Image


def encode_image(size=(40, 30), *, mode="RGB", image_format="JPEG", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_image(client, path, content=None, **parameters):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return client.post(path, files={"file": file}, params=parameters)
