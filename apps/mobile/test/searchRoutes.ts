import type { ProductSummary, SearchPage } from '@/shared/lib/generated';

import { FakeApi } from './FakeApi';
import { buildPage, buildProduct, buildProductSummary } from './fixtures';

export const RICE_BAR = buildProductSummary({ id: 'rice-bar', name: 'Rice Bar' });
export const PEANUT_BAR = buildProductSummary({
  id: 'peanut-bar',
  name: 'Peanut Bar',
  allergens: ['peanuts'],
});
const PRODUCTS = [RICE_BAR, PEANUT_BAR];

/** The phrases that the fake server parses, and the parameter that each one adds. */
const FILTER_PHRASES = [
  { phrase: 'gluten free', name: 'exclude', value: 'gluten' },
  { phrase: 'vegan', name: 'diet', value: 'vegan' },
  { phrase: 'no sugar', name: 'sugarMax', value: '0.5' },
];

function listAllowedProducts(query: URLSearchParams) {
  const exclusions = query.getAll('exclude');
  return PRODUCTS.filter(({ allergens }) => !allergens.some((id) => exclusions.includes(id)));
}

/** Returns a page of `items` with the filters and keywords that the server reads from `query`. */
export function buildSearchResponse(query: URLSearchParams, items: ProductSummary[]) {
  const parameters = new URLSearchParams(query.toString());
  let keywords = query.get('q') ?? '';
  for (const { phrase, name, value } of FILTER_PHRASES) {
    if (keywords.includes(phrase) && !query.has(name, value)) parameters.append(name, value);
    keywords = keywords.replace(phrase, '').trim();
  }
  const appliedFilters = Object.fromEntries([
    ...['exclude', 'diet', 'tags', 'include', 'omit'].map((name) => [
      name,
      parameters.getAll(name),
    ]),
    ...['proteinMin', 'sugarMax', 'sodiumMax'].map((name) => [
      name,
      parameters.has(name) ? Number(parameters.get(name)) : null,
    ]),
  ]);
  return {
    ...buildPage(items),
    appliedFilters,
    keywords,
    correctedQuery: null,
  } satisfies SearchPage;
}

/** Returns an API whose searches and alternatives list every product that is not excluded. */
export function createSearchApi() {
  const api = new FakeApi();
  api.addRoute('GET /products', ({ query }) =>
    buildSearchResponse(query, listAllowedProducts(query)),
  );
  api.addRoute('GET /products/:id', ({ params }) =>
    buildProduct(PRODUCTS.find(({ id }) => id === params.id)),
  );
  api.addRoute('GET /products/:id/alternatives', ({ query }) => ({
    items: listAllowedProducts(query).map((product) => ({ product, nutrientDifferences: [] })),
    emptyReason: null,
    excludedProductCount: 0,
  }));
  return api;
}

function getLastQuery(api: FakeApi, pattern: string) {
  const request = api.getRequests(pattern).at(-1);
  if (!request) throw new Error(`No request matches pattern "${pattern}"`);
  return request.query;
}

export function getLastSearchQuery(api: FakeApi) {
  return getLastQuery(api, 'GET /products');
}

export function getLastAlternativesQuery(api: FakeApi) {
  return getLastQuery(api, 'GET /products/:id/alternatives');
}
