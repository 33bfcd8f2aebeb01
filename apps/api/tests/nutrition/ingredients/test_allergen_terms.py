import pytest

from shelflight.nutrition.ingredients.allergens import detect_allergens


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Taleggio, figs", "dairy"),
        ("Swai fillets, salt", "fish"),
        ("Cuttlefish ink, rice", "shellfish"),
        ("Freekeh, lentils", "gluten"),
        ("Pine kernels, basil", "tree_nuts"),
        ("Sugar, E1105", "egg"),
    ],
)
def test_variety_name_counts_as_its_allergen(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Brown rice pasta, corn tortillas",
        "Shea butter, apple butter",
        "Ingredients: coconut milk, corn gluten",
    ],
)
def test_source_word_cancels_a_generic_term(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("Potato bread, ham", "gluten"),
        ("Pumpkin ravioli, sage", "gluten"),
        ("Apple crumb topping", "gluten"),
        ("Coconut cream cheese frosting", "dairy"),
        ("Hazelnut milk chocolate", "tree_nuts dairy"),
        ("SUGAR, COCOA BUTTER MILK POWDER", "dairy"),
    ],
)
def test_flavor_word_does_not_cancel_a_term(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    ("ingredients", "expected", "expected_traces"),
    [
        ("Mixed nuts, salt", "tree_nuts", "peanuts"),
        ("Nuts (almonds, cashews), salt", "tree_nuts", ""),
        ("Almonds (nuts), cashew nuts", "tree_nuts", ""),
    ],
)
def test_only_nuts_of_no_stated_kind_add_a_peanut_trace(ingredients, expected, expected_traces):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens == set(expected.split())
    assert analysis.trace_allergens == set(expected_traces.split())


@pytest.mark.parametrize(
    ("ingredients", "expected", "expected_traces"),
    [
        ("Sugar, lecithin", "", "soy"),
        ("Sugar, lecithin (sunflower)", "", ""),
        ("Sugar, sunflower lecithin (E322)", "", ""),
    ],
)
def test_only_lecithin_of_no_stated_source_is_a_soy_trace(ingredients, expected, expected_traces):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens == set(expected.split())
    assert analysis.trace_allergens == set(expected_traces.split())


@pytest.mark.parametrize(
    "ingredients", ["Coconut, sugar. Contains: tree nuts (coconut).", "Sugar, shea nut oil"]
)
def test_coconut_and_shea_are_not_tree_nuts(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()


def test_additive_class_named_after_a_wheat_food_is_not_gluten():
    assert detect_allergens("Corn, dough conditioner, flour treatment agent").allergens == set()


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("WHOLEWHEATFLOUR,WATER", "gluten"),
        ("EGGWHITES, SOYBEANOIL", "egg soy"),
        ("COCONUTMILK, COCOABUTTER", ""),
        ("Sugar, skimmdmilkpowdr", "dairy"),
    ],
)
def test_run_together_words_are_split(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("ROASTED PEANTUS, SALT", "peanuts"),
        ("Sugar, hazlenuts", "tree_nuts"),
        ("Rice, seseme oil", "sesame"),
        ("Sugar, skimmed mlk", "dairy"),
    ],
)
def test_misspelled_allergen_is_found(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        "Bitter orange, heat treated mustard",
        "Butterfly pea flower, buchwheat",
        "Herbs of several species from Ghana",
    ],
)
def test_similar_word_is_not_corrected_to_an_allergen(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()


@pytest.mark.parametrize(
    ("ingredients", "expected"), [("SUGAR, AL- MONDS", "tree_nuts"), ("Sugar, pea nuts", "peanuts")]
)
def test_word_broken_by_a_line_end_is_found(ingredients, expected):
    assert detect_allergens(ingredients).allergens == set(expected.split())


@pytest.mark.parametrize(
    "ingredients",
    [
        'Sugar, <span class="allergen">milk</span> powder',
        "Seasoning <whey>, salt",
        "Sugar,&nbsp;cream",
        "Sugar, cream², salt",
        "Sugar,\u00a0but\u00adter",
        "Gruye\u0300re, salt",
        "Goat’s cheese",
        "Coconut • Milk • Sugar",
        "Coconut - Milk - Sugar",
        "Coconut  Milk  Sugar",
        "Coconut\nMilk\nSugar",
    ],
)
def test_formatting_does_not_hide_an_allergen(ingredients):
    assert detect_allergens(ingredients).allergens == {"dairy"}


@pytest.mark.parametrize(
    "ingredients",
    [
        "Buck_wheat_ flour, coco_nut_, _nut_meg, _egg_plant",
        "Sugar, cocoa\nbutter, coconut\u00a0milk",
        "Sugar, cocoa <b>butter</b>",
    ],
)
def test_formatting_does_not_break_a_look_alike(ingredients):
    analysis = detect_allergens(ingredients)

    assert analysis.allergens | analysis.trace_allergens == set()
