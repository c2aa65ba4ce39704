import secrets
from http import HTTPStatus

from fastapi.responses import HTMLResponse

from portico.core.templates import create_template_environment

TEMPLATES = create_template_environment("portico.web")


def render_page(
    template_name: str, *, status: HTTPStatus = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    """Render a template that extends base.html. It can load no script and nothing third-party."""
    style_nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{style_nonce}'; img-src 'self';"
            " base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
        ),
        "Referrer-Policy": "no-referrer",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    html = TEMPLATES.get_template(template_name).render(values, style_nonce=style_nonce)
    return HTMLResponse(html, status_code=status, headers=headers)
