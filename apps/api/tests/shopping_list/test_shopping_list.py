import pytest

from shelflight.models.product import ProductStatus
from tests.support.products import create_product
from tests.support.routes import get_error
from tests.support.shopping_list import add_item, list_items, patch_item, post_item


@pytest.fixture
def item(client, member, product):
    return add_item(client, member, product.id)


@pytest.fixture
def second_item(client, session, member, item):
    return add_item(client, member, create_product(session, "Bran Buds").id)


def test_new_item_is_one_unchecked_product(item, product):
    assert (item["product"]["name"], item["quantity"], item["checked"]) == (product.name, 1, False)


def test_second_add_increments_the_same_row(client, member, product, item):
    add_item(client, member, product.id)

    assert list_items(client, member) == [item | {"quantity": 2}]


def test_add_stops_at_99(client, member, product, item):
    patch_item(client, member, item, quantity=99)

    assert add_item(client, member, product.id)["quantity"] == 99


def test_add_unchecks_the_row(client, member, product, item):
    patch_item(client, member, item, checked=True)

    assert add_item(client, member, product.id)["checked"] is False


def test_draft_cannot_be_added(client, session, member):
    draft = create_product(session, status=ProductStatus.DRAFT)

    assert get_error(post_item(client, member, draft.id)) == (404, "product_not_found")


def test_update_changes_only_the_given_field(client, member, item):
    patch_item(client, member, item, checked=True)
    patch_item(client, member, item, quantity=7)

    assert list_items(client, member) == [item | {"checked": True, "quantity": 7}]


@pytest.mark.parametrize("quantity", [0, 100, 1.5, True])
def test_quantity_is_an_integer_from_1_to_99(client, member, item, quantity):
    assert get_error(patch_item(client, member, item, quantity=quantity)) == (422, "invalid_input")


def test_updated_item_keeps_its_position(client, member, item, second_item):
    updated_item = patch_item(client, member, item, checked=True).json()

    assert list_items(client, member) == [updated_item, second_item]


def test_delete_removes_one_item(client, member, item, second_item):
    client.delete(f"/list/{item['id']}", headers=member.headers)

    assert list_items(client, member) == [second_item]


def test_clear_checked_keeps_unchecked_items(client, member, item, second_item):
    patch_item(client, member, item, checked=True)

    client.post("/list/clear-checked", headers=member.headers)

    assert list_items(client, member) == [second_item]
