import signal
from collections import Counter
from collections.abc import Callable, Iterable
from concurrent.futures import BrokenExecutor
from functools import partial
from pathlib import Path
from typing import Annotated

import psycopg
import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TimeElapsedColumn
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from shelflight.catalog_import.context import ImportContext, ImportSummary
from shelflight.catalog_import.errors import CatalogImportError
from shelflight.catalog_import.loader import load_records
from shelflight.catalog_import.open_food_facts.reader import read_open_food_facts_records
from shelflight.catalog_import.records import ProductRecord
from shelflight.catalog_import.usda.reader import read_usda_records
from shelflight.core.commands import load_settings, open_command_session, open_connection
from shelflight.nutrition.enums import DataSource

RecordReader = Callable[[ImportContext], Iterable[ProductRecord]]

app = typer.Typer(help="Manage the product catalog.", no_args_is_help=True)
import_app = typer.Typer(help="Import or update products from a file.", no_args_is_help=True)
app.add_typer(import_app, name="import")


@import_app.command("usda")
def import_usda(path: Annotated[Path, typer.Argument(exists=True)]) -> None:
    """Import a USDA Branded Foods CSV archive or its extracted directory."""
    _run_import(DataSource.USDA, partial(read_usda_records, path=path))


@import_app.command("open-food-facts")
def import_open_food_facts(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    country: Annotated[
        str, typer.Option(help="English name of the country whose products are imported.")
    ] = "United States",
) -> None:
    """Import an Open Food Facts JSONL dump, gzipped or not."""
    reader = partial(read_open_food_facts_records, path=path, country=country)
    _run_import(DataSource.OPEN_FOOD_FACTS, reader)


def _run_import(source: DataSource, read_records: RecordReader) -> None:
    database_url = load_settings().database_url
    # Handle termination like Ctrl+C: cancel the running statement and report the rollback.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with _create_progress() as progress, open_command_session(database_url) as session:
        context = ImportContext(session, progress)
        _load_or_exit(context, source, read_records(context))
    _print_summary(context.summary)
    _vacuum_database(database_url)


def _load_or_exit(
    context: ImportContext, source: DataSource, records: Iterable[ProductRecord]
) -> None:
    try:
        load_records(context, source, records)
    except KeyboardInterrupt as error:
        raise SystemExit("The import was interrupted. The catalog is unchanged.") from error
    except (CatalogImportError, OSError, BrokenExecutor, DBAPIError, psycopg.Error) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(f"The import failed: {cause}\nThe catalog is unchanged.") from error


def _create_progress() -> Progress:
    return Progress(
        "{task.description}",
        BarColumn(),
        TaskProgressColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
        refresh_per_second=2,
    )


def _vacuum_database(database_url: str) -> None:
    """Update the visibility map, without which queries on new rows cannot use index-only scans."""
    with open_connection(database_url) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT").execute(text("VACUUM ANALYZE"))


def _print_summary(summary: ImportSummary) -> None:
    typer.echo(f"Imported: {summary.imported_count:,}")
    typer.echo(f"Updated: {summary.updated_count:,}")
    typer.echo(f"Unchanged: {summary.unchanged_count:,}")
    _print_counts("Skipped rows", summary.skipped_rows)
    _print_counts("Rejected values", summary.rejected_values)


def _print_counts(title: str, counts_by_reason: Counter[str]) -> None:
    typer.echo(f"{title}: {counts_by_reason.total():,}")
    for reason, count in counts_by_reason.most_common():
        typer.echo(f"  {reason}: {count:,}")
