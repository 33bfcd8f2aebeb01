import { screen, userEvent, within } from '@testing-library/react-native';

import { FakeApiError } from '@/test/FakeApi';
import { pressButton, toggleCheckboxes } from '@/test/interactions';
import {
  fillField,
  PUBLISH_ROUTE,
  renderEditor,
  saveProduct,
  selectRadio,
  UPDATE_ROUTE,
} from '@/test/productEditor';
import { advanceTime } from '@/test/renderApp';

async function toggleDeclaration(groupLabel: RegExp, name: string) {
  await userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('checkbox', { name }));
}

async function publishDraft() {
  await pressButton('Publish');
  await pressButton('Publish now');
  await advanceTime(0);
}

test('saving an untouched form keeps the stored values', async () => {
  const storedFields = {
    barcode: '00012345678905',
    servingSizeG: 240,
    servingUnit: 'ml' as const,
    declaredAllergens: ['soy' as const],
    declaredTraceAllergens: ['egg' as const],
    imagePhotoKey: 'photo-1',
  };
  const { api, product } = await renderEditor({ ...storedFields, benefitTags: ['electrolyte'] });
  const { name, brand, ingredients, per100g } = product;

  expect(await saveProduct(api)).toEqual({
    ...storedFields,
    name,
    brand,
    ingredients,
    per100g,
    hasElectrolyteTag: true,
  });
});

test('the category picker narrows to the search text', async () => {
  await renderEditor();
  await pressButton(/^Category/);
  await screen.findByRole('radio', { name: 'Cold cereal', checked: true });

  await fillField('Search categories', 'chip');

  expect(screen.getByRole('radio', { name: 'Potato chips' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Cold cereal' })).toBeNull();
});

test('a chosen category is saved', async () => {
  const { api } = await renderEditor({ category: null });

  await pressButton('Category, not chosen');
  await selectRadio('Potato chips');

  expect(await saveProduct(api)).toMatchObject({ category: 'Potato chips' });
});

test('"contains" and "may contain" declarations are saved separately', async () => {
  const { api } = await renderEditor({ declaredAllergens: ['egg', 'fish'] });

  await toggleDeclaration(/“Contains”/, 'Fish');
  await toggleDeclaration(/“Contains”/, 'Soy');
  await toggleDeclaration(/“May contain”/, 'Peanuts');

  expect(await saveProduct(api)).toMatchObject({
    declaredAllergens: ['egg', 'soy'],
    declaredTraceAllergens: ['peanuts'],
  });
});

test('the electrolyte tag is saved', async () => {
  const { api } = await renderEditor();

  await toggleCheckboxes('Electrolyte');

  expect(await saveProduct(api)).toMatchObject({ hasElectrolyteTag: true });
});

test('a photo is saved as the product’s picture', async () => {
  const { api } = await renderEditor({ photoKeys: ['photo-1', 'photo-2'] });

  await selectRadio('Photo 2');

  expect(await saveProduct(api)).toMatchObject({ imagePhotoKey: 'photo-2' });
});

test('"None" takes a photo off the product', async () => {
  const { api } = await renderEditor({ imagePhotoKey: 'photo-1' });

  await selectRadio('None');

  expect(await saveProduct(api)).toMatchObject({ imagePhotoKey: null });
});

test.each([
  ['Name', ' ', 'Enter the product’s name.'],
  ['Barcode (optional)', '12AB', 'Enter up to 14 digits.'],
  ['Serving size', '0', 'That’s too small.'],
  ['Total fat', '1.2.3', 'Enter a number.'],
])('%s "%s" is refused beside its field', async (label, text, message) => {
  const { api } = await renderEditor();

  await fillField(label, text);

  expect(await saveProduct(api)).toBeUndefined();
  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
});

test('Publish opens the published product', async () => {
  const { api, app } = await renderEditor();

  await publishDraft();

  expect(api.getRequests(PUBLISH_ROUTE)).toHaveLength(1);
  expect(app.getPathname()).toBe('/product/product-1');
});

test('a draft whose changes the server refuses is not published', async () => {
  const { api } = await renderEditor();
  api.addMemberRoute(UPDATE_ROUTE, () => {
    throw new FakeApiError(409, 'barcode_exists', 'Another product has that barcode.');
  });

  await publishDraft();

  expect(await screen.findByText('Another product has that barcode.')).toBeOnTheScreen();
  expect(api.getRequests(PUBLISH_ROUTE)).toEqual([]);
});

test('a published product has no Publish button', async () => {
  await renderEditor({ status: 'published' });

  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('a correction shows on the product page that opened the editor', async () => {
  const { api, app, product } = await renderEditor({ status: 'published' });
  api.addMemberRoute(UPDATE_ROUTE, ({ body }) => Object.assign(product, body));
  await app.restart('/product/product-1');
  await pressButton('Edit product');
  await screen.findByLabelText('Name');

  await fillField('Name', 'Puffed Wild Rice');
  await saveProduct(api);

  expect(await screen.findByRole('heading', { name: 'Puffed Wild Rice' })).toBeVisible();
});

test('a save continues after an expired session signs in again', async () => {
  const { api, app, user } = await renderEditor();
  await fillField('Ingredients', 'Wild rice.');
  api.expireSessions();

  await pressButton('Save');
  await app.signIn(user);

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE).at(-1)).toMatchObject({
    user,
    body: { ingredients: 'Wild rice.' },
  });
});

test('a refetch of the product keeps typed text', async () => {
  const { api, app, product } = await renderEditor();
  await fillField('Ingredients', 'Wild rice.');
  product.ingredients = 'White rice.';

  await app.setNetwork('offline');
  await app.setNetwork('online');
  await advanceTime(1_000);

  expect(api.getRequests('GET /curator/products/:id')).toHaveLength(2);
  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Wild rice.');
});

test('Back asks before it discards changes', async () => {
  await renderEditor();
  await fillField('Ingredients', 'Wild rice.');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('Back closes an untouched form at once', async () => {
  const { app } = await renderEditor();

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});
