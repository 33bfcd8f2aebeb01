import { screen } from '@testing-library/react-native';

import { buildNutrientTable } from '@/test/fixtures';
import { renderProduct } from '@/test/renderProduct';

test('shows a light with its value and level', async () => {
  await renderProduct({ trafficLights: [{ nutrient: 'sugar', level: 'red', value: 25 }] });

  expect(screen.getByLabelText('Sugar, high, 25 grams')).toHaveTextContent('Sugar25 gHigh');
});

test('shows a missing value as an unknown light', async () => {
  await renderProduct({
    trafficLights: [{ nutrient: 'cholesterol', level: 'unknown', value: null }],
  });

  expect(screen.getByLabelText('Cholesterol, unknown')).toHaveTextContent(/Unknown/);
});

test('marks a score that lacks sugar as incomplete', async () => {
  await renderProduct({ trafficLights: [{ nutrient: 'sugar', level: 'unknown', value: null }] });

  expect(screen.getByLabelText('Score 0 of 8, from an incomplete label')).toBeOnTheScreen();
});

test('lists nutrients per 100 g and per serving', async () => {
  await renderProduct({ servingSizeG: 40, perServing: buildNutrientTable({ fatG: 1 }) });

  expect(screen.getByLabelText('Fat. Per 100 g: 2.5 g. 40 g serving: 1 g')).toHaveTextContent(
    'Fat2.5 g1 g',
  );
});

test('omits the serving column without a serving size', async () => {
  await renderProduct({ servingSizeG: null, perServing: null });

  expect(screen.queryByText(/serving/)).not.toBeOnTheScreen();
});

test('shows a missing nutrient as a dash instead of zero', async () => {
  await renderProduct({ per100g: buildNutrientTable({ fiberG: null }) });

  expect(screen.getByLabelText('Fiber. Per 100 g: unknown')).toHaveTextContent('Fiber–');
});

test('states the values of a drink per 100 ml', async () => {
  await renderProduct({ servingUnit: 'ml' });

  expect(screen.getAllByText('Per 100 ml')).toHaveLength(2);
  expect(screen.queryByText('Per 100 g')).not.toBeOnTheScreen();
});

test('shows the benefit sentences', async () => {
  await renderProduct({
    benefitNotes: [{ benefit: 'high_protein', title: 'High protein', text: 'It has 21 g.' }],
  });

  expect(screen.getByText('High protein. It has 21 g.')).toBeOnTheScreen();
});

test('shows each additive with its concern', async () => {
  await renderProduct({
    additives: [{ code: 'E110', name: 'Yellow 6', concern: 'A synthetic dye.' }],
  });

  expect(screen.getByText('Yellow 6 (E110)')).toBeOnTheScreen();
  expect(screen.getByText('A synthetic dye.')).toBeOnTheScreen();
});

test('dates the label', async () => {
  await renderProduct({ labelDate: '2026-04-01' });

  expect(screen.getByText(/Label data from April 2026/)).toBeOnTheScreen();
});

test('credits Open Food Facts for a product that holds its data', async () => {
  await renderProduct({ dataSources: ['usda', 'open_food_facts'] });

  expect(
    screen.getByText(
      /^Contains data from Open Food Facts, available under the Open Database License/,
    ),
  ).toBeOnTheScreen();
});

test('does not credit Open Food Facts for USDA data', async () => {
  await renderProduct({ dataSources: ['usda'] });

  expect(screen.queryByText(/Open Food Facts/)).not.toBeOnTheScreen();
});
