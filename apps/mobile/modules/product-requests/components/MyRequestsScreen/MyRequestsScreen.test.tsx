import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import type { ProductRequestResponse } from '@/shared/lib/generated';
import { FakeApi } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { addProductRequestRoutes, buildProductRequest } from '@/test/productRequestRoutes';
import { renderApp } from '@/test/renderApp';

const createLoadErrorEvent = () => ({ nativeEvent: { error: 'Connection lost' } });

async function renderRequest(overrides: Partial<ProductRequestResponse> = {}) {
  const api = new FakeApi();
  addProductRequestRoutes(api, [buildProductRequest(overrides)]);
  const app = await renderApp({ api, url: '/requests', user: buildUser() });
  await screen.findByText('Seed Crackers');
  return app;
}

function getFirstThumbnail() {
  return within(screen.getByRole('button', { name: /View photo 1/ })).getByTestId('private-photo');
}

function getFullSizePhoto() {
  return screen
    .getAllByTestId('private-photo')
    .find(({ props }) => props.allowDownscaling === false)!;
}

test('a guest is asked to sign in', async () => {
  await renderApp({ url: '/requests' });

  expect(await screen.findByText('Sign in to see your requests')).toBeVisible();
});

test('the empty state leads to Request Product', async () => {
  const api = new FakeApi();
  addProductRequestRoutes(api);
  const app = await renderApp({ api, url: '/requests', user: buildUser() });

  await pressButton('Request a product');

  expect(app.getPathname()).toBe('/requests/new');
});

test('a rejected request shows its reason', async () => {
  await renderRequest({ status: 'rejected', rejectReason: 'The label is out of focus.' });

  expect(screen.getByText('Rejected')).toBeVisible();
  expect(screen.getByText('The label is out of focus.')).toBeVisible();
});

test('an approved request has no link while its product is a draft', async () => {
  await renderRequest({ status: 'approved', productId: 'product-1' });

  expect(screen.getByText('Approved')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'View product' })).toBeNull();
});

test('an approved request links to its published product', async () => {
  const app = await renderRequest({
    status: 'approved',
    productId: 'product-1',
    isProductPublished: true,
  });

  await pressButton('View product');

  expect(app.getPathname()).toBe('/product/product-1');
});

test('requests stay readable after an offline restart', async () => {
  const app = await renderRequest();

  await app.setNetwork('offline');
  await app.restart();

  expect(await screen.findByText('Seed Crackers')).toBeVisible();
});

test('a photo is requested with the session token', async () => {
  await renderRequest();

  expect(getFirstThumbnail().props.source).toEqual([
    {
      uri: 'https://api.shelflight.test/media/photo-1',
      headers: { Authorization: 'Bearer session-token-1' },
    },
  ]);
});

test('a photo is not cached on disk', async () => {
  await renderRequest();

  expect(getFirstThumbnail()).toHaveProp('cachePolicy', 'memory');
});

test('a thumbnail that failed offline is requested again after a reconnect', async () => {
  const app = await renderRequest({ photoKeys: ['photo-1'] });
  await app.setNetwork('offline');
  await fireEvent(getFirstThumbnail(), 'error', createLoadErrorEvent());
  expect(screen.queryByTestId('private-photo')).toBeNull();

  await app.setNetwork('online');

  expect(getFirstThumbnail()).toBeOnTheScreen();
});

test('a thumbnail opens its photo at full resolution', async () => {
  await renderRequest();

  await pressButton(/View photo 2/);

  expect(getFullSizePhoto().props.source[0].uri).toMatch(/photo-2$/);
});

test('the viewer switches to another photo of the request', async () => {
  await renderRequest();
  await pressButton(/View photo 2/);

  await userEvent.press(screen.getByRole('tab', { name: 'Photo 1 of 2' }));

  expect(getFullSizePhoto().props.source[0].uri).toMatch(/photo-1$/);
});

test('Retry in the viewer requests a failed photo again', async () => {
  await renderRequest();
  await pressButton(/View photo 1/);
  await fireEvent(getFullSizePhoto(), 'error', createLoadErrorEvent());

  await pressButton('Retry');

  expect(getFullSizePhoto()).toBeOnTheScreen();
});
