import pytest
from limits import RateLimitItemPerMinute

from shelflight.auth import rate_limits
from tests.support.photos import build_image, post_upload, upload_photo
from tests.support.routes import get_error
from tests.support.shopping_list import add_item, post_item


@pytest.fixture
def limited_member(client, member, product, monkeypatch):
    """A member who has used their whole write limit."""
    monkeypatch.setattr(rate_limits, "WRITE_LIMIT", RateLimitItemPerMinute(1))
    add_item(client, member, product.id)
    return member


def test_write_past_the_limit_is_429(client, limited_member, product):
    assert get_error(post_item(client, limited_member, product.id)) == (429, "rate_limited")


def test_refusal_states_when_to_retry(client, limited_member, product):
    response = post_item(client, limited_member, product.id)

    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_reads_are_not_limited(client, limited_member):
    assert client.get("/list", headers=limited_member.headers).status_code == 200


def test_limit_is_per_user(client, limited_member, other_member, product):
    assert post_item(client, other_member, product.id).status_code == 200


def test_upload_past_the_limit_is_429(client, member, monkeypatch):
    monkeypatch.setattr(rate_limits, "UPLOAD_LIMIT", RateLimitItemPerMinute(1))
    upload_photo(client, member)

    assert get_error(post_upload(client, member, build_image())) == (429, "rate_limited")
