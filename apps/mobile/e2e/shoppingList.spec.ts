import { expect, test, type Locator } from '@playwright/test';

import { addShoppingListItem, listShoppingListItems } from '@/shared/lib/generated';

import { createMember, findProduct, type Account } from './support/api';
import { signInAs } from './support/session';

async function createMemberWithItem() {
  const member = await createMember();
  const product = await findProduct('cereal');
  await addShoppingListItem({ client: member.client, body: { productId: product.id } });
  return { member, product };
}

async function getServerItems({ client }: Account) {
  return (await listShoppingListItems({ client })).data.items;
}

/** Playwright's touchscreen only taps, so the drag goes through the DevTools protocol. */
async function swipeLeft(locator: Locator) {
  const { x, y } = await locator.evaluate((element) => element.getBoundingClientRect());
  const devTools = await locator.page().context().newCDPSession(locator.page());
  for (const offset of [120, 100, 80, 60, 40, 20, 0]) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset === 120 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + offset, y }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a fresh install shows a sign-in prompt and no items on the List tab', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'List' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to keep a list' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('adding a product that is already listed gives one row with quantity 2', async ({ page }) => {
  const { member, product } = await createMemberWithItem();
  await signInAs(page, member);
  await page.goto('/list');
  await page.getByText(product.name).click();

  await page.getByRole('button', { name: 'Add to list' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel(`Quantity of ${product.name}: 2`)).toHaveText('2');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  expect(await getServerItems(member)).toMatchObject([{ quantity: 2 }]);
});

test('an item checked offline is checked on the server after reconnecting', async ({
  page,
  context,
}) => {
  const { member, product } = await createMemberWithItem();
  await signInAs(page, member);
  await page.goto('/list');
  const checkbox = page.getByRole('checkbox', { name: product.name });
  await expect(checkbox).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Offline');

  await checkbox.check();
  expect(await getServerItems(member)).toMatchObject([{ checked: false }]);
  await context.setOffline(false);

  await expect.poll(() => getServerItems(member)).toMatchObject([{ checked: true }]);
  await expect(checkbox).toBeChecked();
});

test('a swipe reveals the button that deletes an item', async ({ page }) => {
  const { member, product } = await createMemberWithItem();
  await signInAs(page, member);
  await page.goto('/list');

  await swipeLeft(page.getByText(product.name));
  // Chromium may treat a tap that follows a swipe as stopping the fling, so click instead.
  await page.getByRole('button', { name: `Delete ${product.name}` }).click();

  await expect(page.getByText('Your list is empty')).toBeVisible();
  await expect.poll(() => getServerItems(member)).toEqual([]);
});

test('a guest who signs in from Add to list returns to the product with it added', async ({
  page,
}) => {
  const product = await findProduct('cereal');
  await page.goto(`/product/${product.id}`);

  await page.getByRole('button', { name: 'Add to list' }).click();
  await page.getByRole('button', { name: 'Sign in as Member 2' }).click();

  // This test login keeps its list between runs against the same server.
  await expect(page.getByText(/Added to your list|Now \d+ on your list/)).toBeVisible();
  await expect(page).toHaveURL(`/product/${product.id}`);
});
