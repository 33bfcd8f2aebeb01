import type { SearchFilters } from '@/shared/lib/generated';

import { convertToFormValues, filtersFormSchema } from './filtersForm';
import { EMPTY_FILTERS } from './searchFilters';

function parseForm(values: Record<string, string>) {
  return filtersFormSchema.safeParse({ ...convertToFormValues(EMPTY_FILTERS), ...values });
}

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  [' 12 ', 12],
  ['0', 0],
  ['100', 100],
  [' ', null],
])('reads the limit %p as %p', (text, expected) => {
  expect(parseForm({ sugarMax: text }).data?.sugarMax).toBe(expected);
});

test.each([
  ['sugarMax', '-1', 'Enter a number like 5 or 0.5'],
  ['sodiumMax', '1.2.3', 'Enter a number like 5 or 0.5'],
  ['proteinMin', '100.1', 'Enter 100\u00A0g or less'],
  ['include', 'a'.repeat(201), 'Use 200 characters or fewer'],
  ['omit', [...'abcdefghijklmnopqrstu'].join(), 'List 20 ingredients or fewer'],
])('rejects %s %p with a message that names the cause', (name, text, expected) => {
  expect(parseForm({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message: expected },
  ]);
});

test('splits ingredients and drops blanks and repeats', () => {
  expect(parseForm({ omit: ' Palm oil,, corn; CORN, ' }).data?.omit).toEqual(['palm oil', 'corn']);
});

test('an unedited form gives back the same filters', () => {
  const filters: SearchFilters = {
    exclude: ['soy'],
    diet: ['vegan'],
    tags: ['high_protein'],
    proteinMin: 0,
    sugarMax: 0.5,
    sodiumMax: 1200,
    include: ['oats', 'sea salt'],
    omit: ['corn'],
  };

  expect(filtersFormSchema.parse(convertToFormValues(filters))).toEqual(filters);
});
