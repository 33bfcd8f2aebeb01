import { router } from 'expo-router';

import { requestSignIn } from '@/modules/session/lib/signInRequest';
import { useSessionStore } from '@/modules/session/stores/sessionStore';

/** Signs in first if needed, so that the form can show the public name and an existing review. */
export async function openReviewForm(productId: string): Promise<void> {
  const hasSession = useSessionStore.getState().token !== null || (await requestSignIn()) !== null;
  if (hasSession) router.navigate(`/product/${productId}/write-review`);
}
