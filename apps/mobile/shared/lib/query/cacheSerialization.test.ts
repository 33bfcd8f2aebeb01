import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query';

import { deserializeCache, serializeCache } from './cacheSerialization';
import { queryKeys } from './queryKeys';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

/** `entries` are ordered from oldest to newest. */
function serializeEntries(entries: [QueryKey, string][]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([queryKey, data], updatedAt) => {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  });
  return serializeCache({ timestamp: 1, buster: '', clientState: dehydrate(queryClient) });
}

function getStoredKeys(entries: [QueryKey, string][]) {
  const { queries } = deserializeCache(serializeEntries(entries)).clientState;
  return queries.map(({ queryKey }) => queryKey);
}

function buildProductEntries(count: number, data: string): [QueryKey, string][] {
  return Array.from({ length: count }, (_, index) => [queryKeys.product(String(index)), data]);
}

test("multi-byte text stays within Android's limit for one value", () => {
  const text = serializeEntries(buildProductEntries(100, '味'.repeat(20_000)));

  expect(Buffer.byteLength(text)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('the oldest queries are evicted first', () => {
  const storedKeys = getStoredKeys(buildProductEntries(5, 'x'.repeat(400_000)));

  expect(storedKeys).toEqual([queryKeys.product('4'), queryKeys.product('3')]);
});

test('browsing does not evict the shopping list', () => {
  const data = 'x'.repeat(400_000);
  const listKey = queryKeys.shoppingList('user-1');

  expect(getStoredKeys([[listKey, data], ...buildProductEntries(5, data)])).toContainEqual(listKey);
});

test('one oversized query does not evict the others', () => {
  const storedKeys = getStoredKeys([
    [queryKeys.product('1'), 'small'],
    [queryKeys.discover, 'x'.repeat(ANDROID_VALUE_LIMIT_BYTES)],
  ]);

  expect(storedKeys).toEqual([queryKeys.product('1')]);
});
