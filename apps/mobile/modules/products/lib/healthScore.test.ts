import type { Nutrient } from '@/shared/lib/generated';
import { buildProductSummary } from '@/test/fixtures';

import { selectScoreTone } from './healthScore';

function buildProductWithout(nutrient: Nutrient) {
  return buildProductSummary({ trafficLights: [{ nutrient, level: 'unknown', value: null }] });
}

test.each([
  [1, 'green'],
  [2, 'amber'],
  [3, 'amber'],
  [4, 'red'],
])('a score of %d is %s', (healthScore, expected) => {
  expect(selectScoreTone(buildProductSummary({ healthScore }))).toBe(expected);
});

test.each(['fat', 'sugar', 'sodium'] as const)('a score without %s is gray', (nutrient) => {
  expect(selectScoreTone(buildProductWithout(nutrient))).toBe('neutral');
});

test('a score without cholesterol keeps its color', () => {
  expect(selectScoreTone(buildProductWithout('cholesterol'))).toBe('green');
});
