from uuid import UUID

import pytest

from shelflight.models.product import ProductStatus
from tests.support.products import create_product


def test_only_the_lower_score_is_listed(session, original, list_names):
    create_product(session, "Score 1", sugar_g=10)
    create_product(session, "Score 6", fat_g=20, sugar_g=30, sodium_mg=700)

    assert list_names(original) == ["Score 1"]


def test_equal_score_with_less_sugar_is_not_healthier(session, original, list_names):
    create_product(session, "Score 4", fat_g=9, sugar_g=23, sodium_mg=310)

    assert list_names(original) == []


def test_score_ranks_before_sugar(session, original, list_names):
    create_product(session, "Score 1", fat_g=10, sugar_g=0)
    create_product(session, "Score 0", sugar_g=5)

    assert list_names(original) == ["Score 0", "Score 1"]


def test_sugar_breaks_a_tie_on_score(session, original, list_names):
    create_product(session, "More sugar", sugar_g=4, sodium_mg=0)
    create_product(session, "Less sugar", sugar_g=3, sodium_mg=100)

    assert list_names(original) == ["Less sugar", "More sugar"]


def test_sodium_breaks_a_tie_on_sugar(session, original, list_names):
    create_product(session, "More sodium", sodium_mg=20, id=UUID(int=1))
    create_product(session, "Less sodium", sodium_mg=19, id=UUID(int=2))

    assert list_names(original) == ["Less sodium", "More sodium"]


def test_id_breaks_a_tie_on_sodium(session, original, list_names):
    create_product(session, "Higher id", id=UUID(int=2))
    create_product(session, "Lower id", id=UUID(int=1))

    assert list_names(original) == ["Lower id", "Higher id"]


def test_the_best_ten_are_listed(session, original, list_names):
    for index in reversed(range(12)):
        create_product(session, f"Rank {index}", sodium_mg=index)

    assert list_names(original) == [f"Rank {index}" for index in range(10)]


@pytest.mark.parametrize(
    "fields", [{"category": "Ketchup"}, {"status": ProductStatus.DRAFT}, {"is_discontinued": True}]
)
def test_candidate_is_a_listed_product_of_the_same_category(session, original, list_names, fields):
    create_product(session, **fields)

    assert list_names(original) == []


@pytest.mark.parametrize("field_name", ["fat_g", "sugar_g", "sodium_mg"])
def test_candidate_cannot_win_with_an_unknown_value(session, original, list_names, field_name):
    create_product(session, **{field_name: None})

    assert list_names(original) == []


@pytest.mark.parametrize(
    ("original_cholesterol_mg", "expected_names"),
    [(None, ["Unknown"]), (20, ["Unknown"]), (21, []), (61, [])],
)
def test_cholesterol_must_be_known_when_the_original_scores_on_it(
    session, list_names, original_cholesterol_mg, expected_names
):
    original = create_product(session, sugar_g=25, cholesterol_mg=original_cholesterol_mg)
    create_product(session, "Unknown", cholesterol_mg=None)

    assert list_names(original) == expected_names


def test_pack_sizes_appear_once(session, original, list_names):
    create_product(session, "Puffed Rice 18 oz", sugar_g=2)
    create_product(session, "Puffed Rice 12 oz", sugar_g=1)

    assert list_names(original) == ["Puffed Rice 12 oz"]


def test_pack_size_of_the_original_is_not_an_alternative(session, original, list_names):
    create_product(session, "Original, Family Size")

    assert list_names(original) == []


def test_item_states_what_improves_and_what_worsens(session, original, fetch_alternatives):
    create_product(session, fat_g=9, sugar_g=4, sodium_mg=450)

    [item] = fetch_alternatives(original)["items"]

    assert item["nutrientDifferences"] == [
        {"nutrient": "sugar", "difference": -21, "percentChange": -84},
        {"nutrient": "sodium", "difference": 140, "percentChange": 45},
    ]
