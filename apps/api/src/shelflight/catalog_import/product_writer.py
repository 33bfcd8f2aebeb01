"""Writes derived rows to `products`, matching them by barcode."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from operator import itemgetter

from sqlalchemy import Column, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.product_rows import ProductBatch
from shelflight.catalog_import.staging import analyze_table, define_staging_table, stage_rows
from shelflight.core.worker_pool import BatchMapper
from shelflight.models.product import Product, ProductStatus
from shelflight.search.indexing import index_products

_PRESERVED_COLUMNS = {"id", "image_photo_key", "status", "is_curated", "updated_at"}
_COLUMNS = [column for column in Product.__table__.c if column.name not in _PRESERVED_COLUMNS]
_STAGED = define_staging_table(
    "staged_products", *(Column(column.name, column.type) for column in _COLUMNS)
)


def write_products(
    context: ImportContext, batches: Iterable[ProductBatch], map_batches: BatchMapper = map
) -> None:
    """Insert the new products, update those that changed, and index both for search."""
    session, summary = context.session, context.summary
    row_count = stage_rows(session, _STAGED, _iterate_rows(context, batches))
    with context.show_step("Writing products"):
        curated_count, discontinued_count = _count_excluded_rows(session)
        timestamp = session.execute(select(func.clock_timestamp())).scalar_one()
        summary.updated_count = _update_changed_products(session, timestamp)
        summary.imported_count = _insert_new_products(session, timestamp)
        analyze_table(session, Product.__tablename__)
    with context.show_step("Indexing for search"):
        index_products(session, Product.updated_at == timestamp, map_batches)
    context.count_skipped_rows("edited by a curator", curated_count)
    context.count_skipped_rows("discontinued", discontinued_count)
    written_count = summary.updated_count + summary.imported_count
    summary.unchanged_count = row_count - written_count - curated_count - discontinued_count


def _iterate_rows(
    context: ImportContext, batches: Iterable[ProductBatch]
) -> Iterator[tuple[object, ...]]:
    select_values = itemgetter(*_STAGED.c.keys())
    for batch in batches:
        context.summary.skipped_rows.update(batch.skipped_rows)
        context.summary.rejected_values.update(batch.rejected_values)
        yield from map(select_values, batch.rows)


def _count_excluded_rows(session: Session) -> tuple[int, int]:
    """Count the staged rows of curated products, and of new products that are discontinued."""
    statement = select(
        func.count().filter(Product.is_curated),
        func.count().filter(Product.id.is_(None), _STAGED.c.is_discontinued),
    ).outerjoin_from(_STAGED, Product, Product.barcode == _STAGED.c.barcode)
    curated_count, discontinued_count = session.execute(statement).one()
    return curated_count, discontinued_count


def _update_changed_products(session: Session, timestamp: datetime) -> int:
    statement = (
        update(Product)
        .where(Product.barcode == _STAGED.c.barcode, ~Product.is_curated)
        .where(tuple_(*_COLUMNS).is_distinct_from(tuple_(*_STAGED.c)))
        .values(**_STAGED.c, updated_at=timestamp)
    )
    return session.connection().execute(statement).rowcount


def _insert_new_products(session: Session, timestamp: datetime) -> int:
    rows = select(_STAGED, literal(ProductStatus.PUBLISHED.value), literal(timestamp))
    statement = (
        insert(Product)
        .from_select([*_COLUMNS, "status", "updated_at"], rows.where(~_STAGED.c.is_discontinued))
        .on_conflict_do_nothing(index_elements=[Product.barcode])
        .execution_options(preserve_rowcount=True)
    )
    return session.connection().execute(statement).rowcount
