import { expect, test } from '@playwright/test';

import { searchProducts, type ProductSummary, type SearchPage } from '@/shared/lib/generated';

import { guestClient } from './support/api';

function hasGluten({ allergens, traceAllergens }: ProductSummary) {
  return [...allergens, ...traceAllergens].includes('gluten');
}

test('"gluten free bars" lists no product with gluten and shows the filter as active', async ({
  page,
}) => {
  const { data: allBars } = await searchProducts({ client: guestClient, query: { q: 'bars' } });
  const glutenBars = allBars.items.filter(hasGluten);
  expect(glutenBars).not.toEqual([]);
  await page.goto('/');
  const responsePromise = page.waitForResponse(/\/products\?/);

  await page.getByRole('searchbox').fill('gluten free bars');
  await page.getByRole('searchbox').press('Enter');

  const { items }: SearchPage = await (await responsePromise).json();
  expect(items.filter(hasGluten)).toEqual([]);
  await expect(page.getByText(items[0]!.name, { exact: true })).toBeVisible();
  for (const { name } of glutenBars) {
    await expect(page.getByText(name, { exact: true })).toHaveCount(0);
  }
  await expect(page.getByRole('button', { name: 'Remove No gluten' })).toBeVisible();
  await page.getByRole('button', { name: 'Filters, 1 active' }).click();
  await expect(page.getByRole('checkbox', { name: 'Gluten' })).toBeChecked();
});
