from typing import Annotated, BinaryIO

from fastapi import Depends, UploadFile

from portico.core.body_limit import MAX_UPLOAD_BYTES
from portico.core.errors import TooLargeError


async def get_uploaded_file(file: UploadFile) -> BinaryIO:
    # `BodyLimitMiddleware` allows for the multipart framing, so its limit is slightly higher.
    if file.size is not None and file.size > MAX_UPLOAD_BYTES:
        raise TooLargeError(
            f"file exceeds {MAX_UPLOAD_BYTES} bytes",
            field_errors={"file": "Choose a photo of 5 MB or less."},
        )
    return file.file


UploadedFile = Annotated[BinaryIO, Depends(get_uploaded_file)]
"""The multipart part `file`, not yet decoded."""
