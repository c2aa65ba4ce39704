from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from portico.core.body_limit import BodyLimitMiddleware
from portico.core.context import Context
from portico.core.error_handlers import register_error_handlers
from portico.core.schemas import ErrorResponse
from portico.live.hub import LiveHub
from portico.live.subscription import run_live_hub
from portico.routers import ROUTERS


def get_operation_id(route: APIRoute) -> str:
    """Name the app's generated endpoint after the route function."""
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[dict[str, LiveHub]]:
    async with run_live_hub(app.state.context) as live_hub:
        yield {"live_hub": live_hub}
    await app.state.context.search_pool.close_connections()


def create_app(context: Context) -> FastAPI:
    app = FastAPI(
        title="Portico",
        version=version("portico"),
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        # Both pages load scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.state.connection_semaphore = Semaphore(context.settings.database_pool_size)
    app.add_middleware(BodyLimitMiddleware)
    # Lists repeat their keys, so the fastest level already removes most of their size.
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
