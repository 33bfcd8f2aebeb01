import pytest

from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.validation.nutrients import RejectionReason
from tests.nutrition.validation.labels import build_macronutrients, get_reasons, validate_label


def test_label_below_the_energy_range_loses_every_value():
    nutrients = validate_label(
        "Hard cheese", **build_macronutrients(56, 5, 0.5, 3.6), sodium_mg=91, cholesterol_mg=15
    )

    assert nutrients.values == NutrientValues()
    assert set(get_reasons(nutrients).values()) == {RejectionReason.ENERGY_OUTSIDE_CATEGORY_RANGE}


def test_label_far_above_the_energy_range_loses_every_value():
    assert (
        validate_label("Dairy milk", **build_macronutrients(300, 16, 24, 16)).values
        == NutrientValues()
    )


def test_rich_recipe_just_above_the_energy_range_keeps_its_values():
    assert validate_label("Ketchup", energy_kcal=230).rejections == ()


def test_macronutrients_reveal_a_wrong_basis_without_stated_energy():
    assert (
        validate_label("Hard cheese", fat_g=2.5, carbohydrate_g=0, protein_g=7).values.fat_g is None
    )


def test_oil_spray_rounded_to_zero_loses_its_fat():
    nutrients = validate_label(
        "Cooking oils and fats", **build_macronutrients(0, 0, 0, 0), serving_size=0.25
    )

    assert nutrients.values.fat_g is None


def test_regular_product_with_the_energy_of_a_light_one_loses_every_value():
    nutrients = validate_label("Sour cream", name="Sour Cream", energy_kcal=60, sodium_mg=15)

    assert nutrients.values == NutrientValues()


@pytest.mark.parametrize(
    ("category_name", "name", "macronutrients"),
    [
        ("Sour cream", "Fat Free Sour Cream", (62, 0, 12, 3)),
        ("Hard cheese", "Fat Free Cheddar", (143, 0, 4, 29)),
        ("Soda", "Diet Cola", (0, 0, 0, 0)),
        ("Hard and novelty candy", "Sugar-Free Hard Candy", (230, 0, 97, 0)),
    ],
)
def test_light_product_keeps_its_values(category_name, name, macronutrients):
    nutrients = validate_label(
        category_name, name=name, sugar_g=0, **build_macronutrients(*macronutrients)
    )

    assert nutrients.rejections == ()


@pytest.mark.parametrize(
    "ingredients",
    [
        "",
        "Potatoes, sunflower oil.",
        "Potatoes, sunflower oil, vinegar, sugar, sea salt, potassium chloride.",
    ],
)
def test_sodium_entered_in_the_wrong_unit_is_rejected(ingredients):
    nutrients = validate_label(
        "Potato chips", name="Salted Chips", ingredients=ingredients, sodium_mg=0.68
    )

    assert get_reasons(nutrients) == {"sodium_mg": RejectionReason.BELOW_CATEGORY_FLOOR}


@pytest.mark.parametrize(
    ("category_name", "name", "carbohydrate_g", "sugar_g"),
    [
        ("Fresh and frozen fruit", "Unsweetened Blueberries", 14, 0),
        ("Dried fruit", "Black Mission Figs", 66, 4),
        ("Fruit juice and smoothies", "No Added Sugar Cherry Juice", 12, 0),
    ],
)
def test_neither_claim_nor_ingredients_explain_fruit_without_sugar(
    category_name, name, carbohydrate_g, sugar_g
):
    nutrients = validate_label(
        category_name, name=name, ingredients=name, carbohydrate_g=carbohydrate_g, sugar_g=sugar_g
    )

    assert get_reasons(nutrients) == {"sugar_g": RejectionReason.BELOW_CATEGORY_FLOOR}


def test_fruit_whose_carbohydrate_is_fiber_keeps_zero_sugar():
    nutrients = validate_label(
        "Fresh and frozen fruit", name="Acai", carbohydrate_g=4, fiber_g=3, sugar_g=0
    )

    assert nutrients.values.sugar_g == 0


def test_claim_explains_sodium_below_the_floor():
    assert validate_label("Potato chips", name="Unsalted Chips", sodium_mg=7).values.sodium_mg == 7


def test_ingredient_list_without_salt_explains_sodium_below_the_floor():
    nutrients = validate_label("Potato chips", ingredients="Potatoes, sunflower oil.", sodium_mg=7)

    assert nutrients.values.sodium_mg == 7


def test_sugar_below_the_floor_is_rejected():
    nutrients = validate_label("Cookies", ingredients="Flour, butter, sugar, eggs.", sugar_g=0.4)

    assert get_reasons(nutrients) == {"sugar_g": RejectionReason.BELOW_CATEGORY_FLOOR}


def test_sweetener_explains_sugar_below_the_floor():
    nutrients = validate_label("Cookies", ingredients="Flour, maltitol syrup, milk.", sugar_g=0.4)

    assert nutrients.values.sugar_g == 0.4


@pytest.mark.parametrize(
    ("field_name", "ingredients"),
    [
        ("fat_g", "CANOLA OIL*, SOY LECITHIN, PROPELLANT."),
        ("sugar_g", "Carbonated water, cane sugar, citric acid."),
        ("sugar_g", "Flour (wheat, niacin [vitamin B3], iron), sugar, eggs."),
        ("sodium_mg", "Asparagus, water and salt."),
        ("cholesterol_mg", "Ingredients: Pork, water, spices."),
    ],
)
def test_zero_that_a_leading_ingredient_contradicts_is_rejected(field_name, ingredients):
    nutrients = validate_label(ingredients=ingredients, **{field_name: 0})

    assert get_reasons(nutrients) == {field_name: RejectionReason.CONTRADICTED_BY_INGREDIENTS}


@pytest.mark.parametrize(
    ("field_name", "ingredients"),
    [
        ("sugar_g", "Vinegar, water, mustard seed, sugar."),
        ("sugar_g", "Chicken (water, seasoning (spices, onion), sugar), flour."),
        ("sugar_g", "Turkey breast, contains 2% or less of sugar."),
    ],
)
def test_minor_ingredient_does_not_contradict_a_zero(field_name, ingredients):
    assert validate_label(ingredients=ingredients, **{field_name: 0}).rejections == ()


@pytest.mark.parametrize(
    ("field_name", "ingredients"),
    [
        ("fat_g", "Carbonated water, lemon oil."),
        ("fat_g", "Butter beans, water."),
        ("sodium_mg", "Green beans, no salt."),
        ("cholesterol_mg", "Chicken broth, carrots."),
    ],
)
def test_look_alike_ingredient_does_not_contradict_a_zero(field_name, ingredients):
    assert validate_label(ingredients=ingredients, **{field_name: 0}).rejections == ()


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Roasted & Salted Cashews", None), ("Unsalted Cashews", 0), ("Un-Salted Cashews", 0)],
)
def test_salt_in_the_name_contradicts_zero_sodium(name, expected):
    assert validate_label("Cashews", name=name, sodium_mg=0).values.sodium_mg == expected
