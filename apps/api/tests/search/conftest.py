import pytest


@pytest.fixture
def search_page(client):
    def search_page(q="", **parameters):
        response = client.get("/products", params={"q": q, **parameters})
        assert response.status_code == 200, response.text
        return response.json()

    return search_page


@pytest.fixture
def search_names(search_page):
    def search_names(q="", **parameters):
        return [item["name"] for item in search_page(q, **parameters)["items"]]

    return search_names
