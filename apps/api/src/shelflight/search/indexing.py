"""Maintenance of the search tables, which are derived from `products`."""

from collections import Counter
from collections.abc import Iterator
from operator import itemgetter
from typing import NamedTuple

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from shelflight.core.bulk_copy import copy_rows
from shelflight.core.worker_pool import BatchMapper
from shelflight.models.base import Base
from shelflight.models.product import IS_LISTED, Product
from shelflight.models.search_entry import SearchEntry
from shelflight.search.entries import IndexedProduct, build_entry_columns, get_searchable_texts
from shelflight.search.terms import TOKEN_PATTERN
from shelflight.search.vocabulary import add_words

BATCH_SIZE = 2000

_ENTRY_TABLE = Base.metadata.tables[SearchEntry.__tablename__]


class _EntryBatch(NamedTuple):
    rows: list[tuple[object, ...]]
    token_counts: Counter[str]


def index_products(
    session: Session, condition: ColumnElement[bool], map_batches: BatchMapper = map
) -> None:
    """Replace the entries of the products that meet `condition`. Unlisted ones get no entry.

    Call it in the transaction that wrote those products, whose row locks keep other writers out.
    """
    session.execute(
        delete(SearchEntry).where(SearchEntry.product_id == Product.id, condition),
        execution_options={"synchronize_session": False},
    )
    token_counts: Counter[str] = Counter()
    for batch in map_batches(_build_entry_batch, _iterate_batches(session, condition)):
        copy_rows(session, _ENTRY_TABLE, batch.rows)
        token_counts.update(batch.token_counts)
    add_words(session, token_counts)


def _iterate_batches(
    session: Session, condition: ColumnElement[bool]
) -> Iterator[list[IndexedProduct]]:
    # In this order, both a scan by rank and the matches of one food touch few pages.
    statement = (
        select(*(getattr(Product, name) for name in IndexedProduct._fields))
        .where(IS_LISTED, condition)
        .order_by(Product.health_score, Product.category)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for rows in session.execute(statement).partitions():
        yield [IndexedProduct(*row) for row in rows]


def _build_entry_batch(products: list[IndexedProduct]) -> _EntryBatch:
    select_values = itemgetter(*_ENTRY_TABLE.c.keys())
    text = " ".join(text for product in products for text in get_searchable_texts(product).values())
    return _EntryBatch(
        rows=[select_values(build_entry_columns(product)) for product in products],
        token_counts=Counter(TOKEN_PATTERN.findall(text)),
    )
