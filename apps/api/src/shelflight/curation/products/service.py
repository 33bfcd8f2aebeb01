from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from shelflight.core.errors import ConflictError, InvalidInputError
from shelflight.curation.products.label_updates import apply_update
from shelflight.curation.products.schemas import EditableProduct, ProductUpdate
from shelflight.curation.products.serializers import build_editable_product, describe_rejection
from shelflight.models.photo import Photo
from shelflight.models.product import Product, ProductStatus
from shelflight.models.product_request import ProductRequest
from shelflight.nutrition.derivation import DerivedProduct, derive_product
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.products.columns import build_product_columns, read_product_label
from shelflight.products.service import ProductNotFoundError, load_product_details
from shelflight.search.indexing import index_products


def select_drafts() -> Select[Product]:
    """Select the drafts, most recently changed first."""
    statement = select(Product).where(Product.status == ProductStatus.DRAFT)
    return statement.order_by(Product.updated_at.desc(), Product.id)


def get_product(session: Session, product_id: UUID, *, for_update: bool = False) -> Product:
    """Return a draft or a published product."""
    product = session.get(Product, product_id, with_for_update=for_update)
    if product is None:
        raise ProductNotFoundError
    return product


def load_editable_product(session: Session, product: Product, base_url: str) -> EditableProduct:
    details = load_product_details(session, product, base_url)
    return build_editable_product(product, details, _list_photo_keys(session, product))


def create_draft(session: Session, label: ProductLabel) -> Product:
    columns = build_product_columns(label, derive_product(label))
    product = Product(**columns, status=ProductStatus.DRAFT, is_curated=True)
    session.add(product)
    return product


def preview_update(product: Product, update: ProductUpdate) -> DerivedProduct:
    return derive_product(apply_update(read_product_label(product), update))


def update_product(session: Session, product: Product, update: ProductUpdate) -> None:
    _set_label(product, apply_update(read_product_label(product), update))
    if "barcode" in update.model_fields_set:
        _set_barcode(session, product, update.barcode)
    if "image_photo_key" in update.model_fields_set:
        _set_image(session, product, update.image_photo_key)
    _save_curated_product(session, product)


def publish_product(session: Session, product: Product) -> None:
    completed_parts = {
        "a category": product.category is not None,
        "the ingredients": bool(product.ingredients),
        "the nutrients": product.per_100g != NutrientValues(),
    }
    for part, is_complete in completed_parts.items():
        if not is_complete:
            raise InvalidInputError("incomplete_product", f"Add {part} before you publish.")
    product.status = ProductStatus.PUBLISHED
    _save_curated_product(session, product)


def _list_photo_keys(session: Session, product: Product) -> Sequence[UUID]:
    return session.scalars(
        select(Photo.key)
        .join(ProductRequest)
        .where(ProductRequest.product_id == product.id)
        .order_by(Photo.index_in_request)
    ).all()


def _set_label(product: Product, label: ProductLabel) -> None:
    derived = derive_product(label)
    # An import stores a rejected value as null. Here that would let a typo erase a correct value.
    if derived.rejections:
        raise InvalidInputError(
            "implausible_nutrients",
            f"{describe_rejection(derived.rejections[0])} Correct it or leave it blank.",
        )
    for column_name, value in build_product_columns(label, derived).items():
        setattr(product, column_name, value)


def _set_barcode(session: Session, product: Product, barcode: str | None) -> None:
    other_product = select(Product.name).where(Product.barcode == barcode, Product.id != product.id)
    if barcode and (other_name := session.scalar(other_product)):
        raise ConflictError("barcode_exists", f"“{other_name}” already has that barcode.")
    product.barcode = barcode


def _set_image(session: Session, product: Product, photo_key: UUID | None) -> None:
    if photo_key and photo_key not in _list_photo_keys(session, product):
        raise InvalidInputError("photo_not_found", "Choose a photo from this product’s request.")
    product.image_photo_key = photo_key


def _save_curated_product(session: Session, product: Product) -> None:
    product.is_curated = True
    product.label_date = product.label_date or func.current_date()
    product.updated_at = func.clock_timestamp()
    session.flush()
    index_products(session, Product.id == product.id)
