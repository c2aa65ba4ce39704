from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.core.schemas import TextQuery
from portico.venues import pages, search, suggestions
from portico.venues.schemas import (
    VenueResponse,
    VenueSearchQuery,
    VenueSearchResponse,
    VenueSummaryList,
)
from portico.venues.search_route import SearchRoute

router = APIRouter(tags=["venues"])


async def search_venues(
    context: AppContext, query: Annotated[VenueSearchQuery, Query()]
) -> Response:
    """List every venue in range that matches the filters, in sort order, ties by name."""
    response_json = await context.search_pool.run_search(
        lambda session: search.search_venues_as_json(session, context.media, query)
    )
    return Response(response_json, media_type="application/json")


router.add_api_route(
    "/venues", search_venues, response_model=VenueSearchResponse, route_class_override=SearchRoute
)


@router.get("/venues/suggestions", response_model=VenueSummaryList)
async def suggest_venues(context: AppContext, query: Annotated[TextQuery, Query()]) -> Response:
    """List the best name matches in the whole UK, tolerant of typing errors."""
    response_json = await context.search_pool.run_search(
        lambda session: suggestions.suggest_venues_as_json(session, context.media, query.q)
    )
    return Response(response_json, media_type="application/json")


@router.get("/venues/{venue_id}")
def get_venue(session: DatabaseSession, media: Media, venue_id: UUID) -> VenueResponse:
    return pages.get_venue_page(session, media, venue_id)
