"""Request dependencies that every feature uses."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from shelflight.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]


async def get_base_url(request: Request, settings: AppSettings) -> str:
    """Return the server's public address without a trailing slash."""
    return str(settings.public_base_url or request.base_url).rstrip("/")


BaseUrl = Annotated[str, Depends(get_base_url)]


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Wait in the event loop until the pool has a free connection.

    Waiting in worker threads can deadlock: the waiting requests occupy every thread while the
    requests that hold connections need a thread to finish.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_transaction(
    request: Request, _: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    """Own the request's transaction. Services never commit."""
    with request.app.state.session_factory.begin() as session:
        yield session


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
