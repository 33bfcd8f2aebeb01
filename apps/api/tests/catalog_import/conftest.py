import pytest
from sqlalchemy import select

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.loader import load_records
from shelflight.catalog_import.open_food_facts.reader import read_open_food_facts_records
from shelflight.catalog_import.usda.reader import read_usda_records
from shelflight.models.product import Product
from shelflight.nutrition.enums import DataSource
from tests.catalog_import.source_files import write_dump, write_usda_directory


class Catalog:
    """Imports files into the test's transaction and reads the resulting products."""

    def __init__(self, session, directory):
        self.session = session
        self.directory = directory

    def import_usda(self, *products):
        return self.import_usda_path(write_usda_directory(self.directory / "release", *products))

    def import_usda_path(self, path):
        context = ImportContext(self.session)
        load_records(context, DataSource.USDA, read_usda_records(context, path))
        return context.summary

    def import_dump(self, *records, country="United States"):
        return self.import_dump_path(write_dump(self.directory / "dump.jsonl", *records), country)

    def import_dump_path(self, path, country="United States"):
        context = ImportContext(self.session)
        records = read_open_food_facts_records(context, path, country)
        load_records(context, DataSource.OPEN_FOOD_FACTS, records)
        return context.summary

    def list_products(self):
        self.session.expire_all()
        return self.session.scalars(select(Product).order_by(Product.barcode)).all()

    def get_only_product(self):
        (product,) = self.list_products()
        return product


@pytest.fixture
def catalog(session, tmp_path):
    return Catalog(session, tmp_path)
