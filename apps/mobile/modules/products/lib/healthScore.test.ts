import type { Nutrient } from '@/shared/lib/generated';
import { buildProductSummary } from '@/test/fixtures';

import { getScoreTone } from './healthScore';

function buildProductWithout(nutrient: Nutrient) {
  return buildProductSummary({ trafficLights: [{ nutrient, level: 'unknown', value: null }] });
}

test.each([
  [1, 'green'],
  [2, 'amber'],
  [3, 'amber'],
  [4, 'red'],
])('a score of %d is %s', (healthScore, expected) => {
  expect(getScoreTone(buildProductSummary({ healthScore }))).toBe(expected);
});

test.each(['fat', 'sugar', 'sodium'] as const)('a score without %s is gray', (nutrient) => {
  expect(getScoreTone(buildProductWithout(nutrient))).toBe('neutral');
});

test('a score without cholesterol keeps its color', () => {
  expect(getScoreTone(buildProductWithout('cholesterol'))).toBe('green');
});
