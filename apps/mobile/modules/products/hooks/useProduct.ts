import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProduct, type ProductResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

export function useProduct(productId: string): UseQueryResult<ProductResponse> {
  return useQuery({
    queryKey: queryKeys.product(productId),
    queryFn: async ({ signal }) =>
      (await getProduct({ path: { product_id: productId }, signal })).data,
  });
}
