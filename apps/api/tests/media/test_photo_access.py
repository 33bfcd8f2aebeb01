import pytest

from tests.support.photos import upload_photo
from tests.support.requests import approve_request, post_request, publish_request, update_product


@pytest.fixture
def photo_keys(client, member):
    return [upload_photo(client, member), upload_photo(client, member)]


@pytest.fixture
def product_request(client, member, photo_keys):
    return post_request(client, member, photo_keys).json()


def test_guest_cannot_read_a_photo(client, photo_keys):
    assert client.get(f"/media/{photo_keys[0]}").status_code == 404


def test_curator_can_read_a_photo(client, curator, photo_keys):
    response = client.get(f"/media/{photo_keys[0]}", headers=curator.headers)

    assert response.headers["Content-Type"] == "image/jpeg"


def test_only_the_chosen_image_becomes_public(client, curator, product_request, photo_keys):
    publish_request(client, curator, product_request, imagePhotoKey=photo_keys[1])

    assert [client.get(f"/media/{key}").status_code for key in photo_keys] == [404, 200]


def test_image_of_a_draft_stays_private(client, curator, product_request, photo_keys):
    draft_id = approve_request(client, curator, product_request).json()["productId"]
    update_product(client, curator, draft_id, imagePhotoKey=photo_keys[0]).raise_for_status()

    assert client.get(f"/media/{photo_keys[0]}").status_code == 404


def test_private_photo_is_not_cacheable(client, member, photo_keys):
    response = client.get(f"/media/{photo_keys[0]}", headers=member.headers)

    assert response.headers["Cache-Control"] == "no-store"
