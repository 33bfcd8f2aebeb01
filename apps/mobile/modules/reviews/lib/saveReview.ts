import {
  createReview,
  getOwnReview,
  updateReview,
  type ReviewContent,
  type ReviewResponse,
} from '@/shared/lib/generated';
import { hasHttpStatus } from '@/shared/lib/http/HttpRequestError';

export interface SaveReviewResult {
  review: ReviewResponse;
  /** True when nothing was saved because the user already has `review`. */
  isConflict: boolean;
}

async function createOrFindReview(
  productId: string,
  content: ReviewContent,
): Promise<SaveReviewResult> {
  const path = { product_id: productId };
  try {
    return { review: (await createReview({ path, body: content })).data, isConflict: false };
  } catch (error) {
    const review = hasHttpStatus(error, 409) && (await getOwnReview({ path })).data.review;
    if (!review) throw error;
    // Equal content means that an earlier attempt was saved and only its response was lost.
    return { review, isConflict: review.rating !== content.rating || review.text !== content.text };
  }
}

/** Updates the review `reviewId`, or creates one if there is none or it was deleted elsewhere. */
export async function saveReview(
  productId: string,
  reviewId: string | undefined,
  content: ReviewContent,
): Promise<SaveReviewResult> {
  if (reviewId !== undefined) {
    try {
      const { data } = await updateReview({ path: { review_id: reviewId }, body: content });
      return { review: data, isConflict: false };
    } catch (error) {
      if (!hasHttpStatus(error, 404)) throw error;
    }
  }
  return createOrFindReview(productId, content);
}
