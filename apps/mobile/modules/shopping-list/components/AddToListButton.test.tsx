import { screen } from '@testing-library/react-native';

import type { UserResponse } from '@/shared/lib/generated';
import { FakeApi } from '@/test/FakeApi';
import { buildProduct, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { addShoppingListRoutes } from '@/test/shoppingListRoutes';

async function renderProduct(user?: UserResponse) {
  const api = new FakeApi();
  api.addRoute('GET /products/:id', () => buildProduct({ id: 'rice' }));
  const serverItems = addShoppingListRoutes(api);
  const app = await renderApp({ api, url: '/product/rice', user });
  await screen.findByRole('button', { name: 'Add to list' });
  return { api, app, serverItems };
}

test('a guest signs in, returns to the product, and the add completes once', async () => {
  const { app, serverItems } = await renderProduct();

  await pressButton('Add to list');
  await app.signIn(buildUser());

  expect(await screen.findByText('Added to your list')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/product/rice');
  expect(serverItems.get('rice')?.quantity).toBe(1);
});

test('an add whose sign-in was cancelled does not run after a later sign-in', async () => {
  const { app, serverItems } = await renderProduct();
  await pressButton('Add to list');
  await pressButton('Close');

  await pressButton('Add to list');
  await app.signIn(buildUser());

  expect(serverItems.get('rice')?.quantity).toBe(1);
});

test('an add that gets a 401 is retried after the same user signs in', async () => {
  const { api, app, serverItems } = await renderProduct(buildUser());
  api.expireSessions();

  await pressButton('Add to list');
  await app.signIn(buildUser());

  expect(serverItems.get('rice')).toMatchObject({ userId: 'user-1', quantity: 1 });
});

test('an add that gets a 401 is dropped when another user signs in', async () => {
  const { api, app, serverItems } = await renderProduct(buildUser());
  api.expireSessions();

  await pressButton('Add to list');
  await app.signIn(buildUser({ id: 'user-2' }));

  expect(await screen.findByText(/You switched accounts/)).toBeOnTheScreen();
  expect(serverItems.size).toBe(0);
});

test('an add that times out is not retried', async () => {
  const { api, app } = await renderProduct(buildUser());
  await app.setNetwork('timeout');
  await pressButton('Add to list');
  await app.setNetwork('online');

  await advanceTime(15_000);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  await advanceTime(60_000);
  expect(api.getRequests('POST /list')).toEqual([]);
});
