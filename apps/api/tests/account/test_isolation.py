"""No member reads or changes another member's data."""

import pytest

from tests.support.photos import upload_photo
from tests.support.requests import create_request, list_own_requests, post_request
from tests.support.reviews import create_review, put_review
from tests.support.routes import get_error
from tests.support.shopping_list import add_item, list_items, patch_item


@pytest.fixture
def item(client, member, product):
    return add_item(client, member, product.id)


@pytest.fixture
def review(client, member, product):
    return create_review(client, member, product.id)


def test_list_is_private(client, other_member, item):
    assert list_items(client, other_member) == []


def test_list_item_cannot_be_changed(client, other_member, item):
    response = patch_item(client, other_member, item, quantity=9)

    assert get_error(response) == (404, "list_item_not_found")


def test_list_item_cannot_be_deleted(client, other_member, item):
    response = client.delete(f"/list/{item['id']}", headers=other_member.headers)

    assert get_error(response) == (404, "list_item_not_found")


def test_adding_the_same_product_leaves_the_other_list_unchanged(
    client, member, other_member, product, item
):
    add_item(client, other_member, product.id)

    assert list_items(client, member) == [item]


def test_clear_checked_leaves_the_other_list_unchanged(client, member, other_member, item):
    checked_item = patch_item(client, member, item, checked=True).json()

    client.post("/list/clear-checked", headers=other_member.headers)

    assert list_items(client, member) == [checked_item]


def test_review_cannot_be_edited(client, other_member, review):
    assert get_error(put_review(client, other_member, review, 1)) == (403, "not_review_author")


def test_review_cannot_be_deleted(client, other_member, review):
    response = client.delete(f"/reviews/{review['id']}", headers=other_member.headers)

    assert get_error(response) == (403, "not_review_author")


def test_own_review_is_never_another_members(client, other_member, product, review):
    response = client.get(f"/products/{product.id}/reviews/mine", headers=other_member.headers)

    assert response.json() == {"review": None}


def test_requests_are_private(client, member, other_member):
    create_request(client, member)

    assert list_own_requests(client, other_member) == []


def test_photo_is_private(client, member, other_member):
    response = client.get(f"/media/{upload_photo(client, member)}", headers=other_member.headers)

    assert get_error(response) == (404, "photo_not_found")


def test_photo_key_does_not_reveal_its_request(client, member, other_member):
    photo_keys = create_request(client, member)["photoKeys"]

    assert get_error(post_request(client, other_member, photo_keys)) == (422, "photo_not_found")
