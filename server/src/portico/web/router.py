from http import HTTPStatus
from urllib.parse import urlsplit

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from portico.accounts.magic_links import LINK_LIFETIME_MINUTES, SIGN_IN_PATH
from portico.core.dependencies import AppContext
from portico.web import app_links
from portico.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.api_route(SIGN_IN_PATH, methods=["GET", "HEAD"])
def get_sign_in_page(token: str = "") -> HTMLResponse:
    # Mail scanners prefetch links, so GET must not consume the token.
    if not token:
        return render_page("incomplete_link.html", status=HTTPStatus.BAD_REQUEST)
    return render_page("sign_in.html", token=token, lifetime_minutes=LINK_LIFETIME_MINUTES)


@router.get("/privacy")
def get_privacy_page(context: AppContext) -> HTMLResponse:
    host = urlsplit(context.settings.public_base_url).hostname
    return render_page(
        "privacy.html", contact_email=context.settings.contact_email or f"privacy@{host}"
    )


@router.get("/.well-known/apple-app-site-association")
def get_apple_association(context: AppContext) -> dict[str, object]:
    return app_links.build_apple_association(context.settings)


@router.get("/.well-known/assetlinks.json")
def get_android_asset_links(context: AppContext) -> list[dict[str, object]]:
    return app_links.build_android_asset_links(context.settings)
