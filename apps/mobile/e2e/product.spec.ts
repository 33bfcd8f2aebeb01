import { expect, test, type Page } from '@playwright/test';

import type { NutrientInput } from '@/shared/lib/generated';

import { createPublishedProduct } from './support/products';

const RED_FILL = 'rgb(254, 233, 231)';
const GRAY_FILL = 'rgb(241, 241, 241)';
const GREEN_NUTRIENTS = { fatG: 2, sugarG: 4, sodiumMg: 90, cholesterolMg: 5 };

function createProduct(name: string, category: string, nutrients: NutrientInput) {
  return createPublishedProduct(name, {
    category,
    brand: 'Testwell',
    ingredients: 'Milk, water, corn starch, cream, sugar, vanilla, salt.',
    servingSizeG: 100,
    per100g: { ...GREEN_NUTRIENTS, ...nutrients },
  });
}

async function openNewProduct(page: Page, nutrients: NutrientInput) {
  await page.goto(`/product/${await createProduct('Vanilla Cup', 'Yogurt', nutrients)}`);
}

test('25 g of sugar shows a red light with its value', async ({ page }) => {
  await openNewProduct(page, { sugarG: 25 });

  const light = page.getByRole('img', { name: 'Sugar, high, 25 grams' });
  await expect(light).toContainText('25 g');
  await expect(light).toHaveCSS('background-color', RED_FILL);
});

test('a missing cholesterol value shows a gray unknown light', async ({ page }) => {
  await openNewProduct(page, { cholesterolMg: null });

  const light = page.getByRole('img', { name: 'Cholesterol, unknown' });
  await expect(light).toContainText('Unknown');
  await expect(light).toHaveCSS('background-color', GRAY_FILL);
});

test('a score of 4 is offered the score of 1 in its category, and not the 6', async ({ page }) => {
  // The sample catalog has no pudding, so these three products are the whole category.
  await createProduct('Light Pudding', 'Pudding', { sugarG: 10 });
  await createProduct('Rich Pudding', 'Pudding', { fatG: 18, sugarG: 25, cholesterolMg: 70 });
  const productId = await createProduct('Classic Pudding', 'Pudding', { fatG: 18, sugarG: 25 });
  await page.goto(`/product/${productId}`);
  await expect(page.getByText('Score 4')).toBeVisible();

  await page.getByRole('button', { name: 'See healthier options' }).click();

  await expect(page.getByRole('listitem')).toHaveText([/Light Pudding.*Score 1/]);
});

test('a score of 0 is already among the healthiest', async ({ page }) => {
  await openNewProduct(page, GREEN_NUTRIENTS);
  await expect(page.getByText('Score 0')).toBeVisible();

  await page.getByRole('button', { name: 'See healthier options' }).click();

  await expect(
    page.getByText('This is already among the healthiest in its category.'),
  ).toBeVisible();
});
