import pytest

from tests.support.products import create_product


def test_score_0_is_already_healthiest(session, fetch_alternatives):
    create_product(session, "Less sugar", sugar_g=0)

    assert fetch_alternatives(create_product(session)) == {
        "items": [],
        "emptyReason": "already_healthiest",
        "excludedProductCount": 0,
    }


def test_filtered_out_counts_each_hidden_product_once(session, original, fetch_alternatives):
    for name in ("Almond Flakes 12 oz", "Almond Flakes 18 oz", "Almond Rings"):
        create_product(session, name, ingredients="Corn, almonds.")

    assert fetch_alternatives(original, exclude="tree_nuts") == {
        "items": [],
        "emptyReason": "filtered_out",
        "excludedProductCount": 2,
    }


def test_filter_that_hides_nothing_is_not_the_reason(original, fetch_alternatives):
    assert fetch_alternatives(original, exclude="soy")["emptyReason"] == "already_healthiest"


@pytest.mark.parametrize("field_name", ["fat_g", "sugar_g", "sodium_mg"])
def test_incomplete_label_is_not_called_healthiest(session, fetch_alternatives, field_name):
    product = create_product(session, **{field_name: None})

    assert fetch_alternatives(product)["emptyReason"] == "insufficient_data"


def test_products_without_a_category_are_not_compared(session, fetch_alternatives):
    create_product(session, "Lower score", category=None)
    product = create_product(session, category=None, sugar_g=25)

    assert fetch_alternatives(product)["emptyReason"] == "insufficient_data"


def test_incomplete_label_still_gets_lower_scores(session, list_names):
    create_product(session, "Lower score")

    assert list_names(create_product(session, fat_g=None, sugar_g=25)) == ["Lower score"]


def test_result_with_items_has_no_reason(session, original, fetch_alternatives):
    create_product(session)

    assert fetch_alternatives(original)["emptyReason"] is None
