import pytest

from shelflight.search.parsing.filter_spelling import correct_filter_spelling
from tests.support.products import create_product


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("glutten free Bread", "gluten free Bread"),
        ("glutin fre", "gluten free"),
        ("glutenfre", "glutenfree"),
        ("diary free", "dairy free"),
        ("no penuts or seseme", "no peanut or sesame"),
        ("witout shelfish", "without shellfish"),
        ("peanut alergy", "peanut allergy"),
        ("vegitarian", "vegetarian"),
        ("high protien", "high protein"),
    ],
)
def test_misspelled_filter_phrase_is_corrected(text, expected):
    assert correct_filter_spelling(text) == expected


@pytest.mark.parametrize(
    "text",
    ["no soda", "no carb bread", "no malt", "daisy free", "peanut tree", "nature valley", "penut"],
)
def test_similar_word_does_not_become_a_filter(text):
    assert correct_filter_spelling(text) == text


def test_misspelled_allergen_phrase_still_excludes(session, search_names):
    create_product(session, "Rice Bread", ingredients="Rice flour, water.")
    create_product(session, "Glutten Free Bread", ingredients="Wheat flour, water.")

    assert search_names("glutten free bread") == ["Rice Bread"]


@pytest.mark.parametrize("text", ["chocolte milk", "chocolate mlik", "chokolat mulk"])
def test_query_without_a_match_is_retried_with_corrected_spelling(session, search_page, text):
    create_product(session, "Chocolate Milk")

    page = search_page(text)

    assert page["correctedQuery"] == "chocolate milk"
    assert [item["name"] for item in page["items"]] == ["Chocolate Milk"]


def test_query_with_a_match_is_not_corrected(session, search_page):
    create_product(session, "Malk Original")
    create_product(session, "Whole Milk")

    assert search_page("malk")["correctedQuery"] is None


def test_correction_that_finds_nothing_is_not_reported(session, search_page):
    create_product(session, "Chocolate Milk")

    page = search_page("chocolte pizza")

    assert (page["correctedQuery"], page["keywords"]) == (None, "chocolte pizza")


def test_correction_keeps_the_exclusions(session, search_names):
    create_product(session, "Dark Chocolate", ingredients="Cocoa, sugar.")
    create_product(session, "Milk Chocolate", ingredients="Cocoa, sugar, milk.")

    assert search_names("dairy free chocolte") == ["Dark Chocolate"]


def test_catalog_word_does_not_create_an_exclusion(session, search_page):
    create_product(session, "Fat Free Dressing")

    assert search_page("peanut tree")["appliedFilters"]["exclude"] == []


def test_food_that_is_filtered_out_is_not_replaced_by_a_similar_word(session, search_names):
    create_product(session, "Wheat Beer", ingredients="Water, wheat, hops.")
    create_product(session, "Ground Beef", ingredients="Beef.")

    assert search_names("gluten free beer") == []


def test_misspelled_omitted_ingredient_is_still_omitted(session, search_names):
    create_product(session, "Diet Cola", ingredients="Water, aspartame.")
    create_product(session, "Cane Cola", ingredients="Water, sugar.")

    assert search_names("cola without aspertame") == ["Cane Cola"]


def test_later_pages_of_a_misspelled_query_are_corrected(session, search_page):
    for _ in range(21):
        create_product(session, "Chocolate Milk")

    assert len(search_page("chocolte", page=2)["items"]) == 1
