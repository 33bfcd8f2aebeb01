import { openURL } from 'expo-linking';
import { Pressable } from 'react-native';

import { showErrorToast } from '@/shared/lib/toast';

import { AppText } from './AppText';

export function ExternalLink({ label, url }: { label: string; url: string }) {
  function openLink() {
    openURL(url).catch(() => showErrorToast('This link couldn’t be opened'));
  }

  return (
    <Pressable
      role="link"
      onPress={openLink}
      className="min-h-touch min-w-touch justify-center active:opacity-60"
    >
      <AppText variant="caption" weight="semibold" color="brand" className="underline">
        {label}
      </AppText>
    </Pressable>
  );
}
