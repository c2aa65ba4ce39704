from portico.accounts.router import router as accounts_router
from portico.areas.router import router as areas_router
from portico.claims.router import router as claims_router
from portico.core.health import router as health_router
from portico.corrections.router import router as corrections_router
from portico.editor.router import router as editor_router
from portico.events.router import router as events_router
from portico.features.router import router as features_router
from portico.feed.router import router as feed_router
from portico.feedback.router import router as feedback_router
from portico.live.router import router as live_router
from portico.media.router import router as media_router
from portico.messages.router import router as messages_router
from portico.moderation.router import router as moderation_router
from portico.organisers.router import router as organisers_router
from portico.photos.router import router as photos_router
from portico.places.router import router as places_router
from portico.push.router import router as push_router
from portico.saves.router import router as saves_router
from portico.sharing.router import router as sharing_router
from portico.venues.router import router as venues_router
from portico.web.router import router as web_router

ROUTERS = (
    # A request is matched against each router in turn, so those of the search come first.
    venues_router,
    places_router,
    accounts_router,
    areas_router,
    claims_router,
    corrections_router,
    editor_router,
    events_router,
    features_router,
    feed_router,
    feedback_router,
    health_router,
    live_router,
    media_router,
    messages_router,
    moderation_router,
    organisers_router,
    photos_router,
    push_router,
    saves_router,
    sharing_router,
    web_router,
)
