import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionStore } from '@/modules/session/stores/sessionStore';
import { usePlatformServices } from '@/shared/lib/platform/platformServices';

interface PrivatePhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  photoKey: string;
  /** Shown until the photo has loaded. */
  placeholder: ReactNode;
  renderError: (retry: () => void) => ReactNode;
}

/** Fills its parent with an upload that only its owner and curators can read. */
export function PrivatePhoto({
  photoKey,
  placeholder,
  renderError,
  ...imageProps
}: PrivatePhotoProps) {
  const { apiUrl } = usePlatformServices();
  const token = useSessionStore((session) => session.token);
  const source = useMemo(
    () => ({ uri: `${apiUrl}/media/${photoKey}`, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, photoKey, token],
  );
  // A result applies to one source, so a photo that failed loads again after a new sign-in.
  const [result, setResult] = useState<{ source: object; status: 'loaded' | 'failed' }>();
  const status = result?.source === source ? result.status : 'loading';

  if (status === 'failed' || token === null) return renderError(() => setResult(undefined));

  return (
    <>
      {status === 'loading' && placeholder}
      <Image
        testID="private-photo"
        source={source}
        // Never on disk. Sign-out clears the memory cache.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onLoad={() => setResult({ source, status: 'loaded' })}
        onError={() => setResult({ source, status: 'failed' })}
        {...imageProps}
      />
    </>
  );
}
