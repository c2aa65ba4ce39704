"""Signed URLs, with which moderators and a venue's owners see a hidden image."""

import hmac
from datetime import date, timedelta
from uuid import UUID

from portico.core.clock import get_uk_today
from portico.core.context import Context
from portico.core.settings import Settings
from portico.media.renditions import Rendition


def create_signature(settings: Settings, image_id: UUID, issue_date: date) -> str:
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"image:{image_id}:{issue_date}".encode(), "sha256").hexdigest()


def get_signed_url(context: Context, image_id: UUID, rendition: Rendition = Rendition.CARD) -> str:
    signature = create_signature(context.settings, image_id, get_uk_today())
    return f"{context.media.get_url(image_id, rendition)}?signature={signature}"


def is_signature_valid(settings: Settings, image_id: UUID, signature: str) -> bool:
    today = get_uk_today()
    return any(
        hmac.compare_digest(
            signature.encode(), create_signature(settings, image_id, issue_date).encode()
        )
        for issue_date in (today, today - timedelta(days=1))
    )
