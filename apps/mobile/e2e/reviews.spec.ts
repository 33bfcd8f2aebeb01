import { expect, test, type Page } from '@playwright/test';

import { createReview } from '@/shared/lib/generated';

import { createMember } from './support/api';
import { createPublishedProduct } from './support/products';
import { signInAs } from './support/session';

const REVIEW_TEXT = 'Tastes of fresh basil, and is not too sweet.';

async function createReviewedProduct(rating: number) {
  const productId = await createPublishedProduct('Garden Marinara', {
    category: 'Pasta sauce',
    ingredients: 'Tomatoes, olive oil, basil, salt.',
    per100g: { fatG: 2, sugarG: 4, sodiumMg: 300 },
  });
  await createReview({
    client: (await createMember()).client,
    path: { product_id: productId },
    body: { rating, text: 'A little plain for me.' },
  });
  return productId;
}

async function saveReview(page: Page, rating: number) {
  await page.getByRole('radio', { name: `${rating} stars` }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
  await page.getByRole('button', { name: 'Save review' }).click();
}

test('the average rating follows a review as it is written, edited and deleted', async ({
  page,
}) => {
  const productId = await createReviewedProduct(2);
  await signInAs(page, await createMember());
  await page.goto(`/product/${productId}`);
  await page.getByRole('button', { name: '1 review, rated 2.0' }).click();

  await page.getByRole('button', { name: 'Write review' }).click();
  await saveReview(page, 3);
  await expect(page.getByLabel('Average rating 2.5 out of 5, from 2 reviews')).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toBeVisible();

  await page.getByRole('button', { name: 'Edit your review' }).click();
  await saveReview(page, 5);
  await expect(page.getByLabel('Average rating 3.5 out of 5, from 2 reviews')).toBeVisible();

  await page.getByRole('button', { name: 'Delete your review' }).click();
  await page.getByRole('button', { name: 'Delete review' }).click();
  await expect(page.getByLabel('Average rating 2.0 out of 5, from 1 review')).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toHaveCount(0);
});
