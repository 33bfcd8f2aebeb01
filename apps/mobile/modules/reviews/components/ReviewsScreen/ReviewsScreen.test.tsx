import { screen } from '@testing-library/react-native';

import type { ReviewResponse, UserResponse } from '@/shared/lib/generated';
import { buildPage, buildUser } from '@/test/fixtures';
import { pressButton, pullToRefresh } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { buildOwnReview, buildReview, createReviewApi, REVIEWS_URL } from '@/test/reviewRoutes';

async function renderReviews(reviews: ReviewResponse[], user?: UserResponse) {
  const api = createReviewApi(reviews);
  const app = await renderApp({ api, url: REVIEWS_URL, user });
  await screen.findByText('Puffed Brown Rice');
  return { api, app };
}

async function deleteOwnReview() {
  await pressButton('Delete your review');
  await pressButton('Delete review');
}

test('shows the average rating and the count', async () => {
  await renderReviews([buildReview({ rating: 5 }), buildOwnReview({ rating: 2 })]);

  expect(screen.getByLabelText('Average rating 3.5 out of 5, from 2 reviews')).toBeOnTheScreen();
});

test('says when there are no reviews', async () => {
  await renderReviews([]);

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('lists the next page below the first', async () => {
  const api = createReviewApi([]);
  api.addRoute('GET /products/:id/reviews', ({ query }) => {
    const page = Number(query.get('page'));
    const review = buildReview({ id: `review-${page}`, text: `From page ${page}` });
    return buildPage([review], { page, hasNextPage: page === 1 });
  });

  await renderApp({ api, url: REVIEWS_URL });
  await screen.findByText('From page 2');

  expect(screen.getAllByText(/From page/)[0]).toHaveTextContent('From page 1');
});

test('pulling down also refreshes the average', async () => {
  const reviews = [buildReview({ rating: 4 })];
  await renderReviews(reviews);
  reviews.unshift(buildReview({ id: 'review-2', rating: 5 }));

  await pullToRefresh();

  expect(await screen.findByText('4.5')).toBeOnTheScreen();
});

test('a guest signs in and continues to the form', async () => {
  const { app } = await renderReviews([]);

  await pressButton('Sign in to write a review');
  await app.signIn(buildUser());

  expect(await screen.findByRole('button', { name: 'Save review' })).toBeOnTheScreen();
});

describe('the user’s own review', () => {
  test('is listed once', async () => {
    await renderReviews([buildReview(), buildOwnReview()], buildUser());
    await screen.findByText('Your review');

    expect(screen.getAllByText('Too plain for me.')).toHaveLength(1);
  });

  test('says when a curator has hidden it', async () => {
    await renderReviews([buildOwnReview({ hidden: true })], buildUser());

    expect(await screen.findByText('A curator hid your review')).toBeOnTheScreen();
  });

  test('leaves the list and the average when deleted', async () => {
    await renderReviews([buildReview({ rating: 4 }), buildOwnReview({ rating: 2 })], buildUser());

    await deleteOwnReview();

    expect(await screen.findByText('4.0')).toBeOnTheScreen();
    expect(screen.queryByText('Too plain for me.')).not.toBeOnTheScreen();
  });

  test('is kept when its deletion is cancelled', async () => {
    const { api } = await renderReviews([buildOwnReview()], buildUser());

    await pressButton('Delete your review');
    await pressButton('Cancel');

    expect(api.getRequests('DELETE /reviews/:id')).toEqual([]);
  });

  test('counts as deleted when it was already deleted elsewhere', async () => {
    const reviews = [buildOwnReview()];
    await renderReviews(reviews, buildUser());
    reviews.pop();

    await deleteOwnReview();

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });
});

describe('another shopper’s review', () => {
  test('cannot be edited, deleted or hidden by a member', async () => {
    await renderReviews([buildReview()], buildUser());
    await screen.findByText('Light and crunchy.');

    expect(screen.queryByRole('button', { name: /Edit|Delete|Hide/ })).not.toBeOnTheScreen();
  });

  test('can be reported by a member', async () => {
    const { api } = await renderReviews([buildReview()], buildUser());

    await pressButton('Report review by Jonas');
    await pressButton('Report review');

    expect(await screen.findByText('Reported')).toBeOnTheScreen();
    expect(api.getRequests('POST /reviews/:id/report')).toMatchObject([
      { params: { id: 'review-1' } },
    ]);
  });

  test('leaves the list and the average when a curator hides it', async () => {
    const reviews = [buildReview({ rating: 4 }), buildOwnReview({ rating: 2 })];
    await renderReviews(reviews, buildUser({ role: 'curator' }));

    await pressButton('Hide review by Jonas');
    await pressButton('Hide review');

    expect(await screen.findByText('2.0')).toBeOnTheScreen();
    expect(screen.queryByText('Light and crunchy.')).not.toBeOnTheScreen();
  });
});
