from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

import aiosmtplib

from portico.core.clock import get_utc_now
from portico.core.settings import Settings
from portico.mail.sender import MailMessage

SMTP_TIMEOUT_SECONDS = 20


def build_mime_message(settings: Settings, message: MailMessage) -> EmailMessage:
    domain = urlsplit(settings.public_base_url).hostname
    mime_message = EmailMessage()
    mime_message["From"] = settings.mail_from or f"Portico <no-reply@{domain}>"
    mime_message["To"] = message.to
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
        await aiosmtplib.send(
            build_mime_message(self.settings, message),
            recipients=[message.to],
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=self.settings.smtp_password.get_secret_value() or None,
            use_tls=self.settings.smtp_security == "tls",
            start_tls=self.settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
