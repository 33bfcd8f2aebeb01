from shelflight.nutrition.comparison import NutrientDifference, compare_nutrients
from shelflight.nutrition.enums import Nutrient
from shelflight.nutrition.label import NutrientValues


def test_improvement_has_a_negative_amount_and_percentage():
    differences = compare_nutrients(NutrientValues(sugar_g=25), NutrientValues(sugar_g=2))

    assert differences == [NutrientDifference(Nutrient.SUGAR, difference=-23, percent_change=-92)]


def test_increase_from_zero_has_no_percentage():
    differences = compare_nutrients(NutrientValues(sodium_mg=0), NutrientValues(sodium_mg=140))

    assert differences == [NutrientDifference(Nutrient.SODIUM, difference=140, percent_change=None)]


def test_remaining_amount_is_never_reported_as_100_percent_less():
    [difference] = compare_nutrients(NutrientValues(sodium_mg=900), NutrientValues(sodium_mg=2))

    assert difference.percent_change == -99


def test_equal_and_unknown_values_are_omitted():
    original = NutrientValues(fat_g=5, sugar_g=10)
    alternative = NutrientValues(fat_g=5, sodium_mg=10)

    assert compare_nutrients(original, alternative) == []


def test_largest_improvement_relative_to_its_threshold_is_first():
    original = NutrientValues(fat_g=1, sugar_g=25, sodium_mg=300)
    alternative = NutrientValues(fat_g=30, sugar_g=5, sodium_mg=200)

    differences = compare_nutrients(original, alternative)

    assert [difference.nutrient for difference in differences] == ["sugar", "sodium", "fat"]
