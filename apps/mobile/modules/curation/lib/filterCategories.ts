import type { CategoryResponse } from '@/shared/lib/generated';

/** Returns the categories that hold every word of `searchText`: by name first, then by group. */
export function filterCategories(
  categories: CategoryResponse[],
  searchText: string,
): CategoryResponse[] {
  const words = searchText.toLowerCase().split(/\s+/);
  const hasAllWords = (text: string) => words.every((word) => text.toLowerCase().includes(word));

  return [
    ...categories.filter(({ name }) => hasAllWords(name)),
    ...categories.filter(
      ({ name, group }) => !hasAllWords(name) && hasAllWords(`${name} ${group}`),
    ),
  ];
}
