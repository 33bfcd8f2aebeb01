import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton, pullToRefresh } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { submitSearch, toggleFilter } from '@/test/searchInteractions';
import {
  buildSearchResponse,
  createSearchApi,
  getLastSearchQuery,
  PEANUT_BAR,
  RICE_BAR,
} from '@/test/searchRoutes';

async function renderResults(query: string, api = createSearchApi()) {
  const app = await renderApp({ api, url: `/results?q=${query}` });
  await screen.findByText('Rice Bar');
  return { api, app };
}

test('counts parsed filters on the Filters button', async () => {
  await renderResults('vegan gluten free bars');

  expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

test('removing a parsed filter searches for the keywords with the remaining filters', async () => {
  const { api } = await renderResults('vegan gluten free bars');

  await pressButton('Remove Vegan');

  expect(String(getLastSearchQuery(api))).toBe('q=bars&exclude=gluten&page=1');
  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('bars');
});

test('adding a filter keeps the query as typed', async () => {
  const { api } = await renderResults('gluten free bars');

  await toggleFilter('Vegan');

  expect(getLastSearchQuery(api)?.get('q')).toBe('gluten free bars');
});

test('Back returns to Search after several searches on Results', async () => {
  const { app } = await renderResults('bars');
  await toggleFilter('Vegan');
  await submitSearch('soup');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('hides the previous results while those of a new exclusion load', async () => {
  const { app } = await renderResults('bars');
  await app.setNetwork('timeout');

  await toggleFilter('Peanuts');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Peanut Bar')).not.toBeOnTheScreen();
});

test('appends the next page, requested with the original query', async () => {
  const api = createSearchApi();
  api.addRoute('GET /products', ({ query }) =>
    query.get('page') === '1'
      ? { ...buildSearchResponse(query, [RICE_BAR]), hasNextPage: true }
      : { ...buildSearchResponse(query, [PEANUT_BAR]), page: 2 },
  );

  await renderResults('vegan bars', api);

  expect(await screen.findByText('Peanut Bar')).toBeOnTheScreen();
  expect(String(getLastSearchQuery(api))).toBe('q=vegan+bars&page=2');
});

test('pulling down refreshes the results', async () => {
  const { api } = await renderResults('bars');
  api.addRoute('GET /products', ({ query }) =>
    buildSearchResponse(query, [{ ...RICE_BAR, name: 'Oat Bar' }]),
  );

  await pullToRefresh();

  expect(await screen.findByText('Oat Bar')).toBeOnTheScreen();
});

test('says when the spelling was corrected', async () => {
  const api = createSearchApi();
  api.addRoute('GET /products', ({ query }) => ({
    ...buildSearchResponse(query, [RICE_BAR]),
    correctedQuery: 'rice bar',
  }));

  await renderResults('ryce bar', api);

  expect(screen.getByText('Showing results for “rice bar”')).toBeOnTheScreen();
});

test('the empty state leads to a request with the keywords as its name', async () => {
  const api = createSearchApi();
  api.addRoute('GET /products', ({ query }) => buildSearchResponse(query, []));
  const app = await renderApp({ api, url: '/results?q=vegan kelp jerky', user: buildUser() });
  await screen.findByText('No foods match — try fewer filters');

  await pressButton('Request this product');

  expect(app.getPathname()).toBe('/requests/new');
  expect(await screen.findByDisplayValue('kelp jerky')).toBeOnTheScreen();
});

test('shows the message of a refused search', async () => {
  const api = createSearchApi();
  api.addRoute('GET /products', () => {
    throw new FakeApiError(422, 'invalid_request', 'That search is too long.');
  });

  await renderApp({ api, url: '/results?q=bars' });

  expect(await screen.findByText('That search is too long.')).toBeOnTheScreen();
});

test('Retry loads a search that timed out', async () => {
  const app = await renderApp({ api: createSearchApi() });
  await app.setNetwork('timeout');
  await submitSearch('bars');
  await advanceTime(15_000);
  await app.setNetwork('online');

  await pressButton('Retry');

  expect(await screen.findByText('Rice Bar')).toBeOnTheScreen();
});

describe('after an offline restart', () => {
  async function replaySearchOffline() {
    const user = buildUser({ defaultExclusions: ['soy', 'egg'] });
    const app = await renderApp({ api: createSearchApi(), user });
    await submitSearch('vegan snacks');
    await screen.findByText('Rice Bar');
    await toggleFilter('Fish');
    await app.setNetwork('offline');
    await app.restart();
    await pressButton(/vegan snacks/);
  }

  test('a recent search shows its saved results', async () => {
    await replaySearchOffline();

    expect(await screen.findByText('Peanut Bar')).toBeOnTheScreen();
  });

  test('saved results are not shown under another exclusion', async () => {
    await replaySearchOffline();

    await toggleFilter('Peanuts');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Peanut Bar')).not.toBeOnTheScreen();
  });
});
