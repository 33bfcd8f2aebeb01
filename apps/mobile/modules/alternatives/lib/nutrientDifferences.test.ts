import type { NutrientDifference } from '@/shared/lib/generated';

import { describeDifference, selectKeyDifferences } from './nutrientDifferences';

const LESS_SUGAR: NutrientDifference = { nutrient: 'sugar', difference: -23, percentChange: -92 };
const MORE_SODIUM: NutrientDifference = { nutrient: 'sodium', difference: 140, percentChange: 45 };

test('describes an improvement as a percentage', () => {
  expect(describeDifference(LESS_SUGAR)).toBe('92% less sugar');
});

test('describes an improvement that rounds to 0% as an amount', () => {
  expect(describeDifference({ nutrient: 'sodium', difference: -2, percentChange: 0 })).toBe(
    '2\u00A0mg less sodium',
  );
});

test('describes an increase as an amount', () => {
  expect(describeDifference(MORE_SODIUM)).toBe('140\u00A0mg more sodium');
});

test('drops the third improvement but never an increase', () => {
  const lessFat: NutrientDifference = { ...LESS_SUGAR, nutrient: 'fat' };
  const lessCholesterol: NutrientDifference = { ...LESS_SUGAR, nutrient: 'cholesterol' };

  expect(selectKeyDifferences([LESS_SUGAR, lessFat, lessCholesterol, MORE_SODIUM])).toEqual([
    LESS_SUGAR,
    lessFat,
    MORE_SODIUM,
  ]);
});
