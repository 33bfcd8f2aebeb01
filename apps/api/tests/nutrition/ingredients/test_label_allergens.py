import pytest

from shelflight.nutrition.enums import Allergen
from shelflight.nutrition.ingredients.allergens import AllergenAnalysis, analyze_label_allergens
from shelflight.nutrition.label import ProductLabel


def analyze_label(name, ingredients, **fields):
    return analyze_label_allergens(ProductLabel(name=name, ingredients=ingredients, **fields))


def test_declared_allergens_are_added_to_detected_ones():
    analysis = analyze_label("Snack", "Rice, milk", declared_allergens=frozenset({Allergen.SOY}))

    assert analysis.allergens == {"dairy", "soy"}


def test_declared_trace_is_dropped_when_the_allergen_is_contained():
    declared = frozenset({Allergen.DAIRY, Allergen.EGG})

    analysis = analyze_label("Snack", "Rice, milk", declared_trace_allergens=declared)

    assert analysis.trace_allergens == {"egg"}


def test_declaration_does_not_make_a_missing_list_readable():
    assert not analyze_label("Snack", "", declared_allergens=frozenset({Allergen.SOY})).is_readable


def test_gluten_free_name_clears_oats():
    assert analyze_label("Gluten Free Granola", "Oats, oat flour, honey").allergens == set()


@pytest.mark.parametrize("ingredients", ["Oats, wheat starch", "Flour, sugar"])
def test_gluten_free_name_never_clears_wheat(ingredients):
    assert analyze_label("Gluten Free Cookies", ingredients).allergens == {"gluten"}


@pytest.mark.parametrize(
    ("name", "ingredients", "expected"),
    [
        ("Peanut Butter Cup", "Sugar, cocoa butter, salt.", "peanuts"),
        ("Cheddar Cheese", "Cultures, salt, enzymes.", "dairy"),
        ("Whole Wheat Bread", "Water, yeast, salt.", "gluten"),
        ("Mushroom Pizza, 12 oz", "Tomatoes, mushrooms, corn oil.", "gluten"),
        ("Cooked Shrimp", "Water, salt.", "shellfish"),
    ],
)
def test_list_that_lacks_the_named_allergen_is_unreadable_with_a_trace(name, ingredients, expected):
    analysis = analyze_label(name, ingredients)

    assert analysis == AllergenAnalysis(frozenset(), frozenset({expected}), is_readable=False)


@pytest.mark.parametrize(
    ("name", "ingredients", "expected"),
    [
        ("Hazelnut Syrup", "Sugar, water, natural flavor.", "tree_nuts"),
        ("White Bean Hummus", "Beans, olive oil, garlic.", "sesame"),
    ],
)
def test_named_flavor_or_recipe_is_a_trace_of_a_readable_list(name, ingredients, expected):
    analysis = analyze_label(name, ingredients)

    assert analysis == AllergenAnalysis(frozenset(), frozenset({expected}), is_readable=True)


@pytest.mark.parametrize(
    ("name", "ingredients"),
    [
        ("Vegan Cheese", "Water, coconut oil, potato starch."),
        ("Cheddar Slices, Dairy Free", "Water, coconut oil, potato starch."),
        ("Mozzarella Style Shreds", "Water, coconut oil, potato starch."),
        ("Butter Lettuce", "Lettuce."),
        ("Gluten Free Bread", "Water, starch, yeast."),
        ("Bread & Butter Pickles", "Cucumbers, vinegar, sugar."),
        ("Pasta Sauce", "Tomatoes, basil."),
        ("Penne", "Brown rice flour, water."),
        ("Fruit Bar, Carrot Cake", "Dates, carrots, cinnamon."),
        ("Jelly Eggs", "Sugar, pectin."),
        ("Seasoning for Fish", "Salt, dill."),
        ("Oatmeal", "Gluten-free oats."),
    ],
)
def test_name_that_only_resembles_an_allergen_changes_nothing(name, ingredients):
    analysis = analyze_label(name, ingredients)

    assert analysis == AllergenAnalysis(frozenset(), frozenset(), is_readable=True)
