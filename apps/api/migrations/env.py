"""The Alembic environment. It migrates DATABASE_URL, or the `database_url` config attribute."""

import logging

from alembic import context

from shelflight.core.commands import load_settings, open_connection
from shelflight.models.base import Base

if context.config.cmd_opts is not None:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

database_url = context.config.attributes.get("database_url") or load_settings().database_url

with open_connection(database_url) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
