from uuid import uuid4

import pytest

from tests.support.photos import upload_photo
from tests.support.requests import create_request, list_own_requests, post_request
from tests.support.routes import get_error


@pytest.fixture
def photo_keys(client, member):
    return [upload_photo(client, member), upload_photo(client, member)]


def test_new_request_is_pending_with_its_photos_in_order(client, member, photo_keys):
    ordered_keys = sorted(photo_keys, reverse=True)
    post_request(client, member, ordered_keys)

    [request] = list_own_requests(client, member)

    assert (request["status"], request["photoKeys"]) == ("pending", ordered_keys)


def test_blank_optional_fields_are_null(client, member):
    request = create_request(client, member, brand=" ", store="")

    assert (request["brand"], request["store"]) == (None, None)


def test_own_requests_are_newest_first(client, member):
    older_request = create_request(client, member)
    newer_request = create_request(client, member)

    assert list_own_requests(client, member) == [newer_request, older_request]


def test_repeated_submit_returns_the_existing_request(client, member, photo_keys):
    request = post_request(client, member, photo_keys).json()

    assert post_request(client, member, photo_keys).json() == request


def test_photo_cannot_join_a_second_request(client, member, photo_keys):
    post_request(client, member, photo_keys[:1])

    assert get_error(post_request(client, member, photo_keys)) == (409, "photo_already_used")


def test_unknown_photo_creates_no_request(client, member, photo_keys):
    post_request(client, member, [photo_keys[0], str(uuid4())])

    assert list_own_requests(client, member) == []


@pytest.mark.parametrize("photo_count", [0, 4])
def test_request_has_one_to_three_photos(client, member, photo_count):
    keys = [upload_photo(client, member) for _ in range(photo_count)]

    assert get_error(post_request(client, member, keys)) == (422, "invalid_input")


def test_repeated_photo_is_refused(client, member, photo_keys):
    assert get_error(post_request(client, member, photo_keys[:1] * 2)) == (422, "invalid_input")


@pytest.mark.parametrize("fields", [{"name": " "}, {"notes": "x" * 501}, {"status": "approved"}])
def test_invalid_field_is_refused(client, member, photo_keys, fields):
    assert get_error(post_request(client, member, photo_keys, **fields)) == (422, "invalid_input")
