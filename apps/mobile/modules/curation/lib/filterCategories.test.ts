import type { CategoryResponse } from '@/shared/lib/generated';

import { filterCategories } from './filterCategories';

const CATEGORIES: CategoryResponse[] = [
  { name: 'Ketchup', group: 'Condiments' },
  { name: 'Potato chips', group: 'Snacks' },
  { name: 'Snack mixes', group: 'Snacks' },
];

const findNames = (text: string) => filterCategories(CATEGORIES, text).map(({ name }) => name);

test('blank text keeps every category', () => {
  expect(filterCategories(CATEGORIES, ' ')).toEqual(CATEGORIES);
});

test('words match in any order and case', () => {
  expect(findNames(' CHIP potato ')).toEqual(['Potato chips']);
});

test('a match in the name precedes a match in the group', () => {
  expect(findNames('snack')).toEqual(['Snack mixes', 'Potato chips']);
});
