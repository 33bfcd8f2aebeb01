import pytest

from shelflight.nutrition.ingredients.allergens import detect_allergens, find_allergen_mentions


@pytest.mark.parametrize(
    ("ingredient", "expected"),
    [("m1lk", "dairy"), ("wh3at", "gluten"), ("5OY OIL", "soy"), ("a1monds", "tree_nuts")],
)
def test_digit_in_place_of_a_letter_is_corrected(ingredient, expected):
    assert detect_allergens(f"Sugar, {ingredient}").allergens == {expected}


@pytest.mark.parametrize(
    ("ingredient", "expected"),
    [("sesarne", "sesame"), ("vvhey", "dairy"), ("eqqs", "egg"), ("MlLK", "dairy")],
)
def test_letters_of_similar_shape_are_corrected(ingredient, expected):
    assert detect_allergens(f"Sugar, {ingredient}").allergens == {expected}


@pytest.mark.parametrize(
    ("ingredient", "expected"),
    [("say protein", "soy"), ("flavouring (mill)", "dairy"), ("heat starch", "gluten")],
)
def test_error_that_gives_another_word_is_found_from_its_context(ingredient, expected):
    assert detect_allergens(f"Sugar, {ingredient}").allergens == {expected}


@pytest.mark.parametrize(
    "ingredients", ["10X sugar", "Colour (E150a)", "Rice. Heat for 2 minutes."]
)
def test_correct_text_is_not_taken_for_a_scanning_error(ingredients):
    assert detect_allergens(ingredients).allergens == set()


def test_mention_covers_the_misread_word():
    [mention] = find_allergen_mentions("Sugar, m1lk, salt")

    assert (mention.start, mention.end) == (7, 11)
