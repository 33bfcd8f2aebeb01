"""The production entry point."""

import uvicorn
from fastapi import FastAPI

from shelflight.app import create_app
from shelflight.auth.identity import create_identity_verifier
from shelflight.core.commands import load_settings, open_connection, require_schema


def create_production_app() -> FastAPI:
    settings = load_settings()
    return create_app(settings, create_identity_verifier(settings))


def run_server() -> None:
    """Serve the API on PORT, with WEB_CONCURRENCY worker processes."""
    settings = load_settings()
    with open_connection(settings.database_url) as connection:
        require_schema(connection)
    uvicorn.run(
        "shelflight.main:create_production_app", factory=True, host="0.0.0.0", port=settings.port
    )
