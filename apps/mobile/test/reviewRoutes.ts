import type { ReviewContent, ReviewResponse } from '@/shared/lib/generated';

import { FakeApi, FakeApiError } from './FakeApi';
import { buildPage, buildProduct, buildProductSummary, TIMESTAMP } from './fixtures';

export const REVIEWS_URL = '/product/product-1/reviews';

/** A review by another shopper. */
export function buildReview(overrides: Partial<ReviewResponse> = {}): ReviewResponse {
  return {
    id: 'review-1',
    productId: 'product-1',
    userId: 'other-user',
    authorName: 'Jonas',
    rating: 4,
    text: 'Light and crunchy.',
    hidden: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A review by the account that `buildUser` returns. */
export function buildOwnReview(overrides: Partial<ReviewResponse> = {}) {
  const author = { userId: 'user-1', authorName: 'Maya' };
  return buildReview({ id: 'own', ...author, rating: 2, text: 'Too plain for me.', ...overrides });
}

function addReadRoutes(api: FakeApi, reviews: ReviewResponse[]) {
  const listVisibleReviews = () => reviews.filter(({ hidden }) => !hidden);

  api.addRoute('GET /products/:id', () => {
    const reviewCount = listVisibleReviews().length;
    const ratingSum = listVisibleReviews().reduce((sum, { rating }) => sum + rating, 0);
    return buildProduct({
      reviewCount,
      averageRating: reviewCount ? ratingSum / reviewCount : null,
    });
  });
  api.addRoute('GET /products/:id/reviews', () => buildPage(listVisibleReviews()));
  api.addRoute('GET /discover', () => {
    const review = listVisibleReviews().find(({ rating }) => rating >= 4);
    return buildPage(review ? [{ review, product: buildProductSummary() }] : []);
  });
  api.addMemberRoute('GET /products/:id/reviews/mine', ({ user }) => ({
    review: reviews.find(({ userId }) => userId === user.id) ?? null,
  }));
}

function addWriteRoutes(api: FakeApi, reviews: ReviewResponse[]) {
  function getReview(reviewId?: string) {
    const review = reviews.find(({ id }) => id === reviewId);
    if (!review) throw new FakeApiError(404, 'review_not_found', 'That review has been deleted.');
    return review;
  }

  api.addMemberRoute<ReviewContent>('POST /products/:id/reviews', ({ body, user }) => {
    if (reviews.some(({ userId }) => userId === user.id)) {
      throw new FakeApiError(409, 'review_exists', 'You’ve already reviewed this product.');
    }
    reviews.unshift(
      buildReview({ id: 'new', userId: user.id, authorName: user.displayName, ...body }),
    );
    return reviews[0];
  });
  api.addMemberRoute<ReviewContent>('PUT /reviews/:id', ({ params, body }) =>
    Object.assign(getReview(params.id), body),
  );
  api.addMemberRoute('DELETE /reviews/:id', ({ params }) => {
    reviews.splice(reviews.indexOf(getReview(params.id)), 1);
  });
  api.addMemberRoute('POST /reviews/:id/report', () => undefined);
  api.addMemberRoute('POST /curator/reviews/:id/hide', ({ params }) => {
    getReview(params.id).hidden = true;
  });
}

/** Returns an API with one product. Its routes read and modify `reviews`, which is newest first. */
export function createReviewApi(reviews: ReviewResponse[]) {
  const api = new FakeApi();
  addReadRoutes(api, reviews);
  addWriteRoutes(api, reviews);
  return api;
}
