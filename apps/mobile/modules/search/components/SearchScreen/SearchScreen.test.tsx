import { act, screen, userEvent } from '@testing-library/react-native';

import { EMPTY_FILTERS } from '@/modules/filters/lib/searchFilters';
import { endSession } from '@/modules/session/stores/sessionStore';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { submitSearch, toggleFilter } from '@/test/searchInteractions';
import { createSearchApi, getLastSearchQuery } from '@/test/searchRoutes';

import { recordSearch } from '../../stores/recentSearchesStore';

async function renderSearch(options: Parameters<typeof renderApp>[0] = {}) {
  const api = createSearchApi();
  const app = await renderApp({ api, ...options });
  await screen.findByLabelText('Search foods');
  return { api, app };
}

test.each(['granola', '100% juice', 'mac & cheese', 'a+b #1/2?', '50%25 off', 'jalapeño 🌶️'])(
  'the query %p reaches the server unchanged',
  async (query) => {
    const { api } = await renderSearch();

    await submitSearch(query);

    expect(getLastSearchQuery(api).get('q')).toBe(query);
  },
);

test.each(['heart healthy', 'gluten free bars', 'high protein cereal', 'no sugar drinks'])(
  'the chip %p searches for its text',
  async (query) => {
    const { api } = await renderSearch();

    await pressButton(query);

    expect(getLastSearchQuery(api).get('q')).toBe(query);
  },
);

test('Apply opens Results with the typed text', async () => {
  const { api } = await renderSearch();
  await userEvent.paste(screen.getByLabelText('Search foods'), 'soup');

  await toggleFilter('Vegan');

  expect(String(getLastSearchQuery(api))).toBe('q=soup&diet=vegan&page=1');
});

test('names the default exclusions', async () => {
  await renderSearch({ user: buildUser({ defaultExclusions: ['peanuts', 'tree_nuts'] }) });

  expect(screen.getByText('Always avoiding peanuts and tree nuts')).toBeOnTheScreen();
});

describe('recent searches', () => {
  test('are the 10 newest, newest first', async () => {
    await renderSearch();

    await act(() => {
      for (const letter of 'abcdefghijk') recordSearch(`query ${letter}`, EMPTY_FILTERS);
    });

    expect(screen.getAllByText(/^query /).map(({ props }) => props.children)).toEqual(
      [...'kjihgfedcb'].map((letter) => `query ${letter}`),
    );
  });

  test('list a repeated query once', async () => {
    await renderSearch();

    await submitSearch('yogurt');
    await submitSearch('Yogurt');
    await pressButton('Back');

    expect(screen.getAllByText(/yogurt/i)).toHaveLength(1);
  });

  test('show their filters after a restart', async () => {
    const { app } = await renderSearch();
    await submitSearch('yogurt');
    await toggleFilter('Soy');
    await toggleFilter('Vegan');

    await app.restart();

    expect(await screen.findByRole('button', { name: /yogurt/ })).toHaveTextContent(
      /No soy · Vegan/,
    );
  });

  test('replay with their own filters in place of the current ones', async () => {
    const { api } = await renderSearch();
    await act(() => recordSearch('yogurt', { ...EMPTY_FILTERS, sugarMax: 5 }));
    await toggleFilter('High protein');
    await pressButton('Back');

    await pressButton(/yogurt/);

    expect(String(getLastSearchQuery(api))).toBe('q=yogurt&sugarMax=5&page=1');
  });

  test('replay with the allergens that a guest has excluded since', async () => {
    const { api } = await renderSearch();
    await act(() => recordSearch('yogurt', EMPTY_FILTERS));
    await toggleFilter('Peanuts');
    await pressButton('Back');

    await pressButton(/yogurt/);

    expect(String(getLastSearchQuery(api))).toBe('q=yogurt&exclude=peanuts&page=1');
  });

  test('are removed by Clear', async () => {
    await renderSearch();
    await act(() => recordSearch('yogurt', EMPTY_FILTERS));

    await pressButton('Clear recent searches');

    expect(screen.queryByText('yogurt')).not.toBeOnTheScreen();
  });

  test('are empty when the stored data is invalid', async () => {
    const searches = [{ query: 'yogurt', filters: { exclude: 'soy' } }];

    await renderSearch({ storage: { recentSearches: JSON.stringify({ state: { searches } }) } });

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});

test('signing out leaves no searches or filters on the device', async () => {
  const { app } = await renderSearch({ user: buildUser() });
  await toggleFilter('Soy');
  await pressButton('Back');

  await act(endSession);
  await app.restart();

  expect(await screen.findByRole('button', { name: /^Filters/ })).toHaveAccessibleName('Filters');
  expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
});
