import { screen, userEvent, within } from '@testing-library/react-native';

import type { Alternative } from '@/shared/lib/generated';
import { buildProduct, buildProductSummary, buildUser } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { ALTERNATIVES_URL, createProductApi, PRODUCT_URL } from '@/test/renderProduct';

const ORIGINAL = buildProduct({
  name: 'Honey Clusters',
  healthScore: 4,
  trafficLights: [{ nutrient: 'sugar', level: 'red', value: 25 }],
});

const ITEMS: Alternative[] = [
  {
    product: buildProductSummary({ id: 'rice', name: 'Puffed Rice' }),
    nutrientDifferences: [{ nutrient: 'sugar', difference: -23, percentChange: -92 }],
  },
  {
    product: buildProductSummary({
      id: 'corn',
      name: 'Corn Squares',
      hasAllergenData: false,
      dataSources: ['open_food_facts'],
    }),
    nutrientDifferences: [
      { nutrient: 'sugar', difference: -21, percentChange: -84 },
      { nutrient: 'sodium', difference: 140, percentChange: 45 },
    ],
  },
];

async function renderAlternatives(url = ALTERNATIVES_URL) {
  const api = createProductApi(ORIGINAL, { items: ITEMS });
  const app = await renderApp({ api, url, user: buildUser() });
  await screen.findByText(/92% less sugar/);
  return { api, app };
}

function getCard(index: number) {
  return within(screen.container.queryAll(({ props }) => props.role === 'listitem')[index]!);
}

test('previews the best alternative on the Product screen', async () => {
  await renderAlternatives(PRODUCT_URL);

  expect(screen.getByText('The best one has 92% less sugar')).toBeOnTheScreen();
});

test('marks only the first alternative as the best swap', async () => {
  await renderAlternatives();

  expect(screen.getByRole('button', { name: /Best swap/ })).toHaveTextContent(/Puffed Rice/);
});

test('states what improves and what gets worse', async () => {
  await renderAlternatives();

  expect(getCard(1).getByText('84% less sugar')).toBeOnTheScreen();
  expect(getCard(1).getByText('140 mg more sodium')).toBeOnTheScreen();
});

test('compares the best swap side by side', async () => {
  await renderAlternatives();

  expect(
    screen.getByLabelText('Yours: Sugar, high, 25 grams. This swap: Sugar, low, 2 grams'),
  ).toHaveTextContent('Sugar25 g2 g');
});

test('expands the comparison of another alternative', async () => {
  await renderAlternatives();

  await userEvent.press(screen.getByRole('button', { name: /Compare Corn/, expanded: false }));

  expect(getCard(1).getByText('This swap')).toBeOnTheScreen();
});

test('opens an alternative', async () => {
  const { app } = await renderAlternatives();

  await pressButton('View');

  expect(app.getPathname()).toBe('/product/rice');
});

test('adds the alternative, not the original, to the list', async () => {
  const { api } = await renderAlternatives();

  await pressButton('Add to list');

  expect(api.getRequests('POST /list')).toMatchObject([{ body: { productId: 'rice' } }]);
});

test('flags an alternative whose allergens are unknown', async () => {
  await renderAlternatives();

  expect(getCard(1).getByText('Allergens unknown')).toBeOnTheScreen();
});

test('credits Open Food Facts when an alternative holds its data', async () => {
  await renderAlternatives();

  expect(screen.getByRole('link', { name: 'Open Food Facts' })).toBeOnTheScreen();
});

test('shows the alternatives of a viewed product after an offline restart', async () => {
  const { app } = await renderAlternatives(PRODUCT_URL);
  await app.setNetwork('offline');
  await app.restart();

  await userEvent.press(await screen.findByText('See healthier options'));

  expect(await screen.findByText('Puffed Rice')).toBeOnTheScreen();
});

test.each(['timeout', 'offline'] as const)(
  'hides the previous filters’ alternatives while the network state is %s',
  async (network) => {
    const { app } = await renderAlternatives();
    await app.setNetwork(network);

    await pressButton('Allergens and diet');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Soy' }));
    await pressButton('Apply');
    await advanceTime(1_000);

    expect(screen.getByText('No soy')).toBeOnTheScreen();
    expect(screen.queryByText('Puffed Rice')).not.toBeOnTheScreen();
  },
);
