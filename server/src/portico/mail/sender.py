import logging
from dataclasses import dataclass
from typing import Protocol

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send(self, message: MailMessage) -> None: ...


async def send_mail_or_log_failure(sender: MailSender, message: MailMessage) -> None:
    try:
        await sender.send(message)
    except Exception as error:
        # The text of an SMTP error can quote the recipient, so only its type is logged.
        logger.error("Mail delivery failed: %s", type(error).__name__)
