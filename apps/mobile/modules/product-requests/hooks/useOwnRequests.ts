import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listOwnProductRequests, type ProductRequestResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

export function useOwnRequests(userId: string): UseQueryResult<ProductRequestResponse[]> {
  return useQuery({
    queryKey: queryKeys.myRequests(userId),
    queryFn: async ({ signal }) => (await listOwnProductRequests({ signal })).data.items,
    // A curator can change a status at any time.
    staleTime: 0,
  });
}
