"""The documents with which iOS and Android verify that this host's links open the app."""

from portico.accounts.magic_links import SIGN_IN_PATH
from portico.core.errors import NotFoundError
from portico.core.settings import Settings

APP_LINK_PATHS = (SIGN_IN_PATH, "/v/*", "/e/*")


def build_apple_association(settings: Settings) -> dict[str, object]:
    if settings.ios_app_id is None:
        raise NotFoundError("IOS_APP_ID is not set")
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {"applinks": {"details": [{"appIDs": [settings.ios_app_id], "components": components}]}}


def build_android_asset_links(settings: Settings) -> list[dict[str, object]]:
    """The paths are not listed here: Android reads them from the app's manifest."""
    if settings.android_package_name is None or not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
