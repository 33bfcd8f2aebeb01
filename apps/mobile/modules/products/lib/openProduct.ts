import { router } from 'expo-router';

export function openProduct(productId: string): void {
  router.push(`/product/${productId}`);
}
