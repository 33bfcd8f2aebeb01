import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shelflight.nutrition.categories.taxonomy import list_categories
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.validation.rejections import FIELD_NAMES, get_amounts
from tests.nutrition.validation.labels import validate_label

LABEL_FIELDS = st.fixed_dictionaries(
    {
        "category_name": st.sampled_from(["", *(category.name for category in list_categories())]),
        "serving_size": st.none() | st.floats(),
        "ingredients": st.text("salt, ()[]"),
        **dict.fromkeys(FIELD_NAMES, st.none() | st.floats() | st.floats(0, 100)),
    }
)


@pytest.mark.parametrize(
    ("field_name", "amount", "expected"),
    [
        ("fat_g", 3.04, 3),
        ("fat_g", 3.05, 3.1),
        ("sugar_g", 22.55, 22.6),
        ("sodium_mg", 120.4, 120),
        ("sodium_mg", 120.5, 121),
        ("energy_kcal", 42.07, 42),
    ],
)
def test_value_is_rounded_half_up_to_its_displayed_precision(field_name, amount, expected):
    assert getattr(validate_label(**{field_name: amount}).values, field_name) == expected


def test_insignificant_nutrient_without_value_is_zero():
    statement = (
        "NOT A SIGNIFICANT SOURCE OF SATURATED FAT, CHOLESTEROL, DIETARY FIBER, TOTAL SUGARS."
    )

    nutrients = validate_label(insignificant_nutrients=statement)

    assert nutrients.values == NutrientValues(sat_fat_g=0, cholesterol_mg=0, fiber_g=0, sugar_g=0)


def test_insignificant_nutrient_keeps_its_stated_value():
    nutrients = validate_label(insignificant_nutrients="Not a significant source of fat", fat_g=1.2)

    assert nutrients.values.fat_g == 1.2


@pytest.mark.parametrize("nutrient_name", ["trans fat", "calories from fat", "added sugars"])
def test_insignificant_component_leaves_its_total_unknown(nutrient_name):
    nutrients = validate_label(
        insignificant_nutrients=f"Not a significant source of {nutrient_name}."
    )

    assert nutrients.values == NutrientValues()


def test_insignificant_nutrient_is_validated_like_a_stated_zero():
    nutrients = validate_label(
        insignificant_nutrients="Not a significant source of sugars.",
        ingredients="Sugar, mint oil.",
    )

    assert nutrients.values.sugar_g is None


@given(LABEL_FIELDS)
def test_validated_values_are_finite_and_not_negative(fields):
    amounts = get_amounts(validate_label(**fields).values)

    assert all(amount is None or 0 <= amount < math.inf for amount in amounts)


@given(LABEL_FIELDS)
def test_each_lost_value_has_exactly_one_rejection(fields):
    nutrients = validate_label(**fields)

    lost_names = [
        name
        for name in FIELD_NAMES
        if fields[name] is not None and getattr(nutrients.values, name) is None
    ]
    assert sorted(rejection.field_name for rejection in nutrients.rejections) == sorted(lost_names)
