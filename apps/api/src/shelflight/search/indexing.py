"""Maintenance of the search tables, which are derived from `products`."""

from collections import Counter
from collections.abc import Iterator
from typing import Any, cast

from psycopg import Connection
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from shelflight.models.product import IS_LISTED, Product
from shelflight.models.search_entry import SearchEntry
from shelflight.search.entries import IndexedProduct, build_entry_columns, get_searchable_texts
from shelflight.search.terms import TOKEN_PATTERN
from shelflight.search.vocabulary import add_words

BATCH_SIZE = 5000

_COLUMN_NAMES = SearchEntry.__table__.columns.keys()
_COPY_STATEMENT = f"COPY {SearchEntry.__tablename__} ({', '.join(_COLUMN_NAMES)}) FROM STDIN"


def index_products(session: Session, condition: ColumnElement[bool]) -> None:
    """Replace the entries of the products that meet `condition`. Unlisted ones get no entry.

    Call it in the transaction that wrote those products, whose row locks keep other writers out.
    """
    session.execute(
        delete(SearchEntry).where(SearchEntry.product_id == Product.id, condition),
        execution_options={"synchronize_session": False},
    )
    token_counts: Counter[str] = Counter()
    for products in _iterate_batches(session, condition):
        _copy_entries(session, products, token_counts)
    add_words(session, token_counts)


def _iterate_batches(
    session: Session, condition: ColumnElement[bool]
) -> Iterator[list[IndexedProduct]]:
    # Entries that are stored by category put the matches of one search on few pages.
    statement = (
        select(*(getattr(Product, name) for name in IndexedProduct._fields))
        .where(IS_LISTED, condition)
        .order_by(Product.category)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for rows in session.execute(statement).partitions():
        yield [IndexedProduct(*row) for row in rows]


def _copy_entries(
    session: Session, products: list[IndexedProduct], token_counts: Counter[str]
) -> None:
    connection = cast(Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(_COPY_STATEMENT) as copy:
        for product in products:
            columns = build_entry_columns(product)
            copy.write_row([columns[name] for name in _COLUMN_NAMES])
            text = " ".join(get_searchable_texts(product).values())
            token_counts.update(TOKEN_PATTERN.findall(text))
