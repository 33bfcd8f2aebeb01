from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import build_alembic_config
from shelflight.core.commands import open_connection
from shelflight.models.base import Base


def test_migrations_produce_the_schema_of_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(isolated_database_url):
    command.downgrade(build_alembic_config(isolated_database_url), "base")

    with open_connection(isolated_database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]
