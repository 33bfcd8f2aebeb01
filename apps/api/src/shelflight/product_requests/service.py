from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from shelflight.core.errors import ConflictError, InvalidInputError
from shelflight.models.photo import Photo
from shelflight.models.product_request import ProductRequest
from shelflight.models.user import User
from shelflight.product_requests.schemas import ProductRequestCreate


def select_requests() -> Select[ProductRequest]:
    return select(ProductRequest).options(
        selectinload(ProductRequest.photos), selectinload(ProductRequest.product)
    )


def list_own_requests(session: Session, user: User) -> Sequence[ProductRequest]:
    statement = select_requests().where(ProductRequest.user_id == user.id)
    return session.scalars(statement.order_by(ProductRequest.created_at.desc())).all()


def submit_request(session: Session, user: User, body: ProductRequestCreate) -> ProductRequest:
    """Create a request. A repeated submit, recognized by its photos, returns the existing one."""
    photos = _lock_own_photos(session, user, body.photo_keys)
    request_ids = {photo.request_id for photo in photos}
    if len(request_ids) > 1:
        raise ConflictError(
            "photo_already_used", "You’ve already sent a request with one of these photos."
        )
    request_id = request_ids.pop() or _insert_request(session, user, body, photos)
    return session.scalars(select_requests().where(ProductRequest.id == request_id)).one()


def _lock_own_photos(session: Session, user: User, keys: list[UUID]) -> Sequence[Photo]:
    statement = select(Photo).where(Photo.key.in_(keys), Photo.user_id == user.id)
    photos = session.scalars(statement.order_by(Photo.key).with_for_update()).all()
    if len(photos) != len(keys):
        raise InvalidInputError("photo_not_found", "One of the photos didn’t arrive. Try again.")
    return photos


def _insert_request(
    session: Session, user: User, body: ProductRequestCreate, photos: Sequence[Photo]
) -> UUID:
    request = ProductRequest(
        user_id=user.id,
        name=body.name,
        brand=body.brand or None,
        store=body.store or None,
        notes=body.notes or "",
    )
    session.add(request)
    session.flush()
    for photo in photos:
        photo.request_id = request.id
        photo.index_in_request = body.photo_keys.index(photo.key)
    return request.id
