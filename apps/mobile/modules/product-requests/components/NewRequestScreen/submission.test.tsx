import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApiError } from '@/test/FakeApi';
import { buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { renderRequestForm } from '@/test/productRequestForm';
import { advanceTime } from '@/test/renderApp';

async function submitWithFailingSecondPhoto() {
  const { server } = await renderRequestForm({ photoCount: 3 });
  server.failingKeys.add('photo-2');
  await pressButton('Submit');
  await screen.findByText('The server is busy.');
  return server;
}

test('Submit sends the trimmed fields with the keys of the remaining photos', async () => {
  const { api } = await renderRequestForm({ photoCount: 3 });
  await fireEvent.changeText(screen.getByLabelText('Brand (optional)'), ' Stone Orchard ');
  await fireEvent.changeText(screen.getByLabelText('Store seen at (optional)'), 'Hillside');
  await fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Rosemary flavor');
  await pressButton('Remove photo 2');

  await pressButton('Submit');
  await screen.findByText('Request sent');

  expect(api.getRequests('POST /requests').map(({ body }) => body)).toEqual([
    {
      name: 'Seed Crackers',
      brand: 'Stone Orchard',
      store: 'Hillside',
      notes: 'Rosemary flavor',
      photoKeys: ['photo-1', 'photo-3'],
    },
  ]);
});

test('a sent request opens in My Requests', async () => {
  const { app } = await renderRequestForm({ photoCount: 1 });

  await pressButton('Submit');

  expect(await screen.findByText('Pending')).toBeVisible();
  expect(app.getPathname()).toBe('/requests');
});

test.each([
  { label: 'Product name', text: '  ', message: 'Enter the product’s name.' },
  { label: 'Notes (optional)', text: 'a'.repeat(501), message: 'Use 500 characters or fewer.' },
])('an invalid "$label" is refused before any upload', async ({ label, text, message }) => {
  const { server } = await renderRequestForm({ photoCount: 1 });
  await fireEvent.changeText(screen.getByLabelText(label), text);

  await pressButton('Submit');

  expect(await screen.findByText(message)).toBeVisible();
  expect(server.uploadedKeys).toEqual([]);
});

test('the progress counts the photos that have been uploaded', async () => {
  const { api } = await renderRequestForm({ photoCount: 2 });
  api.latencyMs = 1_000;

  await pressButton('Submit');
  await advanceTime(1_200);

  expect(screen.getByText('Uploading photo 2 of 2')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 50 });
});

test('a failed upload creates no request', async () => {
  const server = await submitWithFailingSecondPhoto();

  expect(server.requests).toEqual([]);
});

test('Retry uploads only the photos that are missing', async () => {
  const server = await submitWithFailingSecondPhoto();

  await pressButton('Retry');
  await screen.findByText('Request sent');

  expect(server.uploadedKeys).toEqual(['photo-1', 'photo-2', 'photo-3']);
  expect(server.requests).toMatchObject([
    { name: 'Seed Crackers', photoKeys: server.uploadedKeys },
  ]);
});

test('Retry uploads a photo again if the server no longer has it', async () => {
  const { api, server } = await renderRequestForm({ photoCount: 1 });
  api.addMemberRoute('POST /requests', () => {
    throw new FakeApiError(422, 'photo_not_found', 'One of the photos didn’t arrive.');
  });
  await pressButton('Submit');

  await pressButton('Retry');
  await advanceTime(0);

  expect(server.uploadedKeys).toEqual(['photo-1', 'photo-1']);
});

test('Submit is refused offline', async () => {
  const { app } = await renderRequestForm({ photoCount: 1 });
  await app.setNetwork('offline');

  await pressButton('Submit');

  expect(await screen.findByText("You're offline — try again when connected")).toBeVisible();
});

test.each([
  { author: 'a guest', isGuest: true },
  { author: 'a member whose session expired', isGuest: false },
])('the request of $author is sent after sign-in', async ({ isGuest }) => {
  const { api, app, server } = await renderRequestForm({ photoCount: 1, isGuest });
  api.expireSessions();

  await pressButton('Submit');
  await app.signIn(buildUser());
  await screen.findByText('Request sent');

  expect(server.requests).toMatchObject([{ name: 'Seed Crackers', photoKeys: ['photo-1'] }]);
});

test('cancelling sign-in keeps the form', async () => {
  await renderRequestForm({ photoCount: 1, isGuest: true });

  await pressButton('Submit');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Submit', disabled: false })).toBeVisible();
  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('Back asks before it discards typed text', async () => {
  await renderRequestForm();
  await fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Rosemary flavor');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Rosemary flavor');
});

test('discarding the form during an upload creates no request', async () => {
  const { api, server } = await renderRequestForm({ photoCount: 2 });
  api.latencyMs = 5_000;
  await pressButton('Submit');

  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(20_000);

  expect(server).toMatchObject({ uploadedKeys: ['photo-1'], requests: [] });
});
