import { screen } from '@testing-library/react-native';

import { createFakeTokenStorage } from '@/test/fakeServices';
import { buildUser } from '@/test/fixtures';
import {
  openTab,
  pressButton,
  pullToRefresh,
  signOut,
  toggleCheckboxes,
} from '@/test/interactions';
import { advanceTime, readStorage, renderApp } from '@/test/renderApp';
import { createProductApi } from '@/test/renderProduct';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

const firstUser = buildUser({ id: 'user-1', displayName: 'Maya', defaultExclusions: ['sesame'] });
const secondUser = buildUser({ id: 'user-2', displayName: 'Jonas' });

async function renderFirstUserList() {
  const api = createProductApi({ name: 'Oatcakes', healthScore: 4 });
  const serverItems = addShoppingListRoutes(api, [
    buildListItem('Oatcakes', { userId: firstUser.id }),
    buildListItem('Soup', { userId: secondUser.id }),
  ]);
  const tokenStorage = createFakeTokenStorage(null);
  const app = await renderApp({ api, url: '/list', user: firstUser, services: { tokenStorage } });
  await screen.findByText('Oatcakes');

  async function signInAfterExpiry(user: typeof firstUser) {
    api.expireSessions();
    await app.setNetwork('online');
    await pullToRefresh();
    await pressButton('Sign in');
    await app.signIn(user);
  }

  async function switchToSecondUser() {
    await openTab('Profile');
    await signOut();
    await pressButton('Sign in');
    await app.signIn(secondUser);
  }

  return { api, app, serverItems, tokenStorage, signInAfterExpiry, switchToSecondUser };
}

test("signing out leaves none of the account's data on the device", async () => {
  const { app, tokenStorage } = await renderFirstUserList();
  await pressButton(/^Oatcakes/);
  await screen.findByText('Ingredients');
  await pressButton('Back');
  await app.setNetwork('offline');
  await toggleCheckboxes('Oatcakes');
  await openTab('Profile');

  await signOut();

  expect(JSON.stringify(await readStorage())).not.toMatch(/user-1|Maya|sesame|Oatcakes/);
  expect(await tokenStorage.readToken()).toBeNull();
});

test('the next account sees only its own list, also after an offline restart', async () => {
  const { app, switchToSecondUser } = await renderFirstUserList();
  await switchToSecondUser();
  await app.setNetwork('offline');

  await app.restart();

  expect(await screen.findByText('Soup')).toBeVisible();
  expect(screen.queryByText('Oatcakes')).toBeNull();
});

test("signing in over another account's expired session removes that account's data", async () => {
  const { signInAfterExpiry } = await renderFirstUserList();

  await signInAfterExpiry(secondUser);

  expect(JSON.stringify(await readStorage())).not.toMatch(/user-1|Maya|sesame|Oatcakes/);
  expect(screen.queryByText('Oatcakes')).toBeNull();
});

test("an expired account's queued checks wait for that account", async () => {
  const { api, app, serverItems, signInAfterExpiry } = await renderFirstUserList();
  await app.setNetwork('offline');
  await toggleCheckboxes('Oatcakes');

  await signInAfterExpiry(secondUser);
  await advanceTime(20_000);
  expect(api.getRequests('PATCH /list/:id').filter(({ user }) => user)).toEqual([]);

  await signInAfterExpiry(firstUser);
  expect(serverItems.get('Oatcakes')?.checked).toBe(true);
});

test('a response that arrives after the account left is not cached', async () => {
  const { api, switchToSecondUser } = await renderFirstUserList();
  api.latencyMs = 10_000;
  await pullToRefresh();
  api.latencyMs = 0;

  await switchToSecondUser();
  await advanceTime(10_000);

  expect(JSON.stringify(await readStorage())).not.toContain('Oatcakes');
});

test('a change that was waiting to be sent is not made to the next account', async () => {
  const { api, switchToSecondUser } = await renderFirstUserList();
  api.addMemberRoute('PATCH /me', ({ user }) => user);
  await openTab('Profile');
  api.latencyMs = 10_000;
  await toggleCheckboxes('Soy', 'Egg');
  api.latencyMs = 0;

  await switchToSecondUser();
  await advanceTime(10_000);

  expect(api.getRequests('PATCH /me').map(({ user }) => user?.id)).toEqual([firstUser.id]);
});
