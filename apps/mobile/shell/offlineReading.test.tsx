import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeApi, FakeApiError } from '@/test/FakeApi';
import { buildProduct, buildProductSummary, buildSearchPage, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { submitSearch } from '@/test/searchInteractions';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

const PRODUCT_URL = '/product/clusters';
const product = buildProduct({ id: 'clusters', name: 'Honey Clusters', healthScore: 4 });

function createCatalogApi() {
  const api = new FakeApi();
  api.addRoute('GET /products', () => buildSearchPage([product]));
  api.addRoute('GET /products/:id', () => product);
  api.addRoute('GET /products/:id/alternatives', () => ({
    items: [{ product: buildProductSummary({ name: 'Plain Oats' }), nutrientDifferences: [] }],
    emptyReason: null,
    excludedProductCount: 0,
  }));
  return api;
}

async function browseToAlternatives() {
  await submitSearch('cereal');
  await pressButton(/Honey Clusters/);
  await pressButton(/See healthier options/);
  return screen.findByText('Plain Oats');
}

test('results, the product and its alternatives are readable after an offline restart', async () => {
  const app = await renderApp({ api: createCatalogApi() });
  await browseToAlternatives();
  await app.setNetwork('offline');

  await app.restart();

  expect(await browseToAlternatives()).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});

test('a product stays stored after its refetch failed', async () => {
  const app = await renderApp({ api: createCatalogApi(), url: PRODUCT_URL });
  await screen.findByText('Ingredients');
  await app.setNetwork('offline');
  jest.setSystemTime(Date.now() + 7 * 24 * 60 * 60 * 1000);
  await app.restart();

  await app.restart();

  expect(await screen.findByText('Ingredients')).toBeVisible();
});

test('the shopping list is readable offline without having been opened', async () => {
  const api = new FakeApi();
  addShoppingListRoutes(api, [buildListItem('Soup')]);
  const app = await renderApp({ api, user: buildUser() });
  await app.setNetwork('offline');

  await app.restart('/list');

  expect(await screen.findByText('Soup')).toBeVisible();
});

test('a call times out after 15 seconds and can be retried', async () => {
  const api = createCatalogApi();
  api.network = 'timeout';
  const app = await renderApp({ api, url: PRODUCT_URL });

  await advanceTime(14_500);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await advanceTime(1_000);
  expect(screen.getByText(/taking too long/)).toBeVisible();

  await app.setNetwork('online');
  await pressButton('Retry');
  expect(await screen.findByText('Ingredients')).toBeVisible();
});

test('an unreachable server shows the Offline banner until it answers again', async () => {
  const api = createCatalogApi();
  api.network = 'unreachable';
  const app = await renderApp({ api, url: PRODUCT_URL });
  expect(await screen.findByText('Offline')).toBeVisible();

  await app.setNetwork('online');
  await advanceTime(5_000);

  expect(await screen.findByText('Ingredients')).toBeVisible();
  expect(screen.queryByText('Offline')).toBeNull();
});

test("a 4xx shows the server's message", async () => {
  const api = new FakeApi();
  api.addRoute('GET /products/:id', () => {
    throw new FakeApiError(429, 'rate_limited', 'Slow down a little.');
  });

  await renderApp({ api, url: PRODUCT_URL });

  expect(await screen.findByText('Slow down a little.')).toBeVisible();
});

test('returning from the background refetches stale data', async () => {
  const api = createCatalogApi();
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp({ api, url: PRODUCT_URL });
  await screen.findByText('Ingredients');
  await advanceTime(61_000);

  await act(() => {
    for (const [, listener] of addAppStateListener.mock.calls) {
      listener('background');
      listener('active');
    }
  });
  await advanceTime(0);

  expect(api.getRequests('GET /products/:id')).toHaveLength(2);
});
