import pytest

from shelflight.nutrition.ingredients.allergens import detect_allergens


@pytest.mark.parametrize(
    ("ingredients", "expected", "expected_traces"),
    [
        ("Rice. May contain milk and tree nuts (almonds, cashews).", "", "dairy tree_nuts"),
        ("Rice. Made on shared equipment with products that contain eggs.", "", "egg"),
        ("Rice. Made in a peanut-free facility that handles almonds.", "", "tree_nuts"),
        ("Rice. May not be suitable for people with a milk allergy.", "", "dairy"),
        ("Rice. Not suitable for coeliacs.", "", "gluten"),
        ("Rice. Made in a facility that processes soy milk and egg.", "", "soy dairy egg"),
        ("Rice. Allergens: milk. Traces: sesame.", "dairy", "sesame"),
    ],
)
def test_precaution_gives_traces(ingredients, expected, expected_traces):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens == set(expected.split())
    assert analysis.trace_allergens == set(expected_traces.split())


@pytest.mark.parametrize(
    ("ingredients", "expected", "expected_traces"),
    [
        ("Rice, may contain sesame, wheat flour, sugar", "gluten", "sesame"),
        ("Sugar. May contain milk. Wheat flour.", "gluten", "dairy"),
        ("Sugar. May contain egg, contains milk", "dairy", "egg"),
        ("Corn, trace of lime, milk", "dairy", ""),
    ],
)
def test_precaution_ends_where_ingredients_resume(ingredients, expected, expected_traces):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens == set(expected.split())
    assert analysis.trace_allergens == set(expected_traces.split())


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Potatoes, vegetable oil (may contain soybean oil)", "soy"),
        ("Potatoes. May contain one or more of: canola, peanut oil.", "peanuts"),
    ],
)
def test_optional_ingredient_is_contained(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("SUGAR. CONTAINS SOY MILK WHEAT", "soy dairy gluten"),
        ("Sugar. Allergy advice: soya milk egg", "soy dairy egg"),
        ("Sugar. Contains: almonds milk.", "tree_nuts dairy"),
    ],
)
def test_allergen_statement_without_commas_lists_separate_allergens(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Rice. Wheat, egg and dairy free.",
        "Rice. Free from: gluten, dairy, soy.",
        "Rice. Made in a facility that does not process peanuts.",
        "Rice, lactic acid (non-dairy), cultures (not from milk)",
    ],
)
def test_negated_allergen_is_not_reported(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()


@pytest.mark.parametrize(
    "ingredients",
    [
        "Chicken (no hormones), milk",
        "Tomatoes, no preservatives, milk or cream",
        "No artificial flavors, milk, sugar.",
        "Free from artificial colours, milk, sugar, salt.",
        "Rice. Free from gluten and contains milk",
        "Rice. Contains milk and gluten free.",
        "Non-GMO milk",
        "Rice. Additives: No Milk: Yes",
        "Vegan chocolate and milk",
    ],
)
def test_negation_does_not_reach_another_ingredient(ingredients):
    assert detect_allergens(ingredients).allergens == {"dairy"}


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Milk free from rBST, sugar", "dairy"),
        ("Whole milk free of antibiotics", "dairy"),
        ("Sugar milk free range egg", "dairy egg"),
    ],
)
def test_free_that_starts_another_phrase_negates_nothing_before_it(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Oats. Not gluten free.",
        "Oats. Gluten free: no.",
        "Virtually gluten free oats",
        "Oats (not certified gluten-free), honey",
        "Oats. This product isn’t gluten free.",
    ],
)
def test_denied_claim_keeps_the_allergen(ingredients):
    assert detect_allergens(ingredients).allergens == {"gluten"}


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Gluten-free wheat starch", "gluten"),
        ("Barley malt, rice. Gluten free.", "gluten"),
        ("Non-dairy topping (water, sodium caseinate)", "dairy"),
        ("Vegan non-animal milk protein", "dairy"),
    ],
)
def test_ingredient_overrides_a_claim(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Oats (gluten free), honey",
        "Oats, honey. Certified gluten-free.",
        "Gluten free flour blend (oat flour, rice flour)",
    ],
)
def test_oats_labeled_gluten_free_are_not_gluten(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()


@pytest.mark.parametrize(
    "ingredients",
    [
        "Oats, rice flour (gluten free)",
        "Oats, rice flour gluten free, honey",
        "Gluten-free flour and oats",
        "Oats, rice*, honey. *Gluten free",
    ],
)
def test_claim_on_another_ingredient_does_not_clear_oats(ingredients):
    assert detect_allergens(ingredients).allergens == {"gluten"}
