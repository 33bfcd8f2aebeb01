import pytest

from shelflight.nutrition.ingredients.allergens import detect_allergens


@pytest.mark.parametrize(
    ("food", "expected"),
    [
        ("béchamel", "dairy gluten"),
        ("furikake", "fish sesame"),
        ("ponzu", "fish gluten soy"),
        ("XO sauce", "shellfish"),
        ("crème anglaise", "dairy egg"),
        ("Yorkshire pudding", "dairy egg gluten"),
        ("gado gado", "peanuts"),
        ("salad cream", "egg"),
    ],
)
def test_dish_has_every_allergen_of_its_usual_recipe(food, expected):
    assert detect_allergens(f"Rice, {food}").allergens == set(expected.split())


@pytest.mark.parametrize(
    ("food", "expected"),
    [
        ("kimchi", "fish shellfish"),
        ("asafoetida", "gluten"),
        ("brownie pieces", "dairy egg"),
        ("chocolate chips", "dairy soy"),
        ("Grana Padano", "egg"),
    ],
)
def test_allergen_of_only_some_recipes_is_a_trace(food, expected):
    assert detect_allergens(f"Rice, {food}").trace_allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients", ["Kimchi (cabbage, chili, salt)", "Margarine (palm oil; water; salt)"]
)
def test_sub_ingredients_replace_the_traces_of_a_recipe(ingredients):
    assert detect_allergens(ingredients).trace_allergens == set()


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Mayonnaise (pasteurised, 20%)", "egg"),
        ("Soy sauce (naturally brewed, reduced salt)", "soy gluten"),
    ],
)
def test_description_in_brackets_does_not_replace_the_usual_recipe(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    ["Cake (banana)", "Bread (with sesame, flax and chia)", "Flour (enriched, with soy)"],
)
def test_flavor_or_addition_in_brackets_does_not_replace_wheat(ingredients):
    assert "gluten" in detect_allergens(ingredients).allergens


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Cabbage, mayonnaise (20%), carrots", "egg"),
        ("Cabbage, mayonnaise (light)", "egg"),
        ("Rigatoni, pesto", "gluten dairy tree_nuts"),
        ("Beef, Worcestershire sauce, breadcrumbs", "fish gluten"),
        ("Rice, soy sauce", "soy gluten"),
        ("Coffee, non-dairy creamer", "dairy"),
        ("Flour, water, salt", "gluten"),
    ],
)
def test_composite_food_without_sub_ingredients_has_its_usual_allergens(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Mayonnaise (canola oil, water, pea protein)", ""),
        ("Rice, soy sauce (5%) (water, soybeans, salt)", "soy"),
        ("Cookie pieces [sugar, rice flour]", ""),
        ("Breadcrumbs (rice flour), pasta (corn)", ""),
        ("PASTA: BROWN RICE, WATER.", ""),
    ],
)
def test_sub_ingredients_replace_the_usual_recipe(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Enriched flour (niacin, iron), water",
        "Cookies (sugar, corn syrup, cocoa)",
        "Flour sugar salt cocoa thickener (corn starch)",
    ],
)
def test_wheat_food_is_gluten_unless_its_own_sub_ingredients_have_another_base(ingredients):
    assert detect_allergens(ingredients).allergens == {"gluten"}
