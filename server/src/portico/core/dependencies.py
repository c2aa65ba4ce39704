from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from portico.core.context import Context
from portico.core.database import open_session
from portico.media.store import MediaStore


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def get_media_store(context: AppContext) -> MediaStore:
    return context.media


@asynccontextmanager
async def acquire_session(connection: HTTPConnection, context: Context) -> AsyncIterator[Session]:
    # Requests wait for a connection here, not in a thread. Otherwise the waiting requests could
    # take every thread while those that hold the connections wait for one: a deadlock.
    async with (
        connection.app.state.connection_semaphore,
        contextmanager_in_threadpool(open_session(context.engine)) as session,
    ):
        yield session


async def get_session(connection: HTTPConnection, context: AppContext) -> AsyncIterator[Session]:
    async with acquire_session(connection, context) as session:
        yield session


Media = Annotated[MediaStore, Depends(get_media_store)]
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
