import pytest

from tests.support.products import create_product


def test_gluten_free_bars_lists_bars_without_gluten_and_reports_the_filter(session, search_page):
    create_product(session, "Date Bar", ingredients="Dates, cashews.")
    create_product(session, "Gluten Free Bar", ingredients="Dates, barley malt.")

    page = search_page("gluten free bars")

    assert [item["name"] for item in page["items"]] == ["Date Bar"]
    assert page["appliedFilters"]["exclude"] == ["gluten"]


@pytest.mark.parametrize("ingredients", ["Corn, whey.", "Corn. May contain milk.", ""])
def test_exclusion_removes_allergens_traces_and_unknown_labels(session, search_names, ingredients):
    create_product(session, "Removed", ingredients=ingredients)
    create_product(session, "Kept")

    assert search_names(exclude="dairy") == ["Kept"]


def test_every_diet_must_apply(session, search_names):
    create_product(session, "Organic Rice", ingredients="Rice.")
    create_product(session, "Organic Honey", ingredients="Honey.")
    create_product(session, "Rice", ingredients="Rice.")

    assert search_names(diet=["organic", "vegan"]) == ["Organic Rice"]


def test_every_benefit_tag_must_apply(session, search_names):
    create_product(session, "Both", protein_g=20, fiber_g=6)
    create_product(session, "Protein", protein_g=20)

    assert search_names(tags=["high_protein", "digestive_healthy"]) == ["Both"]


@pytest.mark.parametrize(
    ("parameter", "column_name", "failing_value"),
    [
        ("proteinMin", "protein_g", 9.9),
        ("sugarMax", "sugar_g", 10.1),
        ("sodiumMax", "sodium_mg", 11),
    ],
)
def test_nutrient_limit_is_inclusive_and_rejects_unknown_values(
    session, search_names, parameter, column_name, failing_value
):
    create_product(session, "At the limit", **{column_name: 10})
    create_product(session, "Past the limit", **{column_name: failing_value})
    create_product(session, "Unknown", **{column_name: None})

    assert search_names(**{parameter: 10}) == ["At the limit"]


def test_limit_of_zero_is_applied(session, search_names):
    create_product(session, sugar_g=0.1)

    assert search_names("no sugar", sugarMax=0) == []


@pytest.mark.parametrize(("parameter", "expected"), [("include", "Muesli"), ("omit", "Dragees")])
def test_ingredient_filter_matches_whole_words_and_plurals(
    session, search_names, parameter, expected
):
    create_product(session, "Muesli", ingredients="Rolled OATS, salt.")
    create_product(session, "Dragees", ingredients="Raisins, sugar coating.")

    assert search_names(**{parameter: "oat"}) == [expected]


def test_ingredient_filter_ignores_the_name(session, search_names):
    create_product(session, "Sugar Snap Peas", ingredients="Peas.")

    assert search_names(omit="sugar") == ["Sugar Snap Peas"]


def test_ingredient_of_several_words_matches_within_one_list_item(session, search_names):
    create_product(session, "Phrase", ingredients="Corn syrup, salt.")
    create_product(session, "Separate", ingredients="Corn, syrup, salt.")

    assert search_names(include="corn syrup") == ["Phrase"]


def test_omit_removes_products_without_readable_ingredients(session, search_names):
    create_product(session, ingredients="")

    assert search_names(omit="garlic") == []


def test_ingredient_values_may_be_comma_separated(search_page):
    page = search_page(omit=["onion, garlic,", "leek"])

    assert page["appliedFilters"]["omit"] == ["onion", "garlic", "leek"]


def test_applied_filters_combine_parameters_and_phrases(search_page):
    page = search_page("vegan nut free high protein bars", exclude=["soy", "peanuts"], proteinMin=5)

    assert page["appliedFilters"] == {
        "exclude": ["soy", "peanuts", "tree_nuts"],
        "diet": ["vegan"],
        "tags": ["high_protein"],
        "proteinMin": 5,
        "sugarMax": None,
        "sodiumMax": None,
        "include": [],
        "omit": [],
    }


@pytest.mark.parametrize(("limit", "expected_limit"), [(50, 50), (500, 120)])
def test_stricter_limit_wins(search_page, limit, expected_limit):
    page = search_page("low sodium", sodiumMax=limit)

    assert page["appliedFilters"]["sodiumMax"] == expected_limit


def test_keywords_and_applied_filters_repeat_the_search(session, search_page):
    create_product(session, "Rice Cakes")
    page = search_page("gluten and dairy free rice cakes, no salt")
    filters = {name: value for name, value in page["appliedFilters"].items() if value is not None}

    assert search_page(page["keywords"], **filters) == page


@pytest.mark.parametrize(
    "parameters",
    [
        {"exclude": "mustard"},
        {"diet": "keto"},
        {"tags": "tasty"},
        {"sugarMax": -1},
        {"sodiumMax": "nan"},
        {"proteinMin": "inf"},
        {"page": 0},
        {"q": "a" * 201},
        {"q": "a\0b"},
        {"omit": ",".join("abcdefghijklmnopqrstu")},
        {"exlude": "gluten"},
    ],
)
def test_invalid_parameter_is_refused_by_name(client, parameters):
    response = client.get("/products", params=parameters)

    assert response.status_code == 422
    assert repr(next(iter(parameters))) in response.json()["message"]
