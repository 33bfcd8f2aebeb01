import { screen } from '@testing-library/react-native';

import { FakeApi, FakeApiError } from '@/test/FakeApi';
import { buildPage, buildProductSummary, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { fillField, selectRadio } from '@/test/productEditor';
import { buildProductRequest } from '@/test/productRequestRoutes';
import { advanceTime, renderApp } from '@/test/renderApp';
import { buildReview } from '@/test/reviewRoutes';

const APPROVE_ROUTE = 'POST /curator/requests/request-1/approve';
const REJECT_ROUTE = 'POST /curator/requests/request-1/reject';
const MODERATE_ROUTE = 'POST /curator/reviews/:id/:action';
const CURATOR = buildUser({ role: 'curator' });

/** Opens a queue with one item in each section. A decision removes its item. */
async function renderQueue() {
  const requests = [buildProductRequest()];
  const reviews = [{ review: buildReview({ id: 'review-1' }), product: buildProductSummary() }];
  const api = new FakeApi();
  api.addMemberRoute('GET /curator/requests', () => buildPage(requests));
  api.addMemberRoute('GET /curator/products', () => buildPage([buildProductSummary()]));
  api.addMemberRoute('GET /curator/reviews', () => buildPage(reviews));
  api.addMemberRoute(APPROVE_ROUTE, () => requests.pop());
  api.addMemberRoute(REJECT_ROUTE, () => requests.pop());
  api.addMemberRoute(MODERATE_ROUTE, () => void reviews.pop());
  const app = await renderApp({ api, url: '/curator', user: CURATOR });
  await screen.findByText('Seed Crackers');
  return { api, app, requests };
}

async function renderRejectionForm(reason: string) {
  const queue = await renderQueue();
  await pressButton('Reject Seed Crackers');
  await fillField('Reason', reason);
  return queue;
}

test('an approved request leaves the queue', async () => {
  await renderQueue();

  await pressButton('Approve Seed Crackers');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
});

test('a second tap on Approve is ignored while the queue reloads', async () => {
  const { api } = await renderQueue();
  api.latencyMs = 2_000;
  await pressButton('Approve Seed Crackers');
  await advanceTime(2_500);

  await pressButton('Approve Seed Crackers');

  expect(api.getRequests(APPROVE_ROUTE)).toHaveLength(1);
});

test('a request that another curator decided first leaves the queue with a message', async () => {
  const { api, requests } = await renderQueue();
  requests.pop();
  api.addMemberRoute(APPROVE_ROUTE, () => {
    throw new FakeApiError(409, 'request_decided', 'That request was already rejected.');
  });

  await pressButton('Approve Seed Crackers');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
  expect(screen.getByText('That request was already rejected.')).toBeOnTheScreen();
});

test('a request is rejected with the typed reason', async () => {
  const { api } = await renderRejectionForm('Too dark. ');

  await pressButton('Reject request');

  expect(await screen.findByText('No requests waiting')).toBeVisible();
  expect(api.getRequests(REJECT_ROUTE)).toMatchObject([{ body: { reason: 'Too dark.' } }]);
});

test('a rejection needs a reason', async () => {
  const { api } = await renderRejectionForm('  ');

  await pressButton('Reject request');

  expect(await screen.findByText('Enter a reason.')).toBeVisible();
  expect(api.getRequests(REJECT_ROUTE)).toEqual([]);
});

test('a common reason is added after the typed text', async () => {
  await renderRejectionForm('Thanks!');

  await pressButton('Not a food');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Thanks! We only list packaged foods and drinks.',
  );
});

test('Back asks before it discards a typed reason', async () => {
  await renderRejectionForm('Too dark.');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('a rejection continues after an expired session signs in again', async () => {
  const { api, app } = await renderRejectionForm('Too dark.');
  api.expireSessions();

  await pressButton('Reject request');
  await app.signIn(CURATOR);

  expect(await screen.findByText('No requests waiting')).toBeVisible();
});

test('a draft opens in the editor', async () => {
  const { app } = await renderQueue();
  await selectRadio('Drafts');

  await pressButton('Edit Puffed Brown Rice');

  expect(app.getPathname()).toBe('/curator/products/product-1');
});

test.each([
  { action: 'hide', buttonNames: [/^Hide review by/, 'Hide review'] },
  { action: 'dismiss', buttonNames: [/^Dismiss report/] },
])('"$action" takes a reported review off the queue', async ({ action, buttonNames }) => {
  const { api } = await renderQueue();
  await selectRadio('Reviews');

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText('No reported reviews')).toBeVisible();
  expect(api.getRequests(MODERATE_ROUTE)).toMatchObject([{ params: { id: 'review-1', action } }]);
});
