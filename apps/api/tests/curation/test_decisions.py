import pytest

from tests.support.requests import (
    approve_request,
    create_request,
    list_own_requests,
    reject_request,
)
from tests.support.routes import get_error

DECISIONS = [approve_request, reject_request]


def test_queue_is_oldest_first(client, member, product_request, list_queue):
    newer_request = create_request(client, member)

    assert list_queue("requests") == [product_request, newer_request]


def test_approval_creates_a_draft_from_the_request(product_request, draft_id, list_queue):
    [draft] = list_queue("products")

    assert (draft["name"], draft["brand"]) == (product_request["name"], "Ember Ridge")


def test_author_sees_the_approval(client, member, draft_id):
    [request] = list_own_requests(client, member)

    assert (request["status"], request["isProductPublished"]) == ("approved", False)


def test_author_sees_the_rejection_reason(client, member, curator, product_request):
    reject_request(client, curator, product_request, "Not a food.")

    [request] = list_own_requests(client, member)

    assert (request["status"], request["rejectReason"]) == ("rejected", "Not a food.")


def test_rejection_needs_a_reason(client, curator, product_request):
    response = reject_request(client, curator, product_request, " ")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("decide_request", DECISIONS)
def test_decided_request_leaves_the_queue(
    client, curator, product_request, list_queue, decide_request
):
    decide_request(client, curator, product_request)

    assert list_queue("requests") == []


@pytest.mark.parametrize("decide_first", DECISIONS)
@pytest.mark.parametrize("decide_again", DECISIONS)
def test_second_decision_is_409(client, curator, product_request, decide_first, decide_again):
    decide_first(client, curator, product_request)

    assert get_error(decide_again(client, curator, product_request)) == (409, "request_decided")
