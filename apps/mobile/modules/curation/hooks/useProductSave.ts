import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { publishProduct, updateProduct, type ProductUpdate } from '@/shared/lib/generated';

interface ProductSave {
  update: ProductUpdate;
  shouldPublish: boolean;
}

export function useProductSave(productId: string): UseMutationResult<void, Error, ProductSave> {
  const queryClient = useQueryClient();
  const path = { product_id: productId };

  return useMemberMutation({
    mutationFn: async ({ update, shouldPublish }) => {
      await updateProduct({ path, body: update });
      if (shouldPublish) await publishProduct({ path });
    },
    // Nearly every response embeds products, and none may keep an outdated allergen.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
