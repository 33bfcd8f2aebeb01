"""Start-up steps of command-line programs. Each exits with a message instead of a traceback."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy import Connection, inspect
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from shelflight.core.database import create_database_engine
from shelflight.core.settings import Settings


def load_settings(settings_class: type[Settings] = Settings) -> Settings:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}.") from error


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(database_url)
    try:
        connection = engine.connect()
    except OperationalError as error:
        # Formatting a URL masks its password.
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {engine.url.set(drivername='postgresql')}. "
            f"Check that it is running and that DATABASE_URL is correct.\n{error.orig}"
        ) from error
    try:
        yield connection
    finally:
        connection.close()
        engine.dispose()


def require_schema(connection: Connection) -> None:
    if not inspect(connection).has_table("products"):
        raise SystemExit("The database at DATABASE_URL has no schema. Run `npm run db:migrate`.")


@contextmanager
def open_command_session(database_url: str) -> Iterator[Session]:
    """Yield a session on a migrated database, and commit it if the block succeeds."""
    with open_connection(database_url) as connection, Session(connection) as session:
        require_schema(session.connection())
        yield session
        session.commit()
