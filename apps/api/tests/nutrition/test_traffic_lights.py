import pytest

from shelflight.nutrition.enums import Nutrient
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.traffic_lights import classify_level, compute_health_score


@pytest.mark.parametrize(
    ("nutrient", "value", "expected_level"),
    [
        (Nutrient.FAT, 0, "green"),
        (Nutrient.FAT, 3, "green"),
        (Nutrient.FAT, 3.1, "amber"),
        (Nutrient.FAT, 17.5, "amber"),
        (Nutrient.FAT, 17.6, "red"),
        (Nutrient.SUGAR, 5, "green"),
        (Nutrient.SUGAR, 5.1, "amber"),
        (Nutrient.SUGAR, 22.5, "amber"),
        (Nutrient.SUGAR, 22.6, "red"),
        (Nutrient.SODIUM, 120, "green"),
        (Nutrient.SODIUM, 121, "amber"),
        (Nutrient.SODIUM, 600, "amber"),
        (Nutrient.SODIUM, 601, "red"),
        (Nutrient.CHOLESTEROL, 20, "green"),
        (Nutrient.CHOLESTEROL, 21, "amber"),
        (Nutrient.CHOLESTEROL, 60, "amber"),
        (Nutrient.CHOLESTEROL, 61, "red"),
    ],
)
def test_level_changes_just_above_each_threshold(nutrient, value, expected_level):
    assert classify_level(nutrient, value) == expected_level


@pytest.mark.parametrize("nutrient", Nutrient)
def test_missing_value_is_unknown(nutrient):
    assert classify_level(nutrient, None) == "unknown"


@pytest.mark.parametrize(
    ("values", "expected_score"),
    [
        (NutrientValues(), 0),
        (NutrientValues(fat_g=1, sugar_g=1, sodium_mg=1, cholesterol_mg=1), 0),
        (NutrientValues(fat_g=9, sugar_g=25, sodium_mg=310), 4),
        (NutrientValues(fat_g=30, sugar_g=30, sodium_mg=700, cholesterol_mg=90), 8),
    ],
)
def test_score_counts_two_for_red_and_one_for_amber(values, expected_score):
    assert compute_health_score(values) == expected_score
