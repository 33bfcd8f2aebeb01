from datetime import datetime
from uuid import UUID

from pydantic import Field

from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.models.shopping_list_item import MAX_QUANTITY
from shelflight.products.schemas import ProductSummary


class ShoppingListItemCreate(RequestSchema):
    product_id: UUID


class ShoppingListItemUpdate(RequestSchema):
    quantity: int | None = Field(default=None, ge=1, le=MAX_QUANTITY, strict=True)
    checked: bool | None = Field(default=None, strict=True)


class ShoppingListItemResponse(BaseSchema):
    id: UUID
    user_id: UUID
    product_id: UUID
    quantity: int
    checked: bool
    added_at: datetime
    product: ProductSummary
