import { screen, userEvent } from '@testing-library/react-native';

import type { UserResponse } from '@/shared/lib/generated';
import { FakeApi } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton, signOut, toggleCheckboxes } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

async function renderAccount(overrides: Partial<UserResponse> = {}) {
  const api = new FakeApi();
  api.addMemberRoute('PATCH /me', ({ user, body }) => Object.assign(user, body));
  api.addMemberRoute('DELETE /me', ({ user }) => void api.users.delete(user.id));
  const serverUser = buildUser(overrides);
  const app = await renderApp({ api, url: '/profile', user: serverUser });
  await screen.findByText('Always avoid');
  return { api, app, serverUser };
}

async function saveDisplayName(displayName: string) {
  await pressButton('Edit display name');
  await userEvent.paste(screen.getByLabelText('Display name'), displayName);
  await pressButton('Save');
}

describe('the display name', () => {
  test('is saved without surrounding spaces', async () => {
    const { serverUser } = await renderAccount();

    await saveDisplayName(' Maya R. ');

    expect(await screen.findByRole('heading', { name: 'Maya R.' })).toBeVisible();
    expect(serverUser.displayName).toBe('Maya R.');
  });

  test.each([
    [' M ', 'Use at least 2 characters.'],
    ['M'.repeat(41), 'Use 40 characters or fewer.'],
  ])('"%s" is refused beside the field', async (displayName, expectedMessage) => {
    await renderAccount();

    await saveDisplayName(displayName);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('stays in the form when the sign-in after a 401 is cancelled', async () => {
    const { api } = await renderAccount();
    api.expireSessions();

    await saveDisplayName('Maya R.');
    await pressButton('Close');

    expect(await screen.findByDisplayValue('Maya R.')).toBeVisible();
  });
});

describe('default exclusions', () => {
  test('end at the last of several rapid changes', async () => {
    const { api, serverUser } = await renderAccount({ defaultExclusions: ['soy'] });
    api.latencyMs = 2_000;

    await toggleCheckboxes('Peanuts', 'Gluten', 'Soy');
    await advanceTime(5_000);

    expect(serverUser.defaultExclusions).toEqual(['peanuts', 'gluten']);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('do not show a change that could not be saved', async () => {
    const { app } = await renderAccount();
    await app.setNetwork('unreachable');

    await toggleCheckboxes('Peanuts');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Peanuts' })).not.toBeChecked();
  });

  test('pick up a change from another device at launch', async () => {
    const { app, serverUser } = await renderAccount();
    serverUser.defaultExclusions = ['sesame'];

    await app.restart();

    expect(await screen.findByRole('checkbox', { name: 'Sesame', checked: true })).toBeVisible();
  });

  test('survive session expiry followed by an offline start', async () => {
    const { api, app } = await renderAccount({ defaultExclusions: ['peanuts'] });
    api.expireSessions();
    await app.restart();
    await screen.findByText('Your session expired');
    await app.setNetwork('offline');

    await app.restart();

    expect(screen.getByRole('checkbox', { name: 'Peanuts' })).toBeChecked();
  });
});

test('a curator sees the curator queue', async () => {
  await renderAccount({ role: 'curator' });

  expect(screen.getByRole('button', { name: 'Curator queue' })).toBeVisible();
});

test('a member does not see the curator queue', async () => {
  await renderAccount({ role: 'member' });

  expect(screen.queryByRole('button', { name: 'Curator queue' })).toBeNull();
});

test('a guest can read where the data comes from', async () => {
  await renderApp({ url: '/profile' });

  await pressButton(/How ShelfLight works/);

  expect(await screen.findByRole('link', { name: /USDA FoodData Central/ })).toBeVisible();
  expect(screen.getByRole('link', { name: /Open Database License/ })).toBeVisible();
});

test('signing out revokes the session on the server', async () => {
  const { api } = await renderAccount();

  await signOut();

  expect(api.getRequests('DELETE /auth/session')).toMatchObject([{ user: { id: 'user-1' } }]);
});

test('signing out does not wait for the server', async () => {
  const { app } = await renderAccount();
  await app.setNetwork('timeout');

  await signOut();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a confirmed deletion removes the account and signs out', async () => {
  const { api } = await renderAccount();

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(await screen.findByText('Make ShelfLight yours')).toBeVisible();
  expect(api.users.size).toBe(0);
});

test('a cancelled deletion keeps the account', async () => {
  const { api } = await renderAccount();

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});
