from shelflight.models.shopping_list_item import ShoppingListItem
from shelflight.products.serializers import build_product_summary
from shelflight.shopping_list.schemas import ShoppingListItemResponse


def build_item_response(item: ShoppingListItem, base_url: str) -> ShoppingListItemResponse:
    return ShoppingListItemResponse(
        id=item.id,
        user_id=item.user_id,
        product_id=item.product_id,
        quantity=item.quantity,
        checked=item.checked,
        added_at=item.added_at,
        product=build_product_summary(item.product, base_url),
    )
