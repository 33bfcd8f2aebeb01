import os
import signal
import subprocess

import psycopg
import pytest
from typer.testing import CliRunner

from shelflight.__main__ import app
from tests.catalog_import.source_files import (
    OTHER_BARCODE,
    remove_last_bytes,
    write_dump,
    write_usda_directory,
)
from tests.support.server_process import CLI_COMMAND, TIMEOUT_SECONDS, wait_until


def read_catalog(connection):
    return [
        connection.execute(f"SELECT * FROM {table_name} ORDER BY barcode").fetchall()
        for table_name in ("products", "source_records")
    ]


def has_session(connection, condition):
    query = f"SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    return connection.execute(query).fetchone() is not None


@pytest.fixture
def connection(isolated_database_url):
    with psycopg.connect(isolated_database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def run_import(isolated_database_url):
    runner = CliRunner(env={"DATABASE_URL": isolated_database_url})
    return lambda *arguments: runner.invoke(app, ["catalog", "import", *map(str, arguments)])


@pytest.fixture
def next_release(run_import, tmp_path):
    """A release that renames the catalog's only product and adds another."""
    run_import("usda", write_usda_directory(tmp_path / "first", {}))
    return write_usda_directory(
        tmp_path / "next", {"description": "RIDGED POTATO CHIPS"}, {"gtin_upc": OTHER_BARCODE}
    )


@pytest.fixture
def blocked_importer(isolated_database_url, connection, next_release):
    """An importer process that has written its rows and waits for a lock before it commits."""
    environment = os.environ | {"DATABASE_URL": isolated_database_url, "PGAPPNAME": "importer"}
    with psycopg.connect(isolated_database_url) as lock_holder:
        # This mode allows writes and blocks the ANALYZE that follows them.
        lock_holder.execute("LOCK products IN SHARE UPDATE EXCLUSIVE MODE")
        command = [*CLI_COMMAND, "catalog", "import", "usda", next_release]
        with subprocess.Popen(command, env=environment, stderr=subprocess.PIPE) as process:
            try:
                wait_until(lambda: has_session(connection, "wait_event_type = 'Lock'"))
                yield process
            finally:
                process.kill()


def test_summary_lists_counts_by_reason(run_import, tmp_path):
    result = run_import("usda", write_usda_directory(tmp_path / "usda", {}, {"gtin_upc": "N/A"}))

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "Imported: 1",
        "Updated: 0",
        "Unchanged: 0",
        "Skipped rows: 1",
        "  no valid barcode: 1",
        "Rejected values: 0",
    ]


def test_dump_is_committed_for_the_country_option(run_import, connection, tmp_path):
    french_record = {"code": OTHER_BARCODE, "countries_tags": ["en:france"]}
    dump_path = write_dump(tmp_path / "dump.jsonl", {}, french_record)

    run_import("open-food-facts", dump_path, "--country", "France")

    assert connection.execute("SELECT barcode FROM products").fetchall() == [(OTHER_BARCODE,)]


def test_truncated_file_fails_and_leaves_the_catalog(run_import, connection, next_release):
    expected = read_catalog(connection)
    remove_last_bytes(next_release / "food_nutrient.csv", 5)

    result = run_import("usda", next_release)

    assert result.exit_code == 1
    assert "food_nutrient.csv is truncated" in result.output
    assert read_catalog(connection) == expected


@pytest.mark.usefixtures("blocked_importer")
def test_concurrent_import_is_refused(run_import, next_release):
    result = run_import("usda", next_release)

    assert result.exit_code == 1
    assert "Another import is running" in result.output


def test_killed_import_leaves_the_catalog(blocked_importer, connection):
    blocked_importer.kill()
    wait_until(lambda: not has_session(connection, "application_name = 'importer'"))

    query = "SELECT name, record::json->'label'->>'name' FROM products FULL JOIN source_records"
    assert connection.execute(f"{query} USING (barcode)").fetchall() == [
        ("Sea Salt Potato Chips", "SEA SALT POTATO CHIPS, SEA SALT")
    ]


def test_interrupted_import_says_that_the_catalog_is_unchanged(blocked_importer):
    blocked_importer.send_signal(signal.SIGTERM)

    _, error_output = blocked_importer.communicate(timeout=TIMEOUT_SECONDS)

    assert error_output.endswith(b"The import was interrupted. The catalog is unchanged.\n")
