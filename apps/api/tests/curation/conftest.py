import pytest

from tests.support.requests import approve_request, create_request


@pytest.fixture
def product_request(client, member):
    return create_request(client, member, brand="Ember Ridge")


@pytest.fixture
def draft_id(client, curator, product_request):
    return approve_request(client, curator, product_request).json()["productId"]


@pytest.fixture
def list_queue(client, curator):
    return lambda name: client.get(f"/curator/{name}", headers=curator.headers).json()["items"]
