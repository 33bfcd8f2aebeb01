import pytest

from shelflight.nutrition.ingredients.allergens import detect_allergens


@pytest.mark.parametrize(
    "ingredients",
    ["Kale.", "Quinoa", "100% PEANUTS", "Panca peppers, water, salt", "TILAPIA (OREOCHROMIS SPP.)"],
)
def test_short_english_list_is_readable(ingredients):
    assert detect_allergens(ingredients).is_readable


@pytest.mark.parametrize(
    "ingredients",
    [
        "N/A",
        "",
        " .",
        "none",
        "See package",
        "Ingredients not available",
        "For allergens, see ingredients in bold.",
        "May contain nuts.",
        "Gluten-free",
    ],
)
def test_text_without_ingredients_is_unreadable(ingredients):
    assert not detect_allergens(ingredients).is_readable


@pytest.mark.parametrize(
    "ingredients",
    [
        "Sucre, huile de palme, cacao maigre, vanilline.",
        "Basmati Reis",
        "Jus d'orange 100 %.",
        "Kasza gryczana prażona.",
        "Вода, пшено",
        "水、砂糖",
    ],
)
def test_list_in_another_language_is_unreadable(ingredients):
    assert not detect_allergens(ingredients).is_readable


@pytest.mark.parametrize(
    "ingredients",
    [
        "CRUST (ENRICHED WHEAT FLOUR [FLOUR NIACIN IRON",
        "Sugar, cocoa and",
        "Water. Contains 2% or less of:",
        "Sugar, rice, filling:",
        "Sugar, rice, co…",
        "Sugar, cocoa and,",
        "Sugar, rice. May also",
    ],
)
def test_truncated_list_is_unreadable(ingredients):
    assert not detect_allergens(ingredients).is_readable


@pytest.mark.parametrize(
    "ingredients",
    [
        "Chocolate (sugar, cocoa, salt.",
        "Sugar, cocoa), salt",
        "Raspberries, sugar, pectin,",
        "Rice, salt. Allergy advice:",
    ],
)
def test_complete_list_with_irregular_punctuation_is_readable(ingredients):
    assert detect_allergens(ingredients).is_readable


def test_unknown_main_ingredient_makes_a_list_unreadable():
    assert not detect_allergens("Tautog, water, salt, sugar.").is_readable


def test_unreadable_list_keeps_its_detected_allergens():
    analysis = detect_allergens("Farine de blé, sucre, lait, œufs")

    assert not analysis.is_readable
    assert analysis.allergens == {"gluten", "dairy", "egg"}


@pytest.mark.parametrize("ingredients", ["Emulsifier: sucrose esters", "Titanium dioxide, sugar."])
def test_list_that_starts_with_a_minor_ingredient_is_unreadable(ingredients):
    assert not detect_allergens(ingredients).is_readable


@pytest.mark.parametrize("allergens", ["uts", "egg, nuts and ame"])
def test_illegible_allergen_in_a_precaution_makes_a_list_unreadable(allergens):
    assert not detect_allergens(f"Rice, sugar, salt. May contain {allergens}.").is_readable


@pytest.mark.parametrize("hazard", ["unpopped kernels", "pips", "small bones"])
def test_precaution_about_another_hazard_keeps_a_list_readable(hazard):
    assert detect_allergens(f"Corn, salt. May contain {hazard}.").is_readable
