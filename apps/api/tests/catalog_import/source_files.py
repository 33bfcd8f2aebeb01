"""Writes small files in the formats of both sources."""

import csv
import json
import shutil

BARCODE = "00012345678905"
OTHER_BARCODE = "00036000291452"
CHIPS_NUTRIENTS = {1008: 536, 1004: 34, 1258: 3.5, 1005: 54, 2000: 0.8, 1093: 480, 1003: 6.5}

_FOOD_COLUMNS = ["fdc_id", "data_type", "description", "publication_date"]
_USDA_DEFAULTS = {
    "data_type": "branded_food",
    "description": "SEA SALT POTATO CHIPS, SEA SALT",
    "publication_date": "2024-04-01",
    "brand_owner": "Ember Ridge Foods, Inc.",
    "brand_name": "EMBER RIDGE",
    "gtin_upc": "012345678905",
    "ingredients": "POTATOES, SUNFLOWER OIL, SEA SALT.",
    "not_a_significant_source_of": "",
    "serving_size": "28.0",
    "serving_size_unit": "g",
    "branded_food_category": "Chips, Pretzels & Snacks",
    "discontinued_date": "",
}
_BRANDED_COLUMNS = ["fdc_id", *(name for name in _USDA_DEFAULTS if name not in _FOOD_COLUMNS)]
_DUMP_DEFAULTS = {
    "code": "0012345678905",
    "lang": "en",
    "countries_tags": ["en:united-states"],
    "product_name": "Salted potato chips",
    "brands": "Ember Ridge",
    "ingredients_text": "Potatoes, sunflower oil, salt.",
}


def build_usda_products(count):
    return [{"gtin_upc": str(5_000_000_000_000 + index)} for index in range(count)]


def write_usda_directory(directory, *products):
    """Each product overrides columns of a bag of chips; "nutrients" maps ids to amounts."""
    rows = [
        {"fdc_id": fdc_id, "nutrients": CHIPS_NUTRIENTS} | _USDA_DEFAULTS | product
        for fdc_id, product in enumerate(products, start=1)
    ]
    nutrient_rows = [
        {"fdc_id": row["fdc_id"], "nutrient_id": nutrient_id, "amount": amount}
        for row in rows
        for nutrient_id, amount in row["nutrients"].items()
    ]
    nutrient_rows.sort(key=lambda row: row["nutrient_id"])
    directory.mkdir(exist_ok=True)
    _write_csv(directory / "food.csv", _FOOD_COLUMNS, rows)
    _write_csv(directory / "branded_food.csv", _BRANDED_COLUMNS, rows)
    _write_csv(directory / "food_nutrient.csv", ["amount", "fdc_id", "nutrient_id"], nutrient_rows)
    return directory


def write_zip_archive(directory):
    shutil.make_archive(directory, "zip", directory.parent, directory.name)
    return directory.with_suffix(".zip")


def write_dump(path, *records):
    """Each record overrides fields of a bag of chips, or is a line of text."""
    lines = [
        record if isinstance(record, str) else json.dumps(_DUMP_DEFAULTS | record)
        for record in records
    ]
    path.write_text("".join(f"{line}\n" for line in lines), encoding="utf-8")
    return path


def replace_bytes(path, old, new):
    path.write_bytes(path.read_bytes().replace(old, new))


def remove_last_bytes(path, byte_count):
    path.write_bytes(path.read_bytes()[:-byte_count])


def _write_csv(path, columns, rows):
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, columns, extrasaction="ignore", quoting=csv.QUOTE_ALL)
        writer.writeheader()
        writer.writerows(rows)
