from typing import Annotated

from fastapi import APIRouter, Query

from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.schemas import TextQuery
from portico.places import service
from portico.places.schemas import PlaceResponse, PlaceSearchResponse, PointQuery

router = APIRouter(tags=["places"])


@router.get("/places")
async def search_places(
    context: AppContext, query: Annotated[TextQuery, Query()]
) -> PlaceSearchResponse:
    """List the towns, landmarks, postcodes and districts that match the text, best first."""
    return await context.search_pool.run_search(
        lambda session: service.search_places(session, query.q)
    )


@router.get("/places/nearest")
def get_nearest_place(
    session: DatabaseSession, query: Annotated[PointQuery, Query()]
) -> PlaceResponse:
    """Name the town or village that a point is in. `lat` and `lng` are that place's centre."""
    return service.get_nearest_place(session, query.point)
