import asyncio
import email
import email.policy
import ssl
import subprocess
from contextlib import contextmanager
from dataclasses import replace
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException

from portico.accounts.magic_links import render_magic_link_mail
from portico.core.settings import Settings
from portico.mail.sender import MailMessage, send_mail_or_log_failure
from portico.mail.smtp_sender import SmtpMailSender
from tests.support.clients import reserve_port

MESSAGE = MailMessage(to="ann@example.com", subject="Café\nnews", text="It’s", html="<p>It’s</p>")


@contextmanager
def start_smtp_server(*refusals, **options):
    """Yield the port and the messages of a server that answers its first RCPTs with `refusals`."""
    messages = []
    replies = iter(refusals)

    async def reply_to_rcpt(_server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return next(replies, "250 OK")

    async def record_message(_server, _session, envelope):
        messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    with reserve_port() as port:
        handler = SimpleNamespace(handle_RCPT=reply_to_rcpt, handle_DATA=record_message)
        controller = Controller(handler, hostname="127.0.0.1", port=port, **options)
    controller.start()
    try:
        yield port, messages
    finally:
        controller.stop()


def create_sender(port, **overrides):
    settings = Settings(
        public_base_url="https://portico.example",
        smtp_host="127.0.0.1",
        smtp_port=port,
        **overrides,
    )
    return SmtpMailSender(settings)


@pytest.fixture(autouse=True)
def immediate_retries(monkeypatch):
    monkeypatch.setattr("portico.mail.smtp_sender.RETRY_DELAYS_SECONDS", (0, 0))


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose self-signed certificate is trusted through SSL_CERT_FILE."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def received_message():
    with start_smtp_server() as (port, messages):
        asyncio.run(create_sender(port, smtp_security="none").send(MESSAGE))
    [message] = messages
    return message


def test_message_has_single_line_headers(received_message):
    assert [received_message[name] for name in ("From", "To", "Subject")] == [
        "Portico <no-reply@portico.example>",
        "ann@example.com",
        "Café news",
    ]


def test_message_has_a_text_and_an_html_part(received_message):
    contents = [part.get_content().strip() for part in received_message.iter_parts()]

    assert contents == ["It’s", "<p>It’s</p>"]


def test_starttls_is_the_default(tls_context):
    with start_smtp_server(tls_context=tls_context, require_starttls=True) as (port, messages):
        asyncio.run(create_sender(port).send(MESSAGE))

    assert len(messages) == 1


def test_implicit_tls_is_supported(tls_context):
    with start_smtp_server(ssl_context=tls_context) as (port, messages):
        asyncio.run(create_sender(port, smtp_security="tls").send(MESSAGE))

    assert len(messages) == 1


def test_server_without_tls_is_refused_by_default():
    with start_smtp_server() as (port, _), pytest.raises(SMTPException, match="STARTTLS"):
        asyncio.run(create_sender(port).send(MESSAGE))


def test_untrusted_certificate_is_refused(tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with (
        start_smtp_server(tls_context=tls_context) as (port, _),
        pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        asyncio.run(create_sender(port).send(MESSAGE))


@pytest.mark.parametrize(
    ("refusals", "expected_count"),
    [(["451 Busy"] * 2, 1), (["451 Busy"] * 3, 0), (["550 Unknown"], 0)],
    ids=["transient", "beyond the last retry", "permanent"],
)
def test_only_a_transient_refusal_is_retried(refusals, expected_count):
    with start_smtp_server(*refusals) as (port, messages):
        asyncio.run(send_mail_or_log_failure(create_sender(port, smtp_security="none"), MESSAGE))

    assert len(messages) == expected_count


def test_unreachable_server_is_retried(caplog):
    with reserve_port() as port:
        asyncio.run(send_mail_or_log_failure(create_sender(port), MESSAGE))

    assert caplog.messages == [
        "Mail delivery failed with SMTPConnectError; retrying in 0 s",
        "Mail delivery failed with SMTPConnectError; retrying in 0 s",
        "Mail delivery failed: SMTPConnectError",
    ]


def test_internationalized_domain_needs_no_smtputf8():
    with start_smtp_server(enable_SMTPUTF8=False) as (port, messages):
        sender = create_sender(port, smtp_security="none")
        asyncio.run(sender.send(replace(MESSAGE, to="ann@tŷ.example")))

    assert [message["To"] for message in messages] == ["ann@xn--t-foa.example"]


@pytest.mark.parametrize("code", [451, 550])
def test_failure_is_logged_without_the_address(caplog, code):
    with start_smtp_server(f"{code} ann@example.com is unknown") as (port, _):
        asyncio.run(send_mail_or_log_failure(create_sender(port, smtp_security="none"), MESSAGE))

    assert "SMTPRecipientsRefused" in caplog.text
    assert "ann@example.com" not in caplog.text


def test_address_is_escaped_in_html_only():
    message = render_magic_link_mail(Settings(), email="a&b@example.com", token="token")

    assert "a&amp;b@example.com" in message.html
    assert "a&b@example.com" in message.text
