from collections import defaultdict

import pytest

from dev.seed_catalog import read_sample_records, seed_catalog
from shelflight.catalog_import.product_rows import derive_records
from shelflight.nutrition.categories.taxonomy import get_category
from shelflight.nutrition.enums import Allergen


@pytest.fixture(scope="module")
def batch():
    return derive_records(read_sample_records())


def test_sample_labels_pass_validation(batch):
    assert batch.rejected_values == {}


def test_every_sample_product_has_a_category_of_the_taxonomy(batch):
    assert [row["name"] for row in batch.rows if not get_category(row["category"] or "")] == []


def test_twenty_categories_have_a_spread_of_scores(batch):
    scores_by_category = defaultdict(set)
    for row in batch.rows:
        scores_by_category[row["category"]].add(row["health_score"])

    assert sum(len(scores) > 1 for scores in scores_by_category.values()) >= 20


def test_every_allergen_occurs(batch):
    assert {allergen for row in batch.rows for allergen in row["allergens"]} == set(Allergen)


@pytest.mark.parametrize(
    "query", ["heart healthy", "gluten free bars", "high protein cereal", "no sugar drinks"]
)
def test_suggestion_chip_has_results(session, client, query):
    seed_catalog(session)

    assert len(client.get("/products", params={"q": query}).json()["items"]) >= 3
