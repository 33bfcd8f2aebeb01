from datetime import date

import pytest

from shelflight.nutrition.label import NutrientValues
from tests.catalog_import.source_files import BARCODE, CHIPS_NUTRIENTS, OTHER_BARCODE


def test_text_is_made_readable(catalog):
    catalog.import_usda({})

    product = catalog.get_only_product()
    assert (product.name, product.brand) == ("Sea Salt Potato Chips", "Ember Ridge")
    assert product.ingredients == "Potatoes, sunflower oil, sea salt."


def test_product_records_its_origin(catalog):
    catalog.import_usda({"fdc_id": 77})

    product = catalog.get_only_product()
    assert (product.data_sources, product.source_id) == (["usda"], "77")
    assert product.label_date == date(2024, 4, 1)


def test_each_nutrient_id_fills_its_field(catalog):
    catalog.import_usda({"nutrients": CHIPS_NUTRIENTS | {1253: 0, 1079: 4, 1087: 20}})

    assert catalog.get_only_product().per_100g == NutrientValues(
        energy_kcal=536,
        fat_g=34,
        sat_fat_g=3.5,
        carbohydrate_g=54,
        sugar_g=0.8,
        sodium_mg=480,
        cholesterol_mg=0,
        protein_g=6.5,
        fiber_g=4,
    )


@pytest.mark.parametrize(("nutrients", "expected"), [({1063: 2}, 2), ({1063: 2, 2000: 1}, 1)])
def test_sugar_falls_back_to_its_second_nutrient_id(catalog, nutrients, expected):
    catalog.import_usda({"nutrients": nutrients})

    assert catalog.get_only_product().sugar_g == expected


def test_interleaved_nutrient_rows_reach_their_own_product(catalog):
    catalog.import_usda({}, {"gtin_upc": OTHER_BARCODE, "nutrients": CHIPS_NUTRIENTS | {1093: 700}})

    assert [product.sodium_mg for product in catalog.list_products()] == [480, 700]


def test_empty_amount_is_unknown(catalog):
    catalog.import_usda({"nutrients": CHIPS_NUTRIENTS | {1093: ""}})

    assert catalog.get_only_product().sodium_mg is None


def test_insignificant_nutrient_is_zero(catalog):
    catalog.import_usda({"not_a_significant_source_of": "Not a significant source of cholesterol"})

    assert catalog.get_only_product().cholesterol_mg == 0


def test_rejected_value_is_counted_and_stored_as_unknown(catalog):
    summary = catalog.import_usda({"nutrients": CHIPS_NUTRIENTS | {1093: -5}})

    assert summary.rejected_values.total() == 1
    assert catalog.get_only_product().sodium_mg is None


@pytest.mark.parametrize(
    ("size", "unit", "expected"),
    [
        ("28.0", "GRM", (28, "g")),
        ("28.0", "", (28, "g")),
        ("240", "MLT", (240, "ml")),
        ("28.0", "IU", (None, "g")),
        ("0", "g", (None, "g")),
        ("about 28", "g", (None, "g")),
    ],
)
def test_serving_is_read_in_grams_or_milliliters(catalog, size, unit, expected):
    catalog.import_usda({"serving_size": size, "serving_size_unit": unit})

    product = catalog.get_only_product()
    assert (product.serving_size, product.serving_unit) == expected


@pytest.mark.parametrize("brand_name", ["", "N/A"])
def test_brand_falls_back_to_the_owner(catalog, brand_name):
    catalog.import_usda({"brand_name": brand_name})

    assert catalog.get_only_product().brand == "Ember Ridge Foods"


@pytest.mark.parametrize("code", ["12345678905", "01234567890", "0-12345-67890-5", BARCODE])
def test_barcode_forms_are_normalized(catalog, code):
    catalog.import_usda({"gtin_upc": code})

    assert catalog.get_only_product().barcode == BARCODE


def test_product_with_a_wrong_check_digit_is_kept(catalog):
    catalog.import_usda({"gtin_upc": "012345678900"})

    assert catalog.get_only_product().barcode == "00012345678900"


def test_latest_publication_of_a_barcode_is_kept(catalog):
    summary = catalog.import_usda(
        {"description": "NEW CHIPS", "publication_date": "2025-01-01"},
        {"description": "OLD CHIPS", "publication_date": "2019-01-01", "gtin_upc": BARCODE},
    )

    assert catalog.get_only_product().name == "New Chips"
    assert summary.skipped_rows == {"older version of a barcode": 1}


def test_highest_id_breaks_a_tie_on_publication_date(catalog):
    catalog.import_usda({"fdc_id": 9}, {"fdc_id": 100}, {"fdc_id": 20})

    assert catalog.get_only_product().source_id == "100"


def test_discontinued_latest_version_is_not_replaced_by_an_older_one(catalog):
    summary = catalog.import_usda(
        {"publication_date": "2019-01-01"}, {"discontinued_date": "2024-03-01"}
    )

    assert catalog.list_products() == []
    assert summary.skipped_rows["discontinued"] == 1


@pytest.mark.parametrize(
    ("columns", "reason"),
    [
        ({"gtin_upc": "N/A"}, "no valid barcode"),
        ({"description": " - "}, "no product name"),
        ({"description": "CHIPS " * 200}, "text too long"),
        ({"publication_date": "yesterday"}, "malformed row in food.csv"),
        ({"ingredients": "SALT\x00"}, "malformed row in branded_food.csv"),
        ({"ingredients": "SALT, " * 30_000}, "malformed row in branded_food.csv"),
    ],
)
def test_bad_product_is_skipped_and_counted_once(catalog, columns, reason):
    summary = catalog.import_usda({"gtin_upc": OTHER_BARCODE} | columns, {})

    assert catalog.get_only_product().barcode == BARCODE
    assert summary.skipped_rows == {reason: 1}


@pytest.mark.parametrize("amount", ["trace", "nan", "inf"])
def test_bad_nutrient_row_is_skipped_and_counted(catalog, amount):
    summary = catalog.import_usda({"nutrients": CHIPS_NUTRIENTS | {1093: amount}})

    assert catalog.get_only_product().sodium_mg is None
    assert summary.skipped_rows == {"malformed row in food_nutrient.csv": 1}
