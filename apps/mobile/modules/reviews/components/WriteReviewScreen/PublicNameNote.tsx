import { View } from 'react-native';

import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { AppText } from '@/shared/components/AppText';
import { AuthorInitial } from '@/shared/components/AuthorInitial';

export function PublicNameNote() {
  const user = useCurrentUser();
  if (!user) return null;

  return (
    <View accessible className="flex-row items-center gap-2.5">
      <AuthorInitial name={user.displayName} />
      <View className="flex-1">
        <AppText variant="callout" weight="semibold">
          Posting publicly as {user.displayName}
        </AppText>
        <AppText variant="footnote" color="secondary">
          You can change your name in Profile.
        </AppText>
      </View>
    </View>
  );
}
