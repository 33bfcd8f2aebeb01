from datetime import datetime
from uuid import UUID

from pydantic import Field

from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.products.schemas import ProductSummary


class ReviewContent(RequestSchema):
    rating: int = Field(ge=1, le=5, strict=True)
    text: str = Field(min_length=10, max_length=1000)


class ReviewResponse(BaseSchema):
    id: UUID
    product_id: UUID
    user_id: UUID
    author_name: str
    rating: int
    text: str
    hidden: bool
    created_at: datetime
    updated_at: datetime


class OwnReviewResponse(BaseSchema):
    review: ReviewResponse | None


class ReviewWithProduct(BaseSchema):
    review: ReviewResponse
    product: ProductSummary
