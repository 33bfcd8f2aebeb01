import pytest
from sqlalchemy import delete, func, select, text
from typer.testing import CliRunner

from shelflight.__main__ import app as cli_app
from shelflight.core.commands import open_command_session
from shelflight.models.product import Product, ProductStatus
from shelflight.models.search_entry import SearchEntry
from shelflight.search.indexing import index_products
from tests.support.products import create_product


def update_product(session, product, **columns):
    for name, value in columns.items():
        setattr(product, name, value)
    session.flush()
    index_products(session, Product.id == product.id)


def count_entries(database_url):
    with open_command_session(database_url) as session:
        return session.scalar(select(func.count()).select_from(SearchEntry))


def test_renamed_product_is_found_only_by_its_new_name(session, search_names):
    update_product(session, create_product(session, "Morning Flakes"), name="Sunrise Flakes")

    assert (search_names("morning"), search_names("sunrise")) == ([], ["Sunrise Flakes"])


@pytest.mark.parametrize("columns", [{"status": ProductStatus.DRAFT}, {"is_discontinued": True}])
def test_unlisted_product_loses_its_entry(session, columns):
    listed_product = create_product(session)

    update_product(session, create_product(session), **columns)

    assert session.scalars(select(SearchEntry.product_id)).all() == [listed_product.id]


@pytest.mark.parametrize("name", ["a" * 5000, "'; \\ :1A | 🍕", "抹茶", ""])
def test_any_name_can_be_indexed(session, search_names, name):
    create_product(session, name)

    assert search_names("northmill") == [name]


def test_indexing_does_not_wait_for_an_open_transaction_with_the_same_words(isolated_database_url):
    with open_command_session(isolated_database_url) as import_session:
        create_product(import_session, "Quinoa Puffs")
        with open_command_session(isolated_database_url) as curator_session:
            curator_session.execute(text("SET lock_timeout = '1s'"))
            create_product(curator_session, "Quinoa Puffs")

    assert count_entries(isolated_database_url) == 2


def test_reindex_command_restores_missing_entries(isolated_database_url):
    with open_command_session(isolated_database_url) as session:
        create_product(session)
        session.execute(delete(SearchEntry))

    CliRunner().invoke(cli_app, ["search", "reindex"], env={"DATABASE_URL": isolated_database_url})

    assert count_entries(isolated_database_url) == 1
