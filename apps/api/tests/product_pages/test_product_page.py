import re
from io import BytesIO
from urllib.parse import urljoin
from uuid import uuid4

import pytest
from PIL import Image

from shelflight.models.product import ProductStatus
from tests.support.products import create_product

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


@pytest.fixture
def render_product(client, session):
    def render_product(name="Corn Flakes", **overrides):
        response = client.get(f"/p/{create_product(session, name, **overrides).id}")
        assert response.status_code == 200
        return response.text

    return render_product


def read_open_graph(html):
    return dict(re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)">', html))


def test_link_preview_has_the_name_and_brand(render_product):
    assert read_open_graph(render_product())["title"] == "Corn Flakes by Northmill"


def test_link_preview_describes_the_traffic_lights(render_product):
    description = read_open_graph(render_product(sugar_g=25, cholesterol_mg=None))["description"]

    assert description.startswith("Fat: low. Sugar: high. Sodium: low. Cholesterol: unknown.")


def test_link_preview_address_is_the_share_address(client, session):
    product = client.get(f"/products/{create_product(session).id}").json()

    assert read_open_graph(client.get(product["shareUrl"]).text)["url"] == product["shareUrl"]


def test_link_preview_uses_the_product_photo(render_product):
    image_url = "https://images.openfoodfacts.org/front.jpg"

    assert read_open_graph(render_product(image_url=image_url))["image"] == image_url


def test_link_preview_without_a_photo_has_an_image_of_the_stated_size(client, render_product):
    tags = read_open_graph(render_product())

    image = Image.open(BytesIO(client.get(tags["image"]).content))

    assert image.size == (int(tags["image:width"]), int(tags["image:height"]))


def test_page_links_to_the_product_in_the_app(client, session):
    product_id = create_product(session).id

    assert f'href="shelflight://product/{product_id}"' in client.get(f"/p/{product_id}").text


@pytest.mark.parametrize("column_name", ["name", "brand", "category", "ingredients", "image_url"])
def test_product_text_is_escaped(render_product, column_name):
    html = render_product(**{column_name: '"><script>'})

    assert "<script>" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


def test_allergens_and_traces_are_listed(render_product):
    html = render_product(ingredients="Corn, almonds. May contain milk.")

    assert re.findall(r"<li>(.*)</li>", html) == ["Contains tree nuts", "May contain dairy"]


def test_missing_ingredients_show_allergens_unknown(render_product):
    html = render_product(ingredients="")

    assert "Allergens unknown" in html
    assert "lists none" not in html


def test_page_says_to_check_the_pack(render_product):
    assert "always check the pack" in render_product()


def test_drink_values_are_per_100_ml(render_product):
    assert "Per 100 ml" in render_product(serving_unit="ml")


def test_product_without_a_serving_size_has_one_nutrition_column(render_product):
    assert render_product(serving_size=None).count('<th scope="col">') == 1


@pytest.mark.parametrize(
    ("data_sources", "is_credited"), [(["usda", "open_food_facts"], True), (["usda"], False)]
)
def test_open_food_facts_is_credited_for_its_data(render_product, data_sources, is_credited):
    assert ("Open Database License" in render_product(data_sources=data_sources)) is is_credited


def test_content_security_policy_allows_no_scripts(client, session):
    policy = client.get(f"/p/{create_product(session).id}").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "script-src" not in policy


def test_every_referenced_asset_is_served(client, render_product):
    paths = set(re.findall(r'"(assets/[^"]+)"', render_product()))
    font_names = re.findall(r"url\('(.+)'\)", client.get("/p/assets/page.css").text)
    paths.update(f"assets/{name}" for name in font_names)

    assert [client.get(urljoin("/p/", path)).status_code for path in paths] == [200, 200, 200]


def test_unknown_asset_is_not_found(client):
    assert client.get("/p/assets/router.py").status_code == 404


def test_draft_has_no_public_page(client, session):
    draft = create_product(session, status=ProductStatus.DRAFT)

    assert client.get(f"/p/{draft.id}").json()["error"] == "product_not_found"


@pytest.mark.parametrize("product_id", [uuid4(), "3f2a"], ids=["unknown", "truncated"])
def test_browser_gets_a_page_for_a_broken_link(client, product_id):
    response = client.get(f"/p/{product_id}", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "<h1>We couldn’t find that product</h1>" in response.text
