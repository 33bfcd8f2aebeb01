import compass from '@iconify-icons/fluent-emoji-flat/compass';
import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';

export function NotFoundScreen() {
  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView>
        <EmptyStateView
          illustration={compass}
          title="We can’t find that page"
          message="The link may be incomplete or out of date."
        >
          <Button label="Search for a food" onPress={() => router.dismissTo('/')} />
        </EmptyStateView>
      </ScreenScrollView>
    </Screen>
  );
}
