import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { FakeApi, FakeApiError } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { createProductApi, PRODUCT_URL, renderProduct } from '@/test/renderProduct';

test('shares the name, brand and public address', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: 'sharedAction', activityType: null });
  const title = 'Puffed Brown Rice by Field & Fern';
  const url = 'https://shelflight.test/p/1';
  await renderProduct({ shareUrl: url });

  await pressButton('Share');

  expect(share.mock.lastCall?.[0]).toEqual(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
});

test('reports a share sheet that fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No activity found'));
  await renderProduct();

  await pressButton('Share');

  expect(await screen.findByText('Sharing isn’t available right now')).toBeOnTheScreen();
});

test('opens Reviews from the rating', async () => {
  const { app } = await renderProduct({ averageRating: 4.2, reviewCount: 18 });

  await pressButton('18 reviews, rated 4.2 out of 5');

  expect(app.getPathname()).toBe(`${PRODUCT_URL}/reviews`);
});

test('opens the product editor for a curator', async () => {
  const { app } = await renderProduct({}, buildUser({ role: 'curator' }));

  await pressButton('Edit product');

  expect(app.getPathname()).toBe('/curator/products/product-1');
});

test('offers a member no editor', async () => {
  await renderProduct({}, buildUser());

  expect(screen.queryByRole('button', { name: 'Edit product' })).not.toBeOnTheScreen();
});

test('loads the product on Retry after a timeout', async () => {
  const api = createProductApi();
  api.network = 'timeout';
  await renderApp({ api, url: PRODUCT_URL });
  await advanceTime(15_000);
  api.network = 'online';

  await pressButton('Retry');

  expect(await screen.findByText('Puffed Brown Rice')).toBeOnTheScreen();
});

test('shows the server’s message for a product that does not exist', async () => {
  const api = new FakeApi();
  api.addRoute('GET /products/:id', () => {
    throw new FakeApiError(404, 'not_found', 'No such product.');
  });

  await renderApp({ api, url: PRODUCT_URL });

  expect(await screen.findByText('No such product.')).toBeOnTheScreen();
});
