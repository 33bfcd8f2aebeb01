from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.photos import upload_photo
from tests.support.requests import approve_request, create_request, list_own_requests, post_request
from tests.support.reviews import list_reviews, post_review
from tests.support.shopping_list import list_items, post_item


def send_concurrently(request_count, send_request):
    """Start all requests at the same moment, and count their status codes."""
    barrier = Barrier(request_count)

    def get_status_code(_):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(get_status_code, range(request_count)))


def test_40_concurrent_adds_give_one_row_with_quantity_40(client, member, product):
    send_concurrently(40, lambda: post_item(client, member, product.id))

    assert [item["quantity"] for item in list_items(client, member)] == [40]


def test_10_concurrent_reviews_give_one_review(client, member, product):
    status_counts = send_concurrently(10, lambda: post_review(client, member, product.id))

    assert (status_counts, len(list_reviews(client, product.id))) == ({201: 1, 409: 9}, 1)


def test_8_concurrent_approvals_create_one_draft(client, member, curator):
    request = create_request(client, member)

    status_counts = send_concurrently(8, lambda: approve_request(client, curator, request))

    drafts = client.get("/curator/products", headers=curator.headers).json()["items"]
    assert (status_counts, len(drafts)) == ({200: 1, 409: 7}, 1)


def test_concurrent_submits_create_one_request(client, member):
    photo_keys = [upload_photo(client, member)]

    status_counts = send_concurrently(8, lambda: post_request(client, member, photo_keys))

    assert (status_counts, len(list_own_requests(client, member))) == ({201: 8}, 1)


def test_more_requests_than_threads_and_connections_all_succeed(client, member):
    assert send_concurrently(100, lambda: client.get("/list", headers=member.headers)) == {200: 100}
