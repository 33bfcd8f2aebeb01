import { screen } from '@testing-library/react-native';

import { FakeApi, FakeApiError } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton, pullToRefresh, toggleCheckboxes } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { addShoppingListRoutes, buildListItem } from '@/test/shoppingListRoutes';

const NAMES = ['Rice', 'Soup', 'Yogurt'];

async function renderList() {
  const api = new FakeApi();
  const serverItems = addShoppingListRoutes(
    api,
    NAMES.map((name) => buildListItem(name)),
  );
  const app = await renderApp({ api, url: '/list', user: buildUser() });
  await screen.findByRole('checkbox', { name: 'Rice' });
  const getCheckedOnServer = () => NAMES.filter((name) => serverItems.get(name)?.checked);
  return { api, app, serverItems, getCheckedOnServer };
}

function getCheckedOnScreen() {
  return NAMES.filter((name) => screen.queryByRole('checkbox', { name, checked: true }));
}

test('checks made while requests time out survive a refresh and a restart, then sync', async () => {
  const { app, getCheckedOnServer } = await renderList();
  await app.setNetwork('timeout');
  await toggleCheckboxes(...NAMES);

  await pullToRefresh();
  await advanceTime(15_000);
  expect(getCheckedOnScreen()).toEqual(NAMES);

  await app.restart();
  expect(getCheckedOnScreen()).toEqual(NAMES);
  expect(getCheckedOnServer()).toEqual([]);

  await app.setNetwork('online');
  await advanceTime(25_000);
  expect(getCheckedOnScreen()).toEqual(NAMES);
  expect(getCheckedOnServer()).toEqual(NAMES);
});

test('checks outlast a session that expired offline, and sync after sign-in', async () => {
  const { api, app, getCheckedOnServer } = await renderList();
  await app.setNetwork('offline');
  await toggleCheckboxes(...NAMES);
  api.expireSessions();

  await app.setNetwork('online');
  await screen.findByText('Your session expired');
  await app.restart();
  expect(getCheckedOnScreen()).toEqual(NAMES);

  await pressButton('Sign in');
  await app.signIn(buildUser());
  expect(getCheckedOnScreen()).toEqual(NAMES);
  expect(getCheckedOnServer()).toEqual(NAMES);
});

test('an item deleted elsewhere is dropped without blocking later checks', async () => {
  const { api, app, serverItems, getCheckedOnServer } = await renderList();
  await app.setNetwork('offline');
  await toggleCheckboxes(...NAMES);
  serverItems.delete('Rice');

  await app.setNetwork('online');
  await advanceTime(30_000);

  expect(getCheckedOnServer()).toEqual(['Soup', 'Yogurt']);
  expect(screen.queryByText('Rice')).toBeNull();
  expect(api.getRequests('PATCH /list/Rice')).toHaveLength(1);
});

test('the queue replays the last value of each item, in order', async () => {
  const { api, app } = await renderList();
  await app.setNetwork('offline');
  await toggleCheckboxes('Rice', 'Yogurt', 'Soup', 'Rice');

  await app.setNetwork('online');
  await advanceTime(0);

  expect(api.getRequests('PATCH /list/:id').map(({ params, body }) => [params.id, body])).toEqual([
    ['Yogurt', { checked: true }],
    ['Soup', { checked: true }],
    ['Rice', { checked: false }],
  ]);
});

test('a queued check is shown over a freshly fetched list', async () => {
  const { api, serverItems } = await renderList();
  api.addRoute('PATCH /list/:id', () => {
    throw new FakeApiError(503, 'unavailable', 'Try again soon.');
  });
  await toggleCheckboxes('Soup');
  serverItems.set('Bread', buildListItem('Bread'));

  await pullToRefresh();

  await screen.findByText('Bread');
  expect(getCheckedOnScreen()).toEqual(['Soup']);
});

test('unchecking while the check is in flight ends unchecked', async () => {
  const { api, getCheckedOnServer } = await renderList();
  api.latencyMs = 1_000;

  await toggleCheckboxes('Rice', 'Rice');
  await advanceTime(5_000);

  expect(api.getRequests('PATCH /list/Rice')).toHaveLength(2);
  expect(getCheckedOnServer()).toEqual([]);
  expect(getCheckedOnScreen()).toEqual([]);
});

test('a slow refresh that predates a check does not revert it', async () => {
  const { api } = await renderList();
  api.latencyMs = 5_000;
  await pullToRefresh();
  api.latencyMs = 0;

  await toggleCheckboxes('Rice');
  await advanceTime(6_000);

  expect(getCheckedOnScreen()).toEqual(['Rice']);
});

test('a check survives the app being killed just after the server confirmed it', async () => {
  const { app, getCheckedOnServer } = await renderList();
  await toggleCheckboxes('Soup');
  expect(getCheckedOnServer()).toEqual(['Soup']);
  await app.setNetwork('offline');

  await app.restart('/list', { delayMs: 0 });

  expect(getCheckedOnScreen()).toEqual(['Soup']);
});

test('queued checks sync while another screen is open', async () => {
  const { app, getCheckedOnServer } = await renderList();
  await app.setNetwork('offline');
  await toggleCheckboxes('Soup');
  await app.restart('/about');

  await app.setNetwork('online');
  await advanceTime(0);

  expect(getCheckedOnServer()).toEqual(['Soup']);
});
