import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getEditableProduct, type EditableProduct } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

export function useEditableProduct(
  curatorId: string,
  productId: string,
): UseQueryResult<EditableProduct> {
  return useQuery({
    queryKey: queryKeys.curatorProduct(curatorId, productId),
    queryFn: async ({ signal }) =>
      (await getEditableProduct({ path: { product_id: productId }, signal })).data,
    // A form filled from a cached copy would overwrite the changes made since.
    gcTime: 0,
  });
}
