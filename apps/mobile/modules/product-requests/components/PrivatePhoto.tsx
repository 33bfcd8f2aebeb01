import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionStore } from '@/modules/session/stores/sessionStore';
import { useIsOnline } from '@/shared/lib/http/useIsOnline';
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
  const isOnline = useIsOnline();
  const [loadedSource, setLoadedSource] = useState<object>();
  const [failure, setFailure] = useState<{ source: object; isOnline: boolean }>();
  // A photo that failed loads again after a new sign-in or a reconnect.
  const hasFailed = failure?.source === source && failure.isOnline === isOnline;

  if (hasFailed || token === null) return renderError(() => setFailure(undefined));

  return (
    <>
      {loadedSource !== source && placeholder}
      <Image
        testID="private-photo"
        source={source}
        // Never on disk. Sign-out clears the memory cache.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onLoad={() => {
          setLoadedSource(source);
          setFailure(undefined);
        }}
        onError={() => setFailure({ source, isOnline })}
        {...imageProps}
      />
    </>
  );
}
