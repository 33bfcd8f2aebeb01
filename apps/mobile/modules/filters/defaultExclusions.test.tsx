import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { submitSearch } from '@/test/searchInteractions';
import { createSearchApi, getLastAlternativesQuery, getLastSearchQuery } from '@/test/searchRoutes';

import { EMPTY_FILTERS } from './lib/searchFilters';

const SEARCH_WITHOUT_FILTERS = {
  query: 'granola',
  filters: EMPTY_FILTERS,
  at: '2026-01-01T00:00:00Z',
};

async function startSignedIn() {
  const api = createSearchApi();
  const app = await renderApp({
    api,
    user: buildUser({ defaultExclusions: ['peanuts'] }),
    storage: { recentSearches: JSON.stringify({ state: { searches: [SEARCH_WITHOUT_FILTERS] } }) },
  });
  return { api, app };
}

async function startOffline() {
  const { api, app } = await startSignedIn();
  await app.setNetwork('offline');
  await app.restart();
  // The account never loads again, so only the stored exclusions can reach a request.
  api.addRoute('GET /me', () => new Promise(() => {}));
  await app.setNetwork('online');
  return { api };
}

async function startWithExpiredSession() {
  const { api, app } = await startSignedIn();
  api.expireSessions();
  await app.restart();
  return { api };
}

describe.each([
  ['while signed in', startSignedIn],
  ['after an offline start', startOffline],
  ['after the session expires', startWithExpiredSession],
])('%s', (_, startApp) => {
  test('a new search has the default exclusions', async () => {
    const { api } = await startApp();

    await submitSearch('bars');

    expect(getLastSearchQuery(api).getAll('exclude')).toEqual(['peanuts']);
  });

  test('a replayed search gains the default exclusions that it lacked', async () => {
    const { api } = await startApp();

    await pressButton('granola');

    expect(getLastSearchQuery(api).getAll('exclude')).toEqual(['peanuts']);
  });

  test('Product warns about a default exclusion', async () => {
    await startApp();

    await act(() => router.navigate('/product/peanut-bar'));

    expect(await screen.findByText('Contains peanuts, which you avoid')).toBeOnTheScreen();
  });

  test('Alternatives has the default exclusions', async () => {
    const { api } = await startApp();

    await act(() => router.navigate('/product/rice-bar/alternatives'));
    await screen.findByRole('button', { name: 'Change' });

    expect(getLastAlternativesQuery(api).getAll('exclude')).toEqual(['peanuts']);
  });
});
