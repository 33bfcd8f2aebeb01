import { screen, userEvent } from '@testing-library/react-native';

import type { ReviewResponse } from '@/shared/lib/generated';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { buildOwnReview, buildReview, createReviewApi, REVIEWS_URL } from '@/test/reviewRoutes';

const CONTENT = { rating: 5, text: 'Great with berries.' };

async function openForm(reviews: ReviewResponse[] = []) {
  const api = createReviewApi(reviews);
  const app = await renderApp({ api, url: REVIEWS_URL, user: buildUser() });
  await pressButton('Write review');
  await screen.findByLabelText('Your review');
  return { api, app, reviews };
}

function getTextField() {
  return screen.getByLabelText('Your review');
}

async function fillForm() {
  await userEvent.press(await screen.findByRole('radio', { name: '5 stars' }));
  await userEvent.paste(getTextField(), CONTENT.text);
}

async function submitForm() {
  await fillForm();
  await pressButton('Save review');
}

test('shows the name that will be public', async () => {
  await openForm();

  expect(screen.getByText('Posting publicly as Maya')).toBeOnTheScreen();
});

test('an empty form shows an error for each field', async () => {
  await openForm();

  await pressButton('Save review');

  expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
});

test('a saved review updates Reviews, Product and Discover', async () => {
  const api = createReviewApi([buildReview({ rating: 4 })]);
  await renderApp({ api, url: '/discover', user: buildUser() });
  await pressButton(/Puffed Brown Rice/);
  await pressButton(/^1 review/);
  await pressButton('Write review');

  await submitForm();

  expect(await screen.findByLabelText(/4.5 out of 5, from 2 reviews/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /2 reviews, rated 4.5/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText(CONTENT.text)).toBeOnTheScreen();
});

test('a second attempt opens the existing review', async () => {
  await openForm([buildOwnReview()]);

  expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
  expect(getTextField()).toHaveDisplayValue('Too plain for me.');
});

test('an edit updates the existing review', async () => {
  const { reviews } = await openForm([buildOwnReview()]);

  await submitForm();

  expect(reviews).toMatchObject([{ id: 'own', ...CONTENT }]);
});

test('an edit of a review that was deleted elsewhere creates a new one', async () => {
  const { reviews } = await openForm([buildOwnReview()]);
  reviews.pop();

  await submitForm();

  expect(reviews).toMatchObject([CONTENT]);
});

test('saving offline is refused and keeps the text', async () => {
  const { app } = await openForm();
  await app.setNetwork('offline');

  await submitForm();

  expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
  expect(getTextField()).toHaveDisplayValue(CONTENT.text);
});

describe('going back', () => {
  test('asks before discarding changes', async () => {
    await openForm();
    await fillForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getTextField()).toHaveDisplayValue(CONTENT.text);
  });

  test('does not ask when nothing has changed', async () => {
    const { app } = await openForm([buildOwnReview()]);

    await pressButton('Back');

    expect(app.getPathname()).toBe(REVIEWS_URL);
  });
});

describe('when the session has expired', () => {
  async function submitAfterExpiry() {
    const context = await openForm();
    context.api.expireSessions();
    await submitForm();
    return context;
  }

  test('the review is saved after sign-in', async () => {
    const { app, reviews } = await submitAfterExpiry();

    await app.signIn(buildUser());

    expect(await screen.findByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
    expect(reviews).toMatchObject([CONTENT]);
  });

  test('cancelling sign-in keeps the text', async () => {
    await submitAfterExpiry();

    await pressButton('Close');

    expect(getTextField()).toHaveDisplayValue(CONTENT.text);
  });
});

describe('when a review was written elsewhere meanwhile', () => {
  async function submitAfter(existingReview: ReviewResponse) {
    const context = await openForm();
    context.reviews.push(existingReview);
    await submitForm();
    return context;
  }

  test('it opens beside the typed text', async () => {
    await submitAfter(buildOwnReview());

    expect(await screen.findByDisplayValue('Too plain for me.')).toBeOnTheScreen();
    expect(screen.getByText(CONTENT.text)).toBeOnTheScreen();
  });

  test('the typed text can replace it', async () => {
    const { reviews } = await submitAfter(buildOwnReview());

    await pressButton('Use this instead');
    await pressButton('Save review');

    expect(reviews).toMatchObject([{ id: 'own', ...CONTENT }]);
  });

  test('going back asks before discarding the typed text', async () => {
    await submitAfter(buildOwnReview());
    await screen.findByText('What you just wrote');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('equal content counts as saved', async () => {
    await submitAfter(buildOwnReview(CONTENT));

    expect(await screen.findByRole('button', { name: 'Edit your review' })).toBeOnTheScreen();
  });
});
