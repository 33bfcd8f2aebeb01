from functools import partial

import pytest

from tests.support.photos import upload_photo
from tests.support.products import create_product
from tests.support.requests import COMPLETE_LABEL, update_product
from tests.support.routes import get_error

PER_SERVING = {"energyKcal": 130, "fatG": 8, "carbohydrateG": 13, "sodiumMg": 160, "proteinG": 1.5}
IMPOSSIBLE_VALUES = COMPLETE_LABEL["per100g"] | {"satFatG": 60}


@pytest.fixture
def update_draft(client, curator, draft_id):
    """Updates a draft that already has a complete label."""
    update_product(client, curator, draft_id, **COMPLETE_LABEL).raise_for_status()
    return partial(update_product, client, curator, draft_id)


@pytest.fixture
def fetch_draft(client, curator, draft_id):
    return lambda: client.get(f"/curator/products/{draft_id}", headers=curator.headers).json()


@pytest.fixture
def preview_update(client, curator, draft_id):
    path = f"/curator/products/{draft_id}/preview"
    return lambda **fields: client.post(path, json=fields, headers=curator.headers).json()


def test_values_per_serving_are_stored_per_100_g(update_draft):
    values = update_draft(servingSizeG=25, perServing=PER_SERVING).json()["per100g"]

    assert (values["fatG"], values["sodiumMg"], values["sugarG"]) == (32, 640, None)


def test_correcting_one_value_per_serving_keeps_the_others(update_draft):
    draft = update_draft(servingSizeG=17).json()

    updated_draft = update_draft(perServing=draft["perServing"] | {"sodiumMg": 85}).json()

    assert updated_draft["per100g"] == draft["per100g"] | {"sodiumMg": 500}


def test_values_per_serving_need_a_serving_size(update_draft):
    response = update_draft(servingSizeG=None, perServing=PER_SERVING)

    assert get_error(response) == (422, "serving_size_required")


def test_two_nutrition_tables_are_refused(update_draft):
    response = update_draft(per100g=COMPLETE_LABEL["per100g"], perServing=PER_SERVING)

    assert get_error(response) == (422, "ambiguous_nutrients")


def test_new_ingredients_replace_the_derived_allergens(update_draft):
    draft = update_draft(ingredients="Potatoes, peanut oil, salt.").json()

    assert draft["allergens"] == ["peanuts"]


def test_declared_allergens_survive_a_later_edit(update_draft):
    update_draft(declaredAllergens=["soy"], declaredTraceAllergens=["sesame"])

    draft = update_draft(ingredients="Potatoes, sunflower oil, salt.").json()

    assert (draft["allergens"], draft["traceAllergens"]) == (["soy"], ["sesame"])


def test_electrolyte_tag_survives_a_later_edit(update_draft):
    update_draft(hasElectrolyteTag=True)

    assert update_draft(brand="Northmill").json()["benefitTags"] == ["electrolyte"]


def test_omitted_fields_are_unchanged(update_draft):
    before = update_draft(barcode="042100005264").json()

    after = update_draft(brand="Northmill").json()

    assert after == before | {"brand": "Northmill", "updatedAt": after["updatedAt"]}


def test_impossible_value_is_refused(update_draft):
    assert get_error(update_draft(per100g=IMPOSSIBLE_VALUES)) == (422, "implausible_nutrients")


@pytest.mark.parametrize("fields", [{"category": "Gadgets"}, {"barcode": "12AB"}, {"name": " "}])
def test_invalid_field_is_refused(update_draft, fields):
    assert get_error(update_draft(**fields)) == (422, "invalid_input")


def test_barcode_of_another_product_is_409(session, update_draft):
    create_product(session, barcode="00042100005264")

    assert get_error(update_draft(barcode="0 42100 00526 4")) == (409, "barcode_exists")


def test_image_must_come_from_the_products_request(client, other_member, update_draft):
    response = update_draft(imagePhotoKey=upload_photo(client, other_member))

    assert get_error(response) == (422, "photo_not_found")


def test_refused_update_changes_nothing(client, other_member, update_draft, fetch_draft):
    draft = fetch_draft()

    update_draft(name="Renamed", imagePhotoKey=upload_photo(client, other_member))

    assert fetch_draft() == draft


def test_correction_protects_the_product_from_imports(client, session, curator, product):
    update_product(client, curator, product.id, **COMPLETE_LABEL).raise_for_status()

    session.refresh(product)
    assert product.is_curated


def test_preview_derives_the_score_and_allergens(preview_update):
    preview = preview_update(**COMPLETE_LABEL)

    assert (preview["healthScore"], preview["allergens"]) == (3, ["dairy"])


def test_preview_names_a_rejected_field(preview_update):
    rejected_values = preview_update(per100g=IMPOSSIBLE_VALUES)["rejectedValues"]

    assert "satFatG" in [value["field"] for value in rejected_values]


def test_preview_saves_nothing(preview_update, fetch_draft):
    draft = fetch_draft()

    preview_update(**COMPLETE_LABEL)

    assert fetch_draft() == draft
