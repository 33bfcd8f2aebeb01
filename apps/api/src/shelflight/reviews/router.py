from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from shelflight.auth.dependencies import CurrentUser
from shelflight.auth.rate_limits import limit_writes
from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.core.pagination import PageNumber, fetch_page
from shelflight.core.schemas import Page
from shelflight.products.service import get_published_product
from shelflight.reviews import service
from shelflight.reviews.queries import select_discover_reviews, select_visible_reviews
from shelflight.reviews.schemas import (
    OwnReviewResponse,
    ReviewContent,
    ReviewResponse,
    ReviewWithProduct,
)
from shelflight.reviews.serializers import build_review_response, build_review_with_product

public_router = APIRouter(tags=["reviews"])
member_router = APIRouter(tags=["reviews"], dependencies=[Depends(limit_writes)])


@public_router.get("/products/{product_id}/reviews")
def list_reviews(
    product_id: UUID, session: DatabaseSession, page: PageNumber = 1
) -> Page[ReviewResponse]:
    product = get_published_product(session, product_id)
    return fetch_page(session, select_visible_reviews(product.id), page, build_review_response)


@public_router.get("/discover")
def list_discover_entries(
    session: DatabaseSession, base_url: BaseUrl, page: PageNumber = 1
) -> Page[ReviewWithProduct]:
    return fetch_page(
        session,
        select_discover_reviews(),
        page,
        lambda review: build_review_with_product(review, base_url),
    )


@member_router.get("/products/{product_id}/reviews/mine")
def get_own_review(
    product_id: UUID, user: CurrentUser, session: DatabaseSession
) -> OwnReviewResponse:
    """Return the user's review of the product, even if a curator has hidden it."""
    review = service.find_own_review(session, user, product_id)
    return OwnReviewResponse(review=build_review_response(review) if review else None)


@member_router.post("/products/{product_id}/reviews", status_code=HTTPStatus.CREATED)
def create_review(
    product_id: UUID, content: ReviewContent, user: CurrentUser, session: DatabaseSession
) -> ReviewResponse:
    return build_review_response(service.create_review(session, user, product_id, content))


@member_router.put("/reviews/{review_id}")
def update_review(
    review_id: UUID, content: ReviewContent, user: CurrentUser, session: DatabaseSession
) -> ReviewResponse:
    return build_review_response(service.update_review(session, user, review_id, content))


@member_router.delete("/reviews/{review_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_review(review_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_review(session, user, review_id)


@member_router.post("/reviews/{review_id}/report", status_code=HTTPStatus.NO_CONTENT)
def report_review(review_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.report_review(session, user, review_id)
