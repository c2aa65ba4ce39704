from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send(self, message: MailMessage) -> None: ...
