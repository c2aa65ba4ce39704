"""The pages that a shared link opens on a device without the app.

Ids are declared as `str`: a `UUID` parameter would answer a truncated link with JSON.
"""

from http import HTTPStatus

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.errors import NotFoundError
from portico.core.ids import parse_path_id
from portico.events.details import get_event_page
from portico.sharing import formatting, links
from portico.sharing.covers import render_cover
from portico.venues.enums import Subject
from portico.venues.pages import get_venue_page
from portico.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.api_route("/v/{venue_id}", methods=["GET", "HEAD"])
def get_venue_share_page(
    session: DatabaseSession, context: AppContext, venue_id: str
) -> HTMLResponse:
    try:
        venue = get_venue_page(session, context.media, parse_path_id(venue_id))
    except NotFoundError:
        return render_page("not_found.html", status=HTTPStatus.NOT_FOUND, noun="venue")
    return render_page(
        "venue.html",
        venue=venue,
        page_url=links.get_venue_url(context.settings, venue.id),
        image_url=venue.card_image_url or links.get_cover_url(context.settings, venue.subject),
        type_label=formatting.VENUE_TYPE_LABELS[venue.type],
        week=formatting.format_week(venue),
        next_opening_date=venue.next_opening and formatting.format_date(venue.next_opening.date),
    )


@router.api_route("/e/{event_id}", methods=["GET", "HEAD"])
def get_event_share_page(
    session: DatabaseSession, context: AppContext, event_id: str
) -> HTMLResponse:
    try:
        event = get_event_page(session, context.media, parse_path_id(event_id))
    except NotFoundError:
        return render_page("not_found.html", status=HTTPStatus.NOT_FOUND, noun="event")
    return render_page(
        "event.html",
        event=event,
        page_url=links.get_event_url(context.settings, event.id),
        image_url=event.card_image_url or links.get_cover_url(context.settings, event.subject),
        dates=formatting.format_event_dates(event),
        times=formatting.format_event_times(event),
    )


@router.get("/covers/{subject}.png")
def get_cover(subject: Subject) -> Response:
    headers = {"Cache-Control": "public, max-age=604800"}
    return Response(render_cover(subject), media_type="image/png", headers=headers)
