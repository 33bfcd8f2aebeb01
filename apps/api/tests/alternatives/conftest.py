import pytest

from tests.support.products import create_product


@pytest.fixture
def original(session):
    """A product with score 4: amber fat, red sugar, amber sodium and green cholesterol."""
    return create_product(session, "Original", fat_g=9, sugar_g=25, sodium_mg=310)


@pytest.fixture
def fetch_alternatives(client):
    def fetch_alternatives(product, **filters):
        response = client.get(f"/products/{product.id}/alternatives", params=filters)
        return response.raise_for_status().json()

    return fetch_alternatives


@pytest.fixture
def list_names(fetch_alternatives):
    def list_names(product, **filters):
        return [item["product"]["name"] for item in fetch_alternatives(product, **filters)["items"]]

    return list_names
