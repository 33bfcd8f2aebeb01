import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { renderProduct } from '@/test/renderProduct';

test.each([
  ['Discover', '/discover'],
  ['List', '/list'],
  ['Profile', '/profile'],
])('selects the %s tab', async (name, expectedPathname) => {
  const app = await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name }));

  expect(app.getPathname()).toBe(expectedPathname);
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
});

test('gives Android back a screen to return to after a deep link', async () => {
  await renderProduct();

  expect(router.canGoBack()).toBe(true);
});

test('goes back to Search from a deep link', async () => {
  const { app } = await renderProduct();

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('leads from an unknown link to Search', async () => {
  const app = await renderApp({ url: '/no/such/page' });

  await pressButton('Search for a food');

  expect(app.getPathname()).toBe('/');
});
