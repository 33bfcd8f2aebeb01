import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import type { SignInButtonProps } from '@/shared/lib/platform/platformServices';

/** Identity tokens that only the dev server's verifier accepts. */
const TEST_LOGINS = [
  { label: 'Member', identityToken: 'dev-member' },
  { label: 'Member 2', identityToken: 'dev-member-2' },
  { label: 'Curator', identityToken: 'dev-curator' },
];

export function TestLoginPicker({ onPress }: SignInButtonProps) {
  return (
    <View className="gap-2">
      <AppText variant="footnote" color="secondary" className="text-center">
        Choose a test login
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {TEST_LOGINS.map(({ label, identityToken }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`Sign in as ${label}`}
            size="small"
            className="grow bg-ink-primary px-2"
            onPress={() => onPress(() => Promise.resolve({ provider: 'apple', identityToken }))}
          />
        ))}
      </View>
    </View>
  );
}
