import { screen } from '@testing-library/react-native';

import type { AlternativesResponse, ProductResponse } from '@/shared/lib/generated';
import { buildUser } from '@/test/fixtures';
import { renderApp } from '@/test/renderApp';
import { ALTERNATIVES_URL, createProductApi } from '@/test/renderProduct';

async function renderEmptyState(
  response: Partial<AlternativesResponse>,
  product?: Partial<ProductResponse>,
) {
  await renderApp({
    api: createProductApi(product, response),
    url: ALTERNATIVES_URL,
    user: buildUser({ defaultExclusions: ['egg'] }),
  });
}

test('says that a product with no alternative is among the healthiest', async () => {
  await renderEmptyState({ emptyReason: 'already_healthiest' });

  expect(
    await screen.findByText('This is already among the healthiest in its category.'),
  ).toBeOnTheScreen();
});

test('keeps the allergen warning on a product that is among the healthiest', async () => {
  await renderEmptyState({ emptyReason: 'already_healthiest' }, { allergens: ['egg'] });

  expect(await screen.findByText('Contains egg')).toBeOnTheScreen();
});

test('names the red lights of a product that is among the healthiest', async () => {
  await renderEmptyState(
    { emptyReason: 'already_healthiest' },
    { trafficLights: [{ nutrient: 'sugar', level: 'red', value: 33 }] },
  );

  expect(await screen.findByText(/It is still high in sugar/)).toBeOnTheScreen();
});

test.each([
  [1, '1 healthier option is hidden by your filters'],
  [3, '3 healthier options are hidden by your filters'],
])('leads with the count of %d filtered out', async (excludedProductCount, name) => {
  await renderEmptyState({ emptyReason: 'filtered_out', excludedProductCount });

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('does not call a product with an incomplete label the healthiest', async () => {
  await renderEmptyState({ emptyReason: 'insufficient_data' });

  expect(await screen.findByText('This label is too incomplete to compare')).toBeOnTheScreen();
  expect(screen.queryByText(/among the healthiest/)).not.toBeOnTheScreen();
});

test('names a missing category as the cause of an incomplete label', async () => {
  await renderEmptyState({ emptyReason: 'insufficient_data' }, { category: null });

  expect(await screen.findByText(/which foods it is similar to/)).toBeOnTheScreen();
});
