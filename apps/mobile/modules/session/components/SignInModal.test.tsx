import { screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createFakeTokenStorage } from '@/test/fakeServices';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, readStorage, renderApp } from '@/test/renderApp';

async function openSignIn() {
  const api = new FakeApi();
  const services = { tokenStorage: createFakeTokenStorage(null), reportError: jest.fn() };
  const app = await renderApp({ api, url: '/profile', services });
  await pressButton('Sign in');
  return { api, app, ...services };
}

test('signing in returns to the screen that asked', async () => {
  const { app } = await openSignIn();

  await app.signIn(buildUser());

  expect(await screen.findByText('Maya')).toBeVisible();
  expect(app.getPathname()).toBe('/profile');
});

test('the session token is kept in the token storage only', async () => {
  const { app, tokenStorage } = await openSignIn();

  await app.signIn(buildUser());

  expect(await tokenStorage.readToken()).toBe('session-token-1');
  expect(JSON.stringify(await readStorage())).not.toContain('session-token');
});

test('the session survives a restart', async () => {
  const { api, app } = await openSignIn();
  await app.signIn(buildUser());

  await app.restart();

  expect(await screen.findByText('Maya')).toBeVisible();
  expect(api.getRequests('GET /me').at(-1)?.user?.id).toBe('user-1');
});

test('a refused identity token shows the failure message', async () => {
  const { app } = await openSignIn();
  app.requestCredential.mockResolvedValue({ provider: 'apple', identityToken: 'unknown' });

  await pressButton('Platform sign-in');

  expect(await screen.findByText('Sign-in failed, try again')).toBeVisible();
});

test("a provider's error is reported, and shown as the failure message", async () => {
  const { app, reportError } = await openSignIn();
  const providerError = new Error('DEVELOPER_ERROR');
  app.requestCredential.mockRejectedValue(providerError);

  await pressButton('Platform sign-in');

  expect(await screen.findByText('Sign-in failed, try again')).toBeVisible();
  expect(reportError).toHaveBeenCalledWith(providerError);
});

test("dismissing the provider's dialog stays on Sign-in with no error", async () => {
  const { app } = await openSignIn();
  app.requestCredential.mockResolvedValue(null);

  await pressButton('Platform sign-in');
  await advanceTime(100);

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an unreachable server shows the offline message', async () => {
  const { app } = await openSignIn();
  await app.setNetwork('unreachable');

  await app.signIn(buildUser());

  expect(await screen.findByText("You're offline — try again when connected")).toBeVisible();
});
