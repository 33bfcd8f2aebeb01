import { screen } from '@testing-library/react-native';

import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test.each(['/curator', '/curator/products/product-1', '/curator/requests/request-1/reject'])(
  'a member who follows a link to %s gets an explanation',
  async (url) => {
    await renderApp({ url, user: buildUser() });

    expect(await screen.findByText('This page is for curators')).toBeVisible();
  },
);

test('a guest reaches the queue by signing in as a curator', async () => {
  const app = await renderApp({ url: '/curator' });

  await pressButton('Sign in');
  await app.signIn(buildUser({ role: 'curator' }));

  expect(await screen.findByRole('heading', { name: 'Curator queue' })).toBeVisible();
});
