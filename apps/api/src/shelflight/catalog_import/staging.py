"""Temporary tables that hold an import's rows in PostgreSQL instead of in memory."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from typing import Any, TypeVar

from sqlalchemy import Column, MetaData, Table, text
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateTable, DropTable

from shelflight.core.bulk_copy import copy_rows

COPY_BATCH_SIZE = 5000

ItemT = TypeVar("ItemT")


def define_staging_table(name: str, *columns: Column[Any]) -> Table:
    return Table(
        name,
        MetaData(schema="pg_temp"),
        *columns,
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )


def stage_rows(session: Session, table: Table, rows: Iterable[Sequence[object]]) -> int:
    """Create `table`, fill it with `rows` in column order, and return the row count.

    Each batch is a COPY of its own, so `rows` may read from a cursor of the same session.
    """
    session.execute(DropTable(table, if_exists=True))
    session.execute(CreateTable(table))
    row_count = 0
    for batch in split_into_batches(rows, COPY_BATCH_SIZE):
        copy_rows(session, table, batch)
        row_count += len(batch)
    analyze_table(session, table.name)
    return row_count


def analyze_table(session: Session, table_name: str) -> None:
    """Update planner statistics, which autovacuum cannot do for uncommitted or temporary rows."""
    session.execute(text(f"ANALYZE {table_name}"))


def split_into_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch
