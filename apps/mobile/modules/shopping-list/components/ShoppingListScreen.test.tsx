import { fireEvent, screen } from '@testing-library/react-native';

import type { ShoppingListItemResponse } from '@/shared/lib/generated';
import { FakeApi, FakeApiError } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton, toggleCheckboxes } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

const OFFLINE_MESSAGE = "You're offline — try again when connected";

async function renderList(items: ShoppingListItemResponse[], user = buildUser()) {
  const api = new FakeApi();
  const serverItems = addShoppingListRoutes(api, items);
  const app = await renderApp({ api, url: '/list', user });
  await screen.findByText(/in your cart|Your list is empty/);
  return { api, app, serverItems };
}

async function deleteItem(name: string) {
  await fireEvent(
    screen.getByRole('button', { name: new RegExp(`^${name}`) }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
}

async function clearChecked() {
  await pressButton('Clear checked');
  await pressButton('Remove');
}

test('an empty list says how to add foods', async () => {
  await renderList([]);

  expect(screen.getByText('Your list is empty — add foods from any product page.')).toBeVisible();
});

test('the subtitle counts the checked items', async () => {
  await renderList([buildListItem('Rice', { checked: true }), buildListItem('Soup')]);

  expect(screen.getByText('1 of 2 in your cart')).toBeVisible();
});

test.each([
  ['Contains peanuts', buildListItem('Bar', { product: { allergens: ['peanuts'] } })],
  ['May contain peanuts', buildListItem('Bar', { product: { traceAllergens: ['peanuts'] } })],
  ['Allergens unknown', buildListItem('Bar', { product: { hasAllergenData: false } })],
])('a row warns "%s"', async (expectedWarning, item) => {
  await renderList([item], buildUser({ defaultExclusions: ['peanuts'] }));

  expect(screen.getByText(expectedWarning)).toBeVisible();
});

describe('the quantity stepper', () => {
  test('shows rapid taps at once and saves the final value', async () => {
    const { api, serverItems } = await renderList([buildListItem('Rice')]);
    api.latencyMs = 3_000;

    for (let count = 0; count < 5; count++) await pressButton('Increase quantity of Rice');
    await pressButton('Decrease quantity of Rice');
    expect(screen.getByLabelText('Quantity of Rice: 5')).toBeVisible();

    await advanceTime(10_000);
    expect(screen.getByLabelText('Quantity of Rice: 5')).toBeVisible();
    expect(serverItems.get('Rice')?.quantity).toBe(5);
    expect(api.getRequests('PATCH /list/Rice')).toHaveLength(2);
  });

  test.each([
    [1, 'Decrease quantity of Rice'],
    [99, 'Increase quantity of Rice'],
  ])('stops at %i', async (quantity, name) => {
    await renderList([buildListItem('Rice', { quantity })]);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test("reverts a refused change and shows the server's message", async () => {
    const { api } = await renderList([buildListItem('Rice')]);
    api.addRoute('PATCH /list/:id', () => {
      throw new FakeApiError(429, 'rate_limited', 'Too many changes.');
    });

    await pressButton('Increase quantity of Rice');

    expect(await screen.findByText('Too many changes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Rice: 1')).toBeVisible();
  });
});

test('a deleted item disappears before the server responds', async () => {
  const { api, serverItems } = await renderList([buildListItem('Rice'), buildListItem('Soup')]);
  api.latencyMs = 3_000;

  await deleteItem('Rice');
  await advanceTime(100);

  expect(screen.queryByText('Rice')).toBeNull();
  expect([...serverItems.keys()]).toEqual(['Soup']);
});

test('Clear checked follows checkboxes that have not synced yet', async () => {
  const items = [buildListItem('Rice', { checked: true }), buildListItem('Soup')];
  const { api, serverItems } = await renderList(items);
  api.latencyMs = 2_000;
  await toggleCheckboxes('Soup', 'Rice');

  await clearChecked();
  await advanceTime(10_000);

  expect([...serverItems.keys()]).toEqual(['Rice']);
  expect(screen.queryByText('Soup')).toBeNull();
});

test.each([
  ['a quantity change', () => pressButton('Increase quantity of Rice')],
  ['a deletion', () => deleteItem('Rice')],
  ['Clear checked', clearChecked],
])('%s is refused offline and never sent later', async (_description, makeChange) => {
  const { app, serverItems } = await renderList([buildListItem('Rice', { checked: true })]);
  await app.setNetwork('offline');

  await makeChange();
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await app.setNetwork('online');
  await advanceTime(1_000);
  expect(screen.getByLabelText('Quantity of Rice: 1')).toBeVisible();
  expect(serverItems.get('Rice')?.quantity).toBe(1);
});
