import { screen } from '@testing-library/react-native';

import type { ProductSummary } from '@/shared/lib/generated';
import { FakeApi } from '@/test/FakeApi';
import { buildPage, buildProductSummary, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { buildReview } from '@/test/reviewRoutes';

/** Serves one of `products` on each page. */
function renderDiscover(products: Partial<ProductSummary>[]) {
  const entries = products.map((product) => ({
    product: buildProductSummary(product),
    review: buildReview(),
  }));
  const api = new FakeApi();
  api.addRoute('GET /discover', ({ query }) => {
    const page = Number(query.get('page'));
    return buildPage(entries.slice(page - 1, page), { page, hasNextPage: page < entries.length });
  });
  return renderApp({ api, url: '/discover', user: buildUser({ defaultExclusions: ['soy'] }) });
}

test('an entry shows its product and review', async () => {
  await renderDiscover([{ name: 'Lentil Soup' }]);

  expect(await screen.findByRole('button', { name: /Lentil Soup/ })).toHaveTextContent(
    /Jonas.*Light and crunchy/,
  );
});

test('an entry opens its product', async () => {
  const app = await renderDiscover([{ id: 'soup', name: 'Lentil Soup' }]);

  await pressButton(/Lentil Soup/);

  expect(app.getPathname()).toBe('/product/soup');
});

test.each<[string, Partial<ProductSummary>]>([
  ['Contains soy', { allergens: ['soy'] }],
  ['May contain soy', { traceAllergens: ['soy'] }],
  ['Allergens unknown', { hasAllergenData: false }],
])('an entry carries the warning %p', async (warning, product) => {
  await renderDiscover([product]);

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('loads the next page', async () => {
  await renderDiscover([{ id: 'soup' }, { id: 'popcorn', name: 'Popcorn' }]);

  expect(await screen.findByText('Popcorn')).toBeOnTheScreen();
});

test('the empty state leads to Search', async () => {
  const app = await renderDiscover([]);

  await pressButton('Find a food to review');

  expect(app.getPathname()).toBe('/');
});
