import { randomInt } from 'node:crypto';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { createMember, getCurator } from './support/api';
import { createPendingRequest } from './support/products';
import { signInAs } from './support/session';

/** What the test camera's sample photos show. */
const SAMPLE_LABEL = {
  'Serving size': '30',
  Calories: '130',
  'Total fat': '4.5',
  'Saturated fat': '0.5',
  Cholesterol: '0',
  Sodium: '210',
  Carbohydrate: '20',
  'Dietary fiber': '2',
  'Total sugars': '1',
  Protein: '3',
  Ingredients: 'Whole grain sorghum, sunflower oil, sesame seeds, tamari (water, soybeans, salt).',
};

/** Returns a name that no search finds yet, not even with corrected spelling. */
function createUniqueName() {
  const letters = Array.from({ length: 10 }, () => randomInt(10, 36).toString(36));
  return `Q${letters.join('')} Crisps`;
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function takeTwoPhotos(page: Page) {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Allow camera').click();
  await getButton(page, 'Front of the pack').click();
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Nutrition label').click();
}

async function searchFor(page: Page, keywords: string) {
  await page.goto('/');
  await page.getByLabel('Search foods').fill(keywords);
  await page.keyboard.press('Enter');
}

/** The queue is virtualized and lists the oldest request first, so a new one may not be rendered. */
async function scrollToRequest(page: Page, name: string) {
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 400);
    await expect(page.getByRole('group', { name })).toBeVisible({ timeout: 1_000 });
  }).toPass();
}

async function approveRequest(page: Page, name: string) {
  await signInAs(page, await getCurator());
  await page.goto('/curator');
  await scrollToRequest(page, name);
  await getButton(page, `Approve ${name}`).click();
  await expect(page.getByRole('group', { name })).toBeHidden();
  await page.getByRole('radio', { name: 'Drafts' }).click();
}

async function publishDraft(page: Page, name: string) {
  await getButton(page, `Edit ${name}`).click();
  await getButton(page, /^Category/).click();
  await page.getByLabel('Search categories').fill('grain chips');
  await page.getByRole('radio', { name: 'Vegetable and grain chips' }).click();
  for (const [label, text] of Object.entries(SAMPLE_LABEL)) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
  await page.getByRole('radio', { name: 'Photo 1' }).click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await expect(page).toHaveURL(/\/product\//);
}

/** Returns the pixel height of each image in `container`, which is 0 until it has loaded. */
function getImageHeights(container: Locator) {
  return container
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalHeight));
}

test('a request with 2 photos shows in My Requests as pending with 2 thumbnails', async ({
  page,
}) => {
  const name = createUniqueName();
  await signInAs(page, await createMember());
  await page.goto('/profile');
  await getButton(page, 'Request a product').click();

  await page.getByLabel('Product name').fill(name);
  await takeTwoPhotos(page);
  await getButton(page, 'Submit').click();

  const requestCard = page.getByRole('group', { name });
  await expect(page.getByRole('heading', { name: 'My requests' })).toBeVisible();
  await expect(requestCard).toContainText('Pending');
  await expect.poll(() => getImageHeights(requestCard)).toEqual([1600, 1600]);
});

test('a denied camera shows the explanation and a settings link, and Submit stays disabled', async ({
  page,
}) => {
  await signInAs(page, await createMember());
  await page.goto('/requests/new?name=Seed%20Crackers');

  await getButton(page, 'Add photo').click();
  await getButton(page, 'Deny camera').click();

  await expect(page.getByText('We need a photo of the pack to add its label.')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('an approval creates a draft and shows as approved for the author', async ({ page }) => {
  const author = await createMember();
  const { name } = await createPendingRequest(author, createUniqueName());

  await approveRequest(page, name);
  await expect(getButton(page, `Edit ${name}`)).toBeVisible();

  await signInAs(page, author);
  await page.goto('/requests');
  await expect(page.getByRole('group', { name })).toContainText('Approved');
});

test('a product requested from an empty search is found once it is published', async ({ page }) => {
  test.slow();
  const name = createUniqueName();
  await signInAs(page, await createMember());
  await searchFor(page, name);
  await getButton(page, 'Request this product').click();
  await takeTwoPhotos(page);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('group', { name })).toContainText('Pending');

  await approveRequest(page, name);
  await publishDraft(page, name);

  await signInAs(page, await createMember());
  await searchFor(page, name);
  const resultCard = getButton(page, new RegExp(`^${name}.*Sodium, high`));
  await expect(resultCard).toBeVisible();
  await expect.poll(() => getImageHeights(resultCard)).toEqual([1600]);
});
