import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';

import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';

export function NoResults({ keywords }: { keywords: string }) {
  return (
    <EmptyStateView
      illustration={magnifyingGlass}
      title="No foods match — try fewer filters"
      message="Seen it in a store? Send us a photo and we’ll look into adding it."
    >
      <Button
        label="Request this product"
        icon={Camera}
        onPress={() => router.push({ pathname: '/requests/new', params: { name: keywords } })}
      />
    </EmptyStateView>
  );
}
