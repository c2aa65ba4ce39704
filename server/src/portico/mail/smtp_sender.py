import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

import aiosmtplib
from email_validator import validate_email

from portico.core.clock import get_utc_now
from portico.core.settings import Settings
from portico.mail.sender import MailMessage

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
# Retries wait in memory, because a sign-in token must not be stored. The last one is within
# a link's lifetime.
RETRY_DELAYS_SECONDS = (2, 10, 30, 60, 180, 300)


def encode_address(address: str) -> str:
    """Encode a non-ASCII domain as IDNA, since many servers lack SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def is_transient_error(error: Exception) -> bool:
    match error:
        case aiosmtplib.SMTPRecipientsRefused(recipients=[refusal]):
            return is_transient_error(refusal)
        case aiosmtplib.SMTPResponseException(code=code):
            return 400 <= code < 500
    return isinstance(error, OSError)


def build_mime_message(settings: Settings, message: MailMessage) -> EmailMessage:
    domain = urlsplit(settings.public_base_url).hostname
    mime_message = EmailMessage()
    mime_message["From"] = settings.mail_from or f"Portico <no-reply@{domain}>"
    mime_message["To"] = encode_address(message.to)
    # A subject can quote a venue's name, and a header cannot hold a line break.
    mime_message["Subject"] = " ".join(message.subject.split())
    mime_message["Date"] = format_datetime(get_utc_now())
    mime_message["Message-ID"] = make_msgid(domain=domain)
    mime_message["Auto-Submitted"] = "auto-generated"
    mime_message.set_content(message.text)
    mime_message.add_alternative(message.html, subtype="html")
    return mime_message


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings

    async def send(self, message: MailMessage) -> None:
        mime_message = build_mime_message(self.settings, message)
        for delay_seconds in RETRY_DELAYS_SECONDS:
            try:
                return await self._send_once(mime_message, message.to)
            except Exception as error:
                if not is_transient_error(error):
                    raise
                logger.warning(
                    "Mail delivery failed with %s; retrying in %d s",
                    type(error).__name__,
                    delay_seconds,
                )
            await asyncio.sleep(delay_seconds)
        return await self._send_once(mime_message, message.to)

    async def _send_once(self, mime_message: EmailMessage, recipient: str) -> None:
        await aiosmtplib.send(
            mime_message,
            recipients=[encode_address(recipient)],
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=self.settings.smtp_password.get_secret_value() or None,
            use_tls=self.settings.smtp_security == "tls",
            start_tls=self.settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
