import pytest

from tests.support.products import create_product
from tests.support.reviews import create_review, hide_review


def list_discover_reviews(client):
    return [entry["review"] for entry in client.get("/discover").json()["items"]]


@pytest.fixture
def review(client, member, product):
    return create_review(client, member, product.id, rating=4)


def test_entry_carries_its_product(client, product, review):
    [entry] = client.get("/discover").json()["items"]

    assert entry["product"]["name"] == product.name


def test_entries_are_newest_first(client, session, member, review):
    newer_review = create_review(client, member, create_product(session, "Bran Buds").id)

    assert list_discover_reviews(client) == [newer_review, review]


def test_product_appears_once_with_its_newest_review(client, other_member, product, review):
    newer_review = create_review(client, other_member, product.id)

    assert list_discover_reviews(client) == [newer_review]


def test_review_rated_below_4_is_ignored(client, other_member, product, review):
    create_review(client, other_member, product.id, rating=3)

    assert list_discover_reviews(client) == [review]


def test_hidden_review_is_ignored(client, other_member, curator, product, review):
    hide_review(client, curator, create_review(client, other_member, product.id))

    assert list_discover_reviews(client) == [review]


def test_discontinued_product_is_not_offered(client, session, member):
    create_review(client, member, create_product(session, is_discontinued=True).id)

    assert list_discover_reviews(client) == []
