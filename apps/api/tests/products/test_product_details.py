from uuid import uuid4

import pytest

from shelflight.models.product import ProductStatus
from tests.support.products import create_product
from tests.support.routes import get_error


@pytest.fixture
def fetch_new_product(client, session):
    return lambda **fields: client.get(f"/products/{create_product(session, **fields).id}").json()


def test_sugar_of_25_g_is_a_red_light_with_its_value(fetch_new_product):
    product = fetch_new_product(sugar_g=25)

    assert {"nutrient": "sugar", "level": "red", "value": 25} in product["trafficLights"]


def test_missing_cholesterol_is_an_unknown_light(fetch_new_product):
    lights = fetch_new_product(cholesterol_mg=None)["trafficLights"]

    assert {"nutrient": "cholesterol", "level": "unknown", "value": None} in lights


def test_values_per_serving_are_scaled_and_rounded(fetch_new_product):
    values = fetch_new_product(serving_size=40, fat_g=9.1, sodium_mg=312)["perServing"]

    assert (values["fatG"], values["sodiumMg"], values["fiberG"]) == (3.6, 125, None)


def test_product_without_a_serving_size_has_no_values_per_serving(fetch_new_product):
    assert fetch_new_product(serving_size=None)["perServing"] is None


def test_ingredient_segments_mark_the_allergens(fetch_new_product):
    assert fetch_new_product(ingredients="Corn, almonds, salt.")["ingredientSegments"] == [
        {"text": "Corn, ", "allergens": []},
        {"text": "almonds", "allergens": ["tree_nuts"]},
        {"text": ", salt.", "allergens": []},
    ]


def test_additive_comes_with_its_name(fetch_new_product):
    [additive] = fetch_new_product(ingredients="Corn, sugar, yellow 6.")["additives"]

    assert (additive["code"], additive["name"]) == ("E110", "Yellow 6")


def test_share_url_uses_the_public_base_url(fetch_new_product):
    product = fetch_new_product()

    assert product["shareUrl"] == f"https://shelflight.test/p/{product['id']}"


def test_discontinued_product_still_opens(fetch_new_product):
    assert fetch_new_product(name="Bran Buds", is_discontinued=True)["name"] == "Bran Buds"


def test_unknown_product_is_404(client):
    assert get_error(client.get(f"/products/{uuid4()}")) == (404, "product_not_found")


@pytest.mark.parametrize("suffix", ["", "/alternatives", "/reviews"])
def test_draft_is_404(client, session, suffix):
    draft = create_product(session, status=ProductStatus.DRAFT)

    assert get_error(client.get(f"/products/{draft.id}{suffix}")) == (404, "product_not_found")


def test_categories_come_with_their_groups(client):
    assert {"name": "Potato chips", "group": "Snacks"} in client.get("/categories").json()["items"]
