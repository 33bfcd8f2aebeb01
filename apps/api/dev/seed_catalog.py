"""Loads the sample catalog: invented brands with realistic labels."""

import csv
from pathlib import Path

from sqlalchemy.orm import Session

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.product_rows import derive_records
from shelflight.catalog_import.product_writer import write_products
from shelflight.catalog_import.records import ProductRecord
from shelflight.core.barcodes import GTIN_LENGTH
from shelflight.nutrition.enums import Diet, ServingUnit
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.products.columns import NUTRIENT_COLUMN_NAMES

# Its barcodes start with 4, the prefix that is reserved for use inside one store.
PRODUCTS_PATH = Path(__file__).parent / "data" / "products.csv"


def seed_catalog(session: Session) -> None:
    write_products(ImportContext(session), [derive_records(read_sample_records())])


def read_sample_records() -> list[ProductRecord]:
    with PRODUCTS_PATH.open(encoding="utf-8", newline="") as file:
        return [
            ProductRecord(barcode=row["barcode"].zfill(GTIN_LENGTH), label=_parse_label(row))
            for row in csv.DictReader(file)
        ]


def _parse_label(row: dict[str, str]) -> ProductLabel:
    amounts = {name: float(row[name]) for name in NUTRIENT_COLUMN_NAMES if row[name]}
    return ProductLabel(
        name=row["name"],
        brand=row["brand"],
        ingredients=row["ingredients"],
        per_100g=NutrientValues(**amounts),
        serving_size=float(row["serving_size"]),
        serving_unit=ServingUnit(row["serving_unit"]),
        source_categories=(row["source_category"],),
        diet_claims=frozenset(map(Diet, row["diet_claims"].split())),
        has_electrolyte_tag=row["has_electrolyte_tag"] == "true",
    )
