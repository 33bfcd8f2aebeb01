import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPage, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { buildReview } from '@/test/reviewRoutes';
import { submitSearch, toggleFilter } from '@/test/searchInteractions';
import {
  createSearchApi,
  getLastAlternativesQuery,
  getLastSearchQuery,
  RICE_BAR,
} from '@/test/searchRoutes';

const USER = buildUser({ defaultExclusions: ['peanuts'] });
const ALTERNATIVES_URL = '/product/rice-bar/alternatives';

async function renderAsPeanutAvoider(url: string) {
  const api = createSearchApi();
  api.addRoute('GET /discover', () => buildPage([{ product: RICE_BAR, review: buildReview() }]));
  return { api, app: await renderApp({ api, url, user: USER }) };
}

async function openAlternatives() {
  await pressButton(/Rice Bar/);
  await pressButton(/See healthier options/);
}

async function expectPeanutsExcluded() {
  expect(await screen.findByText('No peanuts')).toBeOnTheScreen();
  expect(screen.queryByText('Peanut Bar')).not.toBeOnTheScreen();
}

describe('a default exclusion removed on Results', () => {
  async function removeDefault() {
    const context = await renderAsPeanutAvoider('/results?q=bars');
    await screen.findByText('Rice Bar');
    await pressButton('Remove No peanuts');
    await screen.findByText('Peanut Bar');
    return context;
  }

  test('still puts a warning on a result', async () => {
    await removeDefault();

    expect(screen.getByText('Contains peanuts')).toBeOnTheScreen();
  });

  test('still puts a warning on Product', async () => {
    await removeDefault();

    await pressButton(/Peanut Bar/);

    expect(await screen.findByText('Contains peanuts, which you avoid')).toBeOnTheScreen();
  });

  test('stays removed when another filter changes', async () => {
    const { api } = await removeDefault();

    await toggleFilter('Soy');

    expect(getLastSearchQuery(api).getAll('exclude')).toEqual(['soy']);
  });

  test('stays removed in the alternatives of a result', async () => {
    await removeDefault();

    await openAlternatives();

    expect(await screen.findByText('Peanut Bar')).toBeOnTheScreen();
  });

  test('returns for a new search', async () => {
    await removeDefault();

    await submitSearch('snacks');

    await expectPeanutsExcluded();
  });

  test('returns when the search is replayed', async () => {
    await removeDefault();

    await pressButton('Back');
    await pressButton('bars');

    await expectPeanutsExcluded();
  });

  test('returns for a product opened from Discover', async () => {
    await removeDefault();

    await pressButton('Back');
    await userEvent.press(screen.getByRole('tab', { name: 'Discover' }));
    await openAlternatives();

    await expectPeanutsExcluded();
  });

  test.each([ALTERNATIVES_URL, '/results?q=snacks'])('returns for a link to %s', async (url) => {
    await removeDefault();

    await act(() => router.navigate(url));

    await expectPeanutsExcluded();
  });

  test('returns after a restart', async () => {
    const { app } = await removeDefault();

    await app.restart();

    await expectPeanutsExcluded();
  });

  test('returns when another account signs in', async () => {
    const { api, app } = await removeDefault();
    api.addMemberRoute('POST /list', () => undefined);
    api.expireSessions();
    await pressButton(/Rice Bar/);
    await pressButton('Add to list');

    await app.signIn({ ...USER, id: 'user-2' });
    await pressButton('Back');

    await expectPeanutsExcluded();
  });
});

describe('filters parsed from the query', () => {
  const RESULTS_URL = '/results?q=vegan gluten free bars';

  test('reach the alternatives of a result', async () => {
    const { api } = await renderAsPeanutAvoider(RESULTS_URL);

    await openAlternatives();

    expect(String(getLastAlternativesQuery(api))).toBe('exclude=gluten&exclude=peanuts&diet=vegan');
  });

  test('reach the alternatives of an alternative', async () => {
    await renderAsPeanutAvoider(RESULTS_URL);
    await openAlternatives();

    await pressButton(/^View/);
    await pressButton(/See healthier options/);

    expect(await screen.findByText('No gluten')).toBeOnTheScreen();
  });

  test('can be removed on Alternatives', async () => {
    const { api } = await renderAsPeanutAvoider(RESULTS_URL);
    await openAlternatives();

    await toggleFilter('Gluten');

    expect(String(getLastAlternativesQuery(api))).toBe('exclude=peanuts&diet=vegan');
  });

  test('do not reach the next search', async () => {
    const { api } = await renderAsPeanutAvoider(RESULTS_URL);
    await screen.findByText('No gluten');

    await submitSearch('soup');

    expect(String(getLastSearchQuery(api))).toBe('q=soup&exclude=peanuts&page=1');
  });

  test('last for the session once they are applied in the sheet', async () => {
    const { api } = await renderAsPeanutAvoider(RESULTS_URL);
    await screen.findByText('No gluten');
    await toggleFilter('Soy');

    await submitSearch('soup');

    expect(String(getLastSearchQuery(api))).toBe(
      'q=soup&exclude=gluten&exclude=peanuts&exclude=soy&diet=vegan&page=1',
    );
  });
});

describe('Change on Alternatives', () => {
  test('offers only allergens and diets', async () => {
    await renderAsPeanutAvoider(ALTERNATIVES_URL);

    await pressButton('Change');

    expect(screen.getByRole('checkbox', { name: 'Vegan' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sugar up to')).not.toBeOnTheScreen();
  });

  test('keeps an added exclusion for later searches', async () => {
    const { api } = await renderAsPeanutAvoider(ALTERNATIVES_URL);
    await toggleFilter('Soy');

    await pressButton('Back');
    await submitSearch('soup');

    expect(getLastSearchQuery(api).getAll('exclude')).toEqual(['peanuts', 'soy']);
  });

  test('keeps the filters that it does not offer', async () => {
    await renderAsPeanutAvoider('/');
    await toggleFilter('High protein');
    await openAlternatives();

    await toggleFilter('Soy');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Remove High protein' })).toBeOnTheScreen();
  });

  test('does not remove a default exclusion from later searches', async () => {
    await renderAsPeanutAvoider(ALTERNATIVES_URL);
    await toggleFilter('Peanuts');
    await screen.findByText('Peanut Bar');

    await pressButton('Back');
    await submitSearch('bars');

    await expectPeanutsExcluded();
  });
});
