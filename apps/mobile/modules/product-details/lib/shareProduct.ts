import { Platform, Share } from 'react-native';

import type { ProductResponse } from '@/shared/lib/generated';
import { showErrorToast } from '@/shared/lib/toast';

export function shareProduct({ name, brand, shareUrl }: ProductResponse): void {
  const title = brand === '' ? name : `${name} by ${brand}`;
  // Android ignores `url`. On iOS, share extensions that accept only links need it as its own item.
  const content =
    Platform.OS === 'ios'
      ? { message: title, url: shareUrl }
      : { title, message: `${title}\n${shareUrl}` };

  Share.share(content, { subject: title }).catch(() =>
    showErrorToast('Sharing isn’t available right now'),
  );
}
