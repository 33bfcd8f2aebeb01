from shelflight.models.review import Review
from shelflight.products.serializers import build_product_summary
from shelflight.reviews.schemas import ReviewResponse, ReviewWithProduct


def build_review_response(review: Review) -> ReviewResponse:
    return ReviewResponse(
        id=review.id,
        product_id=review.product_id,
        user_id=review.user_id,
        author_name=review.author.display_name,
        rating=review.rating,
        text=review.text,
        hidden=review.hidden,
        created_at=review.created_at,
        updated_at=review.updated_at,
    )


def build_review_with_product(review: Review, base_url: str) -> ReviewWithProduct:
    return ReviewWithProduct(
        review=build_review_response(review),
        product=build_product_summary(review.product, base_url),
    )
