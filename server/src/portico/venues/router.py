from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from portico.core.dependencies import DatabaseSession, Media
from portico.core.schemas import TextQuery
from portico.venues import pages, search, suggestions
from portico.venues.schemas import (
    VenueResponse,
    VenueSearchQuery,
    VenueSearchResponse,
    VenueSummaryList,
)

router = APIRouter(tags=["venues"])


@router.get("/venues", response_model=VenueSearchResponse)
def search_venues(
    session: DatabaseSession, media: Media, query: Annotated[VenueSearchQuery, Query()]
) -> Response:
    """List every venue in range that matches the filters, in sort order, ties by name."""
    response_json = search.search_venues_as_json(session, media, query)
    return Response(response_json, media_type="application/json")


@router.get("/venues/suggestions")
def suggest_venues(
    session: DatabaseSession, media: Media, query: Annotated[TextQuery, Query()]
) -> VenueSummaryList:
    """List the best name matches in the whole UK, tolerant of typing errors."""
    return VenueSummaryList(items=suggestions.suggest_venues(session, media, query.q))


@router.get("/venues/{venue_id}")
def get_venue(session: DatabaseSession, media: Media, venue_id: UUID) -> VenueResponse:
    return pages.get_venue_page(session, media, venue_id)
