import pytest

from tests.support.accounts import create_account
from tests.support.reviews import (
    create_review,
    get_rating_summary,
    list_reviews,
    post_review,
    put_review,
    report_review,
)
from tests.support.routes import get_error


@pytest.fixture
def review(client, member, product):
    return create_review(client, member, product.id, rating=3)


def test_average_is_rounded_to_one_decimal(client, session, product):
    for rating in (5, 4, 4):
        create_review(client, create_account(session), product.id, rating)

    assert get_rating_summary(client, product.id) == (4.3, 3)


def test_edit_updates_the_average(client, member, product, review):
    put_review(client, member, review, rating=5)

    assert get_rating_summary(client, product.id) == (5, 1)


def test_edit_advances_the_update_time(client, member, review):
    assert put_review(client, member, review, rating=5).json()["updatedAt"] > review["updatedAt"]


def test_delete_clears_the_average(client, member, product, review):
    client.delete(f"/reviews/{review['id']}", headers=member.headers)

    assert get_rating_summary(client, product.id) == (None, 0)


def test_second_review_is_409(client, member, product, review):
    assert get_error(post_review(client, member, product.id)) == (409, "review_exists")


def test_author_can_fetch_their_review(client, member, product, review):
    response = client.get(f"/products/{product.id}/reviews/mine", headers=member.headers)

    assert response.json() == {"review": review}


def test_reviews_are_newest_first(client, other_member, product, review):
    newer_review = create_review(client, other_member, product.id)

    assert list_reviews(client, product.id) == [newer_review, review]


def test_review_shows_the_current_display_name(client, member, product, review):
    client.patch("/me", json={"displayName": "Renamed"}, headers=member.headers)

    assert list_reviews(client, product.id)[0]["authorName"] == "Renamed"


@pytest.mark.parametrize(
    ("review_count", "page", "expected"),
    [(20, 1, (20, False)), (21, 1, (20, True)), (21, 2, (1, False))],
)
def test_reviews_come_in_pages_of_20(client, session, product, review_count, page, expected):
    for _ in range(review_count):
        create_review(client, create_account(session), product.id)

    body = client.get(f"/products/{product.id}/reviews?page={page}").json()

    assert (len(body["items"]), body["hasNextPage"]) == expected


@pytest.mark.parametrize("text", ["x" * 10, "x" * 1000, "<b>Good</b>'; -- 🥣"])
def test_text_is_stored_as_written(client, member, product, text):
    post_review(client, member, product.id, text=text)

    assert list_reviews(client, product.id)[0]["text"] == text


@pytest.mark.parametrize(
    "fields",
    [{"rating": 0}, {"rating": 6}, {"text": "x" * 9}, {"text": " " * 20}, {"text": "x" * 1001}],
)
def test_invalid_review_is_refused(client, member, product, fields):
    assert get_error(post_review(client, member, product.id, **fields)) == (422, "invalid_input")


def test_author_cannot_report_their_review(client, member, review):
    assert get_error(report_review(client, member, review)) == (403, "own_review")
