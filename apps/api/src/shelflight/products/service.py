from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelflight.core.errors import NotFoundError
from shelflight.models.product import IS_PUBLISHED, Product
from shelflight.models.review import Review
from shelflight.products.schemas import ProductResponse
from shelflight.products.serializers import build_product_response


class ProductNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("product_not_found", "We couldn’t find that product.")


def get_published_product(session: Session, product_id: UUID) -> Product:
    product = session.scalar(select(Product).where(Product.id == product_id, IS_PUBLISHED))
    if product is None:
        raise ProductNotFoundError
    return product


def load_product_details(session: Session, product: Product, base_url: str) -> ProductResponse:
    average_rating, review_count = session.execute(
        select(func.round(func.avg(Review.rating), 1), func.count()).where(
            Review.product_id == product.id, ~Review.hidden
        )
    ).one()
    return build_product_response(
        product, base_url, average_rating=average_rating, review_count=review_count
    )
