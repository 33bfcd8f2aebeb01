from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from shelflight.auth.dependencies import CurrentUser
from shelflight.auth.rate_limits import limit_writes
from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.core.schemas import ItemList
from shelflight.shopping_list import service
from shelflight.shopping_list.schemas import (
    ShoppingListItemCreate,
    ShoppingListItemResponse,
    ShoppingListItemUpdate,
)
from shelflight.shopping_list.serializers import build_item_response

router = APIRouter(tags=["shopping list"], dependencies=[Depends(limit_writes)])


@router.get("/list")
def list_shopping_list_items(
    user: CurrentUser, session: DatabaseSession, base_url: BaseUrl
) -> ItemList[ShoppingListItemResponse]:
    items = service.list_items(session, user)
    return ItemList(items=[build_item_response(item, base_url) for item in items])


@router.post("/list")
def add_shopping_list_item(
    body: ShoppingListItemCreate, user: CurrentUser, session: DatabaseSession, base_url: BaseUrl
) -> ShoppingListItemResponse:
    return build_item_response(service.add_item(session, user, body.product_id), base_url)


@router.post("/list/clear-checked", status_code=HTTPStatus.NO_CONTENT)
def clear_checked_items(user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_checked_items(session, user)


@router.patch("/list/{item_id}")
def update_shopping_list_item(
    item_id: UUID,
    update: ShoppingListItemUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    base_url: BaseUrl,
) -> ShoppingListItemResponse:
    return build_item_response(service.update_item(session, user, item_id, update), base_url)


@router.delete("/list/{item_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_shopping_list_item(item_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_item(session, user, item_id)
