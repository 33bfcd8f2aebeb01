import pytest

from tests.support.reviews import (
    create_review,
    get_rating_summary,
    hide_review,
    list_reviews,
    put_review,
    report_review,
)


@pytest.fixture
def review(client, member, other_member, product):
    """A review that one member has reported."""
    review = create_review(client, member, product.id)
    report_review(client, other_member, review).raise_for_status()
    return review


def dismiss_reports(client, curator, review):
    client.post(f"/curator/reviews/{review['id']}/dismiss", headers=curator.headers)


def test_review_is_queued_once_for_any_number_of_reports(
    client, other_member, curator, review, list_queue
):
    report_review(client, other_member, review).raise_for_status()
    report_review(client, curator, review).raise_for_status()

    assert [entry["review"] for entry in list_queue("reviews")] == [review]


@pytest.mark.parametrize("moderate_review", [hide_review, dismiss_reports])
def test_moderated_review_leaves_the_queue(client, curator, review, list_queue, moderate_review):
    moderate_review(client, curator, review)

    assert list_queue("reviews") == []


def test_dismissal_keeps_the_review_visible(client, curator, product, review):
    dismiss_reports(client, curator, review)

    assert list_reviews(client, product.id) == [review]


def test_hidden_review_leaves_the_list(client, curator, product, review):
    hide_review(client, curator, review)

    assert list_reviews(client, product.id) == []


def test_hidden_review_leaves_the_average_and_count(client, curator, product, review):
    hide_review(client, curator, review)

    assert get_rating_summary(client, product.id) == (None, 0)


def test_edit_does_not_unhide_a_review(client, member, curator, review):
    hide_review(client, curator, review)

    assert put_review(client, member, review, rating=4).json()["hidden"] is True


def test_hidden_review_is_not_queued_again(client, other_member, curator, review, list_queue):
    hide_review(client, curator, review)
    report_review(client, other_member, review)

    assert list_queue("reviews") == []
