import pytest

from shelflight.catalog_import.open_food_facts.nutrients import read_nutrients, read_serving_unit
from shelflight.catalog_import.open_food_facts.schema import DumpProduct
from shelflight.nutrition.label import NutrientValues


def build_old_schema_fields(amounts):
    return {"nutriments": {f"{name}_100g": amount for name, amount in amounts.items()}}


def build_new_schema_fields(amounts, source="packaging", **set_fields):
    nutrients = {name: {"value": amount, "source": source} for name, amount in amounts.items()}
    return {"nutrition": {"aggregated_set": {"per": "100g", "nutrients": nutrients} | set_fields}}


def parse_nutrients(fields):
    return read_nutrients(DumpProduct.model_validate(fields))


@pytest.fixture(params=[build_old_schema_fields, build_new_schema_fields])
def build_fields(request):
    return request.param


def test_each_nutrient_name_fills_its_field(build_fields):
    amounts = {"fat": 1, "saturated-fat": 2, "carbohydrates": 3, "sugars": 4, "proteins": 5}

    assert parse_nutrients(build_fields(amounts | {"fiber": 0})) == NutrientValues(
        fat_g=1, sat_fat_g=2, carbohydrate_g=3, sugar_g=4, protein_g=5, fiber_g=0
    )


def test_sodium_is_converted_from_grams(build_fields):
    assert parse_nutrients(build_fields({"sodium": 0.4})).sodium_mg == 400


def test_salt_is_converted_to_sodium(build_fields):
    assert parse_nutrients(build_fields({"salt": 3})).sodium_mg == 1200


def test_higher_of_conflicting_salt_and_sodium_is_used(build_fields):
    assert parse_nutrients(build_fields({"salt": 3, "sodium": 0.0012})).sodium_mg == 1200


def test_cholesterol_is_converted_from_grams(build_fields):
    assert parse_nutrients(build_fields({"cholesterol": 0.025})).cholesterol_mg == 25


@pytest.mark.parametrize("name", ["energy", "energy-kj"])
def test_kilojoules_are_converted_to_kilocalories(build_fields, name):
    assert round(parse_nutrients(build_fields({name: 176})).energy_kcal) == 42


def test_declared_kilocalories_take_precedence_over_kilojoules(build_fields):
    assert parse_nutrients(build_fields({"energy": 176, "energy-kcal": 45})).energy_kcal == 45


@pytest.mark.parametrize(("value", "expected"), [("1.5", 1.5), ("", None), ("traces", None)])
def test_text_amount_is_a_number_or_unknown(build_fields, value, expected):
    assert parse_nutrients(build_fields({"fat": value})).fat_g == expected


@pytest.mark.parametrize(
    "fields",
    [
        build_new_schema_fields({"fat": 1}, source="estimate"),
        build_new_schema_fields({"fat": 1}, preparation="prepared"),
        build_new_schema_fields({"fat": 1}, per="serving"),
        {"nutriments": {"fat_prepared_100g": 1, "fat_serving": 1}},
    ],
)
def test_only_declared_values_per_100_as_sold_are_read(fields):
    assert parse_nutrients(fields) == NutrientValues()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (build_new_schema_fields({}, per="100ml"), "ml"),
        ({"serving_quantity_unit": "ml"}, "ml"),
        ({"serving_size": "8 OZA (240 ml)"}, "ml"),
        ({"quantity": "1.5 L"}, "ml"),
        ({"serving_size": "0.5 cup (66 g)", "quantity": "473 ml"}, "g"),
        ({}, "g"),
    ],
)
def test_drinks_are_per_100_milliliters(fields, expected):
    assert read_serving_unit(DumpProduct.model_validate(fields)) == expected


def test_salted_chips_with_a_salt_unit_error_do_not_show_green(catalog, build_fields):
    catalog.import_dump(build_fields({"energy-kcal": 536, "fat": 34, "salt": 0.0017}))

    assert catalog.get_only_product().sodium_mg is None
