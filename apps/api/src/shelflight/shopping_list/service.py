from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from shelflight.core.errors import NotFoundError
from shelflight.models.shopping_list_item import MAX_QUANTITY, ShoppingListItem
from shelflight.models.user import User
from shelflight.products.service import get_published_product
from shelflight.shopping_list.schemas import ShoppingListItemUpdate


def list_items(session: Session, user: User) -> Sequence[ShoppingListItem]:
    statement = _select_items(user).order_by(ShoppingListItem.added_at, ShoppingListItem.id)
    return session.scalars(statement).all()


def add_item(session: Session, user: User, product_id: UUID) -> ShoppingListItem:
    """Add the product, or increment and uncheck its row, in one atomic statement."""
    product = get_published_product(session, product_id)
    upsert = (
        insert(ShoppingListItem)
        .values(user_id=user.id, product_id=product.id)
        .on_conflict_do_update(
            index_elements=[ShoppingListItem.user_id, ShoppingListItem.product_id],
            set_={
                "quantity": func.least(ShoppingListItem.quantity + 1, MAX_QUANTITY),
                "checked": False,
            },
        )
        .returning(ShoppingListItem.id)
    )
    return _lock_item(session, user, session.scalars(upsert).one())


def update_item(
    session: Session, user: User, item_id: UUID, update: ShoppingListItemUpdate
) -> ShoppingListItem:
    item = _lock_item(session, user, item_id)
    if update.quantity is not None:
        item.quantity = update.quantity
    if update.checked is not None:
        item.checked = update.checked
    return item


def delete_item(session: Session, user: User, item_id: UUID) -> None:
    session.delete(_lock_item(session, user, item_id))


def delete_checked_items(session: Session, user: User) -> None:
    session.execute(
        delete(ShoppingListItem).where(
            ShoppingListItem.user_id == user.id, ShoppingListItem.checked
        )
    )


def _select_items(user: User) -> Select[ShoppingListItem]:
    return (
        select(ShoppingListItem)
        .options(joinedload(ShoppingListItem.product))
        .where(ShoppingListItem.user_id == user.id)
    )


def _lock_item(session: Session, user: User, item_id: UUID) -> ShoppingListItem:
    statement = _select_items(user).where(ShoppingListItem.id == item_id)
    item = session.scalar(statement.with_for_update(of=ShoppingListItem))
    if item is None:
        raise NotFoundError("list_item_not_found", "That item is no longer on your list.")
    return item
