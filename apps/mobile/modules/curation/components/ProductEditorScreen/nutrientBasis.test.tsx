import { screen } from '@testing-library/react-native';

import { buildNutrientTable } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { fillField, renderEditor, saveProduct, selectRadio } from '@/test/productEditor';

const BLANK_TABLE = buildNutrientTable(
  Object.fromEntries(Object.keys(buildNutrientTable()).map((name) => [name, null])),
);

/** 3.1 g of fat is amber. Converted back from the rounded 0.1 g, it would be a green 2.5 g. */
const STORED_NUTRITION = {
  servingSizeG: 4,
  per100g: { ...BLANK_TABLE, fatG: 3.1 },
  perServing: { ...BLANK_TABLE, fatG: 0.1 },
};

async function switchBasisAfterTyping() {
  const { api } = await renderEditor(STORED_NUTRITION);
  await fillField('Total fat', '2');
  await selectRadio('Per serving');
  return api;
}

test('a new label is sent per serving, as typed', async () => {
  const { api } = await renderEditor({ per100g: BLANK_TABLE });

  await fillField('Serving size', '30');
  await fillField('Total fat', '4.5');
  const update = await saveProduct(api);

  expect(update).toMatchObject({ servingSizeG: 30, perServing: { fatG: 4.5 } });
  expect(update).not.toHaveProperty('per100g');
});

test.each([
  ['0,5', 0.5],
  ['1,200', 1200],
  ['0', 0],
  [' ', null],
])('the amount "%s" is sent as %s', async (text, expected) => {
  const { api } = await renderEditor();

  await fillField('Sodium', text);

  expect(await saveProduct(api)).toMatchObject({ per100g: { sodiumMg: expected } });
});

test('amounts per serving need a serving size', async () => {
  const { api } = await renderEditor({ per100g: BLANK_TABLE });

  await fillField('Total fat', '4.5');

  expect(await saveProduct(api)).toBeUndefined();
  expect(screen.getByText('Enter the serving size.')).toBeVisible();
});

test('a draft with no amounts is saved without a serving size', async () => {
  const { api } = await renderEditor({ per100g: BLANK_TABLE });

  expect(await saveProduct(api)).toMatchObject({ servingSizeG: null, per100g: BLANK_TABLE });
});

test('switching the basis shows the server’s conversion of stored amounts', async () => {
  await renderEditor(STORED_NUTRITION);

  await selectRadio('Per serving');
  expect(screen.getByLabelText('Total fat')).toHaveDisplayValue('0.1');

  await selectRadio('Per 100 g');
  expect(screen.getByLabelText('Total fat')).toHaveDisplayValue('3.1');
});

test('viewing stored amounts per serving does not save their rounded values', async () => {
  const { api } = await renderEditor(STORED_NUTRITION);

  await selectRadio('Per serving');
  const update = await saveProduct(api);

  expect(update).not.toHaveProperty('perServing');
  expect(update).not.toHaveProperty('per100g');
});

test('a corrected serving size applies to the amounts shown per serving', async () => {
  const { api } = await renderEditor(STORED_NUTRITION);

  await selectRadio('Per serving');
  await fillField('Serving size', '40');

  expect(await saveProduct(api)).toMatchObject({ servingSizeG: 40, perServing: { fatG: 0.1 } });
});

test('the stored conversion is not used for a different serving size', async () => {
  await renderEditor(STORED_NUTRITION);
  await fillField('Serving size', '40');

  await selectRadio('Per serving');

  expect(screen.getByText('Keep these amounts?')).toBeVisible();
});

test('cancelling a switch keeps typed amounts on their basis', async () => {
  const api = await switchBasisAfterTyping();

  await pressButton('Cancel');

  expect(await saveProduct(api)).toMatchObject({ per100g: { fatG: 2 } });
});

test('"Switch and keep" moves typed amounts to the other basis', async () => {
  const api = await switchBasisAfterTyping();

  await pressButton('Switch and keep');

  expect(await saveProduct(api)).toMatchObject({ perServing: { fatG: 2 } });
});

test('"Switch and clear" starts a blank table on the other basis', async () => {
  await switchBasisAfterTyping();

  await pressButton('Switch and clear');

  expect(screen.getByRole('radio', { name: 'Per serving' })).toBeChecked();
  expect(screen.getByLabelText('Total fat')).toHaveDisplayValue('');
});

test('a drink’s basis is per 100 ml', async () => {
  await renderEditor();

  await selectRadio('ml');

  expect(screen.getByRole('radio', { name: 'Per 100 ml' })).toBeChecked();
});
