import { screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createFakeTokenStorage } from '@/test/fakeServices';
import { buildUser } from '@/test/fixtures';
import { renderApp } from '@/test/renderApp';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

const CORRUPT_VALUES = [
  '{"state":{"user":{"id"',
  'null',
  '{"state":{"user":{"id":7},"checks":[null]},"timestamp":1,"clientState":{"queries":[null]}}',
];

afterEach(() => jest.restoreAllMocks());

test.each(CORRUPT_VALUES)('the stored session %s starts the app as a guest', async (session) => {
  await renderApp({ url: '/list', storage: { session } });

  expect(await screen.findByText('Sign in to keep a list')).toBeVisible();
});

test.each(CORRUPT_VALUES)(
  "a cache and queue of %s give way to the server's list",
  async (value) => {
    // The persister logs the cache that it discards.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    const api = new FakeApi();
    addShoppingListRoutes(api, [buildListItem('Soup')]);

    await renderApp({
      api,
      url: '/list',
      user: buildUser(),
      storage: { queryCache: value, checkQueue: value },
    });

    expect(await screen.findByRole('checkbox', { name: 'Soup' })).not.toBeChecked();
  },
);

test('a new install deletes the token that an earlier install left in the keychain', async () => {
  const tokenStorage = createFakeTokenStorage('earlier-token');

  await renderApp({ url: '/list', services: { tokenStorage } });

  expect(await tokenStorage.readToken()).toBeNull();
});

test('an unreadable keychain is treated as an expired session', async () => {
  const readToken = () => Promise.reject(new Error('Could not decrypt the value'));
  const tokenStorage = { ...createFakeTokenStorage(null), readToken };

  await renderApp({ url: '/profile', user: buildUser(), services: { tokenStorage } });

  expect(await screen.findByText('Your session expired')).toBeVisible();
});
