import pytest

from tests.support.products import create_product
from tests.support.requests import (
    COMPLETE_LABEL,
    list_own_requests,
    publish_product,
    publish_request,
    update_product,
)
from tests.support.routes import get_error


@pytest.fixture
def published_id(client, curator, product_request):
    return publish_request(client, curator, product_request)["id"]


def search_product_ids(client, **parameters):
    return [item["id"] for item in client.get("/products", params=parameters).json()["items"]]


@pytest.mark.parametrize("missing_field", ["category", "ingredients", "per100g"])
def test_incomplete_draft_cannot_be_published(client, curator, draft_id, missing_field):
    fields = {name: value for name, value in COMPLETE_LABEL.items() if name != missing_field}
    update_product(client, curator, draft_id, **fields).raise_for_status()

    assert get_error(publish_product(client, curator, draft_id)) == (422, "incomplete_product")


def test_draft_is_not_searchable(client, curator, product_request, draft_id):
    update_product(client, curator, draft_id, **COMPLETE_LABEL).raise_for_status()

    assert search_product_ids(client, q=product_request["name"]) == []


def test_published_product_is_searchable(client, product_request, published_id):
    assert search_product_ids(client, q=product_request["name"]) == [published_id]


def test_published_product_leaves_the_drafts(published_id, list_queue):
    assert list_queue("products") == []


def test_published_product_is_offered_as_an_alternative(client, session, published_id):
    original = create_product(session, category="Potato chips", fat_g=35, sodium_mg=900)

    [item] = client.get(f"/products/{original.id}/alternatives").json()["items"]

    assert item["product"]["id"] == published_id


def test_author_gets_a_link_to_the_published_product(client, member, published_id):
    [request] = list_own_requests(client, member)

    assert (request["productId"], request["isProductPublished"]) == (published_id, True)


def test_corrected_allergen_reaches_search_at_once(client, curator, published_id):
    update_product(client, curator, published_id, ingredients="Potatoes, peanut oil, salt.")

    assert search_product_ids(client, exclude="peanuts") == []


def test_chosen_photo_becomes_the_image_url(client, curator, product_request):
    [photo_key] = product_request["photoKeys"]

    product = publish_request(client, curator, product_request, imagePhotoKey=photo_key)

    assert product["imageUrl"] == f"https://shelflight.test/media/{photo_key}"
