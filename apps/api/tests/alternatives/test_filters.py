import pytest

from tests.support.products import create_product
from tests.support.routes import get_error


@pytest.mark.parametrize(
    ("allergen", "ingredient"),
    [
        ("gluten", "barley"),
        ("dairy", "whey"),
        ("peanuts", "peanuts"),
        ("tree_nuts", "almonds"),
        ("soy", "soy lecithin"),
        ("egg", "egg whites"),
        ("fish", "anchovies"),
        ("shellfish", "shrimp"),
        ("sesame", "tahini"),
    ],
)
def test_exclusion_removes_its_allergen(session, original, list_names, allergen, ingredient):
    create_product(session, "Excluded", ingredients=f"Corn, {ingredient}.")
    create_product(session, "Plain")

    assert list_names(original, exclude=allergen) == ["Plain"]


def test_exclusion_keeps_other_allergens(session, original, list_names):
    create_product(session, "Almond", ingredients="Corn, almonds.")

    assert list_names(original, exclude="peanuts") == ["Almond"]


def test_every_exclusion_applies(session, original, list_names):
    create_product(session, "Almond", ingredients="Corn, almonds.")
    create_product(session, "Whey", ingredients="Corn, whey.")

    assert list_names(original, exclude=["tree_nuts", "dairy"]) == []


def test_exclusion_removes_traces(session, original, list_names):
    create_product(session, ingredients="Corn, sugar. May contain peanuts.")

    assert list_names(original, exclude="peanuts") == []


def test_exclusion_removes_a_product_without_ingredients(session, original, list_names):
    create_product(session, ingredients="")

    assert list_names(original, exclude="peanuts") == []


def test_product_without_ingredients_is_listed_without_exclusions(session, original, list_names):
    create_product(session, "Unlabeled", ingredients="")

    assert list_names(original) == ["Unlabeled"]


def test_exclusion_applies_before_the_limit_of_ten(session, original, list_names):
    for index in range(10):
        create_product(session, f"Peanut {index}", ingredients="Corn, peanuts.")
    create_product(session, "Eleventh", sugar_g=10)

    assert list_names(original, exclude="peanuts") == ["Eleventh"]


def test_excluded_pack_size_does_not_hide_the_others(session, original, list_names):
    create_product(session, "Puffed Rice 12 oz", sugar_g=1, ingredients="")
    create_product(session, "Puffed Rice 18 oz", sugar_g=2)

    assert list_names(original, exclude="soy") == ["Puffed Rice 18 oz"]


def test_vegan_is_not_offered_whey(session, original, list_names):
    create_product(session, "Protein", ingredients="Corn, whey.")
    create_product(session, "Plain")

    assert list_names(original, diet="vegan") == ["Plain"]


@pytest.mark.parametrize("query", ["exclude=peanut", "excludes=peanuts", "diet=keto"])
def test_unknown_filter_is_refused(client, original, query):
    response = client.get(f"/products/{original.id}/alternatives?{query}")

    assert get_error(response) == (422, "invalid_input")
