import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { formatAllergens } from '@/modules/products/lib/allergenWarnings';
import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

export function DefaultExclusionsNotice() {
  const defaultExclusions = useDefaultExclusions();
  if (defaultExclusions.length === 0) return null;

  return (
    <Notice
      tone="green"
      icon={ShieldCheck}
      title={`Always avoiding ${formatAllergens(defaultExclusions)}`}
      message="Left out of searches and swaps"
    >
      <Button
        label="Edit"
        accessibilityLabel="Edit what you always avoid"
        variant="text"
        size="small"
        onPress={() => router.navigate('/profile')}
      />
    </Notice>
  );
}
