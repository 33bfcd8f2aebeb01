import { router } from 'expo-router';

import { createScopeParams, type SearchScope } from '@/modules/filters/stores/searchScopeStore';

/** Opens a product, under the filters of the search that found it when `searchScope` is given. */
export function openProduct(productId: string, searchScope?: SearchScope): void {
  router.push({
    pathname: `/product/${productId}`,
    params: searchScope && createScopeParams(searchScope),
  });
}
