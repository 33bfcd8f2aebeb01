import math

import pytest

from shelflight.nutrition.enums import ServingUnit
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.validation.nutrients import RejectionReason
from tests.nutrition.validation.labels import build_macronutrients, get_reasons, validate_label


@pytest.mark.parametrize(
    ("field_name", "amount"),
    [
        ("fat_g", -0.1),
        ("fat_g", math.nan),
        ("sugar_g", math.inf),
        ("protein_g", 100.1),
        ("energy_kcal", 1_200),
        ("sodium_mg", 100_000),
        ("cholesterol_mg", 9_000),
    ],
)
def test_impossible_value_is_rejected(field_name, amount):
    nutrients = validate_label(**{field_name: amount})

    assert nutrients.values == NutrientValues()
    assert get_reasons(nutrients) == {field_name: RejectionReason.IMPOSSIBLE_VALUE}


def test_impossible_value_leaves_the_other_values():
    nutrients = validate_label(**build_macronutrients(250, 3_000, 48, 8), sodium_mg=480)

    assert get_reasons(nutrients).keys() == {"fat_g"}


def test_table_salt_keeps_its_sodium():
    assert validate_label("Salt", sodium_mg=39_333).values.sodium_mg == 39_333


def test_dense_liquid_holds_more_than_100_g_per_100_ml():
    nutrients = validate_label(carbohydrate_g=113, sugar_g=107, serving_unit=ServingUnit.MILLILITER)

    assert nutrients.rejections == ()


def test_label_that_outweighs_the_food_loses_every_value():
    nutrients = validate_label(**build_macronutrients(900, 40, 95, 40), sodium_mg=50)

    assert nutrients.values == NutrientValues()
    assert set(get_reasons(nutrients).values()) == {RejectionReason.EXCESS_TOTAL_WEIGHT}


def test_label_multiplied_past_physical_limits_loses_every_value():
    nutrients = validate_label(**build_macronutrients(4_000, 0, 1_000, 0), sodium_mg=8_000)

    assert nutrients.values == NutrientValues()


def test_saturated_fat_above_fat_rejects_both():
    reason = RejectionReason.SATURATED_FAT_ABOVE_FAT

    assert get_reasons(validate_label(fat_g=2, sat_fat_g=12)) == {
        "fat_g": reason,
        "sat_fat_g": reason,
    }


def test_fat_that_the_energy_confirms_survives_excess_saturated_fat():
    nutrients = validate_label(**build_macronutrients(250, 3, 48, 8), sat_fat_g=30)

    assert get_reasons(nutrients).keys() == {"sat_fat_g"}


def test_sugar_above_carbohydrate_is_rejected():
    nutrients = validate_label(**build_macronutrients(40, 0, 10, 0), sugar_g=23)

    assert get_reasons(nutrients) == {"sugar_g": RejectionReason.SUGAR_ABOVE_CARBOHYDRATE}


def test_sugar_may_exceed_carbohydrate_by_rounding():
    assert validate_label(carbohydrate_g=3.3, sugar_g=6.6, serving_size=15).rejections == ()


def test_label_that_explains_under_half_its_energy_loses_every_value():
    nutrients = validate_label(**build_macronutrients(603, 1.67, 20, 21), sugar_g=3, sodium_mg=0)

    assert nutrients.values == NutrientValues()
    assert set(get_reasons(nutrients).values()) == {RejectionReason.ENERGY_ABOVE_MACRONUTRIENTS}


def test_unexplained_energy_rejects_the_values_that_could_be_too_low():
    nutrients = validate_label(**build_macronutrients(460, 0, 64, 11), sugar_g=4, sodium_mg=1_000)

    assert nutrients.values == NutrientValues(sugar_g=4, sodium_mg=1_000, protein_g=11)


def test_kilojoules_entered_as_kcal_reject_only_the_energy():
    nutrients = validate_label("Soda", **build_macronutrients(176, 0, 10.5, 0), sugar_g=10.5)

    assert get_reasons(nutrients).keys() == {"energy_kcal"}


def test_energy_far_below_the_macronutrients_is_rejected():
    nutrients = validate_label("Cookies", **build_macronutrients(26, 24, 65, 3), sugar_g=32)

    assert get_reasons(nutrients) == {"energy_kcal": RejectionReason.ENERGY_BELOW_MACRONUTRIENTS}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "London Dry Gin"},
        {"ingredients": "Water, alcohol (35%), vanilla bean extractives."},
        {"source_categories": ("en:alcoholic-beverages",)},
    ],
)
def test_alcohol_explains_energy(fields):
    assert validate_label(**build_macronutrients(230, 0, 0, 0), **fields).rejections == ()


@pytest.mark.parametrize("name", ["Root Beer", "Ginger Ale", "Non-Alcoholic Punch"])
def test_soft_drink_gets_no_allowance_for_alcohol(name):
    nutrients = validate_label(name=name, **build_macronutrients(48, 0, 0, 0), sugar_g=0)

    assert nutrients.values.sugar_g is None


def test_fiber_outside_carbohydrate_explains_energy():
    assert validate_label(**build_macronutrients(190, 0.6, 2, 2), fiber_g=85).rejections == ()


def test_polyols_explain_low_energy():
    assert validate_label(**build_macronutrients(0, 0, 100, 0), sugar_g=0).rejections == ()


def test_rounding_on_a_small_serving_explains_energy():
    nutrients = validate_label("Mustard", **build_macronutrients(100, 0, 0, 0), serving_size=5)

    assert nutrients.rejections == ()
