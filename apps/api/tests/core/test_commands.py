import pytest
from alembic import command

from dev.database import build_alembic_config
from shelflight.core.commands import load_settings, open_command_session, open_connection


def test_missing_database_url_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="DATABASE_URL: Field required"):
        load_settings()


def test_address_of_another_database_system_is_refused(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://localhost/shelflight")

    with pytest.raises(SystemExit, match=r"DATABASE_URL: .*postgresql://"):
        load_settings()


def test_unreachable_database_is_reported_without_its_password(tmp_path):
    database_url = f"postgresql://shopper:secret@/shelflight?host={tmp_path}"

    with pytest.raises(SystemExit, match="Cannot connect") as error, open_connection(database_url):
        pass

    assert "secret" not in str(error.value)


def test_unmigrated_database_names_the_migration_command(isolated_database_url):
    command.downgrade(build_alembic_config(isolated_database_url), "base")

    with pytest.raises(SystemExit, match="db:migrate"), open_command_session(isolated_database_url):
        pass
