import { screen } from '@testing-library/react-native';

import type { ProductPreview } from '@/shared/lib/generated';
import { buildPreview, fillField, PREVIEW_ROUTE, renderEditor } from '@/test/productEditor';
import { advanceTime } from '@/test/renderApp';

const INITIAL_SUGAR_LIGHT = { name: 'Sugar, low, 2 grams' };

async function enterSugar(text: string) {
  await fillField('Total sugars', text);
  await advanceTime(400);
  await advanceTime(100);
}

async function renderPreview(overrides: Partial<ProductPreview>) {
  const { api } = await renderEditor();
  api.addMemberRoute(PREVIEW_ROUTE, () => buildPreview(overrides));
  await enterSugar('25');
}

test('the lights are those that the server derives from the form', async () => {
  await renderPreview({ trafficLights: [{ nutrient: 'sugar', level: 'red', value: 25 }] });

  expect(screen.getByRole('img', { name: 'Sugar, high, 25 grams' })).toBeVisible();
});

test('the allergens are those that the server derives from the form', async () => {
  await renderPreview({ allergens: ['soy'], traceAllergens: ['peanuts'] });

  expect(screen.getByLabelText('Allergens that shoppers will see')).toHaveTextContent(
    /Soy.*May contain peanuts/,
  );
});

test('an unreadable ingredient list is not shown as free of allergens', async () => {
  await renderPreview({ hasAllergenData: false });

  expect(screen.getByText('Allergens unknown')).toBeVisible();
  expect(screen.queryByText('None of the nine major allergens.')).toBeNull();
});

test('a rejected value is explained beside its field', async () => {
  await renderPreview({ rejectedValues: [{ field: 'sugarG', message: 'Sugar looks wrong.' }] });

  expect(screen.getByLabelText('Total sugars')).toHaveProp(
    'accessibilityHint',
    'Sugar looks wrong.',
  );
});

test('continuous typing requests one preview, of the final text', async () => {
  const { api } = await renderEditor();

  for (const text of ['1', '12', '12.']) {
    await fillField('Total sugars', text);
    await advanceTime(300);
  }
  await enterSugar('12.5');

  expect(api.getRequests(PREVIEW_ROUTE).slice(1)).toMatchObject([
    { body: { per100g: { sugarG: 12.5 } } },
  ]);
});

test('an invalid amount is marked, and withdraws the earlier lights', async () => {
  await renderEditor();
  expect(screen.getByRole('img', INITIAL_SUGAR_LIGHT)).toBeVisible();

  await enterSugar('2..5');

  expect(screen.getByText('Enter a number.')).toBeVisible();
  expect(screen.queryByRole('img', INITIAL_SUGAR_LIGHT)).toBeNull();
});

test('a failed preview withdraws the earlier lights', async () => {
  const { app } = await renderEditor();
  await app.setNetwork('offline');

  await enterSugar('25');

  expect(screen.getAllByText('No preview')).toHaveLength(2);
  expect(screen.queryByRole('img', INITIAL_SUGAR_LIGHT)).toBeNull();
});
