import pytest

from shelflight.nutrition.enums import Diet
from shelflight.nutrition.ingredients.additives import detect_additive_codes
from shelflight.nutrition.ingredients.allergens import analyze_label_allergens
from shelflight.nutrition.ingredients.diets import derive_diet_tags
from shelflight.nutrition.label import ProductLabel


def derive_tags(ingredients, name="Snack", **fields):
    label = ProductLabel(name=name, ingredients=ingredients, **fields)
    return derive_diet_tags(
        label, analyze_label_allergens(label), detect_additive_codes(ingredients)
    )


@pytest.mark.parametrize(
    "ingredients",
    [
        "Kidney beans, coconut meat, blood orange, honeydew",
        "Vegetable broth, vegetable glycerin, vitamin D2",
        "Cocoa mass, sugar, cocoa butter. May contain milk.",
        "Sugar, pectin. Contains no gelatin.",
    ],
)
def test_plant_food_is_vegetarian_and_vegan(ingredients):
    assert derive_tags(ingredients) == ["natural", "vegetarian", "vegan"]


@pytest.mark.parametrize(
    "ingredients",
    [
        "Oats, honey",
        "Rice, whey",
        "Chicken eggs",
        "Sugar, beeswax",
        "Milk, microbial rennet",
        "Orange juice, vitamin D3",
    ],
)
def test_animal_product_is_vegetarian_but_not_vegan(ingredients):
    assert derive_tags(ingredients) == ["natural", "vegetarian"]


@pytest.mark.parametrize(
    "ingredients",
    [
        "Beans, lard",
        "Sugar, gelatine",
        "Rice, CHICKENFAT",
        "Rice, coconut chicken",
        "Slices of turkey, salt",
        "Vegetarian-fed pork, salt",
        "Olives, anchovies",
        "Sugar, carmine",
        "Rice, flavouring. Not suitable for vegetarians.",
    ],
)
def test_meat_fish_or_insect_product_is_not_vegetarian(ingredients):
    assert derive_tags(ingredients) == ["natural"]


@pytest.mark.parametrize(
    "ingredients", ["Milk, rennet", "Rice, enzymes", "Rice, mono- and diglycerides", "Rice, broth"]
)
def test_term_of_uncertain_origin_needs_a_claim(ingredients):
    assert Diet.VEGETARIAN not in derive_tags(ingredients)
    assert Diet.VEGETARIAN in derive_tags(ingredients, name="Vegetarian Snack")


@pytest.mark.parametrize(
    "ingredients", ["Cured with water, salt, sugar.", "Contains up to 20% solution of water, salt."]
)
def test_list_of_only_a_cure_or_brine_is_not_vegetarian(ingredients):
    assert Diet.VEGETARIAN not in derive_tags(ingredients, name="BCN 16/18")


@pytest.mark.parametrize("food", ["kimchi", "margarine", "waffle pieces"])
def test_food_with_an_animal_product_in_some_recipes_needs_a_vegan_claim(food):
    assert Diet.VEGAN not in derive_tags(f"Rice, {food}")
    assert Diet.VEGAN in derive_tags(f"Rice, {food}", name="Vegan Snack")


def test_vegan_claim_covers_vitamin_d3():
    assert Diet.VEGAN in derive_tags("Rice, vitamin D3", diet_claims=frozenset({Diet.VEGAN}))


def test_vegan_claim_on_a_product_with_egg_is_dropped():
    assert Diet.VEGAN not in derive_tags("Rice, egg", diet_claims=frozenset({Diet.VEGAN}))


@pytest.mark.parametrize(
    "name", ["Smoked Ham", "Chicken Flavored Rice", "Butter Popcorn", "Tuna Dinner"]
)
def test_animal_food_in_the_name_prevents_the_vegan_tag(name):
    assert Diet.VEGAN not in derive_tags("Water, salt, natural flavor", name=name)


@pytest.mark.parametrize("name", ["Plant-Based Chicken", "Veggie Sausage", "Steak Seasoning"])
def test_imitation_or_seasoning_of_meat_keeps_the_vegan_tag(name):
    assert Diet.VEGAN in derive_tags("Pea protein, salt, pepper", name=name)


@pytest.mark.parametrize(
    "ingredient",
    [
        "natural and artificial flavors",
        "vanillin",
        "Yellow 5",
        "caramel color",
        "color added",
        "sucralose",
        "potassium sorbate",
        "E211",
    ],
)
def test_artificial_ingredient_prevents_the_natural_tag(ingredient):
    assert Diet.NATURAL not in derive_tags(f"Water, {ingredient}")


def test_added_color_from_a_named_plant_keeps_the_natural_tag():
    assert Diet.NATURAL in derive_tags("Rice, color added (annatto)")


def test_negated_artificial_ingredients_keep_the_natural_tag():
    assert Diet.NATURAL in derive_tags("Apples. No artificial colours, flavours or preservatives.")


@pytest.mark.parametrize(
    "fields",
    [{"name": "Organic Rice"}, {"brand": "Field Organics"}, {"diet_claims": {Diet.ORGANIC}}],
)
def test_organic_claim_gives_the_organic_tag(fields):
    assert Diet.ORGANIC in derive_tags("Rice", **fields)


@pytest.mark.parametrize("name", ["Rice Cakes", "Snack Made with Organic Rice", "Non-Organic Rice"])
def test_organic_ingredient_is_not_an_organic_claim(name):
    assert Diet.ORGANIC not in derive_tags("Organic rice", name=name)


def test_unreadable_list_gets_no_ingredient_based_tags():
    assert derive_tags("Sauce (tomatoes, sal", name="Organic Vegan Sauce") == ["organic"]
