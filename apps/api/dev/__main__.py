"""The dev entry point: the real server with test logins and sample data."""

import os
from contextlib import nullcontext
from typing import Annotated

import typer
import uvicorn

from dev.database import create_database_if_missing, create_temporary_database, migrate_database
from dev.seed import seed_database
from dev.settings import DevSettings
from shelflight.core.commands import load_settings, open_command_session


def run_dev_server(
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = True,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database on the same server, and drop it on Ctrl-C.")
    ] = False,
) -> None:
    """Create, migrate and seed the database as needed, then serve the API."""
    settings = load_settings(DevSettings)
    open_database = create_temporary_database if temporary_database else nullcontext
    with open_database(settings.database_url) as database_url:
        create_database_if_missing(database_url)
        migrate_database(database_url)
        with open_command_session(database_url) as session:
            seed_database(session, settings.media_directory)
        # The reloader builds the app in a child process, which reads the environment.
        os.environ["DATABASE_URL"] = database_url
        uvicorn.run(
            "dev.server:create_dev_app",
            factory=True,
            host="0.0.0.0",
            port=settings.port,
            reload=reload,
        )


if __name__ == "__main__":
    typer.run(run_dev_server)
