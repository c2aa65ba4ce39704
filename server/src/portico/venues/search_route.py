from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.datastructures import QueryParams
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import ValidationError

from portico.core.dependencies import get_context
from portico.venues.schemas import VenueSearchQuery

REPEATED_PARAMETER_NAMES = ("type", "subject")


def parse_search_query(parameters: QueryParams) -> VenueSearchQuery:
    repeated_values = {name: parameters.getlist(name) for name in REPEATED_PARAMETER_NAMES}
    try:
        return VenueSearchQuery.model_validate({**parameters, **repeated_values})
    except ValidationError as error:
        details = [{**item, "loc": ("query", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(details) from error


class SearchRoute(APIRoute):
    """Passes the query string straight to Pydantic.

    FastAPI's own handler inspects each field's annotation on every request, which is about 40% of
    a search's time in Python. The endpoint's signature still defines the OpenAPI operation.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        async def handle_request(request: Request) -> Response:
            query = parse_search_query(request.query_params)
            response: Response = await self.endpoint(await get_context(request), query)
            return response

        return handle_request
