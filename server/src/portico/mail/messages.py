from portico.core.templates import create_template_environment
from portico.mail.sender import MailMessage

TEMPLATES = create_template_environment("portico.mail")


def render_mail(template_name: str, *, to: str, subject: str, **values: object) -> MailMessage:
    """Render `template_name`.txt and `template_name`.html, which extend base.txt and base.html."""
    text, html = (
        TEMPLATES.get_template(f"{template_name}.{suffix}").render(values, to=to, subject=subject)
        for suffix in ("txt", "html")
    )
    return MailMessage(to=to, subject=subject, text=text, html=html)
