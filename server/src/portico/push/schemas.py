from typing import Annotated

from pydantic import Field

from portico.core.schemas import RequestModel

# Printable ASCII, so that the longest token fits in a B-tree index entry.
PushTokenText = Annotated[str, Field(max_length=1024, pattern=r"^[ -~]+$")]


class PushTokenCreate(RequestModel):
    token: PushTokenText
