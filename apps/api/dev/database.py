"""Creation and removal of development, test and benchmark databases."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from shelflight.core.commands import open_connection

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    with _open_maintenance_connection(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.exec_driver_sql(f"CREATE DATABASE {_quote_name(connection, database_url)}")


def drop_database(database_url: str) -> None:
    with _open_maintenance_connection(database_url) as connection:
        quoted_name = _quote_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new migrated database on the server of `server_url`, then drop it."""
    database_url = replace_database_name(server_url, f"shelflight_tmp_{secrets.token_hex(4)}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def _open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    with open_connection(replace_database_name(database_url, "postgres")) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def _quote_name(connection: Connection, database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL must end with a database name.")
    return connection.dialect.identifier_preparer.quote(database_name)
